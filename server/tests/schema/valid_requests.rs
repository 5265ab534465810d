//! One request for each operation that returns 2xx, with the data that it needs.

use std::collections::BTreeMap;

use futures_util::{StreamExt, stream};
use reqwest::Method;
use serde::Serialize;
use serde_json::{Value, json};

use crate::queue_requests::create_queue_request;
use crate::support::{
    BOOKING_START, Operation, PopulatedClub, TestApp, TestClient, create_png, merge_fields,
};

const CONCURRENT_FIXTURE_COUNT: usize = 4;

/// The keys are operation IDs.
pub type ValidRequests = BTreeMap<String, ValidRequest>;

/// Mirrors `ValidRequest` in `hooks.py`.
#[derive(Serialize)]
pub struct ValidRequest {
    pub token: Option<String>,
    pub path_parameters: Value,
    pub query: Value,
    /// A JSON object, the bytes of a file, or null for no body.
    pub body: Value,
}

impl ValidRequest {
    fn from_fixture(fixture: &PopulatedClub, operation: &Operation) -> Self {
        let path = fixture.resolve_path(operation.path);
        let segments = operation.path.split('/').zip(path.split('/'));
        let has_body = operation.definition.get("requestBody").is_some();
        Self {
            token: fixture.get_caller(operation).token.clone(),
            path_parameters: segments
                .filter(|(template, _)| template.starts_with('{'))
                .map(|(template, value)| (template.trim_matches(['{', '}']), value))
                .collect(),
            query: fixture.create_valid_query(operation),
            body: if has_body { fixture.create_valid_body(operation) } else { Value::Null },
        }
    }

    pub fn set_caller(&mut self, caller: &TestClient) {
        self.token = caller.token.clone();
    }

    fn set_fields(&mut self, fields: Value) {
        self.body = merge_fields(self.body.take(), fields);
    }
}

/// Reads share a club. Each write has its own, so that it cannot invalidate another's request.
pub async fn create_valid_requests(app: &TestApp, operations: &[Operation<'_>]) -> ValidRequests {
    let read_fixture = app.create_populated_club().await;
    let requests = stream::iter(operations).map(async |operation| {
        let request = if operation.method == Method::GET {
            create_request(app, &read_fixture, operation).await
        } else if operation.path.starts_with("/queue/") {
            create_queue_request(app, operation).await
        } else {
            create_request(app, &app.create_populated_club().await, operation).await
        };
        (operation.get_id().to_owned(), request)
    });
    requests.buffer_unordered(CONCURRENT_FIXTURE_COUNT).collect().await
}

/// Has an arm for each operation that needs more than a `PopulatedClub` and its valid values.
async fn create_request(
    app: &TestApp,
    fixture: &PopulatedClub,
    operation: &Operation<'_>,
) -> ValidRequest {
    let PopulatedClub { club, player, opponent, coach, .. } = fixture;
    let mut request = ValidRequest::from_fixture(fixture, operation);
    match operation.get_id() {
        "request_code" => request.set_fields(json!({ "email": player.email })),
        "verify_code" => {
            let code = app.receive_code(&player.email).await;
            request.set_fields(json!({ "email": player.email, "code": code }));
        }
        "get_checkout_quote" | "create_checkout" => {
            let hold = player.hold_court(club.court_ids[3], BOOKING_START, 60).await;
            let target = json!({ "targetType": "booking", "targetId": hold["id"] });
            match operation.method {
                Method::GET => request.query = target,
                _ => request.body = target,
            }
        }
        "set_booking_no_show" => {
            let period = json!({ "start": app.get_time(), "end": "2027-06-01T08:00:00-05:00" });
            let fields =
                merge_fields(period, json!({ "courtId": club.court_ids[3], "userId": player.id }));
            let result = club.request_desk_booking(fields).await.assert_status(201);
            request.path_parameters["id"] = result["bookingIds"][0].clone();
        }
        "settle_payments" => {
            club.request_desk_booking(json!({ "userId": player.id })).await.assert_status(201);
            let payment_ids = player.list_field("/me/receipts", "paymentId").await;
            request.set_fields(json!({ "paymentIds": [payment_ids[0]] }));
        }
        "create_desk_booking" => request.set_fields(json!({ "userId": player.id })),
        "upload_club_photo" => request.body = json!(create_png()),
        "remove_coach" | "deactivate_court" => request.set_fields(json!({ "confirmed": true })),
        "accept_coach_request" | "decline_coach_request" | "propose_lesson_time" => {
            request.path_parameters["id"] =
                player.request_lesson(coach, "16:00").await["id"].take();
        }
        "join_crew" => request.set_fields(json!({ "inviteCode": fixture.crew.invite_code })),
        "remove_crew_member" => request.path_parameters["userId"] = json!(opponent.id),
        "create_session_entry" => request.set_caller(opponent),
        "release_session_entry" => {
            let settings = json!({ "date": "2027-06-01", "courtIds": [] });
            let session_id = app.create_session_with(club, settings).await;
            request.path_parameters["id"] = json!(player.join_and_pay(session_id, 1).await);
        }
        "mark_notification_read" => {
            request.path_parameters["id"] =
                player.list_items("/me/notifications").await[0]["id"].take();
        }
        "delete_slot_alert" => {
            request.set_caller(opponent);
            request.path_parameters["id"] =
                opponent.list_items("/me/slot-alerts").await[0]["id"].take();
        }
        _ => {}
    }
    request
}
