use serde_json::json;

use super::SessionFixture;

#[tokio::test]
async fn raising_the_capacity_promotes_at_once() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    fixture.add_joined_party(2).await;
    let waiting = fixture.add_party(2).await;

    fixture.patch_session(json!({ "capacity": 4 })).await.assert_status(200);

    assert_eq!(waiting.list_notifications("title").await, ["Spots opened up"]);
}

#[tokio::test]
async fn capacity_cannot_go_below_the_taken_spots() {
    let fixture = SessionFixture::create().await;
    fixture.add_joined_party(3).await;

    let response = fixture.patch_session(json!({ "capacity": 2 })).await;

    assert_eq!(response.assert_error(409, "capacity_below_taken_spots")["details"]["min"], 3);
}

#[tokio::test]
async fn new_price_does_not_change_an_existing_hold() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(1).await;

    fixture.patch_session(json!({ "price": 2000 })).await.assert_status(200);

    let receipt = party.player.pay_session_entry(party.entry_id).await.assert_status(200);
    assert_eq!(receipt["total"], 800);
}

#[tokio::test]
async fn new_time_moves_the_court_reservation() {
    let fixture = SessionFixture::create().await;
    let (staff, court_id) = (&fixture.club.staff, fixture.club.court_ids[0]);

    let body = json!({ "startTime": "10:00", "endTime": "12:00" });
    fixture.patch_session(body).await.assert_status(200);

    staff.request_hold(court_id, "2027-06-05T11:00:00-05:00", 60).await.assert_status(409);
    staff.request_hold(court_id, "2027-06-05T09:00:00-05:00", 60).await.assert_status(201);
}

#[tokio::test]
async fn new_start_notifies_players_and_lets_them_leave_with_a_refund() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(1).await;
    fixture.app.set_time("2027-06-05T07:00:00-05:00");

    fixture.patch_session(json!({ "startTime": "10:00" })).await.assert_status(200);

    assert_eq!(party.list_notifications("title").await[0], "Open play has a new time");
    party.cancel().await;
    assert_eq!(fixture.app.count_refunds(), 1);
}

#[tokio::test]
async fn conflicting_edit_changes_nothing() {
    let fixture = SessionFixture::create().await;
    let taken_court_id = fixture.club.court_ids[2];
    fixture.club.staff.book_court(taken_court_id, "2027-06-05T10:00:00-05:00", 60).await;
    let expected = fixture.get_session().await;

    let body = json!({ "title": "Renamed", "courtIds": [taken_court_id] });
    fixture.patch_session(body).await.assert_error(409, "slot_taken");

    assert_eq!(fixture.get_session().await, expected);
}

#[tokio::test]
async fn session_in_progress_takes_a_court_whose_booking_has_ended() {
    let fixture = SessionFixture::create().await;
    let (staff, court_id) = (&fixture.club.staff, fixture.club.court_ids[2]);
    staff.book_court(court_id, "2027-06-05T09:00:00-05:00", 60).await;
    fixture.app.set_time("2027-06-05T10:00:00-05:00");

    fixture.patch_session(json!({ "courtIds": [court_id] })).await.assert_status(200);

    staff.request_hold(court_id, "2027-06-05T10:30:00-05:00", 30).await.assert_status(409);
}

#[tokio::test]
async fn ended_session_cannot_be_edited() {
    let fixture = SessionFixture::create().await;
    fixture.app.set_time("2027-06-05T11:00:00-05:00");

    fixture.patch_session(json!({ "title": "Renamed" })).await.assert_error(409, "session_closed");
}
