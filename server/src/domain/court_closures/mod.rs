//! Changes that can take courts away from players: closures, deactivation and shorter hours.
//! Each shows what it affects until it is confirmed, and needs the exclusive club lock.

mod closures;
mod impact;
mod settings;

pub use closures::{
    Closure, NewClosure, create_closure, delete_closure, get_closure, get_closure_club_id,
    list_closures,
};
pub use impact::{ScheduleChange, ScheduleImpact};
pub use settings::{deactivate_coach, deactivate_court, update_opening_hours};
