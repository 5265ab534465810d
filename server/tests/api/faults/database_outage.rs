//! The release server behind a proxy that interrupts its database connections.

use std::cell::RefCell;
use std::time::Duration;

use futures_util::future::join_all;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::support::{DatabaseProxy, ReleaseServer, TestApp, TestClient, wait_until};

const PLAYER_COUNT: usize = 6;
const MAX_ITERATIONS_PER_PLAYER: usize = 1000;
const ITERATION_INTERVAL: Duration = Duration::from_millis(50);
const RESPONSES_PER_PHASE: usize = 20;

async fn start_behind_proxy() -> (TestApp, DatabaseProxy, ReleaseServer) {
    let app = TestApp::start_with_system_clock().await;
    let proxy = DatabaseProxy::start(&app.database).await;
    let server = ReleaseServer::start(&proxy.url).await;
    (app, proxy, server)
}

/// Players who compete for slots, and the status of every response that they have received.
#[derive(Default)]
struct BookingLoad {
    statuses: RefCell<Vec<u16>>,
    stop: CancellationToken,
}

impl BookingLoad {
    async fn run_player(&self, player: TestClient, court_id: Uuid, start: &str) {
        for _ in 0..MAX_ITERATIONS_PER_PLAYER {
            if self.stop.is_cancelled() {
                return;
            }
            let hold = player.request_hold(court_id, start, 60).await;
            let mut statuses = vec![hold.status, player.get("/me/bookings").await.status];
            if hold.status == 201 {
                statuses.push(player.check_out_booking(&hold.body, 0).await.status);
                statuses.push(player.cancel_booking(&hold.body).await.status);
            }
            self.statuses.borrow_mut().extend(statuses);
            tokio::time::sleep(ITERATION_INTERVAL).await;
        }
    }

    async fn wait_for_responses(&self, expected_status: u16) {
        let first_index = self.statuses.borrow().len();
        wait_until(&format!("responses have status {expected_status}"), async || {
            let statuses = &self.statuses.borrow()[first_index..];
            statuses.iter().filter(|status| **status == expected_status).count()
                >= RESPONSES_PER_PHASE
        })
        .await;
    }
}

#[tokio::test]
async fn outage_under_load_returns_503_and_recovers_without_a_restart() {
    let (app, proxy, server) = start_behind_proxy().await;
    let (club, start) = (app.create_club().await, app.get_future_start());
    let players = app.create_users(PLAYER_COUNT).await;
    let load = BookingLoad::default();
    let requests = (players.iter().zip(club.court_ids.iter().cycle()))
        .map(|(player, court_id)| load.run_player(server.connect_user(player), *court_id, &start));

    tokio::join!(join_all(requests), async {
        load.wait_for_responses(200).await;
        proxy.disconnect_clients();
        load.wait_for_responses(503).await;
        proxy.resume_forwarding();
        load.wait_for_responses(200).await;
        load.stop.cancel();
    });

    let mut unexpected_statuses = load.statuses.take();
    unexpected_statuses.retain(|status| ![200, 201, 409, 503].contains(status));
    assert_eq!(unexpected_statuses, Vec::<u16>::new());
    app.wait_for_started_payments().await;
    app.assert_invariants().await;
}

#[tokio::test]
async fn health_returns_503_during_an_outage() {
    let (app, proxy, server) = start_behind_proxy().await;

    proxy.disconnect_clients();
    server.wait_for_log("event listener lost its database connection").await;

    server.anonymous.get("/health").await.assert_error(503, "unavailable");
    app.assert_invariants().await;
}

async fn assert_new_stream_receives_events(app: &TestApp, player: &TestClient) {
    wait_until("the server is healthy", async || player.get("/health").await.status == 200).await;
    let mut stream = player.open_event_stream().await;
    app.create_notifications(player, &["A court is free"]).await;
    assert_eq!(stream.read_event("notification").await["title"], "A court is free");
}

#[tokio::test]
async fn outage_ends_open_streams_and_new_streams_receive_events() {
    let (app, proxy, server) = start_behind_proxy().await;
    let player = server.connect_user(&app.create_user("Maya").await);
    let stream = player.open_event_stream().await;

    proxy.disconnect_clients();
    server.wait_for_log("event listener lost its database connection").await;
    proxy.resume_forwarding();
    server.wait_for_log("event listener reconnected").await;

    stream.read_to_end().await;
    assert_new_stream_receives_events(&app, &player).await;
    app.assert_invariants().await;
}

#[tokio::test]
async fn stalled_listener_connection_is_replaced() {
    let (app, proxy, server) = start_behind_proxy().await;
    let player = server.connect_user(&app.create_user("Maya").await);
    let stream = player.open_event_stream().await;

    proxy.stall_open_connections();
    server.wait_for_log("event listener reconnected").await;

    stream.read_to_end().await;
    assert_new_stream_receives_events(&app, &player).await;
    app.assert_invariants().await;
}
