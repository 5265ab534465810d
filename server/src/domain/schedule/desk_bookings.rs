//! Bookings that staff make and change. The booking window and the active-booking limit bind
//! players only. Every function that writes needs the exclusive club lock.

use jiff::{Span, Timestamp};
use serde::Serialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::bookings::{self, NewBooking};
use crate::domain::checkout;
use crate::domain::clubs::{self, Club, Feature};
use crate::domain::courts::{self, AllocationOwner, NewAllocation};
use crate::domain::notifications::{NewNotification, NotificationKind, create_notifications};
use crate::domain::payments::{Purchase, PurchaseState};
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTime, Period};

#[derive(Clone, Debug)]
pub enum Customer {
    Member(Uuid),
    /// The name of a caller with no account.
    Guest(String),
}

#[derive(Clone, Debug)]
pub struct DeskBookingRequest {
    /// The ID of a single booking, or of the series.
    pub id: Uuid,
    pub staff_id: Uuid,
    pub court_id: Uuid,
    pub period: Period,
    pub customer: Customer,
    pub week_count: i32,
}

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeskBookingResult {
    pub booking_ids: Vec<Uuid>,
    /// The starts of the weeks that were skipped because the court is taken or closed.
    pub conflicts: Vec<ClubTime>,
}

/// Books each free week as due at the club. Fails if no week is free. A repeated request returns
/// the first one's result.
pub async fn create_desk_bookings(
    connection: &mut PgConnection,
    club: &Club,
    request: &DeskBookingRequest,
    now: Timestamp,
) -> Result<DeskBookingResult> {
    let periods = list_weekly_periods(club, request)?;
    let mut created = list_created_bookings(connection, club.id, request.id).await?;
    if created.is_empty() {
        validate_request(connection, club, request, now).await?;
        for period in &periods {
            let mut savepoint = connection.begin().await?;
            match create_desk_booking(&mut savepoint, club, request, *period, now).await {
                Ok(()) => savepoint.commit().await?,
                Err(error) if is_schedule_conflict(&error) => savepoint.rollback().await?,
                Err(error) => return Err(error),
            }
        }
        created = list_created_bookings(connection, club.id, request.id).await?;
    }
    if created.is_empty() {
        return Err(create_taken_error(request.court_id));
    }
    let skipped =
        periods.iter().filter(|period| created.iter().all(|(_, start)| *start != period.start));
    Ok(DeskBookingResult {
        conflicts: skipped.map(|period| club.timezone.to_club_time(period.start)).collect(),
        booking_ids: created.iter().map(|(id, _)| *id).collect(),
    })
}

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
         WHERE first.id = $1 AND later.start_at > first.start_at AND later.status = 'confirmed'",
        booking_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Moves a confirmed booking to another court at the same time and price, and tells the player.
pub async fn move_booking(
    connection: &mut PgConnection,
    club: &Club,
    booking_id: Uuid,
    court_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let court = club.get_active_court(court_id)?;
    let purchase = get_confirmed_purchase(connection, booking_id, now).await?;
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

/// Each week keeps the club-local start time, across clock changes too.
fn list_weekly_periods(club: &Club, request: &DeskBookingRequest) -> Result<Vec<Period>> {
    let first = club.timezone.to_datetime(request.period.start);
    let mut periods = vec![request.period];
    for week_index in 1..request.week_count {
        let start = club
            .timezone
            .to_timestamp(first.date() + Span::new().weeks(week_index), first.time())?;
        periods.push(Period::new(start, start + request.period.duration()));
    }
    Ok(periods)
}

async fn validate_request(
    connection: &mut PgConnection,
    club: &Club,
    request: &DeskBookingRequest,
    now: Timestamp,
) -> Result<()> {
    club.require_feature(Feature::Booking)?;
    club.get_active_court(request.court_id)?;
    courts::select_slots(club, request.period)?;
    if request.period.end <= now {
        let message = format!("end must be in the future, got {}", request.period.end);
        return Err(Error::new(ErrorCode::SlotInPast, message).with_field("end"));
    }
    if let Customer::Member(user_id) = request.customer {
        let membership = clubs::find_membership(connection, club.id, user_id).await?;
        if !membership.is_some_and(|membership| membership.active) {
            return Err(Error::not_found("member", user_id).with_field("userId"));
        }
        clubs::require_not_suspended(connection, club.id, user_id).await?;
    }
    let is_id_taken = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM bookings WHERE id = $1 OR series_id = $1) AS "exists!""#,
        request.id
    );
    if is_id_taken.fetch_one(connection).await? {
        return Err(Error::invalid_value("id", "is already in use"));
    }
    Ok(())
}

async fn create_desk_booking(
    connection: &mut PgConnection,
    club: &Club,
    request: &DeskBookingRequest,
    period: Period,
    now: Timestamp,
) -> Result<()> {
    let (_, slots) = courts::select_slots(club, period)?;
    let (user_id, guest_name) = match &request.customer {
        Customer::Member(user_id) => (Some(*user_id), None),
        Customer::Guest(name) => (None, Some(name.clone())),
    };
    let series_id = (request.week_count > 1).then_some(request.id);
    let booking = NewBooking {
        id: if series_id.is_some() { Uuid::now_v7() } else { request.id },
        court_id: request.court_id,
        user_id,
        guest_name,
        period,
        lines: bookings::create_price_lines(&slots, club.slot_price),
        expires_at: None,
        series_id,
    };
    courts::delete_expired_allocations(connection, request.court_id, period, now).await?;
    bookings::insert_booking(connection, club, &booking, now).await?;
    let purchase = bookings::get_purchase(connection, booking.id, now).await?;
    checkout::record_desk_purchase(connection, club, &purchase, request.staff_id, now)
        .await
        .map(drop)
}

/// Returns the ID and start of each booking that the request with this ID created.
async fn list_created_bookings(
    connection: &mut PgConnection,
    club_id: Uuid,
    request_id: Uuid,
) -> Result<Vec<(Uuid, Timestamp)>> {
    Ok(sqlx::query!(
        "SELECT id, start_at FROM bookings WHERE club_id = $1 AND (id = $2 OR series_id = $2) ORDER BY start_at",
        club_id,
        request_id,
    )
    .map(|row| (row.id, row.start_at.into()))
    .fetch_all(connection)
    .await?)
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

fn is_schedule_conflict(error: &Error) -> bool {
    matches!(error.code, ErrorCode::SlotTaken | ErrorCode::OutsideOpeningHours)
}

fn create_taken_error(court_id: Uuid) -> Error {
    Error::new(ErrorCode::SlotTaken, format!("court {court_id} is taken at that time"))
}
