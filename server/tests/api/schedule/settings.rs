use serde_json::json;

use super::{DATE, ScheduleFixture, create_fixture};
use crate::support::{BOOKING_START, TestClub, TestResponse, create_daily_hours, pluck_items};

async fn deactivate_second_court(club: &TestClub, confirmed: bool) -> TestResponse {
    club.staff
        .post(
            &format!("/courts/{}/deactivate", club.court_ids[1]),
            json!({ "confirmed": confirmed }),
        )
        .await
}

async fn set_daily_hours(club: &TestClub, opens: &str, confirmed: bool) -> TestResponse {
    let body =
        json!({ "openingHours": create_daily_hours(opens, "22:00"), "confirmed": confirmed });
    club.staff.put(&format!("/clubs/{}/opening-hours", club.id), body).await
}

#[tokio::test]
async fn deactivation_is_refused_with_the_affected_count() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    player.book_court(club.court_ids[1], BOOKING_START, 60).await;

    let error =
        deactivate_second_court(club, false).await.assert_error(409, "confirmation_required");

    assert_eq!(error["details"]["affectedCount"], 1);
}

#[tokio::test]
async fn confirmed_deactivation_refunds_and_notifies_once() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.book_court(club.court_ids[1], BOOKING_START, 60).await;

    deactivate_second_court(club, true).await.assert_status(204);

    assert_eq!(app.count_refunds(), 1);
    assert_eq!(player.list_notification_titles().await, ["Booking cancelled", "Court booked"]);
}

#[tokio::test]
async fn deactivated_court_cannot_be_held() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;

    deactivate_second_court(club, false).await.assert_status(204);

    player
        .request_hold(club.court_ids[1], BOOKING_START, 60)
        .await
        .assert_error(409, "court_unavailable");
}

#[tokio::test]
async fn shorter_hours_affect_only_bookings_outside_them() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    let early_booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.book_court(club.court_ids[1], "2027-06-03T10:30:00-05:00", 60).await;

    let error =
        set_daily_hours(club, "10:30", false).await.assert_error(409, "confirmation_required");

    assert_eq!(pluck_items(&error["details"], "id"), [early_booking["id"].clone()]);
}

#[tokio::test]
async fn confirmed_shorter_hours_refund_the_booking() {
    let ScheduleFixture { club, player, .. } = &create_fixture().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    set_daily_hours(club, "12:00", true).await.assert_status(204);

    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded"]);
}

#[tokio::test]
async fn session_outside_the_current_hours_is_unaffected_by_new_ones() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    app.create_session_with(
        club,
        json!({ "date": DATE, "startTime": "05:00", "endTime": "07:00" }),
    )
    .await;

    set_daily_hours(club, "08:00", false).await.assert_status(204);
}
