//! The live queue of an open-play session. `rules` decides; the other modules load, store and report.

pub mod rules;

mod active;
mod console;
mod games;
mod load;
mod match_offers;
mod messages;
mod party;
mod players;
mod rows;
mod save;
mod session_queue;
mod view;
mod workflow;

pub use active::find_active_session_id;
pub use games::{PlayedGame, list_games};
pub use load::load_queue;
pub use party::Party;
pub use session_queue::SessionQueue;
pub use view::{QueueView, create_view};
pub use workflow::{end_overdue_sessions, execute_command, sync_with_session};
