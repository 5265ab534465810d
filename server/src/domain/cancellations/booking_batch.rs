//! Cancels many bookings at once, such as a weekly series, with one notification for each player.

use std::collections::BTreeMap;

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Cancellation;
use super::purchase::{create_cancellation_notification, is_cancellable, refund_target};
use crate::domain::clubs::Club;
use crate::domain::notifications::{NewNotification, create_notifications};
use crate::domain::payments::{Payment, Purchase, Settlement};
use crate::domain::{bookings, checkout};
use crate::error::Result;

struct CancelledBooking {
    purchase: Purchase,
    refund: Option<Payment>,
}

/// Cancels and refunds each booking whatever its deadline is. `booking_ids` are ordered by start.
/// Repeating it has no second effect. The caller must hold the exclusive club lock.
pub async fn cancel_bookings(
    connection: &mut PgConnection,
    club: &Club,
    booking_ids: &[Uuid],
    cancellation: Cancellation<'_>,
    now: Timestamp,
) -> Result<()> {
    let mut bookings_by_user: BTreeMap<_, Vec<_>> = BTreeMap::new();
    for &booking_id in booking_ids {
        bookings::lock_booking(connection, booking_id).await?;
        let purchase = bookings::get_purchase(connection, booking_id, now).await?;
        if !is_cancellable(&purchase) {
            continue;
        }
        bookings::cancel_booking(connection, booking_id).await?;
        let refund = refund_target(connection, purchase.target, cancellation.actor_id, now).await?;
        bookings_by_user
            .entry(purchase.user_id)
            .or_default()
            .push(CancelledBooking { purchase, refund });
    }
    let notifications: Vec<_> = bookings_by_user
        .values()
        .filter_map(|cancelled| create_summary_notification(club, cancelled, cancellation))
        .collect();
    create_notifications(connection, &notifications, now).await
}

fn create_summary_notification(
    club: &Club,
    cancelled: &[CancelledBooking],
    cancellation: Cancellation<'_>,
) -> Option<NewNotification> {
    let (first, remaining) = cancelled.split_first()?;
    let notification = create_cancellation_notification(
        club,
        &first.purchase,
        first.refund.as_ref(),
        cancellation,
    )?;
    let Some(last) = remaining.last() else { return Some(notification) };
    let mut sentences = vec![
        format!("The first was {}", checkout::describe_purchase(club, &first.purchase)),
        format!("The last was {}.", club.timezone.format_datetime(last.purchase.period.start)),
    ];
    sentences.extend(cancellation.describe_reason());
    for settlement in [Settlement::Returned, Settlement::Owed, Settlement::Voided] {
        sentences
            .extend(sum_refunds(cancelled, settlement).as_ref().map(checkout::describe_refund));
    }
    Some(NewNotification {
        title: format!("{} bookings cancelled", cancelled.len()),
        body: sentences.join(" "),
        ..notification
    })
}

/// Returns one payment with the total amount and redeemed points of the refunds in `settlement`.
fn sum_refunds(cancelled: &[CancelledBooking], settlement: Settlement) -> Option<Payment> {
    cancelled
        .iter()
        .filter_map(|booking| booking.refund.clone())
        .filter(|refund| refund.settlement == Some(settlement))
        .reduce(|total, refund| Payment {
            amount: total.amount + refund.amount,
            redeemed_points: total.redeemed_points + refund.redeemed_points,
            ..total
        })
}
