//! What happens between the start of a charge and the gateway's answer.

use std::sync::Arc;

use dinkline_server::domain::checkout::{self, CheckoutRequest};
use dinkline_server::domain::payments::{SettlementMode, Target, TargetType};
use jiff::SignedDuration;
use serde_json::{Value, json};

use super::fixture::PaymentFixture;
use super::paused_gateway::{ChargeSignals, PausedGateway};
use crate::support::{BOOKING_START, TestApp, TestResponse, get_id};

struct PausedFixture {
    fixture: PaymentFixture,
    signals: Arc<ChargeSignals>,
    booking: Value,
}

impl PausedFixture {
    /// The player has 200 points, and holds the court at 15:00:00Z.
    async fn start() -> Self {
        let signals = Arc::new(ChargeSignals::default());
        let app = TestApp::start_with(|services, _| {
            let inner = services.payment_gateway.clone();
            services.payment_gateway = Arc::new(PausedGateway { inner, signals: signals.clone() });
        })
        .await;
        app.set_time("2027-06-01T15:00:00Z");
        let fixture = PaymentFixture::create(app).await;
        fixture.grant_points(&fixture.player, 200).await;
        let booking = fixture.hold_one_hour_booking().await;
        Self { fixture, signals, booking }
    }

    /// Checks out with every point, and runs `action` while the charge is at the gateway.
    async fn check_out_during<T>(&self, action: impl Future<Output = T>) -> (TestResponse, T) {
        tokio::join!(self.fixture.player.check_out_booking(&self.booking, 200), async {
            self.signals.started.notified().await;
            let result = action.await;
            self.signals.resume.notify_one();
            result
        })
    }

    /// Returns the checkout's response and the booking of the player who took the slot meanwhile.
    async fn check_out_across_the_expiry(&self) -> (TestResponse, Value) {
        let PaymentFixture { app, club, .. } = &self.fixture;
        let other_player = app.create_user("Leo").await;
        app.set_time("2027-06-01T15:09:59Z");
        let (response, other_booking) = self
            .check_out_during(async {
                app.set_time("2027-06-01T15:10:02Z");
                let other_booking =
                    other_player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
                app.set_time("2027-06-01T15:10:05Z");
                other_booking
            })
            .await;
        (response, other_player.reload_booking(&other_booking).await)
    }
}

#[tokio::test]
async fn charge_authorised_after_the_expiry_leaves_the_slot_to_the_next_player() {
    let paused = PausedFixture::start().await;

    let (response, other_booking) = paused.check_out_across_the_expiry().await;

    assert_eq!(response.assert_error(409, "hold_expired")["details"]["refunded"], true);
    assert_eq!(other_booking["status"], "pending");
    assert_eq!(paused.fixture.player.reload_booking(&paused.booking).await["status"], "expired");
    paused.fixture.app.assert_invariants().await;
}

#[tokio::test]
async fn charge_authorised_after_the_expiry_is_refunded_once_and_earns_nothing() {
    let paused = PausedFixture::start().await;
    let fixture = &paused.fixture;

    paused.check_out_across_the_expiry().await;
    fixture.player.check_out_booking(&paused.booking, 0).await.assert_error(409, "hold_expired");
    fixture.app.run_jobs().await;

    assert_eq!((fixture.list_charged_amounts(), fixture.app.count_refunds()), (vec![1000], 1));
    assert_eq!(fixture.get_quote(&paused.booking).await["paymentStatus"], "refunded");
    assert_eq!(fixture.get_balance(&fixture.player).await, 200);
}

#[tokio::test]
async fn charge_authorised_after_the_expiry_notifies_the_player() {
    let paused = PausedFixture::start().await;

    paused.check_out_across_the_expiry().await;

    let notifications = paused.fixture.player.get("/me/notifications").await.assert_status(200);
    assert_eq!(notifications["items"][0]["title"], "Your hold ended before the payment finished");
}

#[tokio::test]
async fn hold_dropped_during_the_charge_is_refunded() {
    let paused = PausedFixture::start().await;
    let fixture = &paused.fixture;

    let (response, _) =
        paused.check_out_during(fixture.player.cancel_booking(&paused.booking)).await;

    response.assert_error(409, "hold_expired");
    assert_eq!(fixture.app.count_refunds(), 1);
    fixture.app.assert_invariants().await;
}

#[tokio::test]
async fn quote_reports_a_charge_in_progress() {
    let paused = PausedFixture::start().await;

    let (_, quote) = paused.check_out_during(paused.fixture.get_quote(&paused.booking)).await;

    assert_eq!((&quote["state"], &quote["paymentStatus"]), (&json!("held"), &json!("started")));
}

#[tokio::test]
async fn hold_cannot_be_replaced_during_the_charge() {
    let paused = PausedFixture::start().await;
    let PaymentFixture { player, club, .. } = &paused.fixture;

    let (response, replacement) =
        paused.check_out_during(player.request_hold(club.court_ids[1], BOOKING_START, 60)).await;

    replacement.assert_error(409, "payment_in_progress");
    response.assert_status(200);
}

#[tokio::test]
async fn job_finishes_a_payment_that_was_left_started() {
    let fixture = PaymentFixture::start().await;
    let booking = fixture.hold_one_hour_booking().await;
    let target = Target::new(TargetType::Booking, get_id(&booking));
    let request = CheckoutRequest {
        user_id: fixture.player.id,
        target,
        redeem_points: 0,
        expected_total: None,
    };
    let mut connection = fixture.app.state.pool.acquire().await.unwrap();
    checkout::start_checkout(
        &mut connection,
        request,
        SettlementMode::Immediate,
        fixture.app.get_time(),
    )
    .await
    .unwrap();

    fixture.app.advance_time(SignedDuration::from_secs(30));
    fixture.app.run_jobs().await;

    assert_eq!(fixture.player.reload_booking(&booking).await["status"], "confirmed");
    assert_eq!(fixture.list_charged_amounts(), [2000]);
}
