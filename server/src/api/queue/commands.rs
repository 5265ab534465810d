//! Runs a queue command in a transaction.

use sqlx::Connection;
use uuid::Uuid;

use crate::api::extract::{Caller, Json};
use crate::domain::queue::rules::Command;
use crate::domain::queue::{self, QueueView, SessionQueue};
use crate::error::Result;

pub async fn commit_command(
    caller: &mut Caller,
    session_id: Uuid,
    create_command: impl FnOnce(&SessionQueue) -> Result<Command>,
) -> Result<SessionQueue> {
    let mut transaction = caller.connection.begin().await?;
    let state =
        queue::execute_command(&mut transaction, session_id, caller.now, create_command).await?;
    transaction.commit().await?;
    Ok(state)
}

pub async fn run_command(
    mut caller: Caller,
    session_id: Uuid,
    create_command: impl FnOnce(&SessionQueue) -> Result<Command>,
) -> Result<Json<QueueView>> {
    let state = commit_command(&mut caller, session_id, create_command).await?;
    queue::create_view(&mut caller.connection, &state, caller.user_id, caller.now).await.map(Json)
}
