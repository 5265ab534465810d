//! Paged lists of a player's and a coach's requests.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::views::load_views;
use super::{CoachRequest, Party};
use crate::error::Result;
use crate::pagination::{KeysetPage, Page, PageQuery};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum CoachRequestScope {
    /// Open requests, and lessons that have not ended. Earliest first.
    Upcoming,
    /// Completed, declined or cancelled. Latest first.
    Past,
}

type SortKey = (Timestamp, Uuid);

/// No `scope` lists every request, latest first.
pub async fn list_player_requests(
    connection: &mut PgConnection,
    player_id: Uuid,
    scope: Option<CoachRequestScope>,
    page_query: &PageQuery,
    now: Timestamp,
) -> Result<Page<CoachRequest>> {
    if scope == Some(CoachRequestScope::Upcoming) {
        let page = page_query.to_ascending_page()?;
        return list_upcoming_requests(connection, player_id, Party::Player, page, now).await;
    }
    let page = page_query.to_descending_page()?;
    let keys = sqlx::query!(
        "SELECT start_at, id FROM coach_requests
         WHERE player_id = $1 AND (start_at, id) < ($2, $3)
           AND ($5 OR due_at IS NULL OR due_at <= $6)
         ORDER BY start_at DESC, id DESC LIMIT $4",
        player_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
        scope.is_none(),
        now.to_sqlx(),
    )
    .map(|row| (row.start_at.to_jiff(), row.id))
    .fetch_all(&mut *connection)
    .await?;
    load_page(connection, page, keys, player_id, now).await
}

/// The open requests and unfinished lessons in which the user is `party`, at every club, earliest
/// first. A proposal sorts by its proposed time.
pub async fn list_upcoming_requests(
    connection: &mut PgConnection,
    user_id: Uuid,
    party: Party,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Page<CoachRequest>> {
    let keys = sqlx::query!(
        r#"SELECT coalesce(proposed_start_at, start_at) AS "start_at!", id FROM coach_requests
           WHERE (player_id = $1 OR coach_user_id = $2) AND due_at > $3
             AND (coalesce(proposed_start_at, start_at), id) > ($4, $5)
           ORDER BY 1, id LIMIT $6"#,
        (party == Party::Player).then_some(user_id),
        (party == Party::Coach).then_some(user_id),
        now.to_sqlx(),
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| (row.start_at.to_jiff(), row.id))
    .fetch_all(&mut *connection)
    .await?;
    load_page(connection, page, keys, user_id, now).await
}

async fn load_page(
    connection: &mut PgConnection,
    page: KeysetPage,
    keys: Vec<SortKey>,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Page<CoachRequest>> {
    let Page { items: request_ids, next_cursor } =
        page.create_page(keys, |key| *key).map(|(_, id)| id);
    Ok(Page { items: load_views(connection, &request_ids, user_id, now).await?, next_cursor })
}
