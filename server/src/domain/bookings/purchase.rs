//! What checkout and cancellation need from a booking.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::BookingStatus;
use super::store::release_booking;
use crate::domain::clubs::{Club, Feature};
use crate::domain::courts::{self, AllocationOwner};
use crate::domain::notifications::Subject;
use crate::domain::payments::{Purchase, ReceiptLine, Target, TargetType};
use crate::error::{Error, ErrorCode, Result};
use crate::time::Period;

pub async fn get_purchase(
    connection: &mut PgConnection,
    booking_id: Uuid,
    now: Timestamp,
) -> Result<Purchase> {
    let row = sqlx::query!(
        r#"SELECT bookings.club_id, user_id, label, start_at, end_at, expires_at, cancel_deadline,
               status AS "status: BookingStatus", lines AS "lines: Json<Vec<ReceiptLine>>"
           FROM bookings JOIN courts ON courts.id = court_id WHERE bookings.id = $1"#,
        booking_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("booking", booking_id))?;
    let expires_at = row.expires_at.map(Into::into);
    Ok(Purchase {
        target: Target::new(TargetType::Booking, booking_id),
        club_id: row.club_id,
        user_id: row.user_id,
        title: row.label,
        period: Period::new(row.start_at, row.end_at),
        lines: row.lines.0,
        state: row.status.apply_expiry(expires_at, now).into(),
        expires_at,
        cancel_deadline: row.cancel_deadline.into(),
        subject: Subject::Booking { id: booking_id },
    })
}

pub async fn lock_booking(connection: &mut PgConnection, booking_id: Uuid) -> Result<()> {
    sqlx::query!("SELECT FROM bookings WHERE id = $1 FOR NO KEY UPDATE", booking_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Checks that the club still takes bookings and that the court is still active and open.
pub async fn validate_checkout(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
) -> Result<()> {
    club.require_feature(Feature::Booking)?;
    let booking =
        sqlx::query!("SELECT court_id, currency FROM bookings WHERE id = $1", purchase.target.id)
            .fetch_one(connection)
            .await?;
    club.get_active_court(booking.court_id)?;
    // Possible only when the change raced the club's first hold.
    if booking.currency != club.currency.code() {
        let message = format!(
            "{} is priced in {}, which the club no longer uses",
            purchase.target, booking.currency
        );
        return Err(Error::new(ErrorCode::CourtUnavailable, message));
    }
    if courts::find_opening_date(club, purchase.period)?.is_none() {
        let message = format!("{} is outside the opening hours", purchase.target);
        return Err(Error::new(ErrorCode::CourtUnavailable, message));
    }
    Ok(())
}

/// Returns false if the hold has expired or was cancelled.
pub async fn confirm_booking(
    connection: &mut PgConnection,
    booking_id: Uuid,
    now: Timestamp,
) -> Result<bool> {
    if !courts::confirm_allocation(connection, AllocationOwner::Booking(booking_id), now).await? {
        return Ok(false);
    }
    sqlx::query!(
        "UPDATE bookings SET status = 'confirmed', expires_at = NULL, confirmed_at = $2 WHERE id = $1",
        booking_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(true)
}

/// Frees the court. `cancellations::cancel_purchase` also refunds and notifies.
pub async fn cancel_booking(connection: &mut PgConnection, booking_id: Uuid) -> Result<()> {
    release_booking(connection, booking_id, BookingStatus::Cancelled).await
}
