//! Outgoing email.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use crate::error::{Error, Result};

const SEND_TIMEOUT: Duration = Duration::from_secs(6);

/// A plain-text message.
#[derive(Clone, Debug)]
pub struct Email {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, email: Email) -> Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let url = Url::parse(smtp_url).context("SMTP_URL is not a URL")?;
        let is_loopback = matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"));
        let requires_tls = url.scheme() == "smtps"
            || url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            requires_tls || is_loopback,
            "SMTP_URL must use smtps:// or smtp://...?tls=required unless its host is loopback"
        );
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not an SMTP URL")?;
        Ok(Self { transport: builder.build(), from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: Email) -> Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, email.to.parse().map_err(Error::internal)?))
            .subject(email.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body)
            .map_err(Error::internal)?;
        // lettre's own timeout does not cover a server that accepts the connection and stays silent.
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|elapsed| Error::unavailable("SMTP server", elapsed))?
            .map_err(|error| Error::unavailable("SMTP server", error))?;
        Ok(())
    }
}
