//! Reads and writes of `coach_requests` rows.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{CoachRequestStatus, Request};
use crate::domain::courts::{self, AllocationOwner};
use crate::error::{Error, Result};
use crate::time::Period;

pub async fn get_request(connection: &mut PgConnection, request_id: Uuid) -> Result<Request> {
    let mut requests = load_requests(connection, &[request_id]).await?;
    requests.pop().ok_or_else(|| Error::not_found("coach request", request_id))
}

pub async fn lock_request(connection: &mut PgConnection, request_id: Uuid) -> Result<Request> {
    sqlx::query!("SELECT FROM coach_requests WHERE id = $1 FOR NO KEY UPDATE", request_id)
        .execute(&mut *connection)
        .await?;
    get_request(connection, request_id).await
}

/// Returns the requests in the order of `request_ids`.
pub(super) async fn load_requests(
    connection: &mut PgConnection,
    request_ids: &[Uuid],
) -> Result<Vec<Request>> {
    Ok(sqlx::query!(
        r#"SELECT id, club_id, coach_id, coach_user_id, player_id, requested_start_at, start_at,
               end_at, proposed_start_at, note, status AS "status: CoachRequestStatus", price,
               due_at, cancel_deadline
           FROM coach_requests WHERE id = ANY($1) ORDER BY array_position($1, id)"#,
        request_ids,
    )
    .map(|row| Request {
        id: row.id,
        club_id: row.club_id,
        coach_id: row.coach_id,
        coach_user_id: row.coach_user_id,
        player_id: row.player_id,
        requested_start: row.requested_start_at.into(),
        period: Period::new(row.start_at, row.end_at),
        proposed_start: row.proposed_start_at.map(Into::into),
        note: row.note,
        stored_status: row.status,
        price: row.price,
        due_at: row.due_at.map(Into::into),
        cancel_deadline: row.cancel_deadline.into(),
    })
    .fetch_all(connection)
    .await?)
}

/// Returns the requests and lessons of one coach profile that have not ended or expired.
pub async fn list_open_request_ids(
    connection: &mut PgConnection,
    coach_id: Uuid,
    now: Timestamp,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM coach_requests
         WHERE coach_id = $1 AND status IN ('requested', 'proposed', 'accepted', 'paid') AND due_at > $2
         ORDER BY start_at",
        coach_id,
        now.to_sqlx(),
    )
    .fetch_all(connection)
    .await?)
}

/// Returns false if `request.id` exists.
pub(super) async fn insert_request(
    connection: &mut PgConnection,
    request: &Request,
    now: Timestamp,
) -> Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO coach_requests (id, club_id, coach_id, coach_user_id, player_id,
             requested_start_at, start_at, due_at, end_at, note, status, price, cancel_deadline, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6, $6, $7, $8, 'requested', $9, $10, $11)
         ON CONFLICT (id) DO NOTHING",
        request.id,
        request.club_id,
        request.coach_id,
        request.coach_user_id,
        request.player_id,
        request.period.start.to_sqlx(),
        request.period.end.to_sqlx(),
        request.note,
        request.price,
        request.cancel_deadline.to_sqlx(),
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Stores the mutable fields of a locked request, and frees the court of a cancelled one.
pub(super) async fn update_request(connection: &mut PgConnection, request: &Request) -> Result<()> {
    sqlx::query!(
        "UPDATE coach_requests SET status = $2, start_at = $3, end_at = $4, proposed_start_at = $5,
             due_at = $6, cancel_deadline = $7
         WHERE id = $1",
        request.id,
        request.stored_status as CoachRequestStatus,
        request.period.start.to_sqlx(),
        request.period.end.to_sqlx(),
        request.proposed_start.map(ToSqlx::to_sqlx),
        request.due_at.map(ToSqlx::to_sqlx),
        request.cancel_deadline.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if request.stored_status == CoachRequestStatus::Cancelled {
        courts::delete_allocations(connection, AllocationOwner::CoachRequest(request.id)).await?;
    }
    Ok(())
}
