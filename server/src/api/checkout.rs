use std::time::Duration;

use axum::extract::State;
use serde::Deserialize;
use tokio::time::Instant;
use tracing::Instrument;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Query};
use super::refunds::send_refunds_promptly;
use crate::domain::checkout::{self, CheckoutRequest, Quote};
use crate::domain::payments::{Payment, Receipt, Target, TargetType};
use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

/// After this the response is `payment_in_progress`, and the charge continues.
const OUTCOME_TIMEOUT: Duration = Duration::from_secs(8);
const OUTCOME_POLL_INTERVAL: Duration = Duration::from_millis(50);

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_checkout_quote)).routes(routes!(create_checkout))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct QuoteQuery {
    #[param(inline)]
    target_type: TargetType,
    /// The ID of a booking, a session entry or a coach request.
    target_id: Uuid,
}

/// Price a held booking, session entry or lesson
#[utoipa::path(get, path = "/checkout/quote", tag = "checkout", params(QuoteQuery), responses((status = 200, body = Quote)))]
async fn get_checkout_quote(
    State(state): State<AppState>,
    mut caller: Caller,
    Query(query): Query<QuoteQuery>,
) -> Result<Json<Quote>> {
    let target = Target::new(query.target_type, query.target_id);
    let settlement_mode = state.payment_gateway.settlement_mode();
    checkout::create_quote(
        &mut caller.connection,
        target,
        caller.user_id,
        settlement_mode,
        caller.now,
    )
    .await
    .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateCheckoutBody {
    target_type: TargetType,
    /// The ID of a booking, a session entry or a coach request.
    target_id: Uuid,
    #[serde(default)]
    redeem_points: i64,
    /// The total that the player was shown. Any other total gives `price_changed` and no charge.
    expected_total: Option<i64>,
}

/// Pay for a held booking, session entry or lesson
///
/// Repeating the request, in sequence or concurrently, returns the same receipt.
#[utoipa::path(post, path = "/checkout", tag = "checkout", request_body = CreateCheckoutBody, responses((status = 200, body = Receipt)))]
async fn create_checkout(
    State(state): State<AppState>,
    mut caller: Caller,
    Json(body): Json<CreateCheckoutBody>,
) -> Result<Json<Receipt>> {
    let deadline = Instant::now() + OUTCOME_TIMEOUT;
    let user_id = caller.user_id;
    let target = Target::new(body.target_type, body.target_id);
    let CreateCheckoutBody { redeem_points, expected_total, .. } = body;
    let request = CheckoutRequest { user_id, target, redeem_points, expected_total };
    let settlement_mode = state.payment_gateway.settlement_mode();
    let started =
        checkout::start_checkout(&mut caller.connection, request, settlement_mode, caller.now)
            .await?;
    drop(caller);

    let payment_id = started.payment.id;
    if started.is_new {
        charge_in_background(&state, started.payment, deadline).await?;
    }
    let result = wait_for_receipt(&state, user_id, payment_id, deadline).await;
    if result.as_ref().is_err_and(|error| error.code == ErrorCode::HoldExpired) {
        send_refunds_promptly(&state).await;
    }
    result.map(Json)
}

/// A client disconnect drops the handler's future, so the charge runs in a task of its own.
async fn charge_in_background(state: &AppState, payment: Payment, deadline: Instant) -> Result<()> {
    let AppState { pool, payment_gateway, clock, .. } = state.clone();
    let charge =
        async move { checkout::charge_payment(&pool, &*payment_gateway, &*clock, &payment).await };
    match tokio::time::timeout_at(deadline, state.tasks.spawn(charge.in_current_span())).await {
        Ok(result) => result.map_err(Error::internal)?,
        Err(_elapsed) => Ok(()),
    }
}

/// Polls, because the request that is charging the payment may be on another instance.
async fn wait_for_receipt(
    state: &AppState,
    user_id: Uuid,
    payment_id: Uuid,
    deadline: Instant,
) -> Result<Receipt> {
    loop {
        let result =
            checkout::get_checkout_receipt(&mut *state.pool.acquire().await?, user_id, payment_id)
                .await;
        let in_progress =
            result.as_ref().is_err_and(|error| error.code == ErrorCode::PaymentInProgress);
        if !in_progress || Instant::now() >= deadline {
            return result;
        }
        tokio::time::sleep(OUTCOME_POLL_INTERVAL).await;
    }
}
