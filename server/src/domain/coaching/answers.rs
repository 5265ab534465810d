//! Accepting, declining and proposing. The coach answers a request and the player a proposal.
//! Repeating an answer has no second effect.

use jiff::Timestamp;
use jiff::civil::DateTime;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::due_requests::close_request_if_due;
use super::messages::{Step, notify_parties};
use super::model::{PAYMENT_WINDOW, validate_lesson_period};
use super::store::update_request;
use super::{CoachRequestStatus, Party, Request, get_request, lock_request};
use crate::domain::clubs::{self, Club, ClubLock, Feature};
use crate::domain::courts::{self, AllocationOwner, NewAllocation};
use crate::domain::users;
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

/// Reserves a free court until the payment is due.
pub async fn accept_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let unlocked_request = get_request(connection, request_id).await?;
    let party = unlocked_request.get_party(user_id)?;
    clubs::lock_club(connection, unlocked_request.club_id, ClubLock::Exclusive).await?;
    // The coach's lock serialises acceptances at different clubs. A deleted coach has no open
    // request, so the status check below refuses it.
    users::lock_user_unless_deleted(connection, unlocked_request.coach_user_id).await?;
    let mut request = lock_request(connection, request_id).await?;
    if matches!(request.get_status(now), CoachRequestStatus::Accepted | CoachRequestStatus::Paid) {
        return Ok(());
    }
    require_answering_party(&request, party, now)?;

    let club = clubs::get_club(connection, request.club_id).await?;
    club.require_feature(Feature::Coaching)?;
    clubs::require_not_suspended(connection, club.id, user_id).await?;
    let period = request.get_current_period();
    validate_lesson_period(&club, period, now)?;
    require_coach_available(connection, request.coach_user_id, period, now).await?;
    request.stored_status = CoachRequestStatus::Accepted;
    request.period = period;
    request.due_at = Some(period.start.min(now + PAYMENT_WINDOW));
    request.cancel_deadline = club.get_cancel_deadline(period.start);
    reserve_free_court(connection, &club, &request, now).await?;
    update_request(connection, &request).await?;
    notify_parties(connection, &request, Step::Accepted { by: party }, now).await
}

pub async fn decline_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let mut request = lock_request(connection, request_id).await?;
    let party = request.get_party(user_id)?;
    if request.stored_status == CoachRequestStatus::Declined {
        return Ok(());
    }
    require_answering_party(&request, party, now)?;
    notify_parties(connection, &request, Step::Declined { by: party }, now).await?;
    request.close(CoachRequestStatus::Declined);
    update_request(connection, &request).await
}

pub async fn propose_time(
    connection: &mut PgConnection,
    request_id: Uuid,
    user_id: Uuid,
    local_start: DateTime,
    now: Timestamp,
) -> Result<()> {
    let mut request = lock_request(connection, request_id).await?;
    if request.get_party(user_id)? != Party::Coach {
        return Err(Error::new(ErrorCode::Forbidden, "only the coach can propose a time"));
    }
    let club = clubs::get_club(connection, request.club_id).await?;
    let start = club.timezone.to_timestamp(local_start.date(), local_start.time())?;
    if request.get_status(now) == CoachRequestStatus::Proposed
        && request.proposed_start == Some(start)
    {
        return Ok(());
    }
    // A proposal cannot be changed, or the player could accept a time that they never saw.
    require_answering_party(&request, Party::Coach, now)?;
    club.require_feature(Feature::Coaching)?;
    clubs::require_not_suspended(connection, club.id, user_id).await?;
    request.stored_status = CoachRequestStatus::Proposed;
    request.proposed_start = Some(start);
    request.due_at = Some(start);
    validate_lesson_period(&club, request.get_current_period(), now)?;
    require_coach_available(connection, user_id, request.get_current_period(), now).await?;
    update_request(connection, &request).await?;
    notify_parties(connection, &request, Step::Proposed, now).await
}

fn require_answering_party(request: &Request, party: Party, now: Timestamp) -> Result<()> {
    let (id, status) = (request.id, request.get_status(now));
    match request.get_answering_party(now) {
        Some(expected) if expected == party => Ok(()),
        Some(expected) => Err(Error::new(
            ErrorCode::Forbidden,
            format!("coach request {id} awaits the {expected:?}'s answer"),
        )),
        None => Err(Error::new(
            ErrorCode::InvalidState,
            format!("coach request {id} must be open, got {status:?}"),
        )),
    }
}

/// Also stores the expiry of an overlapping unpaid lesson, which the exclusion constraint still counts.
async fn require_coach_available(
    connection: &mut PgConnection,
    coach_user_id: Uuid,
    period: Period,
    now: Timestamp,
) -> Result<()> {
    let lesson_ids = sqlx::query_scalar!(
        "SELECT id FROM coach_requests
         WHERE coach_user_id = $1 AND status IN ('accepted', 'paid')
           AND tstzrange(start_at, end_at) && tstzrange($2, $3)",
        coach_user_id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
    )
    .fetch_all(&mut *connection)
    .await?;
    for lesson_id in lesson_ids {
        if close_request_if_due(connection, lesson_id, now).await?.due_at.is_some() {
            let message =
                format!("the coach has a lesson between {} and {}", period.start, period.end);
            return Err(Error::new(ErrorCode::CoachUnavailable, message));
        }
    }
    Ok(())
}

async fn reserve_free_court(
    connection: &mut PgConnection,
    club: &Club,
    request: &Request,
    now: Timestamp,
) -> Result<()> {
    let period = request.period;
    let allocations = courts::list_allocations(connection, &[club.id], period, now).await?;
    // From the last court backwards, since players and sessions fill the first ones first.
    let free_court = club
        .iter_active_courts()
        .filter(|court| allocations.iter().all(|other| other.court_id != court.id))
        .last();
    if let Some(court) = free_court {
        let allocation = NewAllocation {
            club_id: club.id,
            court_id: court.id,
            period,
            owner: AllocationOwner::CoachRequest(request.id),
            expires_at: request.due_at,
        };
        if courts::reserve_court(connection, &allocation, now).await? {
            return Ok(());
        }
    }
    Err(Error::new(
        ErrorCode::NoFreeCourt,
        format!("no court is free between {} and {}", period.start, period.end),
    ))
}
