use dinkline_server::domain::clubs::{self, Club};
use dinkline_server::domain::sessions::{
    self, JoinRequest, NewSessions, Rotation, SessionSettings,
};
use jiff::Span;
use jiff::civil::time;
use uuid::Uuid;

use super::context::Demo;

const WEEK_COUNT: i32 = 3;

/// A weekly session and the parties of its first week.
#[derive(Clone, Copy)]
struct Template {
    title: &'static str,
    format: &'static str,
    /// At least 1, so that it cannot overlap the live session.
    days_ahead: i32,
    hours: (i8, i8),
    capacity: i32,
    skills: (f64, f64),
    price: i64,
    /// In joining order. Those that do not fit are waitlisted.
    party_sizes: &'static [i32],
    /// Whether the demo player joins last.
    has_demo_player: bool,
}

const SOCIAL: Template = Template {
    title: "Morning Social",
    format: "Doubles",
    days_ahead: 2,
    hours: (9, 11),
    capacity: 16,
    skills: (2.0, 5.5),
    price: 800,
    party_sizes: &[1, 2, 1],
    has_demo_player: false,
};

#[rustfmt::skip]
const RIVERSIDE_TEMPLATES: [Template; 5] = [
    Template { title: "After-Work Rally", days_ahead: 1, hours: (18, 20), skills: (3.0, 3.5),
        capacity: 24, party_sizes: &[1, 2, 4, 1, 2, 3, 1, 2, 4, 2], ..SOCIAL },
    SOCIAL,
    Template { title: "Competitive Night", format: "Challenge court", days_ahead: 3, hours: (19, 21),
        capacity: 12, skills: (4.0, 5.5), price: 1200, party_sizes: &[2, 2, 4, 1, 1, 2, 2],
        has_demo_player: true },
    Template { title: "First Dinks", format: "Beginner doubles", days_ahead: 5, hours: (10, 12),
        capacity: 8, skills: (2.0, 2.5), price: 0, ..SOCIAL },
    Template { title: "Round Robin Mixer", format: "Round robin", days_ahead: 6, hours: (17, 20),
        skills: (3.0, 4.5), price: 1000, party_sizes: &[2, 2, 1], ..SOCIAL },
];

#[rustfmt::skip]
const EASTSIDE_TEMPLATES: [Template; 2] = [
    Template { title: "Sunset Doubles", days_ahead: 2, hours: (18, 20), skills: (3.5, 4.5),
        price: 600, party_sizes: &[2, 1, 2, 4], has_demo_player: true, ..SOCIAL },
    Template { title: "Mixed Doubles Drop-In", format: "Mixed doubles", days_ahead: 4,
        hours: (17, 19), capacity: 12, price: 600, ..SOCIAL },
];

/// Each of the other clubs gets one of these.
#[rustfmt::skip]
const OTHER_TEMPLATES: [Template; 3] = [
    Template { title: "Lunchtime Drop-In", days_ahead: 1, hours: (12, 14), price: 500, ..SOCIAL },
    Template { title: "Community Open Play", days_ahead: 3, price: 0, ..SOCIAL },
    Template { title: "Night Lights", days_ahead: 4, hours: (19, 21), skills: (3.5, 5.0), ..SOCIAL },
];

pub async fn load_sessions(demo: &Demo) -> anyhow::Result<()> {
    let (riverside, eastside) = (&demo.clubs.riverside, &demo.clubs.eastside);
    let other_club_ids = sqlx::query_scalar!(
        "SELECT id FROM clubs WHERE open_play_enabled AND id <> ALL($1) ORDER BY id",
        &[riverside.id, eastside.id],
    )
    .fetch_all(&demo.pool)
    .await?;
    let other_clubs = clubs::list_clubs(&mut *demo.pool.acquire().await?, &other_club_ids).await?;

    let schedule = (RIVERSIDE_TEMPLATES.iter().map(|template| (riverside, template)))
        .chain(EASTSIDE_TEMPLATES.iter().map(|template| (eastside, template)))
        .chain(other_clubs.iter().zip(OTHER_TEMPLATES.iter().cycle()));
    let mut member_ids = demo.users.member_ids.iter().take(30).cycle();
    for (club, template) in schedule {
        let session_id = create_series(demo, club, template).await?;
        for (&party_size, &user_id) in template.party_sizes.iter().zip(&mut member_ids) {
            add_party(demo, session_id, user_id, party_size).await?;
        }
        if template.has_demo_player {
            add_party(demo, session_id, demo.users.player_id, 1).await?;
        }
    }
    Ok(())
}

async fn create_series(demo: &Demo, club: &Club, template: &Template) -> anyhow::Result<Uuid> {
    let court_count = (template.capacity as usize).div_ceil(6);
    let settings = SessionSettings {
        title: template.title.to_owned(),
        format: template.format.to_owned(),
        date: club.timezone.to_date(demo.now) + Span::new().days(template.days_ahead),
        start_time: time(template.hours.0, 0, 0, 0),
        end_time: time(template.hours.1, 0, 0, 0),
        capacity: template.capacity,
        skill_min: template.skills.0,
        skill_max: template.skills.1,
        price: template.price,
        rotation: Rotation::Interleaved,
        court_ids: club.iter_active_courts().take(court_count).map(|court| court.id).collect(),
    };
    let request =
        NewSessions { id: Uuid::now_v7(), settings, week_count: WEEK_COUNT, skip_conflicts: true };
    sessions::create_sessions(&mut *demo.pool.acquire().await?, club, &request, demo.now).await?;
    Ok(request.id)
}

async fn add_party(
    demo: &Demo,
    session_id: Uuid,
    user_id: Uuid,
    party_size: i32,
) -> anyhow::Result<()> {
    let request = JoinRequest { session_id, user_id, party_size, guest_names: Vec::new() };
    demo.join_session(request, demo.now).await
}
