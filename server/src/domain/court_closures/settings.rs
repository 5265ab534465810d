use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::ScheduleChange;
use super::impact::cancel_affected_reservations;
use crate::domain::cancellations::{self, Cancellation};
use crate::domain::clubs::{self, Club, OpeningHours};
use crate::domain::payments::{Target, TargetType};
use crate::domain::schedule::Reservation;
use crate::domain::{coaching, courts};
use crate::error::Result;

pub async fn deactivate_court(
    connection: &mut PgConnection,
    club: &Club,
    court_id: Uuid,
    change: ScheduleChange,
    now: Timestamp,
) -> Result<()> {
    let is_affected = |reservation: &Reservation| reservation.court_id == court_id;
    cancel_affected_reservations(
        connection,
        club,
        change,
        "The court is out of service",
        is_affected,
        now,
    )
    .await?;
    sqlx::query!("UPDATE courts SET active = false WHERE id = $1", court_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// A session that staff placed outside the current hours is unaffected by the new ones.
pub async fn update_opening_hours(
    connection: &mut PgConnection,
    club: &Club,
    hours: &[OpeningHours],
    change: ScheduleChange,
    now: Timestamp,
) -> Result<()> {
    let updated_club = Club { opening_hours: hours.to_vec(), ..club.clone() };
    let is_open = |club: &Club, reservation: &Reservation| {
        matches!(courts::find_opening_date(club, reservation.period()), Ok(Some(_)))
    };
    let is_affected = |reservation: &Reservation| {
        is_open(club, reservation) && !is_open(&updated_club, reservation)
    };
    cancel_affected_reservations(
        connection,
        club,
        change,
        "The opening hours changed",
        is_affected,
        now,
    )
    .await?;
    clubs::replace_opening_hours(connection, club.id, hours).await
}

/// Removes the coach. The preview lists their lessons; unanswered requests are cancelled too.
pub async fn deactivate_coach(
    connection: &mut PgConnection,
    club: &Club,
    coach_id: Uuid,
    change: ScheduleChange,
    now: Timestamp,
) -> Result<()> {
    let reason = "The coach no longer teaches at this club";
    let request_ids = coaching::list_open_request_ids(connection, coach_id, now).await?;
    let is_affected = |reservation: &Reservation| request_ids.contains(&reservation.id);
    cancel_affected_reservations(connection, club, change, reason, is_affected, now).await?;
    let cancellation = Cancellation { actor_id: change.staff_id, reason: Some(reason) };
    for request_id in request_ids {
        cancellations::cancel_purchase(
            connection,
            club,
            Target::new(TargetType::Coaching, request_id),
            cancellation,
            now,
        )
        .await?;
    }
    coaching::remove_coach(connection, coach_id, now).await
}
