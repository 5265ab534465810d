use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp, pluck_field};

const THURSDAY: u8 = 4;

fn create_rule(start_time: &str, end_time: &str, price: i64) -> Value {
    json!({ "weekdays": [THURSDAY], "startTime": start_time, "endTime": end_time, "price": price })
}

async fn list_prices([opens, closes]: [&str; 2], rules: Value, date: &str) -> Vec<Value> {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Chicago", opens, closes).await;
    club.change_settings(json!({ "priceRules": rules })).await;
    pluck_field(&club.staff.list_slots(club.court_ids[0], date).await, "price")
}

#[tokio::test]
async fn rule_prices_the_slots_that_start_in_its_range() {
    let rules = json!([create_rule("17:15", "18:00", 1400)]);
    let prices = list_prices(["17:00", "19:00"], rules, "2027-06-03").await;
    assert_eq!(prices, [1000, 1400, 1000, 1000]);
}

#[tokio::test]
async fn rule_ignores_other_weekdays() {
    let rules = json!([create_rule("17:00", "18:00", 1400)]);
    let prices = list_prices(["17:00", "18:00"], rules, "2027-06-04").await;
    assert_eq!(prices, [1000, 1000]);
}

#[tokio::test]
async fn overnight_rule_continues_after_midnight() {
    let rules = json!([create_rule("23:30", "00:30", 500)]);
    let prices = list_prices(["23:00", "01:00"], rules, "2027-06-03").await;
    assert_eq!(prices, [1000, 500, 500, 1000]);
}

#[tokio::test]
async fn first_of_two_overlapping_rules_applies() {
    let rules = json!([create_rule("17:30", "18:00", 2000), create_rule("17:00", "19:00", 1400)]);
    let prices = list_prices(["17:00", "18:30"], rules, "2027-06-03").await;
    assert_eq!(prices, [1400, 2000, 1400]);
}

#[tokio::test]
async fn receipt_itemises_standard_and_peak_slots() {
    let (_app, club, player) = TestApp::start_with_player().await;
    club.change_settings(json!({ "priceRules": [create_rule("10:30", "12:00", 1400)] })).await;
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 90).await;

    let receipt = player.check_out_booking(&booking, 0).await.assert_status(200);

    let expected_lines = json!([
        { "description": "Court, 1 × 30 min", "amount": 1000 },
        { "description": "Court at peak rate, 2 × 30 min", "amount": 2800 },
    ]);
    assert_eq!(receipt["lines"], expected_lines);
}

#[tokio::test]
async fn price_change_does_not_affect_an_existing_hold() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    club.change_settings(json!({ "slotPrice": 5000 })).await;

    let receipt = player.check_out_booking(&booking, 0).await.assert_status(200);

    assert_eq!(receipt["total"], 2000);
}
