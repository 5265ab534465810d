//! The HTTP layer: one module for each resource, with its handlers and its request and response
//! types. A handler authorises the caller, opens the transaction and calls the domain modules.

mod client_ip;
mod error_response;
mod extract;
mod middleware;
mod openapi;
mod refunds;

mod account_deletion;
mod auth;
mod availability;
mod bookings;
mod checkout;
mod closures;
mod club_photos;
mod club_response;
mod clubs;
mod coach_requests;
mod coaches;
mod court_offers;
mod courts;
mod crew_results;
mod crews;
mod desk;
mod desk_bookings;
mod events;
mod games;
mod health;
mod me;
mod members;
mod notifications;
mod queue;
mod receipts;
mod regions;
mod reports;
mod rewards;
mod schedule;
mod sessions;
mod slot_alerts;

use axum::Router;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

/// Routes whose request body, if any, is JSON of at most 64 KB.
fn create_json_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(account_deletion::create_routes())
        .merge(auth::create_routes())
        .merge(availability::create_routes())
        .merge(bookings::create_routes())
        .merge(checkout::create_routes())
        .merge(closures::create_routes())
        .merge(clubs::create_routes())
        .merge(coach_requests::create_routes())
        .merge(coaches::create_routes())
        .merge(court_offers::create_routes())
        .merge(courts::create_routes())
        .merge(crew_results::create_routes())
        .merge(crews::create_routes())
        .merge(desk::create_routes())
        .merge(desk_bookings::create_routes())
        .merge(events::create_routes())
        .merge(games::create_routes())
        .merge(health::create_routes())
        .merge(me::create_routes())
        .merge(members::create_routes())
        .merge(notifications::create_routes())
        .merge(queue::create_routes())
        .merge(receipts::create_routes())
        .merge(regions::create_routes())
        .merge(reports::create_routes())
        .merge(rewards::create_routes())
        .merge(schedule::create_routes())
        .merge(sessions::create_routes())
        .merge(slot_alerts::create_routes())
}

fn create_routes() -> OpenApiRouter<AppState> {
    create_json_routes()
        .layer(axum::middleware::from_fn(middleware::enforce_request_limits))
        .merge(club_photos::create_routes())
}

pub fn create_router(state: AppState) -> Router {
    let router = Router::from(create_routes())
        .merge(club_photos::create_file_router(&state.settings))
        .fallback(error_response::handle_unknown_path)
        .method_not_allowed_fallback(error_response::handle_unknown_method);
    middleware::add_common_layers(router).with_state(state)
}

/// Returns the contents of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    openapi::render_document(create_routes().into_openapi())
}
