use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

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
