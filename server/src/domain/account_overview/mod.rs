//! Reads of one user's data across features.

mod account;
mod upcoming;

pub use account::{Me, get_me};
pub use upcoming::{UpcomingItem, list_upcoming_items};
