use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, Club, Currency, Feature};
use crate::domain::courts::{self, ClubAvailability, CourtSlot};
use crate::error::Result;
use crate::state::AppState;
use crate::time::LocalDate;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_club_availability)).routes(routes!(list_court_slots))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AvailabilityQuery {
    /// The opening date; the club's today by default. Slots after midnight belong to it.
    #[param(inline)]
    date: Option<LocalDate>,
}

impl AvailabilityQuery {
    fn get_date(&self, club: &Club, caller: &Caller) -> Date {
        self.date.map_or_else(|| club.timezone.to_date(caller.now), |date| date.0)
    }
}

/// Get a club's grid of courts and slots for one date
#[utoipa::path(get, path = "/clubs/{id}/availability", tag = "availability", params(("id" = Uuid, Path), AvailabilityQuery), responses((status = 200, body = ClubAvailability)))]
async fn get_club_availability(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<AvailabilityQuery>,
) -> Result<Json<ClubAvailability>> {
    let club = clubs::get_club(&mut caller.connection, id).await?;
    club.require_feature(Feature::Booking)?;
    let date = query.get_date(&club, &caller);
    courts::get_availability(&mut caller.connection, &club, date, caller.now).await.map(Json)
}

#[derive(Serialize, ToSchema)]
struct CourtSlots {
    date: LocalDate,
    currency: Currency,
    slots: Vec<CourtSlot>,
}

/// List one court's slots for one date
#[utoipa::path(get, path = "/courts/{id}/slots", tag = "availability", params(("id" = Uuid, Path), AvailabilityQuery), responses((status = 200, body = CourtSlots)))]
async fn list_court_slots(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<AvailabilityQuery>,
) -> Result<Json<CourtSlots>> {
    let club = clubs::get_club_by_court(&mut caller.connection, id).await?;
    club.require_feature(Feature::Booking)?;
    let date = query.get_date(&club, &caller);
    let slots =
        courts::list_court_slots(&mut caller.connection, &club, id, date, caller.now).await?;
    Ok(Json(CourtSlots { date: LocalDate(date), currency: club.currency, slots }))
}
