//! The one checkout for bookings, session entries and lessons.
//!
//! It has three steps, so that no lock or connection is held during the gateway call: `start`
//! commits a `started` payment, the gateway charges it, and `finish` records the outcome.

mod finish;
mod messages;
mod quote;
mod start;
mod targets;

pub use finish::{charge_payment, resolve_started_payments};
pub use messages::{describe_purchase, describe_refund, get_notification_kind};
pub use quote::{Quote, create_quote};
pub use start::{CheckoutRequest, StartedCheckout, get_checkout_receipt, start_checkout};
pub use targets::{get_own_purchase, get_purchase, lock_purchase};
