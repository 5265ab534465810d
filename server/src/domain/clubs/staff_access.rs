//! Loads a club on behalf of one of its staff members. Any other user gets `forbidden`.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{Club, ClubLock, get_club, get_club_by_court, lock_club, require_staff};
use crate::error::Result;

pub async fn get_club_as_staff(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<Club> {
    require_staff(connection, club_id, user_id).await?;
    get_club(connection, club_id).await
}

/// Takes `ClubLock::Exclusive` and returns the locked club. The first check keeps other users from
/// blocking the club's bookings; the second sees a role that was removed during the wait.
pub async fn lock_club_as_staff(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<Club> {
    require_staff(connection, club_id, user_id).await?;
    lock_club(connection, club_id, ClubLock::Exclusive).await?;
    get_club_as_staff(connection, club_id, user_id).await
}

/// Like `lock_club_as_staff`, for the club that has `court_id`.
pub async fn lock_club_by_court_as_staff(
    connection: &mut PgConnection,
    court_id: Uuid,
    user_id: Uuid,
) -> Result<Club> {
    let club_id = get_club_by_court(connection, court_id).await?.id;
    lock_club_as_staff(connection, club_id, user_id).await
}
