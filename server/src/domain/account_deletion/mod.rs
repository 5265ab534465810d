//! Account deletion. The user's row stays, with no personal fields, so that payments, games and
//! match results keep referring to it.

mod activity;
mod blockers;
mod delete;
mod erase;
mod preview;

pub use delete::delete_account;
pub use preview::{DeletionPreview, preview_deletion};
