//! Searches for free courts. Each takes one query, whatever the number of clubs.

use jiff::civil::{Date, Time};
use jiff::{Timestamp, ToSpan};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::slots::get_first_bookable_date;
use super::{Occupancy, SLOT_DURATION, Slot, get_grid_date, list_slots};
use crate::domain::clubs::{Club, Court, Currency};
use crate::error::Result;
use crate::time::{ClubTime, Period};

const NEXT_OFFER_COUNT: usize = 3;
const NEXT_OFFER_SLOT_COUNT: usize = 2;
/// The number of open days that the search for the next free times covers.
const NEXT_OFFER_DAY_COUNT: usize = 3;
const ALTERNATIVE_COUNT: usize = 4;

/// A free court that `POST /bookings` can hold.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourtOffer {
    pub club_id: Uuid,
    pub court_id: Uuid,
    pub court_label: String,
    pub indoor: bool,
    pub start: ClubTime,
    pub end: ClubTime,
    pub price: i64,
    pub currency: Currency,
    /// The number of the club's courts that are free for this period, this one included.
    pub free_court_count: usize,
}

/// Returns each club's next three free hours, all on its first date that has one.
pub async fn list_next_offers(
    connection: &mut PgConnection,
    clubs: &[Club],
    now: Timestamp,
) -> Result<Vec<CourtOffer>> {
    let days_by_club: Vec<_> =
        clubs.iter().map(|club| list_next_open_days(club, now)).collect::<Result<_>>()?;
    let slots: Vec<Slot> = days_by_club.iter().flatten().flatten().copied().collect();
    let occupancy = Occupancy::load(connection, &list_ids(clubs), &slots, now).await?;

    let list_day_offers = |club: &Club, day: &[Slot]| -> Vec<CourtOffer> {
        day.windows(NEXT_OFFER_SLOT_COUNT)
            .filter_map(|range| find_offer(club, range, &occupancy, None))
            .take(NEXT_OFFER_COUNT)
            .collect()
    };
    let offers_by_club = clubs.iter().zip(&days_by_club).filter_map(|(club, days)| {
        days.iter().map(|day| list_day_offers(club, day)).find(|offers| !offers.is_empty())
    });
    Ok(offers_by_club.flatten().collect())
}

/// Returns at most one offer for each club, in the order of `clubs`. `date` and `time` are local
/// to each club. A club whose slots are not aligned to `time` offers its next slot.
pub async fn list_offers_at(
    connection: &mut PgConnection,
    clubs: &[Club],
    (date, time): (Date, Time),
    slot_count: usize,
    now: Timestamp,
) -> Result<Vec<CourtOffer>> {
    let mut ranges = Vec::new();
    for club in clubs {
        let start = club.timezone.to_timestamp(date, time)?;
        let mut slots = list_bookable_slots(club, get_grid_date(club, start)?, now)?;
        slots.retain(|slot| slot.period.start >= start);
        slots.truncate(slot_count);
        let is_match = slots.len() == slot_count && slots[0].period.start < start + SLOT_DURATION;
        ranges.push(if is_match { slots } else { Vec::new() });
    }
    let occupancy = Occupancy::load(connection, &list_ids(clubs), &ranges.concat(), now).await?;
    let candidates = clubs.iter().zip(&ranges);
    Ok(candidates.filter_map(|(club, range)| find_offer(club, range, &occupancy, None)).collect())
}

/// Returns the offers of the same opening date that start nearest to `start`, nearest first.
/// Each is on `court_id` if that court is free.
pub async fn list_alternatives(
    connection: &mut PgConnection,
    club: &Club,
    court_id: Uuid,
    start: Timestamp,
    slot_count: usize,
    now: Timestamp,
) -> Result<Vec<CourtOffer>> {
    let slots = list_bookable_slots(club, get_grid_date(club, start)?, now)?;
    let occupancy = Occupancy::load(connection, &[club.id], &slots, now).await?;
    let mut offers: Vec<CourtOffer> = slots
        .windows(slot_count)
        .filter_map(|range| find_offer(club, range, &occupancy, Some(court_id)))
        .collect();
    offers.sort_by_key(|offer| offer.start.timestamp().duration_since(start).abs());
    offers.truncate(ALTERNATIVE_COUNT);
    Ok(offers)
}

/// `range` is a run of consecutive slots. Falls back to the first free court in display order.
fn find_offer(
    club: &Club,
    range: &[Slot],
    occupancy: &Occupancy,
    preferred_court_id: Option<Uuid>,
) -> Option<CourtOffer> {
    let period = Period::new(range.first()?.period.start, range.last()?.period.end);
    let free_courts: Vec<&Court> =
        club.iter_active_courts().filter(|court| !occupancy.is_taken(court.id, period)).collect();
    let preferred_court = free_courts.iter().find(|court| Some(court.id) == preferred_court_id);
    let court = preferred_court.or(free_courts.first())?;
    Some(CourtOffer {
        club_id: club.id,
        court_id: court.id,
        court_label: court.label.clone(),
        indoor: court.indoor,
        start: club.timezone.to_club_time(period.start),
        end: club.timezone.to_club_time(period.end),
        price: range.iter().map(|slot| slot.price).sum(),
        currency: club.currency,
        free_court_count: free_courts.len(),
    })
}

/// Returns the slots of `date` that a player may book, whether or not they are taken.
fn list_bookable_slots(club: &Club, date: Date, now: Timestamp) -> Result<Vec<Slot>> {
    if !club.features.booking || date > club.get_last_bookable_date(now) {
        return Ok(Vec::new());
    }
    let mut slots = list_slots(club, date)?;
    slots.retain(|slot| !slot.has_started(now));
    Ok(slots)
}

fn list_next_open_days(club: &Club, now: Timestamp) -> Result<Vec<Vec<Slot>>> {
    // Opening hours repeat weekly, so the same weekday of next week is the last date to try.
    let dates = get_first_bookable_date(club, now)?.series(1.day()).take(8);
    dates
        .map(|date| list_bookable_slots(club, date, now))
        .filter(|day| !day.as_ref().is_ok_and(Vec::is_empty))
        .take(NEXT_OFFER_DAY_COUNT)
        .collect()
}

fn list_ids(clubs: &[Club]) -> Vec<Uuid> {
    clubs.iter().map(|club| club.id).collect()
}
