//! A user's history: open-play games and crew matches in one list.

use std::cmp::Reverse;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::party::{FALLBACK_NAME, Party};
use super::players::{QueuePlayer, Viewer};
use super::rules::Player;
use crate::error::Result;
use crate::pagination::{KeysetPage, Page};
use crate::time::{ClubTime, ClubTimeZone};

/// Exactly one of `openPlay` and `crewMatch` is set.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Game)]
pub struct PlayedGame {
    pub id: Uuid,
    pub played_at: Timestamp,
    #[schema(required)]
    pub open_play: Option<OpenPlayGame>,
    #[schema(required)]
    pub crew_match: Option<CrewMatchGame>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenPlayGame {
    pub session_id: Uuid,
    pub session_title: String,
    pub club_name: String,
    pub court_label: String,
    pub start: ClubTime,
    pub minutes: i64,
    pub co_players: Vec<QueuePlayer>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrewMatchGame {
    pub crew_id: Uuid,
    pub crew_name: String,
    /// False after the user has left the crew.
    pub is_member: bool,
    pub own_score: i32,
    pub opponent_score: i32,
    pub partner_names: Vec<String>,
    pub opponent_names: Vec<String>,
}

/// Newest first.
pub async fn list_games(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Page<PlayedGame>> {
    let mut games = list_open_play_games(connection, user_id, page).await?;
    games.extend(list_crew_matches(connection, user_id, page).await?);
    games.sort_unstable_by_key(|game| Reverse((game.played_at, game.id)));
    Ok(page.create_page(games, |game| (game.played_at, game.id)))
}

async fn list_open_play_games(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Vec<PlayedGame>> {
    let viewer = Viewer { user_id, can_see_guest_names: true };
    Ok(sqlx::query!(
        r#"SELECT game.id, session_id, started_at, ended_at, title, clubs.name AS club_name, label,
               timezone AS "timezone: ClubTimeZone", players AS "players: Json<Vec<Player>>",
               (SELECT coalesce(json_agg(party), '[]') FROM (
                    SELECT entry.id, user_id, display_name, party_size, guest_names,
                        entry.status = 'joined' AS is_joined
                    FROM session_entries AS entry JOIN users ON users.id = user_id
                    WHERE entry.session_id = game.session_id
                        AND entry.id = ANY(ARRAY(SELECT (jsonb_array_elements(players) ->> 'party_id')::uuid))
                ) AS party) AS "parties!: Json<Vec<Party>>"
           FROM (
               SELECT * FROM queue_games WHERE user_ids @> ARRAY[$1::uuid] AND (started_at, id) < ($2, $3)
               ORDER BY started_at DESC, id DESC LIMIT $4
           ) AS game
           JOIN sessions ON sessions.id = session_id
           JOIN clubs ON clubs.id = sessions.club_id
           JOIN courts ON courts.id = court_id"#,
        user_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| {
        let started_at = Timestamp::from(row.started_at);
        let co_players = row.players.iter().filter(|player| player.user_id != Some(user_id));
        let open_play = OpenPlayGame {
            session_id: row.session_id,
            session_title: row.title,
            club_name: row.club_name,
            court_label: row.label,
            start: row.timezone.to_club_time(started_at),
            minutes: Timestamp::from(row.ended_at).duration_since(started_at).as_mins(),
            co_players: co_players.map(|player| QueuePlayer::new(player, &row.parties, viewer)).collect(),
        };
        PlayedGame { id: row.id, played_at: started_at, open_play: Some(open_play), crew_match: None }
    })
    .fetch_all(connection)
    .await?)
}

async fn list_crew_matches(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Vec<PlayedGame>> {
    Ok(sqlx::query!(
        r#"SELECT result.id, crew_id, name, played_at, score_a, score_b, $1 = ANY(team_a) AS "is_team_a!",
               EXISTS (SELECT FROM crew_members WHERE crew_id = crews.id AND user_id = $1) AS "is_member!",
               ARRAY(SELECT coalesce(display_name, $5) FROM users
                     WHERE id = ANY(team_a) AND id <> $1 ORDER BY display_name) AS "names_a!",
               ARRAY(SELECT coalesce(display_name, $5) FROM users
                     WHERE id = ANY(team_b) AND id <> $1 ORDER BY display_name) AS "names_b!"
           FROM match_results AS result JOIN crews ON crews.id = crew_id
           WHERE (team_a || team_b) @> ARRAY[$1::uuid] AND (played_at, result.id) < ($2, $3)
           ORDER BY played_at DESC, result.id DESC LIMIT $4"#,
        user_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
        FALLBACK_NAME,
    )
    .map(|row| {
        let (team_a, team_b) = ((row.score_a, row.names_a), (row.score_b, row.names_b));
        let (own, opponent) = if row.is_team_a { (team_a, team_b) } else { (team_b, team_a) };
        let crew_match = CrewMatchGame {
            crew_id: row.crew_id,
            crew_name: row.name,
            is_member: row.is_member,
            own_score: own.0,
            opponent_score: opponent.0,
            partner_names: own.1,
            opponent_names: opponent.1,
        };
        PlayedGame { id: row.id, played_at: row.played_at.into(), open_play: None, crew_match: Some(crew_match) }
    })
    .fetch_all(connection)
    .await?)
}
