//! The view that checkout and cancellation have of a booking, a session entry or a lesson.

use std::fmt;

use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::notifications::Subject;
use crate::time::Period;

/// How long a booking or a session entry waits for its checkout.
pub const HOLD_DURATION: SignedDuration = SignedDuration::from_mins(10);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "target_type", rename_all = "snake_case")]
pub enum TargetType {
    Booking,
    Session,
    Coaching,
}

/// `id` is that of a booking, a session entry or a coach request.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Target {
    pub target_type: TargetType,
    pub id: Uuid,
}

impl Target {
    pub fn new(target_type: TargetType, id: Uuid) -> Self {
        Self { target_type, id }
    }
}

impl fmt::Display for Target {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let name = match self.target_type {
            TargetType::Booking => "booking",
            TargetType::Session => "session entry",
            TargetType::Coaching => "coach request",
        };
        write!(formatter, "{name} {}", self.id)
    }
}

/// A discount is a line with a negative amount. `description` never names a person.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct ReceiptLine {
    pub description: String,
    pub amount: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PurchaseState {
    /// Nothing is reserved yet: a waitlist entry, or a request that the coach has not accepted.
    Requested,
    /// Reserved until its expiry, and ready for checkout.
    Held,
    Confirmed,
    Expired,
    Cancelled,
}

#[derive(Clone, Debug)]
pub struct Purchase {
    pub target: Target,
    pub club_id: Uuid,
    /// `None` for a caller with no account.
    pub user_id: Option<Uuid>,
    /// What is bought, such as "Court 2". It never names a person.
    pub title: String,
    pub period: Period,
    pub lines: Vec<ReceiptLine>,
    pub state: PurchaseState,
    pub expires_at: Option<Timestamp>,
    pub cancel_deadline: Timestamp,
    /// What a notification about the purchase opens.
    pub subject: Subject,
}

impl Purchase {
    pub fn calculate_subtotal(&self) -> i64 {
        self.lines.iter().map(|line| line.amount).sum()
    }
}

impl PurchaseState {
    /// The deadline itself is still in time. It binds only a confirmed purchase.
    pub fn can_player_cancel(self, cancel_deadline: Timestamp, now: Timestamp) -> bool {
        match self {
            Self::Requested | Self::Held => true,
            Self::Confirmed => now <= cancel_deadline,
            Self::Expired | Self::Cancelled => false,
        }
    }
}
