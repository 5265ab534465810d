mod answers;
mod coaches;
mod lessons;
mod requests;

use crate::support::{TestApp, TestClient, TestClub, TestCoach};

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
