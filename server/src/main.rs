use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use dinkline_server::clock::SystemClock;
use dinkline_server::config::Config;
use dinkline_server::domain::payments::PayAtClubGateway;
use dinkline_server::mail::SmtpMailer;
use dinkline_server::state::{AppState, Services};
use dinkline_server::{api, database, server};
use mimalloc::MiMalloc;
use tracing_subscriber::EnvFilter;

/// The system allocator takes an eighth of the server's CPU time under load.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(EnvFilter::new(&config.log_filter))
        .init();

    let services = Services {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, config.mail_from)?),
        payment_gateway: Arc::new(PayAtClubGateway),
    };
    let options = config.database_url.parse().context("DATABASE_URL is not a PostgreSQL URL")?;
    database::run_migrations(&options).await?;
    let pool = database::create_pool(options, config.database_pool_size);
    let state = AppState::new(pool, services, config.settings);

    let listener = server::bind_listener(config.host, config.port).await?;
    server::run_until_signal(listener, api::create_router(state.clone()), state).await
}
