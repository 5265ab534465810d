//! CPU-heavy work on the blocking pool, with bounded concurrency.

use tokio::sync::Semaphore;

use crate::error::{Error, Result};

pub async fn run_with_permit<T: Send + 'static>(
    permits: &'static Semaphore,
    compute: impl FnOnce() -> Result<T> + Send + 'static,
) -> Result<T> {
    let permit = permits.acquire().await.map_err(Error::internal)?;
    tokio::task::spawn_blocking(move || {
        // The task owns the permit, because it keeps running if the request is dropped.
        let _permit = permit;
        compute()
    })
    .await
    .map_err(Error::internal)?
}
