//! Expiry of holds and promotion from the waitlist. Reads apply the rule in memory and writes
//! store its result, so both agree whether or not the job has run.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::entries::update_entry;
use super::messages::create_offer_notification;
use super::model::count_taken_spots;
use super::{CancelReason, Entry, Session, SessionEntryStatus, list_entries, lock_session};
use crate::domain::clubs::{self, Club, ClubLock};
use crate::domain::notifications::create_notifications;
use crate::error::Result;
use crate::time::MAX_RESERVATION_DURATION;

const OFFER_DURATION: SignedDuration = SignedDuration::from_mins(15);

/// Cancels the expired holds, then holds spots for each waitlisted entry that fits, in order.
pub(super) fn apply_expiry_and_promotion(
    club: &Club,
    session: &Session,
    entries: &mut [Entry],
    now: Timestamp,
) {
    for entry in entries.iter_mut() {
        let is_due = entry.expires_at.is_some_and(|expiry| expiry <= now);
        if entry.status == SessionEntryStatus::Held && is_due {
            entry.cancel(CancelReason::Expired);
        }
    }
    if !session.is_open(now) || !club.features.open_play {
        return;
    }
    let mut remaining_capacity = session.capacity - count_taken_spots(entries);
    for entry in entries {
        if entry.status == SessionEntryStatus::Waitlisted && entry.party_size <= remaining_capacity
        {
            remaining_capacity -= entry.party_size;
            entry.status = SessionEntryStatus::Held;
            entry.offered = true;
            entry.expires_at = Some(now + OFFER_DURATION);
            entry.price = session.price * i64::from(entry.party_size);
            entry.cancel_deadline = club.get_cancel_deadline(session.period.start);
        }
    }
}

/// Stores expiry and promotion for a locked session, notifies the players concerned and returns
/// the entries that remain.
pub(super) async fn refresh_entries(
    connection: &mut PgConnection,
    club: &Club,
    session: &Session,
    now: Timestamp,
) -> Result<Vec<Entry>> {
    let stored_entries = list_entries(connection, &[session.id]).await?;
    let mut entries = stored_entries.clone();
    apply_expiry_and_promotion(club, session, &mut entries, now);

    let mut notifications = Vec::new();
    for (entry, _) in entries.iter().zip(&stored_entries).filter(|(new, stored)| new != stored) {
        update_entry(connection, entry).await?;
        notifications.extend(create_offer_notification(club, session, entry));
    }
    create_notifications(connection, &notifications, now).await?;
    entries.retain(|entry| entry.status != SessionEntryStatus::Cancelled);
    Ok(entries)
}

/// Stores the promotions that waited while open play was off. Requires `ClubLock::Exclusive`.
pub async fn refresh_club_waitlists(
    connection: &mut PgConnection,
    club_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let club = clubs::get_club(connection, club_id).await?;
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE club_id = $1 AND start_at > $2 AND EXISTS (
             SELECT FROM session_entries WHERE session_id = sessions.id AND status = 'waitlisted'
         )",
        club_id,
        (now - MAX_RESERVATION_DURATION).to_sqlx(),
    )
    .fetch_all(&mut *connection)
    .await?;
    for session_id in session_ids {
        let session = lock_session(connection, session_id).await?;
        refresh_entries(connection, &club, &session, now).await?;
    }
    Ok(())
}

pub async fn expire_held_entries(pool: &PgPool, now: Timestamp) -> Result<()> {
    let rows = sqlx::query!(
        "SELECT id, club_id FROM sessions WHERE id IN (
             SELECT session_id FROM session_entries WHERE status = 'held' AND expires_at <= $1
         )",
        now.to_sqlx(),
    )
    .fetch_all(pool)
    .await?;
    for row in rows {
        let mut transaction = pool.begin().await?;
        clubs::lock_club(&mut transaction, row.club_id, ClubLock::Shared).await?;
        let session = lock_session(&mut transaction, row.id).await?;
        let club = clubs::get_club(&mut transaction, row.club_id).await?;
        refresh_entries(&mut transaction, &club, &session, now).await?;
        transaction.commit().await?;
    }
    Ok(())
}
