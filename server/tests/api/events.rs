use dinkline_server::events::{Delivery, Event, publish_events};
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;

#[tokio::test]
async fn stream_requires_a_token() {
    let app = TestApp::start().await;

    app.anonymous.get("/events").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn notification_event_equals_the_listed_notification() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let mut stream = player.open_event_stream().await;

    app.create_notifications(&player, &["First"]).await;

    let list = player.get("/me/notifications").await.assert_status(200);
    assert_eq!(stream.read_event("notification").await, list["items"][0]);
}

#[tokio::test]
async fn stream_omits_other_users_events() {
    let app = TestApp::start().await;
    let (player, other) = (app.create_user("Maya").await, app.create_user("Alex").await);
    let mut stream = player.open_event_stream().await;

    app.create_notifications(&other, &["For Alex"]).await;
    app.create_notifications(&player, &["For Maya"]).await;

    assert_eq!(stream.read_event("notification").await["title"], "For Maya");
}

#[tokio::test]
async fn event_reaches_a_stream_on_another_instance() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let player = app.create_user("Maya").await;
    let mut stream = second_instance.connect_user(&player).open_event_stream().await;
    let session_id = Uuid::now_v7();

    let event = Event::Queue { session_id, version: 7 };
    let mut connection = app.state.pool.acquire().await.unwrap();
    publish_events(&mut connection, &[Delivery { user_ids: vec![player.id], event }])
        .await
        .unwrap();

    assert_eq!(stream.read_event("queue").await, json!({ "sessionId": session_id, "version": 7 }));
}

#[tokio::test]
async fn open_streams_hold_no_pooled_connection() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let mut streams = Vec::new();

    for _ in 0..app.state.pool.options().get_max_connections() {
        streams.push(player.open_event_stream().await);
    }

    player.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn sign_out_ends_the_stream_on_another_instance() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let player = app.create_user("Maya").await;
    let stream = second_instance.connect_user(&player).open_event_stream().await;

    player.post("/auth/sign-out", json!({})).await.assert_status(204);

    assert_eq!(stream.read_to_end().await, Vec::<String>::new());
}

#[tokio::test]
async fn sign_out_keeps_the_stream_of_another_token() {
    let app = TestApp::start().await;
    let first_client = app.create_user("Maya").await;
    let mut stream = app.sign_in(&first_client.email).await.open_event_stream().await;

    first_client.post("/auth/sign-out", json!({})).await.assert_status(204);
    app.create_notifications(&first_client, &["After sign-out"]).await;

    assert_eq!(stream.read_event("notification").await["title"], "After sign-out");
}

#[tokio::test]
async fn shutdown_ends_the_stream() {
    let app = TestApp::start().await;
    let stream = app.create_user("Maya").await.open_event_stream().await;

    app.state.shutdown.cancel();

    assert_eq!(stream.read_to_end().await, Vec::<String>::new());
}

#[tokio::test]
async fn lagging_stream_ends_instead_of_skipping_events() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let stream = player.open_event_stream().await;

    let create_delivery = |version| Delivery {
        user_ids: vec![player.id],
        event: Event::Queue { session_id: Uuid::nil(), version },
    };
    let deliveries: Vec<_> = (0..2000).map(create_delivery).collect();
    publish_events(&mut app.state.pool.acquire().await.unwrap(), &deliveries).await.unwrap();

    assert!(stream.read_to_end().await.len() < deliveries.len());
}

#[tokio::test]
async fn listener_reconnection_ends_the_stream() {
    let app = TestApp::start().await;
    let stream = app.create_user("Maya").await.open_event_stream().await;

    let query = sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );
    query.execute(&app.state.pool).await.unwrap();

    assert_eq!(stream.read_to_end().await, Vec::<String>::new());
}
