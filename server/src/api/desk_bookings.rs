//! What staff do to the bookings and lessons on the schedule.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path};
use super::refunds::send_refunds_promptly;
use crate::domain::cancellations::{self, Cancellation};
use crate::domain::payments::{Target, TargetType};
use crate::domain::schedule::{self, Customer, DeskBookingRequest, DeskBookingResult};
use crate::domain::{checkout, clubs};
use crate::error::{Error, Result};
use crate::state::AppState;
use crate::time::{Period, RequestTime};
use crate::validation::{NAME_LENGTH, WEEK_COUNT_RANGE, validate_line, validate_range};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_desk_booking))
        .routes(routes!(move_booking))
        .routes(routes!(set_booking_no_show))
        .routes(routes!(cancel_booking_as_staff))
        .routes(routes!(cancel_lesson_as_staff))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateDeskBookingBody {
    /// Makes a retry safe.
    id: Option<Uuid>,
    court_id: Uuid,
    start: RequestTime,
    end: RequestTime,
    /// A member. Give this or `guestName`.
    user_id: Option<Uuid>,
    /// A caller with no account.
    guest_name: Option<String>,
    /// How many consecutive weeks to book, 1 by default.
    #[schema(minimum = 1, maximum = 26)]
    week_count: Option<i32>,
}

/// Book for a member or a caller, as due at the club
#[utoipa::path(post, path = "/clubs/{id}/bookings", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), request_body = CreateDeskBookingBody, responses((status = 201, body = DeskBookingResult)))]
async fn create_desk_booking(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<CreateDeskBookingBody>,
) -> Result<(StatusCode, Json<DeskBookingResult>)> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    let customer = match (body.user_id, body.guest_name) {
        (Some(user_id), None) => Customer::Member(user_id),
        (None, Some(name)) => Customer::Guest(validate_line("guestName", &name, NAME_LENGTH)?),
        _ => return Err(Error::invalid_value("userId", "or guestName is required, but not both")),
    };
    let request = DeskBookingRequest {
        id: body.id.unwrap_or_else(Uuid::now_v7),
        staff_id: caller.user_id,
        court_id: body.court_id,
        period: Period::new(body.start.0, body.end.0),
        customer,
        week_count: validate_range("weekCount", body.week_count.unwrap_or(1), WEEK_COUNT_RANGE)?,
    };
    let result =
        schedule::create_desk_bookings(&mut transaction, &club, &request, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(result)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MoveBookingBody {
    court_id: Uuid,
}

/// Move a confirmed booking to another free court
#[utoipa::path(post, path = "/bookings/{id}/move", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), request_body = MoveBookingBody, responses((status = 204)))]
async fn move_booking(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<MoveBookingBody>,
) -> Result<StatusCode> {
    let club_id = schedule::get_booking_club_id(&mut caller.connection, id).await?;
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    schedule::move_booking(&mut transaction, &club, id, body.court_id, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetNoShowBody {
    no_show: bool,
}

/// Mark or unmark a started booking as a no-show
#[utoipa::path(put, path = "/bookings/{id}/no-show", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), request_body = SetNoShowBody, responses((status = 204)))]
async fn set_booking_no_show(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<SetNoShowBody>,
) -> Result<StatusCode> {
    let club_id = schedule::get_booking_club_id(&mut caller.connection, id).await?;
    let mut transaction = caller.connection.begin().await?;
    clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    schedule::set_no_show(&mut transaction, id, body.no_show, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StaffCancellationBody {
    /// Shown to the player.
    reason: Option<String>,
    /// Also cancels the later weeks of a weekly booking.
    #[serde(default)]
    include_following: bool,
}

/// Cancel and refund a booking, whatever its deadline is
#[utoipa::path(post, path = "/bookings/{id}/staff-cancel", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), request_body = StaffCancellationBody, responses((status = 204)))]
async fn cancel_booking_as_staff(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<StaffCancellationBody>,
) -> Result<StatusCode> {
    cancel_as_staff(&state, caller, Target::new(TargetType::Booking, id), body).await
}

/// Cancel and refund a lesson, whatever its deadline is
#[utoipa::path(post, path = "/coach-requests/{id}/staff-cancel", tags = ["schedule", "staff"], params(("id" = Uuid, Path)), request_body = StaffCancellationBody, responses((status = 204)))]
async fn cancel_lesson_as_staff(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<StaffCancellationBody>,
) -> Result<StatusCode> {
    cancel_as_staff(&state, caller, Target::new(TargetType::Coaching, id), body).await
}

async fn cancel_as_staff(
    state: &AppState,
    mut caller: Caller,
    target: Target,
    body: StaffCancellationBody,
) -> Result<StatusCode> {
    let club_id = checkout::get_purchase(&mut caller.connection, target, caller.now).await?.club_id;
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    let reason = validate_line("reason", &body.reason.unwrap_or_default(), 0..=*NAME_LENGTH.end())?;
    let cancellation = Cancellation { actor_id: caller.user_id, reason: Some(&reason) };
    if body.include_following && target.target_type == TargetType::Booking {
        let mut ids = vec![target.id];
        ids.extend(schedule::list_following_booking_ids(&mut transaction, target.id).await?);
        cancellations::cancel_bookings(&mut transaction, &club, &ids, cancellation, caller.now)
            .await?;
    } else {
        cancellations::cancel_purchase(&mut transaction, &club, target, cancellation, caller.now)
            .await?;
    }
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(state).await;
    Ok(StatusCode::NO_CONTENT)
}
