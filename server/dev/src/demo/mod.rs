//! Demo data, relative to the current time. It is written through the domain modules, so it obeys
//! the product's rules.

mod bookings;
mod club_catalog;
mod clubs;
mod coaching;
mod context;
mod crews;
mod desk;
mod queue;
mod sessions;
mod users;

use jiff::Timestamp;
use sqlx::PgPool;

use self::context::Demo;
pub use self::users::print_test_logins;

pub async fn load_demo_data_if_empty(pool: &PgPool, now: Timestamp) -> anyhow::Result<()> {
    if sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM users) AS "exists!""#)
        .fetch_one(pool)
        .await?
    {
        return Ok(());
    }
    let mut connection = pool.acquire().await?;
    let users = users::create_users(&mut connection, now).await?;
    let clubs = clubs::create_clubs(&mut connection, &users, now).await?;
    let demo = Demo { pool: pool.clone(), now, users, clubs };

    crews::load_crews(&demo).await?;
    // Fixed reservations come first; bookings then fill some of the slots that remain.
    queue::load_queue(&demo).await?;
    coaching::load_coaching(&demo).await?;
    sessions::load_sessions(&demo).await?;
    bookings::load_bookings(&demo).await?;
    desk::load_desk_activity(&demo).await?;
    // The demo history's emails would scroll the test logins off the terminal.
    sqlx::query!("DELETE FROM email_outbox").execute(pool).await?;
    Ok(())
}
