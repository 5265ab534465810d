//! Reads and locks a crew for a member, or for the holder of its invite code.

use sqlx::PgConnection;
use uuid::Uuid;

use super::invite_codes;
use crate::error::{Error, ErrorCode, Result};

/// A crew whose row the current transaction has locked.
pub(super) struct LockedCrew {
    pub id: Uuid,
    pub name: String,
    pub owner_id: Uuid,
    /// In joining order.
    pub member_ids: Vec<Uuid>,
}

impl LockedCrew {
    pub fn require_owner(&self, user_id: Uuid) -> Result<()> {
        if self.owner_id == user_id {
            return Ok(());
        }
        Err(Error::new(ErrorCode::Forbidden, format!("only the owner can change crew {}", self.id)))
    }
}

/// In joining order.
async fn list_member_ids(connection: &mut PgConnection, crew_id: Uuid) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT user_id FROM crew_members WHERE crew_id = $1 ORDER BY sequence_number",
        crew_id
    )
    .fetch_all(connection)
    .await?)
}

/// In joining order. Fails unless `member_id` is a member.
pub async fn list_member_ids_as_member(
    connection: &mut PgConnection,
    crew_id: Uuid,
    member_id: Uuid,
) -> Result<Vec<Uuid>> {
    let member_ids = list_member_ids(connection, crew_id).await?;
    if !member_ids.contains(&member_id) {
        return Err(Error::not_found("crew", crew_id));
    }
    Ok(member_ids)
}

/// Fails unless `member_id` is a member.
pub(super) async fn lock_crew(
    connection: &mut PgConnection,
    crew_id: Uuid,
    member_id: Uuid,
) -> Result<LockedCrew> {
    let row =
        sqlx::query!("SELECT name, owner_id FROM crews WHERE id = $1 FOR NO KEY UPDATE", crew_id)
            .fetch_optional(&mut *connection)
            .await?;
    let member_ids = list_member_ids(connection, crew_id).await?;
    row.filter(|_| member_ids.contains(&member_id))
        .map(|row| LockedCrew { id: crew_id, name: row.name, owner_id: row.owner_id, member_ids })
        .ok_or_else(|| Error::not_found("crew", crew_id))
}

/// A crew that everyone has left is not found.
pub(super) async fn lock_crew_by_code(
    connection: &mut PgConnection,
    input_code: &str,
) -> Result<Option<LockedCrew>> {
    let row = sqlx::query!(
        "SELECT id, name, owner_id FROM crews WHERE invite_code = $1 FOR NO KEY UPDATE",
        invite_codes::normalize_code(input_code),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else { return Ok(None) };
    let member_ids = list_member_ids(connection, row.id).await?;
    let crew = LockedCrew { id: row.id, name: row.name, owner_id: row.owner_id, member_ids };
    Ok(Some(crew).filter(|crew| !crew.member_ids.is_empty()))
}
