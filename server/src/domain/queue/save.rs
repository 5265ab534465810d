use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{EntryRow, to_court_rows, to_entry_rows};
use super::rules::Player;
use super::session_queue::SessionQueue;
use crate::error::Result;

/// Writes the difference between two states of one queue in at most three statements.
pub(super) async fn save_queue(
    connection: &mut PgConnection,
    before: &SessionQueue,
    after: &SessionQueue,
    now: Timestamp,
) -> Result<()> {
    let queue = &after.queue;
    sqlx::query!(
        "WITH updated_session AS (UPDATE sessions SET status = $6 WHERE id = $1 AND status <> $6)
         INSERT INTO queues (session_id, version, courts, is_deck_short_handed, undo_record)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (session_id) DO UPDATE
         SET version = $2, courts = $3, is_deck_short_handed = $4, undo_record = $5",
        after.session.id,
        queue.version,
        json!(to_court_rows(queue)),
        queue.lineup.is_deck_short_handed,
        queue.undo_record.as_ref().map(|record| json!(record)),
        after.status as _,
    )
    .execute(&mut *connection)
    .await?;
    save_entries(connection, before, after, now).await?;
    if before.queue.finished_games.len() != queue.finished_games.len() {
        save_games(connection, before.queue.finished_games.len(), after).await?;
    }
    Ok(())
}

async fn save_entries(
    connection: &mut PgConnection,
    before: &SessionQueue,
    after: &SessionQueue,
    now: Timestamp,
) -> Result<()> {
    let stored_rows = to_entry_rows(&before.queue.lineup);
    let rows = to_entry_rows(&after.queue.lineup);
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let changed_rows: Vec<&EntryRow> =
        rows.iter().filter(|row| !stored_rows.contains(row)).collect();
    sqlx::query!(
        "WITH deleted AS (DELETE FROM queue_entries WHERE session_id = $1 AND id <> ALL($2))
         INSERT INTO queue_entries (id, session_id, players, crew_id, position, state, court_id,
             is_on_break, skip_count, waiting_since, updated_at)
         SELECT id, $1, players, crew_id, position, state, court_id,
             is_on_break, skip_count, waiting_since, $4
         FROM jsonb_populate_recordset(NULL::queue_entries, $3)
         ON CONFLICT (id) DO UPDATE
         SET players = excluded.players, crew_id = excluded.crew_id, position = excluded.position,
             state = excluded.state, court_id = excluded.court_id, is_on_break = excluded.is_on_break,
             skip_count = excluded.skip_count, waiting_since = excluded.waiting_since, updated_at = $4",
        after.session.id,
        &ids,
        json!(changed_rows),
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A command only appends games, and undo only removes the last ones.
async fn save_games(
    connection: &mut PgConnection,
    stored_count: usize,
    state: &SessionQueue,
) -> Result<()> {
    let games = &state.queue.finished_games;
    let new_games = (1..).zip(games).skip(stored_count).map(|(game_number, game)| {
        let all_players = state.queue.lineup.iter_all_players();
        let players: Vec<&Player> =
            all_players.filter(|player| game.player_ids.contains(&player.id)).collect();
        json!({
            "id": Uuid::now_v7(),
            "session_id": state.session.id,
            "game_number": game_number,
            "court_id": game.court_id,
            "started_at": game.started_at,
            "ended_at": game.ended_at,
            "players": players,
            "user_ids": players.iter().filter_map(|player| player.user_id).collect::<Vec<_>>(),
            "crew_ids": game.crew_ids,
        })
    });
    sqlx::query!(
        "WITH deleted AS (DELETE FROM queue_games WHERE session_id = $1 AND game_number > $2)
         INSERT INTO queue_games SELECT * FROM jsonb_populate_recordset(NULL::queue_games, $3)",
        state.session.id,
        games.len() as i32,
        Value::from_iter(new_games),
    )
    .execute(connection)
    .await?;
    Ok(())
}
