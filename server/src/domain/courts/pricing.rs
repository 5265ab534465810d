use jiff::civil::{Date, DateTime};

use crate::domain::clubs::{Club, PriceRule};

/// 0 is Sunday.
pub(super) fn get_weekday(date: Date) -> i16 {
    date.weekday().to_sunday_zero_offset().into()
}

/// The first rule that covers the slot's club-local start sets its price.
pub(super) fn get_slot_price(club: &Club, start: DateTime) -> i64 {
    club.price_rules
        .iter()
        .find(|rule| covers_datetime(rule, start))
        .map_or(club.slot_price, |rule| rule.price)
}

fn covers_datetime(rule: &PriceRule, datetime: DateTime) -> bool {
    let (start, end, time) = (rule.start_time.0, rule.end_time.0, datetime.time());
    let weekday = get_weekday(datetime.date());
    let started_today = rule.weekdays.contains(&weekday) && start <= time;
    if start < end {
        return started_today && time < end;
    }
    let previous_weekday = (weekday + 6) % 7;
    started_today || (rule.weekdays.contains(&previous_weekday) && time < end)
}
