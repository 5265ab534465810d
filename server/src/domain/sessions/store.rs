//! Reads and writes of `sessions` rows.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Rotation, Session, SessionStatus};
use crate::domain::courts::{self, AllocationOwner};
use crate::error::{Error, Result};
use crate::time::Period;

pub async fn get_session(connection: &mut PgConnection, session_id: Uuid) -> Result<Session> {
    let session = list_sessions(connection, &[session_id]).await?.pop();
    session.ok_or_else(|| Error::not_found("session", session_id))
}

/// Serialises changes to the session, its entries and its queue, then reads its current state.
pub async fn lock_session(connection: &mut PgConnection, session_id: Uuid) -> Result<Session> {
    sqlx::query!("SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE", session_id)
        .execute(&mut *connection)
        .await?;
    get_session(connection, session_id).await
}

/// Returns the sessions in order of start and ID.
pub(super) async fn list_sessions(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
) -> Result<Vec<Session>> {
    Ok(sqlx::query!(
        r#"SELECT id, club_id, series_id, title, format, start_at, end_at, capacity, skill_min,
               skill_max, price, rotation AS "rotation: Rotation", status AS "status: SessionStatus",
               ARRAY(SELECT court_id FROM court_allocations JOIN courts ON courts.id = court_id
                     WHERE session_id = sessions.id ORDER BY sort_index) AS "court_ids!"
           FROM sessions WHERE id = ANY($1) ORDER BY start_at, id"#,
        session_ids,
    )
    .map(|row| Session {
        id: row.id,
        club_id: row.club_id,
        series_id: row.series_id,
        title: row.title,
        format: row.format,
        period: Period::new(row.start_at, row.end_at),
        capacity: row.capacity,
        skill_min: row.skill_min,
        skill_max: row.skill_max,
        price: row.price,
        rotation: row.rotation,
        status: row.status,
        court_ids: row.court_ids,
    })
    .fetch_all(connection)
    .await?)
}

/// Returns the later sessions of the same series that have not ended or been cancelled.
pub async fn list_following_session_ids(
    connection: &mut PgConnection,
    session: &Session,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE series_id = $1 AND start_at > $2 AND status IN ('scheduled', 'live')
         ORDER BY start_at",
        session.series_id,
        session.period.start.to_sqlx(),
    )
    .fetch_all(connection)
    .await?)
}

/// Inserts the session, or updates its settings. The status and the courts are stored separately.
pub(super) async fn save_session(
    connection: &mut PgConnection,
    session: &Session,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, club_id, series_id, title, format, start_at, end_at, capacity,
             skill_min, skill_max, price, rotation, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (id) DO UPDATE SET title = $4, format = $5, start_at = $6, end_at = $7,
             capacity = $8, skill_min = $9, skill_max = $10, price = $11, rotation = $12",
        session.id,
        session.club_id,
        session.series_id,
        session.title,
        session.format,
        session.period.start.to_sqlx(),
        session.period.end.to_sqlx(),
        session.capacity,
        session.skill_min,
        session.skill_max,
        session.price,
        session.rotation as Rotation,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Frees the courts. `cancellations::cancel_session` also refunds and notifies the players.
pub async fn mark_session_cancelled(connection: &mut PgConnection, session_id: Uuid) -> Result<()> {
    sqlx::query!("UPDATE sessions SET status = 'cancelled' WHERE id = $1", session_id)
        .execute(&mut *connection)
        .await?;
    courts::delete_allocations(connection, AllocationOwner::Session(session_id)).await
}
