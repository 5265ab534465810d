//! In-app notifications and their emails.

mod create;
mod email_outbox;
mod inbox;
mod model;

pub use create::{NewNotification, create_notifications};
pub use email_outbox::send_emails;
pub use inbox::{count_unread_notifications, list_notifications, mark_all_read, mark_read};
pub use model::{Notification, NotificationKind, Subject};
