use std::time::Duration;

use axum::Router;
use axum::body::Body;
use axum::extract::State;
use axum::handler::HandlerWithoutStateExt;
use axum::http::{HeaderValue, Response, StatusCode, header};
use serde::Serialize;
use tower_http::services::ServeDir;
use tower_http::set_header::SetResponseHeaderLayer;
use tracing::Instrument;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::error_response::handle_unknown_path;
use super::extract::{Caller, Json, Path};
use super::middleware::read_body;
use crate::config::Settings;
use crate::domain::club_photos;
use crate::domain::clubs::{self, PHOTO_URL_PREFIX};
use crate::error::{Error, Result};
use crate::state::AppState;

const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;
/// Covers the transfer and the conversion. Below the app's upload timeout of 60 s.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(55);
const CACHE_FOREVER: HeaderValue = HeaderValue::from_static("public, max-age=31536000, immutable");

/// These routes apply their own body limit and timeout.
pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload_club_photo, delete_club_photo))
}

/// Serves the photos without authentication, as image components cannot send a bearer token.
pub fn create_file_router(settings: &Settings) -> Router<AppState> {
    let files = ServeDir::new(&settings.upload_directory)
        .append_index_html_on_directories(false)
        .fallback(handle_unknown_path.into_service());
    let cache_control =
        SetResponseHeaderLayer::overriding(header::CACHE_CONTROL, |response: &Response<Body>| {
            response.status().is_success().then_some(CACHE_FOREVER)
        });
    Router::new().nest_service(PHOTO_URL_PREFIX, files).route_layer(cache_control)
}

/// A JPEG, PNG or WebP file of at most 8 MB and 40 megapixels.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "describes the request body in the OpenAPI document")]
struct PhotoFile(Vec<u8>);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClubPhoto {
    #[schema(required)]
    photo_url: Option<String>,
}

/// Replace a club's photo
#[utoipa::path(put, path = "/clubs/{id}/photo", tags = ["clubs", "staff"], params(("id" = Uuid, Path)), request_body(content = PhotoFile, content_type = "application/octet-stream"), responses((status = 200, body = ClubPhoto)))]
async fn upload_club_photo(
    State(state): State<AppState>,
    mut caller: Caller,
    Path(id): Path<Uuid>,
    body: Body,
) -> Result<Json<ClubPhoto>> {
    let user_id = caller.user_id;
    clubs::require_staff(&mut caller.connection, id, user_id).await?;
    drop(caller);

    let conversion =
        async { club_photos::convert_photo(read_body(body, MAX_UPLOAD_BYTES).await?).await };
    let jpeg = tokio::time::timeout(UPLOAD_TIMEOUT, conversion)
        .await
        .map_err(|elapsed| Error::unavailable("photo upload", elapsed))??;

    replace_photo(&state, id, user_id, Some(jpeg)).await?;
    let club = clubs::get_club(&mut *state.pool.acquire().await?, id).await?;
    Ok(Json(ClubPhoto { photo_url: club.get_photo_url() }))
}

/// Remove a club's photo
#[utoipa::path(delete, path = "/clubs/{id}/photo", tags = ["clubs", "staff"], params(("id" = Uuid, Path)), responses((status = 204)))]
async fn delete_club_photo(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<StatusCode> {
    let user_id = caller.user_id;
    drop(caller);
    replace_photo(&state, id, user_id, None).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Runs as a task, which continues after a client disconnects.
async fn replace_photo(
    state: &AppState,
    club_id: Uuid,
    staff_id: Uuid,
    jpeg: Option<Vec<u8>>,
) -> Result<()> {
    let mut connection = state.pool.acquire().await?;
    let directory = state.settings.upload_directory.clone();
    let replacement = async move {
        club_photos::replace_photo(&mut connection, &directory, club_id, staff_id, jpeg.as_deref())
            .await
    };
    state.tasks.spawn(replacement.in_current_span()).await.map_err(Error::internal)?
}
