use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{BOOKING_START, TestApp, TestClient, TestClub, TestResponse};

async fn list_names(club: &TestClub, query: &str) -> Vec<Value> {
    club.staff.list_field(&format!("/clubs/{}/members?{query}", club.id), "displayName").await
}

async fn adjust_points(club: &TestClub, member: &TestClient, body: Value) -> TestResponse {
    club.staff.post(&format!("{}/rewards", club.get_member_path(member)), body).await
}

async fn start_with_member() -> (TestApp, TestClub, TestClient) {
    let app = TestApp::start_with_pay_at_club().await;
    let club = app.create_club().await;
    let member = app.create_member(&club, "Zoë Marchand").await;
    (app, club, member)
}

#[tokio::test]
async fn list_has_current_members_by_name() {
    let (app, club, _) = start_with_member().await;
    app.create_member(&club, "alex").await;
    app.create_member(&club, "Former").await.leave_club(&club).await.assert_status(204);

    assert_eq!(list_names(&club, "").await, ["alex", "Staff Member", "Zoë Marchand"]);
}

#[tokio::test]
async fn search_matches_part_of_a_name_or_the_start_of_an_email() {
    let (_app, club, member) = start_with_member().await;

    for search in ["%20ZOE", "march", &member.email[..12].to_uppercase()] {
        assert_eq!(list_names(&club, &format!("search={search}")).await, ["Zoë Marchand"]);
    }
}

#[tokio::test]
async fn non_member_is_not_found() {
    let (app, club, _) = start_with_member().await;
    let non_member = app.create_user("Pat").await;

    club.staff.get(&club.get_member_path(&non_member)).await.assert_error(404, "not_found");
    club.patch_member(&non_member, json!({ "role": "staff" })).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn history_and_totals_cover_only_this_club() {
    let (app, club, member) = start_with_member().await;
    let other_club = app.create_club().await;
    member.book_court(club.court_ids[0], BOOKING_START, 60).await;
    member.book_court(other_club.court_ids[0], BOOKING_START, 30).await;
    let path = club.get_member_path(&member);

    let detail = club.staff.get(&path).await.assert_status(200);

    assert_eq!(
        [&detail["bookingCount"], &detail["dueAmount"], &detail["paidAmount"]],
        [1, 2000, 0]
    );
    assert_eq!(club.staff.list_field(&format!("{path}/purchases"), "total").await, [2000]);
}

#[tokio::test]
async fn new_staff_member_is_counted_and_notified() {
    let (_app, club, member) = start_with_member().await;

    club.patch_member(&member, json!({ "role": "staff" })).await.assert_status(200);

    assert_eq!(
        member.get(&format!("/clubs/{}/member-counts", club.id)).await.assert_status(200),
        json!({ "memberCount": 2, "staffCount": 2, "coachCount": 0 })
    );
    assert_eq!(
        member.list_field("/me/notifications", "title").await,
        ["You're on the staff at Riverside"]
    );
}

#[tokio::test]
async fn removed_staff_member_loses_access() {
    let (_app, club, member) = start_with_member().await;
    club.patch_member(&member, json!({ "role": "staff" })).await.assert_status(200);

    club.patch_member(&member, json!({ "role": "member" })).await.assert_status(200);

    member.get(&format!("/clubs/{}/members", club.id)).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn last_staff_member_cannot_be_removed() {
    let (_app, club, _) = start_with_member().await;

    let response = club.patch_member(&club.staff, json!({ "role": "member" })).await;

    response.assert_error(409, "last_staff_member");
}

#[tokio::test]
async fn staff_role_and_suspension_are_mutually_exclusive() {
    let (_app, club, member) = start_with_member().await;
    club.patch_member(&member, json!({ "suspended": true })).await.assert_status(200);

    club.patch_member(&member, json!({ "role": "staff" })).await.assert_error(409, "invalid_state");
    club.patch_member(&club.staff, json!({ "suspended": true }))
        .await
        .assert_error(409, "invalid_state");
}

#[tokio::test]
async fn suspension_survives_leaving_and_rejoining() {
    let (_app, club, member) = start_with_member().await;
    club.patch_member(&member, json!({ "suspended": true })).await.assert_status(200);
    member.leave_club(&club).await.assert_status(204);
    member.join_club(&club).await.assert_status(204);

    let response = member.request_hold(club.court_ids[0], BOOKING_START, 60).await;

    response.assert_error(403, "member_suspended");
}

#[tokio::test]
async fn suspended_user_who_left_can_be_found_and_reinstated() {
    let (_app, club, member) = start_with_member().await;
    club.patch_member(&member, json!({ "suspended": true })).await.assert_status(200);
    member.leave_club(&club).await.assert_status(204);
    assert_eq!(list_names(&club, "filter=suspended").await, ["Zoë Marchand"]);

    club.patch_member(&member, json!({ "suspended": false })).await.assert_status(200);

    member.request_hold(club.court_ids[0], BOOKING_START, 60).await.assert_status(201);
}

#[tokio::test]
async fn adjustment_records_its_reason_and_actor() {
    let (_app, club, member) = start_with_member().await;

    adjust_points(&club, &member, json!({ "points": 50, "reason": "Ladder win" }))
        .await
        .assert_status(204);

    let path = format!("{}/rewards", club.get_member_path(&member));
    let entry = &club.staff.get(&path).await.assert_status(200)["items"][0];
    assert_eq!(
        json!([entry["points"], entry["description"], entry["actorName"]]),
        json!([50, "Ladder win", "Staff Member"])
    );
}

#[tokio::test]
async fn repeating_an_adjustment_applies_it_once() {
    let (app, club, member) = start_with_member().await;
    let body = json!({ "id": Uuid::new_v4(), "points": 50, "reason": "Ladder win" });

    adjust_points(&club, &member, body.clone()).await.assert_status(204);
    adjust_points(&club, &member, body).await.assert_status(204);

    assert_eq!(member.get_club(&club).await["rewardBalance"], 50);
    assert_eq!(member.list_field("/me/notifications", "title").await, ["50 points added"]);
    app.assert_invariants().await;
}

#[tokio::test]
async fn adjustment_names_the_invalid_field() {
    let (_app, club, member) = start_with_member().await;

    for (points, reason, expected_field) in
        [(0, "Prize", "points"), (i64::MIN, "Prize", "points"), (5, " ", "reason")]
    {
        let body = json!({ "points": points, "reason": reason });
        adjust_points(&club, &member, body).await.assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn adjustment_is_refused_when_rewards_are_off() {
    let (_app, club, member) = start_with_member().await;
    club.patch_settings(json!({ "features": { "rewards": false } })).await.assert_status(200);

    let response = adjust_points(&club, &member, json!({ "points": 5, "reason": "Prize" })).await;

    response.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn suspended_coach_is_unpublished_and_still_listed_for_staff() {
    let (app, club, _) = start_with_member().await;
    let coach = app.create_coach(&club).await;

    club.patch_member(&coach.user, json!({ "suspended": true })).await.assert_status(200);

    let path = format!("/clubs/{}/members?filter=coaches", club.id);
    assert_eq!(
        club.staff.list_field(&path, "coach").await,
        [json!({ "id": coach.id, "ratePerHour": 6000, "published": false })]
    );
}
