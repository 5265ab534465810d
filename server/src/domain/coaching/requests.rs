use jiff::civil::{Date, Time};
use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::messages::{Step, notify_parties};
use super::model::{LESSON_MINUTES, calculate_lesson_price, validate_lesson_period};
use super::store::insert_request;
use super::{CoachRequestStatus, Request, get_coach};
use crate::domain::clubs::{self, ClubLock, Feature};
use crate::domain::users;
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

#[derive(Clone, Debug)]
pub struct NewRequest {
    pub id: Uuid,
    pub coach_id: Uuid,
    pub player_id: Uuid,
    pub date: Date,
    pub start_time: Time,
    pub minutes: i64,
    pub note: String,
}

/// Does nothing if `new_request.id` exists.
pub async fn create_request(
    connection: &mut PgConnection,
    new_request: NewRequest,
    now: Timestamp,
) -> Result<()> {
    let NewRequest { id, coach_id, player_id, date, start_time, minutes, note } = new_request;
    if !LESSON_MINUTES.contains(&minutes) {
        return Err(Error::invalid_value(
            "minutes",
            format!("must be 30, 60 or 90, got {minutes}"),
        ));
    }
    let club_id = get_coach(connection, coach_id).await?.club_id;
    clubs::lock_club(connection, club_id, ClubLock::Shared).await?;
    users::lock_user(connection, player_id).await?;
    // Read again under the lock, because staff may have removed the coach meanwhile.
    let coach = get_coach(connection, coach_id).await?;
    let club = clubs::get_club(connection, club_id).await?;
    club.require_feature(Feature::Coaching)?;
    clubs::require_not_suspended(connection, club_id, player_id).await?;
    if !coach.published {
        return Err(Error::not_found("coach", coach_id));
    }
    if coach.user.id == player_id {
        return Err(Error::new(
            ErrorCode::Forbidden,
            "coachId must not be the caller's own profile",
        ));
    }
    let start = club.timezone.to_timestamp(date, start_time)?;
    let period = Period::new(start, start + SignedDuration::from_mins(minutes));
    validate_lesson_period(&club, period, now)?;

    let request = Request {
        id,
        club_id,
        coach_id,
        coach_user_id: coach.user.id,
        player_id,
        requested_start: start,
        period,
        proposed_start: None,
        note,
        stored_status: CoachRequestStatus::Requested,
        price: calculate_lesson_price(coach.rate_per_hour, minutes),
        due_at: Some(start),
        cancel_deadline: club.get_cancel_deadline(start),
    };
    if insert_request(connection, &request, now).await? {
        notify_parties(connection, &request, Step::Requested, now).await?;
    }
    Ok(())
}
