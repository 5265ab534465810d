use serde_json::{Value, json};

use super::{CoachingFixture, create_fixture, propose_time};
use crate::support::{TestClient, pluck_items};

async fn list_ids(user: &TestClient, path: &str) -> Value {
    json!(user.list_field(path, "id").await)
}

#[tokio::test]
async fn upcoming_scope_lists_open_requests_earliest_first() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let later = player.request_lesson(coach, "14:00").await;
    let earlier = player.book_lesson(coach, "10:00").await;
    let declined = player.request_lesson(coach, "12:00").await;
    coach.user.send_request_action(&declined, "decline").await.assert_status(200);

    let ids = list_ids(player, "/me/coach-requests?scope=upcoming").await;

    assert_eq!(ids, json!([earlier["id"], later["id"]]));
}

#[tokio::test]
async fn past_scope_lists_completed_and_declined_requests_latest_first() {
    let CoachingFixture { app, coach, player, .. } = &create_fixture().await;
    let completed = player.book_lesson(coach, "10:00").await;
    let declined = player.request_lesson(coach, "12:00").await;
    coach.user.send_request_action(&declined, "decline").await.assert_status(200);
    player.request_lesson(coach, "14:00").await;
    app.set_time("2027-06-03T11:00:00-05:00");

    let ids = list_ids(player, "/me/coach-requests?scope=past").await;

    assert_eq!(ids, json!([declined["id"], completed["id"]]));
}

#[tokio::test]
async fn inbox_sorts_a_proposal_by_its_proposed_time() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    let proposed = player.request_lesson(coach, "10:00").await;
    let requested = player.request_lesson(coach, "14:00").await;
    propose_time(coach, &proposed, "09:00").await;

    let ids = list_ids(&coach.user, "/me/coach-inbox").await;

    assert_eq!(ids, json!([requested["id"], proposed["id"]]));
}

#[tokio::test]
async fn inbox_omits_the_requests_that_a_coach_makes_as_a_player() {
    let CoachingFixture { app, club, coach, .. } = &create_fixture().await;

    coach.user.request_lesson(&app.create_coach(club).await, "10:00").await;

    assert_eq!(list_ids(&coach.user, "/me/coach-inbox").await, json!([]));
}

#[tokio::test]
async fn inbox_flags_a_request_that_overlaps_a_proposed_time() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    propose_time(coach, &player.request_lesson(coach, "10:00").await, "18:00").await;
    let body =
        json!({ "coachId": coach.id, "date": "2027-06-04", "startTime": "18:30", "minutes": 60 });
    let request = player.post("/coach-requests", body).await.assert_status(201);

    assert_eq!(coach.user.reload_request(&request).await["overlap"], "request");
}

#[tokio::test]
async fn deletion_preview_lists_a_proposal_at_its_proposed_time() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;
    propose_time(coach, &player.request_lesson(coach, "10:00").await, "18:00").await;

    let preview = player.get("/me/deletion-preview").await.assert_status(200);

    assert_eq!(pluck_items(&preview, "start"), ["2027-06-04T18:00:00-05:00"]);
}
