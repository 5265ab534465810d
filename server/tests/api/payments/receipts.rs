use jiff::SignedDuration;
use serde_json::json;

use super::fixture::{PaymentFixture, format_quote_path, get_text, select_fields};

#[tokio::test]
async fn receipts_are_paged_newest_first() {
    let fixture = PaymentFixture::start().await;
    for court_index in 0..3 {
        fixture.purchase_one_hour_booking(&fixture.player, court_index, 0).await;
        fixture.app.advance_time(SignedDuration::from_mins(1));
    }

    let first_page = fixture.player.get("/me/receipts?limit=2").await.assert_status(200);
    let path = format!("/me/receipts?limit=2&cursor={}", get_text(&first_page["nextCursor"]));
    let second_page = fixture.player.get(&path).await.assert_status(200);

    assert_eq!(select_fields(&first_page["items"], &["title"]), json!([["Court 3"], ["Court 2"]]));
    assert_eq!(select_fields(&second_page["items"], &["title"]), json!([["Court 1"]]));
}

#[tokio::test]
async fn receipt_is_hidden_from_other_players_and_from_staff() {
    let fixture = PaymentFixture::start().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    let path = format!("/receipts/{}", get_text(&receipt["id"]));

    for client in [&fixture.app.create_user("Leo").await, &fixture.club.staff] {
        client.get(&path).await.assert_error(404, "not_found");
        assert_eq!(client.get("/me/receipts").await.assert_status(200)["items"], json!([]));
    }
}

#[tokio::test]
async fn quote_of_another_players_booking_returns_404() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    let other_player = fixture.app.create_user("Leo").await;

    other_player.get(&format_quote_path(&booking)).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn checkout_of_another_players_paid_booking_reveals_no_receipt() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    fixture.player.check_out_booking(&booking, 0).await.assert_status(200);
    let other_player = fixture.app.create_user("Leo").await;

    other_player.check_out_booking(&booking, 0).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn financial_history_cannot_be_rewritten() {
    let fixture = PaymentFixture::start().await;
    fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;

    for statement in [
        "DELETE FROM payment_events",
        "UPDATE receipts SET total = 0",
        "UPDATE reward_ledger SET points = 1",
    ] {
        let error = sqlx::query(statement).execute(&fixture.app.state.pool).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{statement}: {error}");
    }
}
