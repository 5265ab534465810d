use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};

use super::lock_purchase;
use super::messages::{create_confirmation_notification, create_late_charge_notification};
use super::targets::confirm_purchase;
use crate::clock::Clock;
use crate::domain::clubs::{self, Club};
use crate::domain::notifications::create_notifications;
use crate::domain::payments::{
    self, ChargeOutcome, GATEWAY_TIMEOUT, Payment, PaymentGateway, PaymentStatus, Purchase,
    PurchaseState,
};
use crate::error::{Error, Result};

/// Longer than `GATEWAY_TIMEOUT`, so the request that started the payment has timed out by then.
const STARTED_PAYMENT_TIMEOUT: SignedDuration = SignedDuration::from_secs(30);

/// Charges a `started` payment and records the outcome. On an error the payment stays `started`.
pub async fn charge_payment(
    pool: &PgPool,
    gateway: &dyn PaymentGateway,
    clock: &dyn Clock,
    started: &Payment,
) -> Result<()> {
    let outcome = if started.amount == 0 {
        None
    } else {
        let charge = gateway.charge(started.id, started.amount, started.currency);
        let result = tokio::time::timeout(GATEWAY_TIMEOUT, charge).await;
        Some(result.map_err(|elapsed| Error::unavailable("payment gateway", elapsed))??)
    };

    let now = clock.now();
    let mut transaction = pool.begin().await?;
    let purchase = lock_purchase(&mut transaction, started.club_id, started.target(), now).await?;
    let mut payment = payments::lock_payment(&mut transaction, started.id).await?;
    if payment.status != PaymentStatus::Started {
        return Ok(());
    }
    match outcome {
        Some(ChargeOutcome::Refused) => {
            payments::refuse_payment(&mut transaction, &mut payment, now).await?
        }
        Some(ChargeOutcome::Authorised { provider_ref }) => {
            payment.provider_ref = Some(provider_ref);
            complete_purchase(&mut transaction, &purchase, &mut payment, now).await?;
        }
        None => complete_purchase(&mut transaction, &purchase, &mut payment, now).await?,
    }
    Ok(transaction.commit().await?)
}

/// Repeats the charge of each payment that a crash or a gateway timeout left `started`.
pub async fn resolve_started_payments(
    pool: &PgPool,
    gateway: &dyn PaymentGateway,
    clock: &dyn Clock,
) -> Result<()> {
    let payment_ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE status = 'started' AND created_at <= $1 ORDER BY created_at",
        (clock.now() - STARTED_PAYMENT_TIMEOUT).to_sqlx(),
    )
    .fetch_all(pool)
    .await?;
    for payment_id in payment_ids {
        let payment = payments::get_payment(&mut *pool.acquire().await?, payment_id).await?;
        if let Err(error) = charge_payment(pool, gateway, clock, &payment).await {
            tracing::warn!(%payment_id, %error, "started payment is still unresolved");
        }
    }
    Ok(())
}

/// Confirms the purchase, or refunds the charge if the hold ended while the gateway was working.
async fn complete_purchase(
    connection: &mut PgConnection,
    purchase: &Purchase,
    payment: &mut Payment,
    now: Timestamp,
) -> Result<()> {
    let club = clubs::get_club(connection, purchase.club_id).await?;
    if purchase.state == PurchaseState::Held
        && confirm_purchase(connection, purchase.target, now).await?
    {
        payments::authorise_payment(connection, payment, payment.user_id, now).await?;
        return issue_receipt(connection, &club, purchase, payment, now).await;
    }
    payments::refund_late_payment(connection, payment, now).await?;
    let notification = create_late_charge_notification(&club, purchase, payment);
    create_notifications(connection, notification.as_slice(), now).await
}

async fn issue_receipt(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
    payment: &Payment,
    now: Timestamp,
) -> Result<()> {
    payments::create_receipt(connection, payment, purchase, now).await?;
    if let Some(user_id) = purchase.user_id {
        clubs::join_club(connection, club.id, user_id, now).await?;
    }
    let notification = create_confirmation_notification(club, purchase, payment);
    create_notifications(connection, notification.as_slice(), now).await
}
