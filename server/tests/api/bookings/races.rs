use std::collections::BTreeMap;
use std::sync::Arc;

use futures_util::future::join_all;
use jiff::SignedDuration;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

use crate::support::{BOOKING_START, TestApp, TestClient, TestResponse, parse_time};

const CLIENT_COUNT: usize = 64;
const ROUND_COUNT: usize = 20;

/// Counts the responses by status and error code, such as "409 slot_taken".
fn count_outcomes(responses: &[TestResponse]) -> BTreeMap<String, usize> {
    let mut counts = BTreeMap::new();
    for TestResponse { status, body, .. } in responses {
        let outcome =
            body["code"].as_str().map_or(status.to_string(), |code| format!("{status} {code}"));
        *counts.entry(outcome).or_default() += 1;
    }
    counts
}

#[tokio::test(flavor = "multi_thread")]
async fn ten_players_on_one_slot_get_one_hold() {
    let app = TestApp::start().await;
    let (club, players) = (app.create_club().await, app.create_users(10).await);

    let requests =
        players.iter().map(|player| player.request_hold(club.court_ids[0], BOOKING_START, 60));
    let responses = join_all(requests).await;

    let expected = BTreeMap::from([("201".to_owned(), 1), ("409 slot_taken".to_owned(), 9)]);
    assert_eq!(count_outcomes(&responses), expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn concurrent_identical_requests_return_one_hold() {
    let (_app, club, player) = TestApp::start_with_player().await;

    let holds =
        join_all((0..8).map(|_| player.hold_court(club.court_ids[0], BOOKING_START, 60))).await;

    assert_eq!(holds, vec![holds[0].clone(); 8]);
}

#[tokio::test(flavor = "multi_thread")]
async fn players_who_request_each_others_hold_both_get_409() {
    let app = TestApp::start().await;
    let (courts, players) = (app.create_club().await.court_ids, app.create_users(2).await);
    players[0].hold_court(courts[0], BOOKING_START, 60).await;
    players[1].hold_court(courts[1], BOOKING_START, 60).await;

    for _ in 0..ROUND_COUNT {
        let (first, second) = tokio::join!(
            players[0].request_hold(courts[1], BOOKING_START, 60),
            players[1].request_hold(courts[0], BOOKING_START, 60),
        );
        assert_eq!((first.status, second.status), (409, 409));
    }
}

/// Requests random overlapping holds. Each success is kept until it is replaced or expires, or is
/// paid for and then usually cancelled.
async fn run_client(
    app: Arc<TestApp>,
    player: TestClient,
    court_ids: Vec<Uuid>,
    seed: u64,
) -> Vec<TestResponse> {
    let mut rng = StdRng::seed_from_u64(seed);
    let mut responses = Vec::new();
    for _ in 0..ROUND_COUNT {
        let court_id = court_ids[rng.random_range(0..court_ids.len())];
        let start = parse_time("2027-06-10T06:00:00-05:00")
            + SignedDuration::from_mins(30 * rng.random_range(0..28));
        let minutes = 30 * rng.random_range(1..=4);
        let hold = player.request_hold(court_id, &start.to_string(), minutes).await;
        if rng.random_bool(0.05) {
            app.advance_time(SignedDuration::from_mins(2));
            app.run_jobs().await;
        }
        if hold.status == 201 && rng.random_bool(0.5) {
            responses.push(player.check_out_booking(&hold.body, 0).await);
            if rng.random_bool(0.9) {
                responses.push(player.cancel_booking(&hold.body).await);
            }
        }
        responses.push(hold);
    }
    responses
}

#[tokio::test(flavor = "multi_thread")]
async fn sixty_four_racing_clients_cause_no_overlap_or_server_error() {
    let app = Arc::new(TestApp::start().await);
    let second_instance = app.start_second_instance().await;
    let (club, players) = (app.create_club().await, app.create_users(CLIENT_COUNT).await);

    let clients = players.iter().zip(0..).map(|(player, seed)| {
        let instance = if seed % 2 == 0 { &*app } else { &second_instance };
        tokio::spawn(run_client(
            app.clone(),
            instance.connect_user(player),
            club.court_ids.clone(),
            seed,
        ))
    });
    let responses: Vec<_> = join_all(clients).await.into_iter().flat_map(Result::unwrap).collect();

    let mut outcomes = count_outcomes(&responses);
    for required_outcome in ["200", "201", "409 slot_taken"] {
        assert!(outcomes.remove(required_outcome).is_some(), "no {required_outcome} response");
    }
    outcomes.remove("409 hold_expired");
    outcomes.remove("409 booking_limit_reached");
    assert_eq!(outcomes, BTreeMap::new());
    app.assert_invariants().await;
}
