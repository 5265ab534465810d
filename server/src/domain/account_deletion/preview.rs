use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::activity::{DeletionItem, list_items};
use super::blockers::{DeletionBlocker, list_blockers};
use crate::error::Result;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionPreview {
    /// Deletion is refused unless this is empty.
    pub blockers: Vec<DeletionBlocker>,
    pub items: Vec<DeletionItem>,
    pub club_count: i64,
    pub crew_count: i64,
    /// The points that the user loses, over all clubs with rewards on.
    pub reward_points: i64,
}

pub async fn preview_deletion(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<DeletionPreview> {
    let items = list_items(connection, user_id, now).await?;
    let blockers = list_blockers(connection, user_id, &items).await?;
    let counts = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM memberships WHERE user_id = $1 AND left_at IS NULL) AS "clubs!",
               (SELECT count(*) FROM crew_members WHERE user_id = $1) AS "crews!",
               (SELECT coalesce(sum(points), 0)::bigint
                FROM reward_balances JOIN clubs ON clubs.id = club_id
                WHERE user_id = $1 AND points > 0 AND rewards_enabled) AS "points!""#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(DeletionPreview {
        blockers,
        items,
        club_count: counts.clubs,
        crew_count: counts.crews,
        reward_points: counts.points,
    })
}
