use dinkline_server::domain::clubs::{ClubLock, lock_club};
use futures_util::FutureExt;
use serde_json::{Value, json};

use super::fixture::{PaymentFixture, select_fields};
use crate::support::TestResponse;

async fn start_with_points(points: i64) -> PaymentFixture {
    let fixture = PaymentFixture::start().await;
    fixture.grant_points(&fixture.player, points).await;
    fixture
}

#[tokio::test]
async fn quote_caps_redemption_at_half_the_subtotal() {
    let fixture = start_with_points(500).await;

    let quote = fixture.get_quote(&fixture.hold_one_hour_booking().await).await;

    assert_eq!(quote["maxRedeemablePoints"], 200);
    assert_eq!(
        quote["discountedPrice"],
        json!({ "discount": 1000, "total": 1000, "earnedPoints": 10 })
    );
}

#[tokio::test]
async fn redemption_lowers_the_charge_and_earns_on_the_remainder() {
    let fixture = start_with_points(500).await;

    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 200).await;

    assert_eq!(receipt["lines"][1], json!({ "description": "200 points", "amount": -1000 }));
    assert_eq!(fixture.list_charged_amounts(), [1000]);
    assert_eq!(fixture.get_balance(&fixture.player).await, 310);
}

#[tokio::test]
async fn redemption_over_half_the_subtotal_returns_422_with_the_limit() {
    let fixture = start_with_points(500).await;

    let response =
        fixture.player.check_out_booking(&fixture.hold_one_hour_booking().await, 201).await;

    assert_eq!(response.assert_error(422, "redemption_over_limit")["details"]["max"], 200);
    assert_eq!(fixture.get_balance(&fixture.player).await, 500);
}

#[tokio::test]
async fn redemption_outside_the_balance_returns_422() {
    let fixture = start_with_points(70).await;
    let booking = fixture.hold_one_hour_booking().await;

    for points in [71, -1, i64::MAX, i64::MIN] {
        fixture
            .player
            .check_out_booking(&booking, points)
            .await
            .assert_invalid_field("redeemPoints");
    }
}

async fn check_out_expecting_half_price(fixture: &PaymentFixture, booking: &Value) -> TestResponse {
    let body = json!({
        "targetType": "booking", "targetId": booking["id"], "redeemPoints": 200, "expectedTotal": 1000,
    });
    fixture.player.post("/checkout", body).await
}

#[tokio::test]
async fn total_that_changed_since_the_quote_is_not_charged() {
    let fixture = start_with_points(500).await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture
        .club
        .change_settings(json!({ "rewardRule": { "pointsPerUnit": 1, "redeemRate": 40 } }))
        .await;

    let response = check_out_expecting_half_price(&fixture, &booking).await;

    response.assert_error(409, "price_changed");
    assert_eq!(fixture.list_charged_amounts(), [0_i64; 0]);
}

#[tokio::test]
async fn total_that_changes_while_checkout_waits_for_the_club_is_not_charged() {
    let fixture = start_with_points(500).await;
    let booking = fixture.hold_one_hour_booking().await;
    let mut transaction = fixture.app.state.pool.begin().await.unwrap();
    lock_club(&mut transaction, fixture.club.id, ClubLock::Exclusive).await.unwrap();
    let change_rule = async {
        sqlx::query("UPDATE clubs SET redeem_rate = 40").execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    };
    let check_out = async {
        check_out_expecting_half_price(&fixture, &booking).await.assert_error(409, "price_changed");
    };

    fixture.app.race_writes("clubs", [change_rule.left_future(), check_out.right_future()]).await;

    assert_eq!(fixture.list_charged_amounts(), [0_i64; 0]);
}

#[tokio::test]
async fn repeated_checkout_returns_its_receipt_after_the_rule_changes() {
    let fixture = start_with_points(500).await;
    let booking = fixture.hold_one_hour_booking().await;
    let receipt = check_out_expecting_half_price(&fixture, &booking).await.assert_status(200);
    fixture
        .club
        .change_settings(json!({ "rewardRule": { "pointsPerUnit": 1, "redeemRate": 40 } }))
        .await;

    let repeated = check_out_expecting_half_price(&fixture, &booking).await.assert_status(200);

    assert_eq!(repeated, receipt);
}

#[tokio::test]
async fn refused_payment_spends_no_points() {
    let fixture = start_with_points(500).await;
    fixture.refuse_amount(Some(1000));

    fixture
        .player
        .check_out_booking(&fixture.hold_one_hour_booking().await, 200)
        .await
        .assert_status(402);

    assert_eq!(fixture.get_balance(&fixture.player).await, 500);
}

#[tokio::test]
async fn club_with_rewards_off_shows_no_balance_and_refuses_redemption() {
    let fixture = start_with_points(500).await;
    fixture.club.change_settings(json!({ "features": { "rewards": false } })).await;
    let booking = fixture.hold_one_hour_booking().await;

    let quote = fixture.get_quote(&booking).await;

    assert_eq!((&quote["rewardBalance"], &quote["maxRedeemablePoints"]), (&Value::Null, &json!(0)));
    fixture.player.check_out_booking(&booking, 100).await.assert_error(403, "feature_disabled");
}

#[tokio::test]
async fn club_with_rewards_off_credits_no_points() {
    let fixture = PaymentFixture::start().await;
    fixture.club.change_settings(json!({ "features": { "rewards": false } })).await;

    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    assert_eq!(receipt["earnedPoints"], 0);
}

#[tokio::test]
async fn concurrent_checkouts_spend_one_balance_once() {
    let fixture = start_with_points(200).await;
    let mut bodies = Vec::new();
    for _ in 0..8 {
        let overrides = json!({ "price": 2000, "courtIds": [] });
        let session_id = fixture.app.create_session_with(&fixture.club, overrides).await;
        let entry = fixture.player.join_session(session_id, 1).await;
        bodies
            .push(json!({ "targetType": "session", "targetId": entry["id"], "redeemPoints": 200 }));
    }

    let requests = bodies.into_iter().map(|body| fixture.player.post("/checkout", body));
    let responses = fixture.app.race_writes("payments", requests).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 422, 422, 422, 422, 422, 422, 422]);
    assert_eq!(fixture.get_balance(&fixture.player).await, 10);
}

#[tokio::test]
async fn history_lists_every_change_newest_first() {
    let fixture = start_with_points(500).await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 200).await;
    fixture.cancel_purchase(&receipt).await.assert_status(200);

    let path = format!("/clubs/{}/rewards", fixture.club.id);
    let history = fixture.player.get(&path).await.assert_status(200);

    assert_eq!(
        select_fields(&history["items"], &["reason", "points", "description", "actorName"]),
        json!([
            ["restored", 200, "Court 1", null],
            ["reversed", -10, "Court 1", null],
            ["earned", 10, "Court 1", null],
            ["redeemed", -200, "Court 1", null],
            ["adjusted", 500, "Welcome", "Staff Member"],
        ])
    );
}

#[tokio::test]
async fn history_omits_other_players_and_other_clubs() {
    let fixture = start_with_points(500).await;
    let other_club = fixture.app.create_club().await;

    for (client, club_id) in
        [(&fixture.club.staff, fixture.club.id), (&fixture.player, other_club.id)]
    {
        let history = client.get(&format!("/clubs/{club_id}/rewards")).await.assert_status(200);
        assert_eq!(history["items"], json!([]));
    }
}
