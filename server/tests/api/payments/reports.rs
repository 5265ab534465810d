use dinkline_server::time::ClubTimeZone;
use serde_json::{Value, json};

use super::fixture::{PaymentFixture, select_fields};
use crate::support::{TestApp, create_daily_hours};

fn list_net_amounts(groups: &Value) -> Vec<i64> {
    groups
        .as_array()
        .unwrap()
        .iter()
        .map(|group| group["totals"]["net"].as_i64().unwrap())
        .collect()
}

/// Returns `[weekday, hour, usedMinutes, availableMinutes]` of each cell that has some use.
fn list_used_cells(report: &Value) -> Value {
    let mut cells = report["courtUse"]["cells"].clone();
    cells.as_array_mut().unwrap().retain(|cell| cell["usedMinutes"] != 0);
    select_fields(&cells, &["weekday", "hour", "usedMinutes", "availableMinutes"])
}

#[tokio::test]
async fn totals_account_for_discounts_refunds_and_write_offs() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    fixture.grant_points(&fixture.player, 100).await;
    let discounted = fixture.purchase_one_hour_booking(&fixture.player, 0, 100).await;
    let refunded = fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    let written_off = fixture.purchase_one_hour_booking(&fixture.player, 2, 0).await;
    fixture.settle_receipts("collect", &[&discounted, &refunded]).await.assert_status(204);
    fixture.settle_receipts("writeOff", &[&written_off]).await.assert_status(204);
    fixture.cancel_purchase(&refunded).await.assert_status(200);
    fixture.settle_receipts("return", &[&refunded]).await.assert_status(204);

    let report = fixture.get_report("2027-06-01", "2027-06-01").await;

    let expected = json!({
        "sales": 6000, "discounts": 500, "refunds": 2000, "writeOffs": 2000, "net": 1500,
        "collected": 3500, "returned": 2000,
    });
    assert_eq!(report["revenue"]["totals"], expected);
}

#[tokio::test]
async fn cancellation_after_a_write_off_is_deducted_once() {
    let fixture = PaymentFixture::start_with_pay_at_club().await;
    let receipt = fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    fixture.settle_receipts("writeOff", &[&receipt]).await.assert_status(204);
    fixture.cancel_purchase(&receipt).await.assert_status(200);

    let report = fixture.get_report("2027-06-01", "2027-06-01").await;

    assert_eq!(report["revenue"]["totals"]["net"], 0);
}

#[tokio::test]
async fn revenue_is_split_by_kind() {
    let fixture = PaymentFixture::start().await;
    fixture.purchase_one_hour_booking(&fixture.player, 0, 0).await;
    fixture.player.join_and_pay(fixture.app.create_session(&fixture.club).await, 2).await;

    let kinds = &fixture.get_report("2027-06-01", "2027-06-01").await["revenue"]["kinds"];

    assert_eq!(
        select_fields(kinds, &["targetType"]),
        json!([["booking"], ["session"], ["coaching"]])
    );
    assert_eq!(list_net_amounts(kinds), [2000, 1600, 0]);
}

#[tokio::test]
async fn refund_in_april_does_not_change_march() {
    let app = TestApp::start().await;
    app.set_time("2027-03-31T23:59:59-05:00");
    let fixture = PaymentFixture::create(app).await;
    let start = "2027-04-10T10:00:00-05:00";
    let booking = fixture.player.book_court(fixture.club.court_ids[0], start, 60).await;
    let march = fixture.get_report("2027-03-01", "2027-03-31").await;

    fixture.app.set_time("2027-04-01T00:00:00-05:00");
    fixture.player.cancel_booking(&booking).await.assert_status(200);

    assert_eq!(fixture.get_report("2027-03-01", "2027-03-31").await, march);
    let report = fixture.get_report("2027-03-30", "2027-04-02").await;
    assert_eq!(list_net_amounts(&report["revenue"]["days"]), [0, 2000, -2000, 0]);
}

#[tokio::test]
async fn days_follow_the_bundled_timezone_data() {
    let app = TestApp::start().await;
    app.set_time("2027-01-16T07:30:00Z");
    let timezone = ClubTimeZone::parse("America/Vancouver").unwrap();
    let club = app.create_club_with(|club| club.timezone = timezone).await;
    let fixture = PaymentFixture::create_with_club(app, club).await;
    fixture.player.book_court(fixture.club.court_ids[0], "2027-01-18T10:00:00-07:00", 60).await;

    let report = fixture.get_report("2027-01-15", "2027-01-16").await;

    assert_eq!(list_net_amounts(&report["revenue"]["days"]), [0, 2000]);
}

#[tokio::test]
async fn report_omits_other_clubs() {
    let fixture = PaymentFixture::start().await;
    let other_club = fixture.app.create_club().await;
    fixture.player.book_court(other_club.court_ids[0], "2027-06-01T10:00:00-05:00", 60).await;

    let report = fixture.get_report("2027-06-01", "2027-06-01").await;

    assert_eq!(report["revenue"]["totals"]["sales"], 0);
    assert_eq!(report["courtUse"]["usedMinutes"], 0);
}

#[tokio::test]
async fn range_of_366_days_is_accepted() {
    let fixture = PaymentFixture::start().await;

    let report = fixture.get_report("2028-01-01", "2028-12-31").await;

    assert_eq!(list_net_amounts(&report["revenue"]["days"]).len(), 366);
}

#[tokio::test]
async fn longer_or_reversed_range_returns_422() {
    let fixture = PaymentFixture::start().await;

    for query in ["from=2028-01-01&to=2029-01-01", "from=2027-06-02&to=2027-06-01"] {
        fixture.get_as_staff(&format!("report?{query}")).await.assert_invalid_field("to");
    }
}

#[tokio::test]
async fn court_use_splits_a_session_across_its_hours() {
    let fixture = PaymentFixture::start().await;
    let times = json!({ "startTime": "09:15", "endTime": "11:45" });
    fixture.app.create_session_with(&fixture.club, times).await;

    let report = fixture.get_report("2027-06-01", "2027-06-07").await;

    assert_eq!(
        list_used_cells(&report),
        json!([[6, 9, 90, 240], [6, 10, 120, 240], [6, 11, 90, 240]])
    );
}

#[tokio::test]
async fn court_use_omits_holds_and_cancelled_bookings() {
    let fixture = PaymentFixture::start().await;
    fixture.purchase_one_hour_booking(&fixture.player, 1, 0).await;
    let cancelled = fixture.purchase_one_hour_booking(&fixture.player, 2, 0).await;
    fixture.cancel_purchase(&cancelled).await.assert_status(200);
    fixture.hold_one_hour_booking().await;

    let report = fixture.get_report("2027-06-01", "2027-06-14").await;

    assert_eq!(list_used_cells(&report), json!([[4, 10, 60, 480]]));
}

#[tokio::test]
async fn closed_courts_are_not_available() {
    let fixture = PaymentFixture::start().await;
    let body = json!({
        "courtIds": fixture.club.court_ids, "date": "2027-06-03", "startTime": "12:00",
        "endTime": "23:00", "reason": "Rain",
    });
    fixture
        .club
        .staff
        .post(&format!("/clubs/{}/closures", fixture.club.id), body)
        .await
        .assert_status(201);

    let report = fixture.get_report("2027-06-03", "2027-06-03").await;

    assert_eq!(report["courtUse"]["availableMinutes"], 4 * 6 * 60);
}

#[tokio::test]
async fn closure_of_a_deactivated_court_takes_no_time_from_the_others() {
    let fixture = PaymentFixture::start().await;
    let club = &fixture.club;
    club.request_closure(&club.court_ids[..1], "12:00", "22:00", true).await.assert_status(201);
    let path = format!("/courts/{}/deactivate", club.court_ids[0]);
    club.staff.post(&path, json!({})).await.assert_status(204);

    let report = fixture.get_report("2027-06-03", "2027-06-03").await;

    assert_eq!(report["courtUse"]["availableMinutes"], 3 * 16 * 60);
}

#[tokio::test]
async fn available_time_follows_a_clock_change() {
    let app = TestApp::start().await;
    let hours = create_daily_hours("00:00", "00:00");
    let club = app.create_club_with(|club| club.opening_hours = hours).await;
    let fixture = PaymentFixture::create_with_club(app, club).await;

    for (date, hour_count) in [("2027-03-14", 23), ("2027-11-07", 25)] {
        let report = fixture.get_report(date, date).await;
        assert_eq!(report["courtUse"]["availableMinutes"], 4 * hour_count * 60);
    }
}
