//! The `/dev` routes, which control the fakes.

use std::net::SocketAddr;

use axum::extract::{ConnectInfo, Query, Request, State};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::{Next, from_fn, map_response_with_state};
use axum::response::Response;
use axum::routing::{get, post, put};
use axum::{Json, Router};
use dinkline_server::clock::Clock;
use dinkline_server::error::{Error, ErrorCode, Result};
use dinkline_server::state::AppState;
use dinkline_server::{api, jobs};
use jiff::Timestamp;
use jiff::fmt::rfc2822::DateTimePrinter;
use serde::Deserialize;
use serde_json::{Value, json};

use crate::fakes::Fakes;
use crate::payment_gateway::{GatewayBehaviour, GatewayCalls};

/// The release router plus the control routes.
pub fn create_router(state: AppState, fakes: Fakes) -> Router {
    let control_routes = Router::new()
        .route("/dev/sign-in-code", get(get_sign_in_code))
        .route("/dev/clock", put(set_clock))
        .route("/dev/payment-gateway", put(configure_gateway))
        .route("/dev/payment-gateway/calls", get(get_gateway_calls))
        .with_state(fakes.clone())
        .route("/dev/jobs/run", post(run_jobs))
        .with_state(state.clone())
        .route_layer(from_fn(require_loopback_client));
    api::create_router(state)
        .merge(control_routes)
        .layer(map_response_with_state(fakes, set_date_header))
}

async fn require_loopback_client(
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Result<Response> {
    if !peer.ip().to_canonical().is_loopback() {
        return Err(Error::new(ErrorCode::Forbidden, "/dev routes answer only loopback clients"));
    }
    Ok(next.run(request).await)
}

/// The app's countdowns follow this header, so it must show the adjustable clock.
async fn set_date_header(State(fakes): State<Fakes>, mut response: Response) -> Result<Response> {
    let date = DateTimePrinter::new().timestamp_to_rfc9110_string(&fakes.clock.now())?;
    response
        .headers_mut()
        .insert(header::DATE, HeaderValue::try_from(date).map_err(Error::internal)?);
    Ok(response)
}

#[derive(Deserialize)]
struct SignInCodeQuery {
    email: String,
}

async fn get_sign_in_code(
    State(fakes): State<Fakes>,
    Query(query): Query<SignInCodeQuery>,
) -> Result<Json<Value>> {
    let code = fakes.mailer.find_last_sign_in_code(&query.email);
    let code = code.ok_or_else(|| Error::not_found("sign-in code for", &query.email))?;
    Ok(Json(json!({ "code": code })))
}

#[derive(Deserialize)]
struct ClockBody {
    now: Option<Timestamp>,
}

async fn set_clock(State(fakes): State<Fakes>, Json(body): Json<ClockBody>) -> StatusCode {
    fakes.clock.set_frozen_time(body.now);
    StatusCode::NO_CONTENT
}

async fn configure_gateway(
    State(fakes): State<Fakes>,
    Json(behaviour): Json<GatewayBehaviour>,
) -> StatusCode {
    fakes.payment_gateway.set_behaviour(behaviour);
    StatusCode::NO_CONTENT
}

async fn get_gateway_calls(State(fakes): State<Fakes>) -> Json<GatewayCalls> {
    Json(fakes.payment_gateway.get_calls())
}

async fn run_jobs(State(state): State<AppState>) -> Result<StatusCode> {
    jobs::run_all_jobs(&state).await.map(|()| StatusCode::NO_CONTENT)
}
