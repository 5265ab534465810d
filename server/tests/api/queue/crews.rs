use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestQueue, TestResponse};

/// Players 2 and 4 are a crew, and wait with Players 3 and 5 behind a party on court.
async fn create_crew_queue(app: &TestApp) -> (TestQueue, Uuid) {
    let queue = app.start_queue(1, &[4, 1, 1, 1, 1]).await;
    let crew = app.create_crew(&[&queue.players[1], &queue.players[3]]).await;
    (queue, crew.id)
}

async fn combine_players(
    queue: &TestQueue,
    crew_id: Uuid,
    caller_index: usize,
    other_index: usize,
) -> TestResponse {
    let body = json!({ "crewId": crew_id, "userIds": [queue.players[other_index].id] });
    queue.post_as(&queue.players[caller_index], "combine", body).await
}

#[tokio::test]
async fn combine_makes_one_entry_at_the_latest_position() {
    let app = TestApp::start().await;
    let (queue, crew_id) = create_crew_queue(&app).await;

    let entry = combine_players(&queue, crew_id, 1, 3).await.assert_status(200)["myEntry"].take();

    assert_eq!(entry["userIds"], json!([queue.players[1].id, queue.players[3].id]));
    assert_eq!((&entry["position"], &entry["crewId"]), (&json!(2), &json!(crew_id)));
}

#[tokio::test]
async fn combine_returns_404_for_a_caller_outside_the_crew() {
    let app = TestApp::start().await;
    let (queue, crew_id) = create_crew_queue(&app).await;

    combine_players(&queue, crew_id, 2, 3).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn combine_returns_422_for_a_player_outside_the_crew() {
    let app = TestApp::start().await;
    let (queue, crew_id) = create_crew_queue(&app).await;

    combine_players(&queue, crew_id, 1, 2).await.assert_invalid_field("userIds");
}

#[tokio::test]
async fn separate_returns_each_member_to_their_own_entry() {
    let app = TestApp::start().await;
    let (queue, crew_id) = create_crew_queue(&app).await;
    combine_players(&queue, crew_id, 1, 3).await.assert_status(200);

    let body = queue.post_as(&queue.players[3], "separate", json!({})).await.assert_status(200);

    assert_eq!(body["myEntry"]["userIds"], json!([queue.players[3].id]));
}

#[tokio::test]
async fn match_is_offered_from_a_crews_game_until_it_is_recorded() {
    let app = TestApp::start().await;
    let (queue, crew_id) = create_crew_queue(&app).await;
    let (first, second) = (&queue.players[1], &queue.players[3]);
    combine_players(&queue, crew_id, 1, 3).await.assert_status(200);
    queue.advance(0).await;
    queue.advance(0).await;
    assert_eq!(queue.get_as(first).await["matchOffer"]["userIds"], json!([first.id, second.id]));

    let result = json!({ "teamA": [first.id], "teamB": [second.id], "scoreA": 11, "scoreB": 9 });
    second.post(&format!("/crews/{crew_id}/results"), result).await.assert_status(201);

    assert_eq!(queue.get_as(first).await["matchOffer"], Value::Null);
}
