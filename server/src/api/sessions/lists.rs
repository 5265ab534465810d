use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::api::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, AreaQuery, Club};
use crate::domain::sessions::{self, SessionFilter, SessionSummary};
use crate::error::Result;
use crate::pagination::{OffsetPage, Page, PageQuery};
use crate::state::AppState;
use crate::time::LocalDate;
use crate::validation::{SKILL_RANGE, validate_range};

/// How many of an area's clubs a search covers.
const AREA_CLUBS: OffsetPage = OffsetPage { offset: 0, fetch_count: 30 };
/// A search by position leaves out clubs that are further away than this.
const MAX_DISTANCE_METERS: i32 = 80_000;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_club_sessions))
        .routes(routes!(search_sessions))
        .routes(routes!(list_my_sessions))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct FilterQuery {
    /// Only sessions that start on this club-local date.
    date: Option<LocalDate>,
    /// Only sessions whose range includes this rating.
    skill: Option<f64>,
}

/// List a club's scheduled and live sessions, soonest first
#[utoipa::path(get, path = "/clubs/{id}/sessions", tag = "sessions", params(("id" = Uuid, Path), FilterQuery, PageQuery), responses((status = 200, body = Page<SessionSummary>)))]
async fn list_club_sessions(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(filter): Query<FilterQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<SessionSummary>>> {
    let club = clubs::get_club(&mut caller.connection, club_id).await?;
    find_sessions(&mut caller, &[club], filter, page).await.map(Json)
}

/// List the scheduled and live sessions of the caller's clubs and of an area, soonest first
#[utoipa::path(get, path = "/sessions", tag = "sessions", params(AreaQuery, FilterQuery, PageQuery), responses((status = 200, body = Page<SessionSummary>)))]
async fn search_sessions(
    mut caller: Caller,
    Query(area): Query<AreaQuery>,
    Query(filter): Query<FilterQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<SessionSummary>>> {
    let mut club_ids = clubs::list_member_club_ids(&mut caller.connection, caller.user_id).await?;
    if let Some(area) = area.to_optional_area()? {
        let mut matches = clubs::search_clubs(&mut caller.connection, &area, AREA_CLUBS).await?;
        matches
            .retain(|club| club.distance_meters.is_none_or(|meters| meters <= MAX_DISTANCE_METERS));
        club_ids.extend(matches.iter().map(|club| club.id));
    }
    let mut clubs = clubs::list_clubs(&mut caller.connection, &club_ids).await?;
    clubs.retain(|club| club.features.open_play);
    find_sessions(&mut caller, &clubs, filter, page).await.map(Json)
}

/// List the scheduled and live sessions in which the caller has an entry, soonest first
#[utoipa::path(get, path = "/me/sessions", tag = "sessions", params(PageQuery), responses((status = 200, body = Page<SessionSummary>)))]
async fn list_my_sessions(
    caller: Caller,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<SessionSummary>>> {
    let Caller { mut connection, user_id, now, .. } = caller;
    let page = page.to_ascending_page()?;
    let found = sessions::list_entered_sessions(&mut connection, user_id, page, now).await?;
    let club_ids: Vec<Uuid> = found.items.iter().map(|session| session.club_id).collect();
    let clubs = clubs::list_clubs(&mut connection, &club_ids).await?;
    sessions::summarise_page(&mut connection, &clubs, found, user_id, now).await.map(Json)
}

async fn find_sessions(
    caller: &mut Caller,
    clubs: &[Club],
    query: FilterQuery,
    page: PageQuery,
) -> Result<Page<SessionSummary>> {
    let skill = query.skill.map(|skill| validate_range("skill", skill, SKILL_RANGE)).transpose()?;
    let filter = SessionFilter { date: query.date.map(|date| date.0), skill };
    let Caller { connection, user_id, now, .. } = caller;
    let found =
        sessions::search_sessions(connection, clubs, filter, page.to_ascending_page()?, *now)
            .await?;
    sessions::summarise_page(connection, clubs, found, *user_id, *now).await
}
