use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// Players in a full game, and the most that one entry may hold.
pub const GROUP_SIZE: usize = 4;
/// The fewest players in a short-handed game.
pub const MIN_GAME_SIZE: usize = 2;

/// A checked-in person: an account holder, a guest of one, or a walk-in.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Player {
    pub id: Uuid,
    /// The session entry that the player came with; a walk-in's own `id`.
    pub party_id: Uuid,
    pub user_id: Option<Uuid>,
    /// One-based index into the session entry's guest names.
    pub guest_index: Option<i32>,
    pub walk_in_name: Option<String>,
    pub game_count: i32,
    /// Set on court only: the player does not rejoin after this game.
    pub is_leaving: bool,
}

impl Player {
    /// IDs derive from `party_id`, so every check-in of one party yields the same players.
    pub fn create_party(party_id: Uuid, user_id: Uuid, party_size: u8) -> Vec<Self> {
        (0..party_size)
            .map(|index| Self {
                id: Uuid::from_u128(party_id.as_u128() ^ u128::from(index)),
                party_id,
                user_id: (index == 0).then_some(user_id),
                guest_index: (index > 0).then_some(i32::from(index)),
                ..Self::default()
            })
            .collect()
    }

    pub fn create_walk_in(id: Uuid, name: String) -> Self {
        Self { id, party_id: id, walk_in_name: Some(name), ..Self::default() }
    }
}

/// One to four players who move as one unit.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Entry {
    pub id: Uuid,
    pub players: Vec<Player>,
    pub crew_id: Option<Uuid>,
    pub is_on_deck: bool,
    /// On court, the break starts when the game ends.
    pub is_on_break: bool,
    /// Games that started with an entry from behind this one.
    pub skip_count: i32,
    pub waiting_since: Timestamp,
}

impl Entry {
    pub fn new(players: Vec<Player>, waiting_since: Timestamp) -> Self {
        Self {
            id: Uuid::new_v4(),
            players,
            crew_id: None,
            is_on_deck: false,
            is_on_break: false,
            skip_count: 0,
            waiting_since,
        }
    }

    pub fn has_player(&self, player_id: Uuid) -> bool {
        self.players.iter().any(|player| player.id == player_id)
    }

    /// A new entry for some of this entry's players, with the same waiting time and flags.
    pub(super) fn create_subentry(&self, players: Vec<Player>) -> Self {
        Self {
            is_on_deck: self.is_on_deck,
            is_on_break: self.is_on_break,
            ..Self::new(players, self.waiting_since)
        }
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Game {
    pub started_at: Timestamp,
    pub entries: Vec<Entry>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Court {
    pub id: Uuid,
    pub game: Option<Game>,
}

impl Court {
    pub fn iter_entries(&self) -> impl Iterator<Item = &Entry> {
        self.game.iter().flat_map(|game| &game.entries)
    }

    pub fn iter_players(&self) -> impl Iterator<Item = &Player> {
        self.iter_entries().flat_map(|entry| &entry.players)
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct FinishedGame {
    pub court_id: Uuid,
    pub started_at: Timestamp,
    pub ended_at: Timestamp,
    pub player_ids: Vec<Uuid>,
    pub crew_ids: Vec<Uuid>,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize)]
pub enum Phase {
    #[default]
    NotStarted,
    Live,
    Ended,
}

/// Where every player is. Each player is in exactly one entry of `courts`, `stack` or `departed`.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Lineup {
    pub phase: Phase,
    pub courts: Vec<Court>,
    /// Waiting and on-deck entries, in position order.
    pub stack: Vec<Entry>,
    pub departed: Vec<Entry>,
    /// Staff chose the entries on deck, and they play even if they are fewer than four.
    pub is_deck_short_handed: bool,
}

impl Lineup {
    /// The entries on court, then those in the stack.
    pub fn iter_active_entries(&self) -> impl Iterator<Item = &Entry> {
        self.courts.iter().flat_map(Court::iter_entries).chain(&self.stack)
    }

    pub fn iter_active_players(&self) -> impl Iterator<Item = &Player> {
        self.iter_active_entries().flat_map(|entry| &entry.players)
    }

    /// Everyone who has checked in, including those who have left.
    pub fn iter_all_players(&self) -> impl Iterator<Item = &Player> {
        self.iter_active_entries().chain(&self.departed).flat_map(|entry| &entry.players)
    }

    pub(super) fn iter_active_entries_mut(&mut self) -> impl Iterator<Item = &mut Entry> {
        let games = self.courts.iter_mut().filter_map(|court| court.game.as_mut());
        games.flat_map(|game| &mut game.entries).chain(&mut self.stack)
    }

    pub(super) fn clear_deck(&mut self) {
        self.is_deck_short_handed = false;
        for entry in &mut self.stack {
            entry.is_on_deck = false;
        }
    }
}

pub(super) fn count_players<'a>(entries: impl IntoIterator<Item = &'a Entry>) -> usize {
    entries.into_iter().map(|entry| entry.players.len()).sum()
}

/// Removes and returns the players that match, and drops the entries that become empty.
pub(super) fn extract_players(
    entries: &mut Vec<Entry>,
    predicate: impl Fn(&Player) -> bool,
) -> Vec<Player> {
    let mut extracted = Vec::new();
    for entry in entries.iter_mut() {
        extracted.extend(entry.players.extract_if(.., |player| predicate(player)));
        if entry.players.chunk_by(|left, right| left.party_id == right.party_id).count() < 2 {
            entry.crew_id = None;
        }
    }
    entries.retain(|entry| !entry.players.is_empty());
    extracted
}
