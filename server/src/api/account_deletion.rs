use axum::extract::State;
use axum::http::StatusCode;
use sqlx::Connection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{Caller, Json};
use super::refunds::send_refunds_promptly;
use crate::domain::account_deletion::{self, DeletionPreview};
use crate::error::Result;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_deletion_preview)).routes(routes!(delete_me))
}

/// Show what deleting the caller's account would cancel, and what prevents it
#[utoipa::path(get, path = "/me/deletion-preview", tag = "account", responses((status = 200, body = DeletionPreview)))]
async fn get_deletion_preview(mut caller: Caller) -> Result<Json<DeletionPreview>> {
    account_deletion::preview_deletion(&mut caller.connection, caller.user_id, caller.now)
        .await
        .map(Json)
}

/// Delete the caller's account
///
/// Cancels what is still refundable, erases personal data and revokes every auth token. Fails with
/// 409 and `details.blockers` while money is due or owed, or the caller is a club's last staff member.
#[utoipa::path(delete, path = "/me", tag = "account", responses((status = 204)))]
async fn delete_me(State(state): State<AppState>, mut caller: Caller) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    account_deletion::delete_account(&mut transaction, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(StatusCode::NO_CONTENT)
}
