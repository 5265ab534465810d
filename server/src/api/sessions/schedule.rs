//! Staff create, edit and cancel sessions.

use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::detail::{SessionDetail, load_session_detail};
use crate::api::extract::{Caller, Json, Path};
use crate::api::refunds::send_refunds_promptly;
use crate::domain::cancellations::{self, Cancellation};
use crate::domain::clubs::{self, Club};
use crate::domain::queue;
use crate::domain::sessions::{
    self, NewSessions, Rotation, Session, SessionSettings, SessionStatus,
};
use crate::error::Result;
use crate::state::AppState;
use crate::time::{LocalDate, LocalTime};
use crate::validation::{
    NAME_LENGTH, NOTE_LENGTH, PRICE_RANGE, SKILL_RANGE, WEEK_COUNT_RANGE, validate_line,
    validate_range,
};

const CAPACITY_RANGE: RangeInclusive<i32> = 1..=500;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_session))
        .routes(routes!(update_session))
        .routes(routes!(cancel_session))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSessionBody {
    /// Makes a retry return the same session.
    id: Option<Uuid>,
    title: String,
    /// A short label, such as "Doubles".
    format: String,
    date: LocalDate,
    start_time: LocalTime,
    /// At or before `startTime` means the next day.
    end_time: LocalTime,
    capacity: i32,
    skill_min: f64,
    skill_max: f64,
    /// For one player.
    price: i64,
    #[serde(default)]
    court_ids: Vec<Uuid>,
    #[serde(default)]
    rotation: Rotation,
    /// More than 1 repeats the session weekly at the same club-local time.
    #[schema(minimum = 1, maximum = 26)]
    week_count: Option<i32>,
    /// Leaves out the weeks in which a court is taken.
    #[serde(default)]
    skip_conflicts: bool,
}

/// Create a session or a weekly series, and return the first session
///
/// If a court is taken, nothing is created and the response is 409 `slot_taken`, whose `details`
/// hold `conflicts [{ start, courtLabels }]` and `availableCount`.
#[utoipa::path(post, path = "/clubs/{id}/sessions", tags = ["sessions", "staff"], params(("id" = Uuid, Path)), request_body = CreateSessionBody, responses((status = 201, body = SessionDetail)))]
async fn create_session(
    mut caller: Caller,
    Path(club_id): Path<Uuid>,
    Json(body): Json<CreateSessionBody>,
) -> Result<(StatusCode, Json<SessionDetail>)> {
    let mut transaction = caller.connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, club_id, caller.user_id).await?;
    let request = NewSessions {
        id: body.id.unwrap_or_else(Uuid::now_v7),
        settings: validate_settings(SessionSettings {
            title: body.title,
            format: body.format,
            date: body.date.0,
            start_time: body.start_time.0,
            end_time: body.end_time.0,
            capacity: body.capacity,
            skill_min: body.skill_min,
            skill_max: body.skill_max,
            price: body.price,
            rotation: body.rotation,
            court_ids: body.court_ids,
        })?,
        week_count: validate_range("weekCount", body.week_count.unwrap_or(1), WEEK_COUNT_RANGE)?,
        skip_conflicts: body.skip_conflicts,
    };
    sessions::create_sessions(&mut transaction, &club, &request, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(load_session_detail(&mut caller, request.id).await?)))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateSessionBody {
    title: Option<String>,
    format: Option<String>,
    date: Option<LocalDate>,
    start_time: Option<LocalTime>,
    end_time: Option<LocalTime>,
    capacity: Option<i32>,
    skill_min: Option<f64>,
    skill_max: Option<f64>,
    price: Option<i64>,
    court_ids: Option<Vec<Uuid>>,
    rotation: Option<Rotation>,
}

/// Edit one session
///
/// A new time notifies the players, and a higher capacity promotes from the waitlist.
#[utoipa::path(patch, path = "/sessions/{id}", tags = ["sessions", "staff"], params(("id" = Uuid, Path)), request_body = UpdateSessionBody, responses((status = 200, body = SessionDetail)))]
async fn update_session(
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<UpdateSessionBody>,
) -> Result<Json<SessionDetail>> {
    let mut transaction = caller.connection.begin().await?;
    let (club, session) = lock_session_as_staff(&mut transaction, id, caller.user_id).await?;
    let current = session.to_settings(&club.timezone);
    let settings = validate_settings(SessionSettings {
        title: body.title.unwrap_or(current.title),
        format: body.format.unwrap_or(current.format),
        date: body.date.map_or(current.date, |date| date.0),
        start_time: body.start_time.map_or(current.start_time, |time| time.0),
        end_time: body.end_time.map_or(current.end_time, |time| time.0),
        capacity: body.capacity.unwrap_or(current.capacity),
        skill_min: body.skill_min.unwrap_or(current.skill_min),
        skill_max: body.skill_max.unwrap_or(current.skill_max),
        price: body.price.unwrap_or(current.price),
        rotation: body.rotation.unwrap_or(current.rotation),
        court_ids: body.court_ids.unwrap_or(current.court_ids),
    })?;
    sessions::update_session(&mut transaction, &club, &session, settings, caller.now).await?;
    queue::sync_with_session(&mut transaction, id, caller.now).await?;
    transaction.commit().await?;
    load_session_detail(&mut caller, id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancelSessionBody {
    /// Shown to the players.
    #[serde(default)]
    reason: String,
    /// Also cancels the later sessions of the same weekly series.
    #[serde(default)]
    include_following: bool,
}

/// Cancel a session, and refund and notify its players
#[utoipa::path(post, path = "/sessions/{id}/cancel", tags = ["sessions", "staff"], params(("id" = Uuid, Path)), request_body = CancelSessionBody, responses((status = 200, body = SessionDetail)))]
async fn cancel_session(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    Json(body): Json<CancelSessionBody>,
) -> Result<Json<SessionDetail>> {
    let (actor_id, now) = (caller.user_id, caller.now);
    let mut transaction = caller.connection.begin().await?;
    let (club, session) = lock_session_as_staff(&mut transaction, id, actor_id).await?;
    let reason = validate_line("reason", &body.reason, NOTE_LENGTH)?;
    if session.status != SessionStatus::Cancelled {
        session.require_open(now)?;
    }
    let mut session_ids = vec![id];
    if body.include_following {
        session_ids.extend(sessions::list_following_session_ids(&mut transaction, &session).await?);
    }
    let cancellation = Cancellation { actor_id, reason: Some(&reason) };
    for session_id in session_ids {
        cancellations::cancel_session(&mut transaction, &club, session_id, cancellation, now)
            .await?;
    }
    transaction.commit().await?;
    let detail = load_session_detail(&mut caller, id).await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(Json(detail))
}

async fn lock_session_as_staff(
    connection: &mut PgConnection,
    session_id: Uuid,
    user_id: Uuid,
) -> Result<(Club, Session)> {
    let club_id = sessions::get_session(connection, session_id).await?.club_id;
    let club = clubs::lock_club_as_staff(connection, club_id, user_id).await?;
    Ok((club, sessions::lock_session(connection, session_id).await?))
}

fn validate_settings(settings: SessionSettings) -> Result<SessionSettings> {
    let skill_min = validate_range("skillMin", settings.skill_min, SKILL_RANGE)?;
    Ok(SessionSettings {
        title: validate_line("title", &settings.title, NAME_LENGTH)?,
        format: validate_line("format", &settings.format, NAME_LENGTH)?,
        capacity: validate_range("capacity", settings.capacity, CAPACITY_RANGE)?,
        skill_max: validate_range("skillMax", settings.skill_max, skill_min..=*SKILL_RANGE.end())?,
        price: validate_range("price", settings.price, PRICE_RANGE)?,
        ..settings
    })
}
