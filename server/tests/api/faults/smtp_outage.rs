//! The email outbox and sign-in, with the release mailer, while the SMTP server is down or slow.

use dinkline_dev::smtp_server::LoopbackSmtpServer;
use jiff::SignedDuration;
use tokio::net::{TcpListener, TcpSocket};

use crate::support::{BOOKING_START, TestApp, TestClient};

/// The socket refuses connections until it listens, and keeps its port meanwhile.
async fn start_with_refusing_smtp() -> (TestApp, TcpSocket) {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    (TestApp::start_with_smtp(&format!("smtp://{}", socket.local_addr().unwrap())).await, socket)
}

/// Has staff close a court that the returned player has booked, which enqueues one email.
async fn enqueue_closure_email(app: &TestApp) -> TestClient {
    let (club, player) = (app.create_club().await, app.create_user("Maya").await);
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    club.request_closure(&club.court_ids, "10:00", "11:00", true).await.assert_status(201);
    player
}

/// Runs the jobs at two later times, so that a duplicate email would be sent.
async fn run_retries(app: &TestApp) {
    for _ in 0..2 {
        app.advance_time(SignedDuration::from_mins(10));
        app.run_jobs().await;
    }
}

#[tokio::test]
async fn email_arrives_once_after_refused_connections() {
    let (app, socket) = start_with_refusing_smtp().await;
    let player = enqueue_closure_email(&app).await;
    run_retries(&app).await;

    let smtp_server = LoopbackSmtpServer::start_on(socket.listen(16).unwrap()).unwrap();
    run_retries(&app).await;

    assert_eq!(smtp_server.list_transcripts(&player.email).len(), 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn email_arrives_once_after_a_timeout() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let app = TestApp::start_with_smtp(&format!("smtp://{}", listener.local_addr().unwrap())).await;
    let player = enqueue_closure_email(&app).await;
    app.run_jobs().await;
    assert_eq!(app.count_table_rows("email_outbox").await, 1);

    let smtp_server = LoopbackSmtpServer::start_on(listener).unwrap();
    run_retries(&app).await;

    assert_eq!(smtp_server.list_transcripts(&player.email).len(), 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn sign_in_returns_503_until_the_smtp_server_accepts_connections() {
    let (app, socket) = start_with_refusing_smtp().await;
    let email = "pat.lee@example.com";
    app.request_code(email).await.assert_error(503, "unavailable");

    let smtp_server = LoopbackSmtpServer::start_on(socket.listen(16).unwrap()).unwrap();
    app.request_code(email).await.assert_status(204);

    let code = smtp_server.find_last_sign_in_code(email).unwrap();
    app.verify_code(email, &code).await.assert_status(200);
    app.assert_invariants().await;
}
