use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::RewardReason;
use crate::error::Result;
use crate::pagination::{KeysetPage, Page};
use crate::time::{ClubTime, ClubTimeZone};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RewardEntry {
    pub id: Uuid,
    pub points: i64,
    pub reason: RewardReason,
    /// Null for an adjustment, and for a payment that confirmed nothing.
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
    /// The receipt's title, or the reason that staff gave for an adjustment.
    #[schema(required)]
    pub description: Option<String>,
    /// The staff member who made an adjustment.
    #[schema(required)]
    pub actor_name: Option<String>,
    pub created_at: ClubTime,
}

/// Newest first.
pub async fn list_ledger_entries(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Page<RewardEntry>> {
    let entries = sqlx::query!(
        r#"SELECT ledger.id, points, reason AS "reason: RewardReason", ledger.created_at,
               receipts.id AS "receipt_id?", coalesce(receipts.title, note) AS description,
               actors.display_name AS "actor_name?", timezone AS "timezone: ClubTimeZone"
           FROM reward_ledger AS ledger
           JOIN clubs ON clubs.id = club_id
           LEFT JOIN receipts USING (payment_id)
           LEFT JOIN users AS actors ON actors.id = actor_id
           WHERE ledger.user_id = $1 AND club_id = $2 AND (ledger.created_at, ledger.id) < ($3, $4)
           ORDER BY ledger.created_at DESC, ledger.id DESC LIMIT $5"#,
        user_id,
        club_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| RewardEntry {
        id: row.id,
        points: row.points,
        reason: row.reason,
        receipt_id: row.receipt_id,
        description: row.description,
        actor_name: row.actor_name,
        created_at: row.timezone.to_club_time(row.created_at),
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(entries, |entry| (entry.created_at.timestamp(), entry.id)))
}
