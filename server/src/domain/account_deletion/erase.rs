use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::Result;

/// Clears the profile and all free text that the user wrote or that was written about them.
/// The user must have left their crews, so a crew that they still own has no members.
pub async fn erase_personal_data(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    // Clearing the unique email waits for every transaction that is adding a row for this user,
    // so the next statement sees those rows.
    sqlx::query!(
        "UPDATE users
         SET email = NULL, display_name = NULL, skill = NULL, push_token = NULL, deleted_at = $2
         WHERE id = $1",
        user_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH coach_profiles AS (
             UPDATE coaches SET bio = '', published = false, removed_at = coalesce(removed_at, $2)
             WHERE user_id = $1
         ), request_notes AS (
             UPDATE coach_requests SET note = '' WHERE player_id = $1 OR coach_user_id = $1
         ), guest_names AS (
             UPDATE session_entries SET guest_names = '{}' WHERE user_id = $1 AND guest_names <> '{}'
         ), ledger_notes AS (
             UPDATE reward_ledger SET note = NULL WHERE user_id = $1 AND note IS NOT NULL
         ), crew_names AS (
             UPDATE crews SET name = 'Former crew' WHERE owner_id = $1
         )
         DELETE FROM notifications WHERE user_id = $1",
        user_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
