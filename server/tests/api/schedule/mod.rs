mod closure_races;
mod closures;
mod day;
mod day_range;
mod desk_bookings;
mod settings;

use crate::support::{TestApp, TestClient, TestClub};

const DATE: &str = "2027-06-03";

struct ScheduleFixture {
    app: TestApp,
    club: TestClub,
    player: TestClient,
}

async fn create_fixture() -> ScheduleFixture {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    ScheduleFixture { app, club, player }
}
