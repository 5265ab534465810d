//! `pg_dump` and a copy of the upload directory, restored after the loss of both originals.

use std::io::Cursor;
use std::path::Path;

use dinkline_server::database::run_migrations;
use image::{ImageFormat, RgbImage};
use reqwest::Method;
use serde_json::Value;
use tempfile::TempDir;
use tokio::process::Command;

use super::stop_and_erase_database;
use crate::support::{
    OWNER_ROLE, PopulatedClub, TestApp, TestClub, TestResponse, list_operations, load_document,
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

/// Returns the path, the status and the body of every GET operation except the event stream.
async fn read_every_resource(app: &TestApp, fixture: &PopulatedClub) -> Vec<(String, u16, Value)> {
    let mut responses = Vec::new();
    for operation in list_operations(&load_document()) {
        // The sample target of a quote is random, and the error message names it.
        if operation.method != Method::GET
            || ["/events", "/checkout/quote"].contains(&operation.path)
        {
            continue;
        }
        let path = fixture.resolve_path(operation.path);
        let request = (app.connect_user(fixture.get_caller(&operation)))
            .create_request(Method::GET, &path)
            .query(&fixture.create_valid_query(&operation));
        let response = TestResponse::receive(request).await;
        responses.push((path, response.status, response.body));
    }
    responses
}

/// Returns the photo's URL.
async fn upload_photo(club: &TestClub) -> String {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(16, 9).write_to(&mut png, ImageFormat::Png).unwrap();
    let request = club.staff.create_request(Method::PUT, &format!("/clubs/{}/photo", club.id));
    let body = TestResponse::receive(request.body(png.into_inner())).await.assert_status(200);
    body["photoUrl"].as_str().unwrap().to_owned()
}

async fn download_file(app: &TestApp, path: &str) -> Vec<u8> {
    let response = app.anonymous.create_request(Method::GET, path).send().await.unwrap();
    response.error_for_status().unwrap().bytes().await.unwrap().into()
}

#[tokio::test]
async fn backup_restored_by_a_non_superuser_serves_the_same_data() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;
    let photo_url = upload_photo(&fixture.club).await;
    let expected_photo = download_file(&app, &photo_url).await;
    let expected_responses = read_every_resource(&app, &fixture).await;

    let restored = restore_from_backup(&app).await;

    let responses = read_every_resource(&restored, &fixture).await;
    for (response, expected_response) in responses.iter().zip(&expected_responses) {
        assert_eq!(response, expected_response);
        assert_eq!(response.1, 200, "{response:?}");
    }
    assert_eq!(download_file(&restored, &photo_url).await, expected_photo);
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
