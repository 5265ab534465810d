//! Creating and editing sessions. Both need the exclusive club lock.

use jiff::{Span, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::entries::set_cancel_deadlines;
use super::model::count_taken_spots;
use super::reservations::{create_conflict_error, partition_by_availability, reserve_courts};
use super::store::{list_sessions, save_session};
use super::waitlist::refresh_entries;
use super::{Session, SessionSettings, SessionStatus, notify_session_change, release_courts};
use crate::domain::clubs::{Club, Feature};
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Debug)]
pub struct NewSessions {
    /// The ID of the first session that is created.
    pub id: Uuid,
    pub settings: SessionSettings,
    /// 1 is a single session. More repeat it weekly at the same club-local time.
    pub week_count: i32,
    /// Leaves out the weeks in which a court is taken, instead of failing.
    pub skip_conflicts: bool,
}

/// Creates the sessions and reserves their courts. Repeating it with the same ID has no effect.
pub async fn create_sessions(
    connection: &mut PgConnection,
    club: &Club,
    request: &NewSessions,
    now: Timestamp,
) -> Result<()> {
    match list_sessions(connection, &[request.id]).await?.pop() {
        Some(existing) if existing.club_id == club.id => return Ok(()),
        Some(_) => return Err(Error::invalid_value("id", "belongs to another club's session")),
        None => club.require_feature(Feature::OpenPlay)?,
    }
    let series_id = (request.week_count > 1).then_some(request.id);
    let mut sessions = Vec::new();
    for week_index in 0..request.week_count {
        let date = request.settings.date.checked_add(Span::new().weeks(week_index))?;
        let settings = SessionSettings { date, ..request.settings.clone() };
        let session = Session { series_id, ..create_session_from_settings(club, settings)? };
        require_future_end(&session, now)?;
        sessions.push(session);
    }

    let (mut available, conflicts) =
        partition_by_availability(connection, club, sessions, now).await?;
    match available.first_mut() {
        Some(first) if conflicts.is_empty() || request.skip_conflicts => first.id = request.id,
        _ => return Err(create_conflict_error(&conflicts, available.len())),
    }
    for session in &available {
        save_session(connection, session, now).await?;
        reserve_courts(connection, session, now).await?;
    }
    Ok(())
}

/// Applies `settings` to a locked session. Existing holds and payments keep their price.
pub async fn update_session(
    connection: &mut PgConnection,
    club: &Club,
    current: &Session,
    settings: SessionSettings,
    now: Timestamp,
) -> Result<()> {
    current.require_open(now)?;
    let updated = Session {
        id: current.id,
        series_id: current.series_id,
        status: current.status,
        ..create_session_from_settings(club, settings)?
    };
    let taken_spots = count_taken_spots(&refresh_entries(connection, club, current, now).await?);
    if updated.capacity < taken_spots {
        let message = format!("capacity must be at least {taken_spots}, got {}", updated.capacity);
        return Err(Error::new(ErrorCode::CapacityBelowTakenSpots, message)
            .with_field("capacity")
            .with_detail("min", taken_spots));
    }
    save_session(connection, &updated, now).await?;
    if (updated.period, &updated.court_ids) != (current.period, &current.court_ids) {
        replace_courts(connection, club, current, &updated, now).await?;
    }
    if updated.period != current.period {
        require_future_end(&updated, now)?;
        apply_time_change(connection, club, current, &updated, now).await?;
    }
    refresh_entries(connection, club, &updated, now).await.map(drop)
}

fn create_session_from_settings(club: &Club, settings: SessionSettings) -> Result<Session> {
    for court_id in &settings.court_ids {
        club.get_active_court(*court_id)?;
    }
    let court_ids = club.courts.iter().map(|court| court.id);
    Ok(Session {
        id: Uuid::now_v7(),
        club_id: club.id,
        series_id: None,
        period: club.timezone.validate_period(
            settings.date,
            settings.start_time,
            settings.end_time,
        )?,
        title: settings.title,
        format: settings.format,
        capacity: settings.capacity,
        skill_min: settings.skill_min,
        skill_max: settings.skill_max,
        price: settings.price,
        rotation: settings.rotation,
        status: SessionStatus::Scheduled,
        court_ids: court_ids.filter(|court_id| settings.court_ids.contains(court_id)).collect(),
    })
}

/// The start may be in the past, so that staff can add a session that is under way.
fn require_future_end(session: &Session, now: Timestamp) -> Result<()> {
    if session.period.end > now {
        return Ok(());
    }
    let message = format!("endTime must be in the future, got {}", session.period.end);
    Err(Error::new(ErrorCode::SlotInPast, message).with_field("endTime"))
}

async fn replace_courts(
    connection: &mut PgConnection,
    club: &Club,
    current: &Session,
    updated: &Session,
    now: Timestamp,
) -> Result<()> {
    release_courts(connection, current.id, &current.court_ids).await?;
    let (_, conflicts) =
        partition_by_availability(connection, club, vec![updated.clone()], now).await?;
    if !conflicts.is_empty() {
        return Err(create_conflict_error(&conflicts, 0));
    }
    reserve_courts(connection, updated, now).await
}

/// Notifies the players. They did not agree to a new start, so they may leave with a refund
/// until it.
async fn apply_time_change(
    connection: &mut PgConnection,
    club: &Club,
    current: &Session,
    updated: &Session,
    now: Timestamp,
) -> Result<()> {
    let end = club.timezone.format_time(updated.period.end);
    let mut explanation = format!("It now ends at {end}.");
    if updated.period.start != current.period.start && updated.period.start > now {
        set_cancel_deadlines(connection, updated.id, updated.period.start).await?;
        let previous_start = club.timezone.format_datetime(current.period.start);
        explanation = format!(
            "It was {previous_start}. If the new time doesn't suit you, leave before the start for a full refund."
        );
    }
    notify_session_change(connection, club, updated, "Open play has a new time", &explanation, now)
        .await
}
