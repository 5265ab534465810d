use std::collections::BTreeMap;

use futures_util::future::join_all;
use jiff::{SignedDuration, Timestamp};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

use crate::support::{BOOKING_START, TestApp, TestClient, TestResponse, parse_time};

const CLIENT_COUNT: usize = 64;
const ROUND_COUNT: i64 = 12;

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
    let responses = app.race_writes("bookings", requests).await;

    let expected = BTreeMap::from([("201".to_owned(), 1), ("409 slot_taken".to_owned(), 9)]);
    assert_eq!(count_outcomes(&responses), expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn concurrent_identical_requests_return_one_hold() {
    let (app, club, player) = TestApp::start_with_player().await;

    let requests = (0..8).map(|_| player.hold_court(club.court_ids[0], BOOKING_START, 60));
    let holds = app.race_writes("bookings", requests).await;

    assert_eq!(holds, vec![holds[0].clone(); 8]);
}

#[tokio::test(flavor = "multi_thread")]
async fn players_who_request_each_others_hold_both_get_409() {
    let app = TestApp::start().await;
    let (court_ids, players) = (app.create_club().await.court_ids, app.create_users(2).await);
    players[0].hold_court(court_ids[0], BOOKING_START, 60).await;
    players[1].hold_court(court_ids[1], BOOKING_START, 60).await;

    for _ in 0..ROUND_COUNT {
        let (first, second) = tokio::join!(
            players[0].request_hold(court_ids[1], BOOKING_START, 60),
            players[1].request_hold(court_ids[0], BOOKING_START, 60),
        );
        assert_eq!((first.status, second.status), (409, 409));
    }
}

/// Requests a random hold near `earliest_start`. A success is left to be replaced or to expire, or
/// is paid for and sometimes cancelled.
async fn run_client(
    player: &TestClient,
    court_ids: &[Uuid],
    earliest_start: Timestamp,
    mut rng: StdRng,
) -> Vec<TestResponse> {
    let court_id = court_ids[rng.random_range(0..court_ids.len())];
    let start = earliest_start + SignedDuration::from_mins(30 * rng.random_range(0..6));
    let minutes = 30 * rng.random_range(1..=4);
    let hold = player.request_hold(court_id, &start.to_string(), minutes).await;
    let mut responses = Vec::new();
    if hold.status == 201 && rng.random_bool(0.4) {
        responses.push(player.check_out_booking(&hold.body, 0).await);
        if rng.random_bool(0.5) {
            responses.push(player.cancel_booking(&hold.body).await);
        }
    }
    responses.push(hold);
    responses
}

/// Moves the clock while requests are in flight, so holds expire during their replacement.
async fn expire_holds_concurrently(app: &TestApp) {
    app.anonymous.get("/health").await;
    app.advance_time(SignedDuration::from_mins(5));
    app.run_jobs().await;
}

#[tokio::test(flavor = "multi_thread")]
async fn sixty_four_racing_clients_cause_no_overlap_or_server_error() {
    let app = TestApp::start().await;
    let instances = [&app, &app.start_second_instance().await];
    let (club, users) = (app.create_club().await, app.create_users(CLIENT_COUNT).await);
    let players: Vec<TestClient> = (users.iter().zip(instances.iter().cycle()))
        .map(|(user, instance)| instance.connect_user(user))
        .collect();
    let mut rng = StdRng::seed_from_u64(1);
    let mut responses = Vec::new();

    // A day gets three rounds: on free courts, against live holds, and against expiring ones.
    for round in 0..ROUND_COUNT {
        let start = parse_time(BOOKING_START) + SignedDuration::from_hours(24 * (round / 3));
        let clients = (players.iter())
            .map(|player| run_client(player, &club.court_ids, start, StdRng::from_rng(&mut rng)));
        let (results, ()) = tokio::join!(join_all(clients), expire_holds_concurrently(&app));
        responses.extend(results.into_iter().flatten());
        // An overlap is undetectable at the end of the test if one of its holds has expired.
        app.assert_invariants().await;
    }

    let mut outcomes = count_outcomes(&responses);
    for required_outcome in ["200", "201", "409 slot_taken"] {
        assert!(outcomes.remove(required_outcome).is_some(), "no {required_outcome} response");
    }
    outcomes.remove("409 hold_expired");
    assert_eq!(outcomes, BTreeMap::new());
}
