use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp, TestClient, get_id};

async fn list_starts(player: &TestClient, query: &str) -> Vec<Value> {
    player.list_field(&format!("/me/bookings?{query}"), "start").await
}

/// At the returned app's time, 1 June has ended, 3 June is cancelled and 4 and 5 June are ahead.
async fn create_history() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let (court_id, player) = (app.create_club().await.court_ids[0], app.create_user("Pat").await);
    player.book_court(court_id, "2027-06-01T10:00:00-05:00", 60).await;
    let cancelled = player.book_court(court_id, "2027-06-03T10:00:00-05:00", 60).await;
    player.cancel_booking(&cancelled).await.assert_status(200);
    player.book_court(court_id, "2027-06-05T10:00:00-05:00", 60).await;
    app.set_time("2027-06-01T11:00:00-05:00");
    player.hold_court(court_id, "2027-06-04T10:00:00-05:00", 60).await;
    (app, player)
}

#[tokio::test]
async fn get_booking_returns_the_receipt_after_checkout() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    assert_eq!(booking["status"], "confirmed");
    assert_eq!(booking["expiresAt"], Value::Null);
    assert_eq!(booking["receipt"]["total"], 2000);
    assert_eq!(booking["receipt"]["status"], "paid");
}

#[tokio::test]
async fn get_booking_returns_404_to_other_users_and_staff() {
    let app = TestApp::start().await;
    let (club, players) = (app.create_club().await, app.create_users(2).await);
    let booking = players[0].book_court(club.court_ids[0], BOOKING_START, 60).await;

    for caller in [&players[1], &club.staff] {
        caller.get(&format!("/bookings/{}", get_id(&booking))).await.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn list_omits_other_users_bookings() {
    let (app, _) = create_history().await;

    let starts = list_starts(&app.create_user("Sam").await, "").await;

    assert_eq!(starts, Vec::<Value>::new());
}

#[tokio::test]
async fn list_returns_the_latest_start_first() {
    let (_app, player) = create_history().await;

    let starts = list_starts(&player, "").await;

    assert_eq!(starts, [5, 4, 3, 1].map(|day| format!("2027-06-0{day}T10:00:00-05:00")));
}

#[tokio::test]
async fn upcoming_scope_returns_active_bookings_earliest_first() {
    let (_app, player) = create_history().await;

    let starts = list_starts(&player, "scope=upcoming").await;

    assert_eq!(starts, ["2027-06-04T10:00:00-05:00", "2027-06-05T10:00:00-05:00"]);
}

#[tokio::test]
async fn past_scope_returns_ended_and_cancelled_bookings() {
    let (_app, player) = create_history().await;

    let starts = list_starts(&player, "scope=past").await;

    assert_eq!(starts, ["2027-06-03T10:00:00-05:00", "2027-06-01T10:00:00-05:00"]);
}

#[tokio::test]
async fn list_continues_from_the_cursor() {
    let (_app, player) = create_history().await;
    let page = player.get("/me/bookings?scope=upcoming&limit=1").await.assert_status(200);
    let cursor = page["nextCursor"].as_str().unwrap();

    let starts = list_starts(&player, &format!("scope=upcoming&cursor={cursor}")).await;

    assert_eq!(starts, ["2027-06-05T10:00:00-05:00"]);
}

#[tokio::test]
async fn list_omits_replaced_dropped_and_expired_holds() {
    let (app, club, player) = TestApp::start_with_player().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    let cancelled_hold = player.hold_court(club.court_ids[1], BOOKING_START, 60).await;
    player.cancel_booking(&cancelled_hold).await.assert_status(200);
    player.hold_court(club.court_ids[2], BOOKING_START, 60).await;

    app.advance_time(SignedDuration::from_mins(10));

    assert_eq!(list_starts(&player, "").await, Vec::<Value>::new());
}

#[tokio::test]
async fn rebooking_is_the_first_weekly_repeat_in_the_future() {
    let (app, club, player) = TestApp::start_with_player().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 90).await;

    app.set_time("2027-06-17T10:00:00-05:00");

    assert_eq!(
        player.reload_booking(&booking).await["rebooking"],
        json!({ "start": "2027-06-24T10:00:00-05:00", "end": "2027-06-24T11:30:00-05:00" })
    );
}

#[tokio::test]
async fn rebooking_keeps_the_local_time_across_a_clock_change() {
    let app = TestApp::start().await;
    app.set_time("2027-11-01T12:00:00Z");
    let (club, player) = (app.create_club().await, app.create_user("Pat").await);

    let booking = player.book_court(club.court_ids[0], "2027-11-02T18:00:00-05:00", 60).await;

    assert_eq!(booking["rebooking"]["start"], "2027-11-09T18:00:00-06:00");
}

#[tokio::test]
async fn rebooking_is_null_outside_the_booking_window() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let booking = player.book_court(club.court_ids[0], "2027-06-09T10:00:00-05:00", 60).await;

    assert_eq!(booking["rebooking"], Value::Null);
}
