use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    BOOKING_START, TestApp, TestClient, TestClub, TestResponse, get_id, parse_time,
};

/// A club whose two courts are booked at `BOOKING_START`, and a player who requests alerts for that hour.
struct AlertFixture {
    app: TestApp,
    club: TestClub,
    bookings: Vec<Value>,
    player: TestClient,
}

impl AlertFixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let club = app.create_club_with(|club| club.court_count = 2).await;
        let mut bookings = Vec::new();
        for court_id in &club.court_ids {
            bookings.push(club.staff.book_court(*court_id, BOOKING_START, 60).await);
        }
        let player = app.create_user("Pat").await;
        Self { app, club, bookings, player }
    }

    async fn request_alert(&self, court_id: Option<Uuid>, start: &str) -> TestResponse {
        let end = parse_time(start) + SignedDuration::from_hours(1);
        let body =
            json!({ "clubId": self.club.id, "courtId": court_id, "start": start, "end": end });
        self.player.post("/slot-alerts", body).await
    }

    async fn create_alert(&self, court_id: Option<Uuid>) -> Value {
        self.request_alert(court_id, BOOKING_START).await.assert_status(201)
    }

    async fn free_court(&self, index: usize) {
        self.club.staff.cancel_booking(&self.bookings[index]).await.assert_status(200);
    }

    async fn list_alerts(&self) -> Value {
        self.player.list_items("/me/slot-alerts").await
    }

    async fn collect_notifications(&self) -> Vec<Value> {
        self.app.run_jobs().await;
        let page = self.player.get("/me/notifications").await.assert_status(200);
        page["items"].as_array().unwrap().clone()
    }
}

#[tokio::test]
async fn alert_does_not_fire_while_the_time_is_taken() {
    let fixture = AlertFixture::create().await;
    let alert = fixture.create_alert(None).await;

    assert_eq!(fixture.collect_notifications().await.len(), 0);
    assert_eq!(fixture.list_alerts().await, json!([alert]));
}

#[tokio::test]
async fn cancellation_notifies_and_emails_the_player() {
    let fixture = AlertFixture::create().await;
    fixture.create_alert(None).await;

    fixture.free_court(1).await;

    let notification = &fixture.collect_notifications().await[0];
    assert_eq!(
        notification["body"],
        "Court 2 at Riverside is free on Thu, Jun 3 at 10:00 AM. Book it soon."
    );
    let subject = json!({ "type": "availability", "id": fixture.club.id, "date": "2027-06-03" });
    assert_eq!(notification["subject"], subject);
    assert_eq!(fixture.app.fakes.mailer.list_emails(&fixture.player.email).len(), 1);
}

#[tokio::test]
async fn alert_fires_once_when_two_instances_run_the_job() {
    let fixture = AlertFixture::create().await;
    let second_instance = fixture.app.start_second_instance().await;
    fixture.create_alert(None).await;
    fixture.free_court(0).await;

    tokio::join!(fixture.app.run_jobs(), second_instance.run_jobs());

    assert_eq!(fixture.collect_notifications().await.len(), 1);
    assert_eq!(fixture.list_alerts().await, json!([]));
}

#[tokio::test]
async fn alert_for_one_court_ignores_the_others() {
    let fixture = AlertFixture::create().await;
    fixture.create_alert(Some(fixture.club.court_ids[0])).await;

    fixture.free_court(1).await;

    assert_eq!(fixture.collect_notifications().await.len(), 0);
}

#[tokio::test]
async fn alert_waits_for_a_partial_hold_to_expire() {
    let fixture = AlertFixture::create().await;
    fixture.create_alert(None).await;
    fixture.free_court(0).await;
    fixture.club.staff.hold_court(fixture.club.court_ids[0], BOOKING_START, 30).await;
    assert_eq!(fixture.collect_notifications().await.len(), 0);

    fixture.app.advance_time(SignedDuration::from_mins(10));

    assert_eq!(fixture.collect_notifications().await.len(), 1);
}

#[tokio::test]
async fn alert_does_not_fire_while_booking_is_disabled() {
    let fixture = AlertFixture::create().await;
    fixture.create_alert(None).await;
    fixture.club.change_settings(json!({ "features": { "booking": false } })).await;

    fixture.free_court(0).await;

    assert_eq!(fixture.collect_notifications().await.len(), 0);
}

#[tokio::test]
async fn alert_expires_when_its_time_starts() {
    let fixture = AlertFixture::create().await;
    fixture.create_alert(None).await;
    fixture.free_court(0).await;

    fixture.app.set_time(BOOKING_START);

    assert_eq!(fixture.list_alerts().await, json!([]));
    assert_eq!(fixture.collect_notifications().await.len(), 0);
}

#[tokio::test]
async fn repeated_request_returns_the_same_alert() {
    let fixture = AlertFixture::create().await;

    let (first, second) = tokio::join!(fixture.create_alert(None), fixture.create_alert(None));

    assert_eq!(first, second);
}

#[tokio::test]
async fn deleted_alert_never_fires() {
    let fixture = AlertFixture::create().await;
    let path = format!("/slot-alerts/{}", get_id(&fixture.create_alert(None).await));

    fixture.player.delete(&path).await.assert_status(204);

    fixture.free_court(0).await;
    assert_eq!(fixture.collect_notifications().await.len(), 0);
}

#[tokio::test]
async fn another_user_cannot_delete_an_alert() {
    let fixture = AlertFixture::create().await;
    let alert = fixture.create_alert(None).await;

    fixture.club.staff.delete(&format!("/slot-alerts/{}", get_id(&alert))).await;

    assert_eq!(fixture.list_alerts().await, json!([alert]));
}

#[tokio::test]
async fn alert_rejects_a_time_outside_the_opening_hours() {
    let fixture = AlertFixture::create().await;

    let response = fixture.request_alert(None, "2027-06-03T03:00:00-05:00").await;

    response.assert_error(422, "outside_opening_hours");
}

#[tokio::test]
async fn twenty_first_alert_is_refused() {
    let fixture = AlertFixture::create().await;
    for index in 1..=20 {
        let start = parse_time(BOOKING_START) + SignedDuration::from_mins(30 * index);
        fixture.request_alert(None, &start.to_string()).await.assert_status(201);
    }

    let response = fixture.request_alert(None, BOOKING_START).await;

    response.assert_error(409, "slot_alert_limit_reached");
}
