use std::sync::Mutex;

use dinkline_server::clock::{Clock, SystemClock};
use jiff::Timestamp;

/// Follows the system clock unless it is frozen.
#[derive(Default)]
pub struct AdjustableClock {
    frozen_at: Mutex<Option<Timestamp>>,
}

impl AdjustableClock {
    /// `None` resumes real time.
    pub fn set_frozen_time(&self, now: Option<Timestamp>) {
        *self.frozen_at.lock().unwrap() = now;
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> Timestamp {
        self.frozen_at.lock().unwrap().unwrap_or_else(|| SystemClock.now())
    }
}
