//! Cancellation with refund, for every kind of purchase.

mod purchase;

pub use purchase::{Cancellation, cancel_own_purchase, cancel_purchase};
