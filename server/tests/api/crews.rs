use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, get_id};

fn list_member_ids(crew: &Value) -> Vec<Uuid> {
    crew["members"].as_array().unwrap().iter().map(get_id).collect()
}

#[tokio::test]
async fn creator_is_the_owner_and_only_member() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let crew = player.post("/crews", json!({ "name": " Net  Gains " })).await.assert_status(201);

    assert_eq!((&crew["name"], &crew["ownerId"]), (&json!("Net Gains"), &json!(player.id)));
    assert_eq!(crew["members"], json!([{ "id": player.id, "displayName": "Maya", "skill": 3.5 }]));
}

#[tokio::test]
async fn repeated_create_makes_one_crew() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let body = json!({ "id": Uuid::new_v4(), "name": "Net Gains" });

    let (first, second) =
        tokio::join!(player.post("/crews", body.clone()), player.post("/crews", body));

    assert_eq!(first.assert_status(201), second.assert_status(201));
}

#[tokio::test]
async fn create_with_another_crews_id_returns_404() {
    let app = TestApp::start().await;
    let (crew, _) = app.create_crew_of(1).await;
    let non_member = app.create_user("Alex").await;

    non_member.post("/crews", json!({ "id": crew.id, "name": "Mine" })).await.assert_status(404);
}

#[tokio::test]
async fn name_over_40_characters_returns_422() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    player.post("/crews", json!({ "name": "a".repeat(41) })).await.assert_invalid_field("name");
}

#[tokio::test]
async fn invite_code_ignores_case_and_spaces() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(1).await;
    let player = app.create_user("Alex").await;
    let code = crew.invite_code.to_lowercase();

    let response = player.join_crew(&format!(" {} {} ", &code[..3], &code[3..])).await;

    assert_eq!(list_member_ids(&response.assert_status(200)), [members[0].id, player.id]);
}

#[tokio::test]
async fn joining_again_changes_nothing() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;

    for _ in 0..11 {
        members[1].join_crew(&crew.invite_code).await.assert_status(200);
    }

    assert_eq!(list_member_ids(&members[0].get_crew(&crew).await), [members[0].id, members[1].id]);
}

#[tokio::test]
async fn ten_wrong_invite_codes_block_joining_for_an_hour() {
    let app = TestApp::start().await;
    let (crew, _) = app.create_crew_of(1).await;
    let player = app.create_user("Alex").await;
    for _ in 0..10 {
        player.join_crew("00\0 000").await.assert_error(404, "invite_code_not_found");
    }

    player.join_crew(&crew.invite_code).await.assert_error(429, "rate_limited");
    app.advance_time(SignedDuration::from_hours(1));
    player.join_crew(&crew.invite_code).await.assert_status(200);
}

#[tokio::test]
async fn concurrent_joins_stop_at_100_members() {
    let app = TestApp::start().await;
    let (crew, _) = app.create_crew_of(99).await;
    let players = app.create_users(6).await;
    // Opens the pool's connections first, so that the joins overlap.
    join_all(players.iter().cycle().take(60).map(|player| player.get("/me"))).await;

    let responses =
        join_all(players.iter().map(|player| player.join_crew(&crew.invite_code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409, 409, 409, 409, 409]);
}

#[tokio::test]
async fn non_member_gets_404_from_every_crew_route() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;
    let non_member = app.create_user("Alex").await;

    let responses = [
        non_member.get(&crew.get_path("")).await,
        non_member.get(&crew.get_path("/results")).await,
        non_member.record_singles(&crew, &members[0], (11, 9)).await,
        non_member.patch(&crew.get_path(""), json!({ "name": "Mine" })).await,
        non_member.post(&crew.get_path("/invite-code"), json!({})).await,
        non_member.post(&crew.get_path("/leave"), json!({})).await,
        non_member.delete(&crew.get_path(&format!("/members/{}", members[1].id))).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 7]);
}

#[tokio::test]
async fn only_the_owner_manages_the_crew() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(3).await;

    let responses = [
        members[1].patch(&crew.get_path(""), json!({ "name": "Mine" })).await,
        members[1].post(&crew.get_path("/invite-code"), json!({})).await,
        members[1].delete(&crew.get_path(&format!("/members/{}", members[2].id))).await,
    ];

    assert_eq!(responses.map(|response| response.status), [403; 3]);
}

#[tokio::test]
async fn owner_renames_the_crew() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(1).await;

    let response = members[0].patch(&crew.get_path(""), json!({ "name": "Lob City" })).await;

    assert_eq!(response.assert_status(200)["name"], "Lob City");
}

#[tokio::test]
async fn new_invite_code_replaces_the_previous_one() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(1).await;
    let player = app.create_user("Alex").await;

    let body = members[0].post(&crew.get_path("/invite-code"), json!({})).await.assert_status(200);

    player.join_crew(&crew.invite_code).await.assert_status(404);
    player.join_crew(body["inviteCode"].as_str().unwrap()).await.assert_status(200);
}

#[tokio::test]
async fn removed_member_cannot_see_or_rejoin_the_crew() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;

    let path = crew.get_path(&format!("/members/{}", members[1].id));
    members[0].delete(&path).await.assert_status(204);

    members[1].get(&crew.get_path("")).await.assert_status(404);
    members[1].join_crew(&crew.invite_code).await.assert_status(404);
}

#[tokio::test]
async fn owner_cannot_remove_themselves() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;

    let path = crew.get_path(&format!("/members/{}", members[0].id));

    members[0].delete(&path).await.assert_invalid_field("userId");
}

#[tokio::test]
async fn leaving_owner_passes_the_crew_to_the_longest_standing_member() {
    let app = TestApp::start().await;
    let users = app.create_users(3).await;
    let crew = app.create_crew(&[&users[0], &users[2], &users[1]]).await;

    users[0].leave_crew(&crew).await;

    assert_eq!(users[1].get_crew(&crew).await["ownerId"], json!(users[2].id));
}

#[tokio::test]
async fn concurrent_departures_leave_the_remaining_member_as_owner() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(8).await;

    join_all(members[..7].iter().map(|member| member.leave_crew(&crew))).await;

    assert_eq!(members[7].get_crew(&crew).await["ownerId"], json!(members[7].id));
}

#[tokio::test]
async fn crew_with_no_members_cannot_be_joined() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(1).await;

    members[0].leave_crew(&crew).await;

    members[0].join_crew(&crew.invite_code).await.assert_error(404, "invite_code_not_found");
}

#[tokio::test]
async fn my_crews_lists_the_callers_record() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;
    app.create_crew_of(1).await;
    for scores in [(11, 9), (4, 11), (6, 11)] {
        members[0].record_singles(&crew, &members[1], scores).await.assert_status(201);
    }

    let page = members[1].get("/me/crews").await.assert_status(200);

    let expected = json!([{
        "id": crew.id, "name": "Net Gains", "memberNames": ["Player 1", "Player 2"],
        "myWins": 2, "myLosses": 1, "lastPlayedAt": app.get_time(),
    }]);
    assert_eq!(page["items"], expected);
}
