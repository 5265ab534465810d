use std::time::Duration;

use async_trait::async_trait;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::Currency;
use crate::error::Result;

/// A gateway call that takes longer is abandoned and repeated by a job.
pub const GATEWAY_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "settlement_mode", rename_all = "snake_case")]
pub enum SettlementMode {
    /// An authorised charge has moved the money, as with a card.
    Immediate,
    /// An authorised charge is a debt that staff collect.
    AtClub,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum ChargeOutcome {
    Authorised { provider_ref: String },
    Refused,
}

/// An `Err` means that the outcome is unknown, and the call is repeated later. Both calls must
/// therefore be idempotent: `charge` on `payment_id` and `refund` on `provider_ref`.
#[async_trait]
pub trait PaymentGateway: Send + Sync {
    fn settlement_mode(&self) -> SettlementMode;

    async fn charge(
        &self,
        payment_id: Uuid,
        amount: i64,
        currency: Currency,
    ) -> Result<ChargeOutcome>;

    async fn refund(&self, provider_ref: &str) -> Result<()>;
}

/// Authorises every amount as due at the club. Staff collect and return the money in person.
pub struct PayAtClubGateway;

#[async_trait]
impl PaymentGateway for PayAtClubGateway {
    fn settlement_mode(&self) -> SettlementMode {
        SettlementMode::AtClub
    }

    async fn charge(
        &self,
        payment_id: Uuid,
        _amount: i64,
        _currency: Currency,
    ) -> Result<ChargeOutcome> {
        Ok(ChargeOutcome::Authorised { provider_ref: format!("club-{payment_id}") })
    }

    async fn refund(&self, _provider_ref: &str) -> Result<()> {
        Ok(())
    }
}
