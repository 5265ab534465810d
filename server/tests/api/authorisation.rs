//! Checks derived from the OpenAPI document, so a new route is covered without a new test.

use serde_json::json;

use crate::support::{
    Operation, PopulatedClub, TestApp, TestClient, TestResponse, list_operations, load_document,
};

impl PopulatedClub {
    async fn call_operation(&self, caller: &TestClient, operation: &Operation<'_>) -> TestResponse {
        let request =
            caller.create_request(operation.method.clone(), &self.resolve_path(operation.path));
        TestResponse::receive(
            request.query(&operation.create_sample_query()).json(&operation.create_sample_body()),
        )
        .await
    }

    /// Returns each staff operation that does not answer `caller` with 403.
    async fn list_permitted_staff_operations(&self, caller: &TestClient) -> Vec<String> {
        let mut permitted = Vec::new();
        for operation in list_operations(&load_document()).iter().filter(|item| item.is_for_staff())
        {
            let response = self.call_operation(caller, operation).await;
            if response.body["code"] != "forbidden" {
                permitted
                    .push(format!("{} {}: {}", operation.method, operation.path, response.status));
            }
        }
        permitted
    }
}

#[tokio::test]
async fn staff_routes_refuse_a_non_member() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;

    let permitted = fixture.list_permitted_staff_operations(&app.create_user("Sam").await).await;

    assert_eq!(permitted, Vec::<String>::new());
}

#[tokio::test]
async fn staff_routes_refuse_a_member() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;

    let permitted = fixture.list_permitted_staff_operations(&fixture.player).await;

    assert_eq!(permitted, Vec::<String>::new());
}

#[tokio::test]
async fn staff_routes_refuse_another_clubs_staff() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;

    let permitted = fixture.list_permitted_staff_operations(&app.create_club().await.staff).await;

    assert_eq!(permitted, Vec::<String>::new());
}

#[tokio::test]
async fn staff_routes_admit_the_clubs_staff() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;
    let expected_count =
        list_operations(&load_document()).iter().filter(|item| item.is_for_staff()).count();

    let permitted = fixture.list_permitted_staff_operations(&fixture.club.staff).await;

    assert_ne!(expected_count, 0);
    assert_eq!(permitted.len(), expected_count);
}

#[tokio::test]
async fn every_route_needs_a_token_unless_it_is_declared_public() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;

    for operation in list_operations(&load_document()) {
        let response = fixture.call_operation(&app.anonymous, &operation).await;

        let is_public = operation.definition["security"] == json!([{}]);
        assert_eq!(
            response.body["code"] != "unauthenticated",
            is_public,
            "{} {}",
            operation.method,
            operation.path
        );
    }
}

/// utoipa omits the body of a handler that uses a custom extractor and does not declare it.
#[tokio::test]
async fn every_route_that_reads_a_body_declares_it() {
    let app = TestApp::start().await;
    let fixture = app.create_populated_club().await;

    for operation in list_operations(&load_document()) {
        if operation.method.is_safe() || operation.definition.get("requestBody").is_some() {
            continue;
        }
        let caller = app.create_user("Sam").await;
        let request =
            caller.create_request(operation.method.clone(), &fixture.resolve_path(operation.path));

        let response = TestResponse::receive(request.body("{")).await;

        assert_ne!(response.status, 400, "{} {}", operation.method, operation.path);
    }
}
