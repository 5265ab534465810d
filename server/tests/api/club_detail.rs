use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{BOOKING_START, TestApp, create_daily_hours};

async fn get_opening_status(opens: &str, closes: &str, now: &str) -> Value {
    let app = TestApp::start().await;
    let club =
        app.create_club_with(|club| club.opening_hours = create_daily_hours(opens, closes)).await;
    app.set_time(now);
    let detail = club.staff.get_club(&club).await;
    json!([detail["isOpen"], detail["closesAt"], detail["opensAt"]])
}

#[tokio::test]
async fn open_club_reports_its_closing_time() {
    let status = get_opening_status("06:00", "22:00", "2027-06-01T12:00:00-05:00").await;

    assert_eq!(status, json!([true, "2027-06-01T22:00:00-05:00", null]));
}

#[tokio::test]
async fn closed_club_reports_its_next_opening() {
    let status = get_opening_status("06:00", "22:00", "2027-06-01T22:00:00-05:00").await;

    assert_eq!(status, json!([false, null, "2027-06-02T06:00:00-05:00"]));
}

#[tokio::test]
async fn overnight_hours_keep_the_club_open_after_midnight() {
    let status = get_opening_status("18:00", "02:00", "2027-06-02T01:00:00-05:00").await;

    assert_eq!(status, json!([true, "2027-06-02T02:00:00-05:00", null]));
}

#[tokio::test]
async fn club_that_never_closes_has_no_closing_time() {
    let status = get_opening_status("00:00", "00:00", "2027-06-01T23:00:00-05:00").await;

    assert_eq!(status, json!([true, null, null]));
}

#[tokio::test]
async fn today_is_the_club_local_date() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    app.set_time("2027-06-02T03:00:00Z");

    assert_eq!(club.staff.get_club(&club).await["today"], "2027-06-01");
}

#[tokio::test]
async fn reward_balance_comes_with_its_value() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Maya").await;
    player.book_court(club.court_ids[0], BOOKING_START, 120).await;

    let detail = player.get_club(&club).await;

    assert_eq!([&detail["rewardBalance"], &detail["rewardValue"]], [40, 200]);
}

#[tokio::test]
async fn reward_balance_is_null_when_rewards_are_off() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    let detail =
        club.patch_settings(json!({ "features": { "rewards": false } })).await.assert_status(200);

    assert_eq!(detail["rewardBalance"], Value::Null);
}

#[tokio::test]
async fn week_session_count_covers_seven_days() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    for date in ["2027-06-02", "2027-06-07", "2027-06-08"] {
        app.create_session_with(&club, json!({ "date": date })).await;
    }

    assert_eq!(club.staff.get_club(&club).await["weekSessionCount"], 2);
}

#[tokio::test]
async fn unknown_club_returns_404() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    let path = format!("/clubs/{}", Uuid::new_v4());

    player.get(&path).await.assert_error(404, "not_found");
    player.post(&format!("{path}/join"), json!({})).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn joining_twice_lists_the_club_once() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Maya").await;

    player.join_club(&club).await.assert_status(204);
    player.join_club(&club).await.assert_status(204);

    assert_eq!(player.list_field("/me/clubs", "role").await, ["member"]);
}

#[tokio::test]
async fn leaving_removes_the_club_and_keeps_the_points() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let player = app.create_user("Maya").await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    player.leave_club(&club).await.assert_status(204);

    let detail = player.get_club(&club).await;
    assert_eq!(json!([detail["role"], detail["rewardBalance"]]), json!([null, 20]));
    assert_eq!(player.list_field("/me/clubs", "name").await, [""; 0]);
}

#[tokio::test]
async fn last_staff_member_cannot_leave() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    club.staff.leave_club(&club).await.assert_error(409, "last_staff_member");
}

#[tokio::test]
async fn concurrent_leaving_keeps_one_staff_member() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let mut staff = vec![club.staff.clone()];
    for player in app.create_users(7).await {
        player.join_club(&club).await.assert_status(204);
        club.patch_member(&player, json!({ "role": "staff" })).await.assert_status(200);
        staff.push(player);
    }

    let responses =
        futures_util::future::join_all(staff.iter().map(|user| user.leave_club(&club))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 204, 204, 204, 204, 204, 204, 409]);
}

#[tokio::test]
async fn published_coach_is_counted_with_the_lowest_rate() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    app.create_coach(&club).await;

    let detail = club.staff.get_club(&club).await;

    assert_eq!([&detail["coachCount"], &detail["lowestCoachRate"]], [1, 6000]);
}

#[tokio::test]
async fn leaving_unpublishes_the_coach_profile() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let coach = app.create_coach(&club).await;

    coach.user.leave_club(&club).await.assert_status(204);

    assert_eq!(club.staff.get_club(&club).await["coachCount"], 0);
}
