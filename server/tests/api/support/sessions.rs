use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestClub, TestResponse, get_id, merge_fields};

/// Saturday 2027-06-05 from 09:00 to 11:00 on courts 1 and 2, for 8 players at 8.00 each.
pub fn create_session_body(club: &TestClub, overrides: Value) -> Value {
    let body = json!({
        "title": "Saturday Social",
        "format": "Doubles",
        "date": "2027-06-05",
        "startTime": "09:00",
        "endTime": "11:00",
        "capacity": 8,
        "skillMin": 3.0,
        "skillMax": 4.0,
        "price": 800,
        "courtIds": club.court_ids.iter().take(2).collect::<Vec<_>>(),
    });
    merge_fields(body, overrides)
}

impl TestClub {
    pub async fn post_session(&self, overrides: Value) -> TestResponse {
        let path = format!("/clubs/{}/sessions", self.id);
        self.staff.post(&path, create_session_body(self, overrides)).await
    }
}

impl TestApp {
    pub async fn create_session(&self, club: &TestClub) -> Uuid {
        self.create_session_with(club, json!({})).await
    }

    pub async fn create_session_with(&self, club: &TestClub, overrides: Value) -> Uuid {
        get_id(&club.post_session(overrides).await.assert_status(201))
    }
}

impl TestClient {
    pub async fn get_session(&self, session_id: Uuid) -> Value {
        self.get(&format!("/sessions/{session_id}")).await.assert_status(200)
    }

    pub async fn post_session_entry(&self, session_id: Uuid, party_size: i32) -> TestResponse {
        let path = format!("/sessions/{session_id}/entries");
        self.post(&path, json!({ "partySize": party_size })).await
    }

    /// Returns the entry, which is held or waitlisted.
    pub async fn join_session(&self, session_id: Uuid, party_size: i32) -> Value {
        self.post_session_entry(session_id, party_size).await.assert_status(201)
    }

    pub async fn pay_session_entry(&self, entry_id: Uuid) -> TestResponse {
        self.post("/checkout", json!({ "targetType": "session", "targetId": entry_id })).await
    }

    /// Returns the ID of the joined entry.
    pub async fn join_and_pay(&self, session_id: Uuid, party_size: i32) -> Uuid {
        let entry_id = get_id(&self.join_session(session_id, party_size).await);
        self.pay_session_entry(entry_id).await.assert_status(200);
        entry_id
    }

    pub async fn cancel_session_entry(&self, entry_id: Uuid) -> TestResponse {
        self.post(&format!("/session-entries/{entry_id}/cancel"), json!({})).await
    }
}
