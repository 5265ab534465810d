//! The release mailer against SMTP servers on loopback.

use dinkline_dev::smtp_server::LoopbackSmtpServer;
use dinkline_server::mail::SmtpMailer;
use futures_util::future::join_all;
use tokio::net::TcpListener;

use crate::support::TestApp;

const EMAIL: &str = "pat.lee@example.com";

async fn start_with_smtp_server() -> (TestApp, LoopbackSmtpServer) {
    let smtp_server = LoopbackSmtpServer::start().await.unwrap();
    (TestApp::start_with_smtp(&smtp_server.url).await, smtp_server)
}

/// The listener accepts connections and never answers.
async fn start_with_smtp_listener() -> (TestApp, TcpListener) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    (TestApp::start_with_smtp(&url).await, listener)
}

#[tokio::test]
async fn code_sent_over_smtp_signs_in() {
    let (app, smtp_server) = start_with_smtp_server().await;

    app.request_code(EMAIL).await.assert_status(204);

    let code = smtp_server.find_last_sign_in_code(EMAIL).unwrap();
    let lines = &smtp_server.list_transcripts(EMAIL)[0];
    assert!(lines.contains(&format!("Your Dinkline sign-in code is {code}")), "{lines:?}");
    app.verify_code(EMAIL, &code).await.assert_status(200);
}

#[tokio::test]
async fn line_break_in_a_title_adds_no_header() {
    let (app, smtp_server) = start_with_smtp_server().await;
    let player = app.create_user("Maya").await;
    app.create_notifications(&player, &["Ladder\r\nBcc: other@example.com"]).await;

    app.run_jobs().await;

    let lines = &smtp_server.list_transcripts(&player.email)[0];
    assert!(!lines.iter().any(|line| line.starts_with("Bcc:")), "{lines:?}");
}

/// On a connection reused after a timeout, the late reply would answer the next email's command.
#[tokio::test]
async fn each_email_opens_a_new_connection() {
    let (app, smtp_server) = start_with_smtp_server().await;
    app.request_code("first@example.com").await.assert_status(204);

    app.request_code(EMAIL).await.assert_status(204);

    let lines = &smtp_server.list_transcripts(EMAIL)[0];
    assert!(lines[0].starts_with("EHLO"), "{lines:?}");
}

#[tokio::test]
async fn unresponsive_smtp_server_returns_503() {
    let (app, _listener) = start_with_smtp_listener().await;

    let error = app.request_code(EMAIL).await.assert_error(503, "unavailable");

    assert_eq!(error["message"], "SMTP server is unavailable");
}

#[tokio::test]
async fn sending_holds_no_pooled_connection() {
    let (app, listener) = start_with_smtp_listener().await;
    let request_count = app.state.pool.options().get_max_connections();
    let emails: Vec<_> = (0..request_count).map(|index| format!("{index}@example.com")).collect();

    let check_health_while_sending = async {
        let mut sockets = Vec::new();
        for _ in &emails {
            sockets.push(listener.accept().await.unwrap());
        }
        app.anonymous.get("/health").await
    };
    let response = tokio::select! {
        response = check_health_while_sending => response,
        _ = join_all(emails.iter().map(|email| app.request_code(email))) => panic!("no send was pending"),
    };

    response.assert_status(200);
}

#[test]
fn remote_smtp_url_without_tls_is_rejected() {
    let error = SmtpMailer::new("smtp://mail.invalid", EMAIL.parse().unwrap()).err().unwrap();

    assert!(error.to_string().starts_with("SMTP_URL must use smtps://"), "{error}");
}
