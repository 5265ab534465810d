//! The two steps of signing in. Neither holds a pooled connection while it hashes or sends, and
//! neither behaves differently for an address that has an account.

use std::net::IpAddr;

use jiff::{SignedDuration, Timestamp};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{code_hashing, codes, tokens};
use crate::domain::rate_limits::RateLimit;
use crate::domain::users;
use crate::error::{Error, ErrorCode, Result};
use crate::mail::Mailer;

const HOUR: SignedDuration = SignedDuration::from_hours(1);
const DAY: SignedDuration = SignedDuration::from_hours(24);

const CODES_PER_ADDRESS: [RateLimit; 2] = [
    RateLimit::new("codes_per_hour", 10, HOUR),
    RateLimit::new("codes_per_30_seconds", 1, SignedDuration::from_secs(30)),
];
const WRONG_CODES_PER_ADDRESS: RateLimit = RateLimit {
    lock_duration: Some(SignedDuration::from_mins(10)),
    error_code: ErrorCode::SignInLocked,
    ..RateLimit::new("wrong_codes_per_address", 5, DAY)
};
const WRONG_CODES_PER_ADDRESS_AND_IP: RateLimit = RateLimit {
    error_code: ErrorCode::SignInLocked,
    ..RateLimit::new("wrong_codes_per_address_and_ip", 30, DAY)
};

pub struct SignInRequest {
    /// The result of `users::validate_email`.
    pub email: String,
    pub client_ip: IpAddr,
    /// 0 disables the limit.
    pub hourly_requests_per_ip: u32,
    pub now: Timestamp,
}

impl SignInRequest {
    fn get_address_and_ip_key(&self) -> String {
        format!("{} {}", self.email, self.client_ip)
    }
}

pub struct SignedIn {
    pub user_id: Uuid,
    pub token: String,
}

pub async fn send_code(pool: &PgPool, mailer: &dyn Mailer, request: &SignInRequest) -> Result<()> {
    record_code_request(pool, request).await?;
    let code = codes::generate_code();
    let code_hash = code_hashing::hash_code(code.clone()).await?;
    codes::store_code_hash(pool, &request.email, &code_hash, request.now).await?;

    let result = mailer.send(codes::create_code_email(&request.email, &code)).await;
    if result.is_err() {
        // The user received nothing, so they may retry at once.
        let mut connection = pool.acquire().await?;
        for limit in CODES_PER_ADDRESS {
            limit.revert_attempt(&mut connection, &request.email).await?;
        }
    }
    result
}

/// Creates the account if the address has none. Whitespace in `code` is ignored.
pub async fn verify_code(pool: &PgPool, request: &SignInRequest, code: &str) -> Result<SignedIn> {
    let SignInRequest { email, now, .. } = request;
    let remaining_attempt_count = record_code_attempt(pool, request).await?;
    let create_error = || {
        Error::new(ErrorCode::InvalidCode, "code is wrong, expired or already used")
            .with_field("code")
            .with_detail("attemptsLeft", remaining_attempt_count)
    };
    let code_hash = codes::find_code_hash(pool, email, *now).await?.ok_or_else(create_error)?;
    let code = code.split_whitespace().collect();
    if !code_hashing::is_matching_code(code, code_hash.clone()).await? {
        return Err(create_error());
    }

    let mut transaction = pool.begin().await?;
    if !codes::delete_code(&mut transaction, email, &code_hash).await? {
        return Err(create_error());
    }
    WRONG_CODES_PER_ADDRESS.reset_attempts(&mut transaction, email).await?;
    WRONG_CODES_PER_ADDRESS_AND_IP
        .revert_attempt(&mut transaction, &request.get_address_and_ip_key())
        .await?;
    let user_id = users::find_or_create_user(&mut transaction, email, *now).await?;
    let token = tokens::create_token(&mut transaction, user_id, *now).await?;
    transaction.commit().await?;
    Ok(SignedIn { user_id, token })
}

/// A request that one limit refuses is rolled back, so it counts against none of them.
async fn record_code_request(pool: &PgPool, request: &SignInRequest) -> Result<()> {
    let SignInRequest { email, now, .. } = request;
    let mut transaction = pool.begin().await?;
    record_ip_request(&mut transaction, request).await?;
    WRONG_CODES_PER_ADDRESS.require_remaining_attempt(&mut transaction, email, *now).await?;
    for limit in CODES_PER_ADDRESS {
        limit.record_attempt(&mut transaction, email, *now).await?;
    }
    Ok(transaction.commit().await?)
}

/// Counts the attempt as failed before the code is checked, so concurrent attempts cannot exceed
/// the limits. Returns the number of attempts that remain.
async fn record_code_attempt(pool: &PgPool, request: &SignInRequest) -> Result<i64> {
    let SignInRequest { email, now, .. } = request;
    let mut transaction = pool.begin().await?;
    record_ip_request(&mut transaction, request).await?;
    let remaining_for_address =
        WRONG_CODES_PER_ADDRESS.record_attempt(&mut transaction, email, *now).await?;
    let remaining_for_ip = WRONG_CODES_PER_ADDRESS_AND_IP
        .record_attempt(&mut transaction, &request.get_address_and_ip_key(), *now)
        .await?;
    transaction.commit().await?;
    Ok(remaining_for_address.min(remaining_for_ip))
}

async fn record_ip_request(connection: &mut PgConnection, request: &SignInRequest) -> Result<()> {
    if request.hourly_requests_per_ip > 0 {
        RateLimit::new("sign_in_requests_per_ip", request.hourly_requests_per_ip.into(), HOUR)
            .record_attempt(connection, &request.client_ip.to_string(), request.now)
            .await?;
    }
    Ok(())
}
