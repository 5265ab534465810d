use jiff::Timestamp;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::quote::get_max_redeemable_points;
use super::targets::validate_checkout;
use super::{get_own_purchase, lock_purchase};
use crate::domain::clubs::{self, Club, ClubLock, Feature};
use crate::domain::payments::{
    self, Payment, PaymentStatus, Purchase, PurchaseState, Receipt, SettlementMode, Target,
};
use crate::domain::{rewards, users};
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Copy, Debug)]
pub struct CheckoutRequest {
    pub user_id: Uuid,
    pub target: Target,
    pub redeem_points: i64,
    /// The total that the player was shown, if the client sent it.
    pub expected_total: Option<i64>,
}

#[derive(Debug)]
pub struct StartedCheckout {
    pub payment: Payment,
    /// False when an earlier request started the payment. That request charges it.
    pub is_new: bool,
}

/// Commits a `started` payment, or returns the target's existing one.
pub async fn start_checkout(
    connection: &mut PgConnection,
    request: CheckoutRequest,
    settlement_mode: SettlementMode,
    now: Timestamp,
) -> Result<StartedCheckout> {
    let CheckoutRequest { user_id, target, redeem_points, .. } = request;
    let club_id = get_own_purchase(connection, target, user_id, now).await?.club_id;

    let mut transaction = connection.begin().await?;
    clubs::lock_club(&mut transaction, club_id, ClubLock::Shared).await?;
    users::lock_user(&mut transaction, user_id).await?;
    let purchase = lock_purchase(&mut transaction, club_id, target, now).await?;
    if let Some(payment) = payments::find_latest_payment(&mut transaction, target).await? {
        return Ok(StartedCheckout { payment, is_new: false });
    }
    require_held(&purchase)?;
    let club = clubs::get_club(&mut transaction, club_id).await?;
    clubs::require_not_suspended(&mut transaction, club_id, user_id).await?;
    validate_checkout(&mut transaction, &club, &purchase, now).await?;
    validate_redemption(&mut transaction, &club, &purchase, request).await?;
    require_expected_total(&club, &purchase, request)?;
    let payment = payments::start_payment(
        &mut transaction,
        &club,
        &purchase,
        redeem_points,
        settlement_mode,
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StartedCheckout { payment, is_new: true })
}

/// Returns the payment's receipt, or the error that says why it has none.
pub async fn get_checkout_receipt(
    connection: &mut PgConnection,
    user_id: Uuid,
    payment_id: Uuid,
) -> Result<Receipt> {
    // Read first: a payment that has left `started` already has its receipt, if it gets one.
    let payment = payments::get_payment(connection, payment_id).await?;
    if let Some(receipt_id) = payments::find_receipt_id(connection, payment_id).await? {
        return payments::get_receipt(connection, user_id, receipt_id).await;
    }
    Err(match payment.status {
        PaymentStatus::Started => Error::new(
            ErrorCode::PaymentInProgress,
            format!("payment {payment_id} has no outcome yet"),
        ),
        PaymentStatus::Refused => Error::new(
            ErrorCode::PaymentRefused,
            format!("the gateway refused payment {payment_id}"),
        ),
        PaymentStatus::Authorised | PaymentStatus::Refunded => {
            let message = format!(
                "the hold on {} ended during the charge, which is refunded",
                payment.target()
            );
            Error::new(ErrorCode::HoldExpired, message).with_detail("refunded", true)
        }
    })
}

fn require_held(purchase: &Purchase) -> Result<()> {
    let code = match purchase.state {
        PurchaseState::Held => return Ok(()),
        PurchaseState::Expired => ErrorCode::HoldExpired,
        _ => ErrorCode::InvalidState,
    };
    Err(Error::new(
        code,
        format!("{} must be held for checkout, got {:?}", purchase.target, purchase.state),
    ))
}

async fn validate_redemption(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
    request: CheckoutRequest,
) -> Result<()> {
    let points = request.redeem_points;
    if points == 0 {
        return Ok(());
    }
    club.require_feature(Feature::Rewards)?;
    let balance = rewards::lock_balance(connection, club.id, request.user_id).await?;
    let max_points = get_max_redeemable_points(club, purchase.calculate_subtotal(), balance);
    if !(0..=max_points).contains(&points) {
        let message = format!("redeemPoints must be between 0 and {max_points}, got {points}");
        return Err(Error::new(ErrorCode::RedemptionOverLimit, message)
            .with_field("redeemPoints")
            .with_detail("max", max_points));
    }
    Ok(())
}

/// Fails if the reward rule has changed the total since the player saw the quote.
fn require_expected_total(
    club: &Club,
    purchase: &Purchase,
    request: CheckoutRequest,
) -> Result<()> {
    let subtotal = purchase.calculate_subtotal();
    let total = rewards::calculate_price(club, subtotal, request.redeem_points).total;
    match request.expected_total {
        Some(expected_total) if expected_total != total => {
            let message = format!("expectedTotal must be {total}, got {expected_total}");
            Err(Error::new(ErrorCode::PriceChanged, message).with_field("expectedTotal"))
        }
        _ => Ok(()),
    }
}
