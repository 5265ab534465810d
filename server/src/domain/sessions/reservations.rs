//! The courts that sessions reserve. Every function needs the exclusive club lock.

use jiff::Timestamp;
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
        match find_conflict(club, &session, &allocations) {
            Some(conflict) => conflicts.push(conflict),
            None => available.push(session),
        }
    }
    Ok((available, conflicts))
}

fn find_conflict(club: &Club, session: &Session, allocations: &[Allocation]) -> Option<Conflict> {
    let is_taken = |court_id: Uuid| {
        allocations.iter().any(|allocation| {
            allocation.court_id == court_id && allocation.period.overlaps(session.period)
        })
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
    for &court_id in &session.court_ids {
        let allocation = NewAllocation {
            club_id: session.club_id,
            court_id,
            period: session.period,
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
