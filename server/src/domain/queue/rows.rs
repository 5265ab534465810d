//! Converts between a lineup and the rows that store it.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::rules::{Court, Entry, Game, Lineup, Phase, Player, Queue};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum EntryState {
    Waiting,
    OnDeck,
    OnCourt,
    Done,
}

/// A row of `queue_entries`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct EntryRow {
    pub id: Uuid,
    pub players: Vec<Player>,
    pub crew_id: Option<Uuid>,
    pub position: usize,
    pub state: EntryState,
    pub court_id: Option<Uuid>,
    pub is_on_break: bool,
    pub skip_count: i32,
    pub waiting_since: Timestamp,
}

/// An element of `queues.courts`.
#[derive(Debug, Serialize, Deserialize)]
pub struct CourtRow {
    pub id: Uuid,
    pub game_started_at: Option<Timestamp>,
    pub changed_version: i64,
}

/// The entries on court, then the stack, then the departed.
pub fn to_entry_rows(lineup: &Lineup) -> Vec<EntryRow> {
    let mut rows = Vec::new();
    let mut add_rows = |entries: &[Entry], state: EntryState, court_id: Option<Uuid>| {
        rows.extend((1..).zip(entries).map(|(position, entry)| EntryRow {
            id: entry.id,
            players: entry.players.clone(),
            crew_id: entry.crew_id,
            position,
            state: if entry.is_on_deck { EntryState::OnDeck } else { state },
            court_id,
            is_on_break: entry.is_on_break,
            skip_count: entry.skip_count,
            waiting_since: entry.waiting_since,
        }));
    };
    for court in &lineup.courts {
        if let Some(game) = &court.game {
            add_rows(&game.entries, EntryState::OnCourt, Some(court.id));
        }
    }
    add_rows(&lineup.stack, EntryState::Waiting, None);
    add_rows(&lineup.departed, EntryState::Done, None);
    rows
}

pub fn to_court_rows(queue: &Queue) -> Vec<CourtRow> {
    let to_row = |court: &Court| CourtRow {
        id: court.id,
        game_started_at: court.game.as_ref().map(|game| game.started_at),
        changed_version: queue.court_versions.get(&court.id).copied().unwrap_or(0),
    };
    queue.lineup.courts.iter().map(to_row).collect()
}

/// `entry_rows` must be in position order.
pub fn to_lineup(phase: Phase, court_rows: &[CourtRow], entry_rows: Vec<EntryRow>) -> Lineup {
    let to_court = |row: &CourtRow| Court {
        id: row.id,
        game: row.game_started_at.map(|started_at| Game { started_at, entries: Vec::new() }),
    };
    let mut lineup =
        Lineup { phase, courts: court_rows.iter().map(to_court).collect(), ..Lineup::default() };
    for row in entry_rows {
        let court = lineup.courts.iter_mut().find(|court| Some(court.id) == row.court_id);
        let entries = match court.and_then(|court| court.game.as_mut()) {
            Some(game) => &mut game.entries,
            None if row.state == EntryState::Done => &mut lineup.departed,
            None => &mut lineup.stack,
        };
        entries.push(Entry {
            id: row.id,
            players: row.players,
            crew_id: row.crew_id,
            is_on_deck: row.state == EntryState::OnDeck,
            is_on_break: row.is_on_break,
            skip_count: row.skip_count,
            waiting_since: row.waiting_since,
        });
    }
    lineup
}
