//! Sign-in codes and auth tokens.

mod code_hashing;
mod codes;
mod sign_in;
mod tokens;

use jiff::Timestamp;
use sqlx::PgPool;

pub use self::sign_in::{SignInRequest, SignedIn, send_code, verify_code};
pub use self::tokens::{
    TokenDigest, authenticate_token, create_token, revoke_all_tokens, revoke_token,
};
use crate::error::Result;

pub async fn delete_expired_credentials(pool: &PgPool, now: Timestamp) -> Result<()> {
    codes::delete_expired_codes(pool, now).await?;
    tokens::delete_expired_tokens(pool, now).await
}
