//! Fixed-window rate limits. The counters are rows, so a limit holds across instances.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};

use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Copy, Debug)]
pub struct RateLimit {
    pub name: &'static str,
    pub max_attempts: i64,
    /// Starts at the first attempt.
    pub window: SignedDuration,
    /// Replaces the rest of the window once `max_attempts` is reached.
    pub lock_duration: Option<SignedDuration>,
    pub error_code: ErrorCode,
}

impl RateLimit {
    pub const fn new(name: &'static str, max_attempts: i64, window: SignedDuration) -> Self {
        Self { name, max_attempts, window, lock_duration: None, error_code: ErrorCode::RateLimited }
    }

    /// Counts one attempt and returns how many remain, or fails if it is over the limit.
    ///
    /// Counting and checking are one statement, so concurrent attempts cannot exceed the limit.
    /// To limit only failures, commit this before the attempt and call `revert_attempt` on success.
    pub async fn record_attempt(
        &self,
        connection: &mut PgConnection,
        key: &str,
        now: Timestamp,
    ) -> Result<i64> {
        let counter = sqlx::query!(
            "INSERT INTO rate_limits AS counter (name, key_digest, attempt_count, expires_at)
             VALUES ($1, $2, 1, $4)
             ON CONFLICT (name, key_digest) DO UPDATE SET
                 attempt_count = CASE
                     WHEN counter.expires_at <= $3 THEN 1
                     ELSE counter.attempt_count + 1
                 END,
                 expires_at = CASE
                     WHEN counter.expires_at <= $3 THEN $4
                     WHEN counter.attempt_count + 1 = $5 THEN coalesce($6, counter.expires_at)
                     ELSE counter.expires_at
                 END
             RETURNING attempt_count, expires_at",
            self.name,
            &calculate_digest(key),
            now.to_sqlx(),
            (now + self.window).to_sqlx(),
            self.max_attempts,
            self.lock_duration.map(|duration| (now + duration).to_sqlx()),
        )
        .fetch_one(connection)
        .await?;
        if counter.attempt_count > self.max_attempts {
            return Err(self.create_error(counter.expires_at.to_jiff(), now));
        }
        Ok(self.max_attempts - counter.attempt_count)
    }

    /// Fails if no attempt remains, without counting one.
    pub async fn require_remaining_attempt(
        &self,
        connection: &mut PgConnection,
        key: &str,
        now: Timestamp,
    ) -> Result<()> {
        let expires_at = sqlx::query_scalar!(
            "SELECT expires_at FROM rate_limits
             WHERE name = $1 AND key_digest = $2 AND attempt_count >= $3 AND expires_at > $4",
            self.name,
            &calculate_digest(key),
            self.max_attempts,
            now.to_sqlx(),
        )
        .fetch_optional(connection)
        .await?;
        expires_at.map_or(Ok(()), |expires_at| Err(self.create_error(expires_at.to_jiff(), now)))
    }

    pub async fn revert_attempt(&self, connection: &mut PgConnection, key: &str) -> Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET attempt_count = attempt_count - 1
             WHERE name = $1 AND key_digest = $2 AND attempt_count > 0",
            self.name,
            &calculate_digest(key),
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    pub async fn reset_attempts(&self, connection: &mut PgConnection, key: &str) -> Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE name = $1 AND key_digest = $2",
            self.name,
            &calculate_digest(key),
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn create_error(&self, expires_at: Timestamp, now: Timestamp) -> Error {
        let seconds = expires_at.duration_since(now).as_secs_f64().ceil() as i64;
        let Self { name, max_attempts, .. } = self;
        let message = format!("{name} has reached its limit of {max_attempts} until {expires_at}");
        Error::new(self.error_code, message).with_retry_after(seconds)
    }
}

fn calculate_digest(key: &str) -> Vec<u8> {
    Sha256::digest(key).to_vec()
}

/// Skips locked rows, because a request that holds one counter may be waiting for another.
pub async fn delete_expired_counters(pool: &PgPool, now: Timestamp) -> Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limits WHERE ctid = ANY(ARRAY(
             SELECT ctid FROM rate_limits WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED
         ))",
        now.to_sqlx(),
    )
    .execute(pool)
    .await?;
    Ok(())
}
