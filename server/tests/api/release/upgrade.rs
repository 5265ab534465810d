//! Data written at schema version 9, migrated to the latest version. The fixture is never edited:
//! if a migration breaks this test, it would break a deployed database too.

use dinkline_server::database::{MIGRATOR, run_migrations};
use jiff::SignedDuration;
use sqlx::AssertSqlSafe;

use super::stop_and_erase_database;
use crate::support::{TestApp, TestClient, TestDatabase, get_id, pluck_field};

const FIXTURE_VERSION: i64 = 9;
const FIXTURE_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/api/release/schema_9.sql");
/// The fixture stores its digest for "Player 1".
const PLAYER_TOKEN: &str = "schema-9-player-token";

async fn load_fixture(database: &TestDatabase) {
    let mut connection = database.connect().await;
    MIGRATOR.run_to(FIXTURE_VERSION, &mut connection).await.unwrap();
    let fixture = AssertSqlSafe(std::fs::read_to_string(FIXTURE_PATH).unwrap());
    sqlx::raw_sql(fixture).execute(&mut connection).await.unwrap();
}

/// Replaces the data of `app` with the upgraded fixture. Returns a new instance and its player.
async fn upgrade_fixture(app: &TestApp) -> (TestApp, TestClient) {
    stop_and_erase_database(app).await;
    load_fixture(&app.database).await;
    run_migrations(&app.database.get_options()).await.unwrap();
    let upgraded = app.start_second_instance().await;
    let player = TestClient { token: Some(PLAYER_TOKEN.to_owned()), ..upgraded.anonymous.clone() };
    (upgraded, player)
}

#[tokio::test]
async fn fixture_has_rows_in_every_table() {
    let database = TestDatabase::create().await;

    load_fixture(&database).await;

    let mut connection = database.connect().await;
    let sql = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'";
    let tables: Vec<String> = sqlx::query_scalar(sql).fetch_all(&mut connection).await.unwrap();
    for table in tables {
        let sql = AssertSqlSafe(format!("SELECT EXISTS (SELECT FROM {table})"));
        let has_rows: bool = sqlx::query_scalar(sql).fetch_one(&mut connection).await.unwrap();
        assert!(has_rows, "table {table} is empty");
    }
}

#[tokio::test]
async fn upgraded_data_is_served() {
    let original = TestApp::start().await;

    let (app, player) = upgrade_fixture(&original).await;

    assert_eq!(player.get("/me").await.assert_status(200)["displayName"], "Player 1");
    assert_eq!(player.list_field("/clubs?city=austin", "name").await, ["Riverside"]);
    assert_eq!(player.list_field("/me/bookings", "start").await, ["2027-06-03T10:00:00-05:00"]);
    assert_eq!(player.list_field("/me/coach-requests", "status").await, ["paid"]);
    assert_eq!(player.list_field("/me/receipts", "total").await, [800, 6000, 2000, 0]);
    assert!(player.list_notification_titles().await.contains(&"Court booked".into()));

    let clubs = player.get("/me/clubs").await.assert_status(200);
    let club = player.get(&format!("/clubs/{}", get_id(&clubs["items"][0]))).await;
    assert_eq!(club.assert_status(200)["rewardBalance"], 88);
    let crews = player.get("/me/crews").await.assert_status(200);
    let crew = player.get(&format!("/crews/{}", get_id(&crews["items"][0]))).await;
    assert_eq!(pluck_field(&crew.assert_status(200)["standings"], "wins"), [1, 0]);
    let sessions = player.get("/me/sessions").await.assert_status(200);
    let live_session =
        sessions["items"].as_array().unwrap().iter().find(|item| item["status"] == "live");
    let queue = player.get(&format!("/queue/{}", get_id(live_session.unwrap()))).await;
    assert_eq!(pluck_field(&queue.assert_status(200)["entries"], "playerCount"), [2, 2]);
    app.assert_invariants().await;
}

#[tokio::test]
async fn upgraded_payment_events_carry_the_columns_of_their_payments() {
    let database = TestDatabase::create().await;
    load_fixture(&database).await;
    let mut connection = database.connect().await;
    let columns = "(events.id, user_id, target_type, amount, discount, settlement_mode)::text";
    let sql = AssertSqlSafe(format!(
        "SELECT {columns} FROM payment_events AS events JOIN payments ON payments.id = payment_id
         ORDER BY events.id"
    ));
    let expected: Vec<String> = sqlx::query_scalar(sql).fetch_all(&mut connection).await.unwrap();

    run_migrations(&database.get_options()).await.unwrap();

    let sql = AssertSqlSafe(format!("SELECT {columns} FROM payment_events AS events ORDER BY id"));
    let actual: Vec<String> = sqlx::query_scalar(sql).fetch_all(&mut connection).await.unwrap();
    assert_eq!(actual, expected);
}

#[tokio::test]
async fn outboxes_are_sent_after_the_upgrade() {
    let original = TestApp::start().await;
    let (app, _) = upgrade_fixture(&original).await;

    app.advance_time(SignedDuration::from_mins(1));
    app.run_jobs().await;

    assert_eq!(app.count_refunds(), 1);
    let emails = app.fakes.mailer.list_emails("player2@example.com");
    assert!(emails.iter().any(|email| email.subject == "A court is free"), "{emails:?}");
    app.assert_invariants().await;
}
