use dinkline_server::domain::coaching::{self, NewRequest};
use dinkline_server::domain::payments::{Target, TargetType};
use jiff::civil::time;
use jiff::{SignedDuration, Span};
use uuid::Uuid;

use super::context::Demo;

#[derive(Clone, Copy, PartialEq)]
enum Outcome {
    Unanswered,
    Proposed,
    Accepted,
    Paid,
}

struct DemoRequest {
    player_id: Uuid,
    day_offset: i8,
    hour: i8,
    note: &'static str,
    outcome: Outcome,
}

pub async fn load_coaching(demo: &Demo) -> anyhow::Result<()> {
    use Outcome::*;

    let (player_id, member_ids) = (demo.users.player_id, &demo.users.member_ids);
    let coach_id = create_coach(demo, demo.users.coach_id, 6000, "Third-shot drops and doubles strategy. Twelve years of teaching, from first paddle to tournament play.").await?;
    create_coach(
        demo,
        member_ids[34],
        5500,
        "Patient, drill-heavy lessons for beginners. We start with the serve and the kitchen line.",
    )
    .await?;
    create_coach(
        demo,
        member_ids[27],
        7500,
        "Former college tennis player. Fast hands, counters and singles footwork for 4.0 and up.",
    )
    .await?;

    let requests = [
        (player_id, -6, 11, "Resets from the transition zone.", Paid),
        (player_id, 4, 18, "My backhand dink keeps popping up.", Paid),
        (player_id, 8, 17, "Serve returns, please.", Proposed),
        (member_ids[1], 2, 10, "First tournament next month.", Paid),
        (member_ids[2], 4, 12, "", Accepted),
        (member_ids[4], 5, 15, "I'd like to stop driving every third shot.", Unanswered),
        (member_ids[5], 5, 15, "Complete beginner, I have my own paddle.", Unanswered),
    ];
    for (player_id, day_offset, hour, note, outcome) in requests {
        create_request(demo, coach_id, DemoRequest { player_id, day_offset, hour, note, outcome })
            .await?;
    }
    Ok(())
}

async fn create_coach(
    demo: &Demo,
    user_id: Uuid,
    rate_per_hour: i64,
    bio: &str,
) -> anyhow::Result<Uuid> {
    let mut connection = demo.pool.acquire().await?;
    let coach_id =
        coaching::appoint_coach(&mut connection, demo.clubs.riverside.id, user_id, rate_per_hour)
            .await?;
    coaching::update_coach_profile(&mut connection, coach_id, Some(bio), Some(true)).await?;
    Ok(coach_id)
}

async fn create_request(demo: &Demo, coach_id: Uuid, request: DemoRequest) -> anyhow::Result<()> {
    let DemoRequest { player_id, day_offset, hour, note, outcome } = request;
    let (id, coach_user_id, timezone) =
        (Uuid::now_v7(), demo.users.coach_id, &demo.clubs.riverside.timezone);
    let date = timezone.to_date(demo.now) + Span::new().days(day_offset);
    let start_time = time(hour, 0, 0, 0);
    let requested_at =
        demo.now.min(timezone.to_timestamp(date, start_time)?) - SignedDuration::from_hours(5);

    let mut connection = demo.pool.acquire().await?;
    let new_request = NewRequest {
        id,
        coach_id,
        player_id,
        date,
        start_time,
        minutes: 60,
        note: note.to_owned(),
    };
    coaching::create_request(&mut connection, new_request, requested_at).await?;
    match outcome {
        Outcome::Unanswered => {}
        Outcome::Proposed => {
            let start = date.at(hour + 2, 0, 0, 0);
            coaching::propose_time(&mut connection, id, coach_user_id, start, requested_at).await?;
        }
        Outcome::Accepted | Outcome::Paid => {
            coaching::accept_request(&mut connection, id, coach_user_id, requested_at).await?;
        }
    }
    if outcome == Outcome::Paid {
        let target = Target::new(TargetType::Coaching, id);
        demo.pay_by_card(player_id, target, requested_at).await?;
    }
    Ok(())
}
