use uuid::Uuid;

#[derive(Clone, Debug, PartialEq, Eq, thiserror::Error)]
pub enum QueueError {
    #[error("the queue has not started")]
    NotStarted,
    #[error("the session has ended")]
    Ended,
    #[error("the session must have at least 1 court to start")]
    NoCourts,
    #[error("courtId {0} is not a court of this session")]
    UnknownCourt(Uuid),
    #[error("the court has no game in progress")]
    CourtFree,
    #[error("expectedVersion is {expected}, but the target changed at version {actual}")]
    StaleVersion { expected: i64, actual: i64 },
    #[error("{0} is not in the queue")]
    NotInQueue(Uuid),
    #[error("{0} is not waiting in the stack")]
    NotWaiting(Uuid),
    #[error("a group must have between 2 and 4 players, got {0}")]
    InvalidGroupSize(usize),
    #[error("there is no command to undo")]
    NothingToUndo,
}
