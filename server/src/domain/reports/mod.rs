//! Revenue and court use over a range of club-local days.
//!
//! Revenue derives from the append-only `payment_events`, and each event counts on the day when it
//! happened. A later refund therefore never changes an earlier day.

mod court_use;
mod export;
mod range;
mod revenue;

pub use court_use::{CourtUse, calculate_court_use};
pub use export::export_payment_events;
pub use range::DateRange;
pub use revenue::{Revenue, calculate_revenue};
