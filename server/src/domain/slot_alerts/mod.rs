//! A player's requests to be notified when a taken time becomes free.

mod notify;
mod store;

pub use notify::{delete_started_alerts, notify_freed_alerts};
pub use store::{
    NewSlotAlert, SlotAlert, create_alert, delete_alert, delete_user_alerts, list_alerts,
};
