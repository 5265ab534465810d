use std::collections::HashMap;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::error::QueueError;
use super::model::{FinishedGame, Lineup, Phase, Player};
use crate::domain::sessions::Rotation;

/// Bounds the stored undo record. A staff command followed by more commands than this is final.
const MAX_LATER_COMMAND_COUNT: usize = 200;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub enum Command {
    Start { parties: Vec<Vec<Player>> },
    Advance { court_id: Uuid, expected_version: i64 },
    AssignCourt { court_id: Uuid, entry_ids: Vec<Uuid>, expected_version: i64 },
    CallShortHanded { entry_id: Uuid },
    Reorder { entry_id: Uuid, position: usize },
    Substitute { court_id: Uuid, outgoing_id: Option<Uuid>, incoming_id: Uuid },
    Remove { player_ids: Vec<Uuid> },
    Split { entry_id: Uuid },
    CheckIn { party: Vec<Player> },
    Leave { party_id: Uuid },
    SetBreak { player_id: Uuid, is_on_break: bool },
    Combine { crew_id: Uuid, player_ids: Vec<Uuid> },
    Separate { player_id: Uuid },
    SetCourts { court_ids: Vec<Uuid> },
    Undo { expected_version: i64 },
    End,
}

/// What undo needs: the lineup before the last staff command, and the commands to replay on it.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct UndoRecord {
    pub command: Command,
    /// The version that `command` produced.
    pub version: i64,
    pub previous_lineup: Lineup,
    previous_game_count: usize,
    later_commands: Vec<(Command, Timestamp)>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Queue {
    /// Increases by one with every command that changes the lineup.
    pub version: i64,
    pub rotation: Rotation,
    pub lineup: Lineup,
    /// The version at which each court's game last changed.
    pub court_versions: HashMap<Uuid, i64>,
    pub finished_games: Vec<FinishedGame>,
    pub undo_record: Option<UndoRecord>,
}

impl Queue {
    pub fn new(rotation: Rotation) -> Self {
        Self {
            version: 0,
            rotation,
            lineup: Lineup::default(),
            court_versions: HashMap::new(),
            finished_games: Vec::new(),
            undo_record: None,
        }
    }

    /// Returns the queue after `command`. A command that changes nothing keeps the version.
    pub fn apply(&self, command: Command, now: Timestamp) -> Result<Self, QueueError> {
        let mut next = self.clone();
        next.execute_command(&command, now)?;
        if next.lineup == self.lineup && !matches!(command, Command::Undo { .. }) {
            return Ok(next);
        }
        next.version += 1;
        for court in &next.lineup.courts {
            if get_game_key(&next.lineup, court.id) != get_game_key(&self.lineup, court.id) {
                next.court_versions.insert(court.id, next.version);
            }
        }
        next.undo_record = self.create_undo_record(command, now);
        Ok(next)
    }

    fn execute_command(&mut self, command: &Command, now: Timestamp) -> Result<(), QueueError> {
        self.check_preconditions(command)?;
        let lineup = &mut self.lineup;
        match command {
            Command::Start { parties } => lineup.start_session(parties, now)?,
            Command::Advance { court_id, .. } => {
                let court_index = lineup.find_court_index(*court_id)?;
                self.finished_games.push(lineup.finish_game(court_index, self.rotation, now)?);
            }
            Command::AssignCourt { court_id, entry_ids, .. } => {
                lineup.assign_court(*court_id, entry_ids, now)?
            }
            Command::CallShortHanded { entry_id } => lineup.call_short_handed(*entry_id)?,
            Command::Reorder { entry_id, position } => {
                lineup.reorder_entry(*entry_id, *position)?
            }
            Command::Substitute { court_id, outgoing_id, incoming_id } => {
                lineup.substitute_player(*court_id, *outgoing_id, *incoming_id, now)?;
            }
            Command::Remove { player_ids } => lineup.remove_players(player_ids, now),
            Command::Split { entry_id } => lineup.split_entry(*entry_id)?,
            Command::CheckIn { party } => lineup.check_in_party(party, now),
            Command::Leave { party_id } => lineup.check_out_party(*party_id, now),
            Command::SetBreak { player_id, is_on_break } => {
                lineup.set_break(*player_id, *is_on_break)?
            }
            Command::Combine { crew_id, player_ids } => {
                lineup.combine_entries(*crew_id, player_ids)?
            }
            Command::Separate { player_id } => lineup.separate_entry(*player_id)?,
            Command::SetCourts { court_ids } => lineup.set_courts(court_ids, now),
            Command::Undo { expected_version } => self.undo_command(*expected_version)?,
            Command::End => self.finished_games.extend(lineup.end_session(now)),
        }
        self.lineup.fill_courts(now);
        Ok(())
    }

    fn check_preconditions(&self, command: &Command) -> Result<(), QueueError> {
        match (self.lineup.phase, command) {
            (_, Command::End) => Ok(()),
            (Phase::Ended, _) => Err(QueueError::Ended),
            (
                Phase::NotStarted,
                Command::Advance { .. }
                | Command::AssignCourt { .. }
                | Command::CallShortHanded { .. },
            ) => Err(QueueError::NotStarted),
            (
                _,
                Command::Advance { court_id, expected_version }
                | Command::AssignCourt { court_id, expected_version, .. },
            ) => self.check_version(
                *expected_version,
                self.court_versions.get(court_id).copied().unwrap_or(0),
            ),
            _ => Ok(()),
        }
    }

    fn undo_command(&mut self, expected_version: i64) -> Result<(), QueueError> {
        let record = self.undo_record.take().ok_or(QueueError::NothingToUndo)?;
        self.check_version(expected_version, record.version)?;
        self.lineup = record.previous_lineup;
        self.finished_games.truncate(record.previous_game_count);
        for (command, applied_at) in record.later_commands {
            let lineup = self.lineup.clone();
            // A command may no longer apply, such as combining players who are back on court.
            if self.execute_command(&command, applied_at).is_err() {
                self.lineup = lineup;
            }
        }
        Ok(())
    }

    /// A staff command can be undone. Any other, such as a check-in or a court change, is replayed.
    fn create_undo_record(&self, command: Command, now: Timestamp) -> Option<UndoRecord> {
        match command {
            Command::Undo { .. } | Command::End => None,
            Command::CheckIn { .. }
            | Command::Leave { .. }
            | Command::SetBreak { .. }
            | Command::Combine { .. }
            | Command::Separate { .. }
            | Command::SetCourts { .. } => {
                let mut record = self.undo_record.clone()?;
                record.later_commands.push((command, now));
                (record.later_commands.len() <= MAX_LATER_COMMAND_COUNT).then_some(record)
            }
            _ => Some(UndoRecord {
                command,
                version: self.version + 1,
                previous_lineup: self.lineup.clone(),
                previous_game_count: self.finished_games.len(),
                later_commands: Vec::new(),
            }),
        }
    }

    /// `expected` must be a version that the queue has had since the relevant change.
    fn check_version(&self, expected: i64, changed_at_version: i64) -> Result<(), QueueError> {
        if expected < changed_at_version {
            return Err(QueueError::StaleVersion { expected, actual: changed_at_version });
        }
        if expected > self.version {
            return Err(QueueError::StaleVersion { expected, actual: self.version });
        }
        Ok(())
    }
}

/// Game counts distinguish two consecutive games of the same players.
fn get_game_key(lineup: &Lineup, court_id: Uuid) -> Vec<(Uuid, i32)> {
    let courts = lineup.courts.iter().filter(|court| court.id == court_id);
    courts
        .flat_map(|court| court.iter_players())
        .map(|player| (player.id, player.game_count))
        .collect()
}
