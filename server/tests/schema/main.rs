//! Schemathesis against `openapi.json`. It needs `schemathesis` on `PATH`, so `cargo test` runs it
//! only when given `--test schema`.

#[path = "../api/support/mod.rs"]
#[expect(dead_code, unused_imports, reason = "the api tests use the rest of this module")]
mod support;

mod queue_requests;
mod valid_requests;

use std::collections::BTreeSet;
use std::time::Duration;

use support::{TestApp, TestClient, list_operations, load_document};
use tempfile::TempDir;
use tokio::process::Command;
use valid_requests::{ValidRequests, create_valid_requests};

const TEST_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/schema");
const DOCUMENT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
const DEFAULT_SEED: &str = "1";
const DEFAULT_MAX_EXAMPLES: &str = "10";
const EVENT_INTERVAL: Duration = Duration::from_millis(200);

/// Returns one line for each response: the operation ID and the status.
async fn run_schemathesis(app: &TestApp, valid_requests: &ValidRequests) -> String {
    let directory = TempDir::new().unwrap();
    let [requests_path, log_path] =
        ["requests.json", "responses.log"].map(|name| directory.path().join(name));
    std::fs::write(&requests_path, serde_json::to_vec(valid_requests).unwrap()).unwrap();
    let seed = std::env::var("SCHEMA_SEED").unwrap_or(DEFAULT_SEED.to_owned());
    let max_examples =
        std::env::var("SCHEMA_MAX_EXAMPLES").unwrap_or(DEFAULT_MAX_EXAMPLES.to_owned());

    let status = Command::new("schemathesis")
        .args(["--config-file", &format!("{TEST_DIRECTORY}/schemathesis.toml")])
        .args(["run", DOCUMENT_PATH, "--url", &app.anonymous.base_url])
        .args(["--seed", &seed, "--max-examples", &max_examples])
        .env("SCHEMATHESIS_HOOKS", format!("{TEST_DIRECTORY}/hooks.py"))
        .env("VALID_REQUESTS_PATH", &requests_path)
        .env("RESPONSE_LOG_PATH", &log_path)
        .env("PYTHONDONTWRITEBYTECODE", "1")
        .env("NO_PROXY", "127.0.0.1")
        .current_dir(directory.path())
        .kill_on_drop(true)
        .status()
        .await
        .expect("schemathesis must be on PATH: see docs/development.md");

    assert!(status.success(), "Schemathesis ended with {status} for SCHEMA_SEED={seed}");
    std::fs::read_to_string(log_path).unwrap()
}

/// Schemathesis reads `GET /events` until the first event, so this keeps sending one.
async fn send_events(app: &TestApp, user: &TestClient) -> ! {
    loop {
        app.create_notifications(user, &["A court is free"]).await;
        tokio::time::sleep(EVENT_INTERVAL).await;
    }
}

fn list_successful_operation_ids(response_log: &str) -> BTreeSet<&str> {
    let responses = response_log.lines().map(|line| line.split_once(' ').unwrap());
    responses.filter(|(_, status)| status.starts_with('2')).map(|(id, _)| id).collect()
}

#[tokio::test(flavor = "multi_thread")]
async fn generated_requests_get_no_server_error_and_no_response_outside_the_schema() {
    let (app, document) = (TestApp::start().await, load_document());
    let operations = list_operations(&document);
    let mut valid_requests = create_valid_requests(&app, &operations).await;
    let stream_user = app.create_user("Maya").await;
    valid_requests.get_mut("stream_events").unwrap().set_caller(&stream_user);

    let response_log = tokio::select! {
        response_log = run_schemathesis(&app, &valid_requests) => response_log,
        never = send_events(&app, &stream_user) => never,
    };

    let successful_ids = list_successful_operation_ids(&response_log);
    let mut failed_ids: Vec<_> = operations.iter().map(|operation| operation.get_id()).collect();
    failed_ids.retain(|id| !successful_ids.contains(id));
    assert!(failed_ids.is_empty(), "no 2xx from {failed_ids:?}: correct valid_requests.rs");
    app.assert_invariants().await;
}
