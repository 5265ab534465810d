use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::load::load_stored_queue;
use super::messages::list_notifications;
use super::rules::Command;
use super::save::save_queue;
use super::session_queue::SessionQueue;
use crate::domain::notifications::create_notifications;
use crate::domain::sessions::{self, MAX_OVERRUN, SessionStatus};
use crate::error::Result;
use crate::events::{Delivery, Event, publish_events};

const JOB_BATCH_SIZE: i64 = 200;

/// Applies the command that `create_command` authorises and builds from the locked queue, then stores
/// the result and notifies the players. `connection` must be in a transaction.
pub async fn execute_command(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: Timestamp,
    create_command: impl FnOnce(&SessionQueue) -> Result<Command>,
) -> Result<SessionQueue> {
    update_queue(connection, session_id, now, |state| state.apply(create_command(state)?, now))
        .await
}

/// Synchronises the queue with its session. Call it in the transaction that cancels a session or a
/// session entry, or that changes a session's courts, after that change.
pub async fn sync_with_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let has_queue =
        sqlx::query_scalar!("SELECT version FROM queues WHERE session_id = $1", session_id)
            .fetch_optional(&mut *connection)
            .await?
            .is_some();
    if has_queue {
        update_queue(connection, session_id, now, |_| Ok(())).await?;
    }
    Ok(())
}

/// Ends the sessions that are still scheduled or live `MAX_OVERRUN` after their end time.
pub async fn end_overdue_sessions(pool: &PgPool, now: Timestamp) -> Result<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE status IN ('scheduled', 'live') AND end_at <= $1
         ORDER BY end_at LIMIT $2",
        (now - MAX_OVERRUN).to_sqlx(),
        JOB_BATCH_SIZE,
    )
    .fetch_all(pool)
    .await?;
    for session_id in session_ids {
        let mut transaction = pool.begin().await?;
        update_queue(&mut transaction, session_id, now, |_| Ok(())).await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn update_queue(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: Timestamp,
    update: impl FnOnce(&mut SessionQueue) -> Result<()>,
) -> Result<SessionQueue> {
    let session = sessions::lock_session(connection, session_id).await?;
    let before = load_stored_queue(connection, session).await?;
    let mut after = before.clone();
    after.apply_session_state(now)?;
    update(&mut after)?;
    if after.queue.version != before.queue.version {
        save_queue(connection, &before, &after, now).await?;
        if after.status == SessionStatus::Ended {
            sessions::truncate_reservations(connection, session_id, now).await?;
        }
        create_notifications(connection, &list_notifications(&before, &after), now).await?;
        publish_events(connection, &[create_delivery(&after)]).await?;
    }
    Ok(after)
}

fn create_delivery(state: &SessionQueue) -> Delivery {
    let mut user_ids: Vec<Uuid> = state.parties.iter().map(|party| party.user_id).collect();
    user_ids.extend(&state.staff_ids);
    user_ids.sort_unstable();
    user_ids.dedup();
    Delivery {
        user_ids,
        event: Event::Queue { session_id: state.session.id, version: state.queue.version },
    }
}
