use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NotificationKind {
    Booking,
    Refund,
    Rewards,
    SlotAlert,
    Session,
    Waitlist,
    Queue,
    Coaching,
    Crew,
    Club,
}

/// What a notification opens.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = NotificationSubject)]
pub enum Subject {
    Booking {
        id: Uuid,
    },
    Receipt {
        id: Uuid,
    },
    Session {
        id: Uuid,
    },
    /// `id` is the session's.
    Queue {
        id: Uuid,
    },
    CoachRequest {
        id: Uuid,
    },
    Crew {
        id: Uuid,
    },
    Club {
        id: Uuid,
    },
    /// `id` is the club's.
    Availability {
        id: Uuid,
        date: jiff::civil::Date,
    },
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub subject: Subject,
    pub read: bool,
    pub created_at: Timestamp,
}
