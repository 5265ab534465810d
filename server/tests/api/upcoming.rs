use serde_json::json;

use crate::support::{BOOKING_START, TestApp, pluck_items};

#[tokio::test]
async fn lists_confirmed_items_soonest_first() {
    let app = TestApp::start().await;
    let (club, player) = (app.create_club().await, app.create_user("Maya").await);
    let session_id = app.create_session(&club).await;
    player.join_and_pay(session_id, 1).await;
    let lesson = player.book_lesson(&app.create_coach(&club).await, "15:00").await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    let page = player.get("/me/upcoming").await.assert_status(200);

    assert_eq!(json!(pluck_items(&page, "id")), json!([booking["id"], lesson["id"], session_id]));
    assert_eq!(pluck_items(&page, "title"), ["Court 1", "Lesson with Rosa", "Saturday Social"]);
    assert_eq!(page["items"][0]["start"], BOOKING_START);
}

#[tokio::test]
async fn omits_unpaid_items() {
    let app = TestApp::start().await;
    let (club, player) = (app.create_club().await, app.create_user("Maya").await);
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    player.join_session(app.create_session(&club).await, 1).await;
    player.request_lesson(&app.create_coach(&club).await, "15:00").await;

    assert_eq!(player.get("/me/upcoming").await.assert_status(200)["items"], json!([]));
}

#[tokio::test]
async fn omits_items_that_have_started() {
    let app = TestApp::start().await;
    let (club, player) = (app.create_club().await, app.create_user("Maya").await);
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    app.set_time(BOOKING_START);

    assert_eq!(player.get("/me/upcoming").await.assert_status(200)["items"], json!([]));
}
