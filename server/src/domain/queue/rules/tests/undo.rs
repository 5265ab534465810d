use super::*;

fn undo_command(queue: &Queue, expected_version: i64) -> Result<Queue, QueueError> {
    queue.apply(Command::Undo { expected_version }, get_time(20))
}

#[test]
fn undo_keeps_a_later_check_in() {
    let advanced = advance_court(&start_queue(Rotation::Fifo, 1, &[4, 4]), 1, 15);

    let queue = undo_command(&check_in_party(&advanced, 3, 1), advanced.version).unwrap();

    assert_eq!(list_court(&queue, 1), [1]);
    assert_eq!(list_stack(&queue), [2, 3]);
}

#[test]
fn undo_keeps_a_later_departure() {
    let advanced = advance_court(&start_queue(Rotation::Fifo, 1, &[4, 4, 1]), 1, 15);

    let queue = undo_command(&check_out_party(&advanced, 2), advanced.version).unwrap();

    assert_eq!(list_stack(&queue), [3]);
}

#[test]
fn undo_is_stale_after_another_staff_command() {
    let first = advance_court(&start_queue(Rotation::Fifo, 2, &[4; 4]), 1, 15);

    let result = undo_command(&advance_court(&first, 2, 16), first.version);

    assert_eq!(result, Err(QueueError::StaleVersion { expected: 3, actual: 4 }));
}

#[test]
fn second_undo_has_nothing_to_undo() {
    let advanced = advance_court(&start_queue(Rotation::Fifo, 1, &[4, 4]), 1, 15);
    let queue = undo_command(&advanced, advanced.version).unwrap();

    assert_eq!(undo_command(&queue, queue.version), Err(QueueError::NothingToUndo));
}
