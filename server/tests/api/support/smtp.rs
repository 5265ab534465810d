use std::sync::Arc;

use dinkline_server::mail::SmtpMailer;

use super::TestApp;

impl TestApp {
    /// Sends email with the release mailer instead of the fake.
    pub async fn start_with_smtp(smtp_url: &str) -> Self {
        let sender = "Dinkline <hello@example.com>".parse().unwrap();
        let mailer = SmtpMailer::new(smtp_url, sender).unwrap();
        Self::start_with(|services, _| services.mailer = Arc::new(mailer)).await
    }
}
