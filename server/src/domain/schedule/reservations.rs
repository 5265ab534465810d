use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::Club;
use crate::domain::payments::Settlement;
use crate::error::Result;
use crate::time::{ClubTime, MAX_RESERVATION_DURATION, Period};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReservationKind {
    Booking,
    Session,
    Lesson,
    Closure,
}

/// One court's allocation with its owner, as staff see it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reservation {
    pub kind: ReservationKind,
    /// The ID of the booking, session, coach request or closure.
    pub id: Uuid,
    pub court_id: Uuid,
    pub court_label: String,
    pub start: ClubTime,
    pub end: ClubTime,
    /// The player's or caller's name, the session's title or the closure's reason. Null for a
    /// player with no display name.
    #[schema(required)]
    pub title: Option<String>,
    #[schema(required)]
    pub user_id: Option<Uuid>,
    #[schema(required)]
    pub coach_name: Option<String>,
    /// True until the player has been through checkout.
    pub held: bool,
    pub repeats: bool,
    pub no_show: bool,
    #[schema(required)]
    pub payment: Option<ReservationPayment>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct ReservationPayment {
    pub id: Uuid,
    pub amount: i64,
    pub settlement: Settlement,
}

impl Reservation {
    pub fn period(&self) -> Period {
        Period::new(self.start.timestamp(), self.end.timestamp())
    }
}

/// Returns the unexpired reservations that overlap `period`, by start and then by court.
pub async fn list_reservations(
    connection: &mut PgConnection,
    club: &Club,
    period: Period,
    now: Timestamp,
) -> Result<Vec<Reservation>> {
    Ok(sqlx::query!(
        r#"SELECT CASE WHEN booking_id IS NOT NULL THEN 'booking'
                       WHEN session_id IS NOT NULL THEN 'session'
                       WHEN closure_id IS NOT NULL THEN 'closure'
                       ELSE 'lesson' END AS "kind!: ReservationKind",
               coalesce(booking_id, session_id, coach_request_id, closure_id) AS "id!",
               allocation.court_id, label, allocation.start_at, allocation.end_at,
               coalesce(player.display_name, guest_name, sessions.title, reason) AS title,
               player.id AS "user_id?", coach.display_name AS coach_name,
               allocation.expires_at IS NOT NULL AS "held!",
               coalesce(bookings.series_id, sessions.series_id) IS NOT NULL AS "repeats!",
               coalesce(no_show, false) AS "no_show!", payments.id AS "payment_id?",
               amount AS "amount?", settlement AS "settlement?: Settlement"
           FROM court_allocations allocation
           JOIN courts ON courts.id = allocation.court_id
           LEFT JOIN bookings ON bookings.id = booking_id
           LEFT JOIN sessions ON sessions.id = session_id
           LEFT JOIN coach_requests ON coach_requests.id = coach_request_id
           LEFT JOIN closures ON closures.id = closure_id
           LEFT JOIN users player ON player.id = coalesce(bookings.user_id, player_id)
           LEFT JOIN users coach ON coach.id = coach_user_id
           LEFT JOIN payments ON target_id = coalesce(booking_id, coach_request_id)
               AND payments.status = 'authorised'
           WHERE allocation.club_id = $1 AND allocation.start_at > $5
             AND allocation.start_at < $3 AND allocation.end_at > $2
             AND (allocation.expires_at IS NULL OR allocation.expires_at > $4)
           ORDER BY allocation.start_at, sort_index"#,
        club.id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        now.to_sqlx(),
        (period.start - MAX_RESERVATION_DURATION).to_sqlx(),
    )
    .map(|row| Reservation {
        kind: row.kind,
        id: row.id,
        court_id: row.court_id,
        court_label: row.label,
        start: club.timezone.to_club_time(row.start_at),
        end: club.timezone.to_club_time(row.end_at),
        title: row.title,
        user_id: row.user_id,
        coach_name: row.coach_name,
        held: row.held,
        repeats: row.repeats,
        no_show: row.no_show,
        payment: match (row.payment_id, row.amount, row.settlement) {
            (Some(id), Some(amount), Some(settlement)) => {
                Some(ReservationPayment { id, amount, settlement })
            }
            _ => None,
        },
    })
    .fetch_all(connection)
    .await?)
}
