use serde_json::json;

use crate::support::{TestApp, TestClient};

async fn set_push_token(user: &TestClient, token: &str) {
    user.put("/me/push-token", json!({ "token": token })).await.assert_status(204);
}

async fn find_push_token(app: &TestApp, user: &TestClient) -> Option<String> {
    let query = sqlx::query_scalar("SELECT push_token FROM users WHERE id = $1").bind(user.id);
    query.fetch_one(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn update_me_changes_only_the_given_field() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    let profile =
        player.patch("/me", json!({ "displayName": " Zoë  Z " })).await.assert_status(200);

    assert_eq!((&profile["displayName"], &profile["skill"]), (&json!("Zoë Z"), &json!(3.5)));
}

#[tokio::test]
async fn update_me_rejects_a_blank_or_oversized_name() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    for name in ["  ", &"a".repeat(81)] {
        let response = player.patch("/me", json!({ "displayName": name })).await;
        response.assert_invalid_field("displayName");
    }
}

#[tokio::test]
async fn update_me_with_skill_out_of_range_changes_nothing() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    for skill in [1.9, 5.6] {
        let response = player.patch("/me", json!({ "displayName": "Zoë", "skill": skill })).await;
        response.assert_invalid_field("skill");
    }

    assert_eq!(player.get("/me").await.body["displayName"], "Maya");
}

#[tokio::test]
async fn me_lists_the_clubs_where_the_caller_is_staff() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    let profile = club.staff.get("/me").await.assert_status(200);

    assert_eq!(profile["isStaff"], true);
    assert_eq!(profile["staffClubs"], json!([{ "id": club.id, "name": "Riverside" }]));
}

#[tokio::test]
async fn plain_member_is_neither_staff_nor_coach() {
    let app = TestApp::start().await;
    let member = app.create_member(&app.create_club().await, "Maya").await;

    let profile = member.get("/me").await.assert_status(200);

    assert_eq!([&profile["isStaff"], &profile["isCoach"]], [false, false]);
}

#[tokio::test]
async fn push_token_moves_to_the_account_that_registered_it_last() {
    let app = TestApp::start().await;
    let (first, second) = (app.create_user("Maya").await, app.create_user("Alex").await);
    set_push_token(&first, "phone-1").await;

    set_push_token(&second, "phone-1").await;

    assert_eq!(find_push_token(&app, &first).await, None);
    assert_eq!(find_push_token(&app, &second).await.as_deref(), Some("phone-1"));
}

#[tokio::test]
async fn sign_out_clears_the_push_token() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    set_push_token(&player, "phone-1").await;

    player.post("/auth/sign-out", json!({})).await.assert_status(204);

    assert_eq!(find_push_token(&app, &player).await, None);
}

#[tokio::test]
async fn me_counts_only_the_coachs_unanswered_requests() {
    let app = TestApp::start().await;
    let coach = app.create_coach(&app.create_club().await).await;
    let player = app.create_user("Maya").await;
    player.request_lesson(&coach, "10:00").await;
    player.book_lesson(&coach, "15:00").await;

    let profile = coach.user.get("/me").await.assert_status(200);

    assert_eq!(profile["coachProfiles"][0]["id"], json!(coach.id));
    assert_eq!(profile["pendingCoachRequestCount"], 1);
}
