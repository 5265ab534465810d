//! The notification for each player whose status a command changed.

use std::collections::BTreeMap;

use uuid::Uuid;

use super::rows::{EntryState, to_entry_rows};
use super::session_queue::SessionQueue;
use crate::domain::notifications::{NewNotification, NotificationKind, Subject};
use crate::domain::sessions::SessionStatus;

/// A change of position alone is not a change of status.
#[derive(Clone, Copy, Debug, PartialEq)]
enum Status {
    Absent,
    Waiting { crew_id: Option<Uuid> },
    OnBreak,
    OnDeck,
    OnCourt { court_id: Uuid },
}

#[derive(Clone, Copy)]
struct PlayerState {
    status: Status,
    position: usize,
    game_count: i32,
}

const ABSENT_STATE: PlayerState =
    PlayerState { status: Status::Absent, position: 0, game_count: 0 };

fn list_player_states(state: &SessionQueue) -> BTreeMap<Uuid, PlayerState> {
    let mut player_states = BTreeMap::new();
    for row in to_entry_rows(&state.queue.lineup) {
        let status = match (row.state, row.court_id) {
            (_, Some(court_id)) => Status::OnCourt { court_id },
            (EntryState::Done, _) => Status::Absent,
            (EntryState::OnDeck, _) => Status::OnDeck,
            _ if row.is_on_break => Status::OnBreak,
            _ => Status::Waiting { crew_id: row.crew_id },
        };
        for player in &row.players {
            // Active rows come first, and take precedence over the done row of an entry that the user cancelled.
            if let Some(user_id) = player.user_id {
                player_states.entry(user_id).or_insert(PlayerState {
                    status,
                    position: row.position,
                    game_count: player.game_count,
                });
            }
        }
    }
    player_states
}

fn describe_change(
    state: &SessionQueue,
    before: PlayerState,
    after: PlayerState,
) -> (String, String) {
    let position = format!("number {} in the stack", after.position);
    let (title, body) = match (before.status, after.status) {
        (_, Status::OnCourt { court_id }) => {
            let court = state.get_court_label(court_id);
            return (format!("You're on {court}"), format!("It's your turn. Head to {court}."));
        }
        (_, Status::OnDeck) => {
            ("You're on deck", "You're up next. Be ready for the next free court.".to_owned())
        }
        (_, Status::OnBreak) => {
            ("You're on a break", "Your spot is saved until you end your break.".to_owned())
        }
        (_, Status::Absent) if state.is_closed() => {
            ("That's a wrap", format!("{} has ended. Thanks for playing.", state.session.title))
        }
        (_, Status::Absent) => (
            "You're out of the queue",
            format!("You're no longer in line at {}.", state.session.title),
        ),
        (Status::Absent, _) => ("You're checked in", format!("You're checked in and {position}.")),
        (Status::OnBreak, _) => ("Welcome back", format!("Your break is over. You're {position}.")),
        (Status::Waiting { .. }, Status::Waiting { crew_id: Some(_) }) => {
            ("Queued with your crew", format!("You and your crew are {position}."))
        }
        _ if after.game_count > before.game_count => {
            ("Good game", format!("You're back in line, {position}."))
        }
        _ => ("The order changed", format!("You're now {position}.")),
    };
    (title.to_owned(), body)
}

pub(super) fn list_notifications(
    before: &SessionQueue,
    after: &SessionQueue,
) -> Vec<NewNotification> {
    // The cancellation of a session has its own notification.
    if after.status == SessionStatus::Cancelled {
        return Vec::new();
    }
    let previous_states = list_player_states(before);
    let mut player_states = list_player_states(after);
    for &user_id in previous_states.keys() {
        player_states.entry(user_id).or_insert(ABSENT_STATE);
    }
    let to_notification = |(user_id, current): (Uuid, PlayerState)| {
        let previous = previous_states.get(&user_id).copied().unwrap_or(ABSENT_STATE);
        let is_changed =
            previous.status != current.status || previous.game_count < current.game_count;
        is_changed.then(|| {
            let (title, body) = describe_change(after, previous, current);
            let subject = Subject::Queue { id: after.session.id };
            NewNotification {
                user_id,
                kind: NotificationKind::Queue,
                title,
                body,
                subject,
                send_email: false,
            }
        })
    };
    player_states.into_iter().filter_map(to_notification).collect()
}
