use serde_json::json;

use super::{DATE, ScheduleFixture, create_fixture};
use crate::support::BOOKING_START;

#[tokio::test]
async fn schedule_names_every_kind_of_reservation() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    app.create_session_with(club, json!({ "date": DATE, "title": "Social", "startTime": "09:15", "courtIds": [club.court_ids[0]] })).await;
    player.book_court(club.court_ids[1], BOOKING_START, 60).await;
    player.book_lesson(&app.create_coach(club).await, "12:00").await;
    club.request_closure(&club.court_ids[..1], "20:00", "23:00", true).await.assert_status(201);

    let reservations = club.list_reservations(DATE).await;

    let summaries: Vec<_> =
        reservations.iter().map(|item| json!([item["kind"], item["title"]])).collect();
    let expected = json!([
        ["session", "Social"],
        ["booking", "Maya"],
        ["lesson", "Maya"],
        ["closure", "Rain"]
    ]);
    assert_eq!(json!(summaries), expected);
}

#[tokio::test]
async fn today_reports_court_use_bookings_and_the_amount_due() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    club.request_desk_booking(json!({ "guestName": "Pat", "end": "2027-06-03T12:00:00-05:00" }))
        .await
        .assert_status(201);
    app.set_time("2027-06-03T08:00:00-05:00");

    let today = club.staff.get(&format!("/clubs/{}/today", club.id)).await.assert_status(200);

    assert_eq!(
        json!([today["courtUsePercent"], today["bookingCount"], today["dueAmount"]]),
        json!([3, 1, 4000])
    );
}

#[tokio::test]
async fn today_counts_the_players_of_a_live_session() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let session_id = app.create_session(club).await;
    player.join_and_pay(session_id, 4).await;
    app.create_user("Sam").await.join_and_pay(session_id, 2).await;
    app.set_time("2027-06-05T09:00:00-05:00");
    club.staff
        .post(&format!("/queue/{session_id}/start"), json!({ "checkInAll": true }))
        .await
        .assert_status(200);

    let today = club.staff.get(&format!("/clubs/{}/today", club.id)).await.assert_status(200);

    let session = &today["liveSessions"][0];
    assert_eq!(json!([session["playingCount"], session["waitingCount"]]), json!([4, 2]));
}
