//! What checkout and cancellation need from a coach request.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::messages::{Step, notify_parties};
use super::store::update_request;
use super::{CoachRequestStatus, get_request};
use crate::domain::clubs::{Club, Feature};
use crate::domain::courts::{self, AllocationOwner};
use crate::domain::notifications::Subject;
use crate::domain::payments::{Purchase, ReceiptLine, Target, TargetType};
use crate::error::Result;

pub async fn get_purchase(
    connection: &mut PgConnection,
    request_id: Uuid,
    now: Timestamp,
) -> Result<Purchase> {
    let request = get_request(connection, request_id).await?;
    let period = request.get_current_period();
    let description = format!("Lesson, {} min, court included", period.duration().as_mins());
    Ok(Purchase {
        target: Target::new(TargetType::Coaching, request_id),
        club_id: request.club_id,
        user_id: Some(request.player_id),
        title: "Lesson".to_owned(),
        period,
        lines: vec![ReceiptLine { description, amount: request.price }],
        state: request.get_purchase_state(now),
        expires_at: request
            .due_at
            .filter(|_| request.stored_status == CoachRequestStatus::Accepted),
        cancel_deadline: request.cancel_deadline,
        subject: Subject::CoachRequest { id: request_id },
    })
}

/// The court needs no check: closing it or shortening the hours cancels the lesson.
pub fn validate_checkout(club: &Club) -> Result<()> {
    club.require_feature(Feature::Coaching)
}

/// Returns false if the time to pay has passed.
pub async fn confirm_lesson(
    connection: &mut PgConnection,
    request_id: Uuid,
    now: Timestamp,
) -> Result<bool> {
    if !courts::confirm_allocation(connection, AllocationOwner::CoachRequest(request_id), now)
        .await?
    {
        return Ok(false);
    }
    let mut request = get_request(connection, request_id).await?;
    request.stored_status = CoachRequestStatus::Paid;
    request.due_at = Some(request.period.end);
    update_request(connection, &request).await?;
    notify_parties(connection, &request, Step::Paid, now).await?;
    Ok(true)
}

/// Frees the court and notifies the coach. `cancellations::cancel_purchase` also refunds.
pub async fn cancel_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    actor_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let mut request = get_request(connection, request_id).await?;
    if actor_id != request.coach_user_id {
        notify_parties(connection, &request, Step::Cancelled, now).await?;
    }
    request.close(CoachRequestStatus::Cancelled);
    update_request(connection, &request).await
}
