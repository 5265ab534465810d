//! The text that players read about a session.

use jiff::Timestamp;
use sqlx::PgConnection;

use super::{Entry, Session, SessionEntryStatus, list_entries};
use crate::domain::clubs::Club;
use crate::domain::notifications::{
    NewNotification, NotificationKind, Subject, create_notifications,
};
use crate::error::Result;

/// "Sunday Social at Riverside Pickleball, Sun, Jan 17 at 9:00 AM."
fn describe_session(club: &Club, session: &Session) -> String {
    let start = club.timezone.format_datetime(session.period.start);
    format!("{} at {}, {start}.", session.title, club.name)
}

/// For an entry that has just been promoted or has just expired. A direct hold expires silently.
pub(super) fn create_offer_notification(
    club: &Club,
    session: &Session,
    entry: &Entry,
) -> Option<NewNotification> {
    let expires_at = entry.expires_at.filter(|_| entry.offered)?;
    let is_held = entry.status == SessionEntryStatus::Held;
    let (title, instruction) = if is_held {
        let expiry = club.timezone.format_time(expires_at);
        let (title, pronoun) = if entry.party_size == 1 {
            ("A spot opened up", "it")
        } else {
            ("Spots opened up", "them")
        };
        (title, format!("We're holding {pronoun} for you until {expiry}. Confirm in the app."))
    } else {
        ("Your offer ran out", "You're off the waitlist, but you can join again.".to_owned())
    };
    Some(NewNotification {
        user_id: entry.user_id,
        kind: NotificationKind::Waitlist,
        title: title.to_owned(),
        body: format!("{} {instruction}", describe_session(club, session)),
        subject: Subject::Session { id: session.id },
        send_email: is_held,
    })
}

/// Notifies and emails every player who has an entry. `explanation` follows the session's details.
pub async fn notify_session_change(
    connection: &mut PgConnection,
    club: &Club,
    session: &Session,
    title: &str,
    explanation: &str,
    now: Timestamp,
) -> Result<()> {
    let entries = list_entries(connection, &[session.id]).await?;
    let notifications: Vec<NewNotification> = entries
        .iter()
        .map(|entry| NewNotification {
            user_id: entry.user_id,
            kind: NotificationKind::Session,
            title: title.to_owned(),
            body: format!("{} {explanation}", describe_session(club, session)),
            subject: Subject::Session { id: session.id },
            send_email: true,
        })
        .collect();
    create_notifications(connection, &notifications, now).await
}
