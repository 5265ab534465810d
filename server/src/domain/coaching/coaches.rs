use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{LESSON_MINUTES, calculate_lesson_price};
use crate::domain::clubs::Currency;
use crate::domain::users::Player;
use crate::error::{Error, Result};
use crate::pagination::{OffsetPage, Page};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Coach {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub user: Player,
    pub bio: String,
    pub rate_per_hour: i64,
    pub currency: Currency,
    pub published: bool,
    /// One price for each lesson length, court included.
    pub lesson_prices: Vec<LessonPrice>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct LessonPrice {
    pub minutes: i64,
    pub price: i64,
}

/// Makes the member a coach, or sets the rate of one who already is.
pub async fn appoint_coach(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
    rate_per_hour: i64,
) -> Result<Uuid> {
    Ok(sqlx::query_scalar!(
        "INSERT INTO coaches (id, club_id, user_id, rate_per_hour) VALUES ($1, $2, $3, $4)
         ON CONFLICT (club_id, user_id) DO UPDATE SET rate_per_hour = $4, removed_at = NULL
         RETURNING id",
        Uuid::now_v7(),
        club_id,
        user_id,
        rate_per_hour,
    )
    .fetch_one(connection)
    .await?)
}

/// A value of `None` leaves that field unchanged.
pub async fn update_coach_profile(
    connection: &mut PgConnection,
    coach_id: Uuid,
    bio: Option<&str>,
    published: Option<bool>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE coaches SET bio = coalesce($2, bio), published = coalesce($3, published)
         WHERE id = $1 AND removed_at IS NULL",
        coach_id,
        bio,
        published,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Hides the profile, if there is one, of a member who leaves or is suspended. Lessons remain.
pub async fn unpublish_coach(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<()> {
    sqlx::query!(
        "UPDATE coaches SET published = false WHERE club_id = $1 AND user_id = $2",
        club_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The caller cancels the coach's open requests.
pub async fn remove_coach(
    connection: &mut PgConnection,
    coach_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "UPDATE coaches SET published = false, removed_at = $2 WHERE id = $1",
        coach_id,
        now.to_sqlx()
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A removed coach is reported as missing.
pub async fn get_coach(connection: &mut PgConnection, coach_id: Uuid) -> Result<Coach> {
    load_coaches(connection, &[coach_id])
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("coach", coach_id))
}

/// Lowest rate first.
pub async fn list_published_coaches(
    connection: &mut PgConnection,
    club_id: Uuid,
    page: OffsetPage,
) -> Result<Page<Coach>> {
    let coach_ids = sqlx::query_scalar!(
        "SELECT coaches.id FROM coaches JOIN clubs ON clubs.id = club_id
         WHERE club_id = $1 AND published AND coaching_enabled
         ORDER BY rate_per_hour, coaches.id OFFSET $2 LIMIT $3",
        club_id,
        page.offset,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(page.create_page(load_coaches(connection, &coach_ids).await?))
}

async fn load_coaches(connection: &mut PgConnection, coach_ids: &[Uuid]) -> Result<Vec<Coach>> {
    Ok(sqlx::query!(
        r#"SELECT coaches.id, club_id, clubs.name AS club_name, user_id, display_name, skill, bio,
               rate_per_hour, published, currency AS "currency: Currency"
           FROM coaches JOIN clubs ON clubs.id = club_id JOIN users ON users.id = user_id
           WHERE coaches.id = ANY($1) AND removed_at IS NULL
           ORDER BY rate_per_hour, coaches.id"#,
        coach_ids,
    )
    .map(|row| Coach {
        id: row.id,
        club_id: row.club_id,
        club_name: row.club_name,
        user: Player { id: row.user_id, display_name: row.display_name, skill: row.skill },
        bio: row.bio,
        rate_per_hour: row.rate_per_hour,
        currency: row.currency,
        published: row.published,
        lesson_prices: LESSON_MINUTES
            .map(|minutes| LessonPrice {
                minutes,
                price: calculate_lesson_price(row.rate_per_hour, minutes),
            })
            .into(),
    })
    .fetch_all(connection)
    .await?)
}
