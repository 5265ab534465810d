use serde_json::{Value, json};

use super::{TestClient, TestClub, TestResponse};

impl TestClient {
    pub async fn get_club(&self, club: &TestClub) -> Value {
        self.get(&format!("/clubs/{}", club.id)).await.assert_status(200)
    }

    pub async fn join_club(&self, club: &TestClub) -> TestResponse {
        self.post(&format!("/clubs/{}/join", club.id), json!({})).await
    }

    pub async fn leave_club(&self, club: &TestClub) -> TestResponse {
        self.post(&format!("/clubs/{}/leave", club.id), json!({})).await
    }
}

/// Requests sent as the club's staff member.
impl TestClub {
    pub async fn patch_settings(&self, body: Value) -> TestResponse {
        self.staff.patch(&format!("/clubs/{}", self.id), body).await
    }

    pub async fn change_settings(&self, changes: Value) {
        self.patch_settings(changes).await.assert_status(200);
    }

    pub fn get_member_path(&self, member: &TestClient) -> String {
        format!("/clubs/{}/members/{}", self.id, member.id)
    }

    pub async fn patch_member(&self, member: &TestClient, body: Value) -> TestResponse {
        self.staff.patch(&self.get_member_path(member), body).await
    }
}
