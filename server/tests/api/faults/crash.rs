//! SIGKILL between a charge and its record.

use serde_json::{Value, json};

use crate::support::{ReleaseServer, TestApp, TestClient, pluck_items};

/// Returns the player and the booking whose payment the killed server left `started`.
async fn kill_server_during_checkout(app: &TestApp) -> (TestClient, Value) {
    let club = app.create_club().await;
    let mut server = ReleaseServer::start(&app.database.url).await;
    let player = server.connect_user(&app.create_user("Maya").await);
    let booking = player.hold_court(club.court_ids[0], &app.get_future_start(), 60).await;
    let body = json!({ "targetType": "booking", "targetId": booking["id"] });
    let request = player.create_request(reqwest::Method::POST, "/checkout").json(&body);

    let receipts_lock = app.lock_receipts().await;
    let (response, ()) = tokio::join!(request.send(), async {
        app.wait_for_blocked_checkout().await;
        server.process.child.kill().await.unwrap();
    });
    receipts_lock.rollback().await.unwrap();

    assert!(response.is_err());
    assert_eq!(app.list_payment_statuses().await, json!(["started"]));
    (player, booking)
}

#[tokio::test]
async fn restarted_server_records_the_charge_once() {
    let app = TestApp::start_with_system_clock().await;
    let (player, booking) = kill_server_during_checkout(&app).await;

    let server = ReleaseServer::start(&app.database.url).await;
    app.wait_for_started_payments().await;

    let player = server.connect_user(&player);
    assert_eq!(player.reload_booking(&booking).await["status"], "confirmed");
    let receipt = player.check_out_booking(&booking, 0).await.assert_status(200);
    let receipts = player.get("/me/receipts").await.assert_status(200);
    assert_eq!(pluck_items(&receipts, "id"), [receipt["id"].clone()]);
    assert_eq!(app.list_payment_statuses().await, json!(["authorised"]));
    app.assert_invariants().await;
}

#[tokio::test]
async fn restarted_server_refunds_the_charge_if_the_hold_has_expired() {
    let app = TestApp::start_with_system_clock().await;
    let (player, booking) = kill_server_during_checkout(&app).await;
    let expire_hold = "WITH expired AS (UPDATE bookings SET expires_at = now())
        UPDATE court_allocations SET expires_at = now()";
    sqlx::query(expire_hold).execute(&app.state.pool).await.unwrap();

    let server = ReleaseServer::start(&app.database.url).await;
    app.wait_for_started_payments().await;

    assert_eq!(server.connect_user(&player).reload_booking(&booking).await["status"], "expired");
    assert_eq!(app.list_payment_statuses().await, json!(["refunded"]));
    app.assert_invariants().await;
}
