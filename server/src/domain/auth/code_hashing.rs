//! Argon2 for sign-in codes, on the blocking pool.

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use tokio::sync::Semaphore;

use crate::blocking::run_with_permit;
use crate::error::{Error, Result};

/// Above glibc's largest mmap threshold, so the memory returns to the system after each hash.
const MEMORY_COST_KIB: u32 = 46 * 1024;
const PASS_COUNT: u32 = 1;
const LANE_COUNT: u32 = 1;

/// Bounds the memory and CPU that a burst of sign-in requests can take from the process.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_code(code: String) -> Result<String> {
    run_with_permit(&HASHING_PERMITS, move || {
        let params =
            Params::new(MEMORY_COST_KIB, PASS_COUNT, LANE_COUNT, None).map_err(Error::internal)?;
        let hash = Argon2::from(params).hash_password(code.as_bytes()).map_err(Error::internal)?;
        Ok(hash.to_string())
    })
    .await
}

pub async fn is_matching_code(code: String, hash: String) -> Result<bool> {
    run_with_permit(&HASHING_PERMITS, move || {
        let hash = PasswordHash::new(&hash).map_err(Error::internal)?;
        Ok(Argon2::default().verify_password(code.as_bytes(), &hash).is_ok())
    })
    .await
}
