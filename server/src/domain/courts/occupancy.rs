use std::collections::HashMap;

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Slot, list_allocations};
use crate::error::Result;
use crate::time::Period;

/// The periods in which each court is allocated.
#[derive(Debug, Default)]
pub struct Occupancy {
    periods_by_court: HashMap<Uuid, Vec<Period>>,
}

impl Occupancy {
    /// Loads, in one query, the allocations of `club_ids` between the first and last of `slots`.
    pub async fn load(
        connection: &mut PgConnection,
        club_ids: &[Uuid],
        slots: &[Slot],
        now: Timestamp,
    ) -> Result<Self> {
        let mut occupancy = Self::default();
        let start = slots.iter().map(|slot| slot.period.start).min();
        let end = slots.iter().map(|slot| slot.period.end).max();
        let Some(period) = start.zip(end).map(|(start, end)| Period::new(start, end)) else {
            return Ok(occupancy);
        };
        for allocation in list_allocations(connection, club_ids, period, now).await? {
            let periods = occupancy.periods_by_court.entry(allocation.court_id).or_default();
            periods.push(allocation.period);
        }
        Ok(occupancy)
    }

    pub fn is_taken(&self, court_id: Uuid, period: Period) -> bool {
        overlaps_any(self.get_periods(court_id), period)
    }

    /// A slot is taken when an allocation covers any part of it.
    pub fn list_taken_indexes(&self, court_id: Uuid, slots: &[Slot]) -> Vec<usize> {
        let periods = self.get_periods(court_id);
        (0..slots.len()).filter(|&index| overlaps_any(periods, slots[index].period)).collect()
    }

    fn get_periods(&self, court_id: Uuid) -> &[Period] {
        self.periods_by_court.get(&court_id).map_or(&[], Vec::as_slice)
    }
}

fn overlaps_any(periods: &[Period], period: Period) -> bool {
    periods.iter().any(|allocated| allocated.overlaps(period))
}
