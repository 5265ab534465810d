use dinkline_dev::payment_gateway::GatewayCalls;
use jiff_sqlx::ToSqlx;

use super::TestApp;

/// Each query counts the rows that violate its invariant at the time `$1`.
const INVARIANTS: [(&str, &str); 6] = [
    (
        "no two active bookings overlap",
        "WITH active AS (
             SELECT * FROM bookings WHERE status = 'confirmed' OR (status = 'pending' AND expires_at > $1)
         )
         SELECT count(*) FROM active a JOIN active b
         ON a.id < b.id AND a.court_id = b.court_id AND a.start_at < b.end_at AND b.start_at < a.end_at",
    ),
    (
        "a booking has a permanent allocation exactly when it is confirmed",
        "SELECT count(*) FROM bookings WHERE (status = 'confirmed') <> EXISTS (
             SELECT FROM court_allocations WHERE booking_id = bookings.id AND expires_at IS NULL
         )",
    ),
    (
        "no session is over capacity",
        "SELECT count(*) FROM sessions WHERE capacity < (
             SELECT sum(party_size) FROM session_entries WHERE session_id = sessions.id
             AND (status = 'joined' OR (status = 'held' AND expires_at > $1))
         )",
    ),
    (
        "every charge has a receipt or a refund",
        "SELECT count(*) FROM payments WHERE status = 'started' OR (status = 'authorised'
         AND NOT EXISTS (SELECT FROM receipts WHERE payment_id = payments.id))",
    ),
    (
        "a booking has an authorised payment exactly when it is confirmed",
        "SELECT count(*) FROM bookings WHERE (status = 'confirmed') <> EXISTS (
             SELECT FROM payments WHERE target_id = bookings.id AND status = 'authorised'
         )",
    ),
    (
        "every balance equals its ledger",
        "SELECT count(*) FROM reward_balances FULL JOIN (
             SELECT user_id, club_id, sum(points) AS total FROM reward_ledger GROUP BY 1, 2
         ) AS ledger USING (user_id, club_id) WHERE points IS DISTINCT FROM total",
    ),
];

/// Counts the gateway's charges (`$1`) that have no payment, or whose payment is `refunded` although
/// the refund is neither among the gateway's refunds (`$2`) nor in the outbox.
const UNACCOUNTED_CHARGES: &str = "SELECT count(*) FROM unnest($1::uuid[]) AS charges (id)
    LEFT JOIN payments USING (id)
    WHERE status IS NULL OR (status = 'refunded' AND NOT coalesce(provider_ref = ANY($2), false)
        AND NOT EXISTS (SELECT FROM refund_outbox WHERE payment_id = payments.id))";

impl TestApp {
    pub async fn assert_invariants(&self) {
        for (invariant, sql) in INVARIANTS {
            let query = sqlx::query_scalar(sql).bind(self.get_time().to_sqlx());
            let violation_count: i64 = query.fetch_one(&self.state.pool).await.unwrap();
            assert_eq!(violation_count, 0, "violated: {invariant}");
        }
        let unaccounted_count = self.count_unaccounted_charges().await;
        assert_eq!(unaccounted_count, 0, "violated: the payments match the gateway's calls");
    }

    async fn count_unaccounted_charges(&self) -> i64 {
        let GatewayCalls { charges, refunds } = self.fakes.payment_gateway.get_calls();
        sqlx::query_scalar(UNACCOUNTED_CHARGES)
            .bind(charges.iter().map(|charge| charge.payment_id).collect::<Vec<_>>())
            .bind(refunds.into_iter().map(|refund| refund.provider_ref).collect::<Vec<_>>())
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}
