use dinkline_dev::payment_gateway::GatewayBehaviour;
use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp, TestClient, TestClub, TestResponse};

/// The default club and one player. An hour on a court costs 20.00 and earns 20 points.
pub struct PaymentFixture {
    pub app: TestApp,
    pub club: TestClub,
    pub player: TestClient,
}

impl PaymentFixture {
    /// With the gateway that settles immediately.
    pub async fn start() -> Self {
        Self::create(TestApp::start().await).await
    }

    pub async fn start_with_pay_at_club() -> Self {
        Self::create(TestApp::start_with_pay_at_club().await).await
    }

    pub async fn create(app: TestApp) -> Self {
        let club = app.create_club().await;
        Self::create_with_club(app, club).await
    }

    pub async fn create_with_club(app: TestApp, club: TestClub) -> Self {
        let player = app.create_user("Maya").await;
        Self { app, club, player }
    }

    pub async fn hold_one_hour_booking(&self) -> Value {
        self.player.hold_court(self.club.court_ids[0], BOOKING_START, 60).await
    }

    /// Books an hour on the court at `court_index`. Returns the receipt.
    pub async fn purchase_one_hour_booking(
        &self,
        player: &TestClient,
        court_index: usize,
        points: i64,
    ) -> Value {
        let booking = player.hold_court(self.club.court_ids[court_index], BOOKING_START, 60).await;
        player.check_out_booking(&booking, points).await.assert_status(200)
    }

    pub async fn cancel_purchase(&self, receipt: &Value) -> TestResponse {
        self.player.cancel_booking(&json!({ "id": receipt["targetId"] })).await
    }

    pub async fn get_quote(&self, booking: &Value) -> Value {
        self.player.get(&format_quote_path(booking)).await.assert_status(200)
    }

    pub async fn reload_receipt(&self, receipt: &Value) -> Value {
        self.player.get(&format!("/receipts/{}", get_text(&receipt["id"]))).await.assert_status(200)
    }

    pub fn refuse_amount(&self, refused_amount: Option<i64>) {
        let behaviour = GatewayBehaviour { refused_amount, ..Default::default() };
        self.app.fakes.payment_gateway.set_behaviour(behaviour);
    }

    pub fn list_charged_amounts(&self) -> Vec<i64> {
        let calls = self.app.fakes.payment_gateway.get_calls();
        calls.charges.iter().map(|charge| charge.amount).collect()
    }

    /// Also joins the player to the club.
    pub async fn grant_points(&self, player: &TestClient, points: i64) {
        player.join_club(&self.club).await.assert_status(204);
        let path = format!("{}/rewards", self.club.get_member_path(player));
        let body = json!({ "points": points, "reason": "Welcome" });
        self.club.staff.post(&path, body).await.assert_status(204);
    }

    pub async fn get_balance(&self, player: &TestClient) -> i64 {
        player.get_club(&self.club).await["rewardBalance"].as_i64().unwrap()
    }

    /// Applies a desk action to the payments of `receipts`.
    pub async fn settle_receipts(&self, action: &str, receipts: &[&Value]) -> TestResponse {
        let payment_ids: Vec<_> = receipts.iter().map(|receipt| &receipt["paymentId"]).collect();
        self.club.settle_payments(action, &payment_ids).await
    }

    /// `path` is relative to the club's.
    pub async fn get_as_staff(&self, path: &str) -> TestResponse {
        self.club.staff.get(&format!("/clubs/{}/{path}", self.club.id)).await
    }

    pub async fn get_report(&self, from: &str, to: &str) -> Value {
        self.get_as_staff(&format!("report?from={from}&to={to}")).await.assert_status(200)
    }

    /// Returns the export's rows, without the header.
    pub async fn get_export_rows(&self, from: &str, to: &str) -> Vec<csv::StringRecord> {
        let body = self
            .get_as_staff(&format!("report/export?from={from}&to={to}"))
            .await
            .assert_status(200);
        csv::Reader::from_reader(get_text(&body).as_bytes()).records().map(Result::unwrap).collect()
    }
}

pub fn format_quote_path(booking: &Value) -> String {
    format!("/checkout/quote?targetType=booking&targetId={}", get_text(&booking["id"]))
}

#[track_caller]
pub fn get_text(value: &Value) -> &str {
    value.as_str().unwrap()
}

/// Returns, for each element of the array `items`, the array of its `fields`.
#[track_caller]
pub fn select_fields(items: &Value, fields: &[&str]) -> Value {
    let select = |item: &Value| fields.iter().map(|field| item[field].clone()).collect::<Value>();
    items.as_array().unwrap().iter().map(select).collect()
}
