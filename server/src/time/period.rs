use jiff::{SignedDuration, Timestamp};

/// The longest use of a court: a session on a 25-hour day that overruns by an hour. A query
/// subtracts it from a period's start to bound its index range. `court_allocations` checks it.
pub const MAX_RESERVATION_DURATION: SignedDuration = SignedDuration::from_hours(26);

/// A half-open interval: `start` is included and `end` is not.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Period {
    pub start: Timestamp,
    pub end: Timestamp,
}

impl Period {
    pub fn new(start: impl Into<Timestamp>, end: impl Into<Timestamp>) -> Self {
        Self { start: start.into(), end: end.into() }
    }

    pub fn duration(self) -> SignedDuration {
        self.end.duration_since(self.start)
    }

    pub fn overlaps(self, other: Self) -> bool {
        self.start < other.end && other.start < self.end
    }

    pub fn contains(self, other: Self) -> bool {
        self.start <= other.start && other.end <= self.end
    }
}
