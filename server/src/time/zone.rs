use jiff::Timestamp;
use jiff::civil::{Date, DateTime, Time};
use jiff::tz::TimeZone;
use sqlx::error::BoxDynError;
use sqlx::postgres::{PgTypeInfo, PgValueRef};
use sqlx::{Decode, Postgres, Type};

use super::{ClubTime, Period};
use crate::error::{Error, Result};

/// An IANA timezone from the bundled database. All club-local arithmetic goes through this type
/// and none through SQL, because the database host's timezone data may be outdated.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct ClubTimeZone(TimeZone);

impl ClubTimeZone {
    /// Ignores case and surrounding spaces.
    pub fn parse(name: &str) -> Result<Self> {
        TimeZone::get(name.trim())
            .ok()
            .filter(|zone| zone.iana_name().is_some_and(|name| name != "Factory"))
            .map(Self)
            .ok_or_else(|| Error::invalid_value("timezone", "must be an IANA timezone name"))
    }

    pub fn name(&self) -> &str {
        self.0.iana_name().unwrap_or_default()
    }

    pub fn to_club_time(&self, timestamp: impl Into<Timestamp>) -> ClubTime {
        let timestamp = timestamp.into();
        ClubTime((timestamp, self.0.to_offset(timestamp)))
    }

    pub fn to_datetime(&self, timestamp: Timestamp) -> DateTime {
        self.0.to_datetime(timestamp)
    }

    pub fn to_date(&self, timestamp: Timestamp) -> Date {
        self.to_datetime(timestamp).date()
    }

    /// A time that a clock change skips moves forward; one that it repeats is the earlier instant.
    pub fn to_timestamp(&self, date: Date, time: Time) -> Result<Timestamp> {
        Ok(self.0.to_timestamp(date.to_datetime(time))?)
    }

    /// `end <= start` ends on the next day. The result can be empty or reversed when `start` is
    /// skipped by a clock change.
    pub fn to_period(&self, date: Date, start: Time, end: Time) -> Result<Period> {
        let end_date = if end <= start { date.tomorrow()? } else { date };
        Ok(Period::new(self.to_timestamp(date, start)?, self.to_timestamp(end_date, end)?))
    }

    /// Like `to_period`, for times from a request: rejects a period with no duration.
    pub fn validate_period(&self, date: Date, start: Time, end: Time) -> Result<Period> {
        let period = self.to_period(date, start, end)?;
        if period.end <= period.start {
            return Err(Error::invalid_value("startTime", format!("does not exist on {date}")));
        }
        Ok(period)
    }

    pub fn to_day_period(&self, date: Date) -> Result<Period> {
        self.to_period(date, Time::midnight(), Time::midnight())
    }

    /// Formats an instant for a notification or an email: "Tue, Jan 19 at 5:30 PM".
    pub fn format_datetime(&self, timestamp: Timestamp) -> String {
        self.to_datetime(timestamp).strftime("%a, %b %-d at %-I:%M %p").to_string()
    }

    /// Like `format_datetime`, without the date: "5:30 PM".
    pub fn format_time(&self, timestamp: Timestamp) -> String {
        self.to_datetime(timestamp).strftime("%-I:%M %p").to_string()
    }
}

impl Type<Postgres> for ClubTimeZone {
    fn type_info() -> PgTypeInfo {
        <&str as Type<Postgres>>::type_info()
    }
}

impl<'r> Decode<'r, Postgres> for ClubTimeZone {
    fn decode(value: PgValueRef<'r>) -> Result<Self, BoxDynError> {
        Ok(Self(TimeZone::get(<&str as Decode<Postgres>>::decode(value)?)?))
    }
}
