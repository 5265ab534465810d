use anyhow::Context;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

/// The local server's socket, as the operating-system user.
pub const DEFAULT_DATABASE_URL: &str = "postgres:///dinkline_dev";

pub async fn create_database_if_missing(database_url: &str) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(database_url).await.context(
        "cannot connect to PostgreSQL: start it, or set DATABASE_URL to \
         postgres://user:password@host/dinkline_dev",
    )?;
    if !exists {
        Postgres::create_database(database_url)
            .await
            .context("cannot create the database at DATABASE_URL: its role needs CREATEDB")?;
    }
    Ok(())
}

pub async fn recreate_database(database_url: &str) -> anyhow::Result<()> {
    Postgres::force_drop_database(database_url).await.context("cannot drop the database")?;
    create_database_if_missing(database_url).await
}
