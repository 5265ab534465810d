//! Dispatches on the target type.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::clubs::{self, Club, ClubLock};
use crate::domain::payments::{Purchase, Target, TargetType};
use crate::domain::sessions;
use crate::domain::{bookings, coaching};
use crate::error::{Error, ErrorCode, Result};

pub async fn get_purchase(
    connection: &mut PgConnection,
    target: Target,
    now: Timestamp,
) -> Result<Purchase> {
    match target.target_type {
        TargetType::Booking => bookings::get_purchase(connection, target.id, now).await,
        TargetType::Session => sessions::get_purchase(connection, target.id, now).await,
        TargetType::Coaching => coaching::get_purchase(connection, target.id, now).await,
    }
}

/// Another user's purchase is reported as missing.
pub async fn get_own_purchase(
    connection: &mut PgConnection,
    target: Target,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Purchase> {
    let purchase = get_purchase(connection, target, now).await?;
    if purchase.user_id != Some(user_id) {
        return Err(Error::new(ErrorCode::NotFound, format!("{target} does not exist")));
    }
    Ok(purchase)
}

/// Takes the shared club lock and the target's lock, then reads the purchase's current state.
pub async fn lock_purchase(
    connection: &mut PgConnection,
    club_id: Uuid,
    target: Target,
    now: Timestamp,
) -> Result<Purchase> {
    clubs::lock_club(connection, club_id, ClubLock::Shared).await?;
    match target.target_type {
        TargetType::Booking => bookings::lock_booking(connection, target.id).await?,
        TargetType::Session => sessions::lock_entry(connection, target.id, now).await?,
        TargetType::Coaching => drop(coaching::lock_request(connection, target.id).await?),
    }
    get_purchase(connection, target, now).await
}

/// Rechecks what may have changed at the club since the hold was made.
pub(super) async fn validate_checkout(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
    now: Timestamp,
) -> Result<()> {
    match purchase.target.target_type {
        TargetType::Booking => bookings::validate_checkout(connection, club, purchase).await,
        TargetType::Session => {
            sessions::validate_checkout(connection, club, purchase.target.id, now).await
        }
        TargetType::Coaching => coaching::validate_checkout(club),
    }
}

/// Confirms a locked, held purchase. Returns false if its court has been released.
pub(super) async fn confirm_purchase(
    connection: &mut PgConnection,
    target: Target,
    now: Timestamp,
) -> Result<bool> {
    match target.target_type {
        TargetType::Booking => bookings::confirm_booking(connection, target.id, now).await,
        TargetType::Session => sessions::confirm_entry(connection, target.id).await.map(|()| true),
        TargetType::Coaching => coaching::confirm_lesson(connection, target.id, now).await,
    }
}
