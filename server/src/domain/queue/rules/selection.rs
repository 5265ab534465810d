use super::model::{Entry, GROUP_SIZE};

/// Returns the stack indexes of the next four players, or `None` if no set of entries makes four.
///
/// The result is the head entry plus the earliest entries that complete it or, if the head cannot
/// be completed, the earliest set that can. Entries on a break are ignored. Entries already on deck
/// are considered first, so a later arrival never displaces them.
pub(super) fn select_next_group(stack: &[Entry]) -> Option<Vec<usize>> {
    select_earliest_set(stack, &list_candidates(stack), GROUP_SIZE)
}

/// Returns the stack indexes of the largest group of at most four that includes `entry_index`.
pub(super) fn select_largest_group(stack: &[Entry], entry_index: usize) -> Vec<usize> {
    let mut candidates = list_candidates(stack);
    candidates.retain(|&index| index != entry_index);
    let vacancy_count = GROUP_SIZE - stack[entry_index].players.len();
    let mut group = (1..=vacancy_count)
        .rev()
        .find_map(|player_count| select_earliest_set(stack, &candidates, player_count))
        .unwrap_or_default();
    group.push(entry_index);
    group.sort_unstable();
    group
}

fn list_candidates(stack: &[Entry]) -> Vec<usize> {
    let mut candidates: Vec<usize> =
        (0..stack.len()).filter(|&index| !stack[index].is_on_break).collect();
    candidates.sort_by_key(|&index| !stack[index].is_on_deck);
    candidates
}

/// Subset sum in linear time: takes each candidate whose remainder the later candidates can fill.
fn select_earliest_set(
    stack: &[Entry],
    candidates: &[usize],
    player_count: usize,
) -> Option<Vec<usize>> {
    // `reachable[offset][total]`: some subset of `candidates[offset..]` has exactly `total` players.
    let mut reachable = vec![[false; GROUP_SIZE + 1]; candidates.len() + 1];
    reachable[candidates.len()][0] = true;
    for (offset, &index) in candidates.iter().enumerate().rev() {
        let size = stack[index].players.len();
        let later = reachable[offset + 1];
        reachable[offset] =
            std::array::from_fn(|total| later[total] || (total >= size && later[total - size]));
    }
    if !reachable[0][player_count] {
        return None;
    }

    let mut remaining_count = player_count;
    let mut group = Vec::new();
    for (offset, &index) in candidates.iter().enumerate() {
        let size = stack[index].players.len();
        if size <= remaining_count && reachable[offset + 1][remaining_count - size] {
            group.push(index);
            remaining_count -= size;
        }
    }
    group.sort_unstable();
    Some(group)
}
