use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::Result;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveSession {
    pub id: Uuid,
    pub title: String,
    pub playing_count: i64,
    pub waiting_count: i64,
}

pub async fn list_live_sessions(
    connection: &mut PgConnection,
    club_id: Uuid,
) -> Result<Vec<LiveSession>> {
    Ok(sqlx::query_as!(
        LiveSession,
        r#"SELECT sessions.id, title,
               coalesce(sum(jsonb_array_length(players)) FILTER (WHERE state = 'on_court'), 0)
                   AS "playing_count!",
               coalesce(sum(jsonb_array_length(players)) FILTER (WHERE state IN ('waiting', 'on_deck')), 0)
                   AS "waiting_count!"
           FROM sessions LEFT JOIN queue_entries ON session_id = sessions.id
           WHERE club_id = $1 AND status = 'live'
           GROUP BY sessions.id ORDER BY start_at"#,
        club_id,
    )
    .fetch_all(connection)
    .await?)
}
