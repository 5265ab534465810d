use serde_json::{Value, json};
use uuid::Uuid;

use super::{DATE, ScheduleFixture, create_fixture};
use crate::support::{BOOKING_START, TestClub, TestResponse, get_id};

async fn move_booking(club: &TestClub, booking: &Value, court_id: Uuid) -> TestResponse {
    club.staff
        .post(&format!("/bookings/{}/move", get_id(booking)), json!({ "courtId": court_id }))
        .await
}

async fn mark_no_show(club: &TestClub, booking: &Value) -> TestResponse {
    club.staff
        .put(&format!("/bookings/{}/no-show", get_id(booking)), json!({ "noShow": true }))
        .await
}

#[tokio::test]
async fn booking_for_a_member_is_due_at_the_club() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;

    club.request_desk_booking(json!({ "userId": player.id })).await.assert_status(201);

    assert_eq!(player.list_field("/me/receipts", "status").await, ["due"]);
    assert!(app.fakes.payment_gateway.get_calls().charges.is_empty());
}

#[tokio::test]
async fn booking_for_a_caller_shows_their_name() {
    let ScheduleFixture { club, .. } = &create_fixture().await;

    club.request_desk_booking(json!({ "guestName": "  Pat   Lee " })).await.assert_status(201);

    assert_eq!(club.list_reservations(DATE).await[0]["title"], "Pat Lee");
}

#[tokio::test]
async fn booking_for_a_non_member_returns_404() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    let non_member = app.create_user("Sam").await;

    club.request_desk_booking(json!({ "userId": non_member.id }))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn booking_a_taken_slot_returns_409() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 30).await;

    club.request_desk_booking(json!({ "guestName": "Pat" })).await.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn weekly_booking_reports_the_weeks_that_are_taken() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    player.book_court(club.court_ids[0], "2027-06-10T10:30:00-05:00", 30).await;

    let result = club
        .request_desk_booking(json!({ "guestName": "Pat", "weekCount": 3 }))
        .await
        .assert_status(201);

    assert_eq!(result["conflicts"], json!(["2027-06-10T10:00:00-05:00"]));
    assert_eq!(result["bookingIds"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn weekly_booking_keeps_its_local_time_across_a_clock_change() {
    let ScheduleFixture { club, .. } = &create_fixture().await;

    club.request_desk_booking(json!({ "guestName": "Pat", "weekCount": 26 }))
        .await
        .assert_status(201);

    let reservations = club.list_reservations("2027-11-25").await;
    assert_eq!(reservations[0]["start"], "2027-11-25T10:00:00-06:00");
}

#[tokio::test]
async fn weekly_booking_does_not_use_up_the_members_limit() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;

    club.request_desk_booking(json!({ "userId": player.id, "weekCount": 6 }))
        .await
        .assert_status(201);

    player.request_hold(club.court_ids[1], BOOKING_START, 30).await.assert_status(201);
}

#[tokio::test]
async fn retried_weekly_booking_returns_the_first_result() {
    let ScheduleFixture { club, .. } = &create_fixture().await;
    let fields = json!({ "id": Uuid::new_v4(), "guestName": "Pat", "weekCount": 2 });
    let expected = club.request_desk_booking(fields.clone()).await.assert_status(201);

    let result = club.request_desk_booking(fields).await.assert_status(201);

    assert_eq!(result, expected);
}

#[tokio::test]
async fn cancelling_following_weeks_keeps_the_earlier_ones() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    let result = club
        .request_desk_booking(json!({ "userId": player.id, "weekCount": 3 }))
        .await
        .assert_status(201);
    let path = format!("/bookings/{}/staff-cancel", result["bookingIds"][1].as_str().unwrap());

    club.staff.post(&path, json!({ "includeFollowing": true })).await.assert_status(204);

    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded", "refunded", "due"]);
}

#[tokio::test]
async fn weekly_booking_notifies_the_member_once() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;

    club.request_desk_booking(json!({ "userId": player.id, "weekCount": 3 }))
        .await
        .assert_status(201);

    assert_eq!(player.list_notification_titles().await, ["Court booked for 3 weeks"]);
}

#[tokio::test]
async fn cancelling_following_weeks_sends_one_email_with_the_total_refund() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let result = club
        .request_desk_booking(json!({ "userId": player.id, "weekCount": 3 }))
        .await
        .assert_status(201);
    let payment_ids = player.list_field("/me/receipts", "paymentId").await;
    club.settle_payments("collect", &[&payment_ids[0], &payment_ids[1]]).await.assert_status(204);
    let path = format!("/bookings/{}/staff-cancel", result["bookingIds"][0].as_str().unwrap());

    club.staff.post(&path, json!({ "includeFollowing": true })).await.assert_status(204);
    app.run_jobs().await;

    let mut emails = app.fakes.mailer.list_emails(&player.email);
    emails.retain(|email| email.subject.contains("cancelled"));
    let [email] = emails.as_slice() else { panic!("expected 1 email, got {emails:?}") };
    assert_eq!(email.subject, "3 bookings cancelled");
    let expected = "The last was Thu, Jun 17 at 10:00 AM. Collect your $40.00 refund at the club.";
    assert!(email.body.contains(expected), "{}", email.body);
}

#[tokio::test]
async fn staff_cancellation_refunds_after_the_deadline() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.set_time(BOOKING_START);

    club.staff
        .post(&format!("/bookings/{}/staff-cancel", get_id(&booking)), json!({}))
        .await
        .assert_status(204);

    assert_eq!(app.count_refunds(), 1);
}

#[tokio::test]
async fn moving_a_booking_notifies_the_player() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    move_booking(club, &booking, club.court_ids[2]).await.assert_status(204);

    assert_eq!(club.list_reservations(DATE).await[0]["courtLabel"], "Court 3");
    assert_eq!(player.list_notification_titles().await[0], "Your booking moved to Court 3");
}

#[tokio::test]
async fn moving_to_a_taken_court_leaves_the_booking_unchanged() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.book_court(club.court_ids[1], BOOKING_START, 30).await;

    move_booking(club, &booking, club.court_ids[1]).await.assert_error(409, "slot_taken");

    assert_eq!(player.reload_booking(&booking).await, booking);
    app.assert_invariants().await;
}

#[tokio::test]
async fn finished_booking_cannot_be_moved() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.set_time("2027-06-03T11:00:00-05:00");

    move_booking(club, &booking, club.court_ids[1]).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn no_show_cannot_be_marked_before_the_start() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    mark_no_show(club, &booking).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn no_show_keeps_the_payment() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    app.set_time(BOOKING_START);

    mark_no_show(club, &booking).await.assert_status(204);

    let reservation = &club.list_reservations(DATE).await[0];
    assert_eq!(
        json!([reservation["noShow"], reservation["payment"]["settlement"]]),
        json!([true, "collected"])
    );
}
