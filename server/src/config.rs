//! Configuration, read from flags or environment variables.

use std::net::IpAddr;
use std::path::PathBuf;

use clap::{Args, Parser};
use ipnet::IpNet;
use lettre::message::Mailbox;

/// The Dinkline HTTP API.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL address, such as postgres://user:password@host/dinkline
    #[arg(long, env, value_name = "DATABASE_URL", hide_env_values = true)]
    pub database_url: String,

    /// SMTP address, such as smtps://user:password@host
    #[arg(long, env, value_name = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of every email, such as "Dinkline <hello@your-domain>"
    #[arg(long, env, value_name = "MAIL_FROM")]
    pub mail_from: Mailbox,

    /// Address to listen on
    #[arg(long, env = "BIND_ADDRESS", default_value = "0.0.0.0")]
    pub host: IpAddr,

    /// Port to listen on
    #[arg(long, env, default_value_t = 4000)]
    pub port: u16,

    /// Maximum number of pooled database connections
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,

    /// Log filter, in tracing-subscriber's syntax
    #[arg(long, env = "RUST_LOG", default_value = "info,sqlx=warn,tokio_cron_scheduler=warn")]
    pub log_filter: String,

    #[command(flatten)]
    pub settings: Settings,
}

/// The part of the configuration that request handlers read.
#[derive(Args, Clone, Debug)]
pub struct Settings {
    /// Directory for club photos, shared by all instances
    #[arg(long, env, default_value = "uploads")]
    pub upload_directory: PathBuf,

    /// Comma-separated addresses or networks of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// Sign-in requests that one client IP address may send in an hour; 0 disables the limit
    #[arg(long, env, default_value_t = 600)]
    pub sign_in_requests_per_ip: u32,
}

fn parse_network(text: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let text = text.trim();
    text.parse::<IpAddr>().map(IpNet::from).or_else(|_| text.parse())
}
