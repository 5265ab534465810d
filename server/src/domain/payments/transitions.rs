//! Every change of a payment's state, with its effect on points. Except for `start_payment`,
//! the caller must have locked the payment.

use jiff::Timestamp;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::refund_outbox::enqueue_refund;
use super::store::{insert_payment, update_payment};
use super::{Payment, PaymentEventKind, PaymentStatus, Purchase, Settlement, SettlementMode};
use crate::domain::clubs::Club;
use crate::domain::rewards::{self, NewLedgerEntry, RewardReason};
use crate::error::{Error, ErrorCode, Result};

/// What staff record about a payment that is settled in person.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DeskAction {
    Collect,
    WriteOff,
    Return,
}

/// Records a `started` payment and debits `redeemed_points`, which the caller has validated.
pub async fn start_payment(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
    redeemed_points: i64,
    settlement_mode: SettlementMode,
    now: Timestamp,
) -> Result<Payment> {
    let price = rewards::calculate_price(club, purchase.calculate_subtotal(), redeemed_points);
    let payment = Payment {
        id: Uuid::now_v7(),
        club_id: club.id,
        user_id: purchase.user_id,
        target_type: purchase.target.target_type,
        target_id: purchase.target.id,
        amount: price.total,
        discount: price.discount,
        currency: club.currency,
        redeemed_points,
        earned_points: if purchase.user_id.is_some() { price.earned_points } else { 0 },
        status: PaymentStatus::Started,
        settlement_mode,
        settlement: None,
        provider_ref: None,
    };
    insert_payment(connection, &payment, now).await?;
    add_points(connection, &payment, -redeemed_points, RewardReason::Redeemed, now).await?;
    Ok(payment)
}

pub async fn refuse_payment(
    connection: &mut PgConnection,
    payment: &mut Payment,
    now: Timestamp,
) -> Result<()> {
    payment.status = PaymentStatus::Refused;
    update_payment(connection, payment, &[], None, now).await?;
    add_points(connection, payment, payment.redeemed_points, RewardReason::Restored, now).await
}

/// A free payment, or one that the gateway settles immediately, is also collected.
pub async fn authorise_payment(
    connection: &mut PgConnection,
    payment: &mut Payment,
    actor_id: Option<Uuid>,
    now: Timestamp,
) -> Result<()> {
    payment.status = PaymentStatus::Authorised;
    payment.settlement = Some(Settlement::Due);
    update_payment(connection, payment, &[PaymentEventKind::Authorised], actor_id, now).await?;
    if payment.settlement_mode == SettlementMode::Immediate || payment.amount == 0 {
        settle_payment(connection, payment, DeskAction::Collect, None, now).await?;
    }
    Ok(())
}

/// Repeating an action has no second effect.
pub async fn settle_payment(
    connection: &mut PgConnection,
    payment: &mut Payment,
    action: DeskAction,
    actor_id: Option<Uuid>,
    now: Timestamp,
) -> Result<()> {
    let (required, result, event) = match action {
        DeskAction::Collect => {
            (Settlement::Due, Settlement::Collected, PaymentEventKind::Collected)
        }
        DeskAction::WriteOff => {
            (Settlement::Due, Settlement::WrittenOff, PaymentEventKind::WrittenOff)
        }
        DeskAction::Return => (Settlement::Owed, Settlement::Returned, PaymentEventKind::Returned),
    };
    if payment.settlement == Some(result) {
        return Ok(());
    }
    if payment.settlement != Some(required) {
        let message =
            format!("payment {} must be {required:?}, got {:?}", payment.id, payment.settlement);
        return Err(Error::new(ErrorCode::InvalidState, message));
    }
    payment.settlement = Some(result);
    update_payment(connection, payment, &[event], actor_id, now).await?;
    if result == Settlement::Collected {
        add_points(connection, payment, payment.earned_points, RewardReason::Earned, now).await?;
    }
    Ok(())
}

/// Refunds an authorised payment: reverses the points that were credited, restores the points
/// that were redeemed, and enqueues the gateway call if the gateway holds the money.
pub async fn refund_payment(
    connection: &mut PgConnection,
    payment: &mut Payment,
    actor_id: Option<Uuid>,
    now: Timestamp,
) -> Result<()> {
    use PaymentEventKind::{Refunded, Returned};

    let was_collected = payment.settlement == Some(Settlement::Collected) && payment.amount > 0;
    let (settlement, events) = match (was_collected, payment.settlement_mode) {
        (false, _) => (Settlement::Voided, &[Refunded][..]),
        (true, SettlementMode::AtClub) => (Settlement::Owed, &[Refunded][..]),
        (true, SettlementMode::Immediate) => (Settlement::Returned, &[Refunded, Returned][..]),
    };
    payment.status = PaymentStatus::Refunded;
    payment.settlement = Some(settlement);
    update_payment(connection, payment, events, actor_id, now).await?;
    if settlement == Settlement::Returned {
        enqueue_refund(connection, payment.id, now).await?;
    }
    if was_collected {
        add_points(connection, payment, -payment.earned_points, RewardReason::Reversed, now)
            .await?;
    }
    add_points(connection, payment, payment.redeemed_points, RewardReason::Restored, now).await
}

/// Authorises and refunds a charge whose hold has ended. It earns no points.
pub async fn refund_late_payment(
    connection: &mut PgConnection,
    payment: &mut Payment,
    now: Timestamp,
) -> Result<()> {
    payment.earned_points = 0;
    authorise_payment(connection, payment, payment.user_id, now).await?;
    refund_payment(connection, payment, None, now).await
}

async fn add_points(
    connection: &mut PgConnection,
    payment: &Payment,
    points: i64,
    reason: RewardReason,
    now: Timestamp,
) -> Result<()> {
    let Some(user_id) = payment.user_id else { return Ok(()) };
    let entry = NewLedgerEntry {
        id: Uuid::now_v7(),
        club_id: payment.club_id,
        user_id,
        points,
        reason,
        payment_id: Some(payment.id),
        note: None,
        actor_id: None,
    };
    rewards::add_ledger_entry(connection, &entry, now).await.map(drop)
}
