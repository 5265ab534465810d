//! The commands with which staff override the automatic order.

use jiff::Timestamp;
use uuid::Uuid;

use super::error::QueueError;
use super::model::{
    Entry, GROUP_SIZE, Lineup, MIN_GAME_SIZE, Phase, Player, count_players, extract_players,
};
use super::selection::select_largest_group;

impl Lineup {
    pub(super) fn start_session(
        &mut self,
        parties: &[Vec<Player>],
        now: Timestamp,
    ) -> Result<(), QueueError> {
        if self.phase == Phase::Live {
            return Ok(());
        }
        if self.courts.is_empty() {
            return Err(QueueError::NoCourts);
        }
        // A party that checked in and then left is not checked in again.
        let departed_ids: Vec<Uuid> = self
            .departed
            .iter()
            .flat_map(|entry| &entry.players)
            .map(|player| player.party_id)
            .collect();
        for party in parties {
            if party.iter().all(|player| !departed_ids.contains(&player.party_id)) {
                self.check_in_party(party, now);
            }
        }
        self.phase = Phase::Live;
        Ok(())
    }

    /// Puts two to four waiting players on a court. Anyone on it returns to the front of the stack.
    pub(super) fn assign_court(
        &mut self,
        court_id: Uuid,
        entry_ids: &[Uuid],
        now: Timestamp,
    ) -> Result<(), QueueError> {
        let court_index = self.find_court_index(court_id)?;
        for &entry_id in entry_ids {
            self.find_waiting_entry(entry_id)?;
        }
        let entries: Vec<Entry> =
            self.stack.extract_if(.., |entry| entry_ids.contains(&entry.id)).collect();
        check_game_size(count_players(&entries))?;
        if let Some(game) = self.courts[court_index].game.take() {
            self.cancel_game(game, now);
        }
        self.start_game(court_index, entries, now);
        Ok(())
    }

    /// Gives the next free court to the entry and whoever fits with it, even if they are not four.
    pub(super) fn call_short_handed(&mut self, entry_id: Uuid) -> Result<(), QueueError> {
        let group = select_largest_group(&self.stack, self.find_waiting_entry(entry_id)?);
        let player_count = count_players(group.iter().map(|&index| &self.stack[index]));
        check_game_size(player_count)?;
        self.clear_deck();
        self.is_deck_short_handed = player_count < GROUP_SIZE;
        for index in group {
            self.stack[index].is_on_deck = true;
            self.stack[index].is_on_break = false;
        }
        Ok(())
    }

    /// Moves an entry to the one-based `position`, or to the back if the stack is shorter.
    pub(super) fn reorder_entry(
        &mut self,
        entry_id: Uuid,
        position: usize,
    ) -> Result<(), QueueError> {
        let index = self.find_waiting_entry(entry_id)?;
        let target_index = position.saturating_sub(1).min(self.stack.len() - 1);
        let last_deck_index = self.stack.iter().rposition(|entry| entry.is_on_deck);
        if index != target_index
            && last_deck_index.is_some_and(|last| index.min(target_index) <= last)
        {
            self.clear_deck();
        }
        let entry = self.stack.remove(index);
        self.stack.insert(target_index, entry);
        Ok(())
    }

    /// Brings a waiting player onto a court. The outgoing player, if any, takes their position.
    pub(super) fn substitute_player(
        &mut self,
        court_id: Uuid,
        outgoing_id: Option<Uuid>,
        incoming_id: Uuid,
        now: Timestamp,
    ) -> Result<(), QueueError> {
        let court_index = self.find_court_index(court_id)?;
        let stack_index = self.find_waiting_player(incoming_id)?;
        let game = self.courts[court_index].game.as_mut().ok_or(QueueError::CourtFree)?;
        let outgoing = extract_players(&mut game.entries, |player| Some(player.id) == outgoing_id);
        if let Some(id) = outgoing_id.filter(|_| outgoing.is_empty()) {
            return Err(QueueError::NotInQueue(id));
        }
        let incoming = extract_players(&mut self.stack, |player| player.id == incoming_id);
        game.entries.push(Entry::new(incoming, now));
        check_game_size(count_players(&game.entries))?;

        let mut returning = vec![Entry::new(outgoing, now)];
        self.release_leaving_players(&mut returning, now);
        self.stack.splice(stack_index..stack_index, returning);
        Ok(())
    }

    /// Takes players out of the queue at once, also from a game in progress.
    pub(super) fn remove_players(&mut self, player_ids: &[Uuid], now: Timestamp) {
        let is_removed = |player: &Player| player_ids.contains(&player.id);
        let mut players = extract_players(&mut self.stack, is_removed);
        for court in &mut self.courts {
            if let Some(game) = &mut court.game {
                players.extend(extract_players(&mut game.entries, is_removed));
            }
            court.game.take_if(|game| game.entries.is_empty());
        }
        self.add_departed(players, now);
    }

    /// Turns a waiting entry into single players, who keep its position.
    pub(super) fn split_entry(&mut self, entry_id: Uuid) -> Result<(), QueueError> {
        let index = self.find_waiting_entry(entry_id)?;
        let entry = &self.stack[index];
        if entry.players.len() > 1 {
            let singles: Vec<Entry> = entry
                .players
                .iter()
                .map(|player| entry.create_subentry(vec![player.clone()]))
                .collect();
            self.stack.splice(index..=index, singles);
        }
        Ok(())
    }

    fn find_waiting_entry(&self, entry_id: Uuid) -> Result<usize, QueueError> {
        let index = self.stack.iter().position(|entry| entry.id == entry_id);
        index.ok_or(QueueError::NotWaiting(entry_id))
    }
}

fn check_game_size(player_count: usize) -> Result<(), QueueError> {
    if (MIN_GAME_SIZE..=GROUP_SIZE).contains(&player_count) {
        Ok(())
    } else {
        Err(QueueError::InvalidGroupSize(player_count))
    }
}
