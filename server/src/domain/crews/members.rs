use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::access::{LockedCrew, lock_crew, lock_crew_by_code};
use super::invite_codes;
use super::messages::{MemberChange, notify_member};
use crate::domain::rate_limits::RateLimit;
use crate::domain::users;
use crate::error::{Error, ErrorCode, Result};

const MAX_MEMBERS: usize = 100;
const WRONG_INVITE_CODES: RateLimit =
    RateLimit::new("wrong_invite_codes", 10, SignedDuration::from_hours(1));

/// Returns the crew's ID, also to a user who is already a member.
///
/// Runs its own transaction, so that a wrong code still counts towards the rate limit.
pub async fn join_crew(
    connection: &mut PgConnection,
    input_code: &str,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Uuid> {
    WRONG_INVITE_CODES.record_attempt(connection, &user_id.to_string(), now).await?;
    let mut transaction = connection.begin().await?;
    users::lock_user(&mut transaction, user_id).await?;
    let crew = lock_crew_by_code(&mut transaction, input_code).await?.ok_or_else(|| {
        Error::new(ErrorCode::InviteCodeNotFound, "no crew has this inviteCode")
            .with_field("inviteCode")
    })?;
    if !crew.member_ids.contains(&user_id) {
        insert_member(&mut transaction, &crew, user_id, now).await?;
    }
    WRONG_INVITE_CODES.revert_attempt(&mut transaction, &user_id.to_string()).await?;
    transaction.commit().await?;
    Ok(crew.id)
}

async fn insert_member(
    connection: &mut PgConnection,
    crew: &LockedCrew,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    if crew.member_ids.len() >= MAX_MEMBERS {
        let message = format!("crew {} already has {MAX_MEMBERS} members", crew.id);
        return Err(Error::new(ErrorCode::CrewFull, message).with_detail("max", MAX_MEMBERS));
    }
    sqlx::query!(
        "INSERT INTO crew_members (crew_id, user_id, joined_at) VALUES ($1, $2, $3)",
        crew.id,
        user_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    notify_member(connection, crew, crew.owner_id, MemberChange::PlayerJoined, now).await
}

/// An owner passes the crew to its longest-standing member.
pub async fn leave_crew(
    connection: &mut PgConnection,
    crew_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let crew = lock_crew(connection, crew_id, user_id).await?;
    delete_member(connection, crew_id, user_id).await?;
    if crew.owner_id == user_id
        && let Some(&successor_id) = crew.member_ids.iter().find(|id| **id != user_id)
    {
        sqlx::query!("UPDATE crews SET owner_id = $2 WHERE id = $1", crew_id, successor_id)
            .execute(&mut *connection)
            .await?;
        notify_member(connection, &crew, successor_id, MemberChange::BecameOwner, now).await?;
    }
    Ok(())
}

pub async fn leave_all_crews(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let crew_ids = sqlx::query_scalar!(
        "SELECT crew_id FROM crew_members WHERE user_id = $1 ORDER BY crew_id",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    for crew_id in crew_ids {
        leave_crew(connection, crew_id, user_id, now).await?;
    }
    Ok(())
}

/// Also replaces the invite code, with which the member could otherwise rejoin.
pub async fn remove_member(
    connection: &mut PgConnection,
    crew_id: Uuid,
    caller_id: Uuid,
    member_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let crew = lock_crew(connection, crew_id, caller_id).await?;
    crew.require_owner(caller_id)?;
    if member_id == caller_id {
        return Err(Error::invalid_value("userId", "must not be the owner, who can leave instead"));
    }
    if crew.member_ids.contains(&member_id) {
        delete_member(connection, crew_id, member_id).await?;
        invite_codes::replace_code(connection, crew_id).await?;
        notify_member(connection, &crew, member_id, MemberChange::Removed, now).await?;
    }
    Ok(())
}

async fn delete_member(connection: &mut PgConnection, crew_id: Uuid, user_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM crew_members WHERE crew_id = $1 AND user_id = $2", crew_id, user_id)
        .execute(connection)
        .await?;
    Ok(())
}
