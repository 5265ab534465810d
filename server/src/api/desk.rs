use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs;
use crate::domain::payments::{
    self, DeskAction, DeskBalance, DeskEvent, DeskTotals, OpenSettlement,
};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::{NAME_LENGTH, validate_line, validate_range};

const MAX_PAYMENTS_PER_SETTLEMENT: usize = 500;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_desk_totals))
        .routes(routes!(list_desk_balances))
        .routes(routes!(list_desk_events))
        .routes(routes!(settle_payments))
}

/// Get the amounts that are due at the club and owed back to players
#[utoipa::path(get, path = "/clubs/{id}/desk/totals", tags = ["desk", "staff"], params(("id" = Uuid, Path)), responses((status = 200, body = DeskTotals)))]
async fn get_desk_totals(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
) -> Result<Json<DeskTotals>> {
    clubs::require_staff(&mut caller.connection, club_id, caller.user_id).await?;
    payments::get_desk_totals(&mut caller.connection, club_id).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct BalancesQuery {
    #[param(inline)]
    settlement: OpenSettlement,
    /// Any part of the player's name. Case and accents are ignored.
    search: Option<String>,
}

/// List what is due or owed back, by player
#[utoipa::path(get, path = "/clubs/{id}/desk/balances", tags = ["desk", "staff"], params(("id" = Uuid, Path), BalancesQuery, PageQuery), responses((status = 200, body = Page<DeskBalance>)))]
async fn list_desk_balances(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(query): Query<BalancesQuery>,
    Query(page_query): Query<PageQuery>,
) -> Result<Json<Page<DeskBalance>>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, club_id, caller.user_id).await?;
    let search =
        validate_line("search", &query.search.unwrap_or_default(), 0..=*NAME_LENGTH.end())?;
    let page = page_query.to_offset_page()?;
    payments::list_desk_balances(&mut caller.connection, &club, query.settlement, &search, page)
        .await
        .map(Json)
}

/// List what staff collected, wrote off and returned, newest first
#[utoipa::path(get, path = "/clubs/{id}/desk/activity", tags = ["desk", "staff"], params(("id" = Uuid, Path), PageQuery), responses((status = 200, body = Page<DeskEvent>)))]
async fn list_desk_events(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<DeskEvent>>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, club_id, caller.user_id).await?;
    let page = query.to_offset_page()?;
    payments::list_desk_events(&mut caller.connection, &club, page).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SettlePaymentsBody {
    #[schema(min_items = 1, max_items = 500)]
    payment_ids: Vec<Uuid>,
    action: DeskAction,
}

/// Mark payments as collected, written off or returned
///
/// Either every payment changes or none does. Repeating the request has no second effect.
#[utoipa::path(post, path = "/clubs/{id}/desk/settlements", tags = ["desk", "staff"], params(("id" = Uuid, Path)), request_body = SettlePaymentsBody, responses((status = 204, description = "Recorded")))]
async fn settle_payments(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Json(body): Json<SettlePaymentsBody>,
) -> Result<StatusCode> {
    clubs::require_staff(&mut caller.connection, club_id, caller.user_id).await?;
    validate_range("paymentIds", body.payment_ids.len(), 1..=MAX_PAYMENTS_PER_SETTLEMENT)?;
    let mut transaction = caller.connection.begin().await?;
    payments::settle_payments(
        &mut transaction,
        club_id,
        &body.payment_ids,
        body.action,
        caller.user_id,
        caller.now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
