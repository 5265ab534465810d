use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestClub, TestResponse};

/// A free session that starts at `START_TIME` and lasts three hours.
pub struct TestQueue {
    pub session_id: Uuid,
    pub club: TestClub,
    /// "Player 1" onwards, in joining order.
    pub players: Vec<TestClient>,
    pub entry_ids: Vec<Uuid>,
}

impl TestApp {
    /// One player joins for each of `party_sizes`. Nobody has checked in.
    pub async fn create_queue(&self, court_count: usize, party_sizes: &[i32]) -> TestQueue {
        let club = self.create_club().await;
        let settings = json!({
            "date": "2027-06-01", "startTime": "07:00", "endTime": "10:00",
            "capacity": 40, "price": 0, "courtIds": club.court_ids[..court_count],
        });
        let session_id = self.create_session_with(&club, settings).await;
        let players = self.create_users(party_sizes.len()).await;
        let mut entry_ids = Vec::new();
        for (player, &party_size) in players.iter().zip(party_sizes) {
            entry_ids.push(player.join_and_pay(session_id, party_size).await);
        }
        TestQueue { session_id, club, players, entry_ids }
    }

    /// Like `create_queue`, then starts with everyone checked in.
    pub async fn start_queue(&self, court_count: usize, party_sizes: &[i32]) -> TestQueue {
        let queue = self.create_queue(court_count, party_sizes).await;
        queue.run_command("start", json!({ "checkInAll": true })).await;
        queue
    }
}

impl TestQueue {
    pub async fn get_as(&self, client: &TestClient) -> Value {
        client.get(&format!("/queue/{}", self.session_id)).await.assert_status(200)
    }

    /// The queue as staff see it.
    pub async fn get(&self) -> Value {
        self.get_as(&self.club.staff).await
    }

    pub async fn post_as(&self, client: &TestClient, command: &str, body: Value) -> TestResponse {
        client.post(&format!("/queue/{}/{command}", self.session_id), body).await
    }

    /// Runs a command as staff and returns the queue.
    pub async fn run_command(&self, command: &str, body: Value) -> Value {
        self.post_as(&self.club.staff, command, body).await.assert_status(200)
    }

    pub async fn create_advance_body(&self, court_index: usize) -> Value {
        json!({ "courtId": self.club.court_ids[court_index], "expectedVersion": self.get().await["version"] })
    }

    pub async fn advance(&self, court_index: usize) -> Value {
        self.run_command("advance", self.create_advance_body(court_index).await).await
    }

    pub async fn undo(&self) -> Value {
        self.run_command("undo", json!({ "expectedVersion": self.get().await["version"] })).await
    }
}

pub fn list_queue_entries<'a>(queue: &'a Value, states: &[&str]) -> Vec<&'a Value> {
    let entries = queue["entries"].as_array().unwrap().iter();
    entries.filter(|entry| states.iter().any(|state| entry["state"] == *state)).collect()
}

/// The name of the first player of each entry in one of `states`.
pub fn list_queue_names<'a>(queue: &'a Value, states: &[&str]) -> Vec<&'a str> {
    let entries = list_queue_entries(queue, states);
    entries.iter().map(|entry| entry["players"][0]["name"].as_str().unwrap()).collect()
}
