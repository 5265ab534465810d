//! The text that players read about a purchase.

use crate::domain::clubs::Club;
use crate::domain::notifications::{NewNotification, NotificationKind};
use crate::domain::payments::{Payment, Purchase, Settlement, TargetType};

pub fn get_notification_kind(target_type: TargetType) -> NotificationKind {
    match target_type {
        TargetType::Booking => NotificationKind::Booking,
        TargetType::Session => NotificationKind::Session,
        TargetType::Coaching => NotificationKind::Coaching,
    }
}

/// "Court 2 at Riverside Pickleball, Tue, Jan 19 at 5:30 PM."
pub fn describe_purchase(club: &Club, purchase: &Purchase) -> String {
    format!(
        "{} at {}, {}.",
        purchase.title,
        club.name,
        club.timezone.format_datetime(purchase.period.start)
    )
}

/// Says what happens to the money and the redeemed points of a refunded payment.
pub fn describe_refund(payment: &Payment) -> String {
    let amount = payment.currency.format_amount(payment.amount);
    let settlement_text = match payment.settlement {
        Some(Settlement::Returned) => format!("{amount} is on its way back to you."),
        Some(Settlement::Owed) => format!("Collect your {amount} refund at the club."),
        _ => "There is nothing to pay.".to_owned(),
    };
    if payment.redeemed_points == 0 {
        return settlement_text;
    }
    format!("{settlement_text} The points you used are back in your balance.")
}

pub(super) fn create_confirmation_notification(
    club: &Club,
    purchase: &Purchase,
    payment: &Payment,
) -> Option<NewNotification> {
    let title = match purchase.target.target_type {
        TargetType::Booking => "Court booked",
        TargetType::Session => "You're in",
        TargetType::Coaching => "Lesson booked",
    };
    let mut body = describe_purchase(club, purchase);
    if payment.settlement == Some(Settlement::Due) {
        body += &format!(" Pay {} at the club.", payment.currency.format_amount(payment.amount));
    }
    Some(NewNotification {
        user_id: purchase.user_id?,
        kind: get_notification_kind(purchase.target.target_type),
        title: title.to_owned(),
        body,
        subject: purchase.subject,
        send_email: false,
    })
}

pub(super) fn create_late_charge_notification(
    club: &Club,
    purchase: &Purchase,
    payment: &Payment,
) -> Option<NewNotification> {
    Some(NewNotification {
        user_id: purchase.user_id?,
        kind: NotificationKind::Refund,
        title: "Your hold ended before the payment finished".to_owned(),
        body: format!("{} {}", describe_purchase(club, purchase), describe_refund(payment)),
        subject: purchase.subject,
        send_email: true,
    })
}
