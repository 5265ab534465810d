use std::cmp::Ordering;

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::courts::Slot;
use crate::domain::payments::{PurchaseState, ReceiptLine};
use crate::time::Period;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "booking_status", rename_all = "snake_case")]
pub enum BookingStatus {
    Pending,
    Confirmed,
    Cancelled,
    Expired,
}

impl BookingStatus {
    pub fn is_active(self) -> bool {
        matches!(self, Self::Pending | Self::Confirmed)
    }

    /// A pending booking is expired from its expiry instant, before the job stores that.
    pub fn apply_expiry(self, expires_at: Option<Timestamp>, now: Timestamp) -> Self {
        let is_expired = self == Self::Pending && expires_at.is_some_and(|expiry| expiry <= now);
        if is_expired { Self::Expired } else { self }
    }
}

impl From<BookingStatus> for PurchaseState {
    fn from(status: BookingStatus) -> Self {
        match status {
            BookingStatus::Pending => Self::Held,
            BookingStatus::Confirmed => Self::Confirmed,
            BookingStatus::Cancelled => Self::Cancelled,
            BookingStatus::Expired => Self::Expired,
        }
    }
}

/// Exactly one of `user_id` and `guest_name` is set.
#[derive(Clone, Debug)]
pub struct NewBooking {
    pub id: Uuid,
    pub court_id: Uuid,
    pub user_id: Option<Uuid>,
    pub guest_name: Option<String>,
    pub period: Period,
    pub lines: Vec<ReceiptLine>,
    /// `Some` creates a pending booking and `None` a confirmed one.
    pub expires_at: Option<Timestamp>,
    pub series_id: Option<Uuid>,
}

/// Returns one line for each run of slots with the same price.
pub fn create_price_lines(slots: &[Slot], standard_price: i64) -> Vec<ReceiptLine> {
    slots
        .chunk_by(|left, right| left.price == right.price)
        .map(|run| {
            let name = match run[0].price.cmp(&standard_price) {
                Ordering::Greater => "Court at peak rate",
                Ordering::Less => "Court at off-peak rate",
                Ordering::Equal => "Court",
            };
            ReceiptLine {
                description: format!("{name}, {} × 30 min", run.len()),
                amount: run.iter().map(|slot| slot.price).sum(),
            }
        })
        .collect()
}
