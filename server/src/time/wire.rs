//! Request types reject years outside `YEAR_RANGE`, so date arithmetic on them cannot overflow.

use std::ops::RangeInclusive;

use jiff::Timestamp;
use jiff::civil::{Date, Time};
use jiff::tz::Offset;
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

const YEAR_RANGE: RangeInclusive<i16> = 2000..=2200;

fn validate_year(year: i16) -> Result<(), String> {
    let (min, max) = YEAR_RANGE.into_inner();
    if YEAR_RANGE.contains(&year) {
        Ok(())
    } else {
        Err(format!("year must be between {min} and {max}, got {year}"))
    }
}

/// An RFC 3339 instant with the club's UTC offset.
#[derive(Clone, Copy, Debug, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, format = DateTime, examples("2027-06-04T18:30:00-05:00"))]
pub struct ClubTime(pub(super) OffsetTimestamp);

type OffsetTimestamp = (Timestamp, Offset);

impl ClubTime {
    pub fn timestamp(self) -> Timestamp {
        let (timestamp, _) = self.0;
        timestamp
    }
}

impl Serialize for ClubTime {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let (timestamp, offset) = self.0;
        serializer.collect_str(&timestamp.display_with_offset(offset))
    }
}

/// An RFC 3339 instant with any UTC offset.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "Timestamp")]
#[schema(value_type = String, format = DateTime, examples("2027-06-04T23:30:00Z"))]
pub struct RequestTime(pub Timestamp);

impl TryFrom<Timestamp> for RequestTime {
    type Error = String;

    fn try_from(timestamp: Timestamp) -> Result<Self, String> {
        validate_year(Offset::UTC.to_datetime(timestamp).year()).map(|()| Self(timestamp))
    }
}

/// A date in the club's timezone.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "Date")]
#[schema(value_type = String, format = Date, examples("2027-06-04"))]
pub struct LocalDate(pub Date);

impl TryFrom<Date> for LocalDate {
    type Error = String;

    fn try_from(date: Date) -> Result<Self, String> {
        validate_year(date.year()).map(|()| Self(date))
    }
}

/// A time of day in the club's timezone, as `HH:MM`. `24:00` is read as `00:00`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = r"^\d{1,2}:\d{2}$", examples("18:30"))]
pub struct LocalTime(pub Time);

impl TryFrom<String> for LocalTime {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.trim() {
            "24:00" => Ok(Self(Time::midnight())),
            text => Time::strptime("%H:%M", text).map(Self).or(Err("expected a time as HH:MM")),
        }
    }
}

impl Serialize for LocalTime {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&self.0.strftime("%H:%M"))
    }
}
