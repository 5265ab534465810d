use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{BookingStatus, NewBooking};
use crate::domain::clubs::Club;
use crate::domain::courts::{self, AllocationOwner, NewAllocation};
use crate::error::{Error, ErrorCode, Result};

/// Inserts the booking and its allocation. After `slot_taken` the caller must roll back.
pub async fn insert_booking(
    connection: &mut PgConnection,
    club: &Club,
    booking: &NewBooking,
    now: Timestamp,
) -> Result<()> {
    let (status, confirmed_at) = match booking.expires_at {
        Some(_) => (BookingStatus::Pending, None),
        None => (BookingStatus::Confirmed, Some(now.to_sqlx())),
    };
    sqlx::query!(
        "INSERT INTO bookings (id, club_id, court_id, user_id, guest_name, start_at, end_at, status,
             price, lines, currency, expires_at, cancel_deadline, series_id, created_at, confirmed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)",
        booking.id,
        club.id,
        booking.court_id,
        booking.user_id,
        booking.guest_name,
        booking.period.start.to_sqlx(),
        booking.period.end.to_sqlx(),
        status as BookingStatus,
        booking.lines.iter().map(|line| line.amount).sum::<i64>(),
        Json(&booking.lines) as _,
        club.currency.code(),
        booking.expires_at.map(ToSqlx::to_sqlx),
        club.get_cancel_deadline(booking.period.start).to_sqlx(),
        booking.series_id,
        now.to_sqlx(),
        confirmed_at,
    )
    .execute(&mut *connection)
    .await?;

    let allocation = NewAllocation {
        club_id: club.id,
        court_id: booking.court_id,
        period: booking.period,
        owner: AllocationOwner::Booking(booking.id),
        expires_at: booking.expires_at,
    };
    if courts::insert_allocation(connection, &allocation).await? {
        return Ok(());
    }
    let (court_id, period) = (booking.court_id, booking.period);
    let message = format!("court {court_id} is taken between {} and {}", period.start, period.end);
    Err(Error::new(ErrorCode::SlotTaken, message))
}

/// Stores a final `status` and frees the court.
pub(super) async fn release_booking(
    connection: &mut PgConnection,
    booking_id: Uuid,
    status: BookingStatus,
) -> Result<()> {
    sqlx::query!(
        "UPDATE bookings SET status = $2 WHERE id = $1",
        booking_id,
        status as BookingStatus
    )
    .execute(&mut *connection)
    .await?;
    courts::delete_allocations(connection, AllocationOwner::Booking(booking_id)).await
}
