//! Chooses which slots are booked, by whom, and how each booking was paid.

use std::ops::RangeInclusive;

use dinkline_server::domain::clubs::Club;
use dinkline_server::domain::courts::{self, Occupancy, Slot};
use dinkline_server::time::Period;
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp, ToSpan};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::demo::context::Demo;

/// One of the demo player's bookings.
#[derive(Clone, Copy)]
pub struct PlayerBooking {
    pub day_offset: i32,
    pub hour: i8,
    pub slot_count: usize,
    pub refunded: bool,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PaymentOutcome {
    PaidByCard,
    Refunded,
    DueAtClub,
    CollectedAtClub,
}

pub struct BookingPlan {
    pub user_id: Uuid,
    pub court_id: Uuid,
    pub slots: Vec<Slot>,
    pub period: Period,
    pub created_at: Timestamp,
    pub outcome: PaymentOutcome,
}

pub struct Planner<'a> {
    demo: &'a Demo,
    club: &'a Club,
    day_offsets: RangeInclusive<i32>,
    occupancy: Occupancy,
    plans: Vec<BookingPlan>,
    rng: StdRng,
}

impl<'a> Planner<'a> {
    pub async fn load(
        connection: &mut PgConnection,
        demo: &'a Demo,
        club: &'a Club,
        day_offsets: RangeInclusive<i32>,
    ) -> anyhow::Result<Self> {
        let mut slots = Vec::new();
        for day_offset in day_offsets.clone() {
            slots.extend(courts::list_slots(club, get_date(demo, club, day_offset))?);
        }
        let occupancy = Occupancy::load(connection, &[club.id], &slots, demo.now).await?;
        let rng = StdRng::seed_from_u64(club.lng.to_bits());
        Ok(Self { demo, club, day_offsets, occupancy, plans: Vec::new(), rng })
    }

    pub fn add_player_bookings(&mut self, bookings: &[PlayerBooking]) -> anyhow::Result<()> {
        for booking in bookings {
            let mut slots = self.list_slots(booking.day_offset)?;
            slots.retain(|slot| self.get_hour(slot) >= booking.hour);
            let Some(range) = slots.get(..booking.slot_count) else { continue };
            let court_ids = self.club.iter_active_courts().map(|court| court.id);
            let free_court_id = court_ids.skip(1).find(|id| self.is_free(*id, to_period(range)));
            let outcome = if booking.refunded {
                PaymentOutcome::Refunded
            } else {
                PaymentOutcome::PaidByCard
            };
            if let Some(court_id) = free_court_id {
                self.add_plan(self.demo.users.player_id, court_id, range, outcome);
            }
        }
        Ok(())
    }

    /// Returns every plan, in the order in which the bookings were made.
    pub fn fill_courts(mut self) -> anyhow::Result<Vec<BookingPlan>> {
        for day_offset in self.day_offsets.clone() {
            let slots = self.list_slots(day_offset)?;
            for court in self.club.iter_active_courts() {
                self.fill_court(court.id, &slots, day_offset);
            }
        }
        self.plans.sort_by_key(|plan| plan.created_at);
        Ok(self.plans)
    }

    fn fill_court(&mut self, court_id: Uuid, slots: &[Slot], day_offset: i32) {
        let mut index = 0;
        while let Some(range) = slots.get(index..index + self.rng.random_range(2..=4)) {
            let period = to_period(range);
            let is_booked = self.rng.random_bool(get_demand(self.get_hour(&range[0]), day_offset));
            if is_booked
                && self.is_free(court_id, period)
                && let Some(user_id) = self.select_member(period)
            {
                let outcome = self.select_outcome(period);
                self.add_plan(user_id, court_id, range, outcome);
                index += range.len();
            } else {
                index += 1;
            }
        }
    }

    /// Keeps each member one below the club's limit of active bookings.
    fn select_member(&mut self, period: Period) -> Option<Uuid> {
        let (member_ids, now) = (&self.demo.users.member_ids, self.demo.now);
        let first_index = self.rng.random_range(0..member_ids.len());
        member_ids.iter().cycle().skip(first_index).take(member_ids.len()).copied().find(
            |user_id| {
                let iter_member_plans =
                    || self.plans.iter().filter(|plan| plan.user_id == *user_id);
                let active_count = iter_member_plans().filter(|plan| plan.period.end > now).count();
                !iter_member_plans().any(|plan| plan.period.overlaps(period))
                    && (period.end <= now
                        || active_count + 1 < self.club.max_active_bookings as usize)
            },
        )
    }

    fn select_outcome(&mut self, period: Period) -> PaymentOutcome {
        match self.rng.random_range(0..100) {
            0..4 => PaymentOutcome::Refunded,
            4..16 if period.end > self.demo.now => PaymentOutcome::DueAtClub,
            4..30 if period.end <= self.demo.now => PaymentOutcome::CollectedAtClub,
            _ => PaymentOutcome::PaidByCard,
        }
    }

    fn add_plan(&mut self, user_id: Uuid, court_id: Uuid, range: &[Slot], outcome: PaymentOutcome) {
        let period = to_period(range);
        let latest = self.club.get_cancel_deadline(period.start).min(self.demo.now);
        let created_at = latest - SignedDuration::from_mins(self.rng.random_range(90..2880));
        let slots = range.to_vec();
        self.plans.push(BookingPlan { user_id, court_id, slots, period, created_at, outcome });
    }

    fn is_free(&self, court_id: Uuid, period: Period) -> bool {
        !self.occupancy.is_taken(court_id, period)
            && !self
                .plans
                .iter()
                .any(|plan| plan.court_id == court_id && plan.period.overlaps(period))
    }

    fn list_slots(&self, day_offset: i32) -> anyhow::Result<Vec<Slot>> {
        Ok(courts::list_slots(self.club, get_date(self.demo, self.club, day_offset))?)
    }

    fn get_hour(&self, slot: &Slot) -> i8 {
        self.club.timezone.to_datetime(slot.period.start).hour()
    }
}

fn get_date(demo: &Demo, club: &Club, day_offset: i32) -> Date {
    club.timezone.to_date(demo.now) + day_offset.days()
}

fn to_period(range: &[Slot]) -> Period {
    Period::new(range[0].period.start, range[range.len() - 1].period.end)
}

/// The probability that a booking starts in a free slot. Later days have fewer bookings so far.
fn get_demand(hour: i8, day_offset: i32) -> f64 {
    let demand = match hour {
        17..=20 => 0.45,
        7..=10 => 0.22,
        _ => 0.07,
    };
    demand / f64::from(day_offset.max(1))
}
