//! Open-play sessions and their entries.

mod detail;
mod entries;
mod lists;
mod schedule;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(detail::create_routes())
        .merge(entries::create_routes())
        .merge(lists::create_routes())
        .merge(schedule::create_routes())
}
