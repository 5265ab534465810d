use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::club_response::{ClubResponse, ClubSummary, load_club_response, load_club_summaries};
use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{
    self, ADDRESS_LENGTH, AreaQuery, COURT_COUNT_RANGE, ClubChanges, ClubLock, ClubMatch,
    Coordinates, Currency, NewClub, OpeningHours,
};
use crate::domain::{coaching, sessions, users};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::ClubTimeZone;
use crate::validation::{NAME_LENGTH, PRICE_RANGE, validate_line, validate_range};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_clubs, create_club))
        .routes(routes!(list_my_clubs))
        .routes(routes!(get_club, update_club))
        .routes(routes!(join_club))
        .routes(routes!(leave_club))
}

/// List clubs by distance, or the clubs of a city
#[utoipa::path(get, path = "/clubs", tag = "clubs", params(AreaQuery, PageQuery), responses((status = 200, body = Page<ClubSummary>)))]
async fn search_clubs(
    mut caller: Caller,
    Query(area): Query<AreaQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<ClubSummary>>> {
    let (area, page) = (area.to_area()?, page.to_offset_page()?);
    let matches = clubs::search_clubs(&mut caller.connection, &area, page).await?;
    let summaries = load_club_summaries(&mut caller.connection, &matches, caller.user_id).await?;
    Ok(Json(page.create_page(summaries)))
}

/// List the caller's clubs, in joining order
#[utoipa::path(get, path = "/me/clubs", tag = "clubs", params(PageQuery), responses((status = 200, body = Page<ClubSummary>)))]
async fn list_my_clubs(
    mut caller: Caller,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<ClubSummary>>> {
    let page = page.to_offset_page()?;
    let matches: Vec<ClubMatch> =
        clubs::list_member_club_ids(&mut caller.connection, caller.user_id)
            .await?
            .into_iter()
            .skip(page.offset as usize)
            .take(page.fetch_count as usize)
            .map(|id| ClubMatch { id, distance_meters: None })
            .collect();
    let summaries = load_club_summaries(&mut caller.connection, &matches, caller.user_id).await?;
    Ok(Json(page.create_page(summaries)))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct OriginQuery {
    /// Latitude to measure `distanceMeters` from.
    lat: Option<f64>,
    /// Longitude to measure `distanceMeters` from.
    lng: Option<f64>,
}

/// Get a club, with the caller's membership and reward balance
#[utoipa::path(get, path = "/clubs/{id}", tag = "clubs", params(("id" = Uuid, Path), OriginQuery), responses((status = 200, body = ClubResponse)))]
async fn get_club(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<OriginQuery>,
) -> Result<Json<ClubResponse>> {
    let origin = Coordinates::parse_optional(query.lat, query.lng)?;
    load_club_response(&mut caller, id, origin).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateClubBody {
    /// Client-generated. Repeating it returns the existing club.
    id: Option<Uuid>,
    name: String,
    city: String,
    address: String,
    lat: f64,
    lng: f64,
    /// An IANA name, such as America/Chicago.
    timezone: String,
    /// An ISO 4217 code.
    currency: String,
    /// The price of 30 minutes, in minor units.
    slot_price: i64,
    court_count: i32,
    opening_hours: Vec<OpeningHours>,
}

impl CreateClubBody {
    fn into_new_club(self) -> Result<NewClub> {
        let Coordinates { lat, lng } = Coordinates::parse(self.lat, self.lng)?;
        clubs::validate_opening_hours(&self.opening_hours)?;
        Ok(NewClub {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            name: validate_line("name", &self.name, NAME_LENGTH)?,
            city: validate_line("city", &self.city, NAME_LENGTH)?,
            address: validate_line("address", &self.address, ADDRESS_LENGTH)?,
            lat,
            lng,
            timezone: ClubTimeZone::parse(&self.timezone)?,
            currency: Currency::parse(&self.currency)?,
            slot_price: validate_range("slotPrice", self.slot_price, PRICE_RANGE)?,
            court_count: validate_range("courtCount", self.court_count, COURT_COUNT_RANGE)?,
            opening_hours: self.opening_hours,
        })
    }
}

/// Create a club, with the caller as its first staff member
#[utoipa::path(post, path = "/clubs", tag = "clubs", request_body = CreateClubBody, responses((status = 201, body = ClubResponse)))]
async fn create_club(
    mut caller: Caller,
    Json(body): Json<CreateClubBody>,
) -> Result<(StatusCode, Json<ClubResponse>)> {
    let club = body.into_new_club()?;
    let mut transaction = caller.connection.begin().await?;
    users::lock_user(&mut transaction, caller.user_id).await?;
    clubs::create_club(&mut transaction, &club, caller.user_id, caller.now).await?;
    // Fails when the client-generated ID belongs to someone else's club.
    clubs::require_staff(&mut transaction, club.id, caller.user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(load_club_response(&mut caller, club.id, None).await?)))
}

/// Change a club's details, prices, limits, features or reward rule
///
/// Existing reservations keep their prices and cancellation deadlines.
#[utoipa::path(patch, path = "/clubs/{id}", tags = ["clubs", "staff"], params(("id" = Uuid, Path)), request_body = ClubChanges, responses((status = 200, body = ClubResponse)))]
async fn update_club(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(changes): Json<ClubChanges>,
) -> Result<Json<ClubResponse>> {
    let mut transaction = caller.connection.begin().await?;
    let previous = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    clubs::update_club(&mut transaction, id, changes).await?;
    if !previous.features.open_play {
        sessions::refresh_club_waitlists(&mut transaction, id, caller.now).await?;
    }
    transaction.commit().await?;
    load_club_response(&mut caller, id, None).await.map(Json)
}

/// Join a club
#[utoipa::path(post, path = "/clubs/{id}/join", tag = "clubs", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn join_club(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    let club = clubs::get_club(&mut caller.connection, id).await?;
    clubs::join_club(&mut caller.connection, club.id, caller.user_id, caller.now).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Leave a club
///
/// Bookings, points and amounts due are kept. The last staff member gets `last_staff_member`.
#[utoipa::path(post, path = "/clubs/{id}/leave", tag = "clubs", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn leave_club(mut caller: Caller, Path(id): Path<Uuid>) -> Result<StatusCode> {
    let club = clubs::get_club(&mut caller.connection, id).await?;
    let mut transaction = caller.connection.begin().await?;
    clubs::lock_club(&mut transaction, club.id, ClubLock::Exclusive).await?;
    clubs::leave_club(&mut transaction, club.id, caller.user_id, caller.now).await?;
    coaching::unpublish_coach(&mut transaction, club.id, caller.user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
