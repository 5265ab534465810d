use dinkline_server::domain::checkout::{self, CheckoutRequest};
use dinkline_server::domain::payments::PaymentGateway;
use jiff::Timestamp;
use sqlx::PgPool;

use super::clubs::DemoClubs;
use super::users::DemoUsers;
use crate::clock::AdjustableClock;
use crate::payment_gateway::FakePaymentGateway;

/// What each feature's demo data builds on.
pub struct Demo {
    pub pool: PgPool,
    pub now: Timestamp,
    pub users: DemoUsers,
    pub clubs: DemoClubs,
}

impl Demo {
    pub async fn pay_by_card(
        &self,
        request: CheckoutRequest,
        time: Timestamp,
    ) -> anyhow::Result<()> {
        let gateway = FakePaymentGateway::default();
        let clock = AdjustableClock::default();
        clock.set_frozen_time(Some(time));
        let mut connection = self.pool.acquire().await?;
        let started =
            checkout::start_checkout(&mut connection, request, gateway.settlement_mode(), time)
                .await?;
        Ok(checkout::charge_payment(&self.pool, &gateway, &clock, &started.payment).await?)
    }
}
