use jiff::{Span, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;

use super::get_opening_period;
use crate::domain::clubs::Club;
use crate::error::Result;
use crate::time::{ClubTime, Period};

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpeningStatus {
    pub is_open: bool,
    /// Null while the club is closed, and for a club that never closes.
    #[schema(required)]
    pub closes_at: Option<ClubTime>,
    /// The next opening. Null while the club is open, and for a club with no opening hours.
    #[schema(required)]
    pub opens_at: Option<ClubTime>,
}

pub fn get_opening_status(club: &Club, now: Timestamp) -> Result<OpeningStatus> {
    let period = find_next_opening_period(club, now)?;
    let current = period.filter(|period| period.start <= now);
    let upcoming = period.filter(|period| period.start > now);
    let never_closes = club.opening_hours.len() == 7
        && club
            .opening_hours
            .iter()
            .all(|day| club.opening_hours.iter().all(|other| other.opens == day.closes));
    Ok(OpeningStatus {
        is_open: current.is_some(),
        closes_at: current
            .filter(|_| !never_closes)
            .map(|period| club.timezone.to_club_time(period.end)),
        opens_at: upcoming.map(|period| club.timezone.to_club_time(period.start)),
    })
}

/// Returns the first opening period that ends after `now`, joined with those that continue it.
fn find_next_opening_period(club: &Club, now: Timestamp) -> Result<Option<Period>> {
    let yesterday = club.timezone.to_date(now).yesterday()?;
    let mut periods = Vec::new();
    for date in yesterday.series(Span::new().days(1)).take(9) {
        periods.extend(get_opening_period(club, date)?.filter(|period| period.end > now));
    }
    Ok(periods.into_iter().reduce(|first, next| {
        if next.start == first.end { Period::new(first.start, next.end) } else { first }
    }))
}
