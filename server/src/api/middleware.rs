//! Layers around the routes: limits, request IDs, logging, CORS, caching and compression.

use std::time::Duration;

use axum::Router;
use axum::body::{Body, Bytes};
use axum::extract::Request;
use axum::http::{HeaderName, HeaderValue, header};
use axum::middleware::Next;
use axum::response::Response;
use tower_http::CompressionLevel;
use tower_http::compression::predicate::SizeAbove;
use tower_http::compression::{CompressionLayer, DefaultPredicate, Predicate};
use tower_http::cors::{AllowHeaders, CorsLayer};
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use crate::error::{Error, ErrorCode, Result};
use crate::state::AppState;

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
/// Below the app's 10 s, so that the app receives an error instead of timing out.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(9);
/// A smaller response arrives in about one round trip, so compression would only cost CPU time.
const MIN_COMPRESSED_BYTES: u64 = 16 * 1024;
const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(3600);
const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// Buffers the body before the extractors run, so a slow client never holds a pooled connection.
pub async fn enforce_request_limits(request: Request, next: Next) -> Result<Response> {
    let response = async {
        let (parts, body) = request.into_parts();
        let body = read_body(body, MAX_JSON_BODY_BYTES).await?;
        Ok(next.run(Request::from_parts(parts, Body::from(body))).await)
    };
    tokio::time::timeout(REQUEST_TIMEOUT, response)
        .await
        .map_err(|elapsed| Error::unavailable("server", elapsed))?
}

pub async fn read_body(body: Body, max_bytes: usize) -> Result<Bytes> {
    axum::body::to_bytes(body, max_bytes).await.map_err(|_| {
        Error::new(ErrorCode::PayloadTooLarge, format!("body must have at most {max_bytes} bytes"))
            .with_field("body")
            .with_detail("maxBytes", max_bytes)
    })
}

pub fn add_common_layers(router: Router<AppState>) -> Router<AppState> {
    // Any origin may call: the credential is a bearer header, which browsers never add themselves.
    let cors = CorsLayer::permissive()
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::DATE, header::RETRY_AFTER, header::CONTENT_DISPOSITION])
        .max_age(PREFLIGHT_MAX_AGE);
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    // The default predicate leaves out images and event streams.
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES)));
    router.layer((
        SetRequestIdLayer::new(REQUEST_ID_HEADER, MakeRequestUuid),
        PropagateRequestIdLayer::new(REQUEST_ID_HEADER),
        trace,
        cors,
        compression,
        // A phone's HTTP cache would otherwise keep private responses after sign-out.
        SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ),
    ))
}

/// Omits the query string, which can hold a player's coordinates.
fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get(REQUEST_ID_HEADER).and_then(|id| id.to_str().ok());
    tracing::info_span!("request", request_id, method = %request.method(), path = request.uri().path())
}
