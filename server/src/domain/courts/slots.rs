use jiff::SignedDuration;
use jiff::civil::Date;

use super::pricing::{get_slot_price, get_weekday};
use crate::domain::clubs::Club;
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

pub const SLOT_DURATION: SignedDuration = SignedDuration::from_mins(30);
const MAX_SLOTS_PER_BOOKING: i32 = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Slot {
    pub period: Period,
    pub price: i64,
}

/// Returns `None` on a day when the club is closed.
pub fn get_opening_period(club: &Club, date: Date) -> Result<Option<Period>> {
    let weekday = get_weekday(date);
    club.opening_hours
        .iter()
        .find(|hours| hours.weekday == weekday)
        .map(|hours| club.timezone.to_period(date, hours.opens.0, hours.closes.0))
        .transpose()
}

/// Steps from the opening instant, so a day with a clock change has more or fewer slots.
pub fn list_slots(club: &Club, date: Date) -> Result<Vec<Slot>> {
    let Some(opening) = get_opening_period(club, date)? else {
        return Ok(Vec::new());
    };
    Ok(std::iter::successors(Some(opening.start), |start| Some(*start + SLOT_DURATION))
        .map(|start| Period::new(start, start + SLOT_DURATION))
        .take_while(|period| period.end <= opening.end)
        .map(|period| Slot {
            period,
            price: get_slot_price(club, club.timezone.to_datetime(period.start)),
        })
        .collect())
}

/// Returns the date whose opening hours contain all of `period`. After midnight this can be the
/// day before the period's own date.
pub fn find_opening_date(club: &Club, period: Period) -> Result<Option<Date>> {
    let start_date = club.timezone.to_date(period.start);
    for date in [start_date, start_date.yesterday()?] {
        if get_opening_period(club, date)?.is_some_and(|opening| opening.contains(period)) {
            return Ok(Some(date));
        }
    }
    Ok(None)
}

/// Returns the 1 to 4 consecutive slots that make up exactly `period`, and their opening date.
pub fn select_slots(club: &Club, period: Period) -> Result<(Date, Vec<Slot>)> {
    if !(1..=MAX_SLOTS_PER_BOOKING).any(|count| SLOT_DURATION * count == period.duration()) {
        let minutes = period.duration().as_mins();
        let requirement = format!("must be 30, 60, 90 or 120 minutes after start, got {minutes}");
        return Err(Error::invalid_value("end", requirement));
    }
    let date = find_opening_date(club, period)?.ok_or_else(|| {
        let message = format!("{} to {} is outside the opening hours", period.start, period.end);
        Error::new(ErrorCode::OutsideOpeningHours, message).with_field("start")
    })?;
    let mut slots = list_slots(club, date)?;
    slots.retain(|slot| period.contains(slot.period));
    if slots.first().is_none_or(|slot| slot.period.start != period.start) {
        let requirement = format!("must be the start of a slot, got {}", period.start);
        return Err(Error::invalid_value("start", requirement));
    }
    Ok((date, slots))
}
