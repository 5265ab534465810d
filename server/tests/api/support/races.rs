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
        // The operations may need every connection of the server's own pool.
        let pool = PgPool::connect_lazy_with(self.database.get_options());
        let mut barrier = pool.begin().await.unwrap();
        let lock_table = AssertSqlSafe(format!("LOCK TABLE {table} IN SHARE MODE"));
        sqlx::query(lock_table).execute(&mut *barrier).await.unwrap();

        let all_blocked = wait_until_blocked(&pool, operations.len());
        let release_barrier = async {
            tokio::time::timeout(BLOCK_TIMEOUT, all_blocked).await.unwrap();
            barrier.rollback().await.unwrap();
        };
        tokio::join!(join_all(operations), release_barrier).0
    }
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
