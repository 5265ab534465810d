//! In-app notifications and their emails.

mod create;
mod model;

pub use create::{NewNotification, create_notifications};
pub use model::{Notification, NotificationKind, Subject};
