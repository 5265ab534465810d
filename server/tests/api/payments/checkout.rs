use jiff::SignedDuration;
use serde_json::{Value, json};

use super::fixture::{PaymentFixture, select_fields};
use crate::support::{BOOKING_START, TestApp, create_daily_hours};

#[tokio::test]
async fn quote_has_the_price_the_expiry_and_the_deadline() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;

    let quote = fixture.get_quote(&booking).await;

    assert_eq!(quote["fullPrice"], json!({ "discount": 0, "total": 2000, "earnedPoints": 20 }));
    assert_eq!(quote["expiresAt"], "2027-06-01T07:10:00-05:00");
    assert_eq!(quote["cancelDeadline"], "2027-06-02T10:00:00-05:00");
    assert_eq!(quote["cancellable"], true);
}

#[tokio::test]
async fn quote_inside_the_deadline_is_not_cancellable() {
    let fixture = PaymentFixture::start().await;
    let start = "2027-06-01T18:00:00-05:00";
    let booking = fixture.player.hold_court(fixture.club.court_ids[0], start, 60).await;

    assert_eq!(fixture.get_quote(&booking).await["cancellable"], false);
}

#[tokio::test]
async fn immediate_gateway_confirms_the_booking_and_credits_points() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;

    let receipt = fixture.player.check_out_booking(&booking, 0).await.assert_status(200);

    assert_eq!(receipt["status"], "paid");
    assert_eq!(receipt["lines"], json!([{ "description": "Court, 2 × 30 min", "amount": 2000 }]));
    assert_eq!(fixture.list_charged_amounts(), [2000]);
    assert_eq!(fixture.player.reload_booking(&booking).await["status"], "confirmed");
    assert_eq!(fixture.get_balance(&fixture.player).await, 20);
}

#[tokio::test]
async fn pay_at_club_gateway_confirms_the_booking_and_leaves_the_amount_due() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    let booking = fixture.hold_one_hour_booking().await;

    let receipt = fixture.player.check_out_booking(&booking, 0).await.assert_status(200);

    assert_eq!(receipt["status"], "due");
    assert_eq!(fixture.player.reload_booking(&booking).await["status"], "confirmed");
    assert_eq!(fixture.get_balance(&fixture.player).await, 0);
}

#[tokio::test]
async fn checkout_joins_the_club() {
    let fixture = PaymentFixture::start().await;

    fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    let clubs = fixture.player.get("/me/clubs").await.assert_status(200);
    assert_eq!(select_fields(&clubs["items"], &["id"]), json!([[fixture.club.id]]));
}

#[tokio::test]
async fn free_booking_gets_a_receipt_without_a_charge() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.slot_price = 0).await;
    let fixture = PaymentFixture::create_with_club(app, club).await;

    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    assert_eq!((&receipt["total"], &receipt["status"]), (&json!(0), &json!("paid")));
    assert_eq!(fixture.list_charged_amounts(), [0_i64; 0]);
}

#[tokio::test]
async fn free_booking_is_not_due_at_the_club() {
    let app = TestApp::start_with_pay_at_club().await;
    let club = app.create_club_with(|club| club.slot_price = 0).await;
    let fixture = PaymentFixture::create_with_club(app, club).await;

    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    assert_eq!(receipt["settlement"], "collected");
}

#[tokio::test]
async fn refused_payment_leaves_the_booking_pending() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.refuse_amount(Some(2000));

    fixture.player.check_out_booking(&booking, 0).await.assert_error(402, "payment_refused");

    let quote = fixture.get_quote(&booking).await;
    assert_eq!((&quote["state"], &quote["paymentStatus"]), (&json!("held"), &json!("refused")));
    assert_eq!(quote["receiptId"], Value::Null);
}

#[tokio::test]
async fn retry_after_a_refusal_confirms_the_booking() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.refuse_amount(Some(2000));
    fixture.player.check_out_booking(&booking, 0).await.assert_status(402);
    fixture.refuse_amount(None);

    let receipt = fixture.player.check_out_booking(&booking, 0).await.assert_status(200);

    let quote = fixture.get_quote(&booking).await;
    assert_eq!((&quote["state"], &quote["receiptId"]), (&json!("confirmed"), &receipt["id"]));
}

#[tokio::test]
async fn checkout_at_the_expiry_returns_409_without_a_charge() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.app.advance_time(SignedDuration::from_mins(10));

    fixture.player.check_out_booking(&booking, 0).await.assert_error(409, "hold_expired");

    assert_eq!(fixture.list_charged_amounts(), [0_i64; 0]);
}

#[tokio::test]
async fn checkout_of_a_replaced_hold_returns_409() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.player.hold_court(fixture.club.court_ids[1], BOOKING_START, 60).await;

    fixture.player.check_out_booking(&booking, 0).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn checkout_returns_403_once_booking_is_switched_off() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.club.change_settings(json!({ "features": { "booking": false } })).await;

    fixture.player.check_out_booking(&booking, 0).await.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn repeated_checkout_returns_the_same_receipt() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    let receipt = fixture.player.check_out_booking(&booking, 0).await.assert_status(200);

    let repeated = fixture.player.check_out_booking(&booking, 0).await.assert_status(200);

    assert_eq!(repeated, receipt);
    assert_eq!(fixture.list_charged_amounts(), [2000]);
}

#[tokio::test]
async fn concurrent_checkouts_on_two_instances_charge_once() {
    let fixture = PaymentFixture::start().await;
    let second_app = fixture.app.start_second_instance().await;
    let clients = [fixture.player.clone(), second_app.connect_user(&fixture.player)];
    let booking = fixture.hold_one_hour_booking().await;

    let requests =
        clients.iter().cycle().take(8).map(|client| client.check_out_booking(&booking, 0));
    let responses = fixture.app.race_writes("payments", requests).await;

    let mut receipts: Vec<_> =
        responses.into_iter().map(|response| response.assert_status(200)).collect();
    receipts.dedup();
    assert_eq!(receipts.len(), 1);
    assert_eq!(fixture.list_charged_amounts(), [2000]);
    assert_eq!(fixture.get_balance(&fixture.player).await, 20);
}

#[tokio::test]
async fn quote_has_the_same_address_as_the_booking() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;

    let quote = fixture.get_quote(&booking).await;

    assert_eq!(quote["clubAddress"], booking["clubAddress"]);
}

#[tokio::test]
async fn quote_after_midnight_has_the_previous_opening_date() {
    let app = TestApp::start().await;
    let hours = create_daily_hours("18:00", "02:00");
    let club = app.create_club_with(|club| club.opening_hours = hours).await;
    let fixture = PaymentFixture::create_with_club(app, club).await;
    let start = "2027-06-03T00:30:00-05:00";
    let booking = fixture.player.hold_court(fixture.club.court_ids[0], start, 60).await;

    let quote = fixture.get_quote(&booking).await;

    assert_eq!(quote["openingDate"], "2027-06-02");
}
