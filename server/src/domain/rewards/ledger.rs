use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::Result;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "reward_reason", rename_all = "snake_case")]
pub enum RewardReason {
    Earned,
    Redeemed,
    /// Earned points taken back by a refund.
    Reversed,
    /// Redeemed points given back by a refund or a refused payment.
    Restored,
    Adjusted,
}

#[derive(Clone, Debug)]
pub struct NewLedgerEntry {
    pub id: Uuid,
    pub club_id: Uuid,
    pub user_id: Uuid,
    pub points: i64,
    pub reason: RewardReason,
    pub payment_id: Option<Uuid>,
    pub note: Option<String>,
    pub actor_id: Option<Uuid>,
}

/// Appends to the ledger and updates the balance. Returns false, changing nothing, if `entry.id`
/// exists or `entry.points` is 0.
pub async fn add_ledger_entry(
    connection: &mut PgConnection,
    entry: &NewLedgerEntry,
    now: Timestamp,
) -> Result<bool> {
    if entry.points == 0 {
        return Ok(false);
    }
    let result = sqlx::query!(
        "WITH entry AS (
             INSERT INTO reward_ledger
                 (id, club_id, user_id, points, reason, payment_id, note, actor_id, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
             ON CONFLICT (id) DO NOTHING
             RETURNING user_id, club_id, points
         )
         INSERT INTO reward_balances (user_id, club_id, points) SELECT * FROM entry
         ON CONFLICT (user_id, club_id) DO UPDATE SET points = reward_balances.points + excluded.points",
        entry.id,
        entry.club_id,
        entry.user_id,
        entry.points,
        entry.reason as RewardReason,
        entry.payment_id,
        entry.note,
        entry.actor_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn get_balance(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<i64> {
    let points = sqlx::query_scalar!(
        "SELECT points FROM reward_balances WHERE user_id = $1 AND club_id = $2",
        user_id,
        club_id,
    );
    Ok(points.fetch_optional(connection).await?.unwrap_or(0))
}

/// Returns the balance and locks it, so concurrent checkouts cannot spend the same points.
pub async fn lock_balance(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<i64> {
    let points = sqlx::query_scalar!(
        "SELECT points FROM reward_balances WHERE user_id = $1 AND club_id = $2 FOR UPDATE",
        user_id,
        club_id,
    );
    Ok(points.fetch_optional(connection).await?.unwrap_or(0))
}
