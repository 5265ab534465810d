use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{Error, ErrorCode, Result};
use crate::events::{Delivery, Event, publish_events};

const IDLE_TIMEOUT: SignedDuration = SignedDuration::from_hours(90 * 24);
/// `last_used_at` is written at most this often, so that most reads cause no write.
const LAST_USE_RESOLUTION: SignedDuration = SignedDuration::from_hours(1);

/// The SHA-256 of an auth token. A token has 256 random bits, so it needs no slow hash.
#[derive(Clone, Copy)]
pub struct TokenDigest([u8; 32]);

impl TokenDigest {
    pub fn new(token: &str) -> Self {
        Self(Sha256::digest(token).into())
    }
}

pub async fn create_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<String> {
    let token = hex::encode(rand::random::<[u8; 32]>());
    let digest = TokenDigest::new(&token);
    sqlx::query!(
        "INSERT INTO auth_tokens (digest, user_id, last_used_at) VALUES ($1, $2, $3)",
        &digest.0,
        user_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Returns the ID of the token's user.
pub async fn authenticate_token(
    connection: &mut PgConnection,
    digest: &TokenDigest,
    now: Timestamp,
) -> Result<Uuid> {
    let row =
        sqlx::query!("SELECT user_id, last_used_at FROM auth_tokens WHERE digest = $1", &digest.0)
            .fetch_optional(&mut *connection)
            .await?
            .filter(|row| now < row.last_used_at.to_jiff() + IDLE_TIMEOUT)
            .ok_or_else(|| {
                Error::new(ErrorCode::Unauthenticated, "auth token is unknown or expired")
            })?;
    if now >= row.last_used_at.to_jiff() + LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE auth_tokens SET last_used_at = $2 WHERE digest = $1",
            &digest.0,
            now.to_sqlx()
        )
        .execute(connection)
        .await?;
    }
    Ok(row.user_id)
}

/// Deletes the token and ends its event streams on every instance.
pub async fn revoke_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    digest: &TokenDigest,
) -> Result<()> {
    sqlx::query!("DELETE FROM auth_tokens WHERE digest = $1", &digest.0)
        .execute(&mut *connection)
        .await?;
    publish_revocation(connection, user_id).await
}

pub async fn revoke_all_tokens(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM auth_tokens WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    publish_revocation(connection, user_id).await
}

async fn publish_revocation(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    let delivery = Delivery { user_ids: vec![user_id], event: Event::AuthTokenRevoked };
    publish_events(connection, &[delivery]).await
}

pub(super) async fn delete_expired_tokens(pool: &PgPool, now: Timestamp) -> Result<()> {
    sqlx::query!(
        "DELETE FROM auth_tokens WHERE last_used_at <= $1",
        (now - IDLE_TIMEOUT).to_sqlx()
    )
    .execute(pool)
    .await?;
    Ok(())
}
