use futures_util::future::join_all;
use jiff::SignedDuration;
use reqwest::Method;
use serde_json::json;

use crate::support::{RESEND_INTERVAL, TestApp, TestResponse};

const EMAIL: &str = "pat.lee@example.com";
const LOCK_DURATION: SignedDuration = SignedDuration::from_mins(10);

async fn start_behind_proxy(requests_per_ip: u32) -> TestApp {
    TestApp::start_with(|_, settings| {
        settings.trusted_proxies = vec!["127.0.0.1/32".parse().unwrap()];
        settings.sign_in_requests_per_ip = requests_per_ip;
    })
    .await
}

async fn send_forwarded_guess(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app.anonymous.create_request(Method::POST, "/auth/verify");
    let body = json!({ "email": EMAIL, "code": "0" });
    TestResponse::receive(request.header("x-forwarded-for", forwarded_for).json(&body)).await
}

async fn send_30_wrong_codes(app: &TestApp) {
    for _ in 0..6 {
        app.send_wrong_codes(EMAIL, 5).await;
        app.advance_time(LOCK_DURATION);
    }
}

#[tokio::test]
async fn five_wrong_codes_lock_out_the_right_one() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    app.send_wrong_codes(EMAIL, 5).await;

    let response = app.verify_code(EMAIL, &code).await;

    assert_eq!(response.headers["retry-after"], "600");
    response.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn wrong_code_reports_the_attempts_left() {
    let app = TestApp::start().await;
    app.send_wrong_codes(EMAIL, 2).await;

    let error = app.verify_code(EMAIL, "0").await.assert_status(401);

    assert_eq!(error["details"]["attemptsLeft"], 2);
}

#[tokio::test]
async fn lock_counts_every_spelling_of_the_address() {
    let app = TestApp::start().await;
    app.send_wrong_codes("Pat.Lee@Example.com ", 3).await;
    app.send_wrong_codes(EMAIL, 2).await;

    app.verify_code(EMAIL, "0").await.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn resend_does_not_reset_the_wrong_code_count() {
    let app = TestApp::start().await;
    app.send_wrong_codes(EMAIL, 4).await;
    app.advance_time(SignedDuration::from_mins(11));
    let code = app.receive_code(EMAIL).await;
    app.send_wrong_codes(EMAIL, 1).await;

    app.verify_code(EMAIL, &code).await.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn successful_sign_in_resets_the_wrong_code_count() {
    let app = TestApp::start().await;
    app.send_wrong_codes(EMAIL, 4).await;
    app.sign_in(EMAIL).await;

    let error = app.verify_code(EMAIL, "0").await.assert_status(401);

    assert_eq!(error["details"]["attemptsLeft"], 4);
}

#[tokio::test]
async fn locked_address_receives_no_code() {
    let app = TestApp::start().await;
    app.send_wrong_codes(EMAIL, 5).await;

    app.request_code(EMAIL).await.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn lock_ends_after_10_minutes_despite_further_guesses() {
    let app = TestApp::start().await;
    app.send_wrong_codes(EMAIL, 5).await;
    app.advance_time(LOCK_DURATION - SignedDuration::from_secs(1));
    app.verify_code(EMAIL, "0").await.assert_status(429);

    app.advance_time(SignedDuration::from_secs(1));

    app.verify_code(EMAIL, &app.receive_code(EMAIL).await).await.assert_status(200);
}

#[tokio::test]
async fn lock_keeps_existing_tokens() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    app.send_wrong_codes(&player.email, 5).await;

    player.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn concurrent_guesses_on_two_instances_get_five_attempts() {
    let app = TestApp::start().await;
    let instances = [&app, &app.start_second_instance().await];
    app.receive_code(EMAIL).await;

    let guesses = instances.iter().cycle().take(40).map(|app| app.verify_code(EMAIL, "0"));
    let responses = join_all(guesses).await;

    let count_status = |status| responses.iter().filter(|item| item.status == status).count();
    assert_eq!((count_status(401), count_status(429)), (5, 35));
}

#[tokio::test]
async fn second_code_within_30_seconds_returns_429() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;
    app.advance_time(SignedDuration::from_secs(29));

    let error = app.request_code(EMAIL).await.assert_error(429, "rate_limited");

    assert_eq!(error["details"]["retryAfterSeconds"], 1);
}

#[tokio::test]
async fn eleventh_code_within_an_hour_returns_429() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        app.receive_code(EMAIL).await;
        app.advance_time(RESEND_INTERVAL);
    }

    let error = app.request_code(EMAIL).await.assert_error(429, "rate_limited");

    assert_eq!(error["details"]["retryAfterSeconds"], 3300);
}

#[tokio::test]
async fn failed_email_allows_an_immediate_retry() {
    let app = TestApp::start().await;
    app.fakes.mailer.set_unavailable(true);
    app.request_code(EMAIL).await.assert_error(503, "unavailable");

    app.fakes.mailer.set_unavailable(false);

    app.request_code(EMAIL).await.assert_status(204);
}

#[tokio::test]
async fn thirty_wrong_codes_from_one_ip_lock_it_for_the_day() {
    let app = TestApp::start().await;
    send_30_wrong_codes(&app).await;

    let error = app.verify_code(EMAIL, "0").await.assert_error(429, "sign_in_locked");

    assert_eq!(error["details"]["retryAfterSeconds"], 23 * 3600);
}

#[tokio::test]
async fn daily_lock_does_not_affect_another_ip() {
    let app = start_behind_proxy(0).await;
    send_30_wrong_codes(&app).await;

    send_forwarded_guess(&app, "203.0.113.9").await.assert_error(401, "invalid_code");
}

#[tokio::test]
async fn ip_limit_spans_addresses() {
    let app = TestApp::start_with(|_, settings| settings.sign_in_requests_per_ip = 2).await;
    app.receive_code("first@example.com").await;
    app.receive_code("second@example.com").await;

    app.request_code("third@example.com").await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_header_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_with(|_, settings| settings.sign_in_requests_per_ip = 1).await;
    send_forwarded_guess(&app, "203.0.113.1").await.assert_status(401);

    send_forwarded_guess(&app, "203.0.113.2").await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = start_behind_proxy(1).await;
    send_forwarded_guess(&app, "203.0.113.1").await.assert_status(401);

    send_forwarded_guess(&app, "203.0.113.1").await.assert_status(429);
    send_forwarded_guess(&app, "203.0.113.2").await.assert_status(401);
}
