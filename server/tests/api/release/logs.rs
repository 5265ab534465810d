//! What the release binary writes to standard output.

use serde_json::{Value, json};

use crate::support::{DatabaseProxy, ReleaseServer, TestApp, TestClient, TestDatabase};

const EMAIL: &str = "pat.lee@example.com";
const PUSH_TOKEN: &str = "ExponentPushToken[x7Kq2mVb]";
const LAT: f64 = 41.878_113_6;
const LNG: f64 = -87.629_798_2;

#[tokio::test]
async fn request_is_logged_as_json_with_the_id_from_its_response() {
    let database = TestDatabase::create().await;
    let server = ReleaseServer::start(&database.url).await;

    let response = server.anonymous.get("/health").await;

    let request_id = response.headers["x-request-id"].to_str().unwrap();
    let log = server.read_log();
    let lines: Vec<Value> = log.lines().map(|line| serde_json::from_str(line).unwrap()).collect();
    let line = lines.iter().find(|line| line["span"]["request_id"] == request_id).unwrap();
    assert_eq!(line["span"]["path"], "/health");
    assert_eq!(line["fields"]["status"], 200);
}

/// Returns the statuses of a valid search, an invalid search and a push token update.
async fn send_private_values(player: &TestClient) -> [u16; 3] {
    [
        player.get(&format!("/clubs?lat={LAT}&lng={LNG}")).await.status,
        player.get(&format!("/clubs?lat={LNG}&lng={LAT}&limit=0")).await.status,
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
    assert_eq!(send_private_values(&player).await, [200, 422, 204]);
    proxy.disconnect_clients();
    server.wait_for_log("event listener lost its database connection").await;
    assert_eq!(send_private_values(&player).await, [503; 3]);

    let log = server.read_log();
    for secret in [token, PUSH_TOKEN, EMAIL, &LAT.to_string(), &LNG.to_string()] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
    // A six-digit fraction of a timestamp or a duration may equal the code.
    let mut words = log.split(|character: char| !character.is_alphanumeric() && character != '.');
    assert!(!words.any(|word| word.trim_end_matches('.') == code), "the log contains the code");
    app.assert_invariants().await;
}
