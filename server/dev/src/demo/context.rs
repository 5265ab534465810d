use dinkline_server::domain::checkout::{self, CheckoutRequest};
use dinkline_server::domain::payments::{PaymentGateway, Target, TargetType};
use dinkline_server::domain::sessions::{self, JoinRequest, SessionEntryStatus};
use jiff::Timestamp;
use sqlx::PgPool;
use uuid::Uuid;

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
    /// Also pays, unless the party is waitlisted.
    pub async fn join_session(&self, request: JoinRequest, time: Timestamp) -> anyhow::Result<()> {
        let user_id = request.user_id;
        let mut connection = self.pool.acquire().await?;
        let entry_id = sessions::join_session(&mut connection, request, time).await?;
        if sessions::get_entry(&mut connection, entry_id).await?.status == SessionEntryStatus::Held
        {
            self.pay_by_card(user_id, Target::new(TargetType::Session, entry_id), time).await?;
        }
        Ok(())
    }

    pub async fn pay_by_card(
        &self,
        user_id: Uuid,
        target: Target,
        time: Timestamp,
    ) -> anyhow::Result<()> {
        let request = CheckoutRequest { user_id, target, redeem_points: 0, expected_total: None };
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
