use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{RESEND_INTERVAL, TestApp};

const EMAIL: &str = "pat.lee@example.com";

#[tokio::test]
async fn first_sign_in_creates_an_account_without_a_profile() {
    let app = TestApp::start().await;

    let profile = app.sign_in(EMAIL).await.get("/me").await.assert_status(200);

    assert_eq!(profile["email"], EMAIL);
    assert_eq!((&profile["displayName"], &profile["skill"]), (&Value::Null, &Value::Null));
}

#[tokio::test]
async fn sign_in_returns_the_existing_account() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let code = app.receive_code(&player.email).await;

    let body = app.verify_code(&player.email, &code).await.assert_status(200);

    assert_eq!(body["user"]["id"], json!(player.id));
    assert_eq!(body["user"]["displayName"], "Maya");
}

#[tokio::test]
async fn email_ignores_case_and_surrounding_spaces() {
    let app = TestApp::start().await;
    let code = app.receive_code("Pat.Lee@Example.com ").await;

    let body = app.verify_code(EMAIL, &code).await.assert_status(200);

    assert_eq!(body["user"]["email"], EMAIL);
}

#[tokio::test]
async fn malformed_email_returns_422() {
    let app = TestApp::start().await;
    let oversized = format!("{}@example.com", "a".repeat(300));

    for email in ["", "pat", "pat@example", "p t@example.com", "a\0@example.com", &oversized] {
        app.request_code(email).await.assert_invalid_field("email");
    }
}

#[tokio::test]
async fn code_may_contain_spaces() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &format!("{} {}", &code[..3], &code[3..])).await.assert_status(200);
}

#[tokio::test]
async fn code_is_compared_as_text_not_as_a_number() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &format!("0{code}")).await.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn code_works_after_a_wrong_guess() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.send_wrong_codes(EMAIL, 1).await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[tokio::test]
async fn code_works_once_under_concurrent_use() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 401, 401, 401]);
}

#[tokio::test]
async fn code_works_only_for_its_address() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.verify_code("other@example.com", &code).await.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.advance_time(SignedDuration::from_mins(10));

    app.verify_code(EMAIL, &code).await.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn new_code_invalidates_the_previous_one() {
    let app = TestApp::start().await;
    let previous_code = app.receive_code(EMAIL).await;
    app.advance_time(RESEND_INTERVAL);

    app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &previous_code).await.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn code_is_stored_as_an_argon2_hash() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;

    let query = sqlx::query_scalar("SELECT code_hash FROM sign_in_codes");
    let hash: String = query.fetch_one(&app.state.pool).await.unwrap();

    assert!(hash.starts_with("$argon2id$v=19$m=47104,t=1,p=1$"), "{hash}");
}

#[tokio::test]
async fn wrong_code_response_does_not_reveal_an_account() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let with_account = app.verify_code(&player.email, "0").await.assert_status(401);
    let without_account = app.verify_code(EMAIL, "0").await.assert_status(401);

    assert_eq!(with_account, without_account);
}

#[tokio::test]
async fn sign_out_revokes_only_the_callers_token() {
    let app = TestApp::start().await;
    let first_client = app.create_user("Maya").await;
    let second_client = app.sign_in(&first_client.email).await;

    first_client.post("/auth/sign-out", json!({})).await.assert_status(204);

    first_client.get("/me").await.assert_error(401, "unauthenticated");
    second_client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn jobs_delete_expired_codes_tokens_and_counters() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;
    app.receive_code("other@example.com").await;
    app.advance_time(SignedDuration::from_hours(90 * 24));

    app.run_jobs().await;

    for table in ["sign_in_codes", "auth_tokens", "rate_limits"] {
        assert_eq!(app.count_table_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn jobs_keep_a_valid_code() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.advance_time(SignedDuration::from_secs(599));

    app.run_jobs().await;

    app.verify_code(EMAIL, &code).await.assert_status(200);
}
