use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{Error, ErrorCode, Result};

/// The caller's own account, with the roles that decide which screens the app offers.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    pub id: Uuid,
    pub email: String,
    /// Null until the user sets it.
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub skill: Option<f64>,
    pub created_at: Timestamp,
    pub is_staff: bool,
    pub is_coach: bool,
    pub staff_clubs: Vec<MyStaffClub>,
    pub coach_profiles: Vec<MyCoachRole>,
    /// Future requests that wait for the caller's answer as a coach.
    pub pending_coach_request_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct MyStaffClub {
    pub id: Uuid,
    pub name: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MyCoachRole {
    /// The coach ID.
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub published: bool,
}

pub async fn get_me(connection: &mut PgConnection, user_id: Uuid, now: Timestamp) -> Result<Me> {
    let user = sqlx::query!(
        r#"SELECT email AS "email!", display_name, skill, created_at,
               (SELECT count(*) FROM coach_requests
                WHERE coach_user_id = $1 AND status = 'requested' AND start_at > $2
               ) AS "pending_coach_request_count!"
           FROM users WHERE id = $1 AND deleted_at IS NULL"#,
        user_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| Error::new(ErrorCode::Unauthenticated, format!("user {user_id} is deleted")))?;
    let staff_clubs = list_staff_clubs(connection, user_id).await?;
    let coach_profiles = list_coach_roles(connection, user_id).await?;
    Ok(Me {
        id: user_id,
        email: user.email,
        display_name: user.display_name,
        skill: user.skill,
        created_at: user.created_at.to_jiff(),
        is_staff: !staff_clubs.is_empty(),
        is_coach: !coach_profiles.is_empty(),
        staff_clubs,
        coach_profiles,
        pending_coach_request_count: user.pending_coach_request_count,
    })
}

async fn list_staff_clubs(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<Vec<MyStaffClub>> {
    Ok(sqlx::query_as!(
        MyStaffClub,
        "SELECT clubs.id, name FROM memberships JOIN clubs ON clubs.id = club_id
         WHERE user_id = $1 AND role = 'staff' ORDER BY joined_at, clubs.id",
        user_id
    )
    .fetch_all(connection)
    .await?)
}

async fn list_coach_roles(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> Result<Vec<MyCoachRole>> {
    Ok(sqlx::query_as!(
        MyCoachRole,
        "SELECT coaches.id, club_id, clubs.name AS club_name, published
         FROM coaches JOIN clubs ON clubs.id = club_id
         WHERE user_id = $1 AND removed_at IS NULL ORDER BY clubs.name, coaches.id",
        user_id
    )
    .fetch_all(connection)
    .await?)
}
