//! Moves entries on and off the courts.

use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::error::QueueError;
use super::model::{
    Court, Entry, FinishedGame, Game, Lineup, MIN_GAME_SIZE, Phase, count_players, extract_players,
};
use super::rotation::rejoin_stack;
use super::selection::select_next_group;
use crate::domain::sessions::Rotation;

/// Finishing the last game assigns its court to four more players. A game shorter than this when the
/// session ends was assigned but not played, and is not recorded.
const MIN_FINAL_GAME_DURATION: SignedDuration = SignedDuration::from_mins(3);

impl Lineup {
    /// Starts a game on every free court for which a group exists, then marks the next group on deck.
    pub(super) fn fill_courts(&mut self, now: Timestamp) {
        if self.phase != Phase::Live {
            return;
        }
        self.update_deck();
        while let Some(court_index) = self.courts.iter().position(|court| court.game.is_none())
            && let Some(last_index) = self.stack.iter().rposition(|entry| entry.is_on_deck)
        {
            for entry in &mut self.stack[..last_index] {
                entry.skip_count += i32::from(!entry.is_on_deck && !entry.is_on_break);
            }
            let entries = self.stack.extract_if(.., |entry| entry.is_on_deck).collect();
            self.start_game(court_index, entries, now);
            self.is_deck_short_handed = false;
            self.update_deck();
        }
    }

    fn update_deck(&mut self) {
        let on_deck = self.stack.iter().filter(|entry| entry.is_on_deck && !entry.is_on_break);
        let is_short_handed = self.is_deck_short_handed && count_players(on_deck) >= MIN_GAME_SIZE;
        if is_short_handed {
            for entry in &mut self.stack {
                entry.is_on_deck &= !entry.is_on_break;
            }
            return;
        }
        let group = select_next_group(&self.stack).unwrap_or_default();
        self.clear_deck();
        for index in group {
            self.stack[index].is_on_deck = true;
        }
    }

    pub(super) fn start_game(
        &mut self,
        court_index: usize,
        mut entries: Vec<Entry>,
        now: Timestamp,
    ) {
        for entry in &mut entries {
            entry.is_on_deck = false;
            entry.is_on_break = false;
            entry.skip_count = 0;
        }
        self.courts[court_index].game = Some(Game { started_at: now, entries });
    }

    /// Ends the court's game. Its players rejoin as new entries, unless they are leaving.
    pub(super) fn finish_game(
        &mut self,
        court_index: usize,
        rotation: Rotation,
        now: Timestamp,
    ) -> Result<FinishedGame, QueueError> {
        let court = &mut self.courts[court_index];
        let mut game = court.game.take().ok_or(QueueError::CourtFree)?;
        let record = record_game(court.id, &mut game, now);
        self.release_leaving_players(&mut game.entries, now);
        for entry in &mut game.entries {
            entry.id = Uuid::new_v4();
            entry.waiting_since = now;
        }
        rejoin_stack(&mut self.stack, game.entries, rotation);
        Ok(record)
    }

    /// Returns an interrupted game's players to the front of the stack. The game does not count.
    pub(super) fn cancel_game(&mut self, mut game: Game, now: Timestamp) {
        self.release_leaving_players(&mut game.entries, now);
        self.stack.splice(..0, game.entries);
        self.clear_deck();
    }

    pub(super) fn set_courts(&mut self, court_ids: &[Uuid], now: Timestamp) {
        let mut previous_courts = std::mem::take(&mut self.courts);
        for &id in court_ids {
            let previous = previous_courts.iter_mut().find(|court| court.id == id);
            self.courts.push(Court { id, game: previous.and_then(|court| court.game.take()) });
        }
        for game in previous_courts.into_iter().rev().filter_map(|court| court.game) {
            self.cancel_game(game, now);
        }
    }

    /// Marks every entry done and returns the games that were in progress.
    pub(super) fn end_session(&mut self, now: Timestamp) -> Vec<FinishedGame> {
        let mut records = Vec::new();
        for court in &mut self.courts {
            let Some(mut game) = court.game.take() else { continue };
            if now.duration_since(game.started_at) >= MIN_FINAL_GAME_DURATION {
                records.push(record_game(court.id, &mut game, now));
            }
            self.departed.append(&mut game.entries);
        }
        self.clear_deck();
        self.departed.append(&mut self.stack);
        self.phase = Phase::Ended;
        records
    }

    pub(super) fn release_leaving_players(&mut self, entries: &mut Vec<Entry>, now: Timestamp) {
        let players = extract_players(entries, |player| player.is_leaving);
        self.add_departed(players, now);
    }

    pub(super) fn find_court_index(&self, court_id: Uuid) -> Result<usize, QueueError> {
        let index = self.courts.iter().position(|court| court.id == court_id);
        index.ok_or(QueueError::UnknownCourt(court_id))
    }
}

fn record_game(court_id: Uuid, game: &mut Game, now: Timestamp) -> FinishedGame {
    let mut player_ids = Vec::new();
    for player in game.entries.iter_mut().flat_map(|entry| &mut entry.players) {
        player.game_count += 1;
        player_ids.push(player.id);
    }
    FinishedGame {
        court_id,
        started_at: game.started_at,
        ended_at: now.max(game.started_at),
        player_ids,
        crew_ids: game.entries.iter().filter_map(|entry| entry.crew_id).collect(),
    }
}
