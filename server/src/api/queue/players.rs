use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::commands::{commit_command, run_command};
use super::reads::load_view;
use crate::api::extract::{Caller, Json, Path};
use crate::domain::crews;
use crate::domain::queue::QueueView;
use crate::domain::queue::rules::{Command, GROUP_SIZE};
use crate::error::{Error, Result};
use crate::state::AppState;
use crate::validation::validate_range;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_in_to_queue))
        .routes(routes!(set_queue_break))
        .routes(routes!(leave_queue))
        .routes(routes!(combine_crew_entries))
        .routes(routes!(separate_crew_entry))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CheckInToQueueBody {
    /// For staff: the party to check in. The caller's own by default.
    session_entry_id: Option<Uuid>,
}

/// Check a joined party in at the back of the stack
#[utoipa::path(post, path = "/queue/{sessionId}/check-in", tag = "queue", params(("sessionId" = Uuid, Path)), request_body = CheckInToQueueBody, responses((status = 200, body = QueueView)))]
async fn check_in_to_queue(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<CheckInToQueueBody>,
) -> Result<Json<QueueView>> {
    let Caller { user_id, now, .. } = caller;
    run_command(caller, session_id, |state| match body.session_entry_id {
        Some(session_entry_id) => {
            state.require_staff(user_id)?;
            state.create_check_in(session_entry_id)
        }
        None => state.create_own_check_in(user_id, now),
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetQueueBreakBody {
    is_on_break: bool,
    /// For staff: a player of the entry. The caller by default.
    player_id: Option<Uuid>,
}

/// Start or end a break, during which the entry is skipped and keeps its position
#[utoipa::path(post, path = "/queue/{sessionId}/break", tag = "queue", params(("sessionId" = Uuid, Path)), request_body = SetQueueBreakBody, responses((status = 200, body = QueueView)))]
async fn set_queue_break(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<SetQueueBreakBody>,
) -> Result<Json<QueueView>> {
    let user_id = caller.user_id;
    run_command(caller, session_id, |state| {
        let player_id = match body.player_id {
            Some(player_id) => state.require_staff(user_id).map(|()| player_id)?,
            None => state.get_active_player(user_id)?.id,
        };
        Ok(Command::SetBreak { player_id, is_on_break: body.is_on_break })
    })
    .await
}

/// Leave the queue with any guests, after the current game if on court
#[utoipa::path(post, path = "/queue/{sessionId}/leave", tag = "queue", params(("sessionId" = Uuid, Path)), responses((status = 200, body = QueueView)))]
async fn leave_queue(caller: Caller, Path(session_id): Path<Uuid>) -> Result<Json<QueueView>> {
    let user_id = caller.user_id;
    run_command(caller, session_id, |state| {
        Ok(Command::Leave { party_id: state.get_joined_party(user_id)?.id })
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CombineCrewEntriesBody {
    crew_id: Uuid,
    /// The caller is always included, and every member brings their guests.
    user_ids: Vec<Uuid>,
}

/// Combine waiting crew members into one entry, at the latest of their positions
#[utoipa::path(post, path = "/queue/{sessionId}/combine", tag = "queue", params(("sessionId" = Uuid, Path)), request_body = CombineCrewEntriesBody, responses((status = 200, body = QueueView)))]
async fn combine_crew_entries(
    mut caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<CombineCrewEntriesBody>,
) -> Result<Json<QueueView>> {
    let user_id = caller.user_id;
    let CombineCrewEntriesBody { crew_id, user_ids } = body;
    let member_ids =
        crews::list_member_ids_as_member(&mut caller.connection, crew_id, user_id).await?;
    validate_range("userIds", user_ids.len(), 1..=GROUP_SIZE)?;
    if let Some(id) = user_ids.iter().find(|id| !member_ids.contains(id)) {
        return Err(Error::invalid_value("userIds", format!("must be crew members, got {id}")));
    }
    commit_command(&mut caller, session_id, |state| {
        let players =
            user_ids.iter().chain([&user_id]).map(|&id| Ok(state.get_active_player(id)?.id));
        Ok(Command::Combine { crew_id, player_ids: players.collect::<Result<_>>()? })
    })
    .await?;
    // The state that the command loaded lacks the name of a crew that was not yet in the queue.
    load_view(&mut caller, session_id).await.map(Json)
}

/// Separate the caller's crew entry into its parties
#[utoipa::path(post, path = "/queue/{sessionId}/separate", tag = "queue", params(("sessionId" = Uuid, Path)), responses((status = 200, body = QueueView)))]
async fn separate_crew_entry(
    caller: Caller,
    Path(session_id): Path<Uuid>,
) -> Result<Json<QueueView>> {
    let user_id = caller.user_id;
    run_command(caller, session_id, |state| {
        Ok(Command::Separate { player_id: state.get_active_player(user_id)?.id })
    })
    .await
}
