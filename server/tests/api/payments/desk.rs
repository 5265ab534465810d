use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixture::{PaymentFixture, get_text, select_fields};
use crate::support::BOOKING_START;

async fn start_with_due_payment() -> (PaymentFixture, Value) {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    (fixture, receipt)
}

async fn list_balances(fixture: &PaymentFixture, query: &str) -> Value {
    let page = fixture.get_as_staff(&format!("desk/balances?{query}")).await.assert_status(200);
    select_fields(&page["items"], &["playerName", "total"])
}

#[tokio::test]
async fn balances_group_payments_by_player_earliest_first() {
    let (fixture, _) = start_with_due_payment().await;
    fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    let earlier_player = fixture.app.create_user("Leo").await;
    earlier_player.book_court(fixture.club.court_ids[0], "2027-06-02T10:00:00-05:00", 30).await;

    assert_eq!(
        list_balances(&fixture, "settlement=due").await,
        json!([["Leo", 1000], ["Maya", 4000]])
    );
}

#[tokio::test]
async fn page_of_balances_keeps_a_players_payments_together() {
    let (fixture, _) = start_with_due_payment().await;
    fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    let later_player = fixture.app.create_user("Leo").await;
    later_player.book_court(fixture.club.court_ids[0], "2027-06-04T10:00:00-05:00", 30).await;

    let page =
        fixture.get_as_staff("desk/balances?settlement=due&limit=1").await.assert_status(200);
    let next_query = format!("settlement=due&limit=1&cursor={}", get_text(&page["nextCursor"]));

    assert_eq!(
        select_fields(&page["items"][0]["payments"], &["title"]),
        json!([["Court 1"], ["Court 2"]])
    );
    assert_eq!(list_balances(&fixture, &next_query).await, json!([["Leo", 1000]]));
}

#[tokio::test]
async fn balances_group_callers_with_no_account_by_name() {
    let fixture = PaymentFixture::start().await;
    for (court_id, guest_name) in fixture.club.court_ids.iter().zip(["Pat Lee", "pat lee", "Sam"]) {
        let body = json!({
            "courtId": court_id,
            "start": BOOKING_START,
            "end": "2027-06-03T11:00:00-05:00",
            "guestName": guest_name,
        });
        fixture
            .club
            .staff
            .post(&format!("/clubs/{}/bookings", fixture.club.id), body)
            .await
            .assert_status(201);
    }

    assert_eq!(
        list_balances(&fixture, "settlement=due").await,
        json!([["Pat Lee", 4000], ["Sam", 2000]])
    );
}

#[tokio::test]
async fn balance_search_ignores_case_accents_and_spaces() {
    let (fixture, _) = start_with_due_payment().await;
    fixture.purchase_one_hour_booking(&fixture.app.create_user("Ann Zoë").await, 1, 0).await;

    assert_eq!(
        list_balances(&fixture, "settlement=due&search=+ZOE+").await,
        json!([["Ann Zoë", 2000]])
    );
}

#[tokio::test]
async fn collection_marks_the_receipt_paid_and_credits_points() {
    let (fixture, receipt) = start_with_due_payment().await;

    fixture.settle_receipts("collect", &[&receipt]).await.assert_status(204);

    assert_eq!(fixture.reload_receipt(&receipt).await["status"], "paid");
    assert_eq!(fixture.get_balance(&fixture.player).await, 20);
    assert_eq!(list_balances(&fixture, "settlement=due").await, json!([]));
}

#[tokio::test]
async fn write_off_clears_the_debt_and_credits_no_points() {
    let (fixture, receipt) = start_with_due_payment().await;

    fixture.settle_receipts("writeOff", &[&receipt]).await.assert_status(204);

    assert_eq!(fixture.reload_receipt(&receipt).await["settlement"], "writtenOff");
    assert_eq!(fixture.get_balance(&fixture.player).await, 0);
}

#[tokio::test]
async fn return_clears_what_is_owed() {
    let (fixture, receipt) = start_with_due_payment().await;
    fixture.settle_receipts("collect", &[&receipt]).await.assert_status(204);
    fixture.cancel_purchase(&receipt).await.assert_status(200);
    assert_eq!(list_balances(&fixture, "settlement=owed").await, json!([["Maya", 2000]]));

    fixture.settle_receipts("return", &[&receipt]).await.assert_status(204);

    assert_eq!(list_balances(&fixture, "settlement=owed").await, json!([]));
}

#[tokio::test]
async fn concurrent_collections_credit_points_once() {
    let (fixture, first) = start_with_due_payment().await;
    let second = fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    let orders = [[&first, &second], [&second, &first]];

    let requests =
        orders.iter().cycle().take(8).map(|receipts| fixture.settle_receipts("collect", receipts));
    for response in join_all(requests).await {
        response.assert_status(204);
    }

    assert_eq!(fixture.get_balance(&fixture.player).await, 40);
}

#[tokio::test]
async fn collection_that_includes_a_cancelled_payment_changes_nothing() {
    let (fixture, due_receipt) = start_with_due_payment().await;
    let cancelled_receipt = fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    fixture.cancel_purchase(&cancelled_receipt).await.assert_status(200);

    let response = fixture.settle_receipts("collect", &[&due_receipt, &cancelled_receipt]).await;

    response.assert_error(409, "invalid_state");
    assert_eq!(fixture.reload_receipt(&due_receipt).await["status"], "due");
}

#[tokio::test]
async fn settlement_of_another_clubs_payment_returns_404() {
    let (fixture, receipt) = start_with_due_payment().await;
    let other_club = fixture.app.create_club().await;

    let response = other_club.settle_payments("writeOff", &[&receipt["paymentId"]]).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn settlement_of_no_payment_returns_422() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;

    fixture.settle_receipts("collect", &[]).await.assert_invalid_field("paymentIds");
}

#[tokio::test]
async fn activity_names_the_staff_member_newest_first() {
    let (fixture, receipt) = start_with_due_payment().await;
    fixture.settle_receipts("collect", &[&receipt]).await.assert_status(204);
    fixture.cancel_purchase(&receipt).await.assert_status(200);
    fixture.settle_receipts("return", &[&receipt]).await.assert_status(204);

    let activity = fixture.get_as_staff("desk/activity").await.assert_status(200);

    assert_eq!(
        select_fields(&activity["items"], &["kind", "amount", "playerName", "actorName"]),
        json!([
            ["returned", 2000, "Maya", "Staff Member"],
            ["collected", 2000, "Maya", "Staff Member"]
        ])
    );
}

#[tokio::test]
async fn activity_omits_money_that_the_gateway_moved() {
    let fixture = PaymentFixture::start().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    fixture.cancel_purchase(&receipt).await.assert_status(200);

    assert_eq!(fixture.get_as_staff("desk/activity").await.assert_status(200)["items"], json!([]));
}
