//! What staff change on an existing booking. Every function that writes needs the exclusive club lock.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::desk_bookings::create_taken_error;
use crate::domain::clubs::Club;
use crate::domain::courts::{self, AllocationOwner, NewAllocation};
use crate::domain::notifications::{NewNotification, NotificationKind, create_notifications};
use crate::domain::payments::{Purchase, PurchaseState};
use crate::domain::{bookings, checkout};
use crate::error::{Error, ErrorCode, Result};

pub async fn get_booking_club_id(connection: &mut PgConnection, booking_id: Uuid) -> Result<Uuid> {
    sqlx::query_scalar!("SELECT club_id FROM bookings WHERE id = $1", booking_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| Error::not_found("booking", booking_id))
}

/// Returns the confirmed bookings that come after this one in its weekly series.
pub async fn list_following_booking_ids(
    connection: &mut PgConnection,
    booking_id: Uuid,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT later.id FROM bookings first JOIN bookings later USING (series_id)
         WHERE first.id = $1 AND later.start_at > first.start_at AND later.status = 'confirmed'
         ORDER BY later.start_at",
        booking_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Moves an unfinished booking to another court at the same time and price, and notifies the player.
pub async fn move_booking(
    connection: &mut PgConnection,
    club: &Club,
    booking_id: Uuid,
    court_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let court = club.get_active_court(court_id)?;
    let purchase = get_confirmed_purchase(connection, booking_id, now).await?;
    if purchase.period.end <= now {
        let message = format!("booking {booking_id} ended at {}", purchase.period.end);
        return Err(Error::new(ErrorCode::InvalidState, message));
    }
    let updated = sqlx::query!(
        "UPDATE bookings SET court_id = $2 WHERE id = $1 AND court_id <> $2",
        booking_id,
        court_id
    )
    .execute(&mut *connection)
    .await?;
    if updated.rows_affected() == 0 {
        return Ok(());
    }
    let owner = AllocationOwner::Booking(booking_id);
    courts::delete_allocations(connection, owner).await?;
    let allocation = NewAllocation {
        club_id: club.id,
        court_id,
        period: purchase.period,
        owner,
        expires_at: None,
    };
    if !courts::reserve_court(connection, &allocation, now).await? {
        return Err(create_taken_error(court_id));
    }
    let notification = purchase.user_id.map(|user_id| NewNotification {
        user_id,
        kind: NotificationKind::Booking,
        title: format!("Your booking moved to {}", court.label),
        body: format!(
            "It was {} The time and price are the same.",
            checkout::describe_purchase(club, &purchase)
        ),
        subject: purchase.subject,
        send_email: true,
    });
    create_notifications(connection, notification.as_slice(), now).await
}

/// A no-show keeps the booking and its payment.
pub async fn set_no_show(
    connection: &mut PgConnection,
    booking_id: Uuid,
    no_show: bool,
    now: Timestamp,
) -> Result<()> {
    let start = get_confirmed_purchase(connection, booking_id, now).await?.period.start;
    if now < start {
        return Err(Error::new(
            ErrorCode::InvalidState,
            format!("booking {booking_id} does not start until {start}"),
        ));
    }
    sqlx::query!("UPDATE bookings SET no_show = $2 WHERE id = $1", booking_id, no_show)
        .execute(connection)
        .await?;
    Ok(())
}

async fn get_confirmed_purchase(
    connection: &mut PgConnection,
    booking_id: Uuid,
    now: Timestamp,
) -> Result<Purchase> {
    let purchase = bookings::get_purchase(connection, booking_id, now).await?;
    if purchase.state != PurchaseState::Confirmed {
        let message = format!("booking {booking_id} must be confirmed, got {:?}", purchase.state);
        return Err(Error::new(ErrorCode::InvalidState, message));
    }
    Ok(purchase)
}
