use reqwest::Method;

use super::fixture::PaymentFixture;

const DATE: &str = "2027-06-01";

#[tokio::test]
async fn export_starts_with_a_byte_order_mark_and_the_header() {
    let fixture = PaymentFixture::start().await;
    let path = format!("/clubs/{}/report/export?from={DATE}&to={DATE}", fixture.club.id);

    let response = fixture.club.staff.create_request(Method::GET, &path).send().await.unwrap();

    assert_eq!(response.headers()["content-type"], "text/csv; charset=utf-8");
    assert_eq!(
        response.bytes().await.unwrap(),
        "\u{feff}Date,Time,Event,Kind,Item,Player,Revenue,Points discount,Money in or out,\
         Currency,Recorded by,Payment\n"
    );
}

#[tokio::test]
async fn export_keeps_names_as_text() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    for (court_index, name) in ["+1 Crew", "=Ace=", "Zoë \"Z\", Jr"].into_iter().enumerate() {
        fixture
            .purchase_one_hour_booking(&fixture.app.create_user(name).await, court_index, 0)
            .await;
    }

    let rows = fixture.get_export_rows(DATE, DATE).await;

    let names: Vec<_> = rows.iter().map(|row| &row[5]).collect();
    assert_eq!(names, ["'+1 Crew", "'=Ace=", "Zoë \"Z\", Jr"]);
}

#[tokio::test]
async fn export_has_a_row_for_each_event_with_refunds_as_negative_numbers() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    fixture.grant_points(&fixture.player, 100).await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 100).await;
    fixture.settle_receipts("collect", &[&receipt]).await.assert_status(204);
    fixture.cancel_purchase(&receipt).await.assert_status(200);
    fixture.settle_receipts("return", &[&receipt]).await.assert_status(204);

    let rows = fixture.get_export_rows(DATE, DATE).await;

    let lines: Vec<_> =
        rows.iter().map(|row| row.iter().take(11).collect::<Vec<_>>().join(",")).collect();
    assert_eq!(
        lines,
        [
            "2027-06-01,07:00,Sale,Court booking,Court 1,Maya,15.00,5.00,0.00,USD,Maya",
            "2027-06-01,07:00,Collected,Court booking,Court 1,Maya,0.00,0.00,15.00,USD,Staff Member",
            "2027-06-01,07:00,Refund,Court booking,Court 1,Maya,-15.00,0.00,0.00,USD,Maya",
            "2027-06-01,07:00,Returned,Court booking,Court 1,Maya,0.00,0.00,-15.00,USD,Staff Member",
        ]
    );
}
