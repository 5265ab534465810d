use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Cancellation, cancel_own_purchase, cancel_purchase};
use crate::domain::clubs;
use crate::domain::coaching::{self, CoachRequestStatus, Party};
use crate::domain::payments::{Target, TargetType};
use crate::error::{Error, ErrorCode, Result};

/// Cancels for the player or the coach. Only staff can refund a completed lesson.
pub async fn cancel_coach_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let request = coaching::get_request(connection, request_id).await?;
    let target = Target::new(TargetType::Coaching, request_id);
    if request.get_party(user_id)? == Party::Player {
        return cancel_own_purchase(connection, target, user_id, now).await;
    }
    if request.get_status(now) == CoachRequestStatus::Completed {
        return Err(Error::new(ErrorCode::InvalidState, format!("{target} is completed")));
    }
    let club = clubs::get_club(connection, request.club_id).await?;
    let cancellation = Cancellation { actor_id: user_id, reason: Some("Your coach cancelled") };
    cancel_purchase(connection, &club, target, cancellation, now).await
}
