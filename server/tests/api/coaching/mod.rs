mod answers;
mod coaches;
mod lessons;
mod lists;
mod requests;

use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestClub, TestCoach, get_id};

struct CoachingFixture {
    app: TestApp,
    club: TestClub,
    coach: TestCoach,
    player: TestClient,
}

async fn create_fixture() -> CoachingFixture {
    let app = TestApp::start().await;
    let club = app.create_club_with(|club| club.court_count = 2).await;
    let coach = app.create_coach(&club).await;
    let player = app.create_user("Maya").await;
    CoachingFixture { app, club, coach, player }
}

/// Proposes `start_time` on 2027-06-04, the day after the one that `request_lesson` asks for.
async fn propose_time(coach: &TestCoach, request: &Value, start_time: &str) -> Value {
    let body = json!({ "date": "2027-06-04", "startTime": start_time });
    let path = format!("/coach-requests/{}/propose", get_id(request));
    coach.user.post(&path, body).await.assert_status(200)
}
