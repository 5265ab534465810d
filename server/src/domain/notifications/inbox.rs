use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{Notification, NotificationKind, Subject};
use crate::error::{Error, Result};
use crate::pagination::{KeysetPage, Page};

/// Newest first.
pub async fn list_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Page<Notification>> {
    let notifications = sqlx::query!(
        r#"SELECT id, kind AS "kind: NotificationKind", title, body,
               subject AS "subject: Json<Subject>", read, created_at
           FROM notifications WHERE user_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| Notification {
        id: row.id,
        kind: row.kind,
        title: row.title,
        body: row.body,
        subject: row.subject.0,
        read: row.read,
        created_at: row.created_at.to_jiff(),
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(notifications, |item| (item.created_at, item.id)))
}

pub async fn count_unread_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notifications WHERE user_id = $1 AND NOT read"#,
        user_id
    )
    .fetch_one(connection)
    .await?)
}

/// Another user's notification is reported as missing.
pub async fn mark_read(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read = true WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        user_id
    )
    .fetch_optional(connection)
    .await?
    .map(drop)
    .ok_or_else(|| Error::not_found("notification", id))
}

pub async fn mark_all_read(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    sqlx::query!("UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
