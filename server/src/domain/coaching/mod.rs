//! Coaches and their requests. A lesson is a request that is accepted or paid.

mod answers;
mod coaches;
mod due_requests;
mod lists;
mod messages;
mod model;
mod purchase;
mod requests;
mod store;
mod views;

pub use answers::{accept_request, decline_request, propose_time};
pub use coaches::{
    Coach, appoint_coach, get_coach, list_published_coaches, remove_coach, unpublish_coach,
    update_coach_profile,
};
pub use due_requests::close_due_requests;
pub use lists::{CoachRequestScope, list_player_requests, list_upcoming_requests};
pub use model::{CoachRequestStatus, Party, Request};
pub use purchase::{cancel_request, confirm_lesson, get_purchase, validate_checkout};
pub use requests::{NewRequest, create_request};
pub use store::{get_request, list_open_request_ids, lock_request};
pub use views::{CoachRequest, get_request_view};
