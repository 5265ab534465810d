//! The release binary in an empty directory, configured by environment variables alone.

use reqwest::Method;
use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::{
    OWNER_ROLE, RELEASE_BINARY, ReleaseServer, TestApp, TestDatabase, TestResponse, create_png,
};

const EMAIL: &str = "pat.lee@example.com";

/// Returns what the binary wrote to standard error before it failed.
async fn run_until_failure(variables: &[(&str, &str)]) -> String {
    let mut command = Command::new(RELEASE_BINARY);
    let output = command.env_clear().envs(variables.iter().copied()).output().await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn missing_variables_are_named() {
    let message = run_until_failure(&[]).await;

    for name in ["DATABASE_URL", "SMTP_URL", "MAIL_FROM"] {
        assert!(message.contains(name), "{message}");
    }
}

#[tokio::test]
async fn unreachable_database_is_named_without_its_password() {
    let socket = tokio::net::TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let address = socket.local_addr().unwrap();

    let message = run_until_failure(&[
        ("DATABASE_URL", &format!("postgres://dinkline:s3cret@{address}/dinkline")),
        ("SMTP_URL", &format!("smtp://{address}")),
        ("MAIL_FROM", "hello@example.com"),
    ])
    .await;

    assert!(message.contains("cannot connect to PostgreSQL at DATABASE_URL"), "{message}");
    assert!(!message.contains("s3cret"), "{message}");
}

#[tokio::test]
async fn non_superuser_owner_migrates_and_serves_a_sign_in() {
    let database = TestDatabase::create().await;

    let server = ReleaseServer::start(&database.transfer_ownership().await).await;

    server.verify_code(EMAIL, &server.receive_code(EMAIL).await).await.assert_status(200);
    assert_eq!(database.list_table_owners().await, [OWNER_ROLE]);
}

#[tokio::test]
async fn two_instances_can_migrate_one_database_at_once() {
    let database = TestDatabase::create().await;

    let (first, second) =
        tokio::join!(ReleaseServer::start(&database.url), ReleaseServer::start(&database.url));

    second.verify_code(EMAIL, &first.receive_code(EMAIL).await).await.assert_status(200);
}

#[tokio::test]
async fn photo_is_served_by_another_process_with_the_same_upload_directory() {
    let app = TestApp::start_with_system_clock().await;
    let upload_directory = TempDir::new().unwrap();
    let variables = [("UPLOAD_DIRECTORY", upload_directory.path().to_str().unwrap())];
    let first_server = ReleaseServer::start_with(&app.database.url, &variables).await;
    let second_server = ReleaseServer::start_with(&app.database.url, &variables).await;
    let mut club = app.create_club().await;
    club.staff = first_server.connect_user(&club.staff);

    let photo_url = club.upload_photo(create_png()).await;

    let photo = second_server.anonymous.download_file(&photo_url).await;
    assert_eq!(image::load_from_memory(&photo).unwrap().width(), 16);
}

#[tokio::test]
async fn development_routes_are_absent() {
    let database = TestDatabase::create().await;
    let server = ReleaseServer::start(&database.url).await;
    server.receive_code(EMAIL).await;

    let response = server.anonymous.get(&format!("/dev/sign-in-code?email={EMAIL}")).await;

    response.assert_error(404, "not_found");
}

/// Returns the statuses of two code requests from different forwarded addresses, when each client
/// IP address may send one.
async fn send_forwarded_requests(trusted_proxies: &[(&str, &str)]) -> Vec<u16> {
    let database = TestDatabase::create().await;
    let variables = [&[("SIGN_IN_REQUESTS_PER_IP", "1")], trusted_proxies].concat();
    let server = ReleaseServer::start_with(&database.url, &variables).await;
    let mut statuses = Vec::new();
    for number in 1..=2 {
        let request = (server.anonymous.create_request(Method::POST, "/auth/code"))
            .header("x-forwarded-for", format!("203.0.113.{number}"))
            .json(&json!({ "email": format!("{number}@example.com") }));
        statuses.push(TestResponse::receive(request).await.status);
    }
    statuses
}

#[tokio::test]
async fn forwarding_header_is_ignored_by_default() {
    assert_eq!(send_forwarded_requests(&[]).await, [204, 429]);
}

#[tokio::test]
async fn forwarding_header_is_ignored_from_a_peer_outside_trusted_proxies() {
    assert_eq!(send_forwarded_requests(&[("TRUSTED_PROXIES", "10.0.0.0/8")]).await, [204, 429]);
}

#[tokio::test]
async fn trusted_proxies_accepts_networks_and_addresses() {
    let variables = [("TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")];

    assert_eq!(send_forwarded_requests(&variables).await, [204, 204]);
}
