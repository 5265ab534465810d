//! The bookings, session entries and coach requests that have not ended.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::Currency;
use crate::domain::payments::{PurchaseState, TargetType};
use crate::error::Result;
use crate::time::{ClubTime, ClubTimeZone};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DeletionOutcome {
    /// Cancelled, with a refund of `amount`.
    Cancelled,
    /// The user is the coach. It is cancelled and the player is refunded.
    CancelledAsCoach,
    /// Past its cancellation deadline. A session's spots are released; anything else stays booked.
    NotRefunded,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionItem {
    pub target_type: TargetType,
    pub target_id: Uuid,
    pub title: String,
    pub club_id: Uuid,
    pub club_name: String,
    pub start: ClubTime,
    pub outcome: DeletionOutcome,
    /// What has been paid for it.
    pub amount: i64,
    pub currency: Currency,
    /// True if staff took the payment, so only they can return it.
    pub is_paid_at_club: bool,
}

/// Soonest first.
pub async fn list_items(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Vec<DeletionItem>> {
    Ok(sqlx::query!(
        r#"WITH items AS (
               SELECT 'booking'::target_type AS target_type, bookings.id, label AS title,
                   bookings.club_id, start_at, cancel_deadline,
                   status = 'confirmed' AS is_confirmed, false AS is_coach
               FROM bookings JOIN courts ON courts.id = court_id
               WHERE user_id = $1
                   AND (status = 'confirmed' AND end_at > $2 OR status = 'pending' AND expires_at > $2)
               UNION ALL
               SELECT 'session', entries.id, title, club_id, start_at, cancel_deadline,
                   entries.status = 'joined', false
               FROM session_entries AS entries JOIN sessions ON sessions.id = session_id
               WHERE user_id = $1 AND entries.status <> 'cancelled'
                   AND (entries.status <> 'held' OR expires_at > $2)
                   AND (sessions.status = 'live' OR sessions.status = 'scheduled' AND end_at > $2)
               UNION ALL
               SELECT 'coaching', id, 'Lesson', club_id, coalesce(proposed_start_at, start_at),
                   cancel_deadline, status = 'paid', coach_user_id = $1
               FROM coach_requests WHERE (player_id = $1 OR coach_user_id = $1) AND due_at > $2
           )
           SELECT items.target_type AS "target_type!: TargetType", items.id AS "id!",
               title AS "title!", start_at AS "start_at!", cancel_deadline AS "cancel_deadline!",
               is_confirmed AS "is_confirmed!", is_coach AS "is_coach!",
               clubs.id AS "club_id!", clubs.name AS "club_name!",
               timezone AS "timezone!: ClubTimeZone", clubs.currency AS "currency!: Currency",
               coalesce(amount, 0) AS "amount!",
               coalesce(amount > 0 AND settlement_mode = 'at_club', false) AS "is_paid_at_club!"
           FROM items JOIN clubs ON clubs.id = items.club_id
           LEFT JOIN payments ON target_id = items.id AND settlement = 'collected'
           ORDER BY start_at, items.id"#,
        user_id,
        now.to_sqlx(),
    )
    .map(|row| DeletionItem {
        target_type: row.target_type,
        target_id: row.id,
        title: row.title,
        club_id: row.club_id,
        club_name: row.club_name,
        start: row.timezone.to_club_time(row.start_at),
        outcome: get_outcome(row.is_coach, row.is_confirmed, row.cancel_deadline.to_jiff(), now),
        amount: row.amount,
        currency: row.currency,
        is_paid_at_club: row.is_paid_at_club,
    })
    .fetch_all(connection)
    .await?)
}

fn get_outcome(
    is_coach: bool,
    is_confirmed: bool,
    cancel_deadline: Timestamp,
    now: Timestamp,
) -> DeletionOutcome {
    if is_coach {
        DeletionOutcome::CancelledAsCoach
    } else if is_confirmed && !PurchaseState::Confirmed.can_player_cancel(cancel_deadline, now) {
        DeletionOutcome::NotRefunded
    } else {
        DeletionOutcome::Cancelled
    }
}
