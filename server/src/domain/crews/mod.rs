//! Crews, their matches and the standings derived from them.
//!
//! Only members can see a crew: to anyone else it is missing. A crew's row and results are kept
//! when its members leave. Every change locks the crew's row, after the user's.

mod access;
mod crew;
mod invite_codes;
mod match_rules;
mod matches;
mod members;
mod messages;
mod standings;
mod summaries;

pub use access::list_member_ids_as_member;
pub use crew::{Crew, create_crew, get_crew, rename_crew, replace_invite_code};
pub use match_rules::Match;
pub use matches::{
    MatchResult, correct_result, delete_result, get_result, list_results, record_result,
};
pub use members::{join_crew, leave_all_crews, leave_crew, remove_member};
pub use messages::{ResultChange, notify_players};
pub use summaries::{CrewSummary, list_user_crews};
