use jiff::{Timestamp, ToSpan};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::Result;
use crate::time::{ClubTime, ClubTimeZone, Period};

#[derive(Debug, Serialize, ToSchema)]
pub struct Rebooking {
    pub start: ClubTime,
    pub end: ClubTime,
}

/// Returns the first weekly repeat of `period` that starts after `now`, if it is inside the
/// booking window. It keeps the club-local start time across a clock change.
pub(super) fn find_rebooking(
    timezone: &ClubTimeZone,
    period: Period,
    booking_window_days: i32,
    now: Timestamp,
) -> Result<Option<Rebooking>> {
    let original = timezone.to_datetime(period.start);
    let today = timezone.to_date(now);
    let elapsed_week_count = (today - original.date()).get_days() / 7;
    let first_date = original.date().checked_add(elapsed_week_count.max(1).weeks())?;
    let dates = first_date.series(1.week());
    for date in dates.take_while(|date| (*date - today).get_days() <= booking_window_days) {
        let start = timezone.to_timestamp(date, original.time())?;
        if start > now {
            let end = timezone.to_club_time(start + period.duration());
            return Ok(Some(Rebooking { start: timezone.to_club_time(start), end }));
        }
    }
    Ok(None)
}
