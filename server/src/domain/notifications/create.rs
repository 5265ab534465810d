use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Notification, NotificationKind, Subject};
use crate::error::Result;
use crate::events::{Delivery, Event, publish_events};

/// `title` and `body` never name a person, because they outlive that person's account.
#[derive(Clone, Debug)]
pub struct NewNotification {
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub subject: Subject,
    pub send_email: bool,
}

/// Stores the notifications, enqueues their emails and streams them on commit, in two statements.
pub async fn create_notifications(
    connection: &mut PgConnection,
    notifications: &[NewNotification],
    now: Timestamp,
) -> Result<()> {
    if notifications.is_empty() {
        return Ok(());
    }
    let ids: Vec<Uuid> = notifications.iter().map(|_| Uuid::now_v7()).collect();
    sqlx::query!(
        "WITH input AS (
             SELECT * FROM unnest(
                 $1::uuid[], $2::uuid[], $3::text[], $4::text[], $5::text[], $6::jsonb[], $7::bool[]
             ) AS input (id, user_id, kind, title, body, subject, send_email)
         ), inserted AS (
             INSERT INTO notifications (id, user_id, kind, title, body, subject, created_at)
             SELECT id, user_id, kind, title, body, subject, $8 FROM input
         )
         INSERT INTO email_outbox (notification_id, next_attempt_at)
         SELECT id, $8 FROM input WHERE send_email",
        &ids,
        &collect_column(notifications, |item| item.user_id),
        collect_column(notifications, |item| item.kind) as _,
        &collect_column(notifications, |item| item.title.clone()),
        &collect_column(notifications, |item| item.body.clone()),
        &collect_column(notifications, |item| json!(item.subject)),
        &collect_column(notifications, |item| item.send_email),
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;

    let deliveries: Vec<Delivery> =
        notifications.iter().zip(ids).map(|(item, id)| create_delivery(item, id, now)).collect();
    publish_events(connection, &deliveries).await
}

fn collect_column<T>(
    items: &[NewNotification],
    get_value: impl Fn(&NewNotification) -> T,
) -> Vec<T> {
    items.iter().map(get_value).collect()
}

fn create_delivery(item: &NewNotification, id: Uuid, now: Timestamp) -> Delivery {
    let notification = Notification {
        id,
        kind: item.kind,
        title: item.title.clone(),
        body: item.body.clone(),
        subject: item.subject,
        read: false,
        created_at: now,
    };
    Delivery { user_ids: vec![item.user_id], event: Event::Notification(json!(notification)) }
}
