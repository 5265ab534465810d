use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::api::extract::{Caller, Json, Path};
use crate::api::refunds::send_refunds_promptly;
use crate::domain::cancellations::{self, Cancellation};
use crate::domain::clubs;
use crate::domain::payments::{Target, TargetType};
use crate::domain::sessions::{self, JoinRequest, SessionEntry};
use crate::error::{Error, Result};
use crate::state::AppState;
use crate::validation::{NAME_LENGTH, validate_line, validate_range};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_session_entry))
        .routes(routes!(cancel_session_entry))
        .routes(routes!(release_session_entry))
        .routes(routes!(remove_session_entry))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSessionEntryBody {
    /// The player and their guests.
    #[schema(minimum = 1, maximum = 4)]
    party_size: i32,
    /// At most `partySize - 1` names. Blank ones are ignored.
    #[serde(default)]
    guest_names: Vec<String>,
}

/// Join a session, or its waitlist if the party does not fit
///
/// A party that fits is held for 10 minutes, until checkout. Repeating the request returns the
/// same entry.
#[utoipa::path(post, path = "/sessions/{id}/entries", tag = "sessions", params(("id" = Uuid, Path)), request_body = CreateSessionEntryBody, responses((status = 201, body = SessionEntry)))]
async fn create_session_entry(
    mut caller: Caller,
    Path(session_id): Path<Uuid>,
    Json(body): Json<CreateSessionEntryBody>,
) -> Result<(StatusCode, Json<SessionEntry>)> {
    let party_size = validate_range("partySize", body.party_size, 1..=4)?;
    let guest_names = validate_guest_names(&body.guest_names, party_size)?;
    let request = JoinRequest { session_id, user_id: caller.user_id, party_size, guest_names };
    let entry_id = sessions::join_session(&mut caller.connection, request, caller.now).await?;
    Ok((StatusCode::CREATED, Json(load_entry(&mut caller, entry_id).await?)))
}

/// Leave a session or its waitlist, with a refund of any payment
#[utoipa::path(post, path = "/session-entries/{id}/cancel", tag = "sessions", params(("id" = Uuid, Path)), responses((status = 200, body = SessionEntry)))]
async fn cancel_session_entry(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<SessionEntry>> {
    let target = Target::new(TargetType::Session, id);
    let mut transaction = caller.connection.begin().await?;
    cancellations::cancel_own_purchase(&mut transaction, target, caller.user_id, caller.now)
        .await?;
    transaction.commit().await?;
    let entry = load_entry(&mut caller, id).await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(Json(entry))
}

/// Give up joined spots after the cancellation deadline, with no refund
#[utoipa::path(post, path = "/session-entries/{id}/release", tag = "sessions", params(("id" = Uuid, Path)), responses((status = 200, body = SessionEntry)))]
async fn release_session_entry(
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<SessionEntry>> {
    let mut transaction = caller.connection.begin().await?;
    cancellations::release_session_entry(&mut transaction, id, caller.user_id, caller.now).await?;
    transaction.commit().await?;
    load_entry(&mut caller, id).await.map(Json)
}

/// Remove a party from a session, with a refund whatever the deadline is
#[utoipa::path(post, path = "/session-entries/{id}/remove", tags = ["sessions", "staff"], params(("id" = Uuid, Path)), responses((status = 200, body = SessionEntry)))]
async fn remove_session_entry(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<SessionEntry>> {
    let session_id = sessions::get_entry(&mut caller.connection, id).await?.session_id;
    let club_id = sessions::get_session(&mut caller.connection, session_id).await?.club_id;
    let club = clubs::get_club_as_staff(&mut caller.connection, club_id, caller.user_id).await?;

    let target = Target::new(TargetType::Session, id);
    let cancellation =
        Cancellation { actor_id: caller.user_id, reason: Some("The club took you off the list") };
    let mut transaction = caller.connection.begin().await?;
    cancellations::cancel_purchase(&mut transaction, &club, target, cancellation, caller.now)
        .await?;
    transaction.commit().await?;
    let entry = load_entry(&mut caller, id).await?;
    drop(caller);
    send_refunds_promptly(&state).await;
    Ok(Json(entry))
}

async fn load_entry(caller: &mut Caller, entry_id: Uuid) -> Result<SessionEntry> {
    let entry = sessions::get_entry(&mut caller.connection, entry_id).await?;
    let state =
        sessions::load_session_state(&mut caller.connection, entry.session_id, caller.now).await?;
    Ok(state.describe_entry(state.get_current_entry(&entry)))
}

fn validate_guest_names(names: &[String], party_size: i32) -> Result<Vec<String>> {
    let names = names
        .iter()
        .filter(|name| !name.trim().is_empty())
        .map(|name| validate_line("guestNames", name, NAME_LENGTH))
        .collect::<Result<Vec<_>>>()?;
    let guest_count = party_size as usize - 1;
    if names.len() > guest_count {
        let requirement = format!("must have at most {guest_count} names, got {}", names.len());
        return Err(Error::invalid_value("guestNames", requirement));
    }
    Ok(names)
}
