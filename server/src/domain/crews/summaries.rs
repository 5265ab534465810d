use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::Result;
use crate::pagination::{OffsetPage, Page};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrewSummary {
    pub id: Uuid,
    pub name: String,
    /// In joining order. Empty for a member who has set no name.
    pub member_names: Vec<String>,
    pub my_wins: i64,
    pub my_losses: i64,
    #[schema(required)]
    pub last_played_at: Option<Timestamp>,
}

/// The crew with the most recent match or membership comes first.
pub async fn list_user_crews(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: OffsetPage,
) -> Result<Page<CrewSummary>> {
    let summaries = sqlx::query!(
        r#"SELECT crews.id, name, wins AS "wins!", losses AS "losses!", last_played_at,
               ARRAY(
                   SELECT coalesce(display_name, '')
                   FROM crew_members JOIN users ON users.id = user_id
                   WHERE crew_id = crews.id ORDER BY sequence_number
               ) AS "member_names!"
           FROM crew_members JOIN crews ON crews.id = crew_id, LATERAL (
               SELECT max(played_at) AS last_played_at,
                   count(*) FILTER (
                       WHERE $1 = ANY(CASE WHEN score_a > score_b THEN team_a ELSE team_b END)
                   ) AS wins,
                   count(*) FILTER (
                       WHERE $1 = ANY(CASE WHEN score_a > score_b THEN team_b ELSE team_a END)
                   ) AS losses
               FROM match_results WHERE crew_id = crews.id
           ) AS record
           WHERE user_id = $1
           ORDER BY greatest(last_played_at, joined_at) DESC, sequence_number DESC
           OFFSET $2 LIMIT $3"#,
        user_id,
        page.offset,
        page.fetch_count,
    )
    .map(|row| CrewSummary {
        id: row.id,
        name: row.name,
        member_names: row.member_names,
        my_wins: row.wins,
        my_losses: row.losses,
        last_played_at: row.last_played_at.map(|time| time.to_jiff()),
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(summaries))
}
