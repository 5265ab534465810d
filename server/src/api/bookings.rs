use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use super::refunds::send_refunds_promptly;
use crate::domain::bookings::{self, Booking, BookingScope, HoldRequest};
use crate::domain::cancellations;
use crate::domain::payments::{Target, TargetType};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::{Period, RequestTime};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_booking))
        .routes(routes!(get_booking))
        .routes(routes!(cancel_booking))
        .routes(routes!(list_my_bookings))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateBookingBody {
    court_id: Uuid,
    start: RequestTime,
    end: RequestTime,
}

/// Hold 1 to 4 slots of a court for 10 minutes
///
/// The hold replaces the caller's other pending booking at the club and keeps its expiry.
/// Repeating the request returns the same hold.
#[utoipa::path(post, path = "/bookings", tag = "bookings", request_body = CreateBookingBody, responses((status = 201, body = Booking)))]
async fn create_booking(
    mut caller: Caller,
    Json(body): Json<CreateBookingBody>,
) -> Result<(StatusCode, Json<Booking>)> {
    let (user_id, now) = (caller.user_id, caller.now);
    let period = Period::new(body.start.0, body.end.0);
    let request = HoldRequest { user_id, court_id: body.court_id, period };
    let id = bookings::create_hold(&mut caller.connection, request, now).await?;
    let booking = bookings::get_booking(&mut caller.connection, user_id, id, now).await?;
    Ok((StatusCode::CREATED, Json(booking)))
}

/// Get one of the caller's bookings
#[utoipa::path(get, path = "/bookings/{id}", tag = "bookings", params(("id" = Uuid, Path)), responses((status = 200, body = Booking)))]
async fn get_booking(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<Booking>> {
    bookings::get_booking(&mut caller.connection, caller.user_id, id, caller.now).await.map(Json)
}

/// Drop a hold, or cancel a confirmed booking and refund it
///
/// Repeating the request has no second effect.
#[utoipa::path(post, path = "/bookings/{id}/cancel", tag = "bookings", params(("id" = Uuid, Path)), responses((status = 200, body = Booking)))]
async fn cancel_booking(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<Booking>> {
    let (user_id, now) = (caller.user_id, caller.now);
    let target = Target::new(TargetType::Booking, id);
    let mut transaction = caller.connection.begin().await?;
    cancellations::cancel_own_purchase(&mut transaction, target, user_id, now).await?;
    let booking = bookings::get_booking(&mut transaction, user_id, id, now).await?;
    transaction.commit().await?;
    drop(caller);
    if booking.receipt.is_some() {
        send_refunds_promptly(&state).await;
    }
    Ok(Json(booking))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct BookingListQuery {
    /// `upcoming` is listed earliest first. `past` includes cancelled bookings.
    #[param(inline)]
    scope: Option<BookingScope>,
}

/// List the caller's bookings, latest start first
///
/// Holds that were replaced, dropped or left to expire are not listed.
#[utoipa::path(get, path = "/me/bookings", tag = "bookings", params(BookingListQuery, PageQuery), responses((status = 200, body = Page<Booking>)))]
async fn list_my_bookings(
    mut caller: Caller,
    Query(query): Query<BookingListQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<Booking>>> {
    bookings::list_bookings(&mut caller.connection, caller.user_id, query.scope, &page, caller.now)
        .await
        .map(Json)
}
