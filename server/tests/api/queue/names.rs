use serde_json::{Value, json};

use crate::support::{TestApp, TestQueue, get_id, list_queue_entries};

/// The stack holds Player 1, then Hana with her guest Marco, then the walk-in Frankie.
async fn create_queue_with_guest_and_walk_in(app: &TestApp) -> TestQueue {
    let queue = app.create_queue(1, &[1]).await;
    queue.post_as(&queue.players[0], "check-in", json!({})).await.assert_status(200);
    let host = app.create_user("Hana").await;
    let party = json!({ "partySize": 2, "guestNames": ["Marco"] });
    let path = format!("/sessions/{}/entries", queue.session_id);
    let entry = host.post(&path, party).await.assert_status(201);
    host.pay_session_entry(get_id(&entry)).await.assert_status(200);
    queue.post_as(&host, "check-in", json!({})).await.assert_status(200);
    queue.run_command("walk-ins", json!({ "name": "Frankie" })).await;
    queue
}

fn list_kinds_and_names(queue: &Value) -> Value {
    let entries = list_queue_entries(queue, &["waiting"]);
    let players = entries.iter().flat_map(|entry| entry["players"].as_array().unwrap());
    players.map(|player| json!([player["kind"], player["name"]])).collect()
}

#[tokio::test]
async fn joined_player_and_staff_see_the_names_of_guests_and_walk_ins() {
    let app = TestApp::start().await;
    let queue = create_queue_with_guest_and_walk_in(&app).await;

    let views = [queue.get_as(&queue.players[0]).await, queue.get().await];

    let expected = json!([
        ["member", "Player 1"],
        ["member", "Hana"],
        ["guest", "Marco"],
        ["walkIn", "Frankie"]
    ]);
    assert_eq!(views.each_ref().map(list_kinds_and_names), [expected.clone(), expected]);
}

#[tokio::test]
async fn user_who_has_not_joined_sees_no_name_of_a_guest_or_walk_in() {
    let app = TestApp::start().await;
    let queue = create_queue_with_guest_and_walk_in(&app).await;
    let viewer = app.create_member(&queue.club, "Sam").await;
    viewer.join_session(queue.session_id, 1).await;

    let view = queue.get_as(&viewer).await;

    let expected = json!([
        ["member", "Player 1"],
        ["member", "Hana"],
        ["unnamedGuest", "Hana"],
        ["walkIn", "Walk-in"]
    ]);
    assert_eq!(list_kinds_and_names(&view), expected);
}
