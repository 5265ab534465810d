use jiff::ToSpan;
use jiff::civil::Date;

use crate::error::{Error, Result};
use crate::time::{ClubTimeZone, Period};

const MAX_DAY_COUNT: i32 = 366;

/// 1 to 366 club-local days. Both ends are included.
#[derive(Clone, Copy, Debug)]
pub struct DateRange {
    from: Date,
    to: Date,
}

impl DateRange {
    pub fn new(from: Date, to: Date) -> Result<Self> {
        let last_date = from.saturating_add((MAX_DAY_COUNT - 1).days());
        if !(from..=last_date).contains(&to) {
            let requirement = format!("must be between {from} and {last_date}, got {to}");
            return Err(
                Error::invalid_value("to", requirement).with_detail("maxDays", MAX_DAY_COUNT)
            );
        }
        Ok(Self { from, to })
    }

    pub(super) fn iter_dates(self) -> impl Iterator<Item = Date> {
        self.from.series(1.day()).take_while(move |date| *date <= self.to)
    }

    pub(super) fn to_period(self, timezone: &ClubTimeZone) -> Result<Period> {
        Ok(Period::new(
            timezone.to_day_period(self.from)?.start,
            timezone.to_day_period(self.to)?.end,
        ))
    }
}
