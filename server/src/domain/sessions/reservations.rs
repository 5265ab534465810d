//! The courts that sessions reserve. Reserving needs the exclusive club lock.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Session;
use crate::domain::clubs::Club;
use crate::domain::courts::{self, Allocation, AllocationOwner, NewAllocation};
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTime, Period};

/// A session that cannot have all of its courts.
#[derive(Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub(super) struct Conflict {
    start: ClubTime,
    court_labels: Vec<String>,
}

/// Splits `sessions`, which must be in order of start, into those whose courts are all free and
/// the conflicts of the others.
pub(super) async fn partition_by_availability(
    connection: &mut PgConnection,
    club: &Club,
    sessions: Vec<Session>,
    now: Timestamp,
) -> Result<(Vec<Session>, Vec<Conflict>)> {
    let (mut available, mut conflicts) = (Vec::new(), Vec::new());
    let Some((first, last)) = sessions.first().zip(sessions.last()) else {
        return Ok((available, conflicts));
    };
    let period = Period::new(first.period.start, last.period.end);
    let allocations = courts::list_allocations(connection, &[club.id], period, now).await?;
    for session in sessions {
        match find_conflict(club, &session, &allocations, now) {
            Some(conflict) => conflicts.push(conflict),
            None => available.push(session),
        }
    }
    Ok((available, conflicts))
}

/// A session in progress reserves a court from the end of the court's last elapsed allocation.
fn get_reserved_period(
    session: &Session,
    court_id: Uuid,
    allocations: &[Allocation],
    now: Timestamp,
) -> Period {
    let start = allocations
        .iter()
        .filter(|allocation| allocation.court_id == court_id)
        .map(|allocation| allocation.period.end)
        .filter(|&end| end <= now && end < session.period.end)
        .fold(session.period.start, Timestamp::max);
    Period::new(start, session.period.end)
}

fn find_conflict(
    club: &Club,
    session: &Session,
    allocations: &[Allocation],
    now: Timestamp,
) -> Option<Conflict> {
    let is_taken = |court_id: Uuid| {
        let period = get_reserved_period(session, court_id, allocations, now);
        allocations
            .iter()
            .any(|allocation| allocation.court_id == court_id && allocation.period.overlaps(period))
    };
    let court_labels: Vec<String> = club
        .courts
        .iter()
        .filter(|court| session.court_ids.contains(&court.id) && is_taken(court.id))
        .map(|court| court.label.clone())
        .collect();
    let start = club.timezone.to_club_time(session.period.start);
    (!court_labels.is_empty()).then_some(Conflict { start, court_labels })
}

pub(super) fn create_conflict_error(conflicts: &[Conflict], available_count: usize) -> Error {
    let message = format!("courtIds has a taken court on {} of the dates", conflicts.len());
    Error::new(ErrorCode::SlotTaken, message)
        .with_field("courtIds")
        .with_detail("conflicts", conflicts)
        .with_detail("availableCount", available_count)
}

pub(super) async fn reserve_courts(
    connection: &mut PgConnection,
    session: &Session,
    now: Timestamp,
) -> Result<()> {
    let allocations =
        courts::list_allocations(connection, &[session.club_id], session.period, now).await?;
    for &court_id in &session.court_ids {
        let allocation = NewAllocation {
            club_id: session.club_id,
            court_id,
            period: get_reserved_period(session, court_id, &allocations, now),
            owner: AllocationOwner::Session(session.id),
            expires_at: None,
        };
        if !courts::reserve_court(connection, &allocation, now).await? {
            return Err(Error::new(ErrorCode::SlotTaken, format!("court {court_id} is taken")));
        }
    }
    Ok(())
}

pub async fn release_courts(
    connection: &mut PgConnection,
    session_id: Uuid,
    court_ids: &[Uuid],
) -> Result<()> {
    sqlx::query!(
        "DELETE FROM court_allocations WHERE session_id = $1 AND court_id = ANY($2)",
        session_id,
        court_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Frees a locked session's courts from `end` on. The time before it stays for the reports.
pub async fn truncate_reservations(
    connection: &mut PgConnection,
    session_id: Uuid,
    end: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM court_allocations WHERE session_id = $1 AND start_at >= $2)
         UPDATE court_allocations SET end_at = $2
         WHERE session_id = $1 AND start_at < $2 AND end_at > $2",
        session_id,
        end.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
