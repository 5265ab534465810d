use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::Result;

#[derive(Clone, Copy, Debug)]
pub enum ClubLock {
    /// For a change to one reservation or payment: a hold, a checkout, a cancellation.
    Shared,
    /// For a change to the settings or to several reservations: a closure, shorter hours, a
    /// session's courts. It waits for the changes in progress and sees all of their results.
    Exclusive,
}

/// Locks the club until the transaction ends. Load the club after this call, not before.
///
/// The lock is advisory because a shared row lock would write to the club's row on every hold.
pub async fn lock_club(connection: &mut PgConnection, club_id: Uuid, lock: ClubLock) -> Result<()> {
    let query = match lock {
        ClubLock::Shared => {
            sqlx::query!("SELECT pg_advisory_xact_lock_shared(uuid_hash_extended($1, 0))", club_id)
        }
        ClubLock::Exclusive => {
            sqlx::query!("SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))", club_id)
        }
    };
    query.execute(connection).await?;
    Ok(())
}
