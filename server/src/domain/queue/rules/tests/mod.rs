mod commands;
mod order;
mod properties;
mod undo;

use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::*;
use crate::domain::sessions::Rotation;

fn get_time(minute: i64) -> Timestamp {
    Timestamp::UNIX_EPOCH + SignedDuration::from_mins(minute)
}

fn get_court_id(number: u64) -> Uuid {
    Uuid::from_u64_pair(u64::MAX, number)
}

/// Also the ID of the party's first player.
fn get_party_id(number: u64) -> Uuid {
    Uuid::from_u64_pair(number, 0)
}

fn create_party(number: u64, size: u8) -> Vec<Player> {
    Player::create_party(get_party_id(number), get_party_id(number), size)
}

/// A queue started at minute 0, with parties numbered from 1 in the order of `party_sizes`.
fn start_queue(rotation: Rotation, court_count: u64, party_sizes: &[u8]) -> Queue {
    let court_ids = (1..=court_count).map(get_court_id).collect();
    let parties =
        (1..).zip(party_sizes).map(|(number, &size)| create_party(number, size)).collect();
    let queue = apply_command(&Queue::new(rotation), Command::SetCourts { court_ids });
    apply_command(&queue, Command::Start { parties })
}

fn apply_command(queue: &Queue, command: Command) -> Queue {
    queue.apply(command, get_time(0)).unwrap()
}

fn create_advance(queue: &Queue, court_number: u64) -> Command {
    Command::Advance { court_id: get_court_id(court_number), expected_version: queue.version }
}

fn advance_court(queue: &Queue, court_number: u64, minute: i64) -> Queue {
    queue.apply(create_advance(queue, court_number), get_time(minute)).unwrap()
}

fn check_in_party(queue: &Queue, party_number: u64, size: u8) -> Queue {
    apply_command(queue, Command::CheckIn { party: create_party(party_number, size) })
}

fn check_out_party(queue: &Queue, party_number: u64) -> Queue {
    apply_command(queue, Command::Leave { party_id: get_party_id(party_number) })
}

/// The party number of each entry's first player.
fn list_party_numbers<'a>(entries: impl IntoIterator<Item = &'a Entry>) -> Vec<u64> {
    entries.into_iter().map(|entry| entry.players[0].party_id.as_u64_pair().0).collect()
}

fn list_stack(queue: &Queue) -> Vec<u64> {
    list_party_numbers(&queue.lineup.stack)
}

fn list_deck(queue: &Queue) -> Vec<u64> {
    list_party_numbers(queue.lineup.stack.iter().filter(|entry| entry.is_on_deck))
}

fn list_court(queue: &Queue, court_number: usize) -> Vec<u64> {
    list_party_numbers(queue.lineup.courts[court_number - 1].iter_entries())
}

fn get_entry_id(queue: &Queue, party_number: u64) -> Uuid {
    let mut entries = queue.lineup.iter_active_entries();
    entries.find(|entry| entry.has_player(get_party_id(party_number))).unwrap().id
}
