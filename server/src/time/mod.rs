//! Periods, club timezones and the wire formats of dates and times.

mod period;
mod wire;
mod zone;

pub use period::{MAX_RESERVATION_DURATION, Period};
pub use wire::{ClubTime, LocalDate, LocalTime, RequestTime};
pub use zone::ClubTimeZone;
