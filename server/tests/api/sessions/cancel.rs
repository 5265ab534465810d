use dinkline_server::domain::cancellations::{self, Cancellation};
use dinkline_server::domain::clubs;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{SessionFixture, list_club_sessions};

async fn cancel_session(fixture: &SessionFixture, session_id: Uuid, body: Value) -> Value {
    let path = format!("/sessions/{session_id}/cancel");
    fixture.club.staff.post(&path, body).await.assert_status(200)
}

async fn remove_courts(fixture: &SessionFixture, court_ids: &[Uuid]) {
    let mut connection = fixture.app.state.pool.acquire().await.unwrap();
    let club = clubs::get_club(&mut connection, fixture.club.id).await.unwrap();
    let cancellation = Cancellation { actor_id: fixture.club.staff.id, reason: Some("Rain") };
    let (id, now) = (fixture.session_id, fixture.app.get_time());
    cancellations::remove_session_courts(&mut connection, &club, id, court_ids, cancellation, now)
        .await
        .unwrap();
}

#[tokio::test]
async fn cancelling_refunds_and_notifies_after_the_deadline() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;
    fixture.app.set_time("2027-06-05T08:00:00-05:00");

    let session = cancel_session(&fixture, fixture.session_id, json!({ "reason": "Rain" })).await;

    assert_eq!(session["status"], "cancelled");
    assert_eq!(
        party.list_notifications("body").await[0],
        "Saturday Social at Riverside, Sat, Jun 5 at 9:00 AM. Reason: Rain. \
         $16.00 is on its way back to you."
    );
}

#[tokio::test]
async fn cancelling_makes_no_offer_to_the_waitlist() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    fixture.add_joined_party(2).await;
    let waiting = fixture.add_party(2).await;

    cancel_session(&fixture, fixture.session_id, json!({})).await;

    assert_eq!(waiting.list_notifications("title").await, ["Open play cancelled"]);
}

#[tokio::test]
async fn cancelling_twice_refunds_once() {
    let fixture = SessionFixture::create().await;
    fixture.add_joined_party(2).await;

    cancel_session(&fixture, fixture.session_id, json!({})).await;
    cancel_session(&fixture, fixture.session_id, json!({})).await;
    fixture.app.run_jobs().await;

    assert_eq!(fixture.app.count_refunds(), 1);
}

#[tokio::test]
async fn cancelling_frees_the_courts() {
    let fixture = SessionFixture::create().await;

    cancel_session(&fixture, fixture.session_id, json!({})).await;

    fixture.club.post_session(json!({})).await.assert_status(201);
}

#[tokio::test]
async fn cancelling_one_week_keeps_the_rest_of_the_series() {
    let fixture = SessionFixture::create_with(json!({ "weekCount": 3 })).await;
    let ids = list_club_sessions(&fixture.club, "id").await;

    cancel_session(&fixture, fixture.session_id, json!({})).await;

    assert_eq!(list_club_sessions(&fixture.club, "id").await, ids[1..]);
}

#[tokio::test]
async fn cancelling_all_following_keeps_the_earlier_weeks() {
    let fixture = SessionFixture::create_with(json!({ "weekCount": 4 })).await;
    let ids = list_club_sessions(&fixture.club, "id").await;

    let second_id = ids[1].as_str().unwrap().parse().unwrap();
    cancel_session(&fixture, second_id, json!({ "includeFollowing": true })).await;

    assert_eq!(list_club_sessions(&fixture.club, "id").await, ids[..1]);
}

#[tokio::test]
async fn removing_one_court_keeps_the_session_and_notifies_its_players() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(1).await;

    remove_courts(&fixture, &fixture.club.court_ids[..1]).await;

    assert_eq!(fixture.get_entry(&party).await["status"], "joined");
    assert_eq!(
        party.list_notifications("body").await[0],
        "Saturday Social at Riverside, Sat, Jun 5 at 9:00 AM. It goes ahead on Court 2. Reason: Rain."
    );
}

#[tokio::test]
async fn removing_every_court_cancels_the_session() {
    let fixture = SessionFixture::create().await;
    fixture.add_joined_party(1).await;

    remove_courts(&fixture, &fixture.club.court_ids).await;
    fixture.app.run_jobs().await;

    assert_eq!(fixture.get_session().await["status"], "cancelled");
    assert_eq!(fixture.app.count_refunds(), 1);
}
