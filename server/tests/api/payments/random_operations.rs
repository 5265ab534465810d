//! After any sequence of operations, the report, the desk, the receipts and the points agree.

use jiff::tz::Offset;
use jiff::{SignedDuration, ToSpan};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use super::fixture::{PaymentFixture, format_quote_path, get_text};
use crate::support::{TestClient, TestResponse};

const OPERATION_COUNT: usize = 150;
const STARTING_POINTS: i64 = 300;
/// Covers every instant that the operations can reach.
const REPORT_RANGE: (&str, &str) = ("2027-06-01", "2027-12-31");

struct Simulation {
    fixture: PaymentFixture,
    players: Vec<TestClient>,
    /// Each receipt as it was issued, with its player.
    purchases: Vec<(TestClient, Value)>,
    rng: StdRng,
}

/// A random operation may be refused, but must never fail.
#[track_caller]
fn get_successful_body(response: TestResponse) -> Option<Value> {
    assert!(
        matches!(response.status, 200..=204 | 402 | 409),
        "{} {}",
        response.status,
        response.body
    );
    (response.status < 300).then_some(response.body)
}

impl Simulation {
    async fn run(fixture: PaymentFixture, seed: u64) -> Self {
        fixture.club.change_settings(json!({ "maxActiveBookings": 20 })).await;
        fixture.refuse_amount(Some(3000));
        let players = fixture.app.create_users(4).await;
        for player in &players {
            fixture.grant_points(player, STARTING_POINTS).await;
        }
        let mut simulation =
            Self { fixture, players, purchases: Vec::new(), rng: StdRng::seed_from_u64(seed) };
        for _ in 0..OPERATION_COUNT {
            match simulation.rng.random_range(0..20) {
                0..7 => simulation.book_court().await,
                7..10 => simulation.cancel_booking().await,
                10..17 => simulation.settle_payment().await,
                17 => simulation.close_courts().await,
                _ => simulation.advance_time().await,
            }
        }
        simulation
    }

    fn choose_date(&mut self) -> String {
        let today = Offset::UTC.to_datetime(self.fixture.app.get_time()).date();
        (today + self.rng.random_range(1..4).days()).to_string()
    }

    async fn book_court(&mut self) {
        let player = self.players.choose(&mut self.rng).unwrap().clone();
        let court_id = *self.fixture.club.court_ids.choose(&mut self.rng).unwrap();
        let start = format!("{}T{}:00:00-05:00", self.choose_date(), self.rng.random_range(10..18));
        let response =
            player.request_hold(court_id, &start, 30 * self.rng.random_range(1..=4)).await;
        let Some(booking) = get_successful_body(response) else { return };
        let quote = player.get(&format_quote_path(&booking)).await.assert_status(200);
        let max_points = quote["maxRedeemablePoints"].as_i64().unwrap();
        let points =
            if self.rng.random_bool(0.5) { self.rng.random_range(0..=max_points) } else { 0 };
        if let Some(receipt) = get_successful_body(player.check_out_booking(&booking, points).await)
        {
            self.purchases.push((player, receipt));
        }
    }

    async fn cancel_booking(&mut self) {
        let Some((player, receipt)) = self.purchases.choose(&mut self.rng) else { return };
        get_successful_body(player.cancel_booking(&json!({ "id": receipt["targetId"] })).await);
    }

    async fn settle_payment(&mut self) {
        let Some((_, receipt)) = self.purchases.choose(&mut self.rng) else { return };
        let action = ["collect", "collect", "writeOff", "return"].choose(&mut self.rng).unwrap();
        get_successful_body(self.fixture.settle_receipts(action, &[receipt]).await);
    }

    async fn close_courts(&mut self) {
        let date = self.choose_date();
        let club = &self.fixture.club;
        let body = json!({
            "courtIds": club.court_ids[..self.rng.random_range(1..=4)], "date": date,
            "startTime": "12:00", "endTime": "16:00", "reason": "Rain", "confirmed": true,
        });
        club.staff.post(&format!("/clubs/{}/closures", club.id), body).await.assert_status(201);
    }

    async fn advance_time(&mut self) {
        self.fixture.app.advance_time(SignedDuration::from_mins(self.rng.random_range(1..600)));
        self.fixture.app.run_jobs().await;
    }

    async fn list_current_receipts(&self) -> Vec<Value> {
        let mut receipts = Vec::new();
        for (player, receipt) in &self.purchases {
            let path = format!("/receipts/{}", get_text(&receipt["id"]));
            receipts.push(player.get(&path).await.assert_status(200));
        }
        receipts
    }

    async fn assert_revenue_matches_receipts(&self, receipts: &[Value]) {
        let sum_totals = |settlements: &[&str]| sum_field(receipts.iter(), settlements, "total");
        let (from, to) = REPORT_RANGE;
        let revenue = &self.fixture.get_report(from, to).await["revenue"];
        let get_total = |name: &str| revenue["totals"][name].as_i64().unwrap();
        assert_eq!(get_total("net"), sum_totals(&["due", "collected"]));
        assert_eq!(
            get_total("collected") - get_total("returned"),
            sum_totals(&["collected", "owed"])
        );

        for groups in [&revenue["days"], &revenue["kinds"]] {
            let amounts = groups.as_array().unwrap().iter().map(|group| &group["totals"]["net"]);
            assert_eq!(amounts.map(|net| net.as_i64().unwrap()).sum::<i64>(), get_total("net"));
        }
        let rows = self.fixture.get_export_rows(from, to).await;
        let exported_net: i64 =
            rows.iter().map(|row| row[6].replace('.', "").parse::<i64>().unwrap()).sum();
        assert_eq!(exported_net, get_total("net"));

        let desk_totals = self.fixture.get_as_staff("desk/totals").await.assert_status(200);
        assert_eq!(
            desk_totals,
            json!({ "dueAmount": sum_totals(&["due"]), "owedAmount": sum_totals(&["owed"]) })
        );
    }

    async fn assert_points_match_receipts(&self, receipts: &[Value]) {
        for player in &self.players {
            let own_receipts = (self.purchases.iter().zip(receipts))
                .filter_map(|((owner, _), receipt)| (owner.id == player.id).then_some(receipt));
            let earned = sum_field(own_receipts.clone(), &["collected"], "earnedPoints");
            let redeemed =
                sum_field(own_receipts, &["due", "collected", "writtenOff"], "redeemedPoints");
            assert_eq!(self.fixture.get_balance(player).await, STARTING_POINTS + earned - redeemed);
        }
    }

    async fn assert_totals_match(&self) {
        let receipts = self.list_current_receipts().await;
        assert!(receipts.iter().any(|receipt| receipt["status"] == "refunded"));
        self.assert_revenue_matches_receipts(&receipts).await;
        self.assert_points_match_receipts(&receipts).await;
        self.fixture.app.assert_invariants().await;
    }
}

/// Sums `field` over the receipts that have one of `settlements`.
fn sum_field<'a>(
    receipts: impl Iterator<Item = &'a Value>,
    settlements: &[&str],
    field: &str,
) -> i64 {
    receipts
        .filter(|receipt| settlements.contains(&get_text(&receipt["settlement"])))
        .map(|receipt| receipt[field].as_i64().unwrap())
        .sum()
}

#[tokio::test]
async fn totals_agree_after_random_operations_with_pay_at_club() {
    for seed in 1..=3 {
        println!("seed {seed}");
        Simulation::run(PaymentFixture::start_with_pay_at_club().await, seed)
            .await
            .assert_totals_match()
            .await;
    }
}

#[tokio::test]
async fn totals_agree_after_random_operations_with_an_immediate_gateway() {
    for seed in 4..=5 {
        println!("seed {seed}");
        let simulation = Simulation::run(PaymentFixture::start().await, seed).await;
        simulation.assert_totals_match().await;
        let receipts = simulation.list_current_receipts().await;
        let refunded_count =
            receipts.iter().filter(|receipt| receipt["status"] == "refunded").count();
        assert_eq!(simulation.fixture.app.count_refunds(), refunded_count);
    }
}
