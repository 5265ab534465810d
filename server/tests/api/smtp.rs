//! The release mailer against SMTP servers on loopback.

use std::sync::Arc;

use dinkline_server::mail::SmtpMailer;
use futures_util::future::join_all;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;

use crate::support::TestApp;

const EMAIL: &str = "pat.lee@example.com";
const SENDER: &str = "Dinkline <hello@example.com>";

async fn start_with_smtp_listener() -> (TestApp, TcpListener) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let mailer = SmtpMailer::new(&url, SENDER.parse().unwrap()).unwrap();
    (TestApp::start_with(|services, _| services.mailer = Arc::new(mailer)).await, listener)
}

/// Accepts one message and returns every line that the client sent.
async fn receive_message(listener: &TcpListener) -> Vec<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript: Vec<String> = Vec::new();
    writer.write_all(b"220 localhost\r\n").await.unwrap();
    while transcript.last().is_none_or(|line| line != ".") {
        let is_content = transcript.iter().any(|line| line == "DATA");
        let line = lines.next_line().await.unwrap().unwrap();
        let reply = match line.as_str() {
            "DATA" => "354 Continue\r\n",
            content if is_content && content != "." => "",
            _ => "250 OK\r\n",
        };
        writer.write_all(reply.as_bytes()).await.unwrap();
        transcript.push(line);
    }
    transcript
}

#[tokio::test]
async fn code_sent_over_smtp_signs_in() {
    let (app, listener) = start_with_smtp_listener().await;

    let (response, lines) = tokio::join!(app.request_code(EMAIL), receive_message(&listener));

    response.assert_status(204);
    let code = &lines.iter().find_map(|line| line.strip_prefix("Subject: ")).unwrap()[..6];
    assert!(lines.contains(&format!("RCPT TO:<{EMAIL}>")), "{lines:?}");
    assert!(lines.contains(&format!("Your Dinkline sign-in code is {code}")), "{lines:?}");
    app.verify_code(EMAIL, code).await.assert_status(200);
}

#[tokio::test]
async fn line_break_in_a_title_adds_no_header() {
    let (app, listener) = start_with_smtp_listener().await;
    let player = app.create_user("Maya").await;
    app.create_notifications(&player, &["Ladder\r\nBcc: other@example.com"]).await;

    let ((), lines) = tokio::join!(app.run_jobs(), receive_message(&listener));

    assert!(!lines.iter().any(|line| line.starts_with("Bcc:")), "{lines:?}");
}

#[tokio::test]
async fn silent_smtp_server_returns_503() {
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
    let error = SmtpMailer::new("smtp://mail.invalid", SENDER.parse().unwrap()).err().unwrap();

    assert!(error.to_string().starts_with("SMTP_URL must use smtps://"), "{error}");
}
