use std::sync::Mutex;
use std::time::Duration;

use async_trait::async_trait;
use dinkline_server::domain::clubs::Currency;
use dinkline_server::domain::payments::{ChargeOutcome, PaymentGateway, SettlementMode};
use dinkline_server::error::{Error, Result};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct GatewayBehaviour {
    /// A charge of exactly this amount is refused.
    pub refused_amount: Option<i64>,
    /// The time between recording a call and answering it.
    pub delay_ms: Option<u64>,
    pub refunds_fail: bool,
}

#[derive(Clone, Debug, Default, Serialize)]
pub struct GatewayCalls {
    pub charges: Vec<ChargeCall>,
    pub refunds: Vec<RefundCall>,
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ChargeCall {
    pub payment_id: Uuid,
    pub amount: i64,
    pub currency: Currency,
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct RefundCall {
    pub provider_ref: String,
}

/// Settles immediately, like a card gateway, and records every call except a failed refund.
#[derive(Default)]
pub struct FakePaymentGateway {
    behaviour: Mutex<GatewayBehaviour>,
    calls: Mutex<GatewayCalls>,
}

impl FakePaymentGateway {
    pub fn set_behaviour(&self, behaviour: GatewayBehaviour) {
        *self.behaviour.lock().unwrap() = behaviour;
    }

    pub fn get_calls(&self) -> GatewayCalls {
        self.calls.lock().unwrap().clone()
    }

    fn get_behaviour(&self) -> GatewayBehaviour {
        *self.behaviour.lock().unwrap()
    }
}

async fn wait_for_delay(behaviour: GatewayBehaviour) {
    if let Some(delay_ms) = behaviour.delay_ms {
        tokio::time::sleep(Duration::from_millis(delay_ms)).await;
    }
}

#[async_trait]
impl PaymentGateway for FakePaymentGateway {
    fn settlement_mode(&self) -> SettlementMode {
        SettlementMode::Immediate
    }

    async fn charge(
        &self,
        payment_id: Uuid,
        amount: i64,
        currency: Currency,
    ) -> Result<ChargeOutcome> {
        let behaviour = self.get_behaviour();
        self.calls.lock().unwrap().charges.push(ChargeCall { payment_id, amount, currency });
        wait_for_delay(behaviour).await;
        if behaviour.refused_amount == Some(amount) {
            return Ok(ChargeOutcome::Refused);
        }
        Ok(ChargeOutcome::Authorised { provider_ref: format!("fake-{payment_id}") })
    }

    async fn refund(&self, provider_ref: &str) -> Result<()> {
        let behaviour = self.get_behaviour();
        if behaviour.refunds_fail {
            return Err(Error::unavailable("payment gateway", "refundsFail is set"));
        }
        self.calls
            .lock()
            .unwrap()
            .refunds
            .push(RefundCall { provider_ref: provider_ref.to_owned() });
        wait_for_delay(behaviour).await;
        Ok(())
    }
}
