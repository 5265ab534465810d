use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::sessions::{CHECK_IN_WINDOW, MAX_OVERRUN};
use crate::error::Result;

/// The session in whose queue the user is or, failing that, the earliest that they can check in to.
/// A queue that the user has left is not active.
pub async fn find_active_session_id(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT sessions.id FROM session_entries AS entry
         JOIN sessions ON sessions.id = entry.session_id
         JOIN clubs ON clubs.id = sessions.club_id
         LEFT JOIN queue_entries ON queue_entries.session_id = sessions.id
             AND players @> jsonb_build_array(jsonb_build_object('id', entry.id))
         WHERE user_id = $1 AND entry.status = 'joined'
             AND (sessions.status = 'live' AND end_at > $3 OR sessions.status = 'scheduled' AND end_at > $4)
             AND coalesce(state <> 'done', queue_enabled AND (sessions.status = 'live' OR start_at <= $2))
         ORDER BY state IS NULL, start_at LIMIT 1",
        user_id,
        (now + CHECK_IN_WINDOW).to_sqlx(),
        (now - MAX_OVERRUN).to_sqlx(),
        now.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?)
}
