use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgPool;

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

pub async fn assert_invariants(pool: &PgPool, now: Timestamp) {
    for (invariant, sql) in INVARIANTS {
        let violation_count: i64 =
            sqlx::query_scalar(sql).bind(now.to_sqlx()).fetch_one(pool).await.unwrap();
        assert_eq!(violation_count, 0, "violated: {invariant}");
    }
}

impl TestApp {
    pub async fn assert_invariants(&self) {
        assert_invariants(&self.state.pool, self.get_time()).await;
    }
}
