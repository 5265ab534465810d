//! SIGTERM while the release server has work in progress.

use futures_util::future::join_all;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use crate::support::{ReleaseServer, TestApp};

#[tokio::test]
async fn sigterm_ends_open_streams_and_exits_with_success() {
    let app = TestApp::start_with_system_clock().await;
    let mut server = ReleaseServer::start(&app.database.url).await;
    let player = server.connect_user(&app.create_user("Maya").await);
    let streams = join_all((0..20).map(|_| player.open_event_stream())).await;

    server.send_sigterm().await;

    join_all(streams.into_iter().map(|stream| stream.read_to_end())).await;
    assert!(server.wait_for_exit().await.success());
    app.assert_invariants().await;
}

#[tokio::test]
async fn sigterm_lets_a_checkout_finish() {
    let app = TestApp::start_with_system_clock().await;
    let club = app.create_club().await;
    let mut server = ReleaseServer::start(&app.database.url).await;
    let player = server.connect_user(&app.create_user("Maya").await);
    let booking = player.hold_court(club.court_ids[0], &app.get_future_start(), 60).await;
    let receipts_lock = app.lock_receipts().await;

    let (response, ()) = tokio::join!(player.check_out_booking(&booking, 0), async {
        app.wait_for_blocked_checkout().await;
        server.send_sigterm().await;
        server.wait_for_log("shutting down").await;
        receipts_lock.rollback().await.unwrap();
    });

    assert_eq!(response.assert_status(200)["status"], "due");
    assert!(server.wait_for_exit().await.success());
    app.assert_invariants().await;
}

#[tokio::test]
async fn incomplete_request_does_not_prevent_the_exit() {
    let app = TestApp::start_with_system_clock().await;
    let mut server = ReleaseServer::start(&app.database.url).await;
    let address = server.process.base_url.trim_start_matches("http://");
    let mut connection = TcpStream::connect(address).await.unwrap();
    connection.write_all(b"GET /health HTTP/1.1\r\n").await.unwrap();
    // Connections are accepted in order, so the first one is being read after this response.
    server.anonymous.get("/health").await.assert_status(200);

    server.send_sigterm().await;

    assert!(server.wait_for_exit().await.success());
    app.assert_invariants().await;
}
