//! The offer to record a crew's game as a match.

use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::session_queue::SessionQueue;
use crate::error::Result;

/// The caller's last game, which a crew played and nobody has recorded as a match.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchOffer {
    pub crew_id: Uuid,
    pub crew_name: String,
    /// The crew's members in that game: at least two.
    pub user_ids: Vec<Uuid>,
}

pub(super) async fn find_match_offer(
    connection: &mut PgConnection,
    state: &SessionQueue,
    user_id: Uuid,
) -> Result<Option<MatchOffer>> {
    let lineup = &state.queue.lineup;
    let player = lineup.iter_all_players().find(|player| player.user_id == Some(user_id));
    let mut games = state.queue.finished_games.iter();
    let last_game =
        player.and_then(|player| games.rfind(|game| game.player_ids.contains(&player.id)));
    let Some(game) = last_game.filter(|game| !game.crew_ids.is_empty()) else { return Ok(None) };
    let players = lineup.iter_all_players().filter(|player| game.player_ids.contains(&player.id));
    let user_ids: Vec<Uuid> = players.filter_map(|player| player.user_id).collect();
    Ok(sqlx::query_as!(
        MatchOffer,
        r#"SELECT id AS crew_id, name AS crew_name, array_agg(user_id ORDER BY array_position($2, user_id)) AS "user_ids!"
           FROM crews JOIN crew_members ON crew_id = id
           WHERE id = ANY($1) AND user_id = ANY($2) AND NOT EXISTS (
               SELECT FROM match_results
               WHERE crew_id = crews.id AND played_at >= $4 AND $3 = ANY(team_a || team_b)
           )
           GROUP BY id HAVING count(*) >= 2 AND bool_or(user_id = $3) LIMIT 1"#,
        &game.crew_ids,
        &user_ids,
        user_id,
        game.ended_at.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?)
}
