use dinkline_server::domain::crews::{self, Match};
use jiff::SignedDuration;
use uuid::Uuid;

use super::context::Demo;

/// Days ago, the indexes of each team's players in the crew, and the two scores. Oldest first.
type DemoMatch = (i64, &'static [usize], &'static [usize], i32, i32);

const NET_GAINS_MATCHES: &[DemoMatch] = &[
    (45, &[0, 2], &[1, 3], 7, 11),
    (45, &[0, 1], &[2, 4], 11, 4),
    (38, &[1, 5], &[3, 4], 11, 8),
    (38, &[0], &[1], 9, 11),
    (31, &[0, 3], &[2, 5], 11, 6),
    (24, &[1, 2], &[0, 4], 13, 11),
    (17, &[0, 5], &[1, 4], 11, 9),
    (17, &[2, 3], &[1, 5], 5, 11),
    (10, &[2, 4], &[3, 5], 11, 7),
    (10, &[0], &[3], 11, 3),
    (3, &[0, 2], &[4, 5], 12, 10),
    (3, &[1, 4], &[3, 5], 11, 6),
    (1, &[0, 1], &[2, 3], 11, 9),
];
const EARLY_BIRDS_MATCHES: &[DemoMatch] =
    &[(20, &[0, 1], &[2, 3], 8, 11), (13, &[0, 3], &[1, 2], 11, 5), (6, &[1, 3], &[0, 2], 15, 13)];

pub async fn load_crews(demo: &Demo) -> anyhow::Result<()> {
    let (player_id, member_ids) = (demo.users.player_id, &demo.users.member_ids);
    let net_gains = [&[player_id], &member_ids[..5]].concat();
    create_crew(demo, "Net Gains", &net_gains, NET_GAINS_MATCHES).await?;
    let early_birds = [member_ids[6], member_ids[7], member_ids[8], player_id];
    create_crew(demo, "Early Birds", &early_birds, EARLY_BIRDS_MATCHES).await
}

/// The first member owns the crew.
async fn create_crew(
    demo: &Demo,
    name: &str,
    member_ids: &[Uuid],
    matches: &[DemoMatch],
) -> anyhow::Result<()> {
    let subtract_days = |day_count: i64| demo.now - SignedDuration::from_hours(24 * day_count);
    let (crew_id, owner_id, created_at) = (Uuid::now_v7(), member_ids[0], subtract_days(60));
    let mut connection = demo.pool.acquire().await?;
    crews::create_crew(&mut connection, crew_id, name, owner_id, created_at).await?;
    let crew = crews::get_crew(&mut connection, crew_id, owner_id, None).await?;
    for &member_id in member_ids {
        crews::join_crew(&mut connection, &crew.invite_code, member_id, created_at).await?;
    }
    // Months-old join notifications would otherwise fill the owner's inbox.
    sqlx::query!("DELETE FROM notifications WHERE kind = 'crew'").execute(&mut *connection).await?;

    let to_team = |indexes: &[usize]| indexes.iter().map(|index| member_ids[*index]).collect();
    for &(days_ago, team_a, team_b, score_a, score_b) in matches {
        let details = Match { team_a: to_team(team_a), team_b: to_team(team_b), score_a, score_b };
        let (recorder_id, time) = (details.team_a[0], subtract_days(days_ago));
        crews::record_result(&mut connection, Uuid::now_v7(), crew_id, recorder_id, &details, time)
            .await?;
    }
    Ok(())
}
