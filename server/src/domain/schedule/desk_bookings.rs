//! Bookings that staff make. The booking window and the active-booking limit bind
//! players only. Every function that writes needs the exclusive club lock.

use jiff::{Span, Timestamp};
use serde::Serialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::bookings::{self, NewBooking};
use crate::domain::checkout;
use crate::domain::clubs::{self, Club, Feature};
use crate::domain::courts;
use crate::domain::notifications::{NewNotification, NotificationKind, create_notifications};
use crate::domain::payments::{self, Purchase, SettlementMode};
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

#[derive(Debug, Serialize, ToSchema)]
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
        let mut purchases = Vec::new();
        for period in &periods {
            let mut savepoint = connection.begin().await?;
            match create_desk_booking(&mut savepoint, club, request, *period, now).await {
                Ok(purchase) => {
                    savepoint.commit().await?;
                    purchases.push(purchase);
                }
                Err(error) if is_schedule_conflict(&error) => savepoint.rollback().await?,
                Err(error) => return Err(error),
            }
        }
        let notification = create_booked_notification(club, &purchases);
        create_notifications(connection, notification.as_slice(), now).await?;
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

/// Records the booking as due at the club, whatever the gateway is.
async fn create_desk_booking(
    connection: &mut PgConnection,
    club: &Club,
    request: &DeskBookingRequest,
    period: Period,
    now: Timestamp,
) -> Result<Purchase> {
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
    let mut payment =
        payments::start_payment(connection, club, &purchase, 0, SettlementMode::AtClub, now)
            .await?;
    payments::authorise_payment(connection, &mut payment, Some(request.staff_id), now).await?;
    payments::create_receipt(connection, &payment, &purchase, now).await?;
    Ok(purchase)
}

/// One notification covers every week.
fn create_booked_notification(club: &Club, purchases: &[Purchase]) -> Option<NewNotification> {
    let (first, remaining) = purchases.split_first()?;
    let mut title = "Court booked".to_owned();
    let mut body = checkout::describe_purchase(club, first);
    let mut price = club.currency.format_amount(first.calculate_subtotal());
    if let Some(last) = remaining.last() {
        title += &format!(" for {} weeks", purchases.len());
        body += &format!(" The last is {}.", club.timezone.format_datetime(last.period.start));
        price += " a week";
    }
    if first.calculate_subtotal() > 0 {
        body += &format!(" Pay {price} at the club.");
    }
    Some(NewNotification {
        user_id: first.user_id?,
        kind: NotificationKind::Booking,
        title,
        body,
        subject: first.subject,
        send_email: false,
    })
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

fn is_schedule_conflict(error: &Error) -> bool {
    matches!(error.code, ErrorCode::SlotTaken | ErrorCode::OutsideOpeningHours)
}

pub(super) fn create_taken_error(court_id: Uuid) -> Error {
    Error::new(ErrorCode::SlotTaken, format!("court {court_id} is taken at that time"))
}
