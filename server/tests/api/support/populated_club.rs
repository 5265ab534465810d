use dinkline_dev::payment_gateway::GatewayBehaviour;
use serde_json::json;
use uuid::Uuid;

use super::{
    BOOKING_START, FAILING_REFUNDS, Operation, TestApp, TestClient, TestClub, TestCoach, TestCrew,
    get_id,
};

const COACH_OPERATION_IDS: [&str; 6] = [
    "get_coach",
    "update_coach",
    "list_coach_inbox",
    "accept_coach_request",
    "decline_coach_request",
    "propose_lesson_time",
];

/// A club with rows in every table, for tests that cover every route.
pub struct PopulatedClub {
    pub club: TestClub,
    pub player: TestClient,
    /// In the player's crew.
    pub opponent: TestClient,
    pub coach: TestCoach,
    pub crew: TestCrew,
    /// The first path segment and the ID that follows it.
    resource_ids: Vec<(&'static str, Uuid)>,
}

impl TestApp {
    pub async fn create_populated_club(&self) -> PopulatedClub {
        let queue = self.start_queue(1, &[2, 2]).await;
        queue.advance(0).await;
        queue.advance(0).await;
        let (club, player) = (queue.club, queue.players[0].clone());
        let opponent = queue.players[1].clone();
        let coach = self.create_coach(&club).await;
        let crew = self.create_crew(&[&player, &opponent]).await;
        let result = player.record_singles(&crew, &opponent, (11, 7)).await.assert_status(201);
        let booking = player.book_court(club.court_ids[1], BOOKING_START, 60).await;
        let closure = club.request_closure(&club.court_ids[..1], "20:00", "21:00", true).await;
        let session_id = self.create_session(&club).await;
        let resource_ids = vec![
            ("clubs", club.id),
            ("courts", club.court_ids[0]),
            ("bookings", get_id(&booking)),
            ("receipts", get_id(&booking["receipt"])),
            ("closures", get_id(&closure.assert_status(201))),
            ("coaches", coach.id),
            ("coach-requests", get_id(&player.book_lesson(&coach, "12:00").await)),
            ("sessions", session_id),
            ("session-entries", player.join_and_pay(session_id, 1).await),
            ("queue", queue.session_id),
            ("crews", crew.id),
            ("crew-results", get_id(&result)),
        ];
        let price_rule =
            json!({ "weekdays": [6], "startTime": "17:00", "endTime": "20:00", "price": 1500 });
        club.change_settings(json!({ "priceRules": [price_rule] })).await;
        self.create_pending_work(&club, &opponent).await;
        PopulatedClub { club, player, opponent, coach, crew, resource_ids }
    }

    /// Leaves a slot alert, an unsent refund, an unsent email and an unused sign-in code.
    async fn create_pending_work(&self, club: &TestClub, user: &TestClient) {
        let alert = json!({
            "clubId": club.id,
            "courtId": club.court_ids[1],
            "start": BOOKING_START,
            "end": "2027-06-03T11:00:00-05:00",
        });
        user.post("/slot-alerts", alert).await.assert_status(201);
        let booking = user.book_court(club.court_ids[2], BOOKING_START, 30).await;
        let gateway = &self.fakes.payment_gateway;
        gateway.set_behaviour(FAILING_REFUNDS);
        user.cancel_booking(&booking).await.assert_status(200);
        gateway.set_behaviour(GatewayBehaviour::default());
        self.create_notifications(user, &["A court is free"]).await;
        self.request_code(&user.email).await.assert_status(204);
    }
}

impl PopulatedClub {
    /// Replaces each placeholder of `template` with the ID of this club's resource.
    pub fn resolve_path(&self, template: &str) -> String {
        let collection = template.split('/').nth(1).unwrap();
        let resource = self.resource_ids.iter().find(|(name, _)| *name == collection);
        let resource_id = resource.map_or(Uuid::nil(), |(_, id)| *id).to_string();
        template
            .replace("{userId}", &self.player.id.to_string())
            .replace("{sessionId}", &resource_id)
            .replace("{id}", &resource_id)
    }

    /// Returns a user whom `operation` authorises.
    pub fn get_caller(&self, operation: &Operation) -> &TestClient {
        if operation.is_for_staff() {
            &self.club.staff
        } else if COACH_OPERATION_IDS.contains(&operation.get_id()) {
            &self.coach.user
        } else {
            &self.player
        }
    }
}
