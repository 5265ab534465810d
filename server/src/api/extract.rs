//! Extractors. Unlike axum's own, they reject with the API's JSON error and name the field.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::header;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use jiff::Timestamp;
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::Postgres;
use sqlx::pool::PoolConnection;
use uuid::Uuid;

use crate::domain::auth::{self, TokenDigest};
use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

/// The authenticated user, with the request's one pooled connection and its time.
///
/// Drop it before a slow call or a second `acquire`: waiting for the pool while holding one of
/// its connections can exhaust it.
pub struct Caller {
    pub user_id: Uuid,
    pub token_digest: TokenDigest,
    pub now: Timestamp,
    pub connection: PoolConnection<Postgres>,
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let token = get_bearer_token(parts).ok_or_else(|| {
            Error::new(ErrorCode::Unauthenticated, "Authorization header must hold a bearer token")
        })?;
        let token_digest = TokenDigest::new(token);
        let mut connection = state.pool.acquire().await?;
        let now = state.clock.now();
        let user_id = auth::authenticate_token(&mut connection, &token_digest, now).await?;
        Ok(Self { user_id, token_digest, now, connection })
    }
}

fn get_bearer_token(parts: &Parts) -> Option<&str> {
    let (scheme, token) =
        parts.headers.get(header::AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token.trim())
}

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = Error;

    async fn from_request(request: Request, state: &S) -> Result<Self> {
        let body = Bytes::from_request(request, state).await.map_err(create_malformed_error)?;
        let value: serde_json::Value =
            serde_json::from_slice(&body).map_err(create_malformed_error)?;
        if !value.is_object() {
            return Err(create_malformed_error("body must be a JSON object"));
        }
        serde_path_to_error::deserialize(value).map(Self).map_err(create_field_error)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(create_field_error)
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self> {
        axum::extract::Path::from_request_parts(parts, state)
            .await
            .map(|path| Self(path.0))
            .map_err(|rejection| create_malformed_error(rejection.body_text()).with_field("id"))
    }
}

fn create_malformed_error(cause: impl Display) -> Error {
    Error::new(ErrorCode::MalformedRequest, format!("malformed request: {cause}"))
}

fn create_field_error<E: Display>(error: serde_path_to_error::Error<E>) -> Error {
    let (path, cause) = (error.path().to_string(), error.inner().to_string());
    // serde reports a missing field at its parent's path, and names it only in the message.
    match cause.strip_prefix("missing field `").and_then(|rest| rest.strip_suffix('`')) {
        Some(name) if path == "." => Error::invalid_value(name, "is required"),
        Some(name) => Error::invalid_value(&format!("{path}.{name}"), "is required"),
        None => Error::invalid_value(&path, format!("is invalid: {cause}")),
    }
}
