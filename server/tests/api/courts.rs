use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestClub, TestResponse};

async fn add_court(club: &TestClub, body: Value) -> TestResponse {
    club.staff.post(&format!("/clubs/{}/courts", club.id), body).await
}

async fn reorder_courts(club: &TestClub, court_ids: &[Uuid]) -> TestResponse {
    club.staff
        .put(&format!("/clubs/{}/court-order", club.id), json!({ "courtIds": court_ids }))
        .await
}

async fn list_labels(club: &TestClub) -> Vec<Value> {
    let detail = club.staff.get_club(club).await;
    detail["courts"].as_array().unwrap().iter().map(|court| court["label"].clone()).collect()
}

#[tokio::test]
async fn repeating_the_client_id_appends_one_court() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.court_count = 1).await;
    let body = json!({ "id": Uuid::new_v4(), "label": " Centre  Court " });

    add_court(&club, body.clone()).await.assert_status(201);
    add_court(&club, body).await.assert_status(201);

    assert_eq!(list_labels(&club).await, ["Court 1", "Centre Court"]);
}

#[tokio::test]
async fn club_has_at_most_64_courts() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.court_count = 64).await;

    add_court(&club, json!({ "label": "Court 65" })).await.assert_invalid_field("courtCount");
}

#[tokio::test]
async fn label_must_be_unique_ignoring_case() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let body = json!({ "label": "court 2" });

    let renamed = club.staff.patch(&format!("/courts/{}", club.court_ids[0]), body.clone()).await;

    renamed.assert_error(409, "court_label_taken");
    add_court(&club, body).await.assert_error(409, "court_label_taken");
}

#[tokio::test]
async fn update_court_keeps_an_absent_field() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let id = club.court_ids[0];

    club.staff.patch(&format!("/courts/{id}"), json!({ "indoor": true })).await.assert_status(200);

    assert_eq!(
        club.staff.get_club(&club).await["courts"][0],
        json!({ "id": id, "label": "Court 1", "indoor": true, "active": true })
    );
}

#[tokio::test]
async fn reordering_puts_unlisted_courts_last() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    reorder_courts(&club, &[club.court_ids[3], club.court_ids[1]]).await.assert_status(204);

    assert_eq!(list_labels(&club).await, ["Court 4", "Court 2", "Court 1", "Court 3"]);
}

#[tokio::test]
async fn reordering_rejects_a_court_of_another_club() {
    let app = TestApp::start().await;
    let (club, other_club) = (app.create_club().await, app.create_club().await);

    reorder_courts(&club, &other_club.court_ids).await.assert_invalid_field("courtIds");
}

#[tokio::test]
async fn activated_court_returns_to_its_position() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.court_count = 2).await;
    let court_id = club.court_ids[0];
    club.staff.post(&format!("/courts/{court_id}/deactivate"), json!({})).await.assert_status(204);
    assert_eq!(list_labels(&club).await, ["Court 2"]);

    club.staff.post(&format!("/courts/{court_id}/activate"), json!({})).await.assert_status(200);

    assert_eq!(list_labels(&club).await, ["Court 1", "Court 2"]);
}
