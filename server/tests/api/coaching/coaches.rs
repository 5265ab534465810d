use serde_json::json;

use super::{CoachingFixture, create_fixture};
use crate::support::{get_id, pluck_items};

#[tokio::test]
async fn appointment_ignores_email_case_and_spaces() {
    let CoachingFixture { app, club, .. } = &create_fixture().await;
    let member = app.create_member(club, "Tess").await;
    let body =
        json!({ "email": format!(" {} ", member.email.to_uppercase()), "ratePerHour": 5500 });

    let coach =
        club.staff.post(&format!("/clubs/{}/coaches", club.id), body).await.assert_status(201);

    assert_eq!(coach["user"]["id"], json!(member.id));
}

#[tokio::test]
async fn appointing_a_non_member_returns_404() {
    let CoachingFixture { club, player, .. } = &create_fixture().await;
    let body = json!({ "email": player.email, "ratePerHour": 5500 });

    club.staff
        .post(&format!("/clubs/{}/coaches", club.id), body)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn lesson_prices_round_down() {
    let CoachingFixture { club, coach, .. } = &create_fixture().await;
    let body = json!({ "email": coach.user.email, "ratePerHour": 5555 });

    let updated =
        club.staff.post(&format!("/clubs/{}/coaches", club.id), body).await.assert_status(201);

    let expected = json!([{ "minutes": 30, "price": 2777 }, { "minutes": 60, "price": 5555 }, { "minutes": 90, "price": 8332 }]);
    assert_eq!(updated["lessonPrices"], expected);
}

#[tokio::test]
async fn list_has_only_published_coaches() {
    let CoachingFixture { app, club, coach, player } = &create_fixture().await;
    let unpublished_coach = app.create_coach(club).await;
    unpublished_coach
        .user
        .patch(&format!("/coaches/{}", unpublished_coach.id), json!({ "published": false }))
        .await
        .assert_status(200);

    let page = player.get(&format!("/clubs/{}/coaches", club.id)).await.assert_status(200);

    assert_eq!(pluck_items(&page, "id"), [json!(coach.id)]);
}

#[tokio::test]
async fn only_the_coach_can_edit_the_profile() {
    let CoachingFixture { coach, player, .. } = &create_fixture().await;

    let response =
        player.patch(&format!("/coaches/{}", coach.id), json!({ "bio": "Mine now" })).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn bio_over_500_characters_is_rejected() {
    let CoachingFixture { coach, .. } = &create_fixture().await;

    let response = coach
        .user
        .patch(&format!("/coaches/{}", coach.id), json!({ "bio": "x".repeat(501) }))
        .await;

    response.assert_invalid_field("bio");
}

#[tokio::test]
async fn removing_a_coach_with_lessons_needs_confirmation() {
    let CoachingFixture { club, coach, player, .. } = &create_fixture().await;
    let lesson = player.book_lesson(coach, "10:00").await;

    let response = club.staff.post(&format!("/coaches/{}/remove", coach.id), json!({})).await;

    let error = response.assert_error(409, "confirmation_required");
    assert_eq!(get_id(&error["details"]["items"][0]), get_id(&lesson));
}

#[tokio::test]
async fn confirmed_removal_cancels_lessons_and_requests() {
    let CoachingFixture { app, club, coach, player } = &create_fixture().await;
    player.book_lesson(coach, "10:00").await;
    player.request_lesson(coach, "12:00").await;

    club.staff
        .post(&format!("/coaches/{}/remove", coach.id), json!({ "confirmed": true }))
        .await
        .assert_status(204);

    let page = player.get("/me/coach-requests").await.assert_status(200);
    assert_eq!(pluck_items(&page, "status"), ["cancelled", "cancelled"]);
    assert_eq!(app.count_refunds(), 1);
}
