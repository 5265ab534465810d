use dinkline_dev::payment_gateway::GatewayBehaviour;
use serde_json::{Value, json};
use sqlx::{Postgres, Transaction};

use super::{TestApp, TestClient, TestClub, TestResponse, wait_until};

pub const FAILING_REFUNDS: GatewayBehaviour =
    GatewayBehaviour { delay_ms: None, refused_amount: None, refunds_fail: true };

impl TestClub {
    /// `action` is `collect`, `writeOff` or `return`.
    pub async fn settle_payments(&self, action: &str, payment_ids: &[&Value]) -> TestResponse {
        let body = json!({ "paymentIds": payment_ids, "action": action });
        self.staff.post(&format!("/clubs/{}/desk/settlements", self.id), body).await
    }

    pub async fn settle_latest_payment(&self, player: &TestClient, action: &str) {
        let payment_ids = player.list_field("/me/receipts", "paymentId").await;
        self.settle_payments(action, &[&payment_ids[0]]).await.assert_status(204);
    }
}

impl TestApp {
    /// Counts the refunds that the fake gateway has accepted.
    pub fn count_refunds(&self) -> usize {
        self.fakes.payment_gateway.get_calls().refunds.len()
    }

    /// Until the transaction ends, a checkout stops after its charge and before its record.
    pub async fn lock_receipts(&self) -> Transaction<'static, Postgres> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::query("LOCK receipts IN EXCLUSIVE MODE").execute(&mut *transaction).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_checkout(&self) {
        let sql = "SELECT EXISTS (
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = 'relation'
        )";
        wait_until("a checkout waits for the lock on receipts", async || {
            sqlx::query_scalar(sql).fetch_one(&self.state.pool).await.unwrap()
        })
        .await;
    }

    /// Backdates the `started` payments, so that the release server's job treats them as abandoned.
    pub async fn wait_for_started_payments(&self) {
        let sql = "UPDATE payments SET created_at = now() - interval '1 minute'
            WHERE status = 'started'";
        wait_until("no payment is started", async || {
            sqlx::query(sql).execute(&self.state.pool).await.unwrap().rows_affected() == 0
        })
        .await;
    }

    /// Returns the `status` of every payment, oldest first.
    pub async fn list_payment_statuses(&self) -> Value {
        let sql = "SELECT jsonb_agg(status ORDER BY id) FROM payments";
        sqlx::query_scalar(sql).fetch_one(&self.state.pool).await.unwrap()
    }
}
