use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Match;
use super::access::{self, LockedCrew};
use crate::domain::users::{self, Player};
use crate::error::{Error, ErrorCode, Result};
use crate::pagination::{KeysetPage, Page};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchResult {
    pub id: Uuid,
    pub crew_id: Uuid,
    #[serde(flatten)]
    pub details: Match,
    /// Everyone on either team.
    pub players: Vec<Player>,
    pub played_at: Timestamp,
    pub recorded_by: Uuid,
    /// Whether the caller may correct or delete the result.
    pub can_edit: bool,
}

/// Returns false, and changes nothing, if `result_id` exists.
pub async fn record_result(
    connection: &mut PgConnection,
    result_id: Uuid,
    crew_id: Uuid,
    recorder_id: Uuid,
    details: &Match,
    now: Timestamp,
) -> Result<bool> {
    let crew = access::lock_crew(connection, crew_id, recorder_id).await?;
    details.validate(&crew.member_ids)?;
    let inserted = sqlx::query!(
        "INSERT INTO match_results (id, crew_id, team_a, team_b, score_a, score_b, recorded_by, played_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING",
        result_id,
        crew_id,
        &details.team_a,
        &details.team_b,
        details.score_a,
        details.score_b,
        recorder_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(inserted.rows_affected() == 1)
}

/// Returns whether anything changed. A player who has since left the crew may stay in the match.
pub async fn correct_result(
    connection: &mut PgConnection,
    result_id: Uuid,
    caller_id: Uuid,
    details: &Match,
) -> Result<bool> {
    let (crew, result) = lock_editable_result(connection, result_id, caller_id).await?;
    let mut eligible_ids = crew.member_ids;
    eligible_ids.extend(result.details.iter_player_ids());
    details.validate(&eligible_ids)?;
    sqlx::query!(
        "UPDATE match_results SET team_a = $2, team_b = $3, score_a = $4, score_b = $5 WHERE id = $1",
        result_id,
        &details.team_a,
        &details.team_b,
        details.score_a,
        details.score_b,
    )
    .execute(connection)
    .await?;
    Ok(result.details != *details)
}

pub async fn delete_result(
    connection: &mut PgConnection,
    result_id: Uuid,
    caller_id: Uuid,
) -> Result<()> {
    lock_editable_result(connection, result_id, caller_id).await?;
    sqlx::query!("DELETE FROM match_results WHERE id = $1", result_id).execute(connection).await?;
    Ok(())
}

async fn lock_editable_result(
    connection: &mut PgConnection,
    result_id: Uuid,
    caller_id: Uuid,
) -> Result<(LockedCrew, MatchResult)> {
    let result = get_result(connection, result_id, caller_id).await?;
    if !result.can_edit {
        let message =
            format!("only its recorder or the crew's owner can change result {result_id}");
        return Err(Error::new(ErrorCode::Forbidden, message));
    }
    Ok((access::lock_crew(connection, result.crew_id, caller_id).await?, result))
}

pub async fn get_result(
    connection: &mut PgConnection,
    result_id: Uuid,
    viewer_id: Uuid,
) -> Result<MatchResult> {
    let mut results = load_results(connection, &[result_id], viewer_id).await?;
    results.pop().ok_or_else(|| Error::not_found("result", result_id))
}

/// Newest first.
pub async fn list_results(
    connection: &mut PgConnection,
    crew_id: Uuid,
    viewer_id: Uuid,
    page: KeysetPage,
) -> Result<Page<MatchResult>> {
    access::list_member_ids_as_member(connection, crew_id, viewer_id).await?;
    let result_ids = sqlx::query_scalar!(
        "SELECT id FROM match_results WHERE crew_id = $1 AND (played_at, id) < ($2, $3)
         ORDER BY played_at DESC, id DESC LIMIT $4",
        crew_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    let results = load_results(connection, &result_ids, viewer_id).await?;
    Ok(page.create_page(results, |result| (result.played_at, result.id)))
}

/// Omits the results of crews that `viewer_id` is not a member of.
async fn load_results(
    connection: &mut PgConnection,
    result_ids: &[Uuid],
    viewer_id: Uuid,
) -> Result<Vec<MatchResult>> {
    let mut results = sqlx::query!(
        "SELECT match_results.id, crew_id, team_a, team_b, score_a, score_b, played_at,
             recorded_by, owner_id
         FROM match_results JOIN crew_members USING (crew_id) JOIN crews ON crews.id = crew_id
         WHERE match_results.id = ANY($1) AND user_id = $2
         ORDER BY played_at DESC, match_results.id DESC",
        result_ids,
        viewer_id,
    )
    .map(|row| MatchResult {
        id: row.id,
        crew_id: row.crew_id,
        details: Match {
            team_a: row.team_a,
            team_b: row.team_b,
            score_a: row.score_a,
            score_b: row.score_b,
        },
        players: Vec::new(),
        played_at: row.played_at.to_jiff(),
        recorded_by: row.recorded_by,
        can_edit: [row.recorded_by, row.owner_id].contains(&viewer_id),
    })
    .fetch_all(&mut *connection)
    .await?;

    let player_ids: Vec<_> =
        results.iter().flat_map(|item| item.details.iter_player_ids()).collect();
    let players = users::list_players(connection, &player_ids).await?;
    for result in &mut results {
        let find_player = |id| players.iter().find(|player| player.id == id).cloned();
        result.players = result.details.iter_player_ids().filter_map(find_player).collect();
    }
    Ok(results)
}

/// Oldest first.
pub(super) async fn list_matches_since(
    connection: &mut PgConnection,
    crew_id: Uuid,
    since: Timestamp,
) -> Result<Vec<Match>> {
    Ok(sqlx::query_as!(
        Match,
        "SELECT team_a, team_b, score_a, score_b FROM match_results
         WHERE crew_id = $1 AND played_at >= $2 ORDER BY played_at, id",
        crew_id,
        since.to_sqlx(),
    )
    .fetch_all(connection)
    .await?)
}
