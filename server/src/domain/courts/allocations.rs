//! Rows of `court_allocations`, whose exclusion constraint keeps a court from being sold twice.

use std::iter::zip;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::Result;
use crate::time::{MAX_RESERVATION_DURATION, Period};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AllocationOwner {
    Booking(Uuid),
    Session(Uuid),
    CoachRequest(Uuid),
    Closure(Uuid),
}

impl AllocationOwner {
    /// The values of `booking_id`, `session_id`, `coach_request_id` and `closure_id`.
    fn to_columns(self) -> [Option<Uuid>; 4] {
        match self {
            Self::Booking(id) => [Some(id), None, None, None],
            Self::Session(id) => [None, Some(id), None, None],
            Self::CoachRequest(id) => [None, None, Some(id), None],
            Self::Closure(id) => [None, None, None, Some(id)],
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct NewAllocation {
    pub club_id: Uuid,
    pub court_id: Uuid,
    pub period: Period,
    pub owner: AllocationOwner,
    /// Set while the allocation is an unpaid hold.
    pub expires_at: Option<Timestamp>,
}

#[derive(Clone, Copy, Debug)]
pub struct Allocation {
    pub court_id: Uuid,
    pub period: Period,
}

/// Returns the unexpired allocations of these clubs that overlap `period`.
pub async fn list_allocations(
    connection: &mut PgConnection,
    club_ids: &[Uuid],
    period: Period,
    now: Timestamp,
) -> Result<Vec<Allocation>> {
    // One row of arrays is cheaper to send and to decode than a row for each allocation.
    let row = sqlx::query!(
        r#"SELECT coalesce(array_agg(court_id), '{}') AS "court_ids!",
               coalesce(array_agg(start_at), '{}') AS "starts!: Vec<jiff_sqlx::Timestamp>",
               coalesce(array_agg(end_at), '{}') AS "ends!: Vec<jiff_sqlx::Timestamp>"
           FROM unnest($1::uuid[]) AS club (id) JOIN court_allocations ON club_id = club.id
           WHERE start_at > $5 AND start_at < $3 AND end_at > $2
             AND (expires_at IS NULL OR expires_at > $4)"#,
        club_ids,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        now.to_sqlx(),
        (period.start - MAX_RESERVATION_DURATION).to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    let periods = zip(row.starts, row.ends).map(|(start, end)| Period::new(start, end));
    Ok(zip(row.court_ids, periods)
        .map(|(court_id, period)| Allocation { court_id, period })
        .collect())
}

/// Under a shared club lock, call this before the transaction that inserts: deleting and
/// inserting in one transaction can deadlock with another that does the same.
pub async fn delete_expired_allocations(
    connection: &mut PgConnection,
    court_id: Uuid,
    period: Period,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "DELETE FROM court_allocations
         WHERE court_id = $1 AND period && tstzrange($2, $3) AND expires_at <= $4",
        court_id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false if the court is taken for any part of the period.
pub async fn insert_allocation(
    connection: &mut PgConnection,
    allocation: &NewAllocation,
) -> Result<bool> {
    let [booking_id, session_id, coach_request_id, closure_id] = allocation.owner.to_columns();
    // ON CONFLICT avoids the deadlock between concurrent exclusion-constraint inserts. NOT EXISTS
    // avoids the one between two players who each replace their hold with the other's slot.
    let result = sqlx::query!(
        "INSERT INTO court_allocations (club_id, court_id, start_at, end_at, expires_at,
             booking_id, session_id, coach_request_id, closure_id)
         SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9
         WHERE NOT EXISTS (
             SELECT FROM court_allocations WHERE court_id = $2 AND period && tstzrange($3, $4)
         )
         ON CONFLICT ON CONSTRAINT court_allocations_no_overlap DO NOTHING",
        allocation.club_id,
        allocation.court_id,
        allocation.period.start.to_sqlx(),
        allocation.period.end.to_sqlx(),
        allocation.expires_at.map(ToSqlx::to_sqlx),
        booking_id,
        session_id,
        coach_request_id,
        closure_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Deletes expired holds, then inserts. The caller must hold the exclusive club lock.
pub async fn reserve_court(
    connection: &mut PgConnection,
    allocation: &NewAllocation,
    now: Timestamp,
) -> Result<bool> {
    delete_expired_allocations(connection, allocation.court_id, allocation.period, now).await?;
    insert_allocation(connection, allocation).await
}

/// Makes a hold permanent. Returns false if it has expired, since another player may then have
/// deleted its row; the owner's own status cannot show that.
pub async fn confirm_allocation(
    connection: &mut PgConnection,
    owner: AllocationOwner,
    now: Timestamp,
) -> Result<bool> {
    let [booking_id, _, coach_request_id, _] = owner.to_columns();
    let result = sqlx::query!(
        "UPDATE court_allocations SET expires_at = NULL
         WHERE (booking_id = $1 OR coach_request_id = $2) AND expires_at > $3",
        booking_id,
        coach_request_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_allocations(
    connection: &mut PgConnection,
    owner: AllocationOwner,
) -> Result<()> {
    let [booking_id, session_id, coach_request_id, closure_id] = owner.to_columns();
    sqlx::query!(
        "DELETE FROM court_allocations
         WHERE booking_id = $1 OR session_id = $2 OR coach_request_id = $3 OR closure_id = $4",
        booking_id,
        session_id,
        coach_request_id,
        closure_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
