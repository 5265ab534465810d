mod cancel;
mod create;
mod edit;
mod join;
mod leave;
mod lists;
mod waitlist;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestClub, TestResponse, get_id};

/// One club with the default session, whose cancellation deadline is 2027-06-04T14:00:00Z.
struct SessionFixture {
    app: TestApp,
    club: TestClub,
    session_id: Uuid,
}

struct Party {
    player: TestClient,
    entry_id: Uuid,
}

impl SessionFixture {
    async fn create() -> Self {
        Self::create_with(json!({})).await
    }

    async fn create_with(overrides: Value) -> Self {
        let app = TestApp::start().await;
        let club = app.create_club().await;
        let session_id = app.create_session_with(&club, overrides).await;
        Self { app, club, session_id }
    }

    /// The party is held or waitlisted.
    async fn add_party(&self, party_size: i32) -> Party {
        let player = self.app.create_user("Sam Kim").await;
        let entry = player.join_session(self.session_id, party_size).await;
        Party { player, entry_id: get_id(&entry) }
    }

    async fn add_joined_party(&self, party_size: i32) -> Party {
        let party = self.add_party(party_size).await;
        party.player.pay_session_entry(party.entry_id).await.assert_status(200);
        party
    }

    async fn get_session(&self) -> Value {
        self.club.staff.get_session(self.session_id).await
    }

    async fn get_entry(&self, party: &Party) -> Value {
        party.player.get_session(self.session_id).await["myEntry"].take()
    }

    async fn patch_session(&self, body: Value) -> TestResponse {
        self.club.staff.patch(&format!("/sessions/{}", self.session_id), body).await
    }
}

impl Party {
    async fn cancel(&self) -> Value {
        self.player.cancel_session_entry(self.entry_id).await.assert_status(200)
    }

    /// Returns one field of each notification, newest first.
    async fn list_notifications(&self, field: &str) -> Vec<Value> {
        self.player.list_field("/me/notifications", field).await
    }
}

async fn list_club_sessions(club: &TestClub, field: &str) -> Vec<Value> {
    club.staff.list_field(&format!("/clubs/{}/sessions", club.id), field).await
}
