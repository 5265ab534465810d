use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp, TestClub, pluck_field};

async fn get_availability(club: &TestClub, query: &str) -> Value {
    club.staff.get(&format!("/clubs/{}/availability?{query}", club.id)).await.assert_status(200)
}

async fn list_taken_slots(club: &TestClub, date: &str) -> Value {
    let availability = get_availability(club, &format!("date={date}")).await;
    pluck_field(&availability["courts"], "takenSlots").into()
}

#[tokio::test]
async fn availability_marks_booked_and_held_slots_of_each_court() {
    let (_app, club, player) = TestApp::start_with_player().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.hold_court(club.court_ids[2], "2027-06-03T21:30:00-05:00", 30).await;

    let taken_slots = list_taken_slots(&club, "2027-06-03").await;

    assert_eq!(taken_slots, json!([[8, 9], [], [31], []]));
}

#[tokio::test]
async fn availability_ignores_an_expired_hold_before_the_job_runs() {
    let (app, club, player) = TestApp::start_with_player().await;
    player.hold_court(club.court_ids[0], BOOKING_START, 60).await;

    app.advance_time(SignedDuration::from_mins(10));

    assert_eq!(list_taken_slots(&club, "2027-06-03").await, json!([[], [], [], []]));
}

#[tokio::test]
async fn session_takes_every_slot_that_it_touches() {
    let (app, club, _) = TestApp::start_with_player().await;
    let overrides =
        json!({ "startTime": "09:15", "endTime": "11:45", "courtIds": [club.court_ids[1]] });
    app.create_session_with(&club, overrides).await;

    let taken_slots = list_taken_slots(&club, "2027-06-05").await;

    assert_eq!(taken_slots, json!([[], [6, 7, 8, 9, 10, 11], [], []]));
}

#[tokio::test]
async fn availability_defaults_to_the_club_date_not_the_utc_date() {
    let (app, club, _) = TestApp::start_with_player().await;
    app.set_time("2027-06-02T02:00:00Z");

    let availability = get_availability(&club, "").await;

    let dates = ["date", "firstDate", "lastDate"].map(|field| availability[field].clone());
    assert_eq!(dates, ["2027-06-01", "2027-06-01", "2027-06-15"]);
}

#[tokio::test]
async fn first_date_is_yesterday_while_its_slots_continue_after_midnight() {
    let app = TestApp::start().await;
    let club = app.create_club_in_zone("America/Chicago", "18:00", "02:00").await;
    app.set_time("2027-06-02T00:45:00-05:00");

    assert_eq!(get_availability(&club, "").await["firstDate"], "2027-06-01");
}

#[tokio::test]
async fn availability_rejects_an_invalid_date() {
    let (_app, club, player) = TestApp::start_with_player().await;

    for date in ["2027-02-30", "9999-12-31", "today"] {
        let path = format!("/clubs/{}/availability?date={date}", club.id);
        player.get(&path).await.assert_invalid_field("date");
    }
}

#[tokio::test]
async fn availability_returns_403_when_booking_is_disabled() {
    let (_app, club, player) = TestApp::start_with_player().await;
    club.change_settings(json!({ "features": { "booking": false } })).await;

    let response = player.get(&format!("/clubs/{}/availability", club.id)).await;

    response.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn court_slots_are_past_taken_or_free() {
    let (_app, club, player) = TestApp::start_with_player().await;
    player.book_court(club.court_ids[0], "2027-06-01T08:00:00-05:00", 30).await;

    let slots = player.list_slots(club.court_ids[0], "2027-06-01").await;

    let statuses = pluck_field(&slots, "status");
    assert_eq!(statuses[..6], ["past", "past", "past", "free", "taken", "free"]);
}

#[tokio::test]
async fn taken_slot_does_not_identify_its_player() {
    let (app, club, player) = TestApp::start_with_player().await;
    app.create_user("Sam").await.book_court(club.court_ids[0], BOOKING_START, 30).await;

    let slots = player.list_slots(club.court_ids[0], "2027-06-03").await;

    let end = "2027-06-03T10:30:00-05:00";
    assert_eq!(
        slots[8],
        json!({ "start": BOOKING_START, "end": end, "price": 1000, "status": "taken" })
    );
}
