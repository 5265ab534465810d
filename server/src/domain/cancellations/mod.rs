//! Cancellation with refund, for every kind of purchase.

mod coach_request;
mod purchase;
mod session;

pub use coach_request::cancel_coach_request;
pub use purchase::{Cancellation, cancel_own_purchase, cancel_purchase};
pub use session::{cancel_session, release_session_entry, remove_session_courts};
