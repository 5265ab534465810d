use std::ops::RangeInclusive;

use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::Connection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, MembershipRole};
use crate::domain::coaching;
use crate::domain::members::{
    self, Member, MemberCounts, MemberFilter, MemberPurchase, MemberStatistics, PointAdjustment,
};
use crate::domain::rewards::{self, RewardEntry};
use crate::error::{Error, Result};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::{validate_line, validate_range};

const SEARCH_LENGTH: RangeInclusive<usize> = 0..=254;
const REASON_LENGTH: RangeInclusive<usize> = 1..=200;
const POINTS_RANGE: RangeInclusive<i64> = -1_000_000..=1_000_000;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_members))
        .routes(routes!(get_member_counts))
        .routes(routes!(get_member, update_member))
        .routes(routes!(list_member_purchases))
        .routes(routes!(list_member_reward_entries, adjust_member_points))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
struct MemberPath {
    /// The club's ID.
    id: Uuid,
    user_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MemberQuery {
    /// Part of a name, or the start of an email address. Ignores case and accents.
    search: Option<String>,
    #[param(inline)]
    filter: Option<MemberFilter>,
}

/// List a club's members by name
#[utoipa::path(get, path = "/clubs/{id}/members", tags = ["members", "staff"], params(("id" = Uuid, Path), MemberQuery, PageQuery), responses((status = 200, body = Page<Member>)))]
async fn list_members(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<MemberQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<Member>>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, id, caller.user_id).await?;
    let search = validate_line("search", &query.search.unwrap_or_default(), SEARCH_LENGTH)?;
    let page = page.to_offset_page()?;
    members::search_members(&mut caller.connection, &club, &search, query.filter, page)
        .await
        .map(Json)
}

/// Count a club's members, staff and coaches
#[utoipa::path(get, path = "/clubs/{id}/member-counts", tags = ["members", "staff"], params(("id" = Uuid, Path)), responses((status = 200, body = MemberCounts)))]
async fn get_member_counts(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<MemberCounts>> {
    clubs::require_staff(&mut caller.connection, id, caller.user_id).await?;
    members::count_members(&mut caller.connection, id).await.map(Json)
}

#[derive(Serialize, ToSchema)]
struct MemberDetail {
    #[serde(flatten)]
    member: Member,
    #[serde(flatten)]
    statistics: MemberStatistics,
}

/// Get a current or former member, with their totals at the club
#[utoipa::path(get, path = "/clubs/{id}/members/{userId}", tags = ["members", "staff"], params(MemberPath), responses((status = 200, body = MemberDetail)))]
async fn get_member(
    mut caller: Caller,
    Path(path): Path<MemberPath>,
) -> Result<Json<MemberDetail>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, path.id, caller.user_id).await?;
    let connection = &mut *caller.connection;
    Ok(Json(MemberDetail {
        member: members::get_member(connection, &club, path.user_id).await?,
        statistics: members::get_member_statistics(connection, club.id, path.user_id).await?,
    }))
}

#[derive(Deserialize, ToSchema)]
struct UpdateMemberBody {
    role: Option<MembershipRole>,
    suspended: Option<bool>,
}

/// Add or remove a member's staff role, or suspend or reinstate them
///
/// Staff cannot be suspended, and the last staff member cannot be removed.
#[utoipa::path(patch, path = "/clubs/{id}/members/{userId}", tags = ["members", "staff"], params(MemberPath), request_body = UpdateMemberBody, responses((status = 200, body = Member)))]
async fn update_member(
    mut caller: Caller,
    Path(MemberPath { id, user_id }): Path<MemberPath>,
    Json(body): Json<UpdateMemberBody>,
) -> Result<Json<Member>> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, id, caller.user_id).await?;
    if let Some(role) = body.role {
        members::set_role(&mut transaction, &club, user_id, role, caller.now).await?;
    }
    if let Some(suspended) = body.suspended {
        members::set_suspended(&mut transaction, &club, user_id, suspended, caller.now).await?;
    }
    if body.suspended == Some(true) {
        coaching::unpublish_coach(&mut transaction, id, user_id).await?;
    }
    let member = members::get_member(&mut transaction, &club, user_id).await?;
    transaction.commit().await?;
    Ok(Json(member))
}

/// List a member's bookings, sessions and lessons at the club, latest first
#[utoipa::path(get, path = "/clubs/{id}/members/{userId}/purchases", tags = ["members", "staff"], params(MemberPath, PageQuery), responses((status = 200, body = Page<MemberPurchase>)))]
async fn list_member_purchases(
    mut caller: Caller,
    Path(path): Path<MemberPath>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<MemberPurchase>>> {
    let club = clubs::get_club_as_staff(&mut caller.connection, path.id, caller.user_id).await?;
    let page = page.to_descending_page()?;
    members::list_member_purchases(&mut caller.connection, &club, path.user_id, page)
        .await
        .map(Json)
}

/// List a member's points history at the club, newest first
#[utoipa::path(get, path = "/clubs/{id}/members/{userId}/rewards", tags = ["members", "staff"], params(MemberPath, PageQuery), responses((status = 200, body = Page<RewardEntry>)))]
async fn list_member_reward_entries(
    mut caller: Caller,
    Path(path): Path<MemberPath>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<RewardEntry>>> {
    clubs::require_staff(&mut caller.connection, path.id, caller.user_id).await?;
    let page = page.to_descending_page()?;
    rewards::list_ledger_entries(&mut caller.connection, path.id, path.user_id, page)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct AdjustPointsBody {
    /// Client-generated. Repeating it has no second effect.
    id: Option<Uuid>,
    /// Negative to remove points.
    points: i64,
    /// Shown in the member's points history.
    reason: String,
}

/// Add or remove a member's points
#[utoipa::path(post, path = "/clubs/{id}/members/{userId}/rewards", tags = ["members", "staff"], params(MemberPath), request_body = AdjustPointsBody, responses((status = 204)))]
async fn adjust_member_points(
    mut caller: Caller,
    Path(path): Path<MemberPath>,
    Json(body): Json<AdjustPointsBody>,
) -> Result<StatusCode> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, path.id, caller.user_id).await?;
    if body.points == 0 {
        return Err(Error::invalid_value("points", "must not be 0"));
    }
    let adjustment = PointAdjustment {
        id: body.id.unwrap_or_else(Uuid::now_v7),
        user_id: path.user_id,
        actor_id: caller.user_id,
        points: validate_range("points", body.points, POINTS_RANGE)?,
        reason: validate_line("reason", &body.reason, REASON_LENGTH)?,
    };
    members::adjust_points(&mut transaction, &club, adjustment, caller.now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
