use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, get_id, pluck_items};

async fn start_with_notifications(titles: &[&str]) -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    app.create_notifications(&player, titles).await;
    (app, player)
}

async fn get_unread_count(user: &TestClient) -> Value {
    user.get("/me/notifications/unread-count").await.assert_status(200)["count"].take()
}

#[tokio::test]
async fn list_pages_from_newest_to_oldest() {
    let (_app, player) = start_with_notifications(&["First", "Second", "Third"]).await;

    let first_page = player.get("/me/notifications?limit=2").await.assert_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = player.get(&format!("/me/notifications?cursor={cursor}")).await.body;

    assert_eq!(pluck_items(&first_page, "title"), ["Third", "Second"]);
    assert_eq!(pluck_items(&last_page, "title"), ["First"]);
}

#[tokio::test]
async fn list_omits_other_users_notifications() {
    let (app, _player) = start_with_notifications(&["First"]).await;

    let page = app.create_user("Alex").await.get("/me/notifications").await.assert_status(200);

    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn mark_read_changes_one_notification() {
    let (_app, player) = start_with_notifications(&["First", "Second"]).await;
    let id = get_id(&player.get("/me/notifications").await.body["items"][0]);

    player.post(&format!("/notifications/{id}/read"), json!({})).await.assert_status(204);

    assert_eq!(player.list_field("/me/notifications", "read").await, [true, false]);
}

#[tokio::test]
async fn mark_read_returns_404_for_another_users_notification() {
    let (app, player) = start_with_notifications(&["First"]).await;
    let id = get_id(&player.get("/me/notifications").await.body["items"][0]);
    let other = app.create_user("Alex").await;

    other.post(&format!("/notifications/{id}/read"), json!({})).await.assert_status(404);

    assert_eq!(get_unread_count(&player).await, 1);
}

#[tokio::test]
async fn mark_all_read_clears_only_the_callers_count() {
    let (app, player) = start_with_notifications(&["First", "Second"]).await;
    let other = app.create_user("Alex").await;
    app.create_notifications(&other, &["First"]).await;

    player.post("/me/notifications/read", json!({})).await.assert_status(204);

    assert_eq!(get_unread_count(&player).await, 0);
    assert_eq!(get_unread_count(&other).await, 1);
}

#[tokio::test]
async fn email_has_the_notifications_title_and_body() {
    let (app, player) = start_with_notifications(&["A court opened up"]).await;

    app.run_jobs().await;

    let email = app.fakes.mailer.list_emails(&player.email).remove(0);
    assert_eq!(email.subject, "A court opened up");
    assert_eq!(email.body, "Court 2 is free.\n\nOpen Dinkline for the details.\n");
}

#[tokio::test]
async fn two_instances_send_each_email_once() {
    let (app, player) = start_with_notifications(&["Title"; 50]).await;
    let second_instance = app.start_second_instance().await;

    tokio::join!(app.run_jobs(), second_instance.run_jobs());
    app.advance_time(SignedDuration::from_hours(1));
    app.run_jobs().await;

    assert_eq!(app.fakes.mailer.list_emails(&player.email).len(), 50);
}

#[tokio::test]
async fn job_skips_an_email_that_another_instance_is_claiming() {
    let (app, player) = start_with_notifications(&["First", "Second"]).await;
    let mut claim_transaction = app.state.pool.begin().await.unwrap();
    let query = sqlx::query("SELECT FROM email_outbox LIMIT 1 FOR UPDATE");
    query.execute(&mut *claim_transaction).await.unwrap();

    app.run_jobs().await;

    assert_eq!(app.fakes.mailer.list_emails(&player.email).len(), 1);
}

#[tokio::test]
async fn failed_email_is_retried_after_a_minute() {
    let (app, player) = start_with_notifications(&["First"]).await;
    app.fakes.mailer.set_unavailable(true);
    app.run_jobs().await;
    app.fakes.mailer.set_unavailable(false);

    app.advance_time(SignedDuration::from_mins(1));
    app.run_jobs().await;

    assert_eq!(app.fakes.mailer.list_emails(&player.email).len(), 1);
}

#[tokio::test]
async fn email_is_dropped_after_ten_failures() {
    let (app, _player) = start_with_notifications(&["First"]).await;
    app.fakes.mailer.set_unavailable(true);
    let mut row_counts = Vec::new();

    for _ in 0..10 {
        app.run_jobs().await;
        row_counts.push(app.count_table_rows("email_outbox").await);
        app.advance_time(SignedDuration::from_hours(5));
    }

    assert_eq!(row_counts, [1, 1, 1, 1, 1, 1, 1, 1, 1, 0]);
}
