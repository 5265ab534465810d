use jiff::civil::{Date, Time};
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::payments::PurchaseState;
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTimeZone, Period};

/// How long a live session may run past its end time.
pub const MAX_OVERRUN: SignedDuration = SignedDuration::from_hours(1);
/// How long before the start players can check in to the queue.
pub const CHECK_IN_WINDOW: SignedDuration = SignedDuration::from_hours(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "session_status", rename_all = "snake_case")]
pub enum SessionStatus {
    Scheduled,
    Live,
    Ended,
    Cancelled,
}

/// How finished players rejoin the queue.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "rotation", rename_all = "snake_case")]
pub enum Rotation {
    #[default]
    Fifo,
    Interleaved,
}

#[derive(Clone, Debug)]
pub struct Session {
    pub id: Uuid,
    pub club_id: Uuid,
    /// Shared by the sessions of one weekly repeat.
    pub series_id: Option<Uuid>,
    pub title: String,
    pub format: String,
    pub period: Period,
    pub capacity: i32,
    pub skill_min: f64,
    pub skill_max: f64,
    /// For one player.
    pub price: i64,
    pub rotation: Rotation,
    /// The stored status. `get_status` also accounts for the time.
    pub status: SessionStatus,
    /// In the club's display order.
    pub court_ids: Vec<Uuid>,
}

/// What staff choose for a session. The date and times are club-local.
#[derive(Clone, Debug)]
pub struct SessionSettings {
    pub title: String,
    pub format: String,
    pub date: Date,
    pub start_time: Time,
    pub end_time: Time,
    pub capacity: i32,
    pub skill_min: f64,
    pub skill_max: f64,
    pub price: i64,
    pub rotation: Rotation,
    pub court_ids: Vec<Uuid>,
}

impl Session {
    /// A session whose time is over is ended, before the job stores that.
    pub fn get_status(&self, now: Timestamp) -> SessionStatus {
        match self.status {
            SessionStatus::Scheduled if self.period.end <= now => SessionStatus::Ended,
            SessionStatus::Live if self.period.end + MAX_OVERRUN <= now => SessionStatus::Ended,
            status => status,
        }
    }

    pub fn is_open(&self, now: Timestamp) -> bool {
        matches!(self.get_status(now), SessionStatus::Scheduled | SessionStatus::Live)
    }

    pub fn get_check_in_start(&self) -> Timestamp {
        self.period.start - CHECK_IN_WINDOW
    }

    pub fn require_open(&self, now: Timestamp) -> Result<()> {
        if self.is_open(now) {
            return Ok(());
        }
        let (id, status) = (self.id, self.get_status(now));
        let message = format!("session {id} must be scheduled or live, got {status:?}");
        Err(Error::new(ErrorCode::SessionClosed, message))
    }

    pub fn to_settings(&self, timezone: &ClubTimeZone) -> SessionSettings {
        let start = timezone.to_datetime(self.period.start);
        SessionSettings {
            title: self.title.clone(),
            format: self.format.clone(),
            date: start.date(),
            start_time: start.time(),
            end_time: timezone.to_datetime(self.period.end).time(),
            capacity: self.capacity,
            skill_min: self.skill_min,
            skill_max: self.skill_max,
            price: self.price,
            rotation: self.rotation,
            court_ids: self.court_ids.clone(),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "session_entry_status", rename_all = "snake_case")]
pub enum SessionEntryStatus {
    Held,
    Joined,
    Waitlisted,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "session_entry_cancel_reason", rename_all = "snake_case")]
pub enum CancelReason {
    /// By the player or by staff, with a refund of any payment.
    Requested,
    /// By the player after the deadline, with no refund.
    Released,
    Expired,
}

/// One party in a session: a player and up to three guests.
#[derive(Clone, Debug, PartialEq)]
pub struct Entry {
    pub id: Uuid,
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub party_size: i32,
    /// Only the guests who have been named, so it can be shorter than `party_size - 1`.
    pub guest_names: Vec<String>,
    pub status: SessionEntryStatus,
    pub cancel_reason: Option<CancelReason>,
    /// True once the entry has been promoted from the waitlist.
    pub offered: bool,
    /// For the whole party.
    pub price: i64,
    pub expires_at: Option<Timestamp>,
    pub cancel_deadline: Timestamp,
}

impl Entry {
    fn occupies_spots(&self) -> bool {
        matches!(self.status, SessionEntryStatus::Held | SessionEntryStatus::Joined)
    }

    pub fn get_purchase_state(&self) -> PurchaseState {
        match (self.status, self.cancel_reason) {
            (SessionEntryStatus::Waitlisted, _) => PurchaseState::Requested,
            (SessionEntryStatus::Held, _) => PurchaseState::Held,
            (SessionEntryStatus::Joined, _) => PurchaseState::Confirmed,
            (SessionEntryStatus::Cancelled, Some(CancelReason::Expired)) => PurchaseState::Expired,
            (SessionEntryStatus::Cancelled, _) => PurchaseState::Cancelled,
        }
    }

    pub(super) fn cancel(&mut self, reason: CancelReason) {
        self.status = SessionEntryStatus::Cancelled;
        self.cancel_reason = Some(reason);
    }
}

pub(super) fn count_taken_spots(entries: &[Entry]) -> i32 {
    entries.iter().filter(|entry| entry.occupies_spots()).map(|entry| entry.party_size).sum()
}
