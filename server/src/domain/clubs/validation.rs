//! Limits on a club's settings.

use std::ops::RangeInclusive;

use super::{OpeningHours, PriceRule};
use crate::error::{Error, ErrorCode, Result};
use crate::validation::{PRICE_RANGE, validate_range};

pub const ADDRESS_LENGTH: RangeInclusive<usize> = 1..=200;
pub const COURT_COUNT_RANGE: RangeInclusive<i32> = 1..=64;
pub(super) const CANCEL_HOURS_RANGE: RangeInclusive<i32> = 0..=720;
pub(super) const BOOKING_WINDOW_DAYS_RANGE: RangeInclusive<i32> = 0..=365;
pub(super) const ACTIVE_BOOKINGS_RANGE: RangeInclusive<i32> = 1..=1000;
pub(super) const POINTS_PER_UNIT_RANGE: RangeInclusive<i32> = 0..=1000;
pub(super) const REDEEM_RATE_RANGE: RangeInclusive<i32> = 1..=100_000;
const WEEKDAY_RANGE: RangeInclusive<i16> = 0..=6;
const MAX_PRICE_RULE_COUNT: usize = 20;

/// Rejects a repeated weekday, and overnight hours that end after the next day opens.
pub fn validate_opening_hours(hours: &[OpeningHours]) -> Result<()> {
    for (index, day) in hours.iter().enumerate() {
        let field = format!("openingHours[{index}].weekday");
        validate_range(&field, day.weekday, WEEKDAY_RANGE)?;
        if hours[..index].iter().any(|earlier| earlier.weekday == day.weekday) {
            return Err(Error::invalid_value(&field, format!("repeats {}", day.weekday)));
        }
        let next_day = hours.iter().find(|other| other.weekday == (day.weekday + 1) % 7);
        if day.closes <= day.opens && next_day.is_some_and(|next| next.opens < day.closes) {
            let field = format!("openingHours[{index}].closes");
            let message = format!("{field} must not be after the next day's opening");
            return Err(Error::new(ErrorCode::OpeningHoursOverlap, message)
                .with_field(&field)
                .with_detail("weekday", day.weekday));
        }
    }
    Ok(())
}

/// Returns the rules with their weekdays sorted and distinct.
pub(super) fn validate_price_rules(mut rules: Vec<PriceRule>) -> Result<Vec<PriceRule>> {
    if rules.len() > MAX_PRICE_RULE_COUNT {
        let requirement =
            format!("must have at most {MAX_PRICE_RULE_COUNT} items, got {}", rules.len());
        return Err(Error::invalid_value("priceRules", requirement)
            .with_detail("maxItems", MAX_PRICE_RULE_COUNT));
    }
    for (index, rule) in rules.iter_mut().enumerate() {
        validate_range(&format!("priceRules[{index}].price"), rule.price, PRICE_RANGE)?;
        let field = format!("priceRules[{index}].weekdays");
        if rule.weekdays.is_empty() {
            return Err(Error::invalid_value(&field, "must not be empty"));
        }
        for weekday in &rule.weekdays {
            validate_range(&field, *weekday, WEEKDAY_RANGE)?;
        }
        rule.weekdays.sort_unstable();
        rule.weekdays.dedup();
    }
    Ok(rules)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::time::LocalTime;

    fn create_hours(weekday: i16, opens: &str, closes: &str) -> OpeningHours {
        let [opens, closes] = [opens, closes].map(|time| LocalTime(time.parse().unwrap()));
        OpeningHours { weekday, opens, closes }
    }

    fn get_invalid_field(hours: &[OpeningHours]) -> Option<String> {
        validate_opening_hours(hours).err().and_then(|error| error.field)
    }

    #[test]
    fn repeated_weekday_is_rejected() {
        let hours = [create_hours(1, "06:00", "12:00"), create_hours(1, "14:00", "22:00")];
        assert_eq!(get_invalid_field(&hours).unwrap(), "openingHours[1].weekday");
    }

    #[test]
    fn saturday_hours_that_end_after_sunday_opens_are_rejected() {
        let hours = [create_hours(0, "01:00", "22:00"), create_hours(6, "18:00", "02:00")];
        assert_eq!(get_invalid_field(&hours).unwrap(), "openingHours[1].closes");
    }

    #[test]
    fn overnight_hours_may_end_when_the_next_day_opens() {
        let hours = [create_hours(1, "06:00", "06:00"), create_hours(2, "06:00", "22:00")];
        assert_eq!(get_invalid_field(&hours), None);
    }
}
