use jiff::SignedDuration;

use super::{CoachingFixture, create_fixture};
use crate::support::BOOKING_START;

const ONE_HOUR_BEFORE_LESSON: &str = "2027-06-03T09:00:00-05:00";

#[tokio::test]
async fn checkout_makes_an_accepted_lesson_paid() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;

    let lesson = player.book_lesson(coach, "10:00").await;

    assert_eq!(lesson["status"], "paid");
    assert_eq!(app.fakes.payment_gateway.get_calls().charges[0].amount, 6000);
}

#[tokio::test]
async fn payment_notifies_the_coach() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;

    player.book_lesson(coach, "10:00").await;

    assert_eq!(coach.user.list_notification_titles().await[0], "Lesson confirmed");
}

#[tokio::test]
async fn request_cannot_be_paid_before_acceptance() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    player.check_out_lesson(&request).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn lesson_unpaid_for_24_hours_cannot_be_paid() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    coach.user.send_request_action(&request, "accept").await.assert_status(200);

    app.advance_time(SignedDuration::from_hours(24));

    player.check_out_lesson(&request).await.assert_error(409, "hold_expired");
}

#[tokio::test]
async fn lesson_accepted_within_24_hours_expires_at_its_start() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    app.set_time(ONE_HOUR_BEFORE_LESSON);

    let lesson = coach.user.send_request_action(&request, "accept").await.assert_status(200);

    assert_eq!(lesson["expiresAt"], BOOKING_START);
}

#[tokio::test]
async fn expiry_job_notifies_both_parties() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    coach.user.send_request_action(&request, "accept").await.assert_status(200);
    app.advance_time(SignedDuration::from_hours(24));

    app.run_jobs().await;

    for user in [player, &coach.user] {
        assert_eq!(
            user.list_notification_titles().await[0],
            "Lesson cancelled: it wasn't paid in time"
        );
    }
}

#[tokio::test]
async fn paid_lesson_completes_at_its_end() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;
    app.set_time("2027-06-03T11:00:00-05:00");

    app.run_jobs().await;

    assert_eq!(player.reload_request(&lesson).await["status"], "completed");
}

#[tokio::test]
async fn cancellation_refunds_and_frees_the_court() {
    let CoachingFixture { app, club, coach, player } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;

    player.send_request_action(&lesson, "cancel").await.assert_status(200);

    assert_eq!(app.count_refunds(), 1);
    player.request_hold(club.court_ids[1], BOOKING_START, 60).await.assert_status(201);
}

#[tokio::test]
async fn player_cannot_cancel_after_the_deadline() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;
    app.set_time(ONE_HOUR_BEFORE_LESSON);

    player.send_request_action(&lesson, "cancel").await.assert_error(409, "cancel_deadline_passed");
}

#[tokio::test]
async fn coach_cancelling_after_the_deadline_refunds_the_player() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;
    app.set_time(ONE_HOUR_BEFORE_LESSON);

    coach.user.send_request_action(&lesson, "cancel").await.assert_status(200);

    assert_eq!(player.get("/me/receipts").await.body["items"][0]["status"], "refunded");
}

#[tokio::test]
async fn coach_cannot_cancel_a_completed_lesson() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;
    app.set_time("2027-06-03T11:00:00-05:00");

    coach.user.send_request_action(&lesson, "cancel").await.assert_error(409, "invalid_state");
}
