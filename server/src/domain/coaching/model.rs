use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::Club;
use crate::domain::courts;
use crate::domain::payments::PurchaseState;
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

pub(super) const LESSON_MINUTES: [i64; 3] = [30, 60, 90];
pub(super) const PAYMENT_WINDOW: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "coach_request_status", rename_all = "snake_case")]
pub enum CoachRequestStatus {
    Requested,
    Accepted,
    Declined,
    Proposed,
    Paid,
    Completed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CoachRequestParty)]
pub enum Party {
    Player,
    Coach,
}

/// A row of `coach_requests`.
#[derive(Clone, Debug)]
pub struct Request {
    pub id: Uuid,
    pub club_id: Uuid,
    pub coach_id: Uuid,
    pub coach_user_id: Uuid,
    pub player_id: Uuid,
    pub requested_start: Timestamp,
    pub period: Period,
    pub proposed_start: Option<Timestamp>,
    pub note: String,
    /// As stored. Rules use `get_status`.
    pub stored_status: CoachRequestStatus,
    pub price: i64,
    pub due_at: Option<Timestamp>,
    pub cancel_deadline: Timestamp,
}

impl Request {
    pub(super) fn is_due(&self, now: Timestamp) -> bool {
        self.due_at.is_some_and(|due_at| due_at <= now)
    }

    /// Applies completion and expiry, before the job stores them.
    pub fn get_status(&self, now: Timestamp) -> CoachRequestStatus {
        match self.stored_status {
            status if !self.is_due(now) => status,
            CoachRequestStatus::Paid => CoachRequestStatus::Completed,
            _ => CoachRequestStatus::Cancelled,
        }
    }

    pub(super) fn get_purchase_state(&self, now: Timestamp) -> PurchaseState {
        use CoachRequestStatus::*;
        match self.get_status(now) {
            Requested | Proposed => PurchaseState::Requested,
            Accepted => PurchaseState::Held,
            Paid | Completed => PurchaseState::Confirmed,
            Cancelled if self.stored_status == Accepted => PurchaseState::Expired,
            Cancelled | Declined => PurchaseState::Cancelled,
        }
    }

    /// A request is reported as missing to everyone but its two parties.
    pub fn get_party(&self, user_id: Uuid) -> Result<Party> {
        [Party::Player, Party::Coach]
            .into_iter()
            .find(|party| self.get_user_id(*party) == user_id)
            .ok_or_else(|| Error::not_found("coach request", self.id))
    }

    pub(super) fn get_user_id(&self, party: Party) -> Uuid {
        match party {
            Party::Player => self.player_id,
            Party::Coach => self.coach_user_id,
        }
    }

    /// Returns who must accept or decline next.
    pub(super) fn get_answering_party(&self, now: Timestamp) -> Option<Party> {
        match self.get_status(now) {
            CoachRequestStatus::Requested => Some(Party::Coach),
            CoachRequestStatus::Proposed => Some(Party::Player),
            _ => None,
        }
    }

    /// The deadline binds the player only. The coach declines a request and cancels a lesson.
    pub fn can_cancel(&self, party: Party, now: Timestamp) -> bool {
        use CoachRequestStatus::{Accepted, Paid, Proposed};
        match party {
            Party::Player => {
                self.get_purchase_state(now).can_player_cancel(self.cancel_deadline, now)
            }
            Party::Coach => matches!(self.get_status(now), Proposed | Accepted | Paid),
        }
    }

    /// The proposed time while there is a proposal, and otherwise the requested or agreed one.
    pub(super) fn get_current_period(&self) -> Period {
        match self.proposed_start.filter(|_| self.stored_status == CoachRequestStatus::Proposed) {
            Some(start) => Period::new(start, start + self.period.duration()),
            None => self.period,
        }
    }

    pub(super) fn close(&mut self, final_status: CoachRequestStatus) {
        self.stored_status = final_status;
        self.due_at = None;
    }
}

pub(super) fn calculate_lesson_price(rate_per_hour: i64, minutes: i64) -> i64 {
    rate_per_hour * minutes / 60
}

pub(super) fn validate_lesson_period(club: &Club, period: Period, now: Timestamp) -> Result<()> {
    if period.start <= now {
        let message = format!("the lesson must start in the future, got {}", period.start);
        return Err(Error::new(ErrorCode::SlotInPast, message).with_field("startTime"));
    }
    if courts::find_opening_date(club, period)?.is_none() {
        let message = format!("{} to {} is outside the opening hours", period.start, period.end);
        return Err(Error::new(ErrorCode::OutsideOpeningHours, message).with_field("startTime"));
    }
    Ok(())
}
