use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::{Club, MembershipRole};
use crate::error::{Error, Result};
use crate::pagination::{OffsetPage, Page};
use crate::time::ClubTime;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Uuid,
    #[schema(required)]
    pub display_name: Option<String>,
    pub email: String,
    #[schema(required)]
    pub skill: Option<f64>,
    pub role: MembershipRole,
    pub suspended: bool,
    /// False after the user has left the club.
    pub active: bool,
    pub joined_at: ClubTime,
    /// Null when rewards are off.
    #[schema(required)]
    pub reward_balance: Option<i64>,
    #[schema(required)]
    pub coach: Option<MemberCoach>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberCoach {
    pub id: Uuid,
    pub rate_per_hour: i64,
    pub published: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum MemberFilter {
    Staff,
    Coaches,
    Suspended,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberCounts {
    pub member_count: i64,
    pub staff_count: i64,
    pub coach_count: i64,
}

pub async fn count_members(connection: &mut PgConnection, club_id: Uuid) -> Result<MemberCounts> {
    Ok(sqlx::query_as!(
        MemberCounts,
        r#"SELECT count(*) AS "member_count!", count(*) FILTER (WHERE role = 'staff') AS "staff_count!",
               (SELECT count(*) FROM coaches WHERE club_id = $1 AND removed_at IS NULL) AS "coach_count!"
           FROM memberships WHERE club_id = $1 AND left_at IS NULL"#,
        club_id,
    )
    .fetch_one(connection)
    .await?)
}

/// Ordered by name. `search` matches part of a name or the start of an email address.
///
/// Without a filter only current members match. A filter also finds a coach or a suspended user
/// who has left, so that staff can still remove the one and reinstate the other.
pub async fn search_members(
    connection: &mut PgConnection,
    club: &Club,
    search: &str,
    filter: Option<MemberFilter>,
    page: OffsetPage,
) -> Result<Page<Member>> {
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM memberships JOIN users ON users.id = user_id
         WHERE club_id = $1 AND deleted_at IS NULL
           AND (strpos(to_search_key(display_name), (SELECT to_search_key($2))) > 0
                OR starts_with(email, lower($2)))
           AND CASE WHEN $3 THEN role = 'staff'
                    WHEN $4 THEN user_id IN (
                        SELECT user_id FROM coaches WHERE club_id = $1 AND removed_at IS NULL)
                    WHEN $5 THEN suspended
                    ELSE left_at IS NULL END
         ORDER BY to_search_key(display_name), user_id OFFSET $6 LIMIT $7",
        club.id,
        search,
        filter == Some(MemberFilter::Staff),
        filter == Some(MemberFilter::Coaches),
        filter == Some(MemberFilter::Suspended),
        page.offset,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(page.create_page(load_members(connection, club, &user_ids).await?))
}

/// Also finds a former member, whose payments and points the club still holds.
pub async fn get_member(
    connection: &mut PgConnection,
    club: &Club,
    user_id: Uuid,
) -> Result<Member> {
    let member = load_members(connection, club, &[user_id]).await?.pop();
    member.ok_or_else(|| Error::not_found("member", user_id))
}

/// Returns the members in the order of `user_ids`.
async fn load_members(
    connection: &mut PgConnection,
    club: &Club,
    user_ids: &[Uuid],
) -> Result<Vec<Member>> {
    Ok(sqlx::query!(
        r#"SELECT users.id AS "id!", display_name, email AS "email!", skill,
               role AS "role!: MembershipRole", suspended AS "suspended!",
               left_at IS NULL AS "active!", joined_at AS "joined_at!", coalesce(points, 0) AS "points!",
               (SELECT (id, rate_per_hour, published) FROM coaches
                WHERE club_id = $1 AND user_id = users.id AND removed_at IS NULL) AS "coach: CoachRow"
           FROM memberships
           JOIN users ON users.id = memberships.user_id
           LEFT JOIN reward_balances USING (user_id, club_id)
           WHERE club_id = $1 AND user_id = ANY($2) AND deleted_at IS NULL
           ORDER BY array_position($2, user_id)"#,
        club.id,
        user_ids,
    )
    .map(|row| Member {
        user_id: row.id,
        display_name: row.display_name,
        email: row.email,
        skill: row.skill,
        role: row.role,
        suspended: row.suspended,
        active: row.active,
        joined_at: club.timezone.to_club_time(row.joined_at),
        reward_balance: club.features.rewards.then_some(row.points),
        coach: row.coach.map(|(id, rate_per_hour, published)| MemberCoach { id, rate_per_hour, published }),
    })
    .fetch_all(connection)
    .await?)
}

type CoachRow = (Uuid, i64, bool);
