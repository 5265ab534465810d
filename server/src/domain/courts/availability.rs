//! One opening date of a club: its slots, and the state of each court.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::slots::{MAX_SLOTS_PER_BOOKING, get_first_bookable_date};
use super::{Occupancy, list_slots};
use crate::domain::clubs::{Club, Currency};
use crate::error::Result;
use crate::time::{ClubTime, LocalDate};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClubAvailability {
    pub club_name: String,
    pub currency: Currency,
    pub date: LocalDate,
    /// Today, or yesterday while its opening hours still have slots after midnight.
    pub first_date: LocalDate,
    /// The last date of the booking window.
    pub last_date: LocalDate,
    pub max_slots_per_booking: usize,
    /// Empty when the club is closed on `date`.
    pub slots: Vec<AvailabilitySlot>,
    /// The active courts, in display order.
    pub courts: Vec<CourtAvailability>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct AvailabilitySlot {
    pub start: ClubTime,
    pub end: ClubTime,
    pub price: i64,
    /// True once the slot has started.
    pub past: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourtAvailability {
    pub id: Uuid,
    pub label: String,
    pub indoor: bool,
    /// Ascending indexes into `slots`.
    pub taken_slots: Vec<usize>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SlotStatus {
    Free,
    Taken,
    Past,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CourtSlot {
    pub start: ClubTime,
    pub end: ClubTime,
    pub price: i64,
    pub status: SlotStatus,
}

pub async fn get_availability(
    connection: &mut PgConnection,
    club: &Club,
    date: Date,
    now: Timestamp,
) -> Result<ClubAvailability> {
    let slots = list_slots(club, date)?;
    let occupancy = Occupancy::load(connection, &[club.id], &slots, now).await?;
    let courts = club.iter_active_courts().map(|court| CourtAvailability {
        id: court.id,
        label: court.label.clone(),
        indoor: court.indoor,
        taken_slots: occupancy.list_taken_indexes(court.id, &slots),
    });
    let priced_slots = slots.iter().map(|slot| AvailabilitySlot {
        start: club.timezone.to_club_time(slot.period.start),
        end: club.timezone.to_club_time(slot.period.end),
        price: slot.price,
        past: slot.has_started(now),
    });
    Ok(ClubAvailability {
        club_name: club.name.clone(),
        currency: club.currency,
        date: LocalDate(date),
        first_date: LocalDate(get_first_bookable_date(club, now)?),
        last_date: LocalDate(club.get_last_bookable_date(now)),
        max_slots_per_booking: MAX_SLOTS_PER_BOOKING,
        slots: priced_slots.collect(),
        courts: courts.collect(),
    })
}

/// Every slot of an inactive court that has not started is `taken`.
pub async fn list_court_slots(
    connection: &mut PgConnection,
    club: &Club,
    court_id: Uuid,
    date: Date,
    now: Timestamp,
) -> Result<Vec<CourtSlot>> {
    let availability = get_availability(connection, club, date, now).await?;
    let court = availability.courts.iter().find(|court| court.id == court_id);
    let slots = availability.slots.iter().enumerate().map(|(index, slot)| {
        let status = if slot.past {
            SlotStatus::Past
        } else if court.is_none_or(|court| court.taken_slots.contains(&index)) {
            SlotStatus::Taken
        } else {
            SlotStatus::Free
        };
        CourtSlot { start: slot.start, end: slot.end, price: slot.price, status }
    });
    Ok(slots.collect())
}
