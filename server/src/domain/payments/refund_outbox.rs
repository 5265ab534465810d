//! Refunds are recorded in the transaction that causes them and sent to the gateway afterwards.

use futures_util::future::join_all;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{GATEWAY_TIMEOUT, PaymentGateway};
use crate::clock::Clock;
use crate::error::Result;

/// Longer than `GATEWAY_TIMEOUT`, so no other instance claims a refund that is being sent.
const RETRY_DELAY: SignedDuration = SignedDuration::from_mins(1);
const BATCH_SIZE: i64 = 20;

pub(super) async fn enqueue_refund(
    connection: &mut PgConnection,
    payment_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO refund_outbox (payment_id, provider_ref, next_attempt_at)
         SELECT id, provider_ref, $2 FROM payments WHERE id = $1",
        payment_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sends every refund that is due. One that fails stays in the outbox and is retried without limit.
pub async fn send_refunds(
    pool: &PgPool,
    gateway: &dyn PaymentGateway,
    clock: &dyn Clock,
) -> Result<()> {
    loop {
        // Read for each batch, or slow earlier batches would consume this one's `RETRY_DELAY`.
        let now = clock.now();
        let refunds = sqlx::query!(
            "UPDATE refund_outbox SET next_attempt_at = $2
             WHERE payment_id = ANY(ARRAY(
                 SELECT payment_id FROM refund_outbox WHERE next_attempt_at <= $1
                 LIMIT $3 FOR UPDATE SKIP LOCKED
             ))
             RETURNING payment_id, provider_ref",
            now.to_sqlx(),
            (now + RETRY_DELAY).to_sqlx(),
            BATCH_SIZE,
        )
        .fetch_all(pool)
        .await?;
        if refunds.is_empty() {
            return Ok(());
        }
        let attempts = refunds
            .iter()
            .map(|refund| send_refund(gateway, refund.payment_id, &refund.provider_ref));
        let sent_ids: Vec<Uuid> = join_all(attempts).await.into_iter().flatten().collect();
        sqlx::query!("DELETE FROM refund_outbox WHERE payment_id = ANY($1)", &sent_ids)
            .execute(pool)
            .await?;
    }
}

/// Returns `payment_id` if the gateway accepted the refund.
async fn send_refund(
    gateway: &dyn PaymentGateway,
    payment_id: Uuid,
    provider_ref: &str,
) -> Option<Uuid> {
    if let Ok(Ok(())) = tokio::time::timeout(GATEWAY_TIMEOUT, gateway.refund(provider_ref)).await {
        return Some(payment_id);
    }
    tracing::warn!(%payment_id, "refund failed and will be retried");
    None
}
