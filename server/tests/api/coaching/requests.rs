use serde_json::{Value, json};
use uuid::Uuid;

use super::{CoachingFixture, create_fixture};
use crate::support::{TestCoach, get_id, pluck_items};

fn create_body(coach: &TestCoach, field: &str, value: Value) -> Value {
    let mut body =
        json!({ "coachId": coach.id, "date": "2027-06-03", "startTime": "10:00", "minutes": 60 });
    body[field] = value;
    body
}

#[tokio::test]
async fn request_has_the_club_local_time_and_the_price() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;

    let request = player
        .post("/coach-requests", create_body(coach, "minutes", json!(90)))
        .await
        .assert_status(201);

    assert_eq!(request["status"], "requested");
    assert_eq!(request["end"], "2027-06-03T11:30:00-05:00");
    assert_eq!(request["price"], 9000);
}

#[tokio::test]
async fn request_notifies_the_coach() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;

    player.request_lesson(coach, "10:00").await;

    assert_eq!(coach.user.list_notification_titles().await, ["New lesson request"]);
}

#[tokio::test]
async fn retried_request_is_created_once() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let id = Uuid::new_v4();
    player.post("/coach-requests", create_body(coach, "id", json!(id))).await.assert_status(201);

    player.post("/coach-requests", create_body(coach, "id", json!(id))).await.assert_status(201);

    assert_eq!(coach.user.list_field("/me/coach-inbox", "id").await, [json!(id)]);
}

#[tokio::test]
async fn invalid_values_name_their_field() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let cases = [
        ("minutes", json!(45)),
        ("note", json!("x".repeat(501))),
        ("startTime", json!("21:30")),
        ("date", json!("-9000-01-01")),
    ];

    for (field, value) in cases {
        player
            .post("/coach-requests", create_body(coach, field, value))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn request_in_the_past_is_rejected() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;

    let response =
        player.post("/coach-requests", create_body(coach, "date", json!("2027-05-31"))).await;

    response.assert_error(422, "slot_in_past");
}

#[tokio::test]
async fn unpublished_coach_takes_no_request() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    coach
        .user
        .patch(&format!("/coaches/{}", coach.id), json!({ "published": false }))
        .await
        .assert_status(200);

    let response = player.post("/coach-requests", create_body(coach, "note", json!(""))).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn club_with_coaching_off_takes_no_request() {
    let CoachingFixture { club, coach, player, .. } = &create_fixture().await;
    club.change_settings(json!({ "features": { "coaching": false } })).await;

    let response = player.post("/coach-requests", create_body(coach, "note", json!(""))).await;

    response.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn another_user_cannot_read_a_request() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    let response =
        app.create_user("Sam").await.get(&format!("/coach-requests/{}", get_id(&request))).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn inbox_flags_what_each_open_request_overlaps() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    player.book_lesson(coach, "10:00").await;
    for start_time in ["10:30", "12:00", "12:30", "13:30"] {
        player.request_lesson(coach, start_time).await;
    }

    let inbox = coach.user.get("/me/coach-inbox").await.assert_status(200);

    assert_eq!(
        json!(pluck_items(&inbox, "overlap")),
        json!([null, "lesson", "request", "request", null])
    );
}

#[tokio::test]
async fn unanswered_request_is_cancelled_at_its_start() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let request = player.request_lesson(coach, "10:00").await;

    app.set_time("2027-06-03T10:00:00-05:00");

    assert_eq!(player.reload_request(&request).await["status"], "cancelled");
}
