use super::*;

#[test]
fn start_fills_courts_in_position_order_and_marks_the_next_four() {
    let queue = start_queue(Rotation::Fifo, 2, &[1; 13]);

    assert_eq!(list_court(&queue, 1), [1, 2, 3, 4]);
    assert_eq!(list_court(&queue, 2), [5, 6, 7, 8]);
    assert_eq!(list_deck(&queue), [9, 10, 11, 12]);
}

#[test]
fn head_is_completed_by_the_earliest_entries_that_make_four() {
    let queue = start_queue(Rotation::Fifo, 1, &[2, 1, 3, 2]);

    assert_eq!(list_court(&queue, 1), [1, 4]);
    assert_eq!(list_stack(&queue), [2, 3]);
}

#[test]
fn head_that_cannot_be_completed_keeps_its_position() {
    let queue = start_queue(Rotation::Fifo, 1, &[3, 2, 2]);

    assert_eq!(list_court(&queue, 1), [2, 3]);
    assert_eq!(list_stack(&queue), [1]);
}

#[test]
fn later_arrival_does_not_change_the_deck() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 3, 2, 2]);

    assert_eq!(list_deck(&check_in_party(&queue, 5, 1)), [3, 4]);
}

#[test]
fn fifo_returns_finished_entries_to_the_back() {
    let queue = advance_court(&start_queue(Rotation::Fifo, 1, &[1; 9]), 1, 15);

    assert_eq!(list_court(&queue, 1), [5, 6, 7, 8]);
    assert_eq!(list_stack(&queue), [9, 1, 2, 3, 4]);
}

#[test]
fn interleaved_moves_the_entry_with_fewest_games_ahead_of_the_last() {
    let mut queue = start_queue(Rotation::Interleaved, 1, &[1; 9]);
    for entry in &mut queue.lineup.courts[0].game.as_mut().unwrap().entries[2..] {
        entry.players[0].game_count = 1;
    }

    assert_eq!(list_stack(&advance_court(&queue, 1, 15)), [2, 9, 1, 3, 4]);
}

#[test]
fn interleaved_does_not_pass_an_entry_on_deck() {
    let queue = advance_court(&start_queue(Rotation::Interleaved, 1, &[1; 8]), 1, 15);

    assert_eq!(list_court(&queue, 1), [5, 6, 7, 8]);
    assert_eq!(list_stack(&queue), [1, 2, 3, 4]);
}

#[test]
fn estimate_uses_15_minutes_until_three_games_end() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 4, 4]);

    let estimated_starts = estimate_turns(&queue, get_time(5));

    assert_eq!(estimated_starts[&get_entry_id(&queue, 2)], get_time(15));
    assert_eq!(estimated_starts[&get_entry_id(&queue, 3)], get_time(30));
}

#[test]
fn estimate_uses_the_median_duration_after_three_games() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 4]);
    let queue =
        [8, 18, 48].into_iter().fold(queue, |queue, minute| advance_court(&queue, 1, minute));

    assert_eq!(estimate_turns(&queue, get_time(48))[&get_entry_id(&queue, 1)], get_time(58));
}

#[test]
fn estimate_is_never_in_the_past() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 4]);

    assert_eq!(estimate_turns(&queue, get_time(40))[&get_entry_id(&queue, 2)], get_time(40));
}

#[test]
fn entry_that_is_never_selected_has_no_estimate() {
    let queue = start_queue(Rotation::Fifo, 1, &[4, 3, 4]);

    assert_eq!(estimate_turns(&queue, get_time(0)).get(&get_entry_id(&queue, 2)), None);
}

#[test]
fn alert_reports_a_free_court_without_a_set_of_four() {
    let queue = start_queue(Rotation::Fifo, 1, &[3, 2]);
    let entry_id = get_entry_id(&queue, 1);

    let expected = Alert {
        reason: AlertReason::CourtIdle,
        entry_id,
        short_handed_player_count: Some(3),
        split_entry_id: Some(entry_id),
    };
    assert_eq!(find_alert(&queue.lineup), Some(expected));
}

#[test]
fn alert_reports_an_entry_after_its_second_skip() {
    let skipped_once = start_queue(Rotation::Fifo, 1, &[3, 4, 4]);
    let skipped_twice = advance_court(&skipped_once, 1, 15);

    assert_eq!(find_alert(&skipped_once.lineup), None);
    assert_eq!(find_alert(&skipped_twice.lineup).unwrap().reason, AlertReason::EntrySkipped);
}

#[test]
fn alert_offers_the_split_that_completes_the_skipped_entry() {
    let queue = advance_court(&start_queue(Rotation::Fifo, 1, &[3, 4, 4]), 1, 15);

    assert_eq!(find_alert(&queue.lineup).unwrap().split_entry_id, Some(get_entry_id(&queue, 2)));
}
