use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse, get_id};

pub struct TestCrew {
    pub id: Uuid,
    pub invite_code: String,
}

impl TestApp {
    /// Creates "Net Gains". The first member owns it, and the others join in order.
    pub async fn create_crew(&self, members: &[&TestClient]) -> TestCrew {
        let body =
            members[0].post("/crews", json!({ "name": "Net Gains" })).await.assert_status(201);
        let invite_code = body["inviteCode"].as_str().unwrap().to_owned();
        for member in &members[1..] {
            member.join_crew(&invite_code).await.assert_status(200);
        }
        TestCrew { id: get_id(&body), invite_code }
    }

    /// Creates a crew of `member_count` new users.
    pub async fn create_crew_of(&self, member_count: usize) -> (TestCrew, Vec<TestClient>) {
        let members = self.create_users(member_count).await;
        (self.create_crew(&members.iter().collect::<Vec<_>>()).await, members)
    }
}

impl TestCrew {
    pub fn get_path(&self, suffix: &str) -> String {
        format!("/crews/{}{suffix}", self.id)
    }
}

impl TestClient {
    pub async fn join_crew(&self, invite_code: &str) -> TestResponse {
        self.post("/crews/join", json!({ "inviteCode": invite_code })).await
    }

    pub async fn get_crew(&self, crew: &TestCrew) -> Value {
        self.get(&crew.get_path("")).await.assert_status(200)
    }

    pub async fn leave_crew(&self, crew: &TestCrew) {
        self.post(&crew.get_path("/leave"), json!({})).await.assert_status(204);
    }

    /// Records a singles match with this user as team A.
    pub async fn record_singles(
        &self,
        crew: &TestCrew,
        opponent: &TestClient,
        (score_a, score_b): (i32, i32),
    ) -> TestResponse {
        let body = json!({
            "teamA": [self.id], "teamB": [opponent.id], "scoreA": score_a, "scoreB": score_b,
        });
        self.post(&crew.get_path("/results"), body).await
    }
}
