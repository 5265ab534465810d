//! Start-up and graceful shutdown, shared by the release binary, the development binary and tests.

use std::net::{IpAddr, SocketAddr};
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::state::AppState;
use crate::{events, jobs};

/// Together below 30 s, after which process managers commonly send SIGKILL.
const REQUEST_DRAIN_TIMEOUT: Duration = Duration::from_secs(10);
const TASK_DRAIN_TIMEOUT: Duration = Duration::from_secs(15);

pub async fn bind_listener(host: IpAddr, port: u16) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host, port)).await.with_context(|| format!("cannot listen on {host}:{port}"))
}

/// Serves requests and runs the background jobs until SIGINT or SIGTERM.
pub async fn run_until_signal(
    listener: TcpListener,
    router: Router,
    state: AppState,
) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });

    let mut scheduler = jobs::start_scheduler(&state).await?;
    serve_requests(listener, router, state.clone()).await?;
    scheduler.shutdown().await?;
    state.tasks.close();
    if tokio::time::timeout(TASK_DRAIN_TIMEOUT, state.tasks.wait()).await.is_err() {
        tracing::warn!(
            task_count = state.tasks.len(),
            "leaving unfinished tasks to the next job run"
        );
    }
    Ok(())
}

/// Serves requests until `state.shutdown` is cancelled and the requests in progress have ended, or
/// `REQUEST_DRAIN_TIMEOUT` has elapsed.
pub async fn serve_requests(
    listener: TcpListener,
    router: Router,
    state: AppState,
) -> anyhow::Result<()> {
    let event_listener = events::connect_listener(&state.pool).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let server = axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let drain_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(REQUEST_DRAIN_TIMEOUT).await;
        tracing::warn!("closing connections whose requests have not ended");
    };
    tokio::select! {
        result = server => Ok(result?),
        () = drain_deadline => Ok(()),
        () = state.event_hub.forward_events(&state.pool, event_listener) => Ok(()),
    }
}
