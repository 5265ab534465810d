//! Changes that can cancel reservations. Each fails with `confirmation_required`, whose `details`
//! are a `ScheduleImpact`, if it affects any and `confirmed` is false.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use super::refunds::send_refunds_promptly;
use crate::domain::clubs::{self, OpeningHours};
use crate::domain::court_closures::{self, Closure, NewClosure, ScheduleChange};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::{LocalDate, LocalTime};
use crate::validation::{NAME_LENGTH, validate_line};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_closures, create_closure))
        .routes(routes!(delete_closure))
        .routes(routes!(deactivate_court))
        .routes(routes!(update_opening_hours))
}

/// List the closures that have not ended, earliest first
#[utoipa::path(get, path = "/clubs/{id}/closures", tags = ["closures", "staff"], params(("id" = Uuid, Path), PageQuery), responses((status = 200, body = Page<Closure>)))]
async fn list_closures(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Closure>>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, id, caller.user_id).await?;
    let page = query.to_ascending_page()?;
    court_closures::list_closures(&mut caller.connection, &club, page, caller.now).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateClosureBody {
    /// Makes a retry safe.
    id: Option<Uuid>,
    court_ids: Vec<Uuid>,
    date: LocalDate,
    start_time: LocalTime,
    /// `endTime <= startTime` means the next day.
    end_time: LocalTime,
    /// Shown to the affected players.
    reason: String,
    #[serde(default)]
    confirmed: bool,
}

/// Close courts for a period, refunding everyone affected
#[utoipa::path(post, path = "/clubs/{id}/closures", tags = ["closures", "staff"], params(("id" = Uuid, Path)), request_body = CreateClosureBody, responses((status = 201, body = Closure)))]
async fn create_closure(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<CreateClosureBody>,
) -> Result<(StatusCode, Json<Closure>)> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    let new_closure = NewClosure {
        id: body.id.unwrap_or_else(Uuid::now_v7),
        court_ids: body.court_ids,
        period: club.timezone.validate_period(body.date.0, body.start_time.0, body.end_time.0)?,
        reason: validate_line("reason", &body.reason, NAME_LENGTH)?,
    };
    let change = ScheduleChange { staff_id: caller.user_id, confirmed: body.confirmed };
    court_closures::create_closure(&mut transaction, &club, &new_closure, change, caller.now)
        .await?;
    let closure = court_closures::get_closure(&mut transaction, &club, new_closure.id).await?;
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok((StatusCode::CREATED, Json(closure)))
}

/// Reopen a closure's courts
#[utoipa::path(delete, path = "/closures/{id}", tags = ["closures", "staff"], params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_closure(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    let club_id = court_closures::get_closure_club_id(&mut caller.connection, id).await?;
    let mut transaction = caller.connection.begin().await?;
    clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    court_closures::delete_closure(&mut transaction, club_id, id, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct ConfirmationBody {
    #[serde(default)]
    pub confirmed: bool,
}

/// Take a court out of service, refunding everyone affected
#[utoipa::path(post, path = "/courts/{id}/deactivate", tags = ["closures", "staff"], params(("id" = Uuid, Path)), request_body = ConfirmationBody, responses((status = 204)))]
async fn deactivate_court(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<ConfirmationBody>,
) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_by_court_as_staff(&mut transaction, id, caller.user_id).await?;
    let change = ScheduleChange { staff_id: caller.user_id, confirmed: body.confirmed };
    court_closures::deactivate_court(&mut transaction, &club, id, change, caller.now).await?;
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateOpeningHoursBody {
    /// A weekday that is not listed is closed.
    opening_hours: Vec<OpeningHours>,
    #[serde(default)]
    confirmed: bool,
}

/// Replace the opening hours, refunding everyone affected
#[utoipa::path(put, path = "/clubs/{id}/opening-hours", tags = ["closures", "staff"], params(("id" = Uuid, Path)), request_body = UpdateOpeningHoursBody, responses((status = 204)))]
async fn update_opening_hours(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<UpdateOpeningHoursBody>,
) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    clubs::validate_opening_hours(&body.opening_hours)?;
    let change = ScheduleChange { staff_id: caller.user_id, confirmed: body.confirmed };
    court_closures::update_opening_hours(
        &mut transaction,
        &club,
        &body.opening_hours,
        change,
        caller.now,
    )
    .await?;
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(StatusCode::NO_CONTENT)
}
