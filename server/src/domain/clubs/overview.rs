//! The figures shown beside a club's settings.

use std::collections::HashMap;

use jiff::{Span, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Club, MembershipRole};
use crate::error::Result;
use crate::time::MAX_RESERVATION_DURATION;

/// One user's relation to one club.
#[derive(Clone, Copy, Debug, Default)]
pub struct MemberStatus {
    /// `None` unless the user is a current member.
    pub role: Option<MembershipRole>,
    pub suspended: bool,
    pub reward_balance: i64,
}

/// Keyed by club ID. A club that the user has never joined is absent.
pub async fn list_member_statuses(
    connection: &mut PgConnection,
    club_ids: &[Uuid],
    user_id: Uuid,
) -> Result<HashMap<Uuid, MemberStatus>> {
    let statuses = sqlx::query!(
        r#"SELECT club_id AS "club_id!", suspended AS "suspended!", coalesce(points, 0) AS "points!",
               CASE WHEN left_at IS NULL THEN role END AS "role: MembershipRole"
           FROM memberships LEFT JOIN reward_balances USING (user_id, club_id)
           WHERE user_id = $2 AND club_id = ANY($1)"#,
        club_ids,
        user_id,
    )
    .map(|row| {
        let (role, suspended, reward_balance) = (row.role, row.suspended, row.points);
        (row.club_id, MemberStatus { role, suspended, reward_balance })
    })
    .fetch_all(connection)
    .await?;
    Ok(statuses.into_iter().collect())
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClubActivity {
    /// Sessions that have not ended and start today or in the next six days.
    pub week_session_count: i64,
    /// Coaches with a published profile.
    pub coach_count: i64,
    /// Per hour. Null when `coachCount` is 0.
    #[schema(required)]
    pub lowest_coach_rate: Option<i64>,
}

pub async fn get_club_activity(
    connection: &mut PgConnection,
    club: &Club,
    now: Timestamp,
) -> Result<ClubActivity> {
    let last_date = club.timezone.to_date(now).saturating_add(Span::new().days(6));
    Ok(sqlx::query_as!(
        ClubActivity,
        r#"SELECT count(*) AS "coach_count!", min(rate_per_hour) AS lowest_coach_rate,
               (SELECT count(*) FROM sessions
                WHERE club_id = $1 AND status IN ('scheduled', 'live') AND end_at > $2
                  AND start_at > $4 AND start_at < $3) AS "week_session_count!"
           FROM coaches WHERE club_id = $1 AND published AND removed_at IS NULL"#,
        club.id,
        now.to_sqlx(),
        club.timezone.to_day_period(last_date)?.end.to_sqlx(),
        (now - MAX_RESERVATION_DURATION).to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}
