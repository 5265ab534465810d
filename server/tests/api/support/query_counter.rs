//! Counts the statements that SQLx logs while the server handles a request.

use std::cell::Cell;
use std::fmt::Debug;
use std::sync::Once;

use tracing::field::Field;
use tracing::{Event, Level, Subscriber};
use tracing_subscriber::filter::Targets;
use tracing_subscriber::layer::{Context, Layer, SubscriberExt};
use tracing_subscriber::registry::LookupSpan;

const QUERY_TARGET: &str = "sqlx::query";

thread_local! {
    /// `#[tokio::test]` runs a test and its `TestApp` on one thread, so tests share no counter.
    static QUERY_COUNT: Cell<usize> = const { Cell::new(0) };
}

struct QueryCounter;

impl<S: Subscriber + for<'a> LookupSpan<'a>> Layer<S> for QueryCounter {
    fn on_event(&self, event: &Event<'_>, context: Context<'_, S>) {
        // Excludes the event listener's heartbeat.
        let is_in_request = context.lookup_current().is_some_and(|span| span.name() == "request");
        if is_in_request && event.metadata().target() == QUERY_TARGET && !is_type_lookup(event) {
            QUERY_COUNT.set(QUERY_COUNT.get() + 1);
        }
    }
}

/// SQLx resolves each custom type once for each connection, in whichever request first uses it.
fn is_type_lookup(event: &Event<'_>) -> bool {
    let mut text = String::new();
    event.record(&mut |_: &Field, value: &dyn Debug| text += &format!("{value:?}"));
    text.contains("regtype")
}

/// The subscriber is global because `tracing` caches for all threads whether a call site is enabled.
fn install_subscriber() {
    let targets = Targets::new().with_default(Level::INFO).with_target(QUERY_TARGET, Level::DEBUG);
    let subscriber = tracing_subscriber::registry().with(targets).with(QueryCounter);
    tracing::subscriber::set_global_default(subscriber).unwrap();
    tracing::callsite::rebuild_interest_cache();
}

/// Returns the output of `request` and the number of statements that the server ran for it.
pub async fn count_queries<F: Future>(request: F) -> (F::Output, usize) {
    static SUBSCRIBER: Once = Once::new();
    SUBSCRIBER.call_once(install_subscriber);
    QUERY_COUNT.set(0);
    (request.await, QUERY_COUNT.get())
}
