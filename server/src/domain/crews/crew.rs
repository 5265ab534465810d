use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::standings::{Standing, calculate_standings};
use super::{access, invite_codes, matches};
use crate::domain::users::{self, Player};
use crate::error::Result;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Crew {
    pub id: Uuid,
    pub name: String,
    pub invite_code: String,
    pub owner_id: Uuid,
    /// In joining order.
    pub members: Vec<Player>,
    /// Those who have left and appear in `standings`.
    pub former_members: Vec<Player>,
    /// The number of matches that `standings` covers.
    pub match_count: usize,
    pub standings: Vec<Standing>,
}

/// Creates the crew with `owner_id` as its only member. Does nothing if `crew_id` exists.
pub async fn create_crew(
    connection: &mut PgConnection,
    crew_id: Uuid,
    name: &str,
    owner_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    users::lock_user(connection, owner_id).await?;
    let invite_code = invite_codes::generate_unused_code(connection).await?;
    sqlx::query!(
        "WITH crew AS (
             INSERT INTO crews (id, name, invite_code, owner_id, created_at)
             VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING
             RETURNING id
         )
         INSERT INTO crew_members (crew_id, user_id, joined_at) SELECT id, $4, $5 FROM crew",
        crew_id,
        name,
        invite_code,
        owner_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The standings cover the matches played from `since`, or all of them.
pub async fn get_crew(
    connection: &mut PgConnection,
    crew_id: Uuid,
    viewer_id: Uuid,
    since: Option<Timestamp>,
) -> Result<Crew> {
    let member_ids = access::list_member_ids_as_member(connection, crew_id, viewer_id).await?;
    let crew = sqlx::query!("SELECT name, invite_code, owner_id FROM crews WHERE id = $1", crew_id)
        .fetch_one(&mut *connection)
        .await?;
    let since = since.unwrap_or(Timestamp::UNIX_EPOCH);
    let matches = matches::list_matches_since(connection, crew_id, since).await?;
    let standings = calculate_standings(&member_ids, &matches);

    let user_ids: Vec<Uuid> = standings.iter().map(|standing| standing.user_id).collect();
    let players = users::list_players(connection, &user_ids).await?;
    let (mut members, former_members): (Vec<_>, Vec<_>) =
        players.into_iter().partition(|player| member_ids.contains(&player.id));
    members.sort_by_cached_key(|member| member_ids.iter().position(|id| *id == member.id));
    Ok(Crew {
        id: crew_id,
        name: crew.name,
        invite_code: crew.invite_code,
        owner_id: crew.owner_id,
        members,
        former_members,
        match_count: matches.len(),
        standings,
    })
}

pub async fn rename_crew(
    connection: &mut PgConnection,
    crew_id: Uuid,
    caller_id: Uuid,
    name: &str,
) -> Result<()> {
    access::lock_crew(connection, crew_id, caller_id).await?.require_owner(caller_id)?;
    sqlx::query!("UPDATE crews SET name = $2 WHERE id = $1", crew_id, name)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn replace_invite_code(
    connection: &mut PgConnection,
    crew_id: Uuid,
    caller_id: Uuid,
) -> Result<()> {
    access::lock_crew(connection, crew_id, caller_id).await?.require_owner(caller_id)?;
    invite_codes::replace_code(connection, crew_id).await
}
