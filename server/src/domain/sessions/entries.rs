//! Reads and writes of `session_entries` rows. Every write needs the session's lock.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{CancelReason, Entry, SessionEntryStatus};
use crate::error::{Error, Result};

/// Returns the stored entry, whose hold may have expired since.
pub async fn get_entry(connection: &mut PgConnection, entry_id: Uuid) -> Result<Entry> {
    let entry = select_entries(connection, &[], Some(entry_id)).await?.pop();
    entry.ok_or_else(|| Error::not_found("session entry", entry_id))
}

/// Returns the stored entries that are not cancelled, in joining order.
pub async fn list_entries(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
) -> Result<Vec<Entry>> {
    select_entries(connection, session_ids, None).await
}

async fn select_entries(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    entry_id: Option<Uuid>,
) -> Result<Vec<Entry>> {
    Ok(sqlx::query!(
        r#"SELECT id, session_id, user_id, party_size, guest_names, offered, price, expires_at,
               cancel_deadline, status AS "status: SessionEntryStatus",
               cancel_reason AS "cancel_reason: CancelReason"
           FROM session_entries WHERE (session_id = ANY($1) AND status <> 'cancelled') OR id = $2
           ORDER BY sequence_number"#,
        session_ids,
        entry_id,
    )
    .map(|row| Entry {
        id: row.id,
        session_id: row.session_id,
        user_id: row.user_id,
        party_size: row.party_size,
        guest_names: row.guest_names,
        status: row.status,
        cancel_reason: row.cancel_reason,
        offered: row.offered,
        price: row.price,
        expires_at: row.expires_at.map(Into::into),
        cancel_deadline: row.cancel_deadline.into(),
    })
    .fetch_all(connection)
    .await?)
}

pub(super) async fn insert_entry(
    connection: &mut PgConnection,
    entry: &Entry,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO session_entries (id, session_id, user_id, party_size, guest_names, status,
             price, expires_at, cancel_deadline, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        entry.id,
        entry.session_id,
        entry.user_id,
        entry.party_size,
        &entry.guest_names,
        entry.status as SessionEntryStatus,
        entry.price,
        entry.expires_at.map(ToSqlx::to_sqlx),
        entry.cancel_deadline.to_sqlx(),
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_entry(connection: &mut PgConnection, entry: &Entry) -> Result<()> {
    sqlx::query!(
        "UPDATE session_entries SET status = $2, cancel_reason = $3, offered = $4, price = $5,
             expires_at = $6, cancel_deadline = $7
         WHERE id = $1",
        entry.id,
        entry.status as SessionEntryStatus,
        entry.cancel_reason as Option<CancelReason>,
        entry.offered,
        entry.price,
        entry.expires_at.map(ToSqlx::to_sqlx),
        entry.cancel_deadline.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn set_cancel_deadlines(
    connection: &mut PgConnection,
    session_id: Uuid,
    cancel_deadline: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "UPDATE session_entries SET cancel_deadline = $2
         WHERE session_id = $1 AND status <> 'cancelled'",
        session_id,
        cancel_deadline.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
