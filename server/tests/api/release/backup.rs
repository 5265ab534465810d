//! `pg_dump` and a copy of the upload directory, restored after the loss of both originals.

use std::path::Path;

use dinkline_server::database::run_migrations;
use serde_json::Value;
use tempfile::TempDir;
use tokio::process::Command;

use super::stop_and_erase_database;
use crate::support::{
    OWNER_ROLE, PopulatedClub, TestApp, create_png, list_read_operations, load_document,
};

async fn run_command(command: &mut Command) {
    let output = command.output().await.unwrap();
    assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
}

async fn copy_directory(source: &Path, destination: &Path) {
    run_command(Command::new("cp").arg("-R").args([source, destination])).await;
}

/// Backs up, destroys and restores the data of `app`. Returns a new instance that serves it.
async fn restore_from_backup(app: &TestApp) -> TestApp {
    let (database_url, uploads) = (&app.database.url, &app.state.settings.upload_directory);
    let backup = TempDir::new().unwrap();
    let (dump, uploads_copy) = (backup.path().join("database.dump"), backup.path().join("uploads"));
    run_command(
        Command::new("pg_dump")
            .args(["--format=custom", "--dbname", database_url, "--file"])
            .arg(&dump),
    )
    .await;
    copy_directory(uploads, &uploads_copy).await;

    stop_and_erase_database(app).await;
    std::fs::remove_dir_all(uploads).unwrap();

    let owner_url = app.database.transfer_ownership().await;
    let options = ["--no-owner", "--exit-on-error", "--role", OWNER_ROLE, "--dbname", database_url];
    run_command(Command::new("pg_restore").args(options).arg(&dump)).await;
    copy_directory(&uploads_copy, uploads).await;
    run_migrations(&owner_url.parse().unwrap()).await.unwrap();
    app.start_second_instance().await
}

/// Returns the path and the body of every read, each of which must return 200.
async fn read_every_resource(app: &TestApp, fixture: &PopulatedClub) -> Vec<(String, Value)> {
    let mut responses = Vec::new();
    for operation in list_read_operations(&load_document()) {
        let body = fixture.read_resource(app, &operation).await.assert_status(200);
        responses.push((operation.path.to_owned(), body));
    }
    responses
}

#[tokio::test]
async fn backup_restored_by_a_non_superuser_serves_the_same_data() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;
    let photo_url = fixture.club.upload_photo(create_png()).await;
    let expected_photo = app.anonymous.download_file(&photo_url).await;
    let expected_responses = read_every_resource(&app, &fixture).await;

    let restored = restore_from_backup(&app).await;

    let responses = read_every_resource(&restored, &fixture).await;
    for (response, expected_response) in responses.iter().zip(&expected_responses) {
        assert_eq!(response, expected_response);
    }
    assert_eq!(restored.anonymous.download_file(&photo_url).await, expected_photo);
    assert_eq!(restored.database.list_table_owners().await, [OWNER_ROLE]);
    restored.assert_invariants().await;
}

#[tokio::test]
async fn restored_database_computes_generated_columns() {
    let app = TestApp::start().await;
    app.create_club_with(|club| club.city = "São Paulo".to_owned()).await;

    let restored = restore_from_backup(&app).await;

    let club = restored.create_club_with(|club| club.city = "SAO PAULO".to_owned()).await;
    let cities = club.staff.list_field("/clubs?city=sao%20paulo", "city").await;
    assert_eq!(cities, ["São Paulo", "SAO PAULO"]);
    restored.assert_invariants().await;
}
