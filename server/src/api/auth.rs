use std::net::IpAddr;

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::client_ip::ClientIp;
use super::extract::{Caller, Json};
use crate::domain::account_overview::{self, Me};
use crate::domain::auth::{self, SignInRequest, SignedIn};
use crate::domain::users;
use crate::error::Result;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct RequestCodeBody {
    email: String,
}

/// Email a 6-digit sign-in code
///
/// The code replaces the address's previous one and expires in 10 minutes.
#[utoipa::path(post, path = "/auth/code", tag = "auth", security(()), request_body = RequestCodeBody, responses((status = 204)))]
async fn request_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    Json(body): Json<RequestCodeBody>,
) -> Result<StatusCode> {
    let request = create_sign_in_request(&state, &body.email, client_ip)?;
    auth::send_code(&state.pool, state.mailer.as_ref(), &request).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct VerifyCodeBody {
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
struct SignInResult {
    token: String,
    user: Me,
}

/// Exchange a sign-in code for an auth token
///
/// Creates the account on the first sign-in. Five wrong codes lock the address for 10 minutes.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", security(()), request_body = VerifyCodeBody, responses((status = 200, body = SignInResult)))]
async fn verify_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    Json(body): Json<VerifyCodeBody>,
) -> Result<Json<SignInResult>> {
    let request = create_sign_in_request(&state, &body.email, client_ip)?;
    let SignedIn { user_id, token } = auth::verify_code(&state.pool, &request, &body.code).await?;
    let mut connection = state.pool.acquire().await?;
    let user = account_overview::get_me(&mut connection, user_id, request.now).await?;
    Ok(Json(SignInResult { token, user }))
}

/// Revoke the caller's auth token and clear their push token
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = 204)))]
async fn sign_out(mut caller: Caller) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    users::set_push_token(&mut transaction, caller.user_id, None).await?;
    auth::revoke_token(&mut transaction, caller.user_id, &caller.token_digest).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn create_sign_in_request(
    state: &AppState,
    email: &str,
    client_ip: IpAddr,
) -> Result<SignInRequest> {
    Ok(SignInRequest {
        email: users::validate_email(email)?,
        client_ip,
        hourly_requests_per_ip: state.settings.sign_in_requests_per_ip,
        now: state.clock.now(),
    })
}
