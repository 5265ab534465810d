use dinkline_server::time::ClubTimeZone;
use serde_json::json;
use uuid::Uuid;

use super::{SessionFixture, list_club_sessions};
use crate::support::{TestApp, create_session_body};

#[tokio::test]
async fn create_session_returns_times_with_the_club_offset() {
    let app = TestApp::start().await;
    let timezone = ClubTimeZone::parse("Australia/Sydney").unwrap();
    let club = app.create_club_with(|club| club.timezone = timezone).await;

    let session = club.post_session(json!({ "date": "2028-02-07" })).await.assert_status(201);

    assert_eq!(session["start"], "2028-02-07T09:00:00+11:00");
    assert_eq!(session["end"], "2028-02-07T11:00:00+11:00");
}

#[tokio::test]
async fn session_off_the_slot_grid_takes_every_slot_that_it_touches() {
    let SessionFixture { club, app: _app, .. } =
        SessionFixture::create_with(json!({ "startTime": "09:15", "endTime": "11:45" })).await;

    let path = format!("/courts/{}/slots?date=2027-06-05", club.court_ids[0]);
    let body = club.staff.get(&path).await.assert_status(200);

    let taken_times: Vec<&str> = (body["slots"].as_array().unwrap().iter())
        .filter(|slot| slot["status"] == "taken")
        .map(|slot| &slot["start"].as_str().unwrap()[11..16])
        .collect();
    assert_eq!(taken_times, ["09:00", "09:30", "10:00", "10:30", "11:00", "11:30"]);
}

#[tokio::test]
async fn session_can_last_five_hours_and_end_after_midnight() {
    let fixture =
        SessionFixture::create_with(json!({ "startTime": "20:00", "endTime": "01:00" })).await;

    assert_eq!(fixture.get_session().await["end"], "2027-06-06T01:00:00-05:00");
}

#[tokio::test]
async fn create_session_rejects_invalid_values() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    for (field, value) in [
        ("title", json!("  ")),
        ("format", json!("x".repeat(81))),
        ("capacity", json!(0)),
        ("capacity", json!(501)),
        ("skillMin", json!(1.5)),
        ("skillMax", json!(2.5)),
        ("price", json!(-1)),
        ("weekCount", json!(27)),
        ("startTime", json!("25:00")),
    ] {
        club.post_session(json!({ field: value })).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn create_session_rejects_an_end_in_the_past() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    club.post_session(json!({ "date": "2027-05-31" })).await.assert_error(422, "slot_in_past");
}

#[tokio::test]
async fn create_session_rejects_a_court_of_another_club() {
    let app = TestApp::start().await;
    let (club, other_club) = (app.create_club().await, app.create_club().await);

    let response = club.post_session(json!({ "courtIds": [other_club.court_ids[0]] })).await;

    response.assert_error(409, "court_unavailable");
}

#[tokio::test]
async fn create_session_requires_staff() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let member = app.create_member(&club, "Sam").await;

    let path = format!("/clubs/{}/sessions", club.id);
    member.post(&path, create_session_body(&club, json!({}))).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn repeated_create_with_the_same_id_creates_one_series() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let overrides = json!({ "id": Uuid::now_v7(), "weekCount": 2 });

    let first_id = app.create_session_with(&club, overrides.clone()).await;
    let second_id = app.create_session_with(&club, overrides).await;

    assert_eq!(first_id, second_id);
    assert_eq!(list_club_sessions(&club, "id").await.len(), 2);
}

#[tokio::test]
async fn weekly_series_keeps_its_local_time_across_a_clock_change() {
    let fixture =
        SessionFixture::create_with(json!({ "date": "2027-10-30", "weekCount": 3 })).await;

    assert_eq!(
        list_club_sessions(&fixture.club, "start").await,
        ["2027-10-30T09:00:00-05:00", "2027-11-06T09:00:00-05:00", "2027-11-13T09:00:00-06:00"]
    );
}

#[tokio::test]
async fn weekly_series_with_a_conflict_reports_it_and_creates_nothing() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Sam").await;
    player.book_court(club.court_ids[1], "2027-06-12T10:30:00-05:00", 60).await;

    let error = club.post_session(json!({ "weekCount": 3 })).await.assert_error(409, "slot_taken");

    let conflict = json!({ "start": "2027-06-12T09:00:00-05:00", "courtLabels": ["Court 2"] });
    assert_eq!(error["details"], json!({ "conflicts": [conflict], "availableCount": 2 }));
    assert!(list_club_sessions(&club, "id").await.is_empty());
}

#[tokio::test]
async fn skip_conflicts_creates_the_other_weeks() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Sam").await;
    player.book_court(club.court_ids[0], "2027-06-05T09:00:00-05:00", 60).await;

    app.create_session_with(&club, json!({ "weekCount": 3, "skipConflicts": true })).await;

    assert_eq!(
        list_club_sessions(&club, "start").await,
        ["2027-06-12T09:00:00-05:00", "2027-06-19T09:00:00-05:00"]
    );
}

#[tokio::test]
async fn expired_booking_hold_is_not_a_conflict() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Sam").await;
    player.hold_court(club.court_ids[0], "2027-06-05T09:00:00-05:00", 60).await;
    app.set_time("2027-06-01T12:10:00Z");

    club.post_session(json!({})).await.assert_status(201);
}
