use dinkline_server::domain::clubs::{
    self, Club, ClubChanges, Court, Currency, FeatureChanges, MembershipRole, NewClub,
    OpeningHours, PriceRule,
};
use dinkline_server::domain::members;
use dinkline_server::time::{ClubTimeZone, LocalTime};
use jiff::civil::time;
use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::club_catalog::{ClubTemplate, EASTSIDE, OTHER_CLUBS, RIVERSIDE};
use super::users::DemoUsers;

const RIVERSIDE_AGE: SignedDuration = SignedDuration::from_hours(400 * 24);
const EASTSIDE_AGE: SignedDuration = SignedDuration::from_hours(200 * 24);
const JOINING_INTERVAL: SignedDuration = SignedDuration::from_hours(60);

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
    let riverside =
        create_club_with_members(connection, &RIVERSIDE, users, now - RIVERSIDE_AGE).await?;
    let eastside =
        create_club_with_members(connection, &EASTSIDE, users, now - EASTSIDE_AGE).await?;
    for (template, staff_id) in OTHER_CLUBS.iter().zip(users.member_ids.iter().rev()) {
        create_club(connection, template, *staff_id, now).await?;
    }
    for user_id in users.member_ids.iter().rev().take(2) {
        members::set_role(connection, &riverside, *user_id, MembershipRole::Staff, now).await?;
    }
    Ok(DemoClubs { riverside, eastside })
}

async fn create_club_with_members(
    connection: &mut PgConnection,
    template: &ClubTemplate,
    users: &DemoUsers,
    created_at: Timestamp,
) -> anyhow::Result<Club> {
    let club = create_club(connection, template, users.staff_id, created_at).await?;
    for (index, user_id) in
        (1..).zip([&users.coach_id, &users.player_id].into_iter().chain(&users.member_ids))
    {
        clubs::join_club(connection, club.id, *user_id, created_at + JOINING_INTERVAL * index)
            .await?;
    }
    Ok(club)
}

async fn create_club(
    connection: &mut PgConnection,
    template: &ClubTemplate,
    staff_id: Uuid,
    created_at: Timestamp,
) -> anyhow::Result<Club> {
    let (lat, lng) = template.coordinates;
    let (opens, closes) = (to_time(template.hours.0), to_time(template.hours.1));
    let new_club = NewClub {
        id: Uuid::from_u128(template.id),
        name: template.name.to_owned(),
        city: template.city.name.to_owned(),
        address: template.address.to_owned(),
        lat,
        lng,
        timezone: ClubTimeZone::parse(template.city.timezone)?,
        currency: Currency::parse(template.city.currency)?,
        slot_price: template.slot_price,
        court_count: template.court_count,
        opening_hours: (0..7).map(|weekday| OpeningHours { weekday, opens, closes }).collect(),
    };
    clubs::create_club(connection, &new_club, staff_id, created_at).await?;
    clubs::update_club(connection, new_club.id, create_changes(template)).await?;
    let club = clubs::get_club(connection, new_club.id).await?;
    for court in club.courts.iter().take(template.indoor_count) {
        clubs::update_court(connection, &club, &Court { indoor: true, ..court.clone() }).await?;
    }
    Ok(clubs::get_club(connection, club.id).await?)
}

fn create_changes(template: &ClubTemplate) -> ClubChanges {
    ClubChanges {
        price_rules: template.peak_price.map(create_peak_rules),
        features: Some(FeatureChanges {
            open_play: Some(template.open_play),
            coaching: Some(template.coaching),
            rewards: Some(template.rewards),
            ..FeatureChanges::default()
        }),
        ..ClubChanges::default()
    }
}

fn create_peak_rules(price: i64) -> Vec<PriceRule> {
    vec![
        PriceRule {
            weekdays: vec![1, 2, 3, 4, 5],
            start_time: to_time(17),
            end_time: to_time(20),
            price,
        },
        PriceRule { weekdays: vec![0, 6], start_time: to_time(9), end_time: to_time(12), price },
    ]
}

fn to_time(hour: i8) -> LocalTime {
    LocalTime(time(hour, 0, 0, 0))
}
