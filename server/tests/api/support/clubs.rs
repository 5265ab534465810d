use dinkline_server::domain::clubs::{self, Currency, NewClub, OpeningHours};
use dinkline_server::time::{ClubTimeZone, LocalTime};
use uuid::Uuid;

use super::{TestApp, TestClient};

pub struct TestClub {
    pub id: Uuid,
    pub court_ids: Vec<Uuid>,
    pub staff: TestClient,
}

pub fn create_daily_hours(opens: &str, closes: &str) -> Vec<OpeningHours> {
    let [opens, closes] = [opens, closes].map(|time| LocalTime::try_from(time.to_owned()).unwrap());
    (0..7).map(|weekday| OpeningHours { weekday, opens, closes }).collect()
}

impl TestApp {
    /// America/Chicago, 4 courts, 06:00 to 22:00 daily, 10.00 USD a slot, every feature on.
    pub async fn create_club(&self) -> TestClub {
        self.create_club_with(|_| {}).await
    }

    pub async fn create_club_with(&self, configure: impl FnOnce(&mut NewClub)) -> TestClub {
        let mut new_club = NewClub {
            id: Uuid::now_v7(),
            name: "Riverside".to_owned(),
            city: "Austin".to_owned(),
            address: "1 River Road".to_owned(),
            lat: 30.26,
            lng: -97.75,
            timezone: ClubTimeZone::parse("America/Chicago").unwrap(),
            currency: Currency::parse("USD").unwrap(),
            slot_price: 1000,
            court_count: 4,
            opening_hours: create_daily_hours("06:00", "22:00"),
        };
        configure(&mut new_club);
        let staff = self.create_user("Staff Member").await;
        let mut connection = self.state.pool.acquire().await.unwrap();
        clubs::create_club(&mut connection, &new_club, staff.id, self.get_time()).await.unwrap();
        let club = clubs::get_club(&mut connection, new_club.id).await.unwrap();
        TestClub {
            id: club.id,
            court_ids: club.courts.iter().map(|court| court.id).collect(),
            staff,
        }
    }

    /// Creates the default club and its member "Maya".
    pub async fn create_club_with_member(&self) -> (TestClub, TestClient) {
        let club = self.create_club().await;
        let member = self.create_member(&club, "Maya").await;
        (club, member)
    }

    pub async fn create_member(&self, club: &TestClub, display_name: &str) -> TestClient {
        let member = self.create_user(display_name).await;
        let mut connection = self.state.pool.acquire().await.unwrap();
        clubs::join_club(&mut connection, club.id, member.id, self.get_time()).await.unwrap();
        member
    }
}
