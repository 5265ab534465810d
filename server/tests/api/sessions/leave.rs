use serde_json::json;

use super::{Party, SessionFixture};
use crate::support::TestResponse;

const DEADLINE: &str = "2027-06-04T14:00:00Z";
const AFTER_DEADLINE: &str = "2027-06-04T14:00:01Z";

async fn release_entry(party: &Party) -> TestResponse {
    party.player.post(&format!("/session-entries/{}/release", party.entry_id), json!({})).await
}

#[tokio::test]
async fn leaving_at_the_deadline_refunds() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;
    fixture.app.set_time(DEADLINE);

    assert_eq!(party.cancel().await["status"], "cancelled");

    assert_eq!(party.player.list_field("/me/receipts", "status").await, ["refunded"]);
    assert_eq!(fixture.get_session().await["spotsLeft"], 8);
}

#[tokio::test]
async fn leaving_after_the_deadline_returns_409() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;
    fixture.app.set_time(AFTER_DEADLINE);

    let response = party.player.cancel_session_entry(party.entry_id).await;

    response.assert_error(409, "cancel_deadline_passed");
}

#[tokio::test]
async fn unpaid_hold_can_be_dropped_after_the_deadline() {
    let fixture = SessionFixture::create().await;
    fixture.app.set_time(AFTER_DEADLINE);
    let party = fixture.add_party(2).await;

    assert_eq!(party.cancel().await["status"], "cancelled");
}

#[tokio::test]
async fn repeated_cancellation_notifies_and_refunds_once() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;

    party.cancel().await;
    party.cancel().await;
    fixture.app.run_jobs().await;

    assert_eq!(fixture.app.count_refunds(), 1);
    assert_eq!(party.list_notifications("title").await, ["You left open play", "You're in"]);
}

#[tokio::test]
async fn concurrent_cancellations_offer_their_combined_spots() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    let (first, second) = (fixture.add_joined_party(1).await, fixture.add_joined_party(1).await);
    let waiting = fixture.add_party(2).await;

    fixture.app.race_writes("session_entries", [first.cancel(), second.cancel()]).await;

    assert_eq!(waiting.list_notifications("title").await, ["Spots opened up"]);
}

#[tokio::test]
async fn another_players_entry_is_reported_as_missing() {
    let fixture = SessionFixture::create().await;
    let entry_id = fixture.add_joined_party(1).await.entry_id;
    let other = Party { player: fixture.app.create_user("Jo").await, entry_id };
    fixture.app.set_time(AFTER_DEADLINE);

    other.player.cancel_session_entry(entry_id).await.assert_error(404, "not_found");
    release_entry(&other).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn release_offers_the_spots_to_the_waitlist_with_no_refund() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    let (party, waiting) = (fixture.add_joined_party(2).await, fixture.add_party(2).await);
    fixture.app.set_time(AFTER_DEADLINE);

    release_entry(&party).await.assert_status(200);

    assert_eq!(fixture.get_entry(&waiting).await["status"], "held");
    assert_eq!(party.player.list_field("/me/receipts", "status").await, ["paid"]);
}

#[tokio::test]
async fn release_returns_409_while_a_refund_is_still_possible() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;

    release_entry(&party).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn cancelling_a_released_entry_does_not_refund() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;
    fixture.app.set_time(AFTER_DEADLINE);
    release_entry(&party).await.assert_status(200);

    party.cancel().await;

    assert_eq!(fixture.app.count_refunds(), 0);
}

#[tokio::test]
async fn staff_removal_refunds_after_the_deadline() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(2).await;
    fixture.app.set_time(AFTER_DEADLINE);

    let path = format!("/session-entries/{}/remove", party.entry_id);
    fixture.club.staff.post(&path, json!({})).await.assert_status(200);

    assert_eq!(party.player.list_field("/me/receipts", "status").await, ["refunded"]);
}
