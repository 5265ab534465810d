use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestClub, TestResponse, get_id};

pub struct TestCoach {
    pub id: Uuid,
    pub user: TestClient,
}

impl TestApp {
    /// A published coach who charges 60.00 an hour.
    pub async fn create_coach(&self, club: &TestClub) -> TestCoach {
        club.publish_coach(self.create_user("Rosa").await).await
    }
}

impl TestClub {
    pub async fn publish_coach(&self, user: TestClient) -> TestCoach {
        user.join_club(self).await.assert_status(204);
        let body = json!({ "email": user.email, "ratePerHour": 6000 });
        let id = get_id(
            &self.staff.post(&format!("/clubs/{}/coaches", self.id), body).await.assert_status(201),
        );
        user.patch(&format!("/coaches/{id}"), json!({ "bio": "Drills", "published": true }))
            .await
            .assert_status(200);
        TestCoach { id, user }
    }
}

impl TestClient {
    /// Requests 60 minutes on Thursday 2027-06-03, two days after `START_TIME`.
    pub async fn request_lesson(&self, coach: &TestCoach, start_time: &str) -> Value {
        let body = json!({ "coachId": coach.id, "date": "2027-06-03", "startTime": start_time, "minutes": 60, "note": "Dinks" });
        self.post("/coach-requests", body).await.assert_status(201)
    }

    /// `action` is `accept`, `decline` or `cancel`.
    pub async fn send_request_action(&self, request: &Value, action: &str) -> TestResponse {
        self.post(&format!("/coach-requests/{}/{action}", get_id(request)), json!({})).await
    }

    pub async fn check_out_lesson(&self, request: &Value) -> TestResponse {
        self.post("/checkout", json!({ "targetType": "coaching", "targetId": request["id"] })).await
    }

    /// Requests a lesson, has the coach accept it, and pays.
    pub async fn book_lesson(&self, coach: &TestCoach, start_time: &str) -> Value {
        let request = self.request_lesson(coach, start_time).await;
        coach.user.send_request_action(&request, "accept").await.assert_status(200);
        self.check_out_lesson(&request).await.assert_status(200);
        self.reload_request(&request).await
    }

    pub async fn reload_request(&self, request: &Value) -> Value {
        self.get(&format!("/coach-requests/{}", get_id(request))).await.assert_status(200)
    }
}
