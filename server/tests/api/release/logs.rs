//! What the release binary writes to standard output.

use serde_json::{Value, json};

use crate::support::{
    DatabaseProxy, ReleaseServer, TestApp, TestClient, TestDatabase, TestResponse,
};

const EMAIL: &str = "pat.lee@example.com";
const PUSH_TOKEN: &str = "ExponentPushToken[x7Kq2mVb]";
const LAT: f64 = 41.878_113_6;
const LNG: f64 = -87.629_798_2;

/// Parses every log line as JSON, and returns those that have the request ID of `response`.
fn list_request_lines(server: &ReleaseServer, response: &TestResponse) -> Vec<Value> {
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    let log = server.read_log();
    let lines = log.lines().map(|line| serde_json::from_str::<Value>(line).unwrap());
    lines.filter(|line| line["span"]["request_id"] == request_id).collect()
}

#[tokio::test]
async fn request_is_logged_as_json_with_the_id_from_its_response() {
    let database = TestDatabase::create().await;
    let server = ReleaseServer::start(&database.url).await;

    let response = server.anonymous.get("/health").await;

    let line = &list_request_lines(&server, &response)[0];
    assert_eq!(line["span"]["path"], "/health");
    assert_eq!(line["fields"]["status"], 200);
}

#[tokio::test]
async fn cause_of_a_503_is_logged_with_the_id_from_its_response() {
    let database = TestDatabase::create().await;
    let proxy = DatabaseProxy::start(&database).await;
    let server = ReleaseServer::start(&proxy.url).await;
    proxy.disconnect_clients();

    let response = server.anonymous.get("/health").await;

    let lines = list_request_lines(&server, &response);
    response.assert_error(503, "unavailable");
    assert!(lines.iter().any(|line| line["fields"]["cause"].is_string()), "{lines:?}");
}

/// Returns the statuses of a valid search, two invalid searches and a push token update.
async fn send_private_values(player: &TestClient) -> [u16; 4] {
    [
        player.get(&format!("/clubs?lat={LAT}&lng={LNG}")).await.status,
        player.get(&format!("/clubs?lat={LNG}&lng={LAT}&limit=0")).await.status,
        player.get(&format!("/clubs?lat=1{LAT}&lng={LNG}")).await.status,
        player.put("/me/push-token", json!({ "token": PUSH_TOKEN })).await.status,
    ]
}

#[tokio::test]
async fn debug_log_holds_no_token_code_address_or_coordinates() {
    let app = TestApp::start_with_system_clock().await;
    let proxy = DatabaseProxy::start(&app.database).await;
    let server = ReleaseServer::start_with(&proxy.url, &[("RUST_LOG", "debug")]).await;

    let code = server.receive_code(EMAIL).await;
    let body = server.verify_code(EMAIL, &code).await.assert_status(200);
    let token = body["token"].as_str().unwrap();
    let player = TestClient { token: Some(token.to_owned()), ..server.anonymous.clone() };
    server.verify_code(EMAIL, &code).await.assert_status(401);
    player.open_event_stream().await;
    assert_eq!(send_private_values(&player).await, [200, 422, 422, 204]);
    proxy.disconnect_clients();
    server.wait_for_log("event listener lost its database connection").await;
    assert_eq!(send_private_values(&player).await, [503; 4]);

    let log = server.read_log();
    for secret in [token, PUSH_TOKEN, EMAIL, &LAT.to_string(), &LNG.to_string()] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
    // A six-digit fraction of a timestamp or a duration may equal the code.
    let mut words = log.split(|character: char| !character.is_alphanumeric() && character != '.');
    assert!(!words.any(|word| word.trim_end_matches('.') == code), "the log contains the code");
    app.assert_invariants().await;
}
