use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::Result;
use crate::pagination::{KeysetPage, Page};
use crate::time::{ClubTime, ClubTimeZone};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum UpcomingType {
    Booking,
    Session,
    Lesson,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpcomingItem {
    #[serde(rename = "type")]
    pub item_type: UpcomingType,
    /// The ID of the booking, the session or the coach request.
    pub id: Uuid,
    pub title: String,
    pub club_id: Uuid,
    pub club_name: String,
    pub start: ClubTime,
    pub end: ClubTime,
}

/// Confirmed bookings, joined sessions and paid lessons that have not started, soonest first.
pub async fn list_upcoming_items(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Page<UpcomingItem>> {
    let items = sqlx::query!(
        r#"WITH items AS (
               SELECT 'booking' AS item_type, bookings.id, label AS title, bookings.club_id,
                   start_at, end_at
               FROM bookings JOIN courts ON courts.id = court_id
               WHERE user_id = $1 AND status = 'confirmed'
               UNION ALL
               SELECT 'session', sessions.id, title, club_id, start_at, end_at
               FROM session_entries JOIN sessions ON sessions.id = session_id
               WHERE user_id = $1 AND session_entries.status = 'joined'
                   AND sessions.status IN ('scheduled', 'live')
               UNION ALL
               SELECT 'lesson', coach_requests.id,
                   coalesce('Lesson with ' || display_name, 'Lesson'), club_id, start_at, end_at
               FROM coach_requests JOIN users ON users.id = coach_user_id
               WHERE player_id = $1 AND status = 'paid'
           )
           SELECT item_type AS "item_type!: UpcomingType", items.id AS "id!", title AS "title!",
               clubs.id AS club_id, clubs.name AS club_name, timezone AS "timezone: ClubTimeZone",
               start_at AS "start_at!", end_at AS "end_at!"
           FROM items JOIN clubs ON clubs.id = club_id
           WHERE start_at > $2 AND (start_at, items.id) > ($3, $4)
           ORDER BY start_at, items.id LIMIT $5"#,
        user_id,
        now.to_sqlx(),
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| UpcomingItem {
        item_type: row.item_type,
        id: row.id,
        title: row.title,
        club_id: row.club_id,
        club_name: row.club_name,
        start: row.timezone.to_club_time(row.start_at),
        end: row.timezone.to_club_time(row.end_at),
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(items, |item| (item.start.timestamp(), item.id)))
}
