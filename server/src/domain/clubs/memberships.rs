use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::users::validate_email;
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "membership_role", rename_all = "snake_case")]
pub enum MembershipRole {
    Member,
    Staff,
}

#[derive(Clone, Copy, Debug)]
pub struct Membership {
    pub role: MembershipRole,
    pub suspended: bool,
    /// False after the user has left the club.
    pub active: bool,
}

pub async fn find_membership(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<Option<Membership>> {
    Ok(sqlx::query_as!(
        Membership,
        r#"SELECT role AS "role: MembershipRole", suspended, left_at IS NULL AS "active!"
           FROM memberships WHERE club_id = $1 AND user_id = $2"#,
        club_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?)
}

pub async fn require_staff(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<()> {
    match find_membership(connection, club_id, user_id).await? {
        Some(Membership { role: MembershipRole::Staff, .. }) => Ok(()),
        _ => {
            Err(Error::new(ErrorCode::Forbidden, format!("caller is not staff of club {club_id}")))
        }
    }
}

pub async fn require_not_suspended(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<()> {
    match find_membership(connection, club_id, user_id).await? {
        Some(Membership { suspended: true, .. }) => Err(Error::new(
            ErrorCode::MemberSuspended,
            format!("user {user_id} is suspended at club {club_id}"),
        )),
        _ => Ok(()),
    }
}

pub async fn join_club(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO memberships (club_id, user_id, joined_at) VALUES ($1, $2, $3)
         ON CONFLICT (club_id, user_id) DO UPDATE SET joined_at = $3, left_at = NULL
         WHERE memberships.left_at IS NOT NULL",
        club_id,
        user_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the user's bookings, points and suspension. Requires `ClubLock::Exclusive`.
pub async fn leave_club(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    require_other_staff(connection, club_id, user_id).await?;
    sqlx::query!(
        "UPDATE memberships SET left_at = $3, role = 'member'
         WHERE club_id = $1 AND user_id = $2 AND left_at IS NULL",
        club_id,
        user_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails if `user_id` is the club's only staff member.
pub async fn require_other_staff(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<()> {
    if list_sole_staff_club_ids(connection, user_id).await?.contains(&club_id) {
        let message = format!("user {user_id} is the last staff member of club {club_id}");
        return Err(Error::new(ErrorCode::LastStaffMember, message));
    }
    Ok(())
}

/// Returns the clubs whose only staff member is `user_id`.
pub async fn list_sole_staff_club_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT club_id FROM memberships AS own
         WHERE user_id = $1 AND role = 'staff' AND NOT EXISTS (
             SELECT FROM memberships WHERE club_id = own.club_id AND role = 'staff' AND user_id <> $1
         )",
        user_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Returns the user's current clubs, in joining order.
pub async fn list_member_club_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT club_id FROM memberships WHERE user_id = $1 AND left_at IS NULL
         ORDER BY joined_at, club_id",
        user_id,
    )
    .fetch_all(connection)
    .await?)
}

/// An unknown address and a non-member's get the same error, so it reveals no account.
pub async fn get_member_id_by_email(
    connection: &mut PgConnection,
    club_id: Uuid,
    email: &str,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "SELECT user_id FROM memberships JOIN users ON users.id = user_id
         WHERE club_id = $1 AND email = $2 AND left_at IS NULL",
        club_id,
        validate_email(email)?,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let message = format!("email does not belong to a member of club {club_id}");
        Error::new(ErrorCode::NotFound, message).with_field("email")
    })
}
