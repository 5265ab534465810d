use std::collections::HashSet;

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const PARTY_COUNT: u64 = 20;

/// A command kind and two numbers, which `create_command` resolves against the current queue.
type Step = (u8, u64, u64);

/// One accepted command with the queue before and after it.
#[derive(Debug)]
struct Transition {
    before: Queue,
    command: Command,
    after: Queue,
}

fn create_command(queue: &Queue, party_sizes: &[u8], (kind, first, second): Step) -> Command {
    let party_number = first % PARTY_COUNT + 1;
    let player_id = get_party_id(party_number);
    let other_id = get_party_id(second % PARTY_COUNT + 1);
    let court_id = get_court_id(second % 3 + 1);
    let stack = &queue.lineup.stack;
    let select_entry = |seed: u64| {
        stack.get(seed as usize % stack.len().max(1)).map_or(Uuid::nil(), |entry| entry.id)
    };
    let entry_id = select_entry(first);
    let expected_version = queue.version;
    match kind {
        0..=1 => Command::CheckIn {
            party: create_party(party_number, party_sizes[party_number as usize - 1]),
        },
        2 => Command::Leave { party_id: player_id },
        3 => Command::SetBreak { player_id, is_on_break: second % 2 == 0 },
        4 => Command::Combine { crew_id: Uuid::max(), player_ids: vec![player_id, other_id] },
        5 => Command::Separate { player_id },
        6 => Command::SetCourts { court_ids: (first % 3 + 1..=3).map(get_court_id).collect() },
        7 => Command::AssignCourt {
            court_id,
            entry_ids: vec![entry_id, select_entry(second)],
            expected_version,
        },
        8 => Command::CallShortHanded { entry_id },
        9 => Command::Reorder { entry_id, position: second as usize % 12 + 1 },
        10 => Command::Substitute {
            court_id,
            outgoing_id: (first % 4 > 0).then_some(other_id),
            incoming_id: player_id,
        },
        11 => Command::Remove { player_ids: vec![player_id] },
        12 => Command::Split { entry_id },
        13 => Command::Undo { expected_version },
        _ => Command::Advance { court_id, expected_version },
    }
}

fn generate_transitions() -> impl Strategy<Value = Vec<Transition>> {
    let party_sizes =
        prop::collection::vec(prop_oneof![3 => Just(1u8), 2 => 2..=4u8], PARTY_COUNT as usize);
    let steps = prop::collection::vec((0..18u8, 0..600u64, 0..600u64), 1..60);
    let rotation = prop_oneof![Just(Rotation::Fifo), Just(Rotation::Interleaved)];
    (rotation, party_sizes, 0..=PARTY_COUNT as usize, steps).prop_map(
        |(rotation, party_sizes, initial_count, steps)| {
            let mut queue = start_queue(rotation, 3, &party_sizes[..initial_count]);
            queue.undo_record = None;
            let mut transitions = Vec::new();
            for (minute, step) in (1..).zip(steps) {
                let command = create_command(&queue, &party_sizes, step);
                if let Ok(after) = queue.apply(command.clone(), get_time(minute)) {
                    let before = std::mem::replace(&mut queue, after.clone());
                    transitions.push(Transition { before, command, after });
                }
            }
            transitions
        },
    )
}

fn list_all_player_ids(lineup: &Lineup) -> Vec<Uuid> {
    lineup.iter_all_players().map(|player| player.id).collect()
}

/// Exhaustive search, independent of `select_next_group`.
fn has_subset_with_sum(sizes: &[usize], total: usize) -> bool {
    total == 0
        || (0..sizes.len()).any(|index| {
            sizes[index] <= total && has_subset_with_sum(&sizes[index + 1..], total - sizes[index])
        })
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(3), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn no_player_is_in_two_positions(transitions in generate_transitions()) {
        for Transition { after, .. } in transitions {
            let player_ids = list_all_player_ids(&after.lineup);
            prop_assert_eq!(player_ids.iter().collect::<HashSet<_>>().len(), player_ids.len());
        }
    }

    #[test]
    fn no_player_is_lost(transitions in generate_transitions()) {
        for Transition { before, after, .. } in transitions {
            let player_ids = list_all_player_ids(&after.lineup);
            prop_assert!(list_all_player_ids(&before.lineup).iter().all(|id| player_ids.contains(id)));
        }
    }

    #[test]
    fn no_court_has_more_than_four(transitions in generate_transitions()) {
        for Transition { after, .. } in transitions {
            prop_assert!(after.lineup.courts.iter().all(|court| court.iter_players().count() <= GROUP_SIZE));
        }
    }

    #[test]
    fn no_entry_is_split_automatically(transitions in generate_transitions()) {
        for Transition { before, command, after } in transitions {
            if matches!(command, Command::Split { .. } | Command::Separate { .. } | Command::Substitute { .. } | Command::Undo { .. }) {
                continue;
            }
            for entry in before.lineup.iter_active_entries() {
                let successors = after.lineup.iter_active_entries()
                    .filter(|other| entry.players.iter().any(|player| other.has_player(player.id)));
                prop_assert!(successors.count() <= 1);
            }
        }
    }

    #[test]
    fn no_court_is_free_while_a_set_of_four_waits(transitions in generate_transitions()) {
        for Transition { after: Queue { lineup, .. }, .. } in transitions {
            let available = lineup.stack.iter().filter(|entry| !entry.is_on_break);
            let sizes: Vec<usize> = available.map(|entry| entry.players.len()).collect();
            prop_assert!(lineup.courts.iter().all(|court| court.game.is_some()) || !has_subset_with_sum(&sizes, GROUP_SIZE));
        }
    }

    #[test]
    fn check_in_keeps_the_deck(transitions in generate_transitions()) {
        for Transition { before, command, after } in transitions {
            if matches!(command, Command::CheckIn { .. }) && !list_deck(&before).is_empty() {
                prop_assert_eq!(list_deck(&before), list_deck(&after));
            }
        }
    }

    #[test]
    fn undo_restores_the_previous_order(transitions in generate_transitions()) {
        for Transition { before, after, .. } in transitions {
            if after.undo_record.as_ref().is_some_and(|record| record.version > before.version) {
                let undone = apply_command(&after, Command::Undo { expected_version: after.version });
                prop_assert_eq!((undone.lineup, undone.finished_games), (before.lineup, before.finished_games));
            }
        }
    }

    #[test]
    fn estimates_cover_the_deck_and_are_not_in_the_past(transitions in generate_transitions()) {
        let now = get_time(60);
        for Transition { after, .. } in transitions {
            let estimated_starts = estimate_turns(&after, now);
            prop_assert!(estimated_starts.values().all(|&start| start >= now));
            prop_assert!(after.lineup.stack.iter().all(|entry| !entry.is_on_deck || estimated_starts.contains_key(&entry.id)));
        }
    }
}
