use std::path::Path;
use std::process::ExitStatus;

use dinkline_dev::server_process::ServerProcess;
use dinkline_dev::smtp_server::LoopbackSmtpServer;
use jiff::SignedDuration;
use serde_json::json;
use tokio::process::Command;

use super::waiting::WAIT_TIMEOUT;
use super::{TestApp, TestClient, TestResponse, wait_until};

pub const RELEASE_BINARY: &str = env!("CARGO_BIN_EXE_dinkline-server");

/// The release entry point in a process of its own, with the system clock and the job scheduler.
pub struct ReleaseServer {
    pub process: ServerProcess,
    pub smtp_server: LoopbackSmtpServer,
    pub anonymous: TestClient,
}

impl ReleaseServer {
    pub async fn start(database_url: &str) -> Self {
        Self::start_with(database_url, &[]).await
    }

    pub async fn start_with(database_url: &str, variables: &[(&str, &str)]) -> Self {
        let smtp_server = LoopbackSmtpServer::start().await.unwrap();
        let required = [("DATABASE_URL", database_url), ("SMTP_URL", smtp_server.url.as_str())];
        let variables = [&required[..], variables].concat();
        let process = ServerProcess::start(Path::new(RELEASE_BINARY), &variables).await.unwrap();
        let anonymous = TestClient::create_anonymous(&process.base_url);
        Self { process, smtp_server, anonymous }
    }

    /// Returns the same user as a client of this process.
    pub fn connect_user(&self, user: &TestClient) -> TestClient {
        TestClient { base_url: self.process.base_url.clone(), ..user.clone() }
    }

    /// Returns the code from the email that arrived over SMTP.
    pub async fn receive_code(&self, email: &str) -> String {
        self.anonymous.post("/auth/code", json!({ "email": email })).await.assert_status(204);
        self.smtp_server.find_last_sign_in_code(email).unwrap()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous.post("/auth/verify", json!({ "email": email, "code": code })).await
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.process.get_log_path()).unwrap()
    }

    pub async fn wait_for_log(&self, text: &str) {
        wait_until(&format!("the log contains {text}"), async || self.read_log().contains(text))
            .await;
    }

    pub async fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.process.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &command]).status().await.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        let exit = tokio::time::timeout(WAIT_TIMEOUT, self.process.child.wait()).await;
        exit.expect("the server did not exit").unwrap()
    }
}

impl TestApp {
    /// Prepares and inspects the data of a `ReleaseServer`, whose clock cannot be frozen.
    pub async fn start_with_system_clock() -> Self {
        let app = Self::start().await;
        app.fakes.clock.set_frozen_time(None);
        app
    }

    /// Returns a start about three days ahead, within the default test club's opening hours.
    pub fn get_future_start(&self) -> String {
        (self.get_time() + SignedDuration::from_hours(72)).strftime("%FT17:00:00Z").to_string()
    }
}
