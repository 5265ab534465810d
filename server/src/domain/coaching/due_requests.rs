//! Stores the status changes that time alone causes: completion and expiry.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::messages::{Step, notify_parties};
use super::store::update_request;
use super::{CoachRequestStatus, Request, lock_request};
use crate::domain::clubs::{self, ClubLock};
use crate::error::Result;

pub async fn close_due_requests(pool: &PgPool, now: Timestamp) -> Result<()> {
    let due_requests =
        sqlx::query!("SELECT id, club_id FROM coach_requests WHERE due_at <= $1", now.to_sqlx())
            .fetch_all(pool)
            .await?;
    for request in due_requests {
        let mut transaction = pool.begin().await?;
        clubs::lock_club(&mut transaction, request.club_id, ClubLock::Shared).await?;
        close_request_if_due(&mut transaction, request.id, now).await?;
        transaction.commit().await?;
    }
    Ok(())
}

/// Returns the request as it is afterwards.
pub(super) async fn close_request_if_due(
    connection: &mut PgConnection,
    request_id: Uuid,
    now: Timestamp,
) -> Result<Request> {
    let mut request = lock_request(connection, request_id).await?;
    if request.is_due(now) {
        let step = match request.stored_status {
            CoachRequestStatus::Paid => Step::Completed,
            CoachRequestStatus::Accepted => Step::Unpaid,
            _ => Step::Unanswered,
        };
        notify_parties(connection, &request, step, now).await?;
        request.close(request.get_status(now));
        update_request(connection, &request).await?;
    }
    Ok(request)
}
