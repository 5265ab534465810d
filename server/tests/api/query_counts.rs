//! The number of queries in each read of the OpenAPI document, before and after its data grows.

use serde_json::json;

use crate::support::{
    Operation, PopulatedClub, TestApp, TestClient, count_queries, get_id, list_read_operations,
    load_document,
};

struct Measurement {
    query_count: usize,
    /// 0 unless the response has `items`.
    item_count: usize,
}

/// Adds a row to every list. `index` selects a court and an hour, and must be below 4.
async fn add_rows(app: &TestApp, fixture: &PopulatedClub, index: usize) {
    let member = app.create_member(&fixture.club, &format!("Member {index}")).await;
    add_reservations(app, fixture, &member, index).await;

    let other_club = app.create_club().await;
    fixture.player.join_and_pay(app.create_session(&other_club).await, 1).await;

    member.join_crew(&fixture.crew.invite_code).await.assert_status(200);
    fixture.player.record_singles(&fixture.crew, &member, (11, 5)).await.assert_status(201);
    app.create_crew(&[&fixture.player, &member]).await;

    let walk_ins_path = fixture.resolve_path("/queue/{sessionId}/walk-ins");
    fixture.club.staff.post(&walk_ins_path, json!({ "name": "Frankie" })).await.assert_status(200);
}

async fn add_reservations(
    app: &TestApp,
    fixture: &PopulatedClub,
    member: &TestClient,
    index: usize,
) {
    let PopulatedClub { club, player, coach, .. } = fixture;
    let (court_id, hour) = (club.court_ids[index], 14 + index);

    let start = format!("2027-06-01T{hour}:00:00-05:00");
    member.book_court(club.court_ids[0], &start, 60).await;
    player.book_court(club.court_ids[1], &start, 60).await;
    club.settle_latest_payment(player, "collect").await;
    let end = format!("2027-06-01T{hour}:30:00-05:00");
    let alert =
        json!({ "clubId": club.id, "courtId": club.court_ids[0], "start": start, "end": end });
    player.post("/slot-alerts", alert).await.assert_status(201);

    club.request_closure(&[court_id], "21:00", "22:00", true).await.assert_status(201);

    let settings = json!({ "date": "2027-06-06", "courtIds": [court_id] });
    player.join_and_pay(app.create_session_with(club, settings).await, 1).await;
    let entries_path = fixture.resolve_path("/sessions/{id}/entries");
    let entry = member.post(&entries_path, json!({ "partySize": 1 })).await.assert_status(201);
    member.pay_session_entry(get_id(&entry)).await.assert_status(200);

    player.book_lesson(&app.create_coach(club).await, &format!("{hour}:00")).await;
    member.request_lesson(coach, &format!("{hour}:00")).await;
}

async fn measure_reads(
    app: &TestApp,
    fixture: &PopulatedClub,
    operations: &[Operation<'_>],
) -> Vec<Measurement> {
    let mut measurements = Vec::new();
    for operation in operations {
        let (response, query_count) = count_queries(fixture.read_resource(app, operation)).await;
        let item_count = response.assert_status(200)["items"].as_array().map_or(0, Vec::len);
        measurements.push(Measurement { query_count, item_count });
    }
    measurements
}

#[tokio::test]
async fn no_read_runs_more_queries_for_more_rows() {
    let (app, document) = (TestApp::start_with_pay_at_club().await, load_document());
    let operations = list_read_operations(&document);
    let fixture = app.create_populated_club().await;
    fixture.club.change_settings(json!({ "maxActiveBookings": 10 })).await;
    add_rows(&app, &fixture, 0).await;
    let initial_measurements = measure_reads(&app, &fixture, &operations).await;

    for index in 1..4 {
        add_rows(&app, &fixture, index).await;
    }
    let final_measurements = measure_reads(&app, &fixture, &operations).await;

    assert!(initial_measurements.iter().any(|measurement| measurement.query_count > 0));
    let measurements = initial_measurements.iter().zip(&final_measurements);
    for (operation, (before, after)) in operations.iter().zip(measurements) {
        let path = operation.path;
        assert_eq!(after.query_count, before.query_count, "query count of {path}");
        if operation.has_parameter("limit") {
            assert!(after.item_count > before.item_count, "add_rows must add an item to {path}");
        }
    }
}
