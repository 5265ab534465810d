//! Closures may overlap each other, and allocations may not, so a closure allocates only the parts
//! of its period that are still free.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ScheduleChange;
use super::impact::cancel_affected_reservations;
use crate::domain::clubs::Club;
use crate::domain::courts::{self, AllocationOwner};
use crate::domain::schedule::Reservation;
use crate::error::{Error, ErrorCode, Result};
use crate::pagination::{KeysetPage, Page};
use crate::time::{ClubTime, MAX_RESERVATION_DURATION, Period};

#[derive(Clone, Debug)]
pub struct NewClosure {
    pub id: Uuid,
    pub court_ids: Vec<Uuid>,
    pub period: Period,
    pub reason: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Closure {
    pub id: Uuid,
    pub court_ids: Vec<Uuid>,
    pub court_labels: Vec<String>,
    pub start: ClubTime,
    pub end: ClubTime,
    pub reason: String,
}

/// Does nothing if `closure.id` exists. Reservations that have already ended are unaffected.
pub async fn create_closure(
    connection: &mut PgConnection,
    club: &Club,
    closure: &NewClosure,
    change: ScheduleChange,
    now: Timestamp,
) -> Result<()> {
    validate_closure(club, closure, now)?;
    let inserted = sqlx::query!(
        "INSERT INTO closures (id, club_id, court_ids, start_at, end_at, reason, created_by, created_at)
         VALUES ($1, $2, ARRAY(SELECT DISTINCT unnest($3::uuid[])), $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO NOTHING",
        closure.id,
        club.id,
        &closure.court_ids,
        closure.period.start.to_sqlx(),
        closure.period.end.to_sqlx(),
        closure.reason,
        change.staff_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if inserted.rows_affected() == 0 {
        return Ok(());
    }
    let is_affected = |reservation: &Reservation| {
        closure.court_ids.contains(&reservation.court_id)
            && reservation.period().overlaps(closure.period)
    };
    cancel_affected_reservations(connection, club, change, &closure.reason, is_affected, now)
        .await?;
    allocate_closures(connection, club.id, now).await
}

/// Reopens the courts, except where another closure covers them. Cancelled reservations stay cancelled.
pub async fn delete_closure(
    connection: &mut PgConnection,
    club_id: Uuid,
    closure_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    courts::delete_allocations(connection, AllocationOwner::Closure(closure_id)).await?;
    sqlx::query!("DELETE FROM closures WHERE id = $1", closure_id)
        .execute(&mut *connection)
        .await?;
    allocate_closures(connection, club_id, now).await
}

pub async fn get_closure_club_id(connection: &mut PgConnection, closure_id: Uuid) -> Result<Uuid> {
    sqlx::query_scalar!("SELECT club_id FROM closures WHERE id = $1", closure_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| Error::not_found("closure", closure_id))
}

pub async fn get_closure(
    connection: &mut PgConnection,
    club: &Club,
    closure_id: Uuid,
) -> Result<Closure> {
    sqlx::query_as!(
        ClosureRow,
        "SELECT id, court_ids, start_at, end_at, reason FROM closures WHERE id = $1 AND club_id = $2",
        closure_id,
        club.id,
    )
    .fetch_optional(connection)
    .await?
    .map(|row| row.into_closure(club))
    .ok_or_else(|| Error::not_found("closure", closure_id))
}

/// The closures that have not ended, earliest first.
pub async fn list_closures(
    connection: &mut PgConnection,
    club: &Club,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Page<Closure>> {
    let rows = sqlx::query_as!(
        ClosureRow,
        "SELECT id, court_ids, start_at, end_at, reason FROM closures
         WHERE club_id = $1 AND end_at > $2 AND (start_at, id) > ($3, $4)
         ORDER BY start_at, id LIMIT $5",
        club.id,
        now.to_sqlx(),
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(rows, |row| (row.start_at, row.id)).map(|row| row.into_closure(club)))
}

struct ClosureRow {
    id: Uuid,
    court_ids: Vec<Uuid>,
    start_at: Timestamp,
    end_at: Timestamp,
    reason: String,
}

impl ClosureRow {
    fn into_closure(self, club: &Club) -> Closure {
        let closed_courts = club.courts.iter().filter(|court| self.court_ids.contains(&court.id));
        let (court_ids, court_labels) =
            closed_courts.map(|court| (court.id, court.label.clone())).unzip();
        Closure {
            id: self.id,
            court_ids,
            court_labels,
            start: club.timezone.to_club_time(self.start_at),
            end: club.timezone.to_club_time(self.end_at),
            reason: self.reason,
        }
    }
}

fn validate_closure(club: &Club, closure: &NewClosure, now: Timestamp) -> Result<()> {
    let is_club_court = |court_id: &Uuid| club.get_court(*court_id).is_ok();
    if closure.court_ids.is_empty() || !closure.court_ids.iter().all(is_club_court) {
        return Err(Error::invalid_value(
            "courtIds",
            format!("must name one or more courts of club {}", club.id),
        ));
    }
    if closure.period.end <= now {
        let message = format!("the closure must end in the future, got {}", closure.period.end);
        return Err(Error::new(ErrorCode::SlotInPast, message).with_field("endTime"));
    }
    Ok(())
}

/// Gives each unfinished closure of the club every part of its period that nothing else holds.
async fn allocate_closures(
    connection: &mut PgConnection,
    club_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    // An unfinished closure started within one such duration, and a hold under it within another.
    let earliest_start = now - 2 * MAX_RESERVATION_DURATION;
    sqlx::query!(
        "DELETE FROM court_allocations WHERE club_id = $1 AND start_at > $2 AND expires_at <= $3",
        club_id,
        earliest_start.to_sqlx(),
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO court_allocations (club_id, court_id, start_at, end_at, closure_id)
         SELECT $1, closed.court_id, lower(gap), upper(gap), closed.id
         FROM (
             SELECT id, court_id, tstzrange(start_at, end_at) AS period,
                 range_agg(tstzrange(start_at, end_at)) OVER (
                     PARTITION BY court_id ORDER BY created_at, id
                     ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
                 ) AS earlier_periods
             FROM closures, unnest(court_ids) AS court_id
             WHERE club_id = $1 AND end_at > $2
         ) AS closed,
         unnest(
             multirange(closed.period) - coalesce(closed.earlier_periods, '{}') - coalesce((
                 SELECT range_agg(period) FROM court_allocations
                 WHERE court_id = closed.court_id AND period && closed.period
             ), '{}')
         ) AS gap",
        club_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
