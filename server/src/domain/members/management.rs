//! Staff actions on one member. Each requires `ClubLock::Exclusive` and notifies the member.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::get_member;
use crate::domain::clubs::{self, Club, Feature, MembershipRole};
use crate::domain::notifications::{self, NewNotification, NotificationKind, Subject};
use crate::domain::rewards::{self, NewLedgerEntry, RewardReason};
use crate::error::{Error, ErrorCode, Result};

pub async fn set_role(
    connection: &mut PgConnection,
    club: &Club,
    user_id: Uuid,
    role: MembershipRole,
    now: Timestamp,
) -> Result<()> {
    let member = get_member(connection, club, user_id).await?;
    if member.role == role {
        return Ok(());
    }
    if member.suspended || !member.active {
        let message = format!("user {user_id} is suspended or has left, so cannot be staff");
        return Err(Error::new(ErrorCode::InvalidState, message).with_field("role"));
    }
    clubs::require_other_staff(connection, club.id, user_id).await?;
    sqlx::query!(
        "UPDATE memberships SET role = $3 WHERE club_id = $1 AND user_id = $2",
        club.id,
        user_id,
        role as MembershipRole,
    )
    .execute(&mut *connection)
    .await?;
    let (title, body) = match role {
        MembershipRole::Staff => {
            ("You're on the staff", "You can now run it from the Console tab.")
        }
        MembershipRole::Member => ("You're no longer on the staff", "You're still a member."),
    };
    let notification =
        create_notification(club, user_id, format!("{title} at {}", club.name), body);
    notifications::create_notifications(connection, &[notification], now).await
}

/// A suspension refuses new activity. It keeps the member's existing reservations.
pub async fn set_suspended(
    connection: &mut PgConnection,
    club: &Club,
    user_id: Uuid,
    suspended: bool,
    now: Timestamp,
) -> Result<()> {
    let member = get_member(connection, club, user_id).await?;
    if member.suspended == suspended {
        return Ok(());
    }
    if member.role == MembershipRole::Staff {
        let message = format!("user {user_id} is staff, so cannot be suspended");
        return Err(Error::new(ErrorCode::InvalidState, message).with_field("suspended"));
    }
    sqlx::query!(
        "UPDATE memberships SET suspended = $3 WHERE club_id = $1 AND user_id = $2",
        club.id,
        user_id,
        suspended,
    )
    .execute(&mut *connection)
    .await?;
    let (title, body) = if suspended {
        ("Membership suspended", "You can't make new bookings. Please talk to the front desk.")
    } else {
        ("Membership restored", "You can book and join open play again.")
    };
    let notification =
        create_notification(club, user_id, format!("{title} at {}", club.name), body);
    notifications::create_notifications(connection, &[notification], now).await
}

#[derive(Clone, Debug)]
pub struct PointAdjustment {
    /// The ledger entry's ID. Repeating it has no second effect.
    pub id: Uuid,
    pub user_id: Uuid,
    pub actor_id: Uuid,
    pub points: i64,
    pub reason: String,
}

pub async fn adjust_points(
    connection: &mut PgConnection,
    club: &Club,
    adjustment: PointAdjustment,
    now: Timestamp,
) -> Result<()> {
    club.require_feature(Feature::Rewards)?;
    let user_id = get_member(connection, club, adjustment.user_id).await?.user_id;
    let entry = NewLedgerEntry {
        id: adjustment.id,
        club_id: club.id,
        user_id,
        points: adjustment.points,
        reason: RewardReason::Adjusted,
        payment_id: None,
        note: Some(adjustment.reason),
        actor_id: Some(adjustment.actor_id),
    };
    if !rewards::add_ledger_entry(connection, &entry, now).await? {
        return Ok(());
    }
    let verb = if entry.points > 0 { "added" } else { "removed" };
    let title = format!("{} {verb}", rewards::format_points(entry.points));
    let body = format!("{} adjusted your balance. Your points history has the reason.", club.name);
    let notification = NewNotification {
        kind: NotificationKind::Rewards,
        ..create_notification(club, user_id, title, &body)
    };
    notifications::create_notifications(connection, &[notification], now).await
}

fn create_notification(club: &Club, user_id: Uuid, title: String, body: &str) -> NewNotification {
    NewNotification {
        user_id,
        kind: NotificationKind::Club,
        title,
        body: body.to_owned(),
        subject: Subject::Club { id: club.id },
        send_email: false,
    }
}
