use axum::http::header;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::clubs::{self, Currency};
use crate::domain::reports::{self, CourtUse, DateRange, Revenue};
use crate::error::Result;
use crate::state::AppState;
use crate::time::LocalDate;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_report)).routes(routes!(export_report))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ReportQuery {
    /// The first day.
    from: LocalDate,
    /// The last day. The range has at most 366 days.
    to: LocalDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Report {
    currency: Currency,
    revenue: Revenue,
    court_use: CourtUse,
}

/// Get the club's revenue and court use
#[utoipa::path(get, path = "/clubs/{id}/report", tags = ["reports", "staff"], params(("id" = Uuid, Path), ReportQuery), responses((status = 200, body = Report)))]
async fn get_report(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(query): Query<ReportQuery>,
) -> Result<Json<Report>> {
    let connection = &mut caller.connection;
    let club = clubs::get_club_as_staff(connection, club_id, caller.user_id).await?;
    let range = DateRange::new(query.from.0, query.to.0)?;
    Ok(Json(Report {
        currency: club.currency,
        revenue: reports::calculate_revenue(connection, &club, range).await?,
        court_use: reports::calculate_court_use(connection, &club, range).await?,
    }))
}

/// Export the club's payment events as CSV
#[utoipa::path(get, path = "/clubs/{id}/report/export", tags = ["reports", "staff"], params(("id" = Uuid, Path), ReportQuery), responses((status = 200, body = String, content_type = "text/csv")))]
async fn export_report(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Query(query): Query<ReportQuery>,
) -> Result<impl IntoResponse> {
    let club = clubs::get_club_as_staff(&mut caller.connection, club_id, caller.user_id).await?;
    let range = DateRange::new(query.from.0, query.to.0)?;
    let content = reports::export_payment_events(&mut caller.connection, &club, range).await?;
    Ok(([(header::CONTENT_TYPE, "text/csv; charset=utf-8")], content))
}
