//! The console's composite reads: the day's schedule and today's figures.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, Court, Currency};
use crate::domain::courts;
use crate::domain::payments;
use crate::domain::reports::{self, DateRange};
use crate::domain::schedule::{self, LiveSession, Reservation, ReservationKind, ScheduleSlot};
use crate::error::Result;
use crate::state::AppState;
use crate::time::LocalDate;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_schedule)).routes(routes!(get_club_today))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ScheduleQuery {
    /// The club's today by default.
    date: Option<LocalDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Schedule {
    date: LocalDate,
    today: LocalDate,
    currency: Currency,
    /// The active courts.
    courts: Vec<Court>,
    /// Consecutive. They cover the opening hours and any reservation outside them, so a closed day
    /// with no reservation has none.
    slots: Vec<ScheduleSlot>,
    max_slots_per_booking: usize,
    /// By start, including any outside the opening hours.
    reservations: Vec<Reservation>,
}

/// Get a day's courts with their bookings, sessions, lessons and closures
#[utoipa::path(get, path = "/clubs/{id}/schedule", tags = ["schedule", "staff"], params(("id" = Uuid, Path), ScheduleQuery), responses((status = 200, body = Schedule)))]
async fn get_schedule(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<ScheduleQuery>,
) -> Result<Json<Schedule>> {
    let (connection, now) = (&mut *caller.connection, caller.now);
    let club = clubs::get_club_as_staff(connection, id, caller.user_id).await?;
    let today = LocalDate(club.timezone.to_date(now));
    let date = query.date.unwrap_or(today);
    let day = schedule::get_day_period(&club, date.0)?;
    let reservations = schedule::list_reservations(connection, &club, day, now).await?;
    Ok(Json(Schedule {
        date,
        today,
        currency: club.currency,
        courts: club.iter_active_courts().cloned().collect(),
        slots: schedule::list_day_slots(&club, date.0, &reservations, now)?,
        max_slots_per_booking: courts::MAX_SLOTS_PER_BOOKING,
        reservations,
    }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClubToday {
    date: LocalDate,
    /// The share of today's available court time that bookings, sessions and lessons use.
    court_use_percent: i64,
    booking_count: usize,
    /// Everything that is due at the club, whatever its date.
    due_amount: i64,
    owed_amount: i64,
    currency: Currency,
    live_sessions: Vec<LiveSession>,
}

/// Get the figures on the console's first screen
#[utoipa::path(get, path = "/clubs/{id}/today", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), responses((status = 200, body = ClubToday)))]
async fn get_club_today(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<ClubToday>> {
    let (connection, now) = (&mut *caller.connection, caller.now);
    let club = clubs::get_club_as_staff(connection, id, caller.user_id).await?;
    let date = club.timezone.to_date(now);
    let day = club.timezone.to_day_period(date)?;
    let court_use =
        reports::calculate_court_use(connection, &club, DateRange::new(date, date)?).await?;
    let reservations = schedule::list_reservations(connection, &club, day, now).await?;
    let totals = payments::get_desk_totals(connection, id).await?;
    let is_booking = |item: &&Reservation| item.kind == ReservationKind::Booking && !item.held;
    Ok(Json(ClubToday {
        date: LocalDate(date),
        court_use_percent: (court_use.used_minutes * 100)
            .checked_div(court_use.available_minutes)
            .unwrap_or(0),
        booking_count: reservations.iter().filter(is_booking).count(),
        due_amount: totals.due_amount,
        owed_amount: totals.owed_amount,
        currency: club.currency,
        live_sessions: schedule::list_live_sessions(connection, id).await?,
    }))
}
