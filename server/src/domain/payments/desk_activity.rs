use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::PaymentEventKind;
use crate::domain::clubs::Club;
use crate::error::Result;
use crate::pagination::{OffsetPage, Page};
use crate::time::ClubTime;

/// A payment that a staff member collected, wrote off or returned.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeskEvent {
    pub id: i64,
    pub kind: PaymentEventKind,
    pub amount: i64,
    pub title: String,
    /// Null once the account is deleted.
    #[schema(required)]
    pub player_name: Option<String>,
    /// Null once the account is deleted.
    #[schema(required)]
    pub actor_name: Option<String>,
    pub created_at: ClubTime,
}

/// Newest first.
pub async fn list_desk_events(
    connection: &mut PgConnection,
    club: &Club,
    page: OffsetPage,
) -> Result<Page<DeskEvent>> {
    let events = sqlx::query!(
        r#"SELECT id AS "id!", kind AS "kind!: PaymentEventKind", created_at AS "created_at!",
               amount AS "amount!", title AS "title!", player_name, actor_name
           FROM payment_event_details
           WHERE club_id = $1 AND kind IN ('collected', 'written_off', 'returned')
             AND actor_id IS NOT NULL AND settlement_mode = 'at_club'
           ORDER BY created_at DESC, id DESC OFFSET $2 LIMIT $3"#,
        club.id,
        page.offset,
        page.fetch_count,
    )
    .map(|row| DeskEvent {
        id: row.id,
        kind: row.kind,
        amount: row.amount,
        title: row.title,
        player_name: row.player_name,
        actor_name: row.actor_name,
        created_at: club.timezone.to_club_time(row.created_at),
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(events))
}
