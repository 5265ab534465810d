//! Resolves stored players to their current names.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::party::{FALLBACK_NAME, Party};
use super::rules::Player;

/// Replaces a walk-in's name for a viewer who may not see it.
const WALK_IN_LABEL: &str = "Walk-in";

#[derive(Clone, Copy, Debug)]
pub(super) struct Viewer {
    pub user_id: Uuid,
    /// Guests and walk-ins have no public profile, so only the session's players and staff see their names.
    pub can_see_guest_names: bool,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum QueuePlayerKind {
    Member,
    Guest,
    /// A guest whose name is not given, or is hidden from the caller. `name` is the host's.
    UnnamedGuest,
    WalkIn,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueuePlayer {
    pub id: Uuid,
    pub kind: QueuePlayerKind,
    pub name: String,
    /// Shared by a member and their guests.
    pub party_id: Uuid,
    pub is_me: bool,
    pub game_count: i32,
    /// The player leaves when the current game ends.
    pub is_leaving: bool,
}

impl QueuePlayer {
    pub(super) fn new(player: &Player, parties: &[Party], viewer: Viewer) -> Self {
        let party = parties.iter().find(|party| party.id == player.party_id);
        let host_name = party.map_or(FALLBACK_NAME, Party::get_name);
        let guest_name = party
            .zip(player.guest_index)
            .and_then(|(party, index)| party.guest_names.get(index as usize - 1))
            .filter(|name| viewer.can_see_guest_names && !name.is_empty());
        let (kind, name) = match (&player.walk_in_name, guest_name) {
            (Some(name), _) if viewer.can_see_guest_names => {
                (QueuePlayerKind::WalkIn, name.as_str())
            }
            (Some(_), _) => (QueuePlayerKind::WalkIn, WALK_IN_LABEL),
            (_, Some(name)) => (QueuePlayerKind::Guest, name.as_str()),
            _ if player.guest_index.is_some() => (QueuePlayerKind::UnnamedGuest, host_name),
            _ => (QueuePlayerKind::Member, host_name),
        };
        Self {
            id: player.id,
            kind,
            name: name.to_owned(),
            party_id: player.party_id,
            is_me: player.user_id == Some(viewer.user_id),
            game_count: player.game_count,
            is_leaving: player.is_leaving,
        }
    }
}
