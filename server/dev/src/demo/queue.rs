//! A session that has been live for an hour at Riverside, with the demo player waiting.

use dinkline_server::domain::notifications;
use dinkline_server::domain::queue::rules::Command;
use dinkline_server::domain::queue::{self, SessionQueue};
use dinkline_server::domain::sessions::{
    self, JoinRequest, NewSessions, Rotation, SessionSettings,
};
use dinkline_server::error::Result;
use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::context::Demo;

/// The minute, after the start, at which each game ended, and its court's index.
const GAME_ENDS: [(i64, usize); 12] = [
    (13, 0),
    (15, 2),
    (17, 1),
    (18, 3),
    (28, 0),
    (31, 1),
    (33, 2),
    (37, 3),
    (48, 0),
    (54, 1),
    (56, 2),
    (59, 3),
];
/// Indexes in the joining order that are waiting, and not on deck, after `GAME_ENDS`.
const WAITING_INDEXES: [usize; 3] = [2, 10, 20];
const HOST_INDEX: usize = 6;
const WALK_IN_MINUTE: i64 = 56;

pub async fn load_queue(demo: &Demo) -> anyhow::Result<()> {
    let started_at = demo.now - SignedDuration::from_hours(1);
    let session_id = create_session(demo, started_at).await?;
    let member_ids = &demo.users.member_ids;
    let (late_ids, absent_ids) = (&member_ids[20..23], &member_ids[23..26]);
    let mut present_ids = member_ids[2..20].to_vec();
    let crew_member_ids = [member_ids[0], demo.users.player_id, member_ids[1]];
    for (index, user_id) in WAITING_INDEXES.into_iter().zip(crew_member_ids) {
        present_ids.insert(index, user_id);
    }
    for (index, user_id) in present_ids.into_iter().enumerate() {
        let guest_names = if index == HOST_INDEX { vec!["Marco".to_owned()] } else { Vec::new() };
        join_session(demo, session_id, user_id, guest_names, started_at).await?;
    }
    run_command(demo, session_id, started_at, |state| state.create_start(true)).await?;

    play_games(demo, session_id, started_at).await?;

    let arrived_at = demo.now - SignedDuration::from_mins(1);
    for &user_id in late_ids {
        join_session(demo, session_id, user_id, Vec::new(), started_at).await?;
        run_command(demo, session_id, arrived_at, |state| {
            state.create_own_check_in(user_id, arrived_at)
        })
        .await?;
    }
    for &user_id in absent_ids {
        join_session(demo, session_id, user_id, Vec::new(), started_at).await?;
    }
    Ok(())
}

async fn play_games(demo: &Demo, session_id: Uuid, started_at: Timestamp) -> anyhow::Result<()> {
    for (minute, court_index) in GAME_ENDS {
        let time = started_at + SignedDuration::from_mins(minute);
        if minute == WALK_IN_MINUTE {
            // The demo player has seen the morning's earlier turns.
            notifications::mark_all_read(&mut *demo.pool.acquire().await?, demo.users.player_id)
                .await?;
            let name = "Frankie Dunn".to_owned();
            run_command(demo, session_id, time, |state| state.create_walk_in(Uuid::new_v4(), name))
                .await?;
        }
        run_command(demo, session_id, time, |state| {
            Ok(Command::Advance {
                court_id: state.session.court_ids[court_index],
                expected_version: state.queue.version,
            })
        })
        .await?;
    }
    Ok(())
}

async fn create_session(demo: &Demo, started_at: Timestamp) -> anyhow::Result<Uuid> {
    let club = &demo.clubs.riverside;
    let half_hour = SignedDuration::from_mins(30).as_secs();
    let start = Timestamp::from_second(started_at.as_second() / half_hour * half_hour)?;
    let local_start = club.timezone.to_datetime(start);
    let settings = SessionSettings {
        title: format!("{} Open Play", local_start.strftime("%A")),
        format: "Doubles".to_owned(),
        date: local_start.date(),
        start_time: local_start.time(),
        end_time: club.timezone.to_datetime(start + SignedDuration::from_hours(3)).time(),
        capacity: 32,
        skill_min: 2.5,
        skill_max: 4.5,
        price: 600,
        rotation: Rotation::Interleaved,
        court_ids: club.courts[..4].iter().map(|court| court.id).collect(),
    };
    let request =
        NewSessions { id: Uuid::now_v7(), settings, week_count: 1, skip_conflicts: false };
    let mut transaction = demo.pool.begin().await?;
    sessions::create_sessions(
        &mut transaction,
        club,
        &request,
        start - SignedDuration::from_hours(72),
    )
    .await?;
    transaction.commit().await?;
    Ok(request.id)
}

async fn join_session(
    demo: &Demo,
    session_id: Uuid,
    user_id: Uuid,
    guest_names: Vec<String>,
    started_at: Timestamp,
) -> anyhow::Result<()> {
    let time = started_at - SignedDuration::from_hours(26);
    let request =
        JoinRequest { session_id, user_id, party_size: 1 + guest_names.len() as i32, guest_names };
    demo.join_session(request, time).await
}

async fn run_command(
    demo: &Demo,
    session_id: Uuid,
    time: Timestamp,
    create_command: impl FnOnce(&SessionQueue) -> Result<Command>,
) -> anyhow::Result<()> {
    let mut transaction = demo.pool.begin().await?;
    queue::execute_command(&mut transaction, session_id, time, create_command).await?;
    Ok(transaction.commit().await?)
}
