use dinkline_dev::payment_gateway::GatewayBehaviour;
use serde_json::json;

use super::{Party, SessionFixture};

/// A session for one player, whose spot has just been offered to `first`. `second` still waits.
async fn create_offer() -> (SessionFixture, Party, Party) {
    let fixture = SessionFixture::create_with(json!({ "capacity": 1 })).await;
    let joined = fixture.add_joined_party(1).await;
    let (first, second) = (fixture.add_party(1).await, fixture.add_party(1).await);
    joined.cancel().await;
    (fixture, first, second)
}

#[tokio::test]
async fn party_of_three_with_two_spots_left_is_waitlisted() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 4 })).await;
    fixture.add_joined_party(2).await;

    let entry = fixture.get_entry(&fixture.add_party(3).await).await;

    assert_eq!((&entry["status"], &entry["waitlistPos"]), (&json!("waitlisted"), &json!(1)));
    assert_eq!(fixture.get_session().await["spotsLeft"], 2);
}

#[tokio::test]
async fn waitlisted_entry_cannot_be_paid() {
    let (_fixture, _, waiting) = create_offer().await;

    waiting.player.pay_session_entry(waiting.entry_id).await.assert_error(409, "invalid_state");
}

#[tokio::test]
async fn promotion_takes_the_earliest_parties_that_fit() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 4 })).await;
    fixture.add_joined_party(2).await;
    let cancelling_party = fixture.add_joined_party(2).await;
    let party_of_three = fixture.add_party(3).await;
    let party_of_one = fixture.add_party(1).await;
    let pair = fixture.add_party(2).await;

    cancelling_party.cancel().await;
    assert_eq!(fixture.get_entry(&party_of_one).await["expiresAt"], "2027-06-01T07:15:00-05:00");
    assert_eq!(fixture.get_session().await["spotsLeft"], 1);

    party_of_one.player.pay_session_entry(party_of_one.entry_id).await.assert_status(200);
    party_of_one.cancel().await;
    assert_eq!(fixture.get_entry(&pair).await["status"], "held");
    assert!(fixture.get_entry(&party_of_one).await.is_null());
    assert_eq!(fixture.get_entry(&party_of_three).await["waitlistPos"], 1);
}

#[tokio::test]
async fn offer_is_notified_and_emailed() {
    let (fixture, offered, _) = create_offer().await;

    fixture.app.run_jobs().await;

    assert_eq!(
        offered.list_notifications("body").await,
        ["Saturday Social at Riverside, Sat, Jun 5 at 9:00 AM. \
          We're holding it for you until 7:15 AM. Confirm in the app."]
    );
    assert_eq!(fixture.app.fakes.mailer.list_emails(&offered.player.email).len(), 1);
}

#[tokio::test]
async fn job_cancels_an_expired_offer_and_notifies_the_next_party_once() {
    let (fixture, first, second) = create_offer().await;
    fixture.app.set_time("2027-06-01T12:15:00Z");

    fixture.app.race_writes("session_entries", [(); 2].map(|()| fixture.app.run_jobs())).await;

    assert_eq!(first.list_notifications("title").await, ["Your offer ran out", "A spot opened up"]);
    assert_eq!(second.list_notifications("title").await, ["A spot opened up"]);
    assert_eq!(fixture.get_entry(&second).await["expiresAt"], "2027-06-01T07:30:00-05:00");
}

#[tokio::test]
async fn next_offer_can_be_read_and_paid_before_the_job_runs() {
    let (fixture, _, second) = create_offer().await;
    fixture.app.set_time("2027-06-01T12:15:00Z");

    assert_eq!(fixture.get_entry(&second).await["isOffer"], true);
    second.player.pay_session_entry(second.entry_id).await.assert_status(200);

    fixture.app.assert_invariants().await;
}

#[tokio::test]
async fn new_party_does_not_take_a_spot_that_a_waitlisted_party_fits() {
    let (fixture, _, second) = create_offer().await;
    fixture.app.set_time("2027-06-01T12:15:00Z");

    let new_party = fixture.add_party(1).await;

    assert_eq!(fixture.get_entry(&second).await["status"], "held");
    assert_eq!(fixture.get_entry(&new_party).await["waitlistPos"], 1);
}

#[tokio::test]
async fn new_party_takes_spots_that_no_waitlisted_party_fits() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    fixture.add_party(3).await;

    assert_eq!(fixture.get_entry(&fixture.add_party(2).await).await["status"], "held");
}

#[tokio::test]
async fn leaving_the_waitlist_moves_later_parties_up() {
    let (fixture, _, cancelling_party) = create_offer().await;
    let later = fixture.add_party(1).await;

    cancelling_party.cancel().await;

    assert_eq!(fixture.get_entry(&later).await["waitlistPos"], 1);
}

#[tokio::test]
async fn offer_has_the_price_at_the_time_of_promotion() {
    let (fixture, first, second) = create_offer().await;
    fixture.patch_session(json!({ "price": 500 })).await.assert_status(200);

    first.cancel().await;

    assert_eq!(fixture.get_entry(&second).await["price"], 500);
}

#[tokio::test]
async fn spot_freed_while_open_play_is_off_is_offered_when_it_is_switched_on() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 1 })).await;
    let joined = fixture.add_joined_party(1).await;
    let waiting = fixture.add_party(1).await;
    let (staff, path) = (&fixture.club.staff, format!("/clubs/{}", fixture.club.id));
    let body = json!({ "features": { "openPlay": false, "queue": false } });
    staff.patch(&path, body).await.assert_status(200);
    joined.cancel().await;

    staff.patch(&path, json!({ "features": { "openPlay": true } })).await.assert_status(200);

    assert_eq!(waiting.list_notifications("title").await, ["A spot opened up"]);
}

#[tokio::test]
async fn no_offer_is_made_after_the_session_ends() {
    let (fixture, _, second) = create_offer().await;
    fixture.app.set_time("2027-06-05T11:00:00-05:00");

    fixture.app.run_jobs().await;

    assert!(second.list_notifications("title").await.is_empty());
}

#[tokio::test]
async fn charge_authorised_after_the_offer_expires_is_refunded() {
    let (fixture, first, second) = create_offer().await;
    let gateway = &fixture.app.fakes.payment_gateway;
    gateway.set_behaviour(GatewayBehaviour { delay_ms: Some(200), ..Default::default() });
    let expire_during_charge = async {
        while gateway.get_calls().charges.len() < 2 {
            tokio::task::yield_now().await;
        }
        fixture.app.set_time("2027-06-01T12:15:00Z");
    };

    let (response, ()) =
        tokio::join!(first.player.pay_session_entry(first.entry_id), expire_during_charge);

    assert_eq!(response.assert_error(409, "hold_expired")["details"]["refunded"], true);
    assert_eq!(fixture.get_entry(&second).await["status"], "held");
    fixture.app.assert_invariants().await;
}
