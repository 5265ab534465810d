//! Live updates. A transaction publishes with `pg_notify`, and on commit every instance's listener
//! passes the event to the open streams of its recipients.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use serde::{Deserialize, Serialize};
use serde_json::Value;
use sqlx::postgres::{PgListener, PgNotification};
use sqlx::{PgConnection, PgPool};
use tokio::sync::broadcast;
use tokio::time::timeout;
use uuid::Uuid;

use crate::error::{Error, Result};

const CHANNEL: &str = "dinkline_events";
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const MAX_RECIPIENTS_PER_PAYLOAD: usize = 100;
const STREAM_BUFFER_SIZE: usize = 32;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const REPLY_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Event {
    /// The notification, as the API lists it.
    Notification(Value),
    Queue {
        session_id: Uuid,
        version: i64,
    },
    /// One of the recipient's auth tokens was revoked, so each stream must check its own.
    AuthTokenRevoked,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct Delivery {
    pub user_ids: Vec<Uuid>,
    pub event: Event,
}

/// Sends all deliveries in one statement. They arrive only if the transaction commits.
pub async fn publish_events(connection: &mut PgConnection, deliveries: &[Delivery]) -> Result<()> {
    let mut payloads = Vec::new();
    for delivery in deliveries {
        for user_ids in delivery.user_ids.chunks(MAX_RECIPIENTS_PER_PAYLOAD) {
            let chunk = Delivery { user_ids: user_ids.to_vec(), event: delivery.event.clone() };
            payloads.push(serde_json::to_string(&chunk).map_err(Error::internal)?);
        }
    }
    sqlx::query!("SELECT pg_notify($1, unnest($2::text[]))", CHANNEL, &payloads)
        .execute(connection)
        .await?;
    Ok(())
}

type Senders = HashMap<Uuid, broadcast::Sender<Arc<Event>>>;

/// This instance's broadcast channels, one for each user with an open stream.
#[derive(Default)]
pub struct EventHub {
    senders: Mutex<Senders>,
}

impl EventHub {
    /// The receiver is closed whenever events may have been lost, so the client must reconnect
    /// and refetch.
    pub fn subscribe(&self, user_id: Uuid) -> broadcast::Receiver<Arc<Event>> {
        self.lock_senders()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(STREAM_BUFFER_SIZE))
            .subscribe()
    }

    pub fn remove_unused_channels(&self) {
        self.lock_senders().retain(|_, sender| sender.receiver_count() > 0);
    }

    fn close_channels(&self) {
        self.lock_senders().clear();
    }

    /// Forwards events until the future is dropped, reconnecting after every failure.
    pub async fn forward_events(&self, pool: &PgPool, mut listener: PgListener) {
        loop {
            while let Some(message) = receive_message(&mut listener).await {
                self.dispatch_payload(message.payload());
            }
            tracing::warn!("event listener lost its database connection");
            drop(listener);
            listener = loop {
                tokio::time::sleep(RECONNECT_DELAY).await;
                if let Ok(Ok(listener)) = timeout(REPLY_TIMEOUT, connect_listener(pool)).await {
                    break listener;
                }
            };
            self.close_channels();
            tracing::info!("event listener reconnected");
        }
    }

    fn dispatch_payload(&self, payload: &str) {
        let Ok(delivery) = serde_json::from_str::<Delivery>(payload) else {
            return tracing::error!("event payload is not a delivery");
        };
        let event = Arc::new(delivery.event);
        let senders = self.lock_senders();
        for sender in delivery.user_ids.iter().filter_map(|user_id| senders.get(user_id)) {
            // An error only means that the user's last stream has closed.
            let _ = sender.send(event.clone());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Returns `None` when the connection is lost. A listener sends nothing by itself, so only the
/// heartbeat reveals a connection that a failover or a firewall dropped without closing it.
async fn receive_message(listener: &mut PgListener) -> Option<PgNotification> {
    loop {
        // `recv` would reconnect silently and hide the events lost meanwhile.
        if let Ok(result) = timeout(HEARTBEAT_INTERVAL, listener.try_recv()).await {
            return result.ok()?;
        }
        timeout(REPLY_TIMEOUT, sqlx::query("SELECT 1").execute(&mut *listener)).await.ok()?.ok()?;
    }
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
