use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Cancellation, cancel_purchase};
use crate::domain::clubs::Club;
use crate::domain::payments::{PurchaseState, Target, TargetType};
use crate::domain::sessions::{self, CancelReason, SessionStatus};
use crate::domain::{checkout, queue};
use crate::error::{Error, ErrorCode, Result};

/// Frees the courts, and refunds and notifies every player. Does nothing to a session that has
/// ended or is cancelled. The caller must hold the exclusive club lock.
pub async fn cancel_session(
    connection: &mut PgConnection,
    club: &Club,
    session_id: Uuid,
    cancellation: Cancellation<'_>,
    now: Timestamp,
) -> Result<()> {
    if !sessions::lock_session(connection, session_id).await?.is_open(now) {
        return Ok(());
    }
    // The status changes first, so that the freed spots are not offered to the waitlist.
    sessions::mark_session_cancelled(connection, session_id).await?;
    queue::sync_with_session(connection, session_id, now).await?;
    for entry in sessions::list_entries(connection, &[session_id]).await? {
        let target = Target::new(TargetType::Session, entry.id);
        cancel_purchase(connection, club, target, cancellation, now).await?;
    }
    Ok(())
}

/// Takes `court_ids` from the session and notifies its players, or cancels it if no court remains.
/// The caller must hold the exclusive club lock.
pub async fn remove_session_courts(
    connection: &mut PgConnection,
    club: &Club,
    session_id: Uuid,
    court_ids: &[Uuid],
    cancellation: Cancellation<'_>,
    now: Timestamp,
) -> Result<()> {
    let session = sessions::lock_session(connection, session_id).await?;
    let (removed, remaining): (Vec<_>, Vec<_>) = club
        .courts
        .iter()
        .filter(|court| session.court_ids.contains(&court.id))
        .partition(|court| court_ids.contains(&court.id));
    sessions::release_courts(connection, session_id, court_ids).await?;
    if removed.is_empty() || session.get_status(now) == SessionStatus::Ended {
        return Ok(());
    }
    if remaining.is_empty() {
        return cancel_session(connection, club, session_id, cancellation, now).await;
    }
    queue::sync_with_session(connection, session_id, now).await?;
    let labels: Vec<&str> = remaining.iter().map(|court| court.label.as_str()).collect();
    let sentences =
        [Some(format!("It goes ahead on {}.", labels.join(", "))), cancellation.describe_reason()];
    let explanation = sentences.into_iter().flatten().collect::<Vec<_>>().join(" ");
    let title = "Open play has fewer courts";
    sessions::notify_session_change(connection, club, &session, title, &explanation, now).await
}

/// Gives a joined party's spots to the waitlist after the deadline, with no refund. Repeating it
/// has no second effect.
pub async fn release_session_entry(
    connection: &mut PgConnection,
    entry_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let target = Target::new(TargetType::Session, entry_id);
    let club_id = checkout::get_own_purchase(connection, target, user_id, now).await?.club_id;
    if checkout::lock_purchase(connection, club_id, target, now).await?.state
        == PurchaseState::Cancelled
    {
        return Ok(());
    }
    let entry = sessions::get_entry(connection, entry_id).await?;
    let state = sessions::load_session_state(connection, entry.session_id, now).await?;
    if !state.describe_entry(&entry).can_release {
        let message = format!("{target} must be joined, past its deadline and in an open session");
        return Err(Error::new(ErrorCode::InvalidState, message));
    }
    sessions::cancel_entry(connection, &state.club, entry_id, CancelReason::Released, now).await?;
    queue::sync_with_session(connection, entry.session_id, now).await
}
