use serde_json::json;

use super::{DATE, ScheduleFixture, create_fixture};
use crate::support::{BOOKING_START, get_id, pluck_items};

#[tokio::test]
async fn closure_blocks_its_slots() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;

    club.request_closure(&club.court_ids[..1], "10:15", "12:00", false).await.assert_status(201);

    player.request_hold(club.court_ids[0], BOOKING_START, 30).await.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn unconfirmed_closure_lists_what_it_affects() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.book_court(club.court_ids[1], BOOKING_START, 60).await;

    let response = club.request_closure(&club.court_ids[..1], "10:30", "12:00", false).await;

    let impact = &response.assert_error(409, "confirmation_required")["details"];
    assert_eq!((&impact["affectedCount"], &impact["refundTotal"]), (&json!(1), &json!(2000)));
    assert_eq!(pluck_items(impact, "title"), ["Maya"]);
}

#[tokio::test]
async fn unconfirmed_closure_changes_nothing() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    club.request_closure(&club.court_ids, "10:00", "12:00", false).await.assert_status(409);

    assert_eq!(player.reload_booking(&booking).await["status"], "confirmed");
    assert_eq!(
        club.staff.get(&format!("/clubs/{}/closures", club.id)).await.body["items"],
        json!([])
    );
}

#[tokio::test]
async fn confirmed_closure_refunds_a_booking_in_progress() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.set_time("2027-06-03T10:40:00-05:00");

    club.request_closure(&club.court_ids, "10:40", "18:00", true).await.assert_status(201);

    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded"]);
    app.assert_invariants().await;
}

#[tokio::test]
async fn confirmed_closure_emails_the_reason() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    club.request_closure(&club.court_ids, "10:00", "18:00", true).await.assert_status(201);
    app.run_jobs().await;

    let email = app.fakes.mailer.list_emails(&player.email).pop().unwrap();
    assert!(
        email.body.contains("Reason: Rain. $20.00 is on its way back to you."),
        "{}",
        email.body
    );
}

#[tokio::test]
async fn closure_does_not_cancel_a_finished_booking() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.set_time("2027-06-03T11:00:00-05:00");

    club.request_closure(&club.court_ids, "09:00", "18:00", false).await.assert_status(201);

    assert_eq!(player.reload_booking(&booking).await["status"], "confirmed");
}

#[tokio::test]
async fn closure_cancels_a_lesson() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let lesson = player.book_lesson(&app.create_coach(club).await, "10:00").await;

    club.request_closure(&club.court_ids, "10:00", "18:00", true).await.assert_status(201);

    assert_eq!(player.reload_request(&lesson).await["status"], "cancelled");
}

#[tokio::test]
async fn session_loses_only_the_closed_court() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    app.create_session_with(club, json!({ "date": DATE })).await;

    club.request_closure(&club.court_ids[..1], "10:00", "18:00", true).await.assert_status(201);

    let reservations = club.list_reservations(DATE).await;
    let owners: Vec<_> =
        reservations.iter().map(|item| json!([item["kind"], item["courtLabel"]])).collect();
    assert_eq!(json!(owners), json!([["session", "Court 2"], ["closure", "Court 1"]]));
}

#[tokio::test]
async fn preview_totals_the_entries_of_a_session_that_loses_every_court() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.join_and_pay(app.create_session_with(club, json!({ "date": DATE })).await, 3).await;

    let response = club.request_closure(&club.court_ids, "10:00", "18:00", false).await;

    let item = &response.assert_status(409)["details"]["items"][0];
    assert_eq!(
        json!([item["cancelled"], item["playerCount"], item["refundAmount"]]),
        json!([true, 3, 2400])
    );
}

#[tokio::test]
async fn session_that_loses_every_court_is_refunded() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.join_and_pay(app.create_session_with(club, json!({ "date": DATE })).await, 1).await;

    club.request_closure(&club.court_ids, "10:00", "18:00", true).await.assert_status(201);

    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded"]);
}

#[tokio::test]
async fn reopening_keeps_what_an_overlapping_closure_covers() {
    let ScheduleFixture { club, .. } = &create_fixture().await;
    let court_ids = &club.court_ids[..1];
    let first = club.request_closure(court_ids, "08:00", "12:00", true).await.assert_status(201);
    club.request_closure(court_ids, "10:00", "11:00", true).await.assert_status(201);

    club.staff.delete(&format!("/closures/{}", get_id(&first))).await.assert_status(204);

    let reservations = club.list_reservations(DATE).await;
    let spans: Vec<_> =
        reservations.iter().map(|item| json!([item["start"], item["end"]])).collect();
    assert_eq!(json!(spans), json!([[BOOKING_START, "2027-06-03T11:00:00-05:00"]]));
}

#[tokio::test]
async fn closure_rejects_another_clubs_court() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    let other_club = app.create_club().await;

    club.request_closure(&other_club.court_ids, "10:00", "12:00", true)
        .await
        .assert_invalid_field("courtIds");
}

#[tokio::test]
async fn preview_marks_a_caller_with_no_account() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    club.request_desk_booking(json!({ "guestName": "Pat" })).await.assert_status(201);
    player.book_court(club.court_ids[1], BOOKING_START, 60).await;

    let response = club.request_closure(&club.court_ids, "10:00", "18:00", false).await;

    assert_eq!(pluck_items(&response.assert_status(409)["details"], "isGuest"), [true, false]);
}

#[tokio::test]
async fn closure_notifies_each_player_once() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let other_player = app.create_user("Sam").await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    other_player.book_court(club.court_ids[1], BOOKING_START, 60).await;
    player.book_court(club.court_ids[2], BOOKING_START, 30).await;

    club.request_closure(&club.court_ids, "10:00", "18:00", true).await.assert_status(201);

    assert_eq!(
        player.list_notification_titles().await,
        ["2 bookings cancelled", "Court booked", "Court booked"]
    );
    assert_eq!(
        other_player.list_notification_titles().await,
        ["Booking cancelled", "Court booked"]
    );
}
