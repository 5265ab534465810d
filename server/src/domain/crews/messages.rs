use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::MatchResult;
use super::access::{LockedCrew, lock_crew};
use crate::domain::notifications::{self, NewNotification, NotificationKind, Subject};
use crate::error::Result;

pub(super) enum MemberChange {
    PlayerJoined,
    BecameOwner,
    Removed,
}

#[derive(Clone, Copy)]
pub enum ResultChange {
    Recorded,
    Corrected,
}

pub(super) async fn notify_member(
    connection: &mut PgConnection,
    crew: &LockedCrew,
    user_id: Uuid,
    change: MemberChange,
    now: Timestamp,
) -> Result<()> {
    let name = &crew.name;
    let (title, body) = match change {
        MemberChange::PlayerJoined => ("New crew member", format!("A player joined {name}.")),
        MemberChange::BecameOwner => {
            ("You're the crew owner", format!("The owner of {name} left and passed it to you."))
        }
        MemberChange::Removed => ("Removed from a crew", format!("You're no longer in {name}.")),
    };
    let notification = create_notification(crew.id, user_id, title, body);
    notifications::create_notifications(connection, &[notification], now).await
}

/// Notifies each player of the match who is still a member, except `author_id`.
pub async fn notify_players(
    connection: &mut PgConnection,
    result: &MatchResult,
    change: ResultChange,
    author_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let crew = lock_crew(connection, result.crew_id, author_id).await?;
    let title = match change {
        ResultChange::Recorded => "Match recorded",
        ResultChange::Corrected => "Match corrected",
    };
    let mut messages = Vec::new();
    for side in result.details.list_sides() {
        let outcome = if side.is_winner() { "won" } else { "lost" };
        let body =
            format!("You {outcome} {}–{} in {}.", side.score, side.opponent_score, crew.name);
        let recipient_ids =
            side.player_ids.iter().filter(|id| **id != author_id && crew.member_ids.contains(id));
        messages
            .extend(recipient_ids.map(|id| create_notification(crew.id, *id, title, body.clone())));
    }
    notifications::create_notifications(connection, &messages, now).await
}

fn create_notification(crew_id: Uuid, user_id: Uuid, title: &str, body: String) -> NewNotification {
    NewNotification {
        user_id,
        kind: NotificationKind::Crew,
        title: title.to_owned(),
        body,
        subject: Subject::Crew { id: crew_id },
        send_email: false,
    }
}
