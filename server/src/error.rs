//! The one error type. `api::error_response` maps its code to an HTTP status.

use std::fmt::Display;

use serde::Serialize;
use serde_json::{Map, Value};
use utoipa::ToSchema;

pub type Result<T, E = Error> = std::result::Result<T, E>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // Any request
    MalformedRequest,
    Unauthenticated,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    InvalidState,
    PayloadTooLarge,
    InvalidValue,
    RateLimited,
    Internal,
    Unavailable,

    // Accounts
    InvalidCode,
    SignInLocked,
    BalanceUnsettled,

    // Clubs
    FeatureDisabled,
    MemberSuspended,
    LastStaffMember,
    CourtLabelTaken,
    InvalidImage,
    OpeningHoursOverlap,
    ConfirmationRequired,

    // Bookings
    SlotTaken,
    SlotInPast,
    OutsideOpeningHours,
    OutsideBookingWindow,
    CourtUnavailable,
    BookingLimitReached,
    SlotAlertLimitReached,

    // Checkout and cancellation
    HoldExpired,
    PaymentRefused,
    PriceChanged,
    PaymentInProgress,
    RedemptionOverLimit,
    CancelDeadlinePassed,

    // Sessions
    SessionClosed,
    AlreadyEntered,
    CapacityBelowTakenSpots,

    // Queue
    StaleVersion,
    SessionHasNoCourts,
    CheckInNotOpen,
    InvalidGroupSize,

    // Coaching
    CoachUnavailable,
    NoFreeCourt,

    // Crews
    InviteCodeNotFound,
    CrewFull,
    InvalidScore,
    DuplicatePlayer,
    PlayerNotInCrew,

    // Reports
    ExportTooLarge,
}

/// Serialises as the body of an error response.
#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[error("{message}")]
#[schema(as = ErrorBody)]
pub struct Error {
    pub code: ErrorCode,
    /// Technical English for developers. Clients choose their own text from `code`.
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
    /// Limits, counts and other values that a client needs for its text.
    #[serde(skip_serializing_if = "Map::is_empty")]
    #[schema(value_type = HashMap<String, Value>, required = false)]
    pub details: Box<Map<String, Value>>,
}

impl Error {
    pub const RETRY_AFTER_DETAIL: &str = "retryAfterSeconds";

    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self { code, message: message.into(), field: None, details: Box::default() }
    }

    pub fn not_found(resource: &str, id: impl Display) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} {id} does not exist"))
    }

    /// `requirement` completes a sentence that starts with the field's name.
    pub fn invalid_value(field: &str, requirement: impl Display) -> Self {
        Self::new(ErrorCode::InvalidValue, format!("{field} {requirement}")).with_field(field)
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::Internal, "internal server error")
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn unavailable(service: &str, cause: impl Display) -> Self {
        tracing::warn!(service, %cause, "service unavailable");
        Self::new(ErrorCode::Unavailable, format!("{service} is unavailable"))
    }

    pub fn with_field(mut self, field: &str) -> Self {
        self.field = Some(field.to_owned());
        self
    }

    pub fn with_detail(mut self, name: &str, value: impl Serialize) -> Self {
        self.details.insert(name.to_owned(), serde_json::to_value(value).unwrap_or_default());
        self
    }

    /// Adds each field of a struct as a detail.
    pub fn with_details(mut self, details: impl Serialize) -> Self {
        if let Ok(Value::Object(fields)) = serde_json::to_value(details) {
            self.details.extend(fields);
        }
        self
    }

    /// Also sets the response's `Retry-After` header.
    pub fn with_retry_after(self, seconds: i64) -> Self {
        self.with_detail(Self::RETRY_AFTER_DETAIL, seconds.max(1))
    }
}

impl From<sqlx::Error> for Error {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            Self::unavailable("database", error)
        } else {
            Self::internal(error)
        }
    }
}

impl From<jiff::Error> for Error {
    fn from(error: jiff::Error) -> Self {
        Self::internal(error)
    }
}

/// SQLSTATE prefixes: connection exception, insufficient resources, lock timeout, and operator
/// intervention (statement timeout, shutdown).
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 4] = ["08", "53", "55P03", "57"];

fn is_transient(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Protocol, Tls};
    match error {
        Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES.iter().any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
