//! Adds, edits and orders a club's courts. Callers hold `ClubLock::Exclusive`.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{COURT_COUNT_RANGE, Club, Court};
use crate::error::{Error, ErrorCode, Result};
use crate::validation::validate_range;

/// Adds the court after the existing ones. If the club already has `court.id`, returns that court.
pub async fn add_court(connection: &mut PgConnection, club: &Club, court: Court) -> Result<Court> {
    if let Ok(existing) = club.get_court(court.id) {
        return Ok(existing.clone());
    }
    validate_range("courtCount", club.courts.len() as i32 + 1, COURT_COUNT_RANGE)?;
    require_unique_label(club, &court)?;
    let inserted = sqlx::query!(
        "INSERT INTO courts (id, club_id, label, indoor, active, sort_index)
         SELECT $1, $2, $3, $4, $5, coalesce(max(sort_index), 0) + 1 FROM courts WHERE club_id = $2
         ON CONFLICT (id) DO NOTHING",
        court.id,
        club.id,
        court.label,
        court.indoor,
        court.active,
    )
    .execute(connection)
    .await?;
    if inserted.rows_affected() == 0 {
        return Err(Error::invalid_value("id", "belongs to a court of another club"));
    }
    Ok(court)
}

pub async fn update_court(connection: &mut PgConnection, club: &Club, court: &Court) -> Result<()> {
    require_unique_label(club, court)?;
    sqlx::query!(
        "UPDATE courts SET label = $2, indoor = $3, active = $4 WHERE id = $1",
        court.id,
        court.label,
        court.indoor,
        court.active,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Courts that `court_ids` omits follow the listed ones, in their current order.
pub async fn reorder_courts(
    connection: &mut PgConnection,
    club: &Club,
    court_ids: &[Uuid],
) -> Result<()> {
    if let Some(id) = court_ids.iter().find(|id| club.get_court(**id).is_err()) {
        let requirement = format!("must hold only courts of club {}, got {id}", club.id);
        return Err(Error::invalid_value("courtIds", requirement));
    }
    sqlx::query!(
        "UPDATE courts SET sort_index = ordered.new_index
         FROM (SELECT id, row_number() OVER (ORDER BY array_position($2, id), sort_index) AS new_index
               FROM courts WHERE club_id = $1) AS ordered
         WHERE courts.id = ordered.id",
        club.id,
        court_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Players are sent to a court by its label, so no two may share one.
fn require_unique_label(club: &Club, court: &Court) -> Result<()> {
    let label = court.label.to_lowercase();
    if club.courts.iter().any(|other| other.id != court.id && other.label.to_lowercase() == label) {
        let message = format!("label {:?} is used by another court of the club", court.label);
        return Err(Error::new(ErrorCode::CourtLabelTaken, message).with_field("label"));
    }
    Ok(())
}
