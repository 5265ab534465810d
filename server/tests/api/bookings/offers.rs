//! Next free times, the search across clubs, and alternatives.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    BOOKING_START, TestApp, TestClient, TestClub, create_daily_hours, pluck_field,
};

const SEARCH_PATH: &str = "/availability?lat=30.26&lng=-97.75";
const SEARCH_TIME: &str = "date=2027-06-03&startTime=10:00&minutes=60";

async fn search_courts(player: &TestClient, query: &str) -> Value {
    player.list_items(&format!("{SEARCH_PATH}&{query}")).await
}

async fn list_next_starts(club: &TestClub) -> Vec<Value> {
    pluck_field(&club.staff.list_items(&format!("/clubs/{}/free-times", club.id)).await, "start")
}

/// The alternatives to 10:00–11:00 on 3 June.
async fn list_alternatives(player: &TestClient, court_id: Uuid) -> Value {
    let period = "start=2027-06-03T15:00:00Z&end=2027-06-03T16:00:00Z";
    player.list_items(&format!("/courts/{court_id}/alternatives?{period}")).await
}

fn create_starts<const N: usize>(date: &str, times: [&str; N]) -> [String; N] {
    times.map(|time| format!("{date}T{time}:00-05:00"))
}

async fn create_single_court_club(app: &TestApp) -> TestClub {
    app.create_club_with(|club| club.court_count = 1).await
}

#[tokio::test]
async fn next_free_times_skip_hours_that_are_partly_taken() {
    let app = TestApp::start().await;
    let club = create_single_court_club(&app).await;
    club.staff.book_court(club.court_ids[0], "2027-06-01T08:30:00-05:00", 60).await;

    let starts = list_next_starts(&club).await;

    assert_eq!(starts, create_starts("2027-06-01", ["07:30", "09:30", "10:00"]));
}

#[tokio::test]
async fn next_free_times_move_to_tomorrow_when_no_hour_is_left() {
    let (app, club, _) = TestApp::start_with_player().await;
    app.set_time("2027-06-01T21:10:00-05:00");

    let starts = list_next_starts(&club).await;

    assert_eq!(starts, create_starts("2027-06-02", ["06:00", "06:30", "07:00"]));
}

#[tokio::test]
async fn next_free_times_skip_closed_days() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.opening_hours.retain(|day| day.weekday == 0)).await;

    let starts = list_next_starts(&club).await;

    assert_eq!(starts, create_starts("2027-06-06", ["06:00", "06:30", "07:00"]));
}

#[tokio::test]
async fn my_free_times_cover_only_joined_clubs_that_take_bookings() {
    let (app, _unjoined, player) = TestApp::start_with_player().await;
    let (joined, disabled) = (app.create_club().await, app.create_club().await);
    disabled.change_settings(json!({ "features": { "booking": false } })).await;
    for club in [&joined, &disabled] {
        player.join_club(club).await.assert_status(204);
    }

    let offers = player.list_items("/me/free-times").await;

    assert_eq!(pluck_field(&offers, "clubId"), vec![json!(joined.id); 3]);
}

#[tokio::test]
async fn search_lists_clubs_with_a_free_court_nearest_first() {
    let app = TestApp::start().await;
    let far_club = app.create_club_with(|club| club.lat = 30.5).await;
    let near_club = app.create_club_with(|club| club.lat = 30.3).await;
    let full_club = create_single_court_club(&app).await;
    full_club.staff.book_court(full_club.court_ids[0], "2027-06-03T10:30:00-05:00", 30).await;

    let results = search_courts(&full_club.staff, SEARCH_TIME).await;

    assert_eq!(pluck_field(&results, "clubId"), [json!(near_club.id), json!(far_club.id)]);
    assert_eq!(pluck_field(&results, "distanceMeters"), [4448, 26687]);
}

#[tokio::test]
async fn search_offers_the_first_free_court_with_its_price() {
    let (_app, club, player) = TestApp::start_with_player().await;
    player.book_court(club.court_ids[0], BOOKING_START, 30).await;

    let results = player.list_items(&format!("/availability?city=aus&{SEARCH_TIME}")).await;

    let fields = ["courtId", "price", "freeCourtCount"].map(|field| results[0][field].clone());
    assert_eq!(fields, [json!(club.court_ids[1]), json!(2000), json!(3)]);
}

#[tokio::test]
async fn search_reads_the_time_in_each_club_timezone() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Denver", "06:00", "22:00").await;

    let results = search_courts(&club.staff, SEARCH_TIME).await;

    assert_eq!(pluck_field(&results, "start"), ["2027-06-03T10:00:00-06:00"]);
}

#[tokio::test]
async fn search_offers_the_next_slot_of_a_club_on_another_grid() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Chicago", "06:15", "22:15").await;

    let results = search_courts(&club.staff, SEARCH_TIME).await;

    assert_eq!(pluck_field(&results, "start"), ["2027-06-03T10:15:00-05:00"]);
}

#[tokio::test]
async fn search_omits_times_that_cannot_be_booked() {
    let (_app, _, player) = TestApp::start_with_player().await;

    for time in ["06-01&startTime=07:00", "06-03&startTime=21:30", "06-16&startTime=10:00"] {
        let results = search_courts(&player, &format!("minutes=60&date=2027-{time}")).await;
        assert_eq!(results, json!([]), "{time}");
    }
}

#[tokio::test]
async fn search_rejects_a_duration_that_is_not_one_to_four_slots() {
    let (_app, _, player) = TestApp::start_with_player().await;

    for minutes in [0, 45, 150] {
        let path = format!("{SEARCH_PATH}&date=2027-06-03&startTime=10:00&minutes={minutes}");
        player.get(&path).await.assert_invalid_field("minutes");
    }
}

#[tokio::test]
async fn alternatives_are_the_nearest_free_starts() {
    let app = TestApp::start().await;
    let club = create_single_court_club(&app).await;
    club.staff.book_court(club.court_ids[0], BOOKING_START, 90).await;

    let offers = list_alternatives(&club.staff, club.court_ids[0]).await;

    let expected_starts = create_starts("2027-06-03", ["09:00", "08:30", "11:30", "08:00"]);
    assert_eq!(pluck_field(&offers, "start"), expected_starts);
}

#[tokio::test]
async fn alternatives_use_the_requested_court_when_it_is_free() {
    let (_app, club, player) = TestApp::start_with_player().await;
    player.book_court(club.court_ids[2], BOOKING_START, 60).await;

    let offers = list_alternatives(&player, club.court_ids[2]).await;

    let expected_starts = create_starts("2027-06-03", ["10:00", "09:30", "10:30", "09:00"]);
    assert_eq!(pluck_field(&offers, "start"), expected_starts);
    assert_eq!(pluck_field(&offers, "courtLabel"), ["Court 1", "Court 1", "Court 1", "Court 3"]);
}

#[tokio::test]
async fn search_result_after_midnight_has_the_previous_opening_date() {
    let app = TestApp::start().await;
    let hours = create_daily_hours("18:00", "02:00");
    let club = app.create_club_with(|club| club.opening_hours = hours).await;

    let items = search_courts(&club.staff, "date=2027-06-03&startTime=00:30&minutes=60").await;

    assert_eq!(pluck_field(&items, "openingDate"), ["2027-06-02"]);
}
