//! Arrivals, departures, breaks and crews. These commands name players, never entries, because
//! undo replays them on a lineup whose entry IDs may differ.

use jiff::Timestamp;
use uuid::Uuid;

use super::error::QueueError;
use super::model::{Entry, GROUP_SIZE, Lineup, Player, count_players, extract_players};

impl Lineup {
    /// Adds the absent players of a party at the back, as one entry. Those who were about to leave stay.
    pub(super) fn check_in_party(&mut self, party: &[Player], now: Timestamp) {
        let mut arrivals = party.to_vec();
        for player in self.iter_active_entries_mut().flat_map(|entry| &mut entry.players) {
            if party.iter().any(|member| member.id == player.id) {
                player.is_leaving = false;
                arrivals.retain(|arrival| arrival.id != player.id);
            }
        }
        for arrival in &mut arrivals {
            let returning = extract_players(&mut self.departed, |player| player.id == arrival.id);
            arrival.game_count = returning.first().map_or(0, |player| player.game_count);
        }
        if !arrivals.is_empty() {
            self.stack.push(Entry::new(arrivals, now));
        }
    }

    /// A party in the stack leaves at once; one on court leaves when its game ends.
    pub(super) fn check_out_party(&mut self, party_id: Uuid, now: Timestamp) {
        let players = extract_players(&mut self.stack, |player| player.party_id == party_id);
        self.add_departed(players, now);
        for player in self.iter_active_entries_mut().flat_map(|entry| &mut entry.players) {
            player.is_leaving |= player.party_id == party_id;
        }
    }

    pub(super) fn add_departed(&mut self, mut players: Vec<Player>, now: Timestamp) {
        for player in &mut players {
            player.is_leaving = false;
        }
        if !players.is_empty() {
            self.departed.push(Entry::new(players, now));
        }
    }

    pub(super) fn set_break(
        &mut self,
        player_id: Uuid,
        is_on_break: bool,
    ) -> Result<(), QueueError> {
        let entry = self.iter_active_entries_mut().find(|entry| entry.has_player(player_id));
        entry.ok_or(QueueError::NotInQueue(player_id))?.is_on_break = is_on_break;
        Ok(())
    }

    /// Merges the entries of `player_ids` into one, at the latest of their positions.
    pub(super) fn combine_entries(
        &mut self,
        crew_id: Uuid,
        player_ids: &[Uuid],
    ) -> Result<(), QueueError> {
        let mut indexes = player_ids
            .iter()
            .map(|&id| self.find_waiting_player(id))
            .collect::<Result<Vec<_>, _>>()?;
        indexes.sort_unstable();
        indexes.dedup();
        let [_, .., last_index] = indexes[..] else { return Ok(()) };
        let entries: Vec<&Entry> = indexes.iter().map(|&index| &self.stack[index]).collect();
        let player_count = count_players(entries.iter().copied());
        if player_count > GROUP_SIZE {
            return Err(QueueError::InvalidGroupSize(player_count));
        }

        let players = entries.iter().flat_map(|entry| entry.players.clone()).collect();
        self.stack[last_index] = Entry {
            crew_id: Some(crew_id),
            is_on_deck: entries.iter().all(|entry| entry.is_on_deck),
            is_on_break: entries.iter().any(|entry| entry.is_on_break),
            ..Entry::new(players, self.stack[last_index].waiting_since)
        };
        for &index in indexes.iter().rev().skip(1) {
            self.stack.remove(index);
        }
        Ok(())
    }

    /// Dissolves the player's crew entry into its parties, which keep the crew's position.
    pub(super) fn separate_entry(&mut self, player_id: Uuid) -> Result<(), QueueError> {
        let index = self.find_waiting_player(player_id)?;
        let entry = &self.stack[index];
        if entry.crew_id.is_some() {
            let parties = entry.players.chunk_by(|left, right| left.party_id == right.party_id);
            let entries: Vec<Entry> =
                parties.map(|party| entry.create_subentry(party.to_vec())).collect();
            self.stack.splice(index..=index, entries);
        }
        Ok(())
    }

    /// Returns the stack index of the player's entry.
    pub(super) fn find_waiting_player(&self, player_id: Uuid) -> Result<usize, QueueError> {
        let index = self.stack.iter().position(|entry| entry.has_player(player_id));
        index.ok_or(QueueError::NotWaiting(player_id))
    }
}
