//! Two instances that run the background jobs at the same time.

use dinkline_dev::payment_gateway::GatewayBehaviour;
use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;

use crate::support::{BOOKING_START, FAILING_REFUNDS, TestApp, wait_until};

async fn run_jobs_on_two_instances(app: &TestApp) {
    let second_instance = app.start_second_instance().await;
    join_all([app, &second_instance, app, &second_instance].map(TestApp::run_jobs)).await;
}

#[tokio::test]
async fn closure_refunds_and_emails_each_player_once() {
    let app = TestApp::start().await;
    let (club, players) = (app.create_club().await, app.create_users(4).await);
    for (player, court_id) in players.iter().zip(&club.court_ids) {
        player.book_court(*court_id, BOOKING_START, 60).await;
    }
    let gateway = &app.fakes.payment_gateway;
    gateway.set_behaviour(FAILING_REFUNDS);
    club.request_closure(&club.court_ids, "10:00", "11:00", true).await.assert_status(201);
    // The delay keeps one instance's refunds in progress while the other instance looks for work.
    gateway.set_behaviour(GatewayBehaviour { delay_ms: Some(500), ..Default::default() });
    app.advance_time(SignedDuration::from_mins(1));

    run_jobs_on_two_instances(&app).await;

    assert_eq!(gateway.get_calls().refunds.len(), players.len());
    for player in &players {
        assert_eq!(app.fakes.mailer.list_emails(&player.email).len(), 1);
    }
    app.assert_invariants().await;
}

#[tokio::test]
async fn refund_after_a_slow_batch_is_sent_once() {
    const BATCH_SIZE: usize = 20;
    let app = TestApp::start().await;
    let (club, second_instance) = (app.create_club().await, app.start_second_instance().await);
    let session_id = app.create_session_with(&club, json!({ "capacity": 40 })).await;
    for player in app.create_users(BATCH_SIZE + 1).await {
        player.join_and_pay(session_id, 1).await;
    }
    let gateway = &app.fakes.payment_gateway;
    gateway.set_behaviour(FAILING_REFUNDS);
    club.staff.post(&format!("/sessions/{session_id}/cancel"), json!({})).await.assert_status(200);
    wait_until("the first attempts fail", async || app.state.tasks.is_empty()).await;
    gateway.set_behaviour(GatewayBehaviour { delay_ms: Some(2000), ..Default::default() });
    app.advance_time(SignedDuration::from_mins(1));

    tokio::join!(app.run_jobs(), async {
        for call_count in [BATCH_SIZE, BATCH_SIZE + 1] {
            wait_until("a batch starts", async || gateway.get_calls().refunds.len() >= call_count)
                .await;
            app.advance_time(SignedDuration::from_secs(40));
        }
        second_instance.run_jobs().await;
    });

    assert_eq!(gateway.get_calls().refunds.len(), BATCH_SIZE + 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn expired_hold_promotes_one_waitlisted_player_once() {
    let app = TestApp::start().await;
    let (club, players) = (app.create_club().await, app.create_users(3).await);
    let session_id = app.create_session_with(&club, json!({ "capacity": 2 })).await;
    for player in &players {
        player.join_session(session_id, 2).await;
    }
    app.advance_time(SignedDuration::from_mins(16));

    run_jobs_on_two_instances(&app).await;

    assert_eq!(players[1].get_session(session_id).await["myEntry"]["status"], "held");
    assert_eq!(players[2].get_session(session_id).await["myEntry"]["status"], "waitlisted");
    assert_eq!(players[1].list_notification_titles().await.len(), 1);
    assert_eq!(app.fakes.mailer.list_emails(&players[1].email).len(), 1);
    app.assert_invariants().await;
}
