//! Emails are enqueued in the transaction that causes them and sent by a job.

use futures_util::future::join_all;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgPool;
use uuid::Uuid;

use crate::clock::Clock;
use crate::error::Result;
use crate::mail::{Email, Mailer};

/// The retry delay starts at one minute and doubles, so the attempts span about 8.5 hours.
const MAX_ATTEMPTS: i32 = 10;
const BATCH_SIZE: i64 = 8;

struct ClaimedEmail {
    notification_id: Uuid,
    attempt_count: i32,
    /// `None` if the account has been deleted.
    address: Option<String>,
    title: String,
    body: String,
}

/// Sends every email that is due.
pub async fn send_emails(pool: &PgPool, mailer: &dyn Mailer, clock: &dyn Clock) -> Result<()> {
    loop {
        let emails = claim_emails(pool, clock.now()).await?;
        if emails.is_empty() {
            return Ok(());
        }
        let attempts = emails.into_iter().map(|email| send_email(mailer, email));
        let finished_ids: Vec<Uuid> = join_all(attempts).await.into_iter().flatten().collect();
        sqlx::query!("DELETE FROM email_outbox WHERE notification_id = ANY($1)", &finished_ids)
            .execute(pool)
            .await?;
    }
}

/// Schedules each email's retry before it is sent. The delay is longer than the SMTP timeout, so no
/// other instance claims an email that is being sent.
async fn claim_emails(pool: &PgPool, now: Timestamp) -> Result<Vec<ClaimedEmail>> {
    Ok(sqlx::query_as!(
        ClaimedEmail,
        "UPDATE email_outbox SET
             attempt_count = attempt_count + 1,
             next_attempt_at = $1::timestamptz + make_interval(mins => 1 << attempt_count)
         FROM notifications JOIN users ON users.id = user_id
         WHERE notifications.id = notification_id AND notification_id = ANY(ARRAY(
             SELECT notification_id FROM email_outbox WHERE next_attempt_at <= $1
             ORDER BY next_attempt_at LIMIT $2 FOR UPDATE SKIP LOCKED
         ))
         RETURNING notification_id, attempt_count, email AS address, title, body",
        now.to_sqlx(),
        BATCH_SIZE,
    )
    .fetch_all(pool)
    .await?)
}

/// Returns the notification's ID unless the email is to be retried.
async fn send_email(mailer: &dyn Mailer, email: ClaimedEmail) -> Option<Uuid> {
    let ClaimedEmail { notification_id, attempt_count, address, title, body } = email;
    let Some(to) = address else { return Some(notification_id) };
    let body = format!("{body}\n\nOpen Dinkline for the details.\n");
    if mailer.send(Email { to, subject: title, body }).await.is_ok() {
        return Some(notification_id);
    }
    let will_retry = attempt_count < MAX_ATTEMPTS;
    tracing::warn!(%notification_id, attempt_count, will_retry, "email was not sent");
    (!will_retry).then_some(notification_id)
}
