use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path};
use crate::domain::slot_alerts::{self, NewSlotAlert, SlotAlert};
use crate::error::Result;
use crate::state::AppState;
use crate::time::{Period, RequestTime};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_slot_alert))
        .routes(routes!(list_my_slot_alerts))
        .routes(routes!(delete_slot_alert))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSlotAlertBody {
    club_id: Uuid,
    /// Omit it to watch every court of the club.
    court_id: Option<Uuid>,
    start: RequestTime,
    end: RequestTime,
}

/// Watch a taken time
///
/// The caller gets one notification and one email when a court is free for the whole period.
/// Repeating the request returns the same alert.
#[utoipa::path(post, path = "/slot-alerts", tag = "slot-alerts", request_body = CreateSlotAlertBody, responses((status = 201, body = SlotAlert)))]
async fn create_slot_alert(
    mut caller: Caller,
    Json(body): Json<CreateSlotAlertBody>,
) -> Result<(StatusCode, Json<SlotAlert>)> {
    let new_alert = NewSlotAlert {
        user_id: caller.user_id,
        club_id: body.club_id,
        court_id: body.court_id,
        period: Period::new(body.start.0, body.end.0),
    };
    let mut transaction = caller.connection.begin().await?;
    let alert = slot_alerts::create_alert(&mut transaction, new_alert, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(alert)))
}

#[derive(Serialize, ToSchema)]
struct SlotAlerts {
    /// At most 20.
    items: Vec<SlotAlert>,
}

/// List the times that the caller is watching, earliest first
#[utoipa::path(get, path = "/me/slot-alerts", tag = "slot-alerts", responses((status = 200, body = SlotAlerts)))]
async fn list_my_slot_alerts(mut caller: Caller) -> Result<Json<SlotAlerts>> {
    let items =
        slot_alerts::list_alerts(&mut caller.connection, caller.user_id, caller.now).await?;
    Ok(Json(SlotAlerts { items }))
}

/// Stop watching a time
#[utoipa::path(delete, path = "/slot-alerts/{id}", tag = "slot-alerts", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_slot_alert(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    slot_alerts::delete_alert(&mut caller.connection, caller.user_id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
