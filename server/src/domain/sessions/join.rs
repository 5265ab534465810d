use jiff::Timestamp;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::entries::insert_entry;
use super::model::count_taken_spots;
use super::waitlist::refresh_entries;
use super::{Entry, Session, SessionEntryStatus, get_session, lock_session};
use crate::domain::clubs::{self, Club, ClubLock, Feature};
use crate::domain::payments::HOLD_DURATION;
use crate::domain::users;
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Debug)]
pub struct JoinRequest {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub party_size: i32,
    pub guest_names: Vec<String>,
}

/// Holds the party's spots, or waitlists it if it does not fit, and returns the entry's ID.
/// Repeating the request returns the existing entry.
pub async fn join_session(
    connection: &mut PgConnection,
    request: JoinRequest,
    now: Timestamp,
) -> Result<Uuid> {
    let club_id = get_session(connection, request.session_id).await?.club_id;

    let mut transaction = connection.begin().await?;
    clubs::lock_club(&mut transaction, club_id, ClubLock::Shared).await?;
    let club = clubs::get_club(&mut transaction, club_id).await?;
    club.require_feature(Feature::OpenPlay)?;
    clubs::require_not_suspended(&mut transaction, club_id, request.user_id).await?;
    users::lock_user(&mut transaction, request.user_id).await?;
    let session = lock_session(&mut transaction, request.session_id).await?;
    session.require_open(now)?;

    // Promotion runs first, so a newcomer never takes spots that a waitlisted party fits.
    let entries = refresh_entries(&mut transaction, &club, &session, now).await?;
    let entry_id = match entries.iter().find(|entry| entry.user_id == request.user_id) {
        Some(existing) if existing.party_size == request.party_size => existing.id,
        Some(existing) => {
            let message = format!(
                "user already has entry {} with partySize {}",
                existing.id, existing.party_size
            );
            return Err(Error::new(ErrorCode::AlreadyEntered, message));
        }
        None => {
            let remaining_capacity = session.capacity - count_taken_spots(&entries);
            let entry = create_entry(&club, &session, request, remaining_capacity, now);
            insert_entry(&mut transaction, &entry, now).await?;
            entry.id
        }
    };
    transaction.commit().await?;
    Ok(entry_id)
}

fn create_entry(
    club: &Club,
    session: &Session,
    request: JoinRequest,
    remaining_capacity: i32,
    now: Timestamp,
) -> Entry {
    let has_capacity = request.party_size <= remaining_capacity;
    Entry {
        id: Uuid::now_v7(),
        session_id: session.id,
        user_id: request.user_id,
        party_size: request.party_size,
        guest_names: request.guest_names,
        status: if has_capacity {
            SessionEntryStatus::Held
        } else {
            SessionEntryStatus::Waitlisted
        },
        cancel_reason: None,
        offered: false,
        price: session.price * i64::from(request.party_size),
        expires_at: has_capacity.then(|| now + HOLD_DURATION),
        cancel_deadline: club.get_cancel_deadline(session.period.start),
    }
}
