//! The queue's rules, as functions of the queue and `now`. Nothing here reads a clock or the database.

mod alerts;
mod attendance;
mod commands;
mod courts;
mod error;
mod estimates;
mod model;
mod rotation;
mod selection;
mod staff_commands;
#[cfg(test)]
mod tests;

pub use alerts::{Alert, AlertReason, find_alert};
pub use commands::{Command, Queue, UndoRecord};
pub use error::QueueError;
pub use estimates::{calculate_median_duration, estimate_turns};
pub use model::{Court, Entry, FinishedGame, GROUP_SIZE, Game, Lineup, Phase, Player};
