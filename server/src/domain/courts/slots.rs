use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};

use super::pricing::{get_slot_price, get_weekday};
use crate::domain::clubs::Club;
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

pub const SLOT_DURATION: SignedDuration = SignedDuration::from_mins(30);
pub const MAX_SLOTS_PER_BOOKING: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Slot {
    pub period: Period,
    pub price: i64,
}

impl Slot {
    /// A player cannot book a slot that has started.
    pub fn has_started(&self, now: Timestamp) -> bool {
        self.period.start <= now
    }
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
/// day before the period's own date. Hours that end when the next day's begin count as one.
pub fn find_opening_date(club: &Club, period: Period) -> Result<Option<Date>> {
    let start_date = club.timezone.to_date(period.start);
    for date in [start_date, start_date.yesterday()?] {
        let Some(opening) = get_opening_period(club, date)? else { continue };
        let closing_time = get_opening_period(club, date.tomorrow()?)?
            .filter(|next_opening| next_opening.start == opening.end)
            .map_or(opening.end, |next_opening| next_opening.end);
        if (opening.start..opening.end).contains(&period.start) && period.end <= closing_time {
            return Ok(Some(date));
        }
    }
    Ok(None)
}

/// Returns the date whose grid shows `start`: the opening date of a slot that begins then, or the
/// calendar date if the club is closed.
pub fn get_grid_date(club: &Club, start: Timestamp) -> Result<Date> {
    let opening_date = find_opening_date(club, Period::new(start, start + SLOT_DURATION))?;
    Ok(opening_date.unwrap_or_else(|| club.timezone.to_date(start)))
}

/// Returns the 1 to 4 consecutive slots that make up exactly `period`, and their opening date.
pub fn select_slots(club: &Club, period: Period) -> Result<(Date, Vec<Slot>)> {
    let slot_count = validate_duration(period)?;
    let date = find_opening_date(club, period)?.ok_or_else(|| {
        let message = format!("{} to {} is outside the opening hours", period.start, period.end);
        Error::new(ErrorCode::OutsideOpeningHours, message).with_field("start")
    })?;
    let mut slots = list_slots(club, date)?;
    if slots.last().is_some_and(|slot| slot.period.end < period.end) {
        slots.extend(list_slots(club, date.tomorrow()?)?);
    }
    slots.retain(|slot| period.contains(slot.period));
    if slots.len() != slot_count {
        let requirement = format!("must be the start of a slot, got {}", period.start);
        return Err(Error::invalid_value("start", requirement));
    }
    Ok((date, slots))
}

/// Like `select_slots`, for a player: the period must be ahead and inside the booking window.
pub fn select_bookable_slots(club: &Club, period: Period, now: Timestamp) -> Result<Vec<Slot>> {
    let (date, slots) = select_slots(club, period)?;
    if slots.iter().any(|slot| slot.has_started(now)) {
        let message = format!("start must be in the future, got {}", period.start);
        return Err(Error::new(ErrorCode::SlotInPast, message).with_field("start"));
    }
    let last_date = club.get_last_bookable_date(now);
    if date > last_date {
        let message = format!("start must be on or before {last_date}, got {date}");
        return Err(Error::new(ErrorCode::OutsideBookingWindow, message)
            .with_field("start")
            .with_detail("bookingWindowDays", club.booking_window_days));
    }
    Ok(slots)
}

/// Returns today, or yesterday while its opening hours still have room for a slot.
pub(super) fn get_first_bookable_date(club: &Club, now: Timestamp) -> Result<Date> {
    let today = club.timezone.to_date(now);
    let yesterday = today.yesterday()?;
    let opening = get_opening_period(club, yesterday)?;
    let has_slot_left = opening.is_some_and(|opening| now + SLOT_DURATION < opening.end);
    Ok(if has_slot_left { yesterday } else { today })
}

/// Returns the number of slots in a requested `period`.
pub fn validate_duration(period: Period) -> Result<usize> {
    count_slots(period.duration()).ok_or_else(|| {
        let minutes = period.duration().as_secs_f64() / 60.0;
        let requirement = format!("must be 30, 60, 90 or 120 minutes after start, got {minutes}");
        Error::invalid_value("end", requirement)
    })
}

/// Returns the number of slots in a requested number of `minutes`.
pub fn validate_minutes(minutes: i32) -> Result<usize> {
    count_slots(SignedDuration::from_mins(minutes.into())).ok_or_else(|| {
        Error::invalid_value("minutes", format!("must be 30, 60, 90 or 120, got {minutes}"))
    })
}

fn count_slots(duration: SignedDuration) -> Option<usize> {
    (1..=MAX_SLOTS_PER_BOOKING).find(|&count| SLOT_DURATION * count as i32 == duration)
}
