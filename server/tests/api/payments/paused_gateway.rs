use std::sync::Arc;

use async_trait::async_trait;
use dinkline_server::domain::clubs::Currency;
use dinkline_server::domain::payments::{ChargeOutcome, PaymentGateway, SettlementMode};
use dinkline_server::error::Result;
use tokio::sync::Notify;
use uuid::Uuid;

/// Lets a test act while a charge is at the gateway.
#[derive(Default)]
pub struct ChargeSignals {
    pub started: Notify,
    pub resume: Notify,
}

/// Suspends each charge until the test signals `resume`.
pub struct PausedGateway {
    pub inner: Arc<dyn PaymentGateway>,
    pub signals: Arc<ChargeSignals>,
}

#[async_trait]
impl PaymentGateway for PausedGateway {
    fn settlement_mode(&self) -> SettlementMode {
        self.inner.settlement_mode()
    }

    async fn charge(
        &self,
        payment_id: Uuid,
        amount: i64,
        currency: Currency,
    ) -> Result<ChargeOutcome> {
        self.signals.started.notify_one();
        self.signals.resume.notified().await;
        self.inner.charge(payment_id, amount, currency).await
    }

    async fn refund(&self, provider_ref: &str) -> Result<()> {
        self.inner.refund(provider_ref).await
    }
}
