//! Every queue operation returns the queue as the caller sees it afterwards.

mod commands;
mod players;
mod reads;
mod staff;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(players::create_routes())
        .merge(reads::create_routes())
        .merge(staff::create_routes())
}
