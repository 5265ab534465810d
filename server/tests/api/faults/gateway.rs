//! A payment gateway that is slow or fails.

use dinkline_dev::payment_gateway::GatewayBehaviour;
use jiff::SignedDuration;
use serde_json::json;

use crate::support::{BOOKING_START, FAILING_REFUNDS, TestApp, wait_until};

/// Longer than a checkout waits for its outcome, and shorter than the gateway timeout.
const SLOW_GATEWAY: GatewayBehaviour =
    GatewayBehaviour { delay_ms: Some(12_000), refused_amount: None, refunds_fail: false };

#[tokio::test]
async fn slow_charge_reports_progress_and_a_retry_returns_its_receipt() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    app.fakes.payment_gateway.set_behaviour(SLOW_GATEWAY);

    player.check_out_booking(&booking, 0).await.assert_error(409, "payment_in_progress");
    let receipt = player.check_out_booking(&booking, 0).await.assert_status(200);

    assert_eq!(receipt["status"], "paid");
    assert_eq!(app.fakes.payment_gateway.get_calls().charges.len(), 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn slow_charge_is_recorded_after_the_client_disconnects() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    let gateway = &app.fakes.payment_gateway;
    gateway.set_behaviour(SLOW_GATEWAY);

    tokio::select! {
        _ = player.check_out_booking(&booking, 0) => panic!("the checkout ended before the charge"),
        () = wait_until("the charge starts", async || !gateway.get_calls().charges.is_empty()) => {}
    }
    wait_until("the charge ends", async || app.state.tasks.is_empty()).await;

    assert_eq!(player.reload_booking(&booking).await["status"], "confirmed");
    app.assert_invariants().await;
}

#[tokio::test]
async fn slow_refund_does_not_delay_the_cancellation() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.fakes.payment_gateway.set_behaviour(SLOW_GATEWAY);

    player.cancel_booking(&booking).await.assert_status(200);

    assert_eq!(app.count_table_rows("refund_outbox").await, 1);
    wait_until("the refund is sent", async || app.count_table_rows("refund_outbox").await == 0)
        .await;
    assert_eq!(app.count_refunds(), 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn refund_that_fails_for_a_day_is_sent_once_afterwards() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.fakes.payment_gateway.set_behaviour(FAILING_REFUNDS);
    player.cancel_booking(&booking).await.assert_status(200);

    for hour in 0..26 {
        if hour == 24 {
            app.fakes.payment_gateway.set_behaviour(GatewayBehaviour::default());
        }
        app.advance_time(SignedDuration::from_hours(1));
        app.run_jobs().await;
    }

    assert_eq!(app.count_refunds(), 1);
    assert_eq!(app.list_payment_statuses().await, json!(["refunded"]));
    app.assert_invariants().await;
}
