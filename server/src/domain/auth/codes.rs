//! An address has at most one sign-in code, which works once.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};

use crate::error::Result;
use crate::mail::Email;

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);

pub fn generate_code() -> String {
    format_code(rand::random_range(0..1_000_000))
}

fn format_code(value: u32) -> String {
    format!("{value:06}")
}

pub fn create_code_email(email: &str, code: &str) -> Email {
    let minutes = CODE_LIFETIME.as_mins();
    Email {
        to: email.to_owned(),
        subject: format!("{code} is your Dinkline code"),
        body: format!(
            "Your Dinkline sign-in code is {code}\n\n\
             It works once and expires in {minutes} minutes.\n\n\
             If you didn't ask for it, you can ignore this email.\n"
        ),
    }
}

/// Replaces the address's previous code.
pub async fn store_code_hash(
    pool: &PgPool,
    email: &str,
    code_hash: &str,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_digest, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_digest) DO UPDATE SET code_hash = $2, expires_at = $3",
        Sha256::digest(email).to_vec(),
        code_hash,
        (now + CODE_LIFETIME).to_sqlx(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_code_hash(pool: &PgPool, email: &str, now: Timestamp) -> Result<Option<String>> {
    Ok(sqlx::query_scalar!(
        "SELECT code_hash FROM sign_in_codes WHERE email_digest = $1 AND expires_at > $2",
        Sha256::digest(email).to_vec(),
        now.to_sqlx(),
    )
    .fetch_optional(pool)
    .await?)
}

/// Returns false if a concurrent request has used or replaced the code.
pub async fn delete_code(
    connection: &mut PgConnection,
    email: &str,
    code_hash: &str,
) -> Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_digest = $1 AND code_hash = $2",
        Sha256::digest(email).to_vec(),
        code_hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_expired_codes(pool: &PgPool, now: Timestamp) -> Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= $1", now.to_sqlx())
        .execute(pool)
        .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn format_code_keeps_leading_zeros() {
        assert_eq!(format_code(4217), "004217");
    }
}
