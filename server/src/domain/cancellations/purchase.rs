use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::clubs::{self, Club};
use crate::domain::notifications::{NewNotification, NotificationKind, create_notifications};
use crate::domain::payments::{
    self, Payment, PaymentStatus, Purchase, PurchaseState, Target, TargetType,
};
use crate::domain::sessions::{self, CancelReason};
use crate::domain::{bookings, checkout, coaching, queue};
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Copy, Debug)]
pub struct Cancellation<'a> {
    /// The player, the coach or the staff member who cancels.
    pub actor_id: Uuid,
    /// Shown to the player, such as "Rain", unless it is empty.
    pub reason: Option<&'a str>,
}

impl Cancellation<'_> {
    pub(super) fn describe_reason(self) -> Option<String> {
        let reason = self.reason.filter(|reason| !reason.is_empty())?;
        Some(format!("Reason: {}.", reason.trim_end_matches('.')))
    }
}

/// Cancels for the player, whom the deadline binds. Repeating it has no second effect.
pub async fn cancel_own_purchase(
    connection: &mut PgConnection,
    target: Target,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let club_id = checkout::get_own_purchase(connection, target, user_id, now).await?.club_id;
    let purchase = checkout::lock_purchase(connection, club_id, target, now).await?;
    if purchase.state == PurchaseState::Confirmed
        && !purchase.state.can_player_cancel(purchase.cancel_deadline, now)
    {
        let message =
            format!("the cancellation deadline of {target} was {}", purchase.cancel_deadline);
        return Err(Error::new(ErrorCode::CancelDeadlinePassed, message));
    }
    let club = clubs::get_club(connection, club_id).await?;
    cancel_locked_purchase(
        connection,
        &club,
        &purchase,
        Cancellation { actor_id: user_id, reason: None },
        now,
    )
    .await
}

/// Cancels whatever the deadline is, refunds in full and notifies the player. Repeating it has no
/// second effect. To cancel several purchases in one transaction, hold the exclusive club lock.
pub async fn cancel_purchase(
    connection: &mut PgConnection,
    club: &Club,
    target: Target,
    cancellation: Cancellation<'_>,
    now: Timestamp,
) -> Result<()> {
    let purchase = checkout::lock_purchase(connection, club.id, target, now).await?;
    cancel_locked_purchase(connection, club, &purchase, cancellation, now).await
}

async fn cancel_locked_purchase(
    connection: &mut PgConnection,
    club: &Club,
    purchase: &Purchase,
    cancellation: Cancellation<'_>,
    now: Timestamp,
) -> Result<()> {
    if !is_cancellable(purchase) {
        return Ok(());
    }
    let target = purchase.target;
    match target.target_type {
        TargetType::Booking => bookings::cancel_booking(connection, target.id).await?,
        TargetType::Session => {
            let session_id =
                sessions::cancel_entry(connection, club, target.id, CancelReason::Requested, now)
                    .await?;
            queue::sync_with_session(connection, session_id, now).await?;
        }
        TargetType::Coaching => {
            coaching::cancel_request(connection, target.id, cancellation.actor_id, now).await?
        }
    }
    let refund = refund_target(connection, target, cancellation.actor_id, now).await?;
    let notification =
        create_cancellation_notification(club, purchase, refund.as_ref(), cancellation);
    create_notifications(connection, notification.as_slice(), now).await
}

pub(super) fn is_cancellable(purchase: &Purchase) -> bool {
    !matches!(purchase.state, PurchaseState::Cancelled | PurchaseState::Expired)
}

/// Skips a `started` payment: its checkout finds the target cancelled and refunds it.
pub(super) async fn refund_target(
    connection: &mut PgConnection,
    target: Target,
    actor_id: Uuid,
    now: Timestamp,
) -> Result<Option<Payment>> {
    let latest = payments::find_latest_payment(connection, target).await?;
    let Some(authorised) = latest.filter(|payment| payment.status == PaymentStatus::Authorised)
    else {
        return Ok(None);
    };
    let mut payment = payments::lock_payment(connection, authorised.id).await?;
    payments::refund_payment(connection, &mut payment, Some(actor_id), now).await?;
    Ok(Some(payment))
}

/// A player who drops their own unpaid hold or request gets no notification.
pub(super) fn create_cancellation_notification(
    club: &Club,
    purchase: &Purchase,
    refund: Option<&Payment>,
    cancellation: Cancellation<'_>,
) -> Option<NewNotification> {
    let user_id =
        purchase.user_id.filter(|user_id| *user_id != cancellation.actor_id || refund.is_some())?;
    let title = match purchase.target.target_type {
        TargetType::Booking => "Booking cancelled",
        TargetType::Session if user_id == cancellation.actor_id => "You left open play",
        TargetType::Session => "Open play cancelled",
        TargetType::Coaching => "Lesson cancelled",
    };
    let sentences = [
        Some(checkout::describe_purchase(club, purchase)),
        cancellation.describe_reason(),
        refund.map(checkout::describe_refund),
    ];
    Some(NewNotification {
        user_id,
        kind: match refund {
            Some(payment) if payment.amount > 0 => NotificationKind::Refund,
            _ => checkout::get_notification_kind(purchase.target.target_type),
        },
        title: title.to_owned(),
        body: sentences.into_iter().flatten().collect::<Vec<_>>().join(" "),
        subject: purchase.subject,
        send_email: true,
    })
}
