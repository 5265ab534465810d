use dinkline_server::time::ClubTimeZone;
use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestClub, TestResponse, create_daily_hours, get_id, parse_time};

/// Thursday 10:00 at the default test club: 51 hours after `START_TIME`, so it can be cancelled.
pub const BOOKING_START: &str = "2027-06-03T10:00:00-05:00";

impl TestClient {
    /// `start` is an RFC 3339 instant.
    pub async fn request_hold(&self, court_id: Uuid, start: &str, minutes: i64) -> TestResponse {
        let end = parse_time(start) + SignedDuration::from_mins(minutes);
        self.post("/bookings", json!({ "courtId": court_id, "start": start, "end": end })).await
    }

    /// Returns the pending booking.
    pub async fn hold_court(&self, court_id: Uuid, start: &str, minutes: i64) -> Value {
        self.request_hold(court_id, start, minutes).await.assert_status(201)
    }

    pub async fn check_out_booking(&self, booking: &Value, redeem_points: i64) -> TestResponse {
        let body = json!({
            "targetType": "booking",
            "targetId": booking["id"],
            "redeemPoints": redeem_points,
        });
        self.post("/checkout", body).await
    }

    /// Holds the court and checks out. Returns the confirmed booking, which has `receipt.id`.
    pub async fn book_court(&self, court_id: Uuid, start: &str, minutes: i64) -> Value {
        let booking = self.hold_court(court_id, start, minutes).await;
        self.check_out_booking(&booking, 0).await.assert_status(200);
        self.reload_booking(&booking).await
    }

    pub async fn reload_booking(&self, booking: &Value) -> Value {
        self.get(&format!("/bookings/{}", get_id(booking))).await.assert_status(200)
    }

    /// Returns the JSON array of the court's slots.
    pub async fn list_slots(&self, court_id: Uuid, date: &str) -> Value {
        let path = format!("/courts/{court_id}/slots?date={date}");
        self.get(&path).await.assert_status(200)["slots"].take()
    }

    pub async fn cancel_booking(&self, booking: &Value) -> TestResponse {
        self.post(&format!("/bookings/{}/cancel", get_id(booking)), json!({})).await
    }
}

impl TestApp {
    /// Starts an app with the default club and one player.
    pub async fn start_with_player() -> (Self, TestClub, TestClient) {
        let app = Self::start().await;
        let (club, player) = (app.create_club().await, app.create_user("Pat").await);
        (app, club, player)
    }

    /// Creates a club that has the same hours every day.
    pub async fn create_club_in_zone(&self, timezone: &str, opens: &str, closes: &str) -> TestClub {
        self.create_club_with(|club| {
            club.timezone = ClubTimeZone::parse(timezone).unwrap();
            club.opening_hours = create_daily_hours(opens, closes);
        })
        .await
    }
}
