use dinkline_dev::payment_gateway::GatewayBehaviour;
use jiff::SignedDuration;
use serde_json::json;

use crate::support::{BOOKING_START, TestApp};

const OVERLAPPING_START: &str = "2027-06-03T10:30:00-05:00";
const ADJACENT_START: &str = "2027-06-03T11:00:00-05:00";

#[tokio::test]
async fn hold_returns_a_pending_booking_in_club_time() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let booking = player.hold_court(club.court_ids[0], "2027-06-03T15:00:00Z", 90).await;

    assert_eq!(booking["status"], "pending");
    assert_eq!(booking["start"], "2027-06-03T10:00:00-05:00");
    assert_eq!(booking["end"], "2027-06-03T11:30:00-05:00");
    assert_eq!((&booking["price"], &booking["currency"]), (&json!(3000), &json!("USD")));
    assert_eq!(booking["expiresAt"], "2027-06-01T07:10:00-05:00");
    assert_eq!(booking["cancelDeadline"], "2027-06-02T10:00:00-05:00");
}

#[tokio::test]
async fn hold_returns_409_when_it_overlaps_a_booking() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.create_user("Sam").await.book_court(club.court_ids[0], BOOKING_START, 60).await;

    let response = player.request_hold(club.court_ids[0], OVERLAPPING_START, 60).await;

    response.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn hold_can_start_when_another_booking_ends() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.create_user("Sam").await.book_court(club.court_ids[0], BOOKING_START, 60).await;

    player.request_hold(club.court_ids[0], ADJACENT_START, 60).await.assert_status(201);
}

#[tokio::test]
async fn hold_blocks_the_slot_until_ten_minutes_have_elapsed() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.create_user("Sam").await.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    app.advance_time(SignedDuration::from_secs(599));

    player.request_hold(club.court_ids[0], BOOKING_START, 60).await.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn hold_frees_the_slot_at_ten_minutes_without_the_job() {
    let (app, club, player) = TestApp::start_with_player().await;
    let expired = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    app.advance_time(SignedDuration::from_mins(10));

    app.create_user("Sam").await.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    assert_eq!(player.reload_booking(&expired).await["status"], "expired");
}

#[tokio::test]
async fn expiry_job_stores_the_status_and_deletes_the_allocation() {
    let (app, club, player) = TestApp::start_with_player().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    app.advance_time(SignedDuration::from_mins(10));

    app.run_jobs().await;

    let stored: (String, i64) = sqlx::query_as(
        "SELECT status::text, (SELECT count(*) FROM court_allocations) FROM bookings",
    )
    .fetch_one(&app.state.pool)
    .await
    .unwrap();
    assert_eq!(stored, ("expired".to_owned(), 0));
}

#[tokio::test]
async fn repeated_request_returns_the_same_hold() {
    let (app, club, player) = TestApp::start_with_player().await;
    let first = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    app.advance_time(SignedDuration::from_mins(3));

    let second = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    assert_eq!(second, first);
}

#[tokio::test]
async fn new_hold_replaces_an_overlapping_one_and_keeps_its_expiry() {
    let (app, club, player) = TestApp::start_with_player().await;
    let first = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    app.advance_time(SignedDuration::from_mins(3));

    let second = player.hold_court(club.court_ids[0], OVERLAPPING_START, 60).await;

    assert_eq!(second["expiresAt"], first["expiresAt"]);
    assert_eq!(player.reload_booking(&first).await["status"], "cancelled");
}

#[tokio::test]
async fn replaced_hold_frees_its_slot() {
    let (app, club, player) = TestApp::start_with_player().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    player.hold_court(club.court_ids[1], BOOKING_START, 60).await;

    app.create_user("Sam").await.hold_court(club.court_ids[0], BOOKING_START, 60).await;
}

#[tokio::test]
async fn failed_replacement_keeps_the_existing_hold() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.create_user("Sam").await.book_court(club.court_ids[0], ADJACENT_START, 60).await;
    let existing = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    player
        .request_hold(club.court_ids[0], OVERLAPPING_START, 60)
        .await
        .assert_error(409, "slot_taken");

    player.check_out_booking(&existing, 0).await.assert_status(200);
}

#[tokio::test]
async fn hold_after_an_expired_one_gets_a_new_expiry() {
    let (app, club, player) = TestApp::start_with_player().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    app.advance_time(SignedDuration::from_mins(10));

    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    assert_eq!(booking["expiresAt"], "2027-06-01T07:20:00-05:00");
}

#[tokio::test]
async fn hold_at_another_club_replaces_nothing() {
    let (app, club, player) = TestApp::start_with_player().await;
    let first = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    player.hold_court(app.create_club().await.court_ids[0], ADJACENT_START, 60).await;

    assert_eq!(player.reload_booking(&first).await["status"], "pending");
}

#[tokio::test]
async fn hold_with_a_payment_in_progress_cannot_be_replaced() {
    let (app, club, player) = TestApp::start_with_player().await;
    let gateway = &app.fakes.payment_gateway;
    gateway.set_behaviour(GatewayBehaviour { delay_ms: Some(60_000), ..Default::default() });
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    let checkout_client = player.clone();
    tokio::spawn(async move { checkout_client.check_out_booking(&booking, 0).await });
    while gateway.get_calls().charges.is_empty() {
        tokio::task::yield_now().await;
    }

    let response = player.request_hold(club.court_ids[1], BOOKING_START, 60).await;

    response.assert_error(409, "payment_in_progress");
}
