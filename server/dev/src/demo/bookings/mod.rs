//! Court bookings for the past weeks and the coming days.

mod plan;
mod record;

use std::ops::RangeInclusive;

use dinkline_server::domain::clubs::{self, Club};
use dinkline_server::domain::rewards::{self, NewLedgerEntry, RewardReason};
use jiff::SignedDuration;
use sqlx::PgConnection;
use tokio::task::JoinSet;
use uuid::Uuid;

use self::plan::{Planner, PlayerBooking};
use super::context::Demo;

const PLAYER_BALANCE: i64 = 500;

pub async fn load_bookings(demo: &Demo) -> anyhow::Result<()> {
    let mut connection = demo.pool.acquire().await?;
    let club_ids = sqlx::query_scalar!("SELECT id FROM clubs WHERE booking_enabled")
        .fetch_all(&mut *connection)
        .await?;
    // Transactions of different clubs lock no common row, so they can run concurrently.
    let mut tasks = JoinSet::new();
    for club in clubs::list_clubs(&mut connection, &club_ids).await? {
        let (day_offsets, player_bookings) = select_scenario(demo, &club);
        let mut planner = Planner::load(&mut connection, demo, &club, day_offsets).await?;
        planner.add_player_bookings(&player_bookings)?;
        let (plans, pool) = (planner.fill_courts()?, demo.pool.clone());
        tasks.spawn(record::record_bookings(pool, club, plans, demo.users.staff_id));
    }
    tasks.join_all().await.into_iter().collect::<anyhow::Result<()>>()?;
    raise_player_balance(&mut connection, demo).await
}

/// Returns the days to fill, as offsets from today, and the demo player's bookings.
fn select_scenario(demo: &Demo, club: &Club) -> (RangeInclusive<i32>, Vec<PlayerBooking>) {
    let create_booking = |day_offset, hour, slot_count| PlayerBooking {
        day_offset,
        hour,
        slot_count,
        refunded: false,
    };
    if club.id == demo.clubs.riverside.id {
        let mornings = [-2, -9, -16].map(|day_offset| create_booking(day_offset, 7, 2));
        let evenings = [3, -4, -11, -18].map(|day_offset| create_booking(day_offset, 18, 3));
        (-21..=7, [&mornings[..], &evenings[..]].concat())
    } else if club.id == demo.clubs.eastside.id {
        let refunded = PlayerBooking { refunded: true, ..create_booking(-6, 10, 2) };
        (-14..=7, vec![create_booking(5, 10, 2), refunded, create_booking(-13, 10, 2)])
    } else {
        (0..=1, Vec::new())
    }
}

async fn raise_player_balance(connection: &mut PgConnection, demo: &Demo) -> anyhow::Result<()> {
    let (club_id, user_id) = (demo.clubs.riverside.id, demo.users.player_id);
    let balance = rewards::get_balance(connection, club_id, user_id).await?;
    let entry = NewLedgerEntry {
        id: Uuid::now_v7(),
        club_id,
        user_id,
        points: (PLAYER_BALANCE - balance).max(0),
        reason: RewardReason::Adjusted,
        payment_id: None,
        note: Some("Carried over from your punch card".to_owned()),
        actor_id: Some(demo.users.staff_id),
    };
    let time = demo.now - SignedDuration::from_hours(24 * 30);
    rewards::add_ledger_entry(connection, &entry, time).await?;
    Ok(())
}
