//! The part of the queue that only staff see.

use std::collections::HashSet;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::party::Party;
use super::players::{QueuePlayer, Viewer};
use super::rules::{Alert, Command, Lineup, Player, UndoRecord, find_alert};
use super::session_queue::SessionQueue;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueConsole {
    /// Joined parties with someone who is not in the queue, in joining order.
    pub absent_parties: Vec<AbsentParty>,
    #[schema(required)]
    pub alert: Option<Alert>,
    /// The command that undo would reverse.
    #[schema(required)]
    pub last_command: Option<StaffCommand>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbsentParty {
    pub session_entry_id: Uuid,
    pub name: String,
    pub party_size: u8,
    /// The party checked in earlier.
    pub has_left: bool,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum StaffCommandKind {
    Start,
    Advance,
    AssignCourt,
    CallShortHanded,
    Reorder,
    Substitute,
    Remove,
    Split,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffCommand {
    pub kind: StaffCommandKind,
    #[schema(required)]
    pub court_id: Option<Uuid>,
    /// The players whom the command moved.
    pub players: Vec<QueuePlayer>,
}

pub(super) fn create_console(state: &SessionQueue, viewer: Viewer) -> QueueConsole {
    let lineup = &state.queue.lineup;
    let active_ids: HashSet<Uuid> = lineup.iter_active_players().map(|player| player.id).collect();
    let arrived_party_ids: HashSet<Uuid> =
        lineup.iter_all_players().map(|player| player.party_id).collect();
    let is_absent =
        |party: &&Party| party.to_players().iter().any(|player| !active_ids.contains(&player.id));
    let to_absent_party = |party: &Party| AbsentParty {
        session_entry_id: party.id,
        name: party.get_name().to_owned(),
        party_size: party.party_size,
        has_left: arrived_party_ids.contains(&party.id),
    };
    QueueConsole {
        absent_parties: state
            .iter_joined_parties()
            .filter(is_absent)
            .map(to_absent_party)
            .collect(),
        alert: find_alert(lineup),
        last_command: state
            .queue
            .undo_record
            .as_ref()
            .and_then(|record| describe_command(state, record, viewer)),
    }
}

fn describe_command(
    state: &SessionQueue,
    record: &UndoRecord,
    viewer: Viewer,
) -> Option<StaffCommand> {
    use StaffCommandKind::*;
    let (lineup, previous) = (&state.queue.lineup, &record.previous_lineup);
    let (kind, court_id, players) = match &record.command {
        Command::Start { .. } => (Start, None, Vec::new()),
        Command::Advance { court_id, .. } => {
            (Advance, Some(*court_id), list_court_players(lineup, *court_id))
        }
        Command::AssignCourt { court_id, .. } => {
            (AssignCourt, Some(*court_id), list_court_players(lineup, *court_id))
        }
        Command::Substitute { court_id, incoming_id, .. } => {
            (Substitute, Some(*court_id), list_players(previous, &[*incoming_id]))
        }
        Command::CallShortHanded { entry_id } => {
            (CallShortHanded, None, list_entry_players(previous, *entry_id))
        }
        Command::Reorder { entry_id, .. } => {
            (Reorder, None, list_entry_players(previous, *entry_id))
        }
        Command::Split { entry_id } => (Split, None, list_entry_players(previous, *entry_id)),
        Command::Remove { player_ids } => (Remove, None, list_players(previous, player_ids)),
        _ => return None,
    };
    let players =
        players.into_iter().map(|player| QueuePlayer::new(player, &state.parties, viewer));
    Some(StaffCommand { kind, court_id, players: players.collect() })
}

fn list_court_players(lineup: &Lineup, court_id: Uuid) -> Vec<&Player> {
    lineup
        .courts
        .iter()
        .filter(|court| court.id == court_id)
        .flat_map(|court| court.iter_players())
        .collect()
}

fn list_entry_players(lineup: &Lineup, entry_id: Uuid) -> Vec<&Player> {
    lineup
        .stack
        .iter()
        .filter(|entry| entry.id == entry_id)
        .flat_map(|entry| &entry.players)
        .collect()
}

fn list_players<'a>(lineup: &'a Lineup, player_ids: &[Uuid]) -> Vec<&'a Player> {
    lineup.iter_active_players().filter(|player| player_ids.contains(&player.id)).collect()
}
