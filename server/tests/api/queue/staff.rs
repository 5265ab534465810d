use serde_json::json;
use uuid::Uuid;

use super::{ON_COURT, STACK};
use crate::support::{TestApp, list_queue_entries, list_queue_names};

#[tokio::test]
async fn start_checks_everyone_in_and_fills_the_courts_in_joining_order() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[2, 2, 4, 1]).await;

    let body = queue.run_command("start", json!({ "checkInAll": true })).await;

    let entries = body["entries"].as_array().unwrap().iter();
    let summary: Vec<_> = entries
        .map(|entry| {
            json!([entry["state"], entry["position"], entry["playerCount"], entry["courtId"]])
        })
        .collect();
    let court_id = queue.club.court_ids[0];
    let expected = json!([
        ["onCourt", 0, 2, court_id],
        ["onCourt", 0, 2, court_id],
        ["onDeck", 1, 4, null],
        ["waiting", 2, 1, null],
    ]);
    assert_eq!(json!(summary), expected);
}

#[tokio::test]
async fn start_returns_409_without_a_court() {
    let app = TestApp::start().await;
    let queue = app.create_queue(0, &[]).await;

    let response = queue.post_as(&queue.club.staff, "start", json!({})).await;

    response.assert_error(409, "session_has_no_courts");
}

#[tokio::test]
async fn start_returns_403_when_the_queue_feature_is_off() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[]).await;
    queue.club.change_settings(json!({ "features": { "queue": false } })).await;

    let response = queue.post_as(&queue.club.staff, "start", json!({})).await;

    response.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn stored_queue_equals_the_response_to_a_command() {
    let app = TestApp::start().await;
    let queue = app.start_queue(2, &[2, 1, 1, 4, 3, 2, 2]).await;

    let body = queue.advance(1).await;

    assert_eq!(queue.get().await, body);
}

#[tokio::test]
async fn concurrent_advances_of_one_court_advance_it_once() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4, 4]).await;
    let second_app = app.start_second_instance().await;
    let clients = [queue.club.staff.clone(), second_app.connect_user(&queue.club.staff)];
    let body = queue.create_advance_body(0).await;

    let requests = clients.iter().map(|client| queue.post_as(client, "advance", body.clone()));
    let mut responses = app.race_writes("queues", requests).await;

    responses.sort_by_key(|response| response.status);
    responses.remove(0).assert_status(200);
    responses.remove(0).assert_error(409, "stale_version");
    assert_eq!(list_queue_names(&queue.get().await, ON_COURT), ["Player 2"]);
}

#[tokio::test]
async fn advance_accepts_a_version_from_before_a_check_in() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4]).await;
    let body = queue.create_advance_body(0).await;
    queue.run_command("walk-ins", json!({ "name": "Frankie" })).await;

    let result = queue.run_command("advance", body).await;

    assert_eq!(list_queue_names(&result, ON_COURT), ["Player 2"]);
}

#[tokio::test]
async fn advance_returns_422_for_a_court_outside_the_session() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;

    let response =
        queue.post_as(&queue.club.staff, "advance", queue.create_advance_body(3).await).await;

    response.assert_invalid_field("courtId");
}

#[tokio::test]
async fn advance_returns_403_for_a_player() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;

    let response =
        queue.post_as(&queue.players[0], "advance", queue.create_advance_body(0).await).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn undo_restores_the_game_and_keeps_a_later_walk_in() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4]).await;
    queue.advance(0).await;
    queue.run_command("walk-ins", json!({ "name": "Frankie" })).await;

    queue.undo().await;

    let body = queue.get().await;
    assert_eq!(list_queue_names(&body, ON_COURT), ["Player 1"]);
    assert_eq!(list_queue_names(&body, STACK), ["Player 2", "Frankie"]);
    assert_eq!(body["gameCount"], 0);
}

#[tokio::test]
async fn undo_of_start_returns_the_session_to_scheduled() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;

    queue.undo().await;

    assert_eq!(queue.club.staff.get_session(queue.session_id).await["status"], "scheduled");
}

#[tokio::test]
async fn repeated_walk_in_id_adds_one_player() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[]).await;
    let body = json!({ "id": Uuid::new_v4(), "name": "  Frankie  Dunn " });
    queue.run_command("walk-ins", body.clone()).await;

    let result = queue.run_command("walk-ins", body).await;

    assert_eq!(list_queue_names(&result, STACK), ["Frankie Dunn"]);
}

#[tokio::test]
async fn walk_in_id_does_not_load_another_sessions_party() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[]).await;
    let other_queue = app.create_queue(1, &[2]).await;
    let body = json!({ "id": other_queue.entry_ids[0], "name": "Frankie" });

    queue.run_command("walk-ins", body).await;

    assert_eq!(queue.get().await["console"]["absentParties"], json!([]));
}

#[tokio::test]
async fn walk_in_returns_422_for_a_blank_name() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[]).await;

    let response = queue.post_as(&queue.club.staff, "walk-ins", json!({ "name": " " })).await;

    response.assert_invalid_field("name");
}

#[tokio::test]
async fn short_handed_game_from_the_alert_fills_the_idle_court() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[3, 2]).await;
    let entry_id = queue.get().await["console"]["alert"]["entryId"].clone();

    let body = queue.run_command("short-handed", json!({ "entryId": entry_id })).await;

    assert_eq!(list_queue_names(&body, ON_COURT), ["Player 1"]);
}

#[tokio::test]
async fn assign_returns_409_for_more_than_four_players() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[3, 2]).await;
    let mut body = queue.create_advance_body(0).await;
    let view = queue.get().await;
    body["entryIds"] =
        list_queue_entries(&view, STACK).iter().map(|entry| entry["id"].clone()).collect();

    let response = queue.post_as(&queue.club.staff, "assign", body).await;

    response.assert_error(409, "invalid_group_size");
}
