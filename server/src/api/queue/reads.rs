use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::api::extract::{Caller, Json, Path};
use crate::domain::queue::{self, QueueView};
use crate::error::Result;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_queue)).routes(routes!(get_active_queue))
}

#[derive(Serialize, ToSchema)]
struct ActiveQueue {
    #[schema(required)]
    queue: Option<QueueView>,
}

/// Get a session's queue
#[utoipa::path(get, path = "/queue/{sessionId}", tag = "queue", params(("sessionId" = Uuid, Path)), responses((status = 200, body = QueueView)))]
async fn get_queue(mut caller: Caller, Path(session_id): Path<Uuid>) -> Result<Json<QueueView>> {
    load_view(&mut caller, session_id).await.map(Json)
}

/// Get the queue that the caller is in or can check in to
#[utoipa::path(get, path = "/me/active-queue", tag = "queue", responses((status = 200, body = ActiveQueue)))]
async fn get_active_queue(mut caller: Caller) -> Result<Json<ActiveQueue>> {
    let queue =
        match queue::find_active_session_id(&mut caller.connection, caller.user_id, caller.now)
            .await?
        {
            Some(session_id) => Some(load_view(&mut caller, session_id).await?),
            None => None,
        };
    Ok(Json(ActiveQueue { queue }))
}

pub async fn load_view(caller: &mut Caller, session_id: Uuid) -> Result<QueueView> {
    let state = queue::load_queue(&mut caller.connection, session_id, caller.now).await?;
    queue::create_view(&mut caller.connection, &state, caller.user_id, caller.now).await
}
