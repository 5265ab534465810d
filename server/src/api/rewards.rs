use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::rewards::{self, RewardEntry};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_my_reward_entries))
}

/// List the caller's points history at a club, newest first
#[utoipa::path(get, path = "/clubs/{id}/rewards", tag = "rewards", params(("id" = Uuid, Path), PageQuery), responses((status = 200, body = Page<RewardEntry>)))]
async fn list_my_reward_entries(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<RewardEntry>>> {
    let page = query.to_descending_page()?;
    rewards::list_ledger_entries(&mut caller.connection, club_id, caller.user_id, page)
        .await
        .map(Json)
}
