use dinkline_server::time::ClubTimeZone;
use serde_json::json;

use super::{SessionFixture, list_club_sessions};
use crate::support::{TestApp, TestClub};

/// Creates a club with one session, titled after its city.
async fn create_club_with_session(app: &TestApp, city: &str, lat: f64) -> TestClub {
    let club = app.create_club_with(|club| (club.city, club.lat) = (city.to_owned(), lat)).await;
    app.create_session_with(&club, json!({ "title": city })).await;
    club
}

#[tokio::test]
async fn club_list_omits_a_session_that_has_ended() {
    let fixture = SessionFixture::create_with(json!({ "weekCount": 2 })).await;

    fixture.app.set_time("2027-06-05T11:00:00-05:00");

    assert_eq!(list_club_sessions(&fixture.club, "start").await, ["2027-06-12T09:00:00-05:00"]);
}

#[tokio::test]
async fn club_list_continues_from_its_cursor() {
    let SessionFixture { app: _app, club, .. } =
        SessionFixture::create_with(json!({ "weekCount": 3 })).await;
    let path = format!("/clubs/{}/sessions?limit=2", club.id);
    let first_page = club.staff.get(&path).await.assert_status(200);

    let next_path = format!("{path}&cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(club.staff.list_field(&next_path, "start").await, ["2027-06-19T09:00:00-05:00"]);
}

#[tokio::test]
async fn date_filter_uses_the_club_timezone() {
    let app = TestApp::start().await;
    let timezone = ClubTimeZone::parse("Australia/Sydney").unwrap();
    let club = app.create_club_with(|club| club.timezone = timezone).await;
    app.create_session(&club).await;

    assert!(club.staff.list_field("/sessions?date=2027-06-04", "id").await.is_empty());
    assert_eq!(club.staff.list_field("/sessions?date=2027-06-05", "id").await.len(), 1);
}

#[tokio::test]
async fn skill_filter_includes_the_bounds_of_the_range() {
    let SessionFixture { app, club, .. } = SessionFixture::create().await;
    let advanced = json!({ "title": "Advanced", "skillMin": 4.5, "skillMax": 5.5, "courtIds": [] });
    app.create_session_with(&club, advanced).await;

    assert_eq!(club.staff.list_field("/sessions?skill=4", "title").await, ["Saturday Social"]);
}

#[tokio::test]
async fn search_covers_own_and_nearby_clubs_once_each() {
    let app = TestApp::start().await;
    let own_club = create_club_with_session(&app, "Austin", 30.26).await;
    create_club_with_session(&app, "Round Rock", 30.5).await;
    create_club_with_session(&app, "Dallas", 32.8).await;

    let titles = own_club.staff.list_field("/sessions?lat=30.26&lng=-97.75", "title").await;

    assert_eq!(titles, ["Austin", "Round Rock"]);
}

#[tokio::test]
async fn search_by_city_lists_the_sessions_in_that_city() {
    let app = TestApp::start().await;
    create_club_with_session(&app, "Austin", 30.26).await;
    create_club_with_session(&app, "Dallas", 32.8).await;
    let player = app.create_user("Sam").await;

    assert_eq!(player.list_field("/sessions?city=dal", "title").await, ["Dallas"]);
}

#[tokio::test]
async fn search_omits_a_club_with_open_play_off() {
    let SessionFixture { app: _app, club, .. } = SessionFixture::create().await;
    let body = json!({ "features": { "openPlay": false, "queue": false } });
    club.change_settings(body).await;

    assert!(club.staff.list_field("/sessions", "id").await.is_empty());
}

#[tokio::test]
async fn my_sessions_lists_joined_and_waitlisted_entries_but_not_expired_holds() {
    let SessionFixture { app, club, session_id } = SessionFixture::create().await;
    let full_id =
        app.create_session_with(&club, json!({ "date": "2027-06-06", "capacity": 1 })).await;
    let held_id = app.create_session_with(&club, json!({ "date": "2027-06-07" })).await;
    let player = app.create_user("Sam").await;
    player.join_and_pay(session_id, 1).await;
    player.join_session(full_id, 2).await;
    player.join_session(held_id, 1).await;
    app.set_time("2027-06-01T12:10:00Z");

    let entries = player.list_field("/me/sessions", "myEntry").await;

    let statuses: Vec<_> = entries.iter().map(|entry| &entry["status"]).collect();
    assert_eq!(statuses, ["joined", "waitlisted"]);
}
