use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{Caller, Json, Query};
use crate::domain::queue::{self, PlayedGame};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_my_games))
}

/// List the caller's open-play games and crew matches, newest first
#[utoipa::path(get, path = "/me/games", tag = "games", params(PageQuery), responses((status = 200, body = Page<PlayedGame>)))]
async fn list_my_games(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<PlayedGame>>> {
    let page = query.to_descending_page()?;
    queue::list_games(&mut caller.connection, caller.user_id, page).await.map(Json)
}
