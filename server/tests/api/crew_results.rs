use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestCrew, get_id};

fn create_match(team_a: &[&TestClient], team_b: &[&TestClient]) -> Value {
    let to_ids = |team: &[&TestClient]| team.iter().map(|user| user.id).collect::<Vec<_>>();
    json!({ "teamA": to_ids(team_a), "teamB": to_ids(team_b), "scoreA": 11, "scoreB": 9 })
}

/// Returns each row of the win table as `[userId, wins, losses]`.
fn list_records(crew: &Value) -> Value {
    let rows = crew["standings"].as_array().unwrap();
    rows.iter().map(|row| json!([row["userId"], row["wins"], row["losses"]])).collect()
}

/// Returns the path of a result in which `winner`, who records it, beats `loser`.
async fn record_win(crew: &TestCrew, winner: &TestClient, loser: &TestClient) -> String {
    let result = winner.record_singles(crew, loser, (11, 9)).await.assert_status(201);
    format!("/crew-results/{}", get_id(&result))
}

#[tokio::test]
async fn doubles_result_updates_the_win_table() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(4).await;
    let body = create_match(&[&users[2], &users[3]], &[&users[0], &users[1]]);

    users[0].post(&crew.get_path("/results"), body).await.assert_status(201);

    let expected =
        json!([[users[2].id, 1, 0], [users[3].id, 1, 0], [users[0].id, 0, 1], [users[1].id, 0, 1]]);
    assert_eq!(list_records(&users[0].get_crew(&crew).await), expected);
}

#[tokio::test]
async fn valid_scores_are_saved() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;

    for scores in [(11, 9), (13, 11), (0, 11), (21, 3), (97, 99)] {
        users[0].record_singles(&crew, &users[1], scores).await.assert_status(201);
    }
}

#[tokio::test]
async fn score_without_11_points_or_a_lead_of_2_is_rejected() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;

    for scores in [(11, 10), (10, 8), (10, 11), (11, 11), (0, 0)] {
        users[0].record_singles(&crew, &users[1], scores).await.assert_error(422, "invalid_score");
    }

    assert_eq!(users[0].get_crew(&crew).await["matchCount"], 0);
}

#[tokio::test]
async fn score_outside_0_to_99_names_its_field() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;

    users[0].record_singles(&crew, &users[1], (100, 9)).await.assert_invalid_field("scoreA");
    users[0].record_singles(&crew, &users[1], (11, -1)).await.assert_invalid_field("scoreB");
}

#[tokio::test]
async fn repeated_player_is_rejected() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(4).await;
    let on_both_teams = create_match(&[&users[0], &users[1]], &[&users[1], &users[2]]);
    let twice_on_one_team = create_match(&[&users[0], &users[0]], &[&users[1], &users[2]]);

    for body in [on_both_teams, twice_on_one_team] {
        users[0].post(&crew.get_path("/results"), body).await.assert_error(422, "duplicate_player");
    }
}

#[tokio::test]
async fn non_member_player_is_rejected() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(1).await;
    let non_member = app.create_user("Alex").await;

    let response = users[0].record_singles(&crew, &non_member, (11, 9)).await;

    response.assert_error(422, "player_not_in_crew");
}

#[tokio::test]
async fn teams_must_be_one_or_two_a_side() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(3).await;
    let path = crew.get_path("/results");

    users[0].post(&path, create_match(&[], &[])).await.assert_invalid_field("teamA");
    let unequal_teams = create_match(&[&users[0]], &[&users[1], &users[2]]);
    users[0].post(&path, unequal_teams).await.assert_invalid_field("teamB");
}

#[tokio::test]
async fn repeated_request_records_and_notifies_once() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let mut body = create_match(&[&users[0]], &[&users[1]]);
    body["id"] = json!(Uuid::new_v4());

    for _ in 0..2 {
        users[0].post(&crew.get_path("/results"), body.clone()).await.assert_status(201);
    }

    assert_eq!(users[0].get_crew(&crew).await["matchCount"], 1);
    assert_eq!(users[1].get("/me/notifications/unread-count").await.body["count"], 1);
}

#[tokio::test]
async fn opponent_is_notified_with_their_own_score_first() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;

    record_win(&crew, &users[0], &users[1]).await;

    let page = users[1].get("/me/notifications").await.assert_status(200);
    assert_eq!(page["items"][0]["body"], "You lost 9–11 in Net Gains.");
}

#[tokio::test]
async fn since_limits_the_standings() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    app.set_time("2027-06-30T23:59:59-05:00");
    record_win(&crew, &users[0], &users[1]).await;
    app.set_time("2027-07-01T00:00:00-05:00");
    record_win(&crew, &users[1], &users[0]).await;

    let july = users[0].get(&crew.get_path("?since=2027-07-01T00:00:00-05:00")).await;

    let expected = json!([[users[1].id, 1, 0], [users[0].id, 0, 1]]);
    assert_eq!(list_records(&july.assert_status(200)), expected);
}

#[tokio::test]
async fn standings_are_unchanged_when_a_member_leaves() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    record_win(&crew, &users[1], &users[0]).await;
    let before = users[0].get_crew(&crew).await;

    users[1].leave_crew(&crew).await;

    let after = users[0].get_crew(&crew).await;
    assert_eq!(after["standings"], before["standings"]);
    assert_eq!(after["formerMembers"][0]["displayName"], "Player 2");
}

#[tokio::test]
async fn results_are_listed_newest_first_with_the_edit_permission() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    users[0].record_singles(&crew, &users[1], (11, 1)).await.assert_status(201);
    users[1].record_singles(&crew, &users[0], (11, 2)).await.assert_status(201);

    let page = users[1].get(&crew.get_path("/results")).await.assert_status(200);

    let items = page["items"].as_array().unwrap().iter();
    let rows: Value = items.map(|item| json!([item["scoreB"], item["canEdit"]])).collect();
    assert_eq!(rows, json!([[2, true], [1, false]]));
}

#[tokio::test]
async fn recorder_corrects_a_result() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let path = record_win(&crew, &users[1], &users[0]).await;

    users[1].put(&path, create_match(&[&users[0]], &[&users[1]])).await.assert_status(200);

    let expected = json!([[users[0].id, 1, 0], [users[1].id, 0, 1]]);
    assert_eq!(list_records(&users[0].get_crew(&crew).await), expected);
}

#[tokio::test]
async fn correction_is_validated() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let path = record_win(&crew, &users[0], &users[1]).await;
    let mut body = create_match(&[&users[0]], &[&users[1]]);
    body["scoreB"] = json!(10);

    users[0].put(&path, body).await.assert_error(422, "invalid_score");
}

#[tokio::test]
async fn correction_may_keep_a_player_who_left() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let path = record_win(&crew, &users[0], &users[1]).await;
    users[1].leave_crew(&crew).await;

    users[0].put(&path, create_match(&[&users[1]], &[&users[0]])).await.assert_status(200);
}

#[tokio::test]
async fn owner_deletes_another_members_result() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let path = record_win(&crew, &users[1], &users[0]).await;

    users[0].delete(&path).await.assert_status(204);

    assert_eq!(users[0].get_crew(&crew).await["matchCount"], 0);
}

#[tokio::test]
async fn other_member_cannot_change_a_result() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(3).await;
    let path = record_win(&crew, &users[1], &users[2]).await;

    users[2].put(&path, create_match(&[&users[2]], &[&users[1]])).await.assert_status(403);
    users[2].delete(&path).await.assert_status(403);
}

#[tokio::test]
async fn recorder_who_left_loses_access_to_the_result() {
    let app = TestApp::start().await;
    let (crew, users) = app.create_crew_of(2).await;
    let path = record_win(&crew, &users[1], &users[0]).await;

    users[1].leave_crew(&crew).await;

    users[1].get(&path).await.assert_status(404);
    users[1].delete(&path).await.assert_status(404);
}
