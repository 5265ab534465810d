use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::closures::ConfirmationBody;
use super::extract::{Caller, Json, Path, Query};
use super::refunds::send_refunds_promptly;
use crate::domain::clubs::{self, Feature};
use crate::domain::coaching::{self, Coach};
use crate::domain::court_closures::{self, ScheduleChange};
use crate::error::{Error, ErrorCode, Result};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::{NOTE_LENGTH, PRICE_RANGE, validate_range, validate_text};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_coaches, appoint_coach))
        .routes(routes!(get_coach, update_coach))
        .routes(routes!(remove_coach))
}

/// List a club's published coaches, lowest rate first
#[utoipa::path(get, path = "/clubs/{id}/coaches", tag = "coaches", params(("id" = Uuid, Path), PageQuery), responses((status = 200, body = Page<Coach>)))]
async fn list_coaches(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Coach>>> {
    coaching::list_published_coaches(&mut caller.connection, id, query.to_offset_page()?)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppointCoachBody {
    /// The email of one of the club's members.
    email: String,
    rate_per_hour: i64,
}

/// Make a member a coach, or change a coach's rate
#[utoipa::path(post, path = "/clubs/{id}/coaches", tags = ["coaches", "staff"], params(("id" = Uuid, Path)), request_body = AppointCoachBody, responses((status = 201, body = Coach)))]
async fn appoint_coach(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<AppointCoachBody>,
) -> Result<(StatusCode, Json<Coach>)> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    club.require_feature(Feature::Coaching)?;
    let user_id = clubs::get_member_id_by_email(&mut transaction, id, &body.email).await?;
    let rate_per_hour = validate_range("ratePerHour", body.rate_per_hour, PRICE_RANGE)?;
    let coach_id = coaching::appoint_coach(&mut transaction, id, user_id, rate_per_hour).await?;
    let coach = coaching::get_coach(&mut transaction, coach_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(coach)))
}

/// Get a published coach, or the caller's own profile
#[utoipa::path(get, path = "/coaches/{id}", tag = "coaches", params(("id" = Uuid, Path)), responses((status = 200, body = Coach)))]
async fn get_coach(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<Coach>> {
    let coach = coaching::get_coach(&mut caller.connection, id).await?;
    if !coach.published && coach.user.id != caller.user_id {
        return Err(Error::not_found("coach", id));
    }
    Ok(Json(coach))
}

#[derive(Deserialize, ToSchema)]
struct UpdateCoachBody {
    bio: Option<String>,
    published: Option<bool>,
}

/// Edit or publish the caller's coach profile
#[utoipa::path(patch, path = "/coaches/{id}", tag = "coaches", params(("id" = Uuid, Path)), request_body = UpdateCoachBody, responses((status = 200, body = Coach)))]
async fn update_coach(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<UpdateCoachBody>,
) -> Result<Json<Coach>> {
    let coach = coaching::get_coach(&mut caller.connection, id).await?;
    if coach.user.id != caller.user_id {
        return Err(Error::new(
            ErrorCode::Forbidden,
            format!("coach {id} is not the caller's profile"),
        ));
    }
    let bio = body.bio.map(|bio| validate_text("bio", &bio, NOTE_LENGTH)).transpose()?;
    let mut transaction = caller.connection.begin().await?;
    if body.published == Some(true) {
        clubs::require_not_suspended(&mut transaction, coach.club_id, caller.user_id).await?;
        // Staff find a coach in the member list, so a published coach must be on it.
        clubs::join_club(&mut transaction, coach.club_id, caller.user_id, caller.now).await?;
    }
    coaching::update_coach_profile(&mut transaction, id, bio.as_deref(), body.published).await?;
    transaction.commit().await?;
    coaching::get_coach(&mut caller.connection, id).await.map(Json)
}

/// Remove a coach, cancelling and refunding their lessons
///
/// If the coach has lessons, fails with `confirmation_required` until `confirmed` is true.
#[utoipa::path(post, path = "/coaches/{id}/remove", tags = ["coaches", "staff"], params(("id" = Uuid, Path)), request_body = ConfirmationBody, responses((status = 204)))]
async fn remove_coach(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<ConfirmationBody>,
) -> Result<StatusCode> {
    let club_id = coaching::get_coach(&mut caller.connection, id).await?.club_id;
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    let change = ScheduleChange { staff_id: caller.user_id, confirmed: body.confirmed };
    court_closures::deactivate_coach(&mut transaction, &club, id, change, caller.now).await?;
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(StatusCode::NO_CONTENT)
}
