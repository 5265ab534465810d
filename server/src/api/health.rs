use axum::extract::State;
use sqlx::Connection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::Result;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Report whether the database answers
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = 200)))]
async fn get_health(State(state): State<AppState>) -> Result<()> {
    Ok(state.pool.acquire().await?.ping().await?)
}
