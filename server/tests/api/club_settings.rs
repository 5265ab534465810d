use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp};

fn create_price_rule(weekdays: Value, price: i64) -> Value {
    json!({ "weekdays": weekdays, "startTime": "10:30", "endTime": "12:00", "price": price })
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let mut expected = club.staff.get_club(&club).await;
    expected["cancelHours"] = json!(48);
    expected["features"]["coaching"] = json!(false);
    expected["rewardRule"]["redeemRate"] = json!(50);

    let response = club
        .patch_settings(json!({
            "cancelHours": 48,
            "features": { "coaching": false },
            "rewardRule": { "redeemRate": 50 },
        }))
        .await;

    assert_eq!(response.assert_status(200), expected);
}

#[tokio::test]
async fn disabling_open_play_disables_the_queue() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    let response = club.patch_settings(json!({ "features": { "openPlay": false } })).await;

    assert_eq!(response.assert_status(200)["features"]["queue"], false);
}

#[tokio::test]
async fn update_names_the_invalid_field_and_changes_nothing() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let expected = club.staff.get_club(&club).await;
    let cases = [
        (json!({ "currency": "JPY", "name": "" }), "name"),
        (json!({ "lat": 91 }), "lat"),
        (json!({ "cancelHours": -1 }), "cancelHours"),
        (json!({ "bookingWindowDays": 366 }), "bookingWindowDays"),
        (json!({ "maxActiveBookings": 0 }), "maxActiveBookings"),
        (json!({ "rewardRule": { "redeemRate": 0 } }), "rewardRule.redeemRate"),
        (json!({ "features": { "openPlay": false, "queue": true } }), "features.queue"),
        (json!({ "priceRules": [create_price_rule(json!([]), 1)] }), "priceRules[0].weekdays"),
        (json!({ "priceRules": [create_price_rule(json!([7]), 1)] }), "priceRules[0].weekdays"),
        (json!({ "priceRules": [create_price_rule(json!([1]), -1)] }), "priceRules[0].price"),
        (json!({ "priceRules": vec![create_price_rule(json!([1]), 1); 21] }), "priceRules"),
    ];

    for (body, expected_field) in cases {
        club.patch_settings(body).await.assert_invalid_field(expected_field);
    }

    assert_eq!(club.staff.get_club(&club).await, expected);
}

#[tokio::test]
async fn member_cannot_update_the_club() {
    let app = TestApp::start().await;
    let (club, member) = app.create_club_with_member().await;

    let response = member.patch(&format!("/clubs/{}", club.id), json!({ "slotPrice": 0 })).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn price_rule_prices_the_slots_that_it_covers() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let rules = json!({ "priceRules": [create_price_rule(json!([4]), 1400)] });
    club.patch_settings(rules).await.assert_status(200);
    let player = app.create_user("Maya").await;

    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    assert_eq!(booking["price"], 1000 + 1400);
}

#[tokio::test]
async fn lowest_hourly_price_includes_an_off_peak_rule() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    let response =
        club.patch_settings(json!({ "priceRules": [create_price_rule(json!([4]), 600)] })).await;

    assert_eq!(response.assert_status(200)["lowestHourlyPrice"], 1200);
}

#[tokio::test]
async fn new_settings_do_not_change_an_existing_booking() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Maya").await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    club.patch_settings(json!({ "slotPrice": 5000, "cancelHours": 72 })).await.assert_status(200);

    assert_eq!(player.reload_booking(&booking).await, booking);
}

#[tokio::test]
async fn changing_the_currency_keeps_prices_in_major_units() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let rules = json!({ "priceRules": [create_price_rule(json!([4]), 1400)] });
    club.patch_settings(rules).await.assert_status(200);

    let detail = club.patch_settings(json!({ "currency": "JPY" })).await.assert_status(200);

    assert_eq!([&detail["slotPrice"], &detail["priceRules"][0]["price"]], [10, 14]);
}

#[tokio::test]
async fn currency_and_timezone_are_immutable_after_a_booking() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    app.create_user("Maya").await.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    for (field, value) in [("currency", "EUR"), ("timezone", "Europe/Paris")] {
        let error =
            club.patch_settings(json!({ field: value })).await.assert_error(409, "invalid_state");
        assert_eq!(error["field"], field);
    }
}

#[tokio::test]
async fn resending_the_current_currency_and_timezone_is_accepted_after_a_booking() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    app.create_user("Maya").await.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    let response =
        club.patch_settings(json!({ "currency": "usd", "timezone": "America/Chicago" })).await;

    assert_eq!(response.assert_status(200)["canChangeRegion"], false);
}
