//! The source of the current time. Rules and SQL take `now` as a parameter and never read a clock.

use jiff::{SignedDuration, Timestamp};

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to milliseconds, which both PostgreSQL and JavaScript represent exactly.
    fn now(&self) -> Timestamp {
        Timestamp::UNIX_EPOCH + SignedDuration::from_millis(Timestamp::now().as_millisecond())
    }
}
