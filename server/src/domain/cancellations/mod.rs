//! Cancellation with refund, for every kind of purchase.

mod booking_batch;
mod coach_request;
mod purchase;
mod session;

pub use booking_batch::cancel_bookings;
pub use coach_request::cancel_coach_request;
pub use purchase::{Cancellation, cancel_own_purchase, cancel_purchase};
pub use session::{cancel_session, release_session_entry, remove_session_courts};
