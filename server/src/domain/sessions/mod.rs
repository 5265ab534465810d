//! Open-play sessions, their entries and the waitlist.

mod entries;
mod join;
mod messages;
mod model;
mod purchase;
mod reservations;
mod schedule;
mod search;
mod store;
mod summary;
mod waitlist;

pub use entries::{get_entry, list_entries};
pub use join::{JoinRequest, join_session};
pub use messages::notify_session_change;
pub use model::{
    CHECK_IN_WINDOW, CancelReason, Entry, MAX_OVERRUN, Rotation, Session, SessionEntryStatus,
    SessionSettings, SessionStatus,
};
pub use purchase::{cancel_entry, confirm_entry, get_purchase, lock_entry, validate_checkout};
pub use reservations::{release_courts, truncate_reservations};
pub use schedule::{NewSessions, create_sessions, update_session};
pub use search::{SessionFilter, list_entered_sessions, search_sessions};
pub use store::{get_session, list_following_session_ids, lock_session, mark_session_cancelled};
pub use summary::{SessionEntry, SessionState, SessionSummary, load_session_state, summarise_page};
pub use waitlist::{expire_held_entries, refresh_club_waitlists};
