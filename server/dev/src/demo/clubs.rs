use dinkline_server::domain::clubs::{self, Club, Currency, NewClub, OpeningHours};
use dinkline_server::time::{ClubTimeZone, LocalTime};
use jiff::Timestamp;
use jiff::civil::time;
use sqlx::PgConnection;
use uuid::Uuid;

use super::users::DemoUsers;

#[allow(dead_code)]
pub struct DemoClubs {
    /// Every feature on. All demo users are members.
    pub riverside: Club,
    /// The demo player's and the demo staff member's second club.
    pub eastside: Club,
}

pub async fn create_clubs(
    connection: &mut PgConnection,
    users: &DemoUsers,
    now: Timestamp,
) -> anyhow::Result<DemoClubs> {
    let hours = |weekday| OpeningHours {
        weekday,
        opens: LocalTime(time(6, 0, 0, 0)),
        closes: LocalTime(time(22, 0, 0, 0)),
    };
    let riverside = NewClub {
        id: Uuid::now_v7(),
        name: "Riverside Pickleball".to_owned(),
        city: "Austin".to_owned(),
        address: "1200 W Riverside Dr".to_owned(),
        lat: 30.2610,
        lng: -97.7550,
        timezone: ClubTimeZone::parse("America/Chicago")?,
        currency: Currency::parse("USD")?,
        slot_price: 1000,
        court_count: 8,
        opening_hours: (0..7).map(hours).collect(),
    };
    let eastside = NewClub {
        id: Uuid::now_v7(),
        name: "Eastside Paddle Club".to_owned(),
        address: "2400 E 6th St".to_owned(),
        lng: -97.7170,
        court_count: 6,
        ..riverside.clone()
    };
    for club in [&riverside, &eastside] {
        clubs::create_club(connection, club, users.staff, now).await?;
        for user_id in users.members.iter().chain([&users.player, &users.coach]) {
            clubs::join_club(connection, club.id, *user_id, now).await?;
        }
    }
    Ok(DemoClubs {
        riverside: clubs::get_club(connection, riverside.id).await?,
        eastside: clubs::get_club(connection, eastside.id).await?,
    })
}
