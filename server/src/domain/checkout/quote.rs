use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::get_own_purchase;
use crate::domain::clubs::{self, Club, Currency};
use crate::domain::courts;
use crate::domain::payments::{
    self, PaymentStatus, PurchaseState, ReceiptLine, SettlementMode, Target,
};
use crate::domain::rewards::{self, PriceOption};
use crate::error::Result;
use crate::time::{ClubTime, LocalDate};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    pub club_id: Uuid,
    pub club_name: String,
    pub club_address: String,
    #[schema(required)]
    pub club_photo_url: Option<String>,
    pub club_lat: f64,
    pub club_lng: f64,
    pub title: String,
    pub start: ClubTime,
    pub end: ClubTime,
    /// The club's opening date, which is the day before `start` for a time after midnight.
    pub opening_date: LocalDate,
    /// Only `held` can be paid.
    pub state: PurchaseState,
    #[schema(required)]
    pub expires_at: Option<ClubTime>,
    pub cancel_deadline: ClubTime,
    /// Whether the player could still cancel after paying now.
    pub cancellable: bool,
    pub lines: Vec<ReceiptLine>,
    pub subtotal: i64,
    pub currency: Currency,
    pub settlement_mode: SettlementMode,
    /// Null when the club has rewards off.
    #[schema(required)]
    pub reward_balance: Option<i64>,
    pub max_redeemable_points: i64,
    /// The price with no points redeemed.
    pub full_price: PriceOption,
    /// The price with `maxRedeemablePoints` redeemed.
    pub discounted_price: PriceOption,
    /// The latest attempt to pay. While it is `started`, request the quote again for the outcome.
    #[schema(required)]
    pub payment_status: Option<PaymentStatus>,
    /// Set once the purchase has been paid.
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
}

pub async fn create_quote(
    connection: &mut PgConnection,
    target: Target,
    user_id: Uuid,
    settlement_mode: SettlementMode,
    now: Timestamp,
) -> Result<Quote> {
    let purchase = get_own_purchase(connection, target, user_id, now).await?;
    let club = clubs::get_club(connection, purchase.club_id).await?;
    let balance = rewards::get_balance(connection, club.id, user_id).await?;
    let attempt = payments::find_latest_attempt(connection, target).await?;
    let subtotal = purchase.calculate_subtotal();
    let max_redeemable_points = get_max_redeemable_points(&club, subtotal, balance);
    Ok(Quote {
        club_id: club.id,
        title: purchase.title,
        start: club.timezone.to_club_time(purchase.period.start),
        end: club.timezone.to_club_time(purchase.period.end),
        opening_date: LocalDate(courts::get_grid_date(&club, purchase.period.start)?),
        state: purchase.state,
        expires_at: purchase.expires_at.map(|time| club.timezone.to_club_time(time)),
        cancel_deadline: club.timezone.to_club_time(purchase.cancel_deadline),
        cancellable: PurchaseState::Confirmed.can_player_cancel(purchase.cancel_deadline, now),
        lines: purchase.lines,
        subtotal,
        currency: club.currency,
        settlement_mode,
        reward_balance: club.features.rewards.then_some(balance),
        max_redeemable_points,
        full_price: rewards::calculate_price(&club, subtotal, 0),
        discounted_price: rewards::calculate_price(&club, subtotal, max_redeemable_points),
        payment_status: attempt.map(|attempt| attempt.status),
        receipt_id: attempt.and_then(|attempt| attempt.receipt_id),
        club_photo_url: club.get_photo_url(),
        club_lat: club.lat,
        club_lng: club.lng,
        club_address: clubs::format_address(&club.address, &club.city),
        club_name: club.name,
    })
}

pub(super) fn get_max_redeemable_points(club: &Club, subtotal: i64, balance: i64) -> i64 {
    if !club.features.rewards {
        return 0;
    }
    rewards::calculate_max_redeemable_points(club.reward_rule, club.currency, subtotal, balance)
}
