use serde_json::json;

use crate::support::{BOOKING_START, TestApp};

const SATURDAY_START: &str = "2027-06-12T10:00:00-05:00";

#[tokio::test]
async fn cancel_at_the_deadline_refunds_the_booking() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], SATURDAY_START, 60).await;
    app.set_time("2027-06-11T15:00:00Z");

    let cancelled = player.cancel_booking(&booking).await.assert_status(200);

    assert_eq!(cancelled["status"], "cancelled");
    assert_eq!(cancelled["receipt"]["status"], "refunded");
    app.assert_invariants().await;
}

#[tokio::test]
async fn cancel_one_second_after_the_deadline_is_refused() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], SATURDAY_START, 60).await;
    app.set_time("2027-06-11T15:00:01Z");

    player.cancel_booking(&booking).await.assert_error(409, "cancel_deadline_passed");

    let unchanged = player.reload_booking(&booking).await;
    assert_eq!(unchanged["status"], "confirmed");
    assert_eq!(unchanged["canCancel"], false);
}

#[tokio::test]
async fn deadline_counts_elapsed_hours_across_a_clock_change() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.set_time("2027-03-10T12:00:00Z");

    let booking = player.hold_court(club.court_ids[0], "2027-03-14T10:00:00-05:00", 60).await;

    assert_eq!(booking["cancelDeadline"], "2027-03-13T09:00:00-06:00");
}

#[tokio::test]
async fn later_cancel_hours_do_not_move_the_deadline() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    club.change_settings(json!({ "cancelHours": 72 })).await;

    player.cancel_booking(&booking).await.assert_status(200);
}

#[tokio::test]
async fn hold_can_be_dropped_after_the_deadline() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let booking = player.hold_court(club.court_ids[0], "2027-06-01T08:00:00-05:00", 60).await;

    let cancelled_hold = player.cancel_booking(&booking).await.assert_status(200);

    assert_eq!(cancelled_hold["status"], "cancelled");
}

#[tokio::test]
async fn cancelled_slot_can_be_booked_again() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.cancel_booking(&booking).await.assert_status(200);

    let rebooked = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    assert_eq!(rebooked["status"], "confirmed");
}

#[tokio::test]
async fn cancel_works_when_booking_is_disabled() {
    let (_app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    club.change_settings(json!({ "features": { "booking": false } })).await;

    player.cancel_booking(&booking).await.assert_status(200);
}

#[tokio::test]
async fn cancel_returns_404_for_another_users_booking() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    app.create_user("Sam").await.cancel_booking(&booking).await.assert_error(404, "not_found");

    assert_eq!(player.reload_booking(&booking).await["status"], "confirmed");
}
