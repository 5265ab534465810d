use jiff::SignedDuration;
use serde_json::json;

use super::{CoachingFixture, create_fixture, propose_time};
use crate::support::BOOKING_START;

#[tokio::test]
async fn acceptance_reserves_a_court() {
    let CoachingFixture { club, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    let lesson = coach.user.send_request_action(&request, "accept").await.assert_status(200);

    assert_eq!((&lesson["status"], &lesson["courtLabel"]), (&json!("accepted"), &json!("Court 2")));
    player.request_hold(club.court_ids[1], BOOKING_START, 30).await.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn acceptance_fails_when_no_court_is_free() {
    let CoachingFixture { club, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    for court_id in &club.court_ids {
        player.book_court(*court_id, BOOKING_START, 30).await;
    }

    coach.user.send_request_action(&request, "accept").await.assert_error(409, "no_free_court");
}

#[tokio::test]
async fn overlapping_requests_accepted_at_once_give_one_lesson() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let other_profile = app.create_club().await.publish_coach(coach.user.clone()).await;
    let first = player.request_lesson(coach, "10:00").await;
    let second = player.request_lesson(&other_profile, "10:30").await;

    let acceptances =
        [&first, &second].map(|request| coach.user.send_request_action(request, "accept"));
    let mut responses = app.race_writes("coach_requests", acceptances).await;

    responses.sort_by_key(|response| response.status);
    assert_eq!(responses[0].body["status"], "accepted");
    assert_eq!(responses[1].body["code"], "coach_unavailable");
}

/// The coach's lock keeps requests from reaching this constraint, so only SQL can test it.
#[tokio::test]
async fn database_rejects_overlapping_lessons_of_one_coach() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let other_profile = app.create_club().await.publish_coach(coach.user.clone()).await;
    player.request_lesson(coach, "10:00").await;
    player.request_lesson(&other_profile, "10:30").await;

    let accept_all = sqlx::query("UPDATE coach_requests SET status = 'accepted'");
    let error = accept_all.execute(&app.state.pool).await.unwrap_err();

    assert_eq!(error.as_database_error().unwrap().constraint(), Some("coach_requests_no_overlap"));
}

#[tokio::test]
async fn expired_lesson_does_not_block_the_coach_before_the_job_runs() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let unpaid = player.request_lesson(coach, "10:00").await;
    let request = player.request_lesson(coach, "10:00").await;
    coach.user.send_request_action(&unpaid, "accept").await.assert_status(200);
    app.advance_time(SignedDuration::from_hours(24));

    coach.user.send_request_action(&request, "accept").await.assert_status(200);
}

#[tokio::test]
async fn another_coach_cannot_answer_a_request() {
    let CoachingFixture { app, club, coach, player } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    let other_coach = app.create_coach(club).await;

    for action in ["accept", "decline", "cancel"] {
        other_coach.user.send_request_action(&request, action).await.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn player_cannot_accept_their_own_request() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    player.send_request_action(&request, "accept").await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn decline_notifies_the_player_once() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    for _ in 0..2 {
        coach.user.send_request_action(&request, "decline").await.assert_status(200);
    }

    assert_eq!(player.list_notification_titles().await, ["Your coach can't take this lesson"]);
}

#[tokio::test]
async fn player_accepting_a_proposal_moves_the_lesson() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    propose_time(coach, &request, "18:00").await;

    let lesson = player.send_request_action(&request, "accept").await.assert_status(200);

    assert_eq!(lesson["status"], "accepted");
    assert_eq!(lesson["start"], "2027-06-04T18:00:00-05:00");
    assert_eq!(lesson["cancelDeadline"], "2027-06-03T18:00:00-05:00");
}

#[tokio::test]
async fn coach_cannot_accept_their_own_proposal() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    propose_time(coach, &request, "18:00").await;

    coach.user.send_request_action(&request, "accept").await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn player_declining_a_proposal_notifies_the_coach() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    propose_time(coach, &request, "18:00").await;

    player.send_request_action(&request, "decline").await.assert_status(200);

    assert_eq!(coach.user.list_notification_titles().await[0], "Your suggested time was declined");
}

#[tokio::test]
async fn suspended_coach_cannot_accept_a_request() {
    let CoachingFixture { club, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;
    club.patch_member(&coach.user, json!({ "suspended": true })).await.assert_status(200);

    let response = coach.user.send_request_action(&request, "accept").await;

    response.assert_error(403, "member_suspended");
}

#[tokio::test]
async fn accepting_the_proposal_of_a_deleted_coach_returns_409() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "12:00").await;
    propose_time(coach, &request, "14:00").await;
    coach.user.delete("/me").await.assert_status(204);

    let response = player.send_request_action(&request, "accept").await;

    response.assert_error(409, "invalid_state");
}
