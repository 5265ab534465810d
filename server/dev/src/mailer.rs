use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use dinkline_server::error::{Error, Result};
use dinkline_server::mail::{Email, Mailer};

const CODE_LENGTH: usize = 6;

/// Prints and records each message instead of sending it.
#[derive(Default)]
pub struct FakeMailer {
    emails: Mutex<Vec<Email>>,
    unavailable: AtomicBool,
}

impl FakeMailer {
    pub fn set_unavailable(&self, unavailable: bool) {
        self.unavailable.store(unavailable, Ordering::Relaxed);
    }

    /// Oldest first.
    pub fn list_emails(&self, address: &str) -> Vec<Email> {
        let address = address.trim().to_lowercase();
        self.emails.lock().unwrap().iter().filter(|email| email.to == address).cloned().collect()
    }

    pub fn find_last_sign_in_code(&self, address: &str) -> Option<String> {
        self.list_emails(address).iter().rev().find_map(|email| find_sign_in_code(&email.subject))
    }
}

pub fn find_sign_in_code(subject: &str) -> Option<String> {
    let mut numbers = subject.split(|character: char| !character.is_ascii_digit());
    numbers.find(|number| number.len() == CODE_LENGTH).map(str::to_owned)
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, email: Email) -> Result<()> {
        if self.unavailable.load(Ordering::Relaxed) {
            return Err(Error::unavailable("SMTP server", "the fake mailer is set to fail"));
        }
        println!("Email to {}: {}", email.to, email.subject);
        self.emails.lock().unwrap().push(email);
        Ok(())
    }
}
