use std::time::Duration;

use tracing::Instrument;

use crate::domain::payments;
use crate::state::AppState;

const REFUND_WAIT_TIMEOUT: Duration = Duration::from_secs(1);

/// Sends the refunds that a committed transaction enqueued, without waiting for the next job run.
/// Drop the `Caller` first. Failures are ignored here because the job retries them.
pub async fn send_refunds_promptly(state: &AppState) {
    let AppState { pool, payment_gateway, clock, .. } = state.clone();
    let send = async move { payments::send_refunds(&pool, &*payment_gateway, &*clock).await };
    let _ =
        tokio::time::timeout(REFUND_WAIT_TIMEOUT, state.tasks.spawn(send.in_current_span())).await;
}
