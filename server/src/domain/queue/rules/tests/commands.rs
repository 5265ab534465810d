use super::*;

const CREW_ID: Uuid = Uuid::max();

fn create_combine(party_numbers: &[u64]) -> Command {
    Command::Combine {
        crew_id: CREW_ID,
        player_ids: party_numbers.iter().copied().map(get_party_id).collect(),
    }
}

#[test]
fn start_requires_a_court() {
    let result = Queue::new(Rotation::Fifo).apply(Command::Start { parties: vec![] }, get_time(0));

    assert_eq!(result, Err(QueueError::NoCourts));
}

#[test]
fn repeated_advance_is_stale_even_when_the_same_four_play_again() {
    let queue = start_queue(Rotation::Fifo, 1, &[4]);
    let command = create_advance(&queue, 1);

    let result = apply_command(&queue, command.clone()).apply(command, get_time(0));

    assert_eq!(result, Err(QueueError::StaleVersion { expected: 2, actual: 3 }));
}

#[test]
fn advance_accepts_a_version_older_than_a_check_in_and_another_courts_game() {
    let queue = start_queue(Rotation::Fifo, 2, &[4; 4]);
    let command = create_advance(&queue, 1);
    let queue = advance_court(&check_in_party(&queue, 5, 1), 2, 10);

    assert_eq!(list_court(&apply_command(&queue, command), 1), [4]);
}

#[test]
fn repeated_check_in_changes_nothing() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 2]);

    assert_eq!(check_in_party(&queue, 2, 2), queue);
}

#[test]
fn returning_player_keeps_their_game_count() {
    let queue = advance_court(&start_queue(Rotation::Fifo, 1, &[1; 8]), 1, 15);

    let queue = check_in_party(&check_out_party(&queue, 1), 1, 1);

    assert_eq!(list_stack(&queue), [2, 3, 4, 1]);
    assert_eq!(queue.lineup.stack[3].players[0].game_count, 1);
}

#[test]
fn entry_on_a_break_is_skipped_and_keeps_its_position() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 1, 1, 1, 1, 1]);
    let queue =
        apply_command(&queue, Command::SetBreak { player_id: get_party_id(2), is_on_break: true });

    let queue = advance_court(&queue, 1, 15);

    assert_eq!(list_court(&queue, 1), [3, 4, 5, 6]);
    assert_eq!(list_stack(&queue), [2, 1]);
}

#[test]
fn player_who_leaves_on_court_finishes_the_game_and_does_not_rejoin() {
    let queue = check_out_party(&start_queue(Rotation::Fifo, 1, &[1, 3, 4]), 1);

    let queue = advance_court(&queue, 1, 15);

    assert_eq!(queue.finished_games[0].player_ids.len(), 4);
    assert_eq!(list_stack(&queue), [2]);
}

#[test]
fn combine_takes_the_latest_position() {
    let queue =
        apply_command(&start_queue(Rotation::Fifo, 1, &[4, 1, 1, 2, 1]), create_combine(&[2, 4]));

    assert_eq!(list_stack(&queue), [3, 2, 5]);
    assert_eq!(queue.lineup.stack[1].players.len(), 3);
}

#[test]
fn combine_counts_guests_toward_the_limit() {
    let result =
        start_queue(Rotation::Fifo, 1, &[4, 3, 2]).apply(create_combine(&[2, 3]), get_time(0));

    assert_eq!(result, Err(QueueError::InvalidGroupSize(5)));
}

#[test]
fn separate_keeps_guests_with_their_host() {
    let queue = apply_command(&start_queue(Rotation::Fifo, 1, &[4, 2, 1]), create_combine(&[2, 3]));

    let queue = apply_command(&queue, Command::Separate { player_id: get_party_id(3) });

    assert_eq!(
        queue.lineup.stack.iter().map(|entry| entry.players.len()).collect::<Vec<_>>(),
        [2, 1]
    );
}

#[test]
fn assign_court_returns_the_displaced_players_to_the_front() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 4, 4]);
    let entry_ids = vec![get_entry_id(&queue, 3)];

    let queue = apply_command(
        &queue,
        Command::AssignCourt {
            court_id: get_court_id(1),
            entry_ids,
            expected_version: queue.version,
        },
    );

    assert_eq!(list_court(&queue, 1), [3]);
    assert_eq!(list_deck(&queue), [1]);
}

#[test]
fn reorder_to_the_front_puts_the_entry_on_deck() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 2, 2, 2]);

    let queue =
        apply_command(&queue, Command::Reorder { entry_id: get_entry_id(&queue, 4), position: 1 });

    assert_eq!(list_deck(&queue), [4, 2]);
}

#[test]
fn substitute_exchanges_the_two_players() {
    let queue = start_queue(Rotation::Fifo, 1, &[1; 7]);
    let command = Command::Substitute {
        court_id: get_court_id(1),
        outgoing_id: Some(get_party_id(2)),
        incoming_id: get_party_id(6),
    };

    let queue = apply_command(&queue, command);

    assert_eq!(list_court(&queue, 1), [1, 3, 4, 6]);
    assert_eq!(list_stack(&queue), [5, 2, 7]);
}

#[test]
fn short_handed_group_takes_the_next_free_court() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 3, 4]);
    let queue =
        apply_command(&queue, Command::CallShortHanded { entry_id: get_entry_id(&queue, 2) });

    assert_eq!(list_court(&advance_court(&queue, 1, 15), 1), [2]);
}

#[test]
fn split_lets_an_idle_court_start() {
    let queue = start_queue(Rotation::Fifo, 1, &[3, 2]);

    let queue = apply_command(&queue, Command::Split { entry_id: get_entry_id(&queue, 2) });

    assert_eq!(queue.lineup.courts[0].iter_players().count(), 4);
}

#[test]
fn lost_court_returns_its_players_to_the_front() {
    let queue = start_queue(Rotation::Fifo, 2, &[4, 4, 4]);

    let queue = apply_command(&queue, Command::SetCourts { court_ids: vec![get_court_id(2)] });

    assert_eq!(list_stack(&queue), [1, 3]);
    assert_eq!(list_deck(&queue), [1]);
}

#[test]
fn gained_court_is_filled_at_once() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 4]);

    let queue = apply_command(
        &queue,
        Command::SetCourts { court_ids: vec![get_court_id(1), get_court_id(2)] },
    );

    assert_eq!(list_court(&queue, 2), [2]);
}

#[test]
fn end_records_games_in_progress_but_not_one_just_called() {
    let queue = advance_court(&start_queue(Rotation::Fifo, 2, &[4, 4, 4]), 1, 15);

    let queue = queue.apply(Command::End, get_time(16)).unwrap();

    let court_ids: Vec<Uuid> = queue.finished_games.iter().map(|game| game.court_id).collect();
    assert_eq!(court_ids, [get_court_id(1), get_court_id(2)]);
}
