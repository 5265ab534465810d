//! The notification that each step of a request sends.

use jiff::Timestamp;
use sqlx::PgConnection;

use super::{Party, Request};
use crate::domain::clubs;
use crate::domain::notifications::{
    NewNotification, NotificationKind, Subject, create_notifications,
};
use crate::error::Result;

#[derive(Clone, Copy, Debug)]
pub(super) enum Step {
    Requested,
    Proposed,
    Accepted {
        by: Party,
    },
    Declined {
        by: Party,
    },
    Paid,
    /// Notifies the coach. `cancellations` notifies the player, together with the refund.
    Cancelled,
    Unanswered,
    Unpaid,
    Completed,
}

impl Step {
    fn get_message(self) -> (&'static [Party], &'static str) {
        use Party::{Coach, Player};
        match self {
            Self::Requested => (&[Coach], "New lesson request"),
            Self::Proposed => (&[Player], "Your coach suggested another time"),
            Self::Accepted { by: Coach } => (&[Player], "Lesson accepted. Pay to keep it"),
            Self::Accepted { by: Player } => (&[Coach], "Your suggested time was accepted"),
            Self::Declined { by: Coach } => (&[Player], "Your coach can't take this lesson"),
            Self::Declined { by: Player } => (&[Coach], "Your suggested time was declined"),
            Self::Paid => (&[Coach], "Lesson confirmed"),
            Self::Cancelled => (&[Coach], "Lesson cancelled"),
            Self::Unanswered => (&[Player, Coach], "Lesson request expired"),
            Self::Unpaid => (&[Player, Coach], "Lesson cancelled: it wasn't paid in time"),
            Self::Completed => (&[Player, Coach], "Lesson complete"),
        }
    }
}

pub(super) async fn notify_parties(
    connection: &mut PgConnection,
    request: &Request,
    step: Step,
    now: Timestamp,
) -> Result<()> {
    let club = clubs::get_club(connection, request.club_id).await?;
    let period = request.get_current_period();
    let (minutes, start) =
        (period.duration().as_mins(), club.timezone.format_datetime(period.start));
    let (parties, title) = step.get_message();
    let create_notification = |party: &Party| NewNotification {
        user_id: request.get_user_id(*party),
        kind: NotificationKind::Coaching,
        title: title.to_owned(),
        body: format!("{minutes} minutes at {}, {start}.", club.name),
        subject: Subject::CoachRequest { id: request.id },
        send_email: !matches!(step, Step::Completed | Step::Unanswered),
    };
    create_notifications(
        connection,
        &parties.iter().map(create_notification).collect::<Vec<_>>(),
        now,
    )
    .await
}
