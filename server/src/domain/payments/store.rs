//! Reads and writes of `payments` and `payment_events` rows.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Payment, PaymentEventKind, PaymentStatus, Settlement, SettlementMode, Target, TargetType,
};
use crate::domain::clubs::Currency;
use crate::error::{Error, Result};

pub async fn get_payment(connection: &mut PgConnection, payment_id: Uuid) -> Result<Payment> {
    sqlx::query_as!(
        Payment,
        r#"SELECT id, club_id, user_id, target_type AS "target_type: TargetType", target_id, amount,
               discount, currency AS "currency: Currency", redeemed_points, earned_points,
               status AS "status: PaymentStatus", settlement AS "settlement: Settlement",
               settlement_mode AS "settlement_mode: SettlementMode", provider_ref
           FROM payments WHERE id = $1"#,
        payment_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("payment", payment_id))
}

pub async fn lock_payment(connection: &mut PgConnection, payment_id: Uuid) -> Result<Payment> {
    sqlx::query!("SELECT FROM payments WHERE id = $1 FOR NO KEY UPDATE", payment_id)
        .execute(&mut *connection)
        .await?;
    get_payment(connection, payment_id).await
}

/// Returns the target's newest payment that was not refused.
pub async fn find_latest_payment(
    connection: &mut PgConnection,
    target: Target,
) -> Result<Option<Payment>> {
    let payment_id = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE target_id = $1 AND target_type = $2 AND status <> 'refused'
         ORDER BY status = 'refunded', created_at DESC LIMIT 1",
        target.id,
        target.target_type as TargetType,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match payment_id {
        Some(payment_id) => get_payment(connection, payment_id).await.map(Some),
        None => Ok(None),
    }
}

#[derive(Clone, Copy, Debug)]
pub struct PaymentAttempt {
    pub status: PaymentStatus,
    pub receipt_id: Option<Uuid>,
}

/// Only a refused payment can be followed by another, so any other status is the latest.
pub async fn find_latest_attempt(
    connection: &mut PgConnection,
    target: Target,
) -> Result<Option<PaymentAttempt>> {
    Ok(sqlx::query_as!(
        PaymentAttempt,
        r#"SELECT status AS "status: PaymentStatus", receipts.id AS "receipt_id?"
           FROM payments LEFT JOIN receipts ON payment_id = payments.id
           WHERE target_id = $1 AND target_type = $2 ORDER BY status = 'refused' LIMIT 1"#,
        target.id,
        target.target_type as TargetType,
    )
    .fetch_optional(connection)
    .await?)
}

pub(super) async fn insert_payment(
    connection: &mut PgConnection,
    payment: &Payment,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO payments (id, club_id, user_id, target_type, target_id, amount, discount,
             currency, redeemed_points, earned_points, status, settlement_mode, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)",
        payment.id,
        payment.club_id,
        payment.user_id,
        payment.target_type as TargetType,
        payment.target_id,
        payment.amount,
        payment.discount,
        payment.currency.code(),
        payment.redeemed_points,
        payment.earned_points,
        payment.status as PaymentStatus,
        payment.settlement_mode as SettlementMode,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores the payment's mutable fields and appends the events that explain the change.
pub(super) async fn update_payment(
    connection: &mut PgConnection,
    payment: &Payment,
    events: &[PaymentEventKind],
    actor_id: Option<Uuid>,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "WITH payment AS (
             UPDATE payments SET status = $2, settlement = $3, provider_ref = $4, earned_points = $8
             WHERE id = $1 RETURNING *
         )
         INSERT INTO payment_events (payment_id, club_id, user_id, target_type, amount, discount,
             settlement_mode, kind, actor_id, created_at)
         SELECT id, club_id, user_id, target_type, amount, discount, settlement_mode,
             unnest($5::payment_event_kind[]), $6, $7
         FROM payment",
        payment.id,
        payment.status as PaymentStatus,
        payment.settlement as Option<Settlement>,
        payment.provider_ref,
        events as &[PaymentEventKind],
        actor_id,
        now.to_sqlx(),
        payment.earned_points,
    )
    .execute(connection)
    .await?;
    Ok(())
}
