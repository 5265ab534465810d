//! Bookings as their player sees them.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::BookingStatus;
use super::rebooking::{Rebooking, find_rebooking};
use super::receipts::{BookingReceipt, load_receipts};
use crate::domain::clubs::{self, Currency};
use crate::domain::payments::PurchaseState;
use crate::error::{Error, Result};
use crate::pagination::{KeysetPage, Page, PageQuery};
use crate::time::{ClubTime, ClubTimeZone, Period};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Booking {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub club_address: String,
    pub club_lat: f64,
    pub club_lng: f64,
    pub court_id: Uuid,
    pub court_label: String,
    pub indoor: bool,
    pub start: ClubTime,
    pub end: ClubTime,
    pub status: BookingStatus,
    /// Before any discount. `receipt.total` is the amount charged.
    pub price: i64,
    pub currency: Currency,
    /// The end of the hold. Null once the booking has been confirmed.
    #[schema(required)]
    pub expires_at: Option<ClubTime>,
    pub cancel_deadline: ClubTime,
    /// True while the booking is pending or confirmed and has not ended.
    pub upcoming: bool,
    pub can_cancel: bool,
    /// Null until checkout.
    #[schema(required)]
    pub receipt: Option<BookingReceipt>,
    /// The same court and club-local time in the next week that is still ahead. Null when the
    /// court or the booking window rules it out; the time may be taken.
    #[schema(required)]
    pub rebooking: Option<Rebooking>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BookingScope {
    /// Pending or confirmed, and not ended. Earliest first.
    Upcoming,
    /// Ended or cancelled. Latest first.
    Past,
}

/// Another user's booking is reported as missing.
pub async fn get_booking(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_id: Uuid,
    now: Timestamp,
) -> Result<Booking> {
    let mut bookings = load_bookings(connection, user_id, &[booking_id], now).await?;
    bookings.pop().ok_or_else(|| Error::not_found("booking", booking_id))
}

/// Omits holds that were replaced, dropped or left to expire. No `scope` lists both, latest first.
pub async fn list_bookings(
    connection: &mut PgConnection,
    user_id: Uuid,
    scope: Option<BookingScope>,
    page_query: &PageQuery,
    now: Timestamp,
) -> Result<Page<Booking>> {
    let (page, booking_ids) = if scope == Some(BookingScope::Upcoming) {
        let page = page_query.to_ascending_page()?;
        (page, list_upcoming_ids(connection, user_id, page, now).await?)
    } else {
        let page = page_query.to_descending_page()?;
        (page, list_latest_ids(connection, user_id, scope.is_none(), page, now).await?)
    };
    let bookings = load_bookings(connection, user_id, &booking_ids, now).await?;
    Ok(page.create_page(bookings, |booking| (booking.start.timestamp(), booking.id)))
}

async fn list_upcoming_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Vec<Uuid>> {
    // A booking lasts at most 2 hours, which bounds the index range.
    Ok(sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE user_id = $1 AND (start_at, id) > ($2, $3)
           AND start_at > $4::timestamptz - interval '2 hours' AND end_at > $4
           AND (status = 'confirmed' OR (status = 'pending' AND expires_at > $4))
         ORDER BY start_at, id LIMIT $5",
        user_id,
        page.time.to_sqlx(),
        page.id,
        now.to_sqlx(),
        page.fetch_count,
    )
    .fetch_all(connection)
    .await?)
}

async fn list_latest_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    include_upcoming: bool,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE user_id = $1 AND (start_at, id) < ($2, $3)
           AND CASE status
               WHEN 'pending' THEN $6 AND expires_at > $4
               WHEN 'confirmed' THEN $6 OR end_at <= $4
               ELSE confirmed_at IS NOT NULL
           END
         ORDER BY start_at DESC, id DESC LIMIT $5",
        user_id,
        page.time.to_sqlx(),
        page.id,
        now.to_sqlx(),
        page.fetch_count,
        include_upcoming,
    )
    .fetch_all(connection)
    .await?)
}

/// Returns the bookings in the order of `booking_ids`.
async fn load_bookings(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_ids: &[Uuid],
    now: Timestamp,
) -> Result<Vec<Booking>> {
    let rows = sqlx::query!(
        r#"SELECT bookings.id, bookings.club_id, name, address, city, lat, lng, court_id, label,
               indoor, start_at, end_at, status AS "status: BookingStatus", price, expires_at,
               cancel_deadline, bookings.currency AS "currency: Currency", booking_window_days,
               timezone AS "timezone: ClubTimeZone", active AND booking_enabled AS "bookable!",
               confirmed_at IS NOT NULL AS "has_receipt!"
           FROM bookings
           JOIN clubs ON clubs.id = bookings.club_id
           JOIN courts ON courts.id = court_id
           WHERE bookings.id = ANY($2) AND user_id = $1
           ORDER BY array_position($2, bookings.id)"#,
        user_id,
        booking_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let paid_ids: Vec<Uuid> = rows.iter().filter(|row| row.has_receipt).map(|row| row.id).collect();
    let mut receipts = load_receipts(connection, &paid_ids).await?;
    let bookings = rows.into_iter().map(|row| {
        let (timezone, period) = (row.timezone, Period::new(row.start_at, row.end_at));
        let status = row.status.apply_expiry(row.expires_at.map(Into::into), now);
        let rebooking = if row.bookable {
            find_rebooking(&timezone, period, row.booking_window_days, now)?
        } else {
            None
        };
        Ok(Booking {
            id: row.id,
            club_id: row.club_id,
            club_name: row.name,
            club_address: clubs::format_address(&row.address, &row.city),
            club_lat: row.lat,
            club_lng: row.lng,
            court_id: row.court_id,
            court_label: row.label,
            indoor: row.indoor,
            start: timezone.to_club_time(period.start),
            end: timezone.to_club_time(period.end),
            status,
            price: row.price,
            currency: row.currency,
            expires_at: row.expires_at.map(|time| timezone.to_club_time(time)),
            cancel_deadline: timezone.to_club_time(row.cancel_deadline),
            upcoming: status.is_active() && period.end > now,
            can_cancel: PurchaseState::from(status)
                .can_player_cancel(row.cancel_deadline.into(), now),
            receipt: receipts.remove(&row.id),
            rebooking,
        })
    });
    bookings.collect()
}
