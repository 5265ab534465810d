use std::collections::BTreeMap;

use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::DateRange;
use crate::domain::clubs::Club;
use crate::domain::courts;
use crate::error::Result;
use crate::time::{MAX_RESERVATION_DURATION, Period};

const HOUR: SignedDuration = SignedDuration::from_hours(1);

/// In court-minutes. Bookings, sessions and lessons use a court. A court is available during the
/// club's current opening hours unless a closure covers it, and whenever it is used.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourtUse {
    pub used_minutes: i64,
    pub available_minutes: i64,
    /// Ordered by weekday and hour. An hour with no available court has no cell.
    pub cells: Vec<CourtUseCell>,
}

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourtUseCell {
    /// 0 is Sunday.
    pub weekday: i8,
    /// 0 to 23, in the club's timezone.
    pub hour: i8,
    pub used_minutes: i64,
    pub available_minutes: i64,
}

/// One clock hour of one date.
struct HourUse {
    period: Period,
    used_minutes: i64,
    open_minutes: i64,
}

pub async fn calculate_court_use(
    connection: &mut PgConnection,
    club: &Club,
    range: DateRange,
) -> Result<CourtUse> {
    let period = range.to_period(&club.timezone)?;
    // An inactive court has no open minutes for a closure to take.
    let active_court_ids: Vec<_> = club.iter_active_courts().map(|court| court.id).collect();
    let reservations = sqlx::query!(
        r#"SELECT start_at, end_at, closure_id IS NOT NULL AS "is_closure!", count(*) AS "court_count!"
           FROM court_allocations
           WHERE club_id = $1 AND start_at > $2 AND start_at < $3
             AND expires_at IS NULL AND (closure_id IS NULL OR court_id = ANY($4))
           GROUP BY 1, 2, 3"#,
        club.id,
        (period.start - MAX_RESERVATION_DURATION).to_sqlx(),
        period.end.to_sqlx(),
        &active_court_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut hours = list_hours(club, range)?;
    for reservation in reservations {
        let reserved = Period::new(reservation.start_at, reservation.end_at);
        let first_index = hours.partition_point(|hour| hour.period.end <= reserved.start);
        for hour in
            hours[first_index..].iter_mut().take_while(|hour| hour.period.overlaps(reserved))
        {
            let minutes = count_shared_minutes(hour.period, reserved) * reservation.court_count;
            if reservation.is_closure {
                hour.open_minutes -= minutes;
            } else {
                hour.used_minutes += minutes;
            }
        }
    }
    Ok(group_hours(club, &hours))
}

/// Returns the range's hours in order, with no use yet.
fn list_hours(club: &Club, range: DateRange) -> Result<Vec<HourUse>> {
    let court_count = club.iter_active_courts().count() as i64;
    let mut hours = Vec::new();
    for date in range.iter_dates() {
        let day = club.timezone.to_day_period(date)?;
        // The previous day's hours may run past midnight.
        let openings = [
            courts::get_opening_period(club, date.yesterday()?)?,
            courts::get_opening_period(club, date)?,
        ];
        let starts = std::iter::successors(Some(day.start), |start| Some(*start + HOUR));
        for start in starts.take_while(|start| *start < day.end) {
            let period = Period::new(start, day.end.min(start + HOUR));
            let minutes: i64 = openings
                .iter()
                .flatten()
                .map(|opening| count_shared_minutes(period, *opening))
                .sum();
            hours.push(HourUse { period, used_minutes: 0, open_minutes: minutes * court_count });
        }
    }
    Ok(hours)
}

fn group_hours(club: &Club, hours: &[HourUse]) -> CourtUse {
    let mut cells = BTreeMap::new();
    for hour_use in hours.iter().filter(|hour| hour.open_minutes > 0 || hour.used_minutes > 0) {
        let time = club.timezone.to_datetime(hour_use.period.start);
        let (weekday, hour) = (time.weekday().to_sunday_zero_offset(), time.hour());
        let cell = cells.entry((weekday, hour)).or_insert(CourtUseCell {
            weekday,
            hour,
            ..Default::default()
        });
        cell.used_minutes += hour_use.used_minutes;
        cell.available_minutes += hour_use.open_minutes.max(hour_use.used_minutes);
    }
    CourtUse {
        used_minutes: cells.values().map(|cell| cell.used_minutes).sum(),
        available_minutes: cells.values().map(|cell| cell.available_minutes).sum(),
        cells: cells.into_values().collect(),
    }
}

fn count_shared_minutes(left: Period, right: Period) -> i64 {
    Period::new(left.start.max(right.start), left.end.min(right.end)).duration().as_mins().max(0)
}
