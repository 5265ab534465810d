use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use super::refunds::send_refunds_promptly;
use crate::domain::cancellations;
use crate::domain::coaching::{self, CoachRequest, CoachRequestScope, NewRequest, Party};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::{LocalDate, LocalTime};
use crate::validation::{NOTE_LENGTH, validate_text};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_coach_request))
        .routes(routes!(get_coach_request))
        .routes(routes!(accept_coach_request))
        .routes(routes!(decline_coach_request))
        .routes(routes!(propose_lesson_time))
        .routes(routes!(cancel_coach_request))
        .routes(routes!(list_my_coach_requests))
        .routes(routes!(list_coach_inbox))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateCoachRequestBody {
    /// Makes a retry safe.
    id: Option<Uuid>,
    coach_id: Uuid,
    date: LocalDate,
    start_time: LocalTime,
    /// 30, 60 or 90.
    minutes: i64,
    note: Option<String>,
}

/// Request a lesson
#[utoipa::path(post, path = "/coach-requests", tag = "coachRequests", request_body = CreateCoachRequestBody, responses((status = 201, body = CoachRequest)))]
async fn create_coach_request(
    mut caller: Caller,
    Json(body): Json<CreateCoachRequestBody>,
) -> Result<(StatusCode, Json<CoachRequest>)> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let new_request = NewRequest {
        id,
        coach_id: body.coach_id,
        player_id: caller.user_id,
        date: body.date.0,
        start_time: body.start_time.0,
        minutes: body.minutes,
        note: validate_text("note", &body.note.unwrap_or_default(), NOTE_LENGTH)?,
    };
    let mut transaction = caller.connection.begin().await?;
    coaching::create_request(&mut transaction, new_request, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, get_coach_request(caller, Path(id)).await?))
}

/// Get a request as its player or its coach
#[utoipa::path(get, path = "/coach-requests/{id}", tag = "coachRequests", params(("id" = Uuid, Path)), responses((status = 200, body = CoachRequest)))]
async fn get_coach_request(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<CoachRequest>> {
    coaching::get_request_view(&mut caller.connection, id, caller.user_id, caller.now)
        .await
        .map(Json)
}

/// Accept a request as the coach, or a proposed time as the player
///
/// Reserves a court, or fails with `coach_unavailable` or `no_free_court`.
#[utoipa::path(post, path = "/coach-requests/{id}/accept", tag = "coachRequests", params(("id" = Uuid, Path)), responses((status = 200, body = CoachRequest)))]
async fn accept_coach_request(
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<CoachRequest>> {
    let mut transaction = caller.connection.begin().await?;
    coaching::accept_request(&mut transaction, id, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    get_coach_request(caller, Path(id)).await
}

/// Decline a request as the coach, or a proposed time as the player
#[utoipa::path(post, path = "/coach-requests/{id}/decline", tag = "coachRequests", params(("id" = Uuid, Path)), responses((status = 200, body = CoachRequest)))]
async fn decline_coach_request(
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<CoachRequest>> {
    let mut transaction = caller.connection.begin().await?;
    coaching::decline_request(&mut transaction, id, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    get_coach_request(caller, Path(id)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProposeLessonTimeBody {
    date: LocalDate,
    start_time: LocalTime,
}

/// Propose another time as the coach
#[utoipa::path(post, path = "/coach-requests/{id}/propose", tag = "coachRequests", params(("id" = Uuid, Path)), request_body = ProposeLessonTimeBody, responses((status = 200, body = CoachRequest)))]
async fn propose_lesson_time(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<ProposeLessonTimeBody>,
) -> Result<Json<CoachRequest>> {
    let start = body.date.0.to_datetime(body.start_time.0);
    let mut transaction = caller.connection.begin().await?;
    coaching::propose_time(&mut transaction, id, caller.user_id, start, caller.now).await?;
    transaction.commit().await?;
    get_coach_request(caller, Path(id)).await
}

/// Cancel a request or a lesson, with a refund
///
/// The cancellation deadline binds the player and not the coach.
#[utoipa::path(post, path = "/coach-requests/{id}/cancel", tag = "coachRequests", params(("id" = Uuid, Path)), responses((status = 200, body = CoachRequest)))]
async fn cancel_coach_request(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<CoachRequest>> {
    let mut transaction = caller.connection.begin().await?;
    cancellations::cancel_coach_request(&mut transaction, id, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    let response = get_coach_request(caller, Path(id)).await;
    send_refunds_promptly(&state).await;
    response
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CoachRequestListQuery {
    /// `upcoming` is listed earliest first. `past` includes declined and cancelled requests.
    #[param(inline)]
    scope: Option<CoachRequestScope>,
}

/// List the caller's requests as a player, latest lesson time first
#[utoipa::path(get, path = "/me/coach-requests", tag = "coachRequests", params(CoachRequestListQuery, PageQuery), responses((status = 200, body = Page<CoachRequest>)))]
async fn list_my_coach_requests(
    mut caller: Caller,
    Query(query): Query<CoachRequestListQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<CoachRequest>>> {
    let Caller { user_id, now, .. } = caller;
    coaching::list_player_requests(&mut caller.connection, user_id, query.scope, &page, now)
        .await
        .map(Json)
}

/// List the caller's open requests and upcoming lessons as a coach, earliest first
#[utoipa::path(get, path = "/me/coach-inbox", tag = "coachRequests", params(PageQuery), responses((status = 200, body = Page<CoachRequest>)))]
async fn list_coach_inbox(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<CoachRequest>>> {
    let page = query.to_ascending_page()?;
    let Caller { user_id, now, .. } = caller;
    coaching::list_upcoming_requests(&mut caller.connection, user_id, Party::Coach, page, now)
        .await
        .map(Json)
}
