use jiff::SignedDuration;
use serde_json::json;

use super::{ON_COURT, STACK};
use crate::support::{TestApp, list_queue_names};

#[tokio::test]
async fn command_returns_409_after_the_end() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;
    queue.run_command("end", json!({})).await;

    let response = queue.post_as(&queue.players[0], "check-in", json!({})).await;

    response.assert_error(409, "session_closed");
}

#[tokio::test]
async fn end_frees_the_courts_for_the_remaining_time() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;
    app.set_time("2027-06-01T08:10:00-05:00");

    queue.run_command("end", json!({})).await;

    let court_id = queue.club.court_ids[0];
    let response = queue.players[0].request_hold(court_id, "2027-06-01T08:30:00-05:00", 90).await;
    response.assert_status(201);
}

#[tokio::test]
async fn session_starts_and_ends_days_before_its_start_time() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let session_id = app.create_session(&club).await;

    for command in ["start", "end"] {
        let path = format!("/queue/{session_id}/{command}");
        club.staff.post(&path, json!({})).await.assert_status(200);
    }

    let response =
        club.staff.request_hold(club.court_ids[0], "2027-06-05T09:00:00-05:00", 60).await;
    response.assert_status(201);
}

#[tokio::test]
async fn end_returns_409_before_the_queue_starts() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[4]).await;

    let response = queue.post_as(&queue.club.staff, "end", json!({})).await;

    response.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn session_left_live_ends_an_hour_after_its_end_time() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;

    app.set_time("2027-06-01T15:59:59Z");
    assert_eq!(queue.get().await["status"], "live");
    app.set_time("2027-06-01T16:00:00Z");
    assert_eq!(queue.get().await["status"], "ended");
}

#[tokio::test]
async fn job_that_ends_a_session_records_its_last_game_at_the_usual_duration() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;
    app.advance_time(SignedDuration::from_hours(4));

    app.run_jobs().await;

    let games = queue.players[0].get("/me/games").await.assert_status(200);
    assert_eq!(games["items"][0]["openPlay"]["minutes"], 15);
}

#[tokio::test]
async fn cancelled_session_entry_leaves_the_queue_and_the_next_player_is_notified() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4, 4]).await;

    let path = format!("/session-entries/{}/release", queue.entry_ids[1]);
    queue.players[1].post(&path, json!({})).await.assert_status(200);

    assert_eq!(list_queue_names(&queue.get().await, STACK), ["Player 3"]);
    let notifications = queue.players[2].get("/me/notifications").await.assert_status(200);
    assert_eq!(notifications["items"][0]["title"], "You're on deck");
}

#[tokio::test]
async fn cancelled_session_marks_every_entry_done() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;

    let path = format!("/sessions/{}/cancel", queue.session_id);
    queue.club.staff.post(&path, json!({})).await.assert_status(200);

    let body = queue.get_as(&queue.players[0]).await;
    assert_eq!((&body["status"], &body["myEntry"]["state"]), (&json!("cancelled"), &json!("done")));
}

#[tokio::test]
async fn court_added_to_a_live_session_is_filled() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4]).await;

    let body = json!({ "courtIds": queue.club.court_ids[..2] });
    queue
        .club
        .staff
        .patch(&format!("/sessions/{}", queue.session_id), body)
        .await
        .assert_status(200);

    assert_eq!(list_queue_names(&queue.get().await, ON_COURT), ["Player 1", "Player 2"]);
    let notifications = queue.players[1].get("/me/notifications").await.assert_status(200);
    assert!(
        notifications["items"]
            .as_array()
            .unwrap()
            .iter()
            .any(|item| item["title"] == "You're on Court 2")
    );
}

#[tokio::test]
async fn advance_on_one_instance_reaches_a_players_stream_on_another() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4]).await;
    let second_app = app.start_second_instance().await;
    let mut stream = second_app.connect_user(&queue.players[1]).open_event_stream().await;

    let body = queue.advance(0).await;

    let expected = json!({ "sessionId": queue.session_id, "version": body["version"] });
    assert_eq!(stream.read_event("queue").await, expected);
}
