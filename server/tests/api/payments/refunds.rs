use dinkline_dev::payment_gateway::GatewayBehaviour;
use jiff::SignedDuration;
use serde_json::{Value, json};

use super::fixture::PaymentFixture;
use crate::support::{FAILING_REFUNDS, TestApp};

/// The deadline is 2027-06-11T15:00:00Z.
async fn book_june_12(fixture: &PaymentFixture) -> Value {
    fixture.player.book_court(fixture.club.court_ids[0], "2027-06-12T10:00:00-05:00", 60).await
}

#[tokio::test]
async fn cancellation_refunds_the_charge_and_keeps_the_receipt_lines() {
    let fixture = PaymentFixture::start().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    fixture.cancel_purchase(&receipt).await.assert_status(200);

    let refunded = fixture.reload_receipt(&receipt).await;
    assert_eq!(refunded["status"], "refunded");
    assert_eq!(refunded["refundedAt"], "2027-06-01T07:00:00-05:00");
    assert_eq!(refunded["lines"], receipt["lines"]);
    assert_eq!(fixture.app.count_refunds(), 1);
}

#[tokio::test]
async fn cancellation_at_the_deadline_refunds() {
    let fixture = PaymentFixture::start().await;
    let booking = book_june_12(&fixture).await;
    fixture.app.set_time("2027-06-11T15:00:00Z");

    fixture.player.cancel_booking(&booking).await.assert_status(200);

    assert_eq!(fixture.app.count_refunds(), 1);
}

#[tokio::test]
async fn cancellation_one_second_after_the_deadline_refunds_nothing() {
    let fixture = PaymentFixture::start().await;
    let booking = book_june_12(&fixture).await;
    fixture.app.set_time("2027-06-11T15:00:01Z");

    fixture.player.cancel_booking(&booking).await.assert_error(409, "cancel_deadline_passed");

    assert_eq!(fixture.app.count_refunds(), 0);
}

#[tokio::test]
async fn quoted_deadline_counts_elapsed_hours_across_a_clock_change() {
    let app = TestApp::start().await;
    app.set_time("2027-03-10T12:00:00Z");
    let fixture = PaymentFixture::create(app).await;
    let start = "2027-03-14T10:00:00-05:00";
    let booking = fixture.player.hold_court(fixture.club.court_ids[0], start, 60).await;

    assert_eq!(fixture.get_quote(&booking).await["cancelDeadline"], "2027-03-13T09:00:00-06:00");
}

#[tokio::test]
async fn refund_reverses_earned_points_and_restores_redeemed_points() {
    let fixture = PaymentFixture::start().await;
    fixture.grant_points(&fixture.player, 500).await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 200).await;

    fixture.cancel_purchase(&receipt).await.assert_status(200);

    assert_eq!(fixture.get_balance(&fixture.player).await, 500);
}

#[tokio::test]
async fn reversal_of_spent_points_leaves_a_negative_balance_that_blocks_redemption() {
    let fixture = PaymentFixture::start().await;
    let earning_receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    fixture.purchase_one_hour_booking(&fixture.player, 1, 20).await;

    fixture.cancel_purchase(&earning_receipt).await.assert_status(200);

    assert_eq!(fixture.get_balance(&fixture.player).await, -1);
    let response =
        fixture.player.check_out_booking(&fixture.hold_one_hour_booking().await, 1).await;
    assert_eq!(response.assert_error(422, "redemption_over_limit")["details"]["max"], 0);
}

#[tokio::test]
async fn concurrent_cancellations_refund_once() {
    let fixture = PaymentFixture::start().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    let requests = (0..8).map(|_| fixture.cancel_purchase(&receipt));
    for response in fixture.app.race_writes("bookings", requests).await {
        response.assert_status(200);
    }

    assert_eq!(fixture.app.count_refunds(), 1);
    assert_eq!(fixture.get_balance(&fixture.player).await, 0);
}

#[tokio::test]
async fn failed_refund_is_retried_until_the_gateway_accepts_it() {
    let fixture = PaymentFixture::start().await;
    let gateway = &fixture.app.fakes.payment_gateway;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    gateway.set_behaviour(FAILING_REFUNDS);
    fixture.cancel_purchase(&receipt).await.assert_status(200);
    let mut refund_counts = Vec::new();

    for refunds_fail in [true, false, false] {
        gateway.set_behaviour(GatewayBehaviour { refunds_fail, ..Default::default() });
        fixture.app.advance_time(SignedDuration::from_mins(1));
        fixture.app.run_jobs().await;
        refund_counts.push(fixture.app.count_refunds());
    }

    assert_eq!(refund_counts, [0, 1, 1]);
}

#[tokio::test]
async fn refund_notification_names_the_amount_and_the_points() {
    let fixture = PaymentFixture::start().await;
    fixture.grant_points(&fixture.player, 200).await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 200).await;

    fixture.cancel_purchase(&receipt).await.assert_status(200);

    let notifications = fixture.player.get("/me/notifications").await.assert_status(200);
    assert_eq!(
        notifications["items"][0]["body"],
        "Court 1 at Riverside, Thu, Jun 3 at 10:00 AM. $10.00 is on its way back to you. \
         The points you used are back in your balance."
    );
}

#[tokio::test]
async fn refund_of_an_uncollected_payment_voids_the_debt_and_reverses_no_points() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    fixture.cancel_purchase(&receipt).await.assert_status(200);

    assert_eq!(fixture.reload_receipt(&receipt).await["settlement"], "voided");
    assert_eq!(fixture.get_balance(&fixture.player).await, 0);
    let totals = fixture.get_as_staff("desk/totals").await.assert_status(200);
    assert_eq!(totals, json!({ "dueAmount": 0, "owedAmount": 0 }));
}

#[tokio::test]
async fn refund_of_a_payment_collected_at_the_club_is_owed_to_the_player() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    fixture.settle_receipts("collect", &[&receipt]).await.assert_status(204);

    fixture.cancel_purchase(&receipt).await.assert_status(200);

    assert_eq!(fixture.get_balance(&fixture.player).await, 0);
    let totals = fixture.get_as_staff("desk/totals").await.assert_status(200);
    assert_eq!(totals, json!({ "dueAmount": 0, "owedAmount": 2000 }));
}
