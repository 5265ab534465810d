use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use axum::extract::State;
use axum::response::IntoResponse;
use axum::response::sse::{self, KeepAlive, Sse};
use futures_util::{StreamExt, stream};
use serde_json::json;
use tokio::sync::broadcast;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::Caller;
use crate::domain::auth::{self, TokenDigest};
use crate::error::Result;
use crate::events::Event;
use crate::state::AppState;

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(15);

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(stream_events))
}

/// Stream the caller's live updates as server-sent events
///
/// A `notification` event carries a Notification, and a `queue` event `sessionId` and `version`.
/// The stream opens with a comment and repeats one every 15 s. Events are not replayed: when the
/// stream ends, reconnect and refetch.
#[utoipa::path(get, path = "/events", tag = "events", responses((status = 200, content_type = "text/event-stream", body = String)))]
async fn stream_events(
    State(state): State<AppState>,
    mut caller: Caller,
) -> Result<impl IntoResponse> {
    let receiver = state.event_hub.subscribe(caller.user_id);
    // A revocation just before the subscription would otherwise go unnoticed.
    auth::authenticate_token(&mut caller.connection, &caller.token_digest, caller.now).await?;

    let shutdown = state.shutdown.clone().cancelled_owned();
    let subscription = Subscription { state, receiver, token_digest: caller.token_digest };
    let events = stream::unfold(subscription, |mut subscription| async {
        subscription.receive_event().await.map(|event| (event, subscription))
    });
    let stream = stream::iter([sse::Event::default().comment("open")])
        .chain(events)
        .take_until(shutdown)
        .map(Ok::<_, Infallible>);
    let sse = Sse::new(stream).keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL));
    // Without this header nginx buffers the stream.
    Ok(([("x-accel-buffering", "no")], sse))
}

struct Subscription {
    state: AppState,
    receiver: broadcast::Receiver<Arc<Event>>,
    token_digest: TokenDigest,
}

impl Subscription {
    /// Returns `None` when events have been lost or the auth token is no longer valid.
    async fn receive_event(&mut self) -> Option<sse::Event> {
        loop {
            let (name, data) = match &*self.receiver.recv().await.ok()? {
                Event::Notification(notification) => ("notification", notification.clone()),
                Event::Queue { session_id, version } => {
                    ("queue", json!({ "sessionId": session_id, "version": version }))
                }
                Event::AuthTokenRevoked => {
                    self.verify_token().await.ok()?;
                    continue;
                }
            };
            return Some(sse::Event::default().event(name).data(data.to_string()));
        }
    }

    async fn verify_token(&self) -> Result<()> {
        let mut connection = self.state.pool.acquire().await?;
        let now = self.state.clock.now();
        auth::authenticate_token(&mut connection, &self.token_digest, now).await.map(drop)
    }
}
