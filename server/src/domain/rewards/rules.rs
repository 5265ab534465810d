use serde::Serialize;
use utoipa::ToSchema;

use crate::domain::clubs::{Club, Currency, RewardRule};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceOption {
    pub discount: i64,
    pub total: i64,
    pub earned_points: i64,
}

pub fn calculate_price(club: &Club, subtotal: i64, redeemed_points: i64) -> PriceOption {
    let discount = calculate_discount(club.reward_rule, club.currency, redeemed_points);
    let total = subtotal - discount;
    let earned_points =
        if club.features.rewards { calculate_earned_points(club.reward_rule, total) } else { 0 };
    PriceOption { discount, total, earned_points }
}

/// `total` is the amount charged, after the discount.
fn calculate_earned_points(rule: RewardRule, total: i64) -> i64 {
    total / 100 * i64::from(rule.points_per_unit)
}

/// Returns what `points` are worth, in minor units.
pub fn calculate_discount(rule: RewardRule, currency: Currency, points: i64) -> i64 {
    points.max(0).saturating_mul(currency.minor_units_per_unit()) / i64::from(rule.redeem_rate)
}

/// Returns the fewest points that buy the largest discount within the balance and half the subtotal.
pub fn calculate_max_redeemable_points(
    rule: RewardRule,
    currency: Currency,
    subtotal: i64,
    balance: i64,
) -> i64 {
    let (rate, minor_units) = (i64::from(rule.redeem_rate), currency.minor_units_per_unit());
    let points_at_cap = ((subtotal / 2 + 1) * rate - 1) / minor_units;
    let discount = calculate_discount(rule, currency, points_at_cap.min(balance));
    (discount * rate + minor_units - 1) / minor_units
}

/// Formats the magnitude of `points` for a receipt or a notification: "200 points".
pub fn format_points(points: i64) -> String {
    match points.abs() {
        1 => "1 point".to_owned(),
        point_count => format!("{point_count} points"),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    const RULE: RewardRule = RewardRule { points_per_unit: 2, redeem_rate: 20 };

    fn get_max_points(code: &str, subtotal: i64, balance: i64) -> i64 {
        calculate_max_redeemable_points(RULE, Currency::parse(code).unwrap(), subtotal, balance)
    }

    #[test]
    fn earned_points_round_the_total_down() {
        assert_eq!(calculate_earned_points(RULE, 2199), 42);
    }

    #[test]
    fn redemption_is_capped_at_half_the_subtotal() {
        assert_eq!(get_max_points("USD", 2000, 500), 200);
    }

    #[test]
    fn redemption_is_capped_at_the_balance() {
        assert_eq!(get_max_points("USD", 2000, 70), 70);
    }

    #[test]
    fn negative_balance_allows_no_redemption() {
        assert_eq!(get_max_points("USD", 2000, -5), 0);
    }

    #[test]
    fn redemption_spends_no_point_that_buys_nothing() {
        assert_eq!(get_max_points("JPY", 2000, 519), 500);
    }

    proptest! {
        #[test]
        fn max_redemption_respects_both_caps(
            redeem_rate in 1..10_000_i32,
            subtotal in 0..1_000_000_i64,
            balance in 0..1_000_000_i64,
            code in prop::sample::select(vec!["JPY", "USD", "KWD"]),
        ) {
            let (rule, currency) = (RewardRule { redeem_rate, ..RULE }, Currency::parse(code).unwrap());
            let points = calculate_max_redeemable_points(rule, currency, subtotal, balance);
            prop_assert!(points <= balance);
            prop_assert!(calculate_discount(rule, currency, points) * 2 <= subtotal);
        }
    }
}
