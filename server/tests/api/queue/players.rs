use serde_json::{Value, json};

use super::STACK;
use crate::support::{TestApp, TestClient, list_queue_names};

async fn list_queue_notifications(player: &TestClient) -> Vec<Value> {
    let page = player.get("/me/notifications").await.assert_status(200);
    let items = page["items"].as_array().unwrap().iter();
    items.filter(|item| item["kind"] == "queue").map(|item| item["title"].clone()).collect()
}

async fn get_active_queue(player: &TestClient) -> Value {
    player.get("/me/active-queue").await.assert_status(200)["queue"].take()
}

#[tokio::test]
async fn check_in_enters_the_party_at_the_back_as_one_entry() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[1, 3]).await;
    queue.post_as(&queue.players[0], "check-in", json!({})).await.assert_status(200);

    let body = queue.post_as(&queue.players[1], "check-in", json!({})).await.assert_status(200);

    assert_eq!(
        (&body["myEntry"]["position"], &body["myEntry"]["playerCount"]),
        (&json!(2), &json!(3))
    );
}

#[tokio::test]
async fn check_in_returns_409_more_than_an_hour_before_the_start() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[1]).await;
    app.set_time("2027-06-01T10:59:59Z");

    let response = queue.post_as(&queue.players[0], "check-in", json!({})).await;

    response.assert_error(409, "check_in_not_open");
}

#[tokio::test]
async fn check_in_returns_403_for_an_unpaid_hold() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[]).await;
    let player = app.create_user("Unpaid Player").await;
    player.join_session(queue.session_id, 1).await;

    queue.post_as(&player, "check-in", json!({})).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn player_cannot_check_in_another_party() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[1, 1]).await;

    let body = json!({ "sessionEntryId": queue.entry_ids[1] });

    queue.post_as(&queue.players[0], "check-in", body).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn player_cannot_start_another_players_break() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[1, 1]).await;
    let player_id = queue.get().await["entries"][1]["players"][0]["id"].clone();

    let body = json!({ "isOnBreak": true, "playerId": player_id });

    queue.post_as(&queue.players[0], "break", body).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn player_does_not_see_the_console() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[1]).await;

    assert_eq!(queue.get_as(&queue.players[0]).await["console"], Value::Null);
}

#[tokio::test]
async fn waiting_player_sees_the_estimate_in_club_time() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4, 4]).await;

    let body = queue.get_as(&queue.players[2]).await;

    assert_eq!(body["myEntry"]["estimatedStart"], "2027-06-01T07:30:00-05:00");
}

#[tokio::test]
async fn every_status_change_writes_one_notification() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4, 4]).await;

    for _ in 0..3 {
        queue.advance(0).await;
    }
    queue.run_command("end", json!({})).await;

    let expected =
        ["That's a wrap", "Good game", "You're on Court 1", "You're on deck", "You're checked in"];
    assert_eq!(list_queue_notifications(&queue.players[2]).await, expected);
}

#[tokio::test]
async fn leave_makes_my_entry_done_and_removes_it_from_the_stack() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 2, 1]).await;

    queue.post_as(&queue.players[1], "leave", json!({})).await.assert_status(200);

    let body = queue.get_as(&queue.players[1]).await;
    assert_eq!(body["myEntry"]["state"], "done");
    assert_eq!(list_queue_names(&body, STACK), ["Player 3"]);
}

#[tokio::test]
async fn active_queue_is_the_one_that_the_player_waits_in() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4, 4]).await;

    assert_eq!(get_active_queue(&queue.players[1]).await["myEntry"]["state"], "onDeck");
}

#[tokio::test]
async fn active_queue_appears_when_check_in_opens() {
    let app = TestApp::start().await;
    let queue = app.create_queue(1, &[1]).await;

    app.set_time("2027-06-01T10:59:59Z");
    assert_eq!(get_active_queue(&queue.players[0]).await, Value::Null);
    app.set_time("2027-06-01T11:00:00Z");
    assert_eq!(get_active_queue(&queue.players[0]).await["canCheckIn"], true);
}

#[tokio::test]
async fn active_queue_is_null_after_leaving() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[1]).await;

    queue.post_as(&queue.players[0], "leave", json!({})).await.assert_status(200);

    assert_eq!(get_active_queue(&queue.players[0]).await, Value::Null);
}
