//! Accounts and profiles.

mod email;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::email::validate_email;
use crate::error::{Error, ErrorCode, Result};

/// What other players may see of a user. `displayName` and `skill` are null until the user sets
/// them, and after the account is deleted.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Player {
    pub id: Uuid,
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub skill: Option<f64>,
}

pub async fn list_players(connection: &mut PgConnection, user_ids: &[Uuid]) -> Result<Vec<Player>> {
    Ok(sqlx::query_as!(
        Player,
        "SELECT id, display_name, skill FROM users WHERE id = ANY($1)",
        user_ids
    )
    .fetch_all(connection)
    .await?)
}

/// `email` must be trimmed and in lower case.
pub async fn find_or_create_user(
    connection: &mut PgConnection,
    email: &str,
    now: Timestamp,
) -> Result<Uuid> {
    Ok(sqlx::query_scalar!(
        "INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id",
        Uuid::now_v7(),
        email,
        now.to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}

/// A value of `None` leaves that field unchanged.
pub async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: Option<&str>,
    skill: Option<f64>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE users SET display_name = coalesce($2, display_name), skill = coalesce($3, skill)
         WHERE id = $1 AND deleted_at IS NULL",
        user_id,
        display_name,
        skill,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A push token identifies a phone, so the account that registered it before loses it.
pub async fn set_push_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    push_token: Option<&str>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE users SET push_token = CASE WHEN id = $1 THEN $2 END
         WHERE (id = $1 OR push_token = $2) AND deleted_at IS NULL",
        user_id,
        push_token,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Serialises the caller's transactions. Fails if the account was deleted during the wait.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    if lock_user_unless_deleted(connection, user_id).await? {
        return Ok(());
    }
    Err(Error::new(ErrorCode::Unauthenticated, format!("user {user_id} is deleted")))
}

/// Returns false for a deleted account. Use it for a user other than the caller, because the error
/// of `lock_user` signs the caller out.
pub async fn lock_user_unless_deleted(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<bool> {
    let locked_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(locked_id.is_some())
}
