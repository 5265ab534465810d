use std::ops::RangeInclusive;

use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::crews::{self, Crew, CrewSummary};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::RequestTime;
use crate::validation::validate_line;

const CREW_NAME_LENGTH: RangeInclusive<usize> = 1..=40;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_my_crews))
        .routes(routes!(create_crew))
        .routes(routes!(join_crew))
        .routes(routes!(get_crew, rename_crew))
        .routes(routes!(replace_invite_code))
        .routes(routes!(leave_crew))
        .routes(routes!(remove_crew_member))
}

/// List the caller's crews, the most recently active first
#[utoipa::path(get, path = "/me/crews", tag = "crews", params(PageQuery), responses((status = 200, body = Page<CrewSummary>)))]
async fn list_my_crews(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<CrewSummary>>> {
    let page = query.to_offset_page()?;
    crews::list_user_crews(&mut caller.connection, caller.user_id, page).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
struct CreateCrewBody {
    /// Makes a retry return the crew that the first request created.
    id: Option<Uuid>,
    name: String,
}

/// Create a crew that the caller owns
#[utoipa::path(post, path = "/crews", tag = "crews", request_body = CreateCrewBody, responses((status = 201, body = Crew)))]
async fn create_crew(
    mut caller: Caller,
    Json(body): Json<CreateCrewBody>,
) -> Result<(StatusCode, Json<Crew>)> {
    let name = validate_line("name", &body.name, CREW_NAME_LENGTH)?;
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = caller.connection.begin().await?;
    crews::create_crew(&mut transaction, id, &name, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, load_crew(caller, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JoinCrewBody {
    /// Case and spaces are ignored.
    invite_code: String,
}

/// Join a crew by its invite code
///
/// A user may try 10 wrong codes an hour.
#[utoipa::path(post, path = "/crews/join", tag = "crews", request_body = JoinCrewBody, responses((status = 200, body = Crew)))]
async fn join_crew(mut caller: Caller, Json(body): Json<JoinCrewBody>) -> Result<Json<Crew>> {
    let id =
        crews::join_crew(&mut caller.connection, &body.invite_code, caller.user_id, caller.now)
            .await?;
    load_crew(caller, id).await
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CrewQuery {
    /// Limits the standings to the matches played from this instant.
    since: Option<RequestTime>,
}

/// Get one of the caller's crews, with its standings
#[utoipa::path(get, path = "/crews/{id}", tag = "crews", params(("id" = Uuid, Path), CrewQuery), responses((status = 200, body = Crew)))]
async fn get_crew(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<CrewQuery>,
) -> Result<Json<Crew>> {
    let since = query.since.map(|time| time.0);
    crews::get_crew(&mut caller.connection, id, caller.user_id, since).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
struct RenameCrewBody {
    name: String,
}

/// Rename a crew, as its owner
#[utoipa::path(patch, path = "/crews/{id}", tag = "crews", params(("id" = Uuid, Path)), request_body = RenameCrewBody, responses((status = 200, body = Crew)))]
async fn rename_crew(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<RenameCrewBody>,
) -> Result<Json<Crew>> {
    let name = validate_line("name", &body.name, CREW_NAME_LENGTH)?;
    let mut transaction = caller.connection.begin().await?;
    crews::rename_crew(&mut transaction, id, caller.user_id, &name).await?;
    transaction.commit().await?;
    load_crew(caller, id).await
}

/// Replace a crew's invite code, as its owner
#[utoipa::path(post, path = "/crews/{id}/invite-code", tag = "crews", params(("id" = Uuid, Path)), responses((status = 200, body = Crew)))]
async fn replace_invite_code(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<Crew>> {
    let mut transaction = caller.connection.begin().await?;
    crews::replace_invite_code(&mut transaction, id, caller.user_id).await?;
    transaction.commit().await?;
    load_crew(caller, id).await
}

/// Leave a crew
///
/// The caller's results stay. An owner passes the crew to its longest-standing member.
#[utoipa::path(post, path = "/crews/{id}/leave", tag = "crews", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn leave_crew(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    crews::leave_crew(&mut transaction, id, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a member, as the crew's owner
///
/// Also replaces the invite code.
#[utoipa::path(delete, path = "/crews/{id}/members/{userId}", tag = "crews", params(("id" = Uuid, Path), ("userId" = Uuid, Path)), responses((status = 204)))]
async fn remove_crew_member(
    mut caller: Caller,
    Path((id, member_id)): Path<(Uuid, Uuid)>,
) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    crews::remove_member(&mut transaction, id, caller.user_id, member_id, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn load_crew(mut caller: Caller, crew_id: Uuid) -> Result<Json<Crew>> {
    crews::get_crew(&mut caller.connection, crew_id, caller.user_id, None).await.map(Json)
}
