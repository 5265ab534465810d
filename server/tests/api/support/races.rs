use std::time::Duration;

use futures_util::future::join_all;
use sqlx::{AssertSqlSafe, PgPool};

use super::TestApp;

const BLOCK_TIMEOUT: Duration = Duration::from_secs(10);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

impl TestApp {
    /// Runs `operations` concurrently and blocks writes to `table` until each of them waits for a
    /// lock. Unless the server serialises them, they all read before any of them writes.
    pub async fn race_writes<F: Future>(
        &self,
        table: &str,
        operations: impl IntoIterator<Item = F>,
    ) -> Vec<F::Output> {
        let operations: Vec<F> = operations.into_iter().collect();
        let pool = self.create_observer_pool();
        run_behind_barrier(&pool, table, operations.len(), join_all(operations)).await
    }

    /// Suspends `first` at its write to `table`, starts `second`, and resumes `first` once `second`
    /// waits for a lock too. Panics if `second` overtakes `first` instead.
    pub async fn race_in_order<A: Future, B: Future>(
        &self,
        table: &str,
        first: A,
        second: B,
    ) -> (A::Output, B::Output) {
        let pool = self.create_observer_pool();
        let delayed_second = async {
            wait_until_blocked(&pool, 1).await;
            second.await
        };
        run_behind_barrier(&pool, table, 2, async { tokio::join!(first, delayed_second) }).await
    }

    /// The operations may need every connection of the server's own pool.
    fn create_observer_pool(&self) -> PgPool {
        PgPool::connect_lazy_with(self.database.get_options())
    }
}

/// Blocks writes to `table` until `blocked_count` connections wait for a lock.
async fn run_behind_barrier<F: Future>(
    pool: &PgPool,
    table: &str,
    blocked_count: usize,
    operations: F,
) -> F::Output {
    let mut barrier = pool.begin().await.unwrap();
    let lock_table = AssertSqlSafe(format!("LOCK TABLE {table} IN SHARE MODE"));
    sqlx::query(lock_table).execute(&mut *barrier).await.unwrap();

    let all_blocked = wait_until_blocked(pool, blocked_count);
    let release_barrier = async {
        tokio::time::timeout(BLOCK_TIMEOUT, all_blocked).await.unwrap();
        barrier.rollback().await.unwrap();
    };
    tokio::join!(operations, release_barrier).0
}

async fn wait_until_blocked(pool: &PgPool, expected_count: usize) {
    let sql = "SELECT count(*) FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'";
    loop {
        let count: i64 = sqlx::query_scalar(sql).fetch_one(pool).await.unwrap();
        if count as usize >= expected_count {
            return;
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
