use serde_json::{Value, json};

use super::DATE;
use crate::support::{TestApp, TestClub, create_daily_hours};

async fn list_slots(club: &TestClub, date: &str) -> Vec<Value> {
    let schedule = club.staff.get(&format!("/clubs/{}/schedule?date={date}", club.id)).await;
    schedule.assert_status(200)["slots"].as_array().unwrap().clone()
}

/// The club-local start time of each closed slot.
fn list_closed_times(slots: &[Value]) -> Vec<&str> {
    let closed_slots = slots.iter().filter(|slot| slot["closed"] == true);
    closed_slots.map(|slot| &slot["start"].as_str().unwrap()[11..16]).collect()
}

async fn create_session_between(app: &TestApp, club: &TestClub, start_time: &str, end_time: &str) {
    let settings = json!({ "date": DATE, "startTime": start_time, "endTime": end_time });
    app.create_session_with(club, settings).await;
}

#[tokio::test]
async fn slots_extend_back_to_a_session_before_opening() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    create_session_between(&app, &club, "04:45", "05:15").await;

    let slots = list_slots(&club, DATE).await;

    assert_eq!(list_closed_times(&slots[..4]), ["04:30", "05:00", "05:30"]);
    assert_eq!(slots.len(), 3 + 32);
}

#[tokio::test]
async fn closed_slot_is_not_offered_for_booking() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    create_session_between(&app, &club, "05:30", "06:00").await;

    let slots = list_slots(&club, DATE).await;

    assert_eq!(json!([slots[0]["ended"], slots[1]["ended"]]), json!([true, false]));
}

#[tokio::test]
async fn session_across_midnight_extends_the_slots_of_both_days() {
    let app = TestApp::start().await;
    let club = app
        .create_club_with(|club| club.opening_hours = create_daily_hours("01:00", "23:00"))
        .await;
    create_session_between(&app, &club, "23:30", "00:30").await;

    let (first_day, second_day) =
        (list_slots(&club, DATE).await, list_slots(&club, "2027-06-04").await);

    assert_eq!(list_closed_times(&first_day), ["23:00", "23:30"]);
    assert_eq!(list_closed_times(&second_day), ["00:00", "00:30"]);
}

#[tokio::test]
async fn day_without_opening_hours_has_the_slots_of_its_session() {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.opening_hours.clear()).await;
    create_session_between(&app, &club, "09:15", "10:30").await;

    let slots = list_slots(&club, DATE).await;

    assert_eq!(list_closed_times(&slots), ["09:00", "09:30", "10:00"]);
}

#[tokio::test]
async fn reservation_within_the_previous_days_hours_adds_no_slot() {
    let app = TestApp::start().await;
    let club = app
        .create_club_with(|club| club.opening_hours = create_daily_hours("18:00", "02:00"))
        .await;
    create_session_between(&app, &club, "00:30", "02:00").await;

    let slots = list_slots(&club, DATE).await;

    assert_eq!(slots[0]["start"], "2027-06-03T18:00:00-05:00");
}
