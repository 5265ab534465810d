use dinkline_server::domain::notifications::{self, NewNotification, NotificationKind, Subject};
use jiff::SignedDuration;
use serde_json::json;
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse, get_id};

pub const RESEND_INTERVAL: SignedDuration = SignedDuration::from_secs(30);

impl TestApp {
    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.anonymous.post("/auth/code", json!({ "email": email })).await
    }

    /// Requests a code and returns it as the email shows it.
    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.assert_status(204);
        self.fakes.mailer.find_last_sign_in_code(email).unwrap()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous.post("/auth/verify", json!({ "email": email, "code": code })).await
    }

    pub async fn send_wrong_codes(&self, email: &str, count: usize) {
        for _ in 0..count {
            self.verify_code(email, "0").await.assert_error(401, "invalid_code");
        }
    }

    /// Signs in with an emailed code, which gives a new auth token.
    pub async fn sign_in(&self, email: &str) -> TestClient {
        let body =
            self.verify_code(email, &self.receive_code(email).await).await.assert_status(200);
        TestClient {
            id: get_id(&body["user"]),
            email: email.to_owned(),
            token: body["token"].as_str().map(str::to_owned),
            ..self.anonymous.clone()
        }
    }

    /// Creates a notification, and enqueues its email, for each title in one transaction.
    pub async fn create_notifications(&self, user: &TestClient, titles: &[&str]) {
        let create_notification = |title: &&str| NewNotification {
            user_id: user.id,
            kind: NotificationKind::SlotAlert,
            title: (*title).to_owned(),
            body: "Court 2 is free.".to_owned(),
            subject: Subject::Club { id: Uuid::nil() },
            send_email: true,
        };
        let items: Vec<_> = titles.iter().map(create_notification).collect();
        let mut connection = self.state.pool.acquire().await.unwrap();
        notifications::create_notifications(&mut connection, &items, self.get_time())
            .await
            .unwrap();
    }
}
