use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{Caller, Json, Query};
use crate::domain::account_overview::{self, Me, UpcomingItem};
use crate::domain::users;
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::{NAME_LENGTH, SKILL_RANGE, validate_line, validate_range};

const MAX_PUSH_TOKEN_LENGTH: usize = 512;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_me, update_me))
        .routes(routes!(set_push_token))
        .routes(routes!(list_my_upcoming))
}

/// Get the caller's account
#[utoipa::path(get, path = "/me", tag = "account", responses((status = 200, body = Me)))]
async fn get_me(mut caller: Caller) -> Result<Json<Me>> {
    account_overview::get_me(&mut caller.connection, caller.user_id, caller.now).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateMeBody {
    display_name: Option<String>,
    #[schema(minimum = 2.0, maximum = 5.5)]
    skill: Option<f64>,
}

/// Change the caller's display name or skill
#[utoipa::path(patch, path = "/me", tag = "account", request_body = UpdateMeBody, responses((status = 200, body = Me)))]
async fn update_me(mut caller: Caller, Json(body): Json<UpdateMeBody>) -> Result<Json<Me>> {
    let name = body
        .display_name
        .map(|name| validate_line("displayName", &name, NAME_LENGTH))
        .transpose()?;
    let skill = body.skill.map(|skill| validate_range("skill", skill, SKILL_RANGE)).transpose()?;
    users::update_profile(&mut caller.connection, caller.user_id, name.as_deref(), skill).await?;
    get_me(caller).await
}

#[derive(Deserialize, ToSchema)]
struct SetPushTokenBody {
    token: String,
}

/// Store the push token of the caller's phone
#[utoipa::path(put, path = "/me/push-token", tag = "account", request_body = SetPushTokenBody, responses((status = 204)))]
async fn set_push_token(
    mut caller: Caller,
    Json(body): Json<SetPushTokenBody>,
) -> Result<StatusCode> {
    let token = validate_line("token", &body.token, 1..=MAX_PUSH_TOKEN_LENGTH)?;
    users::set_push_token(&mut caller.connection, caller.user_id, Some(&token)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List the caller's confirmed bookings, joined sessions and paid lessons, soonest first
#[utoipa::path(get, path = "/me/upcoming", tag = "account", params(PageQuery), responses((status = 200, body = Page<UpcomingItem>)))]
async fn list_my_upcoming(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<UpcomingItem>>> {
    let page = query.to_ascending_page()?;
    account_overview::list_upcoming_items(&mut caller.connection, caller.user_id, page, caller.now)
        .await
        .map(Json)
}
