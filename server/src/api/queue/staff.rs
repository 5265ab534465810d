use std::num::NonZeroU16;

use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::commands::run_command;
use crate::api::extract::{Caller, Json, Path};
use crate::domain::queue::rules::{Command, GROUP_SIZE};
use crate::domain::queue::{QueueView, SessionQueue};
use crate::error::Result;
use crate::state::AppState;
use crate::validation::{NAME_LENGTH, validate_line, validate_range};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_queue))
        .routes(routes!(advance_queue))
        .routes(routes!(add_walk_in))
        .routes(routes!(assign_queue_court))
        .routes(routes!(call_short_handed_game))
        .routes(routes!(split_queue_entry))
        .routes(routes!(reorder_queue_entry))
        .routes(routes!(substitute_queue_player))
        .routes(routes!(remove_queue_players))
        .routes(routes!(undo_queue_command))
        .routes(routes!(end_queue))
}

async fn run_staff_command(
    caller: Caller,
    session_id: Uuid,
    create_command: impl FnOnce(&SessionQueue) -> Result<Command>,
) -> Result<Json<QueueView>> {
    let user_id = caller.user_id;
    run_command(caller, session_id, |state| {
        state.require_staff(user_id)?;
        create_command(state)
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StartQueueBody {
    /// Also checks in every joined party, in joining order.
    #[serde(default)]
    check_in_all: bool,
}

/// Start the session and fill its courts
#[utoipa::path(post, path = "/queue/{sessionId}/start", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = StartQueueBody, responses((status = 200, body = QueueView)))]
async fn start_queue(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<StartQueueBody>,
) -> Result<Json<QueueView>> {
    run_staff_command(caller, session_id, |state| state.create_start(body.check_in_all)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AdvanceQueueBody {
    court_id: Uuid,
    /// Stale only if this court's game changed after it.
    expected_version: i64,
}

/// End a court's game and give the court to the players on deck
#[utoipa::path(post, path = "/queue/{sessionId}/advance", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = AdvanceQueueBody, responses((status = 200, body = QueueView)))]
async fn advance_queue(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<AdvanceQueueBody>,
) -> Result<Json<QueueView>> {
    let command =
        Command::Advance { court_id: body.court_id, expected_version: body.expected_version };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AddWalkInBody {
    /// Makes a retry safe.
    id: Option<Uuid>,
    name: String,
}

/// Add a player who has no account
#[utoipa::path(post, path = "/queue/{sessionId}/walk-ins", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = AddWalkInBody, responses((status = 200, body = QueueView)))]
async fn add_walk_in(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<AddWalkInBody>,
) -> Result<Json<QueueView>> {
    run_staff_command(caller, session_id, |state| {
        let name = validate_line("name", &body.name, NAME_LENGTH)?;
        state.create_walk_in(body.id.unwrap_or_else(Uuid::new_v4), name)
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AssignQueueCourtBody {
    court_id: Uuid,
    /// Waiting entries that total two to four players.
    entry_ids: Vec<Uuid>,
    expected_version: i64,
}

/// Put chosen entries on a court, returning its players to the front of the stack
#[utoipa::path(post, path = "/queue/{sessionId}/assign", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = AssignQueueCourtBody, responses((status = 200, body = QueueView)))]
async fn assign_queue_court(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<AssignQueueCourtBody>,
) -> Result<Json<QueueView>> {
    let AssignQueueCourtBody { court_id, entry_ids, expected_version } = body;
    run_staff_command(caller, session_id, |_| {
        validate_range("entryIds", entry_ids.len(), 1..=GROUP_SIZE)?;
        Ok(Command::AssignCourt { court_id, entry_ids, expected_version })
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueueEntryBody {
    entry_id: Uuid,
}

/// Give the next free court to an entry and whoever fits with it
#[utoipa::path(post, path = "/queue/{sessionId}/short-handed", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = QueueEntryBody, responses((status = 200, body = QueueView)))]
async fn call_short_handed_game(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<QueueEntryBody>,
) -> Result<Json<QueueView>> {
    let command = Command::CallShortHanded { entry_id: body.entry_id };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

/// Turn a waiting entry into single players
#[utoipa::path(post, path = "/queue/{sessionId}/split", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = QueueEntryBody, responses((status = 200, body = QueueView)))]
async fn split_queue_entry(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<QueueEntryBody>,
) -> Result<Json<QueueView>> {
    let command = Command::Split { entry_id: body.entry_id };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReorderQueueEntryBody {
    entry_id: Uuid,
    /// One-based. A position past the end means the back.
    #[schema(value_type = u16, minimum = 1, maximum = 65535)]
    position: NonZeroU16,
}

/// Move a waiting entry to another position
#[utoipa::path(post, path = "/queue/{sessionId}/reorder", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = ReorderQueueEntryBody, responses((status = 200, body = QueueView)))]
async fn reorder_queue_entry(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<ReorderQueueEntryBody>,
) -> Result<Json<QueueView>> {
    let command =
        Command::Reorder { entry_id: body.entry_id, position: body.position.get().into() };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SubstituteQueuePlayerBody {
    court_id: Uuid,
    /// Takes the incoming player's position. Omit it to fill a vacancy.
    outgoing_player_id: Option<Uuid>,
    incoming_player_id: Uuid,
}

/// Bring a waiting player onto a court
#[utoipa::path(post, path = "/queue/{sessionId}/substitute", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = SubstituteQueuePlayerBody, responses((status = 200, body = QueueView)))]
async fn substitute_queue_player(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<SubstituteQueuePlayerBody>,
) -> Result<Json<QueueView>> {
    let command = Command::Substitute {
        court_id: body.court_id,
        outgoing_id: body.outgoing_player_id,
        incoming_id: body.incoming_player_id,
    };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemoveQueuePlayersBody {
    player_ids: Vec<Uuid>,
}

/// Remove players from the stack or from a court
#[utoipa::path(post, path = "/queue/{sessionId}/remove", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = RemoveQueuePlayersBody, responses((status = 200, body = QueueView)))]
async fn remove_queue_players(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<RemoveQueuePlayersBody>,
) -> Result<Json<QueueView>> {
    run_staff_command(caller, session_id, |_| {
        validate_range("playerIds", body.player_ids.len(), 1..=GROUP_SIZE)?;
        Ok(Command::Remove { player_ids: body.player_ids })
    })
    .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UndoQueueCommandBody {
    /// Stale only if another staff command came after it.
    expected_version: i64,
}

/// Undo the last staff command, keeping later arrivals and departures
#[utoipa::path(post, path = "/queue/{sessionId}/undo", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), request_body = UndoQueueCommandBody, responses((status = 200, body = QueueView)))]
async fn undo_queue_command(
    caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<UndoQueueCommandBody>,
) -> Result<Json<QueueView>> {
    let command = Command::Undo { expected_version: body.expected_version };
    run_staff_command(caller, session_id, |_| Ok(command)).await
}

/// End a live session and free its courts
#[utoipa::path(post, path = "/queue/{sessionId}/end", tags = ["queue", "staff"], params(("sessionId" = Uuid, Path)), responses((status = 200, body = QueueView)))]
async fn end_queue(caller: Caller, Path(session_id): Path<Uuid>) -> Result<Json<QueueView>> {
    run_staff_command(caller, session_id, SessionQueue::create_end).await
}
