use dinkline_dev::payment_gateway::GatewayBehaviour;
use futures_util::future::join_all;
use serde_json::json;

use super::SessionFixture;
use crate::support::get_id;

#[tokio::test]
async fn party_that_fits_is_held_for_ten_minutes() {
    let fixture = SessionFixture::create().await;

    let entry = fixture.get_entry(&fixture.add_party(3).await).await;

    assert_eq!(entry["status"], "held");
    assert_eq!(entry["expiresAt"], "2027-06-01T07:10:00-05:00");
    assert_eq!(fixture.get_session().await["spotsLeft"], 5);
}

#[tokio::test]
async fn checkout_charges_for_each_player_and_joins_the_party() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(3).await;

    let receipt = party.player.pay_session_entry(party.entry_id).await.assert_status(200);

    assert_eq!(
        receipt["lines"],
        json!([{ "description": "Open play, 3 players", "amount": 2400 }])
    );
    let session = party.player.get_session(fixture.session_id).await;
    assert_eq!(session["myEntry"]["status"], "joined");
    assert_eq!(session["receipt"]["id"], receipt["id"]);
}

#[tokio::test]
async fn refused_payment_leaves_the_party_held() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(1).await;
    let behaviour = GatewayBehaviour { refused_amount: Some(800), ..Default::default() };
    fixture.app.fakes.payment_gateway.set_behaviour(behaviour);

    party.player.pay_session_entry(party.entry_id).await.assert_error(402, "payment_refused");

    assert_eq!(fixture.get_entry(&party).await["status"], "held");
}

#[tokio::test]
async fn hold_frees_its_spots_at_ten_minutes_before_the_job_runs() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(3).await;

    fixture.app.set_time("2027-06-01T12:10:00Z");

    assert_eq!(fixture.get_session().await["spotsLeft"], 8);
    assert!(fixture.get_entry(&party).await.is_null());
}

#[tokio::test]
async fn checkout_of_an_expired_hold_returns_409() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(1).await;
    fixture.app.set_time("2027-06-01T12:10:00Z");

    party.player.pay_session_entry(party.entry_id).await.assert_error(409, "hold_expired");
}

#[tokio::test]
async fn player_can_join_again_after_the_hold_expires() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_party(1).await;
    fixture.app.set_time("2027-06-01T12:10:00Z");

    let entry = party.player.join_session(fixture.session_id, 2).await;

    assert_ne!(get_id(&entry), party.entry_id);
    assert_eq!(entry["status"], "held");
}

#[tokio::test]
async fn double_submit_creates_one_entry_one_charge_and_one_receipt() {
    let fixture = SessionFixture::create().await;
    let player = fixture.app.create_user("Sam").await;

    let joins = [(); 2].map(|()| player.join_session(fixture.session_id, 2));
    let entries = fixture.app.race_writes("session_entries", joins).await;
    let checkouts = entries.iter().map(|entry| player.pay_session_entry(get_id(entry)));
    for response in fixture.app.race_writes("payments", checkouts).await {
        response.assert_status(200);
    }

    assert_eq!(entries[0]["id"], entries[1]["id"]);
    assert_eq!(fixture.get_session().await["spotsLeft"], 6);
    assert_eq!(fixture.app.fakes.payment_gateway.get_calls().charges.len(), 1);
    assert_eq!(player.list_field("/me/receipts", "total").await, [1600]);
}

#[tokio::test]
async fn concurrent_joins_for_the_last_spots_hold_one_party() {
    let fixture = SessionFixture::create_with(json!({ "capacity": 2 })).await;
    let players = fixture.app.create_users(10).await;
    // Opens the pool's connections, so that no join reaches its lock timeout while others connect.
    join_all(players.iter().map(|player| player.get_session(fixture.session_id))).await;

    let joins = players.iter().map(|player| player.join_session(fixture.session_id, 2));
    let entries = fixture.app.race_writes("session_entries", joins).await;

    let mut positions: Vec<u64> =
        entries.iter().filter_map(|entry| entry["waitlistPos"].as_u64()).collect();
    positions.sort_unstable();
    assert_eq!(entries.iter().filter(|entry| entry["status"] == "held").count(), 1);
    assert_eq!(positions, [1, 2, 3, 4, 5, 6, 7, 8, 9]);
}

#[tokio::test]
async fn second_join_with_another_party_size_returns_409() {
    let fixture = SessionFixture::create().await;
    let party = fixture.add_joined_party(1).await;

    let response = party.player.post_session_entry(fixture.session_id, 2).await;

    response.assert_error(409, "already_entered");
}

#[tokio::test]
async fn join_rejects_a_party_size_outside_one_to_four() {
    let fixture = SessionFixture::create().await;
    let player = fixture.app.create_user("Sam").await;

    for party_size in [0, 5] {
        let response = player.post_session_entry(fixture.session_id, party_size).await;
        response.assert_invalid_field("partySize");
    }
}

#[tokio::test]
async fn join_rejects_more_guest_names_than_guests() {
    let fixture = SessionFixture::create().await;
    let player = fixture.app.create_user("Sam").await;

    let body = json!({ "partySize": 2, "guestNames": ["Ana", "Leo"] });
    let response = player.post(&format!("/sessions/{}/entries", fixture.session_id), body).await;

    response.assert_invalid_field("guestNames");
}

#[tokio::test]
async fn guest_names_are_shown_to_staff_but_not_to_other_players() {
    let fixture = SessionFixture::create().await;
    let (host, other) = (fixture.app.create_user("Sam").await, fixture.app.create_user("Jo").await);
    let body = json!({ "partySize": 3, "guestNames": [" ", " Ana  Ruiz "] });
    let path = format!("/sessions/{}/entries", fixture.session_id);
    let entry = host.post(&path, body).await.assert_status(201);
    host.pay_session_entry(get_id(&entry)).await.assert_status(200);

    assert_eq!(fixture.get_session().await["parties"][0]["guestNames"], json!(["Ana Ruiz"]));
    assert_eq!(other.get_session(fixture.session_id).await["parties"][0]["guestNames"], json!([]));
}

#[tokio::test]
async fn players_see_only_joined_parties_with_name_and_skill() {
    let fixture = SessionFixture::create().await;
    let joined = fixture.add_joined_party(2).await;
    let held = fixture.add_party(1).await;

    let parties = held.player.get_session(fixture.session_id).await["parties"].take();

    assert_eq!(parties.as_array().unwrap().len(), 1);
    let expected = json!({ "id": joined.player.id, "displayName": "Sam Kim", "skill": 3.5 });
    assert_eq!(parties[0]["player"], expected);
}

#[tokio::test]
async fn skill_outside_the_range_warns_but_does_not_block() {
    let fixture = SessionFixture::create_with(json!({ "skillMin": 4.0, "skillMax": 5.0 })).await;

    let party = fixture.add_joined_party(1).await;

    let session = party.player.get_session(fixture.session_id).await;
    assert_eq!(session["skillMismatch"], "below");
    assert_eq!(session["myEntry"]["status"], "joined");
}

#[tokio::test]
async fn joining_stays_open_until_the_end() {
    let fixture = SessionFixture::create().await;
    fixture.app.set_time("2027-06-05T10:59:59-05:00");

    assert_eq!(fixture.get_entry(&fixture.add_party(1).await).await["status"], "held");
}

#[tokio::test]
async fn join_returns_409_after_the_end() {
    let fixture = SessionFixture::create().await;
    fixture.app.set_time("2027-06-05T11:00:00-05:00");

    let response = fixture.club.staff.post_session_entry(fixture.session_id, 1).await;

    response.assert_error(409, "session_closed");
}

#[tokio::test]
async fn join_returns_403_when_open_play_is_off() {
    let SessionFixture { app: _app, club, session_id } = SessionFixture::create().await;
    let body = json!({ "features": { "openPlay": false, "queue": false } });
    club.change_settings(body).await;

    club.staff.post_session_entry(session_id, 1).await.assert_error(403, "feature_disabled");
}
