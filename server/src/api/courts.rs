use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path};
use crate::domain::clubs::{self, Court};
use crate::error::Result;
use crate::state::AppState;
use crate::validation::{NAME_LENGTH, validate_line};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_court))
        .routes(routes!(reorder_courts))
        .routes(routes!(update_court))
        .routes(routes!(activate_court))
}

#[derive(Deserialize, ToSchema)]
struct CreateCourtBody {
    /// Client-generated. Repeating it adds no second court.
    id: Option<Uuid>,
    label: String,
    #[serde(default)]
    indoor: bool,
}

/// Add a court
#[utoipa::path(post, path = "/clubs/{id}/courts", tags = ["courts", "staff"], params(("id" = Uuid, Path)), request_body = CreateCourtBody, responses((status = 201, body = Court)))]
async fn create_court(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<CreateCourtBody>,
) -> Result<(StatusCode, Json<Court>)> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    let court = Court {
        id: body.id.unwrap_or_else(Uuid::now_v7),
        label: validate_line("label", &body.label, NAME_LENGTH)?,
        indoor: body.indoor,
        active: true,
    };
    let court = clubs::add_court(&mut transaction, &club, court).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(court)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReorderCourtsBody {
    /// Courts that are not listed follow the listed ones.
    court_ids: Vec<Uuid>,
}

/// Set the display order of a club's courts
#[utoipa::path(put, path = "/clubs/{id}/court-order", tags = ["courts", "staff"], params(("id" = Uuid, Path)), request_body = ReorderCourtsBody, responses((status = 204)))]
async fn reorder_courts(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<ReorderCourtsBody>,
) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    clubs::reorder_courts(&mut transaction, &club, &body.court_ids).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct UpdateCourtBody {
    label: Option<String>,
    indoor: Option<bool>,
}

/// Rename a court, or mark it indoor or outdoor
#[utoipa::path(patch, path = "/courts/{id}", tags = ["courts", "staff"], params(("id" = Uuid, Path)), request_body = UpdateCourtBody, responses((status = 200, body = Court)))]
async fn update_court(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<UpdateCourtBody>,
) -> Result<Json<Court>> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_by_court_as_staff(&mut transaction, id, caller.user_id).await?;
    let mut court = club.get_court(id)?.clone();
    court.label = validate_line("label", &body.label.unwrap_or(court.label), NAME_LENGTH)?;
    court.indoor = body.indoor.unwrap_or(court.indoor);
    clubs::update_court(&mut transaction, &club, &court).await?;
    transaction.commit().await?;
    Ok(Json(court))
}

/// Make a deactivated court bookable again
#[utoipa::path(post, path = "/courts/{id}/activate", tags = ["courts", "staff"], params(("id" = Uuid, Path)), responses((status = 200, body = Court)))]
async fn activate_court(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<Court>> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_by_court_as_staff(&mut transaction, id, caller.user_id).await?;
    let court = Court { active: true, ..club.get_court(id)?.clone() };
    clubs::update_court(&mut transaction, &club, &court).await?;
    transaction.commit().await?;
    Ok(Json(court))
}
