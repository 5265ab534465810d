use serde_json::json;
use uuid::Uuid;

use crate::support::{BOOKING_START, TestApp};

#[tokio::test]
async fn hold_rejects_durations_other_than_one_to_four_slots() {
    let (_app, club, player) = TestApp::start_with_player().await;

    for minutes in [-30, 0, 45, 150] {
        let response = player.request_hold(club.court_ids[0], BOOKING_START, minutes).await;
        response.assert_invalid_field("end");
    }
}

#[tokio::test]
async fn hold_rejects_a_start_between_slots() {
    let (_app, club, player) = TestApp::start_with_player().await;

    for start in ["2027-06-03T10:15:00-05:00", "2027-06-03T10:00:00.001-05:00"] {
        player.request_hold(club.court_ids[0], start, 60).await.assert_invalid_field("start");
    }
}

#[tokio::test]
async fn hold_rejects_a_start_with_no_offset_or_an_extreme_year() {
    let (_app, club, player) = TestApp::start_with_player().await;

    for start in ["2027-06-03T10:00:00", "-009000-06-03T10:00:00Z", "tomorrow"] {
        let body = json!({ "courtId": club.court_ids[0], "start": start, "end": BOOKING_START });
        player.post("/bookings", body).await.assert_invalid_field("start");
    }
}

#[tokio::test]
async fn hold_rejects_a_period_that_crosses_opening_or_closing_time() {
    let (_app, club, player) = TestApp::start_with_player().await;

    for start in ["2027-06-03T05:30:00-05:00", "2027-06-03T21:30:00-05:00"] {
        let response = player.request_hold(club.court_ids[0], start, 60).await;
        response.assert_error(422, "outside_opening_hours");
    }
}

#[tokio::test]
async fn hold_rejects_a_slot_that_starts_now() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let response = player.request_hold(club.court_ids[0], "2027-06-01T07:00:00-05:00", 60).await;

    response.assert_error(422, "slot_in_past");
}

#[tokio::test]
async fn booking_window_includes_its_last_club_local_day() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let response = player.request_hold(club.court_ids[0], "2027-06-15T21:30:00-05:00", 30).await;

    response.assert_status(201);
}

#[tokio::test]
async fn booking_window_counts_from_the_club_date_not_the_utc_date() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.set_time("2027-06-02T04:59:59Z");

    let response = player.request_hold(club.court_ids[0], "2027-06-16T06:00:00-05:00", 30).await;

    let error = response.assert_error(422, "outside_booking_window");
    assert_eq!(error["details"]["bookingWindowDays"], 14);
}

#[tokio::test]
async fn hold_returns_409_at_the_active_booking_limit() {
    let (_app, club, player) = TestApp::start_with_player().await;
    club.change_settings(json!({ "maxActiveBookings": 1 })).await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    let response = player.request_hold(club.court_ids[1], BOOKING_START, 60).await;

    let error = response.assert_error(409, "booking_limit_reached");
    assert_eq!(error["details"]["maxActiveBookings"], 1);
}

#[tokio::test]
async fn ended_booking_does_not_count_toward_the_limit() {
    let (app, club, player) = TestApp::start_with_player().await;
    club.change_settings(json!({ "maxActiveBookings": 1 })).await;
    player.book_court(club.court_ids[0], "2027-06-01T08:00:00-05:00", 60).await;

    app.set_time("2027-06-01T09:00:00-05:00");

    player.request_hold(club.court_ids[0], BOOKING_START, 60).await.assert_status(201);
}

#[tokio::test]
async fn hold_returns_403_for_a_suspended_member() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let member = app.create_member(&club, "Pat").await;
    club.patch_member(&member, json!({ "suspended": true })).await.assert_status(200);

    let response = member.request_hold(club.court_ids[0], BOOKING_START, 60).await;

    response.assert_error(403, "member_suspended");
}

#[tokio::test]
async fn hold_returns_403_when_booking_is_disabled() {
    let (_app, club, player) = TestApp::start_with_player().await;
    club.change_settings(json!({ "features": { "booking": false } })).await;

    let response = player.request_hold(club.court_ids[0], BOOKING_START, 60).await;

    response.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn hold_returns_404_for_an_unknown_court() {
    let (_app, _, player) = TestApp::start_with_player().await;

    player.request_hold(Uuid::new_v4(), BOOKING_START, 60).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn hold_returns_409_for_an_inactive_court() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let path = format!("/courts/{}/deactivate", club.court_ids[0]);
    assert!(club.staff.post(&path, json!({})).await.status < 300);

    let response = player.request_hold(club.court_ids[0], BOOKING_START, 60).await;

    response.assert_error(409, "court_unavailable");
}
