use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, AreaQuery, Club, ClubMatch};
use crate::domain::courts::{self, CourtOffer};
use crate::error::{Error, Result};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::time::{LocalDate, LocalTime, Period, RequestTime};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_availability))
        .routes(routes!(list_my_free_times))
        .routes(routes!(list_club_free_times))
        .routes(routes!(list_court_alternatives))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CourtSearchQuery {
    /// In each club's own timezone.
    #[param(inline)]
    date: LocalDate,
    #[param(inline)]
    start_time: LocalTime,
    /// 30, 60, 90 or 120.
    minutes: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CourtSearchResult {
    #[serde(flatten)]
    offer: CourtOffer,
    /// The club's opening date, which is the day before `start` for a time after midnight.
    opening_date: LocalDate,
    club_name: String,
    city: String,
    #[schema(required)]
    photo_url: Option<String>,
    /// Null in a city search.
    #[schema(required)]
    distance_meters: Option<i32>,
}

/// Find a free court at each nearby club, nearest first
///
/// A page covers `limit` clubs and omits those with no free court, so it can be short or empty
/// and still have a `nextCursor`.
#[utoipa::path(get, path = "/availability", tag = "availability", params(AreaQuery, CourtSearchQuery, PageQuery), responses((status = 200, body = Page<CourtSearchResult>)))]
async fn search_availability(
    mut caller: Caller,
    Query(area): Query<AreaQuery>,
    Query(query): Query<CourtSearchQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<CourtSearchResult>>> {
    let (area, page) = (area.to_area()?, page.to_offset_page()?);
    let slot_count = courts::validate_minutes(query.minutes)?;
    let connection = &mut caller.connection;
    let matches = page.create_page(clubs::search_clubs(connection, &area, page).await?);
    let club_ids: Vec<Uuid> = matches.items.iter().map(|item| item.id).collect();
    let clubs = clubs::list_clubs(connection, &club_ids).await?;
    let start = (query.date.0, query.start_time.0);
    let offers = courts::list_offers_at(connection, &clubs, start, slot_count, caller.now).await?;
    let items = offers.into_iter().map(|offer| to_result(offer, &clubs, &matches.items));
    Ok(Json(Page { items: items.collect::<Result<_>>()?, next_cursor: matches.next_cursor }))
}

fn to_result(
    offer: CourtOffer,
    clubs: &[Club],
    matches: &[ClubMatch],
) -> Result<CourtSearchResult> {
    let club = clubs.iter().find(|club| club.id == offer.club_id);
    let club = club.ok_or_else(|| Error::not_found("club", offer.club_id))?;
    let club_match = matches.iter().find(|item| item.id == club.id);
    Ok(CourtSearchResult {
        opening_date: LocalDate(courts::get_grid_date(club, offer.start.timestamp())?),
        offer,
        club_name: club.name.clone(),
        city: club.city.clone(),
        photo_url: club.get_photo_url(),
        distance_meters: club_match.and_then(|item| item.distance_meters),
    })
}

#[derive(Serialize, ToSchema)]
struct CourtOffers {
    items: Vec<CourtOffer>,
}

/// List the next three free hours at each of the caller's clubs
#[utoipa::path(get, path = "/me/free-times", tag = "availability", responses((status = 200, body = CourtOffers)))]
async fn list_my_free_times(mut caller: Caller) -> Result<Json<CourtOffers>> {
    let club_ids = clubs::list_member_club_ids(&mut caller.connection, caller.user_id).await?;
    let clubs = clubs::list_clubs(&mut caller.connection, &club_ids).await?;
    let items = courts::list_next_offers(&mut caller.connection, &clubs, caller.now).await?;
    Ok(Json(CourtOffers { items }))
}

/// List the next three free hours at a club
#[utoipa::path(get, path = "/clubs/{id}/free-times", tag = "availability", params(("id" = Uuid, Path)), responses((status = 200, body = CourtOffers)))]
async fn list_club_free_times(
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<CourtOffers>> {
    let club = clubs::get_club(&mut caller.connection, id).await?;
    let items = courts::list_next_offers(&mut caller.connection, &[club], caller.now).await?;
    Ok(Json(CourtOffers { items }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AlternativesQuery {
    #[param(inline)]
    start: RequestTime,
    #[param(inline)]
    end: RequestTime,
}

/// List the club's free times nearest to a taken one, with the same duration
#[utoipa::path(get, path = "/courts/{id}/alternatives", tag = "availability", params(("id" = Uuid, Path), AlternativesQuery), responses((status = 200, body = CourtOffers)))]
async fn list_court_alternatives(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<AlternativesQuery>,
) -> Result<Json<CourtOffers>> {
    let period = Period::new(query.start.0, query.end.0);
    let slot_count = courts::validate_duration(period)?;
    let (connection, now) = (&mut caller.connection, caller.now);
    let club = clubs::get_club_by_court(connection, id).await?;
    let items =
        courts::list_alternatives(connection, &club, id, period.start, slot_count, now).await?;
    Ok(Json(CourtOffers { items }))
}
