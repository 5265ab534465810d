//! What checkout and cancellation need from a session entry.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::entries::update_entry;
use super::waitlist::refresh_entries;
use super::{
    CancelReason, SessionEntryStatus, get_entry, get_session, load_session_state, lock_session,
};
use crate::domain::clubs::{self, Club, Feature};
use crate::domain::notifications::Subject;
use crate::domain::payments::{Purchase, ReceiptLine, Target, TargetType};
use crate::error::Result;

pub async fn get_purchase(
    connection: &mut PgConnection,
    entry_id: Uuid,
    now: Timestamp,
) -> Result<Purchase> {
    let stored_entry = get_entry(connection, entry_id).await?;
    let state = load_session_state(connection, stored_entry.session_id, now).await?;
    let entry = state.get_current_entry(&stored_entry);
    let description = match entry.party_size {
        1 => "Open play, 1 player".to_owned(),
        party_size => format!("Open play, {party_size} players"),
    };
    Ok(Purchase {
        target: Target::new(TargetType::Session, entry_id),
        club_id: state.club.id,
        user_id: Some(entry.user_id),
        title: state.session.title.clone(),
        period: state.session.period,
        lines: vec![ReceiptLine { description, amount: entry.price }],
        state: entry.get_purchase_state(),
        expires_at: entry.expires_at,
        cancel_deadline: entry.cancel_deadline,
        subject: Subject::Session { id: entry.session_id },
    })
}

/// Locks the entry's session and stores any expiry or promotion that is due.
pub async fn lock_entry(
    connection: &mut PgConnection,
    entry_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let session_id = get_entry(connection, entry_id).await?.session_id;
    let session = lock_session(connection, session_id).await?;
    let club = clubs::get_club(connection, session.club_id).await?;
    refresh_entries(connection, &club, &session, now).await.map(drop)
}

/// Checks that the club still runs open play and that the session is not over.
pub async fn validate_checkout(
    connection: &mut PgConnection,
    club: &Club,
    entry_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    club.require_feature(Feature::OpenPlay)?;
    let session_id = get_entry(connection, entry_id).await?.session_id;
    get_session(connection, session_id).await?.require_open(now)
}

/// The entry must be locked and held.
pub async fn confirm_entry(connection: &mut PgConnection, entry_id: Uuid) -> Result<()> {
    let mut entry = get_entry(connection, entry_id).await?;
    entry.status = SessionEntryStatus::Joined;
    entry.expires_at = None;
    update_entry(connection, &entry).await
}

/// Cancels a locked entry, offers its spots to the waitlist and returns the session's ID.
/// `cancellations::cancel_purchase` also refunds and notifies.
pub async fn cancel_entry(
    connection: &mut PgConnection,
    club: &Club,
    entry_id: Uuid,
    reason: CancelReason,
    now: Timestamp,
) -> Result<Uuid> {
    let mut entry = get_entry(connection, entry_id).await?;
    entry.cancel(reason);
    entry.expires_at = None;
    update_entry(connection, &entry).await?;
    let session = get_session(connection, entry.session_id).await?;
    refresh_entries(connection, club, &session, now).await?;
    Ok(session.id)
}
