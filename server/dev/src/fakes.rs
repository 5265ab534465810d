use std::sync::Arc;

use dinkline_server::state::Services;

use crate::clock::AdjustableClock;
use crate::mailer::FakeMailer;
use crate::payment_gateway::FakePaymentGateway;

/// The fakes, with their concrete types so that routes and tests can control them.
#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<AdjustableClock>,
    pub mailer: Arc<FakeMailer>,
    pub payment_gateway: Arc<FakePaymentGateway>,
}

impl Fakes {
    pub fn to_services(&self) -> Services {
        let Self { clock, mailer, payment_gateway } = self.clone();
        Services { clock, mailer, payment_gateway }
    }
}
