//! Sessions and entries as a player reads them, with expiry and promotion applied.

use std::collections::HashMap;

use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::count_taken_spots;
use super::waitlist::apply_expiry_and_promotion;
use super::{Entry, Session, SessionEntryStatus, SessionStatus, get_session, list_entries};
use crate::domain::clubs::{self, Club, Currency};
use crate::error::{Error, Result};
use crate::pagination::Page;
use crate::time::ClubTime;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub title: String,
    pub format: String,
    pub start: ClubTime,
    pub end: ClubTime,
    pub status: SessionStatus,
    pub repeats_weekly: bool,
    pub capacity: i32,
    pub spots_left: i32,
    /// The number of parties on the waitlist.
    pub waitlist_count: usize,
    pub skill_min: f64,
    pub skill_max: f64,
    /// For one player.
    pub price: i64,
    pub currency: Currency,
    /// The caller's entry, unless it is cancelled.
    #[schema(required)]
    pub my_entry: Option<SessionEntry>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionEntry {
    pub id: Uuid,
    pub session_id: Uuid,
    pub status: SessionEntryStatus,
    pub party_size: i32,
    pub guest_names: Vec<String>,
    /// Counts from 1. Null unless the entry is waitlisted.
    #[schema(required)]
    pub waitlist_pos: Option<usize>,
    /// Whether the entry is held after a promotion from the waitlist.
    pub is_offer: bool,
    /// For the whole party.
    pub price: i64,
    #[schema(required)]
    pub expires_at: Option<ClubTime>,
    pub cancel_deadline: ClubTime,
    /// Whether the player can cancel, with a refund of any payment.
    pub can_cancel: bool,
    /// Whether the player can give the spots up with no refund.
    pub can_release: bool,
}

/// A session and its entries at the instant `now`.
#[derive(Debug)]
pub struct SessionState {
    pub club: Club,
    pub session: Session,
    /// In joining order. A hold that has expired but is not yet stored as such is cancelled.
    pub entries: Vec<Entry>,
    pub now: Timestamp,
}

impl SessionState {
    fn new(club: Club, session: Session, mut entries: Vec<Entry>, now: Timestamp) -> Self {
        apply_expiry_and_promotion(&club, &session, &mut entries, now);
        Self { club, session, entries, now }
    }

    /// Returns `stored_entry` with expiry and promotion applied.
    pub fn get_current_entry<'a>(&'a self, stored_entry: &'a Entry) -> &'a Entry {
        self.entries.iter().find(|entry| entry.id == stored_entry.id).unwrap_or(stored_entry)
    }

    pub fn iter_active_entries(&self) -> impl Iterator<Item = &Entry> {
        self.entries.iter().filter(|entry| entry.status != SessionEntryStatus::Cancelled)
    }

    fn iter_waitlist(&self) -> impl Iterator<Item = &Entry> {
        self.entries.iter().filter(|entry| entry.status == SessionEntryStatus::Waitlisted)
    }

    pub fn create_summary(&self, user_id: Uuid) -> SessionSummary {
        let Self { club, session, .. } = self;
        let my_entry = self.iter_active_entries().find(|entry| entry.user_id == user_id);
        SessionSummary {
            id: session.id,
            club_id: club.id,
            club_name: club.name.clone(),
            title: session.title.clone(),
            format: session.format.clone(),
            start: club.timezone.to_club_time(session.period.start),
            end: club.timezone.to_club_time(session.period.end),
            status: session.get_status(self.now),
            repeats_weekly: session.series_id.is_some(),
            capacity: session.capacity,
            spots_left: session.capacity - count_taken_spots(&self.entries),
            waitlist_count: self.iter_waitlist().count(),
            skill_min: session.skill_min,
            skill_max: session.skill_max,
            price: session.price,
            currency: club.currency,
            my_entry: my_entry.map(|entry| self.describe_entry(entry)),
        }
    }

    pub fn describe_entry(&self, entry: &Entry) -> SessionEntry {
        let timezone = &self.club.timezone;
        let waitlist_index = self.iter_waitlist().position(|waiting| waiting.id == entry.id);
        let can_cancel =
            entry.get_purchase_state().can_player_cancel(entry.cancel_deadline, self.now);
        SessionEntry {
            id: entry.id,
            session_id: entry.session_id,
            status: entry.status,
            party_size: entry.party_size,
            guest_names: entry.guest_names.clone(),
            waitlist_pos: waitlist_index.map(|index| index + 1),
            is_offer: entry.offered && entry.status == SessionEntryStatus::Held,
            price: entry.price,
            expires_at: entry.expires_at.map(|time| timezone.to_club_time(time)),
            cancel_deadline: timezone.to_club_time(entry.cancel_deadline),
            can_cancel,
            can_release: entry.status == SessionEntryStatus::Joined
                && !can_cancel
                && self.session.is_open(self.now),
        }
    }
}

pub async fn load_session_state(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: Timestamp,
) -> Result<SessionState> {
    let session = get_session(connection, session_id).await?;
    let club = clubs::get_club(connection, session.club_id).await?;
    let entries = list_entries(connection, &[session_id]).await?;
    Ok(SessionState::new(club, session, entries, now))
}

/// `clubs` must include the club of every session in `page`.
pub async fn summarise_page(
    connection: &mut PgConnection,
    clubs: &[Club],
    page: Page<Session>,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Page<SessionSummary>> {
    let session_ids: Vec<Uuid> = page.items.iter().map(|session| session.id).collect();
    let mut entries_by_session: HashMap<Uuid, Vec<Entry>> = HashMap::new();
    for entry in list_entries(connection, &session_ids).await? {
        entries_by_session.entry(entry.session_id).or_default().push(entry);
    }
    let mut items = Vec::new();
    for session in page.items {
        let club = clubs.iter().find(|club| club.id == session.club_id);
        let club = club.ok_or_else(|| Error::not_found("club", session.club_id))?;
        let entries = entries_by_session.remove(&session.id).unwrap_or_default();
        items.push(SessionState::new(club.clone(), session, entries, now).create_summary(user_id));
    }
    Ok(Page { items, next_cursor: page.next_cursor })
}
