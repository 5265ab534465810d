use std::collections::HashMap;

use jiff::Timestamp;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::party::Party;
use super::rows::{CourtRow, EntryRow, EntryState, to_lineup};
use super::rules::{FinishedGame, Lineup, Phase, Queue, UndoRecord};
use super::session_queue::SessionQueue;
use crate::domain::clubs;
use crate::domain::sessions::{self, Session, SessionStatus};
use crate::error::{Error, Result};

struct QueueRow {
    status: SessionStatus,
    version: Option<i64>,
    is_deck_short_handed: Option<bool>,
    undo_record: Option<Json<UndoRecord>>,
    courts: Json<Vec<CourtRow>>,
    staff_ids: Vec<Uuid>,
    entries: Json<Vec<EntryRow>>,
    games: Json<Vec<FinishedGame>>,
    parties: Json<Vec<Party>>,
    crew_names: Json<HashMap<Uuid, String>>,
}

/// The queue for display, with every change to the session applied.
pub async fn load_queue(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: Timestamp,
) -> Result<SessionQueue> {
    let session = sessions::get_session(connection, session_id).await?;
    let mut state = load_stored_queue(connection, session).await?;
    state.apply_session_state(now)?;
    Ok(state)
}

pub(super) async fn load_stored_queue(
    connection: &mut PgConnection,
    session: Session,
) -> Result<SessionQueue> {
    let row = fetch_queue_row(connection, session.id).await?;
    let club = clubs::get_club(connection, session.club_id).await?;
    let phase = match row.status {
        SessionStatus::Scheduled => Phase::NotStarted,
        SessionStatus::Live => Phase::Live,
        // The session has just been closed, and `apply_session_state` has yet to end its queue.
        _ if row.entries.iter().any(|entry| entry.state != EntryState::Done) => Phase::Live,
        SessionStatus::Ended | SessionStatus::Cancelled => Phase::Ended,
    };
    let queue = Queue {
        version: row.version.unwrap_or(0),
        rotation: session.rotation,
        court_versions: row.courts.iter().map(|court| (court.id, court.changed_version)).collect(),
        lineup: Lineup {
            is_deck_short_handed: row.is_deck_short_handed.unwrap_or(false),
            ..to_lineup(phase, &row.courts, row.entries.0)
        },
        finished_games: row.games.0,
        undo_record: row.undo_record.map(|record| record.0),
    };
    Ok(SessionQueue {
        session,
        status: row.status,
        staff_ids: row.staff_ids,
        parties: row.parties.0,
        crew_names: row.crew_names.0,
        club,
        queue,
    })
}

/// One statement, so that a reader without the lock never sees half of a command.
async fn fetch_queue_row(connection: &mut PgConnection, session_id: Uuid) -> Result<QueueRow> {
    sqlx::query_as!(
        QueueRow,
        r#"SELECT status AS "status: _",
               version AS "version?", is_deck_short_handed AS "is_deck_short_handed?",
               undo_record AS "undo_record?: _", coalesce(queues.courts, '[]') AS "courts!: _",
               ARRAY(SELECT user_id FROM memberships
                     WHERE memberships.club_id = sessions.club_id AND role = 'staff') AS "staff_ids!",
               (SELECT coalesce(json_agg(queue_entries ORDER BY position), '[]')
                FROM queue_entries WHERE session_id = $1) AS "entries!: _",
               (SELECT coalesce(json_agg(game), '[]') FROM (
                    SELECT court_id, started_at, ended_at, crew_ids,
                        jsonb_path_query_array(players, '$[*].id') AS player_ids
                    FROM queue_games WHERE session_id = $1 ORDER BY game_number
                ) AS game) AS "games!: _",
               (SELECT coalesce(json_agg(party), '[]') FROM (
                    SELECT entry.id, user_id, display_name, party_size, guest_names,
                        entry.status = 'joined' AS is_joined
                    FROM session_entries AS entry JOIN users ON users.id = user_id
                    WHERE entry.session_id = $1 AND entry.id = ANY(ARRAY(
                        SELECT id FROM session_entries WHERE session_id = $1 AND status = 'joined'
                        UNION
                        SELECT (jsonb_array_elements(players) ->> 'party_id')::uuid
                        FROM queue_entries WHERE session_id = $1
                    ))
                    ORDER BY sequence_number
                ) AS party) AS "parties!: _",
               (SELECT coalesce(json_object_agg(crews.id, name), '{}') FROM crews WHERE crews.id IN (
                    SELECT crew_id FROM queue_entries WHERE session_id = $1
                )) AS "crew_names!: _"
           FROM sessions LEFT JOIN queues ON queues.session_id = sessions.id
           WHERE sessions.id = $1"#,
        session_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("session", session_id))
}
