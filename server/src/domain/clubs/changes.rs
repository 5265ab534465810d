//! A partial update of a club's settings.

use serde::Deserialize;
use utoipa::ToSchema;

use super::validation::{
    ACTIVE_BOOKINGS_RANGE, ADDRESS_LENGTH, BOOKING_WINDOW_DAYS_RANGE, CANCEL_HOURS_RANGE,
    POINTS_PER_UNIT_RANGE, REDEEM_RATE_RANGE, validate_price_rules,
};
use super::{Club, Coordinates, Features, PriceRule, RewardRule};
use crate::error::{Error, Result};
use crate::validation::{NAME_LENGTH, PRICE_RANGE, validate_line, validate_range};

/// An absent field keeps its value.
#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = UpdateClubBody)]
pub struct ClubChanges {
    pub name: Option<String>,
    pub city: Option<String>,
    pub address: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    /// Immutable once the club has a booking, a session or a coach request.
    pub timezone: Option<String>,
    /// Immutable once the club has a booking, a session or a coach request.
    pub currency: Option<String>,
    pub slot_price: Option<i64>,
    /// Replaces every rule. Where rules overlap, the first applies.
    pub price_rules: Option<Vec<PriceRule>>,
    pub cancel_hours: Option<i32>,
    pub booking_window_days: Option<i32>,
    pub max_active_bookings: Option<i32>,
    pub features: Option<FeatureChanges>,
    pub reward_rule: Option<RewardRuleChanges>,
}

/// Switching `openPlay` off also switches `queue` off.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeatureChanges {
    pub booking: Option<bool>,
    pub open_play: Option<bool>,
    pub coaching: Option<bool>,
    pub rewards: Option<bool>,
    pub queue: Option<bool>,
}

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RewardRuleChanges {
    pub points_per_unit: Option<i32>,
    pub redeem_rate: Option<i32>,
}

impl ClubChanges {
    /// Applies and validates every field but `timezone` and `currency`, which need the database.
    pub(super) fn apply_to(self, club: Club) -> Result<Club> {
        let Coordinates { lat, lng } =
            Coordinates::parse(self.lat.unwrap_or(club.lat), self.lng.unwrap_or(club.lng))?;
        let address = self.address.unwrap_or(club.address);
        let slot_price = self.slot_price.unwrap_or(club.slot_price);
        let cancel_hours = self.cancel_hours.unwrap_or(club.cancel_hours);
        let window_days = self.booking_window_days.unwrap_or(club.booking_window_days);
        let booking_limit = self.max_active_bookings.unwrap_or(club.max_active_bookings);
        Ok(Club {
            name: validate_line("name", &self.name.unwrap_or(club.name), NAME_LENGTH)?,
            city: validate_line("city", &self.city.unwrap_or(club.city), NAME_LENGTH)?,
            address: validate_line("address", &address, ADDRESS_LENGTH)?,
            lat,
            lng,
            slot_price: validate_range("slotPrice", slot_price, PRICE_RANGE)?,
            price_rules: validate_price_rules(self.price_rules.unwrap_or(club.price_rules))?,
            cancel_hours: validate_range("cancelHours", cancel_hours, CANCEL_HOURS_RANGE)?,
            booking_window_days: validate_range(
                "bookingWindowDays",
                window_days,
                BOOKING_WINDOW_DAYS_RANGE,
            )?,
            max_active_bookings: validate_range(
                "maxActiveBookings",
                booking_limit,
                ACTIVE_BOOKINGS_RANGE,
            )?,
            features: self.features.unwrap_or_default().apply_to(club.features)?,
            reward_rule: self.reward_rule.unwrap_or_default().apply_to(club.reward_rule)?,
            ..club
        })
    }
}

impl FeatureChanges {
    fn apply_to(self, features: Features) -> Result<Features> {
        let open_play = self.open_play.unwrap_or(features.open_play);
        let queue = self.queue.unwrap_or(features.queue && open_play);
        if queue && !open_play {
            return Err(Error::invalid_value("features.queue", "requires features.openPlay"));
        }
        Ok(Features {
            booking: self.booking.unwrap_or(features.booking),
            open_play,
            coaching: self.coaching.unwrap_or(features.coaching),
            rewards: self.rewards.unwrap_or(features.rewards),
            queue,
        })
    }
}

impl RewardRuleChanges {
    fn apply_to(self, rule: RewardRule) -> Result<RewardRule> {
        Ok(RewardRule {
            points_per_unit: validate_range(
                "rewardRule.pointsPerUnit",
                self.points_per_unit.unwrap_or(rule.points_per_unit),
                POINTS_PER_UNIT_RANGE,
            )?,
            redeem_rate: validate_range(
                "rewardRule.redeemRate",
                self.redeem_rate.unwrap_or(rule.redeem_rate),
                REDEEM_RATE_RANGE,
            )?,
        })
    }
}
