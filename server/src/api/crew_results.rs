use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::crews::{self, Match, MatchResult, ResultChange};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_crew_results, record_crew_result)).routes(routes!(
        get_crew_result,
        correct_crew_result,
        delete_crew_result
    ))
}

/// List a crew's match results, newest first
#[utoipa::path(get, path = "/crews/{id}/results", tag = "crews", params(("id" = Uuid, Path), PageQuery), responses((status = 200, body = Page<MatchResult>)))]
async fn list_crew_results(
    mut caller: Caller,
    Path(crew_id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<MatchResult>>> {
    let page = query.to_descending_page()?;
    crews::list_results(&mut caller.connection, crew_id, caller.user_id, page).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordCrewResultBody {
    /// Makes a retry return the result that the first request recorded.
    id: Option<Uuid>,
    team_a: Vec<Uuid>,
    team_b: Vec<Uuid>,
    score_a: i32,
    score_b: i32,
}

/// Record a match between members of the crew
///
/// The winning score must be at least 11 and lead by at least 2.
#[utoipa::path(post, path = "/crews/{id}/results", tag = "crews", params(("id" = Uuid, Path)), request_body = RecordCrewResultBody, responses((status = 201, body = MatchResult)))]
async fn record_crew_result(
    mut caller: Caller,
    Path(crew_id): Path<Uuid>,
    Json(body): Json<RecordCrewResultBody>,
) -> Result<(StatusCode, Json<MatchResult>)> {
    let Caller { user_id, now, .. } = caller;
    let RecordCrewResultBody { id, team_a, team_b, score_a, score_b } = body;
    let id = id.unwrap_or_else(Uuid::now_v7);
    let details = Match { team_a, team_b, score_a, score_b };

    let mut transaction = caller.connection.begin().await?;
    let is_new =
        crews::record_result(&mut transaction, id, crew_id, user_id, &details, now).await?;
    let result = crews::get_result(&mut transaction, id, user_id).await?;
    if is_new {
        crews::notify_players(&mut transaction, &result, ResultChange::Recorded, user_id, now)
            .await?;
    }
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(result)))
}

/// Get a match result of one of the caller's crews
#[utoipa::path(get, path = "/crew-results/{id}", tag = "crews", params(("id" = Uuid, Path)), responses((status = 200, body = MatchResult)))]
async fn get_crew_result(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<MatchResult>> {
    crews::get_result(&mut caller.connection, id, caller.user_id).await.map(Json)
}

/// Correct a result, as its recorder or the crew's owner
#[utoipa::path(put, path = "/crew-results/{id}", tag = "crews", params(("id" = Uuid, Path)), request_body = Match, responses((status = 200, body = MatchResult)))]
async fn correct_crew_result(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(details): Json<Match>,
) -> Result<Json<MatchResult>> {
    let Caller { user_id, now, .. } = caller;
    let mut transaction = caller.connection.begin().await?;
    let is_changed = crews::correct_result(&mut transaction, id, user_id, &details).await?;
    let result = crews::get_result(&mut transaction, id, user_id).await?;
    if is_changed {
        crews::notify_players(&mut transaction, &result, ResultChange::Corrected, user_id, now)
            .await?;
    }
    transaction.commit().await?;
    Ok(Json(result))
}

/// Delete a result, as its recorder or the crew's owner
#[utoipa::path(delete, path = "/crew-results/{id}", tag = "crews", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_crew_result(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    crews::delete_result(&mut transaction, id, caller.user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
