//! What handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::clock::Clock;
use crate::config::Settings;
use crate::domain::payments::PaymentGateway;
use crate::events::EventHub;
use crate::mail::Mailer;

/// The implementations that an entry point hands in.
pub struct Services {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub payment_gateway: Arc<dyn PaymentGateway>,
}

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub payment_gateway: Arc<dyn PaymentGateway>,
    pub settings: Arc<Settings>,
    pub event_hub: Arc<EventHub>,
    /// Work that must outlive its request. Shutdown waits for it.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, services: Services, settings: Settings) -> Self {
        Self {
            pool,
            clock: services.clock,
            mailer: services.mailer,
            payment_gateway: services.payment_gateway,
            settings: Arc::new(settings),
            event_hub: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        }
    }
}
