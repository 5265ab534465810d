//! The rows of the staff's grid for one date.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::Reservation;
use crate::domain::clubs::Club;
use crate::domain::courts::{self, SLOT_DURATION, Slot};
use crate::error::Result;
use crate::time::{ClubTime, Period};

#[derive(Debug, Serialize, ToSchema)]
pub struct ScheduleSlot {
    pub start: ClubTime,
    pub end: ClubTime,
    /// 0 for a closed slot.
    pub price: i64,
    /// Staff can book a slot until it ends. Always true for a closed slot.
    pub ended: bool,
    /// True outside the opening hours.
    pub closed: bool,
}

/// Returns the calendar day, extended to the end of opening hours that run past midnight.
pub fn get_day_period(club: &Club, date: Date) -> Result<Period> {
    let day = club.timezone.to_day_period(date)?;
    let opening = courts::get_opening_period(club, date)?;
    Ok(Period::new(day.start, opening.map_or(day.end, |opening| opening.end.max(day.end))))
}

/// Returns consecutive slots: those of the opening hours, and the closed ones before and after them
/// that are needed to cover `reservations`.
pub fn list_day_slots(
    club: &Club,
    date: Date,
    reservations: &[Reservation],
    now: Timestamp,
) -> Result<Vec<ScheduleSlot>> {
    let open_slots = courts::list_slots(club, date)?;
    // The previous date's slots already cover the time until its closing.
    let day =
        Period::new(get_day_period(club, date.yesterday()?)?.end, get_day_period(club, date)?.end);
    let reserved_periods = reservations
        .iter()
        .filter(|reservation| club.get_active_court(reservation.court_id).is_ok())
        .map(Reservation::period)
        .filter(|period| period.overlaps(day))
        .map(|period| Period::new(period.start.max(day.start), period.end.min(day.end)));
    let Some(range) = reserved_periods
        .chain(open_slots.iter().map(|slot| slot.period))
        .reduce(|left, right| Period::new(left.start.min(right.start), left.end.max(right.end)))
    else {
        return Ok(Vec::new());
    };
    let origin = open_slots.first().map_or(day.start, |slot| slot.period.start);
    let first_start = round_down_to_slot(range.start, origin);
    Ok(std::iter::successors(Some(first_start), |start| Some(*start + SLOT_DURATION))
        .take_while(|start| *start < range.end)
        .map(|start| create_slot(club, start, &open_slots, now))
        .collect())
}

/// Returns the start of the slot that contains `time`, where `origin` is the start of any slot.
fn round_down_to_slot(time: Timestamp, origin: Timestamp) -> Timestamp {
    let slot_index = time.duration_since(origin).as_secs().div_euclid(SLOT_DURATION.as_secs());
    origin + SLOT_DURATION * slot_index as i32
}

fn create_slot(club: &Club, start: Timestamp, open_slots: &[Slot], now: Timestamp) -> ScheduleSlot {
    let end = start + SLOT_DURATION;
    let open_slot = open_slots.iter().find(|slot| slot.period.start == start);
    ScheduleSlot {
        start: club.timezone.to_club_time(start),
        end: club.timezone.to_club_time(end),
        price: open_slot.map_or(0, |slot| slot.price),
        ended: open_slot.is_none() || end <= now,
        closed: open_slot.is_none(),
    }
}
