//! Behaviour that every route shares: authentication, limits and the error format.

use jiff::SignedDuration;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestResponse};

#[tokio::test]
async fn health_needs_no_token() {
    let app = TestApp::start().await;

    app.anonymous.get("/health").await.assert_status(200);
}

#[tokio::test]
async fn request_without_token_returns_401() {
    let app = TestApp::start().await;

    app.anonymous.get("/me/receipts").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn token_expires_after_90_idle_days() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    app.advance_time(SignedDuration::from_hours(90 * 24));

    player.get("/me/receipts").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn using_a_token_extends_its_lifetime() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    app.advance_time(SignedDuration::from_hours(89 * 24));
    player.get("/me/receipts").await.assert_status(200);

    app.advance_time(SignedDuration::from_hours(89 * 24));

    player.get("/me/receipts").await.assert_status(200);
}

#[tokio::test]
async fn private_response_is_not_cacheable() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let response = player.get("/me").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn large_response_is_compressed() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    app.create_notifications(&player, &["A court is free"; 100]).await;
    let request = player.create_request(Method::GET, "/me/notifications?limit=100");

    let response = TestResponse::receive(request.header("accept-encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn event_stream_is_not_compressed() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let request = player.create_request(Method::GET, "/events").header("accept-encoding", "gzip");

    let response = request.send().await.unwrap();

    assert_eq!(response.headers()["content-type"], "text/event-stream");
    assert_eq!(response.headers().get("content-encoding"), None);
}

#[tokio::test]
async fn unknown_path_returns_a_json_404() {
    let app = TestApp::start().await;

    app.anonymous.get("/unknown").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn unsupported_method_returns_a_json_405() {
    let app = TestApp::start().await;

    app.anonymous.delete("/health").await.assert_error(405, "method_not_allowed");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let response =
        TestResponse::receive(player.create_request(Method::POST, "/checkout").body("{")).await;

    response.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let response = player.post("/checkout", json!({ "targetType": "booking" })).await;

    response.assert_invalid_field("targetId");
}

#[tokio::test]
async fn field_of_the_wrong_type_is_named() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let body = json!({ "targetType": "booking", "targetId": Uuid::nil(), "redeemPoints": "all" });

    player.post("/checkout", body).await.assert_invalid_field("redeemPoints");
}

#[tokio::test]
async fn oversized_body_returns_413_with_the_limit() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let response = player.post("/checkout", json!({ "padding": "x".repeat(65_536) })).await;

    assert_eq!(response.assert_error(413, "payload_too_large")["details"]["maxBytes"], 65_536);
}

#[tokio::test]
async fn page_limit_over_100_is_rejected() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    player.get("/me/receipts?limit=101").await.assert_invalid_field("limit");
}

#[tokio::test]
async fn invalid_cursor_is_rejected() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    player.get("/me/receipts?cursor=abc").await.assert_invalid_field("cursor");
}

#[tokio::test]
async fn first_page_of_an_empty_list_has_no_cursor() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let page = player.get("/me/receipts").await.assert_status(200);

    assert_eq!(page, json!({ "items": [], "nextCursor": null }));
}
