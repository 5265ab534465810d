use std::net::Ipv4Addr;
use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use dinkline_dev::database::{DEFAULT_DATABASE_URL, create_database_if_missing, recreate_database};
use dinkline_dev::fakes::Fakes;
use dinkline_dev::{demo, routes};
use dinkline_server::clock::Clock;
use dinkline_server::config::Settings;
use dinkline_server::state::AppState;
use dinkline_server::{api, database, server};
use jiff::Timestamp;
use tracing_subscriber::EnvFilter;

const POOL_SIZE: u32 = 16;

/// The Dinkline API with a fake mailer, a fake payment gateway and an adjustable clock.
#[derive(Parser)]
struct Arguments {
    /// PostgreSQL address; the database is created if it is missing
    #[arg(long, env, default_value = DEFAULT_DATABASE_URL, hide_env_values = true)]
    database_url: String,

    /// Port to listen on
    #[arg(long, env, default_value_t = 4000)]
    port: u16,

    /// Directory for club photos
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../uploads"))]
    upload_directory: PathBuf,

    /// Log filter, in tracing-subscriber's syntax
    #[arg(long, env = "RUST_LOG", default_value = "warn")]
    log_filter: String,

    /// Drop the database first, with all its data
    #[arg(long)]
    reset_database: bool,

    /// Leave an empty database empty
    #[arg(long)]
    no_demo_data: bool,

    /// Freeze the clock at this RFC 3339 instant before the demo data is loaded
    #[arg(long)]
    frozen_time: Option<Timestamp>,

    /// Print the OpenAPI document and exit
    #[arg(long)]
    print_openapi: bool,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    if arguments.print_openapi {
        print!("{}", api::render_openapi()?);
        return Ok(());
    }
    tracing_subscriber::fmt().with_env_filter(EnvFilter::new(&arguments.log_filter)).init();

    let options = arguments.database_url.parse().context("DATABASE_URL is not a PostgreSQL URL")?;
    create_database_if_missing(&arguments.database_url).await?;
    if arguments.reset_database {
        recreate_database(&arguments.database_url).await?;
    }
    database::run_migrations(&options).await?;
    let pool = database::create_pool(options, POOL_SIZE);
    let fakes = Fakes::default();
    fakes.clock.set_frozen_time(arguments.frozen_time);
    if !arguments.no_demo_data {
        demo::load_demo_data_if_empty(&pool, fakes.clock.now())
            .await
            .context("cannot load the demo data")?;
        demo::print_test_logins();
    }

    let settings = Settings {
        upload_directory: arguments.upload_directory,
        trusted_proxies: Vec::new(),
        sign_in_requests_per_ip: 0,
    };
    let state = AppState::new(pool, fakes.to_services(), settings);
    // Every interface, so that a phone on the same network can connect.
    let listener = server::bind_listener(Ipv4Addr::UNSPECIFIED.into(), arguments.port).await?;
    println!("API listening on port {}", listener.local_addr()?.port());
    server::run_until_signal(listener, routes::create_router(state.clone(), fakes), state).await
}
