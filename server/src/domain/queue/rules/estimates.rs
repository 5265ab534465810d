use std::collections::{HashMap, HashSet};

use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::commands::Queue;
use super::model::{FinishedGame, Lineup};

const DEFAULT_GAME_DURATION: SignedDuration = SignedDuration::from_mins(15);
const MIN_SAMPLE_COUNT: usize = 3;

/// The session's median game duration, or 15 minutes until three games have ended.
pub fn calculate_median_duration(games: &[FinishedGame]) -> SignedDuration {
    if games.len() < MIN_SAMPLE_COUNT {
        return DEFAULT_GAME_DURATION;
    }
    let mut durations: Vec<_> =
        games.iter().map(|game| game.ended_at.duration_since(game.started_at)).collect();
    durations.sort_unstable();
    (durations[(durations.len() - 1) / 2] + durations[durations.len() / 2]) / 2
}

/// Returns when each waiting entry, by ID, is expected on court, by replaying the queue with games of
/// the median duration. An entry on a break, or one that the replay never selects, has no estimate.
pub fn estimate_turns(queue: &Queue, now: Timestamp) -> HashMap<Uuid, Timestamp> {
    let game_duration = calculate_median_duration(&queue.finished_games);
    let mut lineup = queue.lineup.clone();
    let mut pending_ids: HashSet<Uuid> =
        lineup.stack.iter().filter(|entry| !entry.is_on_break).map(|entry| entry.id).collect();
    let mut estimated_starts = HashMap::new();

    // Within this many games, every entry has been at the head and every current game has ended.
    for _ in 0..lineup.stack.len() + 2 * lineup.courts.len() {
        let Some((started_at, court_index)) = find_oldest_game(&lineup) else { break };
        let ends_at = started_at.checked_add(game_duration).unwrap_or(Timestamp::MAX).max(now);
        if pending_ids.is_empty()
            || lineup.finish_game(court_index, queue.rotation, ends_at).is_err()
        {
            break;
        }
        lineup.fill_courts(ends_at);
        for entry in lineup.courts.iter().flat_map(|court| court.iter_entries()) {
            if pending_ids.remove(&entry.id) {
                estimated_starts.insert(entry.id, ends_at);
            }
        }
    }
    estimated_starts
}

fn find_oldest_game(lineup: &Lineup) -> Option<(Timestamp, usize)> {
    let courts = lineup.courts.iter().enumerate();
    courts.filter_map(|(index, court)| Some((court.game.as_ref()?.started_at, index))).min()
}
