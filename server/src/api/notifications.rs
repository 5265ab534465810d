use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::notifications::{self, Notification};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_my_notifications))
        .routes(routes!(get_unread_count))
        .routes(routes!(mark_notification_read))
        .routes(routes!(mark_all_notifications_read))
}

/// List the caller's notifications, newest first
#[utoipa::path(get, path = "/me/notifications", tag = "notifications", params(PageQuery), responses((status = 200, body = Page<Notification>)))]
async fn list_my_notifications(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Notification>>> {
    let page = query.to_descending_page()?;
    notifications::list_notifications(&mut caller.connection, caller.user_id, page).await.map(Json)
}

#[derive(Serialize, ToSchema)]
struct UnreadCount {
    count: i64,
}

/// Count the caller's unread notifications
#[utoipa::path(get, path = "/me/notifications/unread-count", tag = "notifications", responses((status = 200, body = UnreadCount)))]
async fn get_unread_count(mut caller: Caller) -> Result<Json<UnreadCount>> {
    let count =
        notifications::count_unread_notifications(&mut caller.connection, caller.user_id).await?;
    Ok(Json(UnreadCount { count }))
}

/// Mark one of the caller's notifications as read
#[utoipa::path(post, path = "/notifications/{id}/read", tag = "notifications", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn mark_notification_read(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    notifications::mark_read(&mut caller.connection, caller.user_id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mark all of the caller's notifications as read
#[utoipa::path(post, path = "/me/notifications/read", tag = "notifications", responses((status = 204)))]
async fn mark_all_notifications_read(mut caller: Caller) -> Result<StatusCode> {
    notifications::mark_all_read(&mut caller.connection, caller.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
