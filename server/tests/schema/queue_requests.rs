//! Valid requests for the queue's commands, each on a queue of its own.

use serde_json::{Value, json};

use crate::support::{Operation, TestApp, TestQueue, list_queue_entries};
use crate::valid_requests::ValidRequest;

/// Once started on one court: four players on court, four on deck, and a pair and two singles waiting.
const PARTY_SIZES: [i32; 5] = [4, 4, 2, 1, 1];

pub async fn create_queue_request(app: &TestApp, operation: &Operation<'_>) -> ValidRequest {
    let command = operation.path.rsplit('/').next().unwrap();
    let queue = match command {
        "start" | "check-in" => app.create_queue(1, &PARTY_SIZES).await,
        _ => app.start_queue(1, &PARTY_SIZES).await,
    };
    let caller = if operation.is_for_staff() { &queue.club.staff } else { &queue.players[3] };
    ValidRequest {
        token: caller.token.clone(),
        path_parameters: json!({ "sessionId": queue.session_id }),
        query: json!({}),
        body: prepare_command(app, &queue, command).await,
    }
}

/// Returns the body of `command`, or null if it has none.
async fn prepare_command(app: &TestApp, queue: &TestQueue, command: &str) -> Value {
    let (view, court_id) = (queue.get().await, queue.club.court_ids[0]);
    let version = &view["version"];
    let find_entry = |state| *list_queue_entries(&view, &[state]).first().unwrap();
    let find_player_id = |state| &find_entry(state)["players"][0]["id"];
    match command {
        "start" | "check-in" => json!({}),
        "advance" => queue.create_advance_body(0).await,
        "undo" => json!({ "expectedVersion": version }),
        "assign" => {
            let entry_ids = [&find_entry("onDeck")["id"]];
            json!({ "courtId": court_id, "entryIds": entry_ids, "expectedVersion": version })
        }
        "reorder" => json!({ "entryId": find_entry("waiting")["id"], "position": 1 }),
        "short-handed" | "split" => json!({ "entryId": find_entry("waiting")["id"] }),
        "substitute" => json!({
            "courtId": court_id,
            "incomingPlayerId": find_player_id("waiting"),
            "outgoingPlayerId": find_player_id("onCourt"),
        }),
        "remove" => json!({ "playerIds": [find_player_id("waiting")] }),
        "walk-ins" => json!({ "name": "Frankie" }),
        "break" => json!({ "isOnBreak": true }),
        "combine" => create_combine_body(app, queue).await,
        "separate" => {
            let body = create_combine_body(app, queue).await;
            queue.post_as(&queue.players[3], "combine", body).await.assert_status(200);
            Value::Null
        }
        _ => Value::Null,
    }
}

/// Makes a crew of the two singles.
async fn create_combine_body(app: &TestApp, queue: &TestQueue) -> Value {
    let crew = app.create_crew(&[&queue.players[3], &queue.players[4]]).await;
    json!({ "crewId": crew.id, "userIds": [queue.players[4].id] })
}
