use super::model::Entry;
use crate::domain::sessions::Rotation;

/// Returns the entries of a finished game to the back of the stack.
///
/// Under `Interleaved`, the one with the fewest games goes ahead of the last waiting entry, unless
/// that entry is on deck. This shifts the boundary between groups, so the foursomes change.
pub(super) fn rejoin_stack(stack: &mut Vec<Entry>, mut finished: Vec<Entry>, rotation: Rotation) {
    if rotation == Rotation::Interleaved
        && let Some(last_index) = stack.iter().rposition(|entry| !entry.is_on_break)
        && !stack[last_index].is_on_deck
        && let Some(moved_index) = find_entry_with_fewest_games(&finished)
    {
        stack.insert(last_index, finished.remove(moved_index));
    }
    stack.append(&mut finished);
}

/// Ties go to the smallest entry, then the last: in simulation that mixes the foursomes most.
fn find_entry_with_fewest_games(entries: &[Entry]) -> Option<usize> {
    (0..entries.len()).rev().filter(|&index| !entries[index].is_on_break).min_by_key(|&index| {
        let players = &entries[index].players;
        (players.iter().map(|player| player.game_count).min(), players.len())
    })
}
