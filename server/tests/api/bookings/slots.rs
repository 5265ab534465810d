//! Slot times in other timezones, across clock changes and around midnight.

use jiff::{SignedDuration, Timestamp};
use serde_json::Value;

use crate::support::{TestApp, parse_time, pluck_field};

async fn list_starts(timezone: &str, [opens, closes]: [&str; 2], date: &str) -> Vec<Timestamp> {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone(timezone, opens, closes).await;
    let slots = club.staff.list_slots(club.court_ids[0], date).await;
    pluck_field(&slots, "start").iter().map(|start| parse_time(start.as_str().unwrap())).collect()
}

fn create_starts(first_start: &str, count: i64) -> Vec<Timestamp> {
    (0..count)
        .map(|index| parse_time(first_start) + SignedDuration::from_mins(30 * index))
        .collect()
}

#[tokio::test]
async fn slots_use_standard_time_before_the_spring_change() {
    let starts = list_starts("America/New_York", ["13:00", "18:00"], "2027-03-07").await;
    assert_eq!(starts, create_starts("2027-03-07T18:00:00Z", 10));
}

#[tokio::test]
async fn slots_use_daylight_time_on_the_day_of_the_spring_change() {
    let starts = list_starts("America/New_York", ["13:00", "18:00"], "2027-03-14").await;
    assert_eq!(starts, create_starts("2027-03-14T17:00:00Z", 10));
}

#[tokio::test]
async fn full_day_has_46_slots_at_the_spring_change() {
    let starts = list_starts("America/New_York", ["00:00", "00:00"], "2027-03-14").await;
    assert_eq!(starts, create_starts("2027-03-14T05:00:00Z", 46));
}

#[tokio::test]
async fn full_day_has_50_slots_at_the_autumn_change() {
    let starts = list_starts("America/New_York", ["00:00", "00:00"], "2027-11-07").await;
    assert_eq!(starts, create_starts("2027-11-07T04:00:00Z", 50));
}

#[tokio::test]
async fn slots_use_the_bundled_timezone_data() {
    let starts = list_starts("America/Vancouver", ["06:00", "22:00"], "2027-01-15").await;
    assert_eq!(starts, create_starts("2027-01-15T13:00:00Z", 32));
}

#[tokio::test]
async fn closing_at_midnight_gives_slots_until_midnight() {
    let starts = list_starts("Asia/Manila", ["06:00", "00:00"], "2027-06-04").await;
    assert_eq!(starts, create_starts("2027-06-04T06:00:00+08:00", 36));
}

#[tokio::test]
async fn slots_after_midnight_belong_to_the_opening_date() {
    let starts = list_starts("America/Chicago", ["22:00", "02:00"], "2027-06-04").await;
    assert_eq!(starts, create_starts("2027-06-04T22:00:00-05:00", 8));
}

#[tokio::test]
async fn slots_step_from_the_opening_time_and_omit_a_partial_last_slot() {
    let starts = list_starts("Asia/Kathmandu", ["06:15", "08:00"], "2027-06-04").await;
    assert_eq!(starts, create_starts("2027-06-04T06:15:00+05:45", 3));
}

#[tokio::test]
async fn last_hour_before_midnight_is_bookable() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("Asia/Manila", "06:00", "00:00").await;

    let booking = club.staff.hold_court(club.court_ids[0], "2027-06-04T23:00:00+08:00", 60).await;

    assert_eq!(booking["end"], "2027-06-05T00:00:00+08:00");
}

#[tokio::test]
async fn repeated_hour_of_the_autumn_change_is_two_bookable_hours() {
    let app = TestApp::start().await;
    app.set_time("2027-11-01T12:00:00Z");
    let club = app.create_club_in_zone("America/New_York", "00:00", "00:00").await;
    club.staff.book_court(club.court_ids[0], "2027-11-07T01:00:00-04:00", 60).await;

    let second = club.staff.hold_court(club.court_ids[0], "2027-11-07T01:00:00-05:00", 60).await;

    assert_eq!(second["end"], "2027-11-07T02:00:00-05:00");
}

#[tokio::test]
async fn slot_after_midnight_is_bookable_on_the_last_date_of_the_window() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Chicago", "18:00", "02:00").await;

    let response =
        club.staff.request_hold(club.court_ids[0], "2027-06-16T01:00:00-05:00", 60).await;

    response.assert_status(201);
}

#[tokio::test]
async fn club_that_never_closes_accepts_a_booking_across_midnight() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Chicago", "00:00", "00:00").await;

    let booking = club.staff.book_court(club.court_ids[0], "2027-06-03T23:30:00-05:00", 60).await;

    assert_eq!(booking["price"], 2000);
}

#[tokio::test]
async fn closed_day_has_no_slots() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.opening_hours.retain(|day| day.weekday != 0)).await;

    let slots = club.staff.list_slots(club.court_ids[0], "2027-06-06").await;

    assert_eq!(slots, Value::Array(Vec::new()));
}
