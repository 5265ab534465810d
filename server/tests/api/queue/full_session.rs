use std::collections::HashSet;

use jiff::SignedDuration;
use serde_json::{Value, json};

use super::{ON_COURT, STACK};
use crate::support::{TestApp, TestQueue, list_queue_entries};

const GAME_COUNT: usize = 40;

fn list_players<'a>(queue: &'a Value, states: &[&str]) -> Vec<&'a Value> {
    list_queue_entries(queue, states)
        .iter()
        .flat_map(|entry| entry["players"].as_array().unwrap())
        .collect()
}

/// Two late arrivals, a break and an undone advance, each before the given game ends.
async fn run_interruption(queue: &TestQueue, game_index: usize) {
    let players = &queue.players;
    let response = match game_index {
        3 => queue.post_as(&players[22], "check-in", json!({})).await,
        6 => queue.post_as(&players[23], "check-in", json!({})).await,
        10 => queue.post_as(&players[4], "break", json!({ "isOnBreak": true })).await,
        18 => queue.post_as(&players[4], "break", json!({ "isOnBreak": false })).await,
        20 => {
            let before = queue.get().await;
            queue.advance(2).await;
            return assert_eq!(queue.undo().await["entries"], before["entries"]);
        }
        _ => return,
    };
    response.assert_status(200);
}

#[tokio::test]
async fn one_advance_a_game_runs_32_players_on_4_courts() {
    let app = TestApp::start().await;
    let party_sizes = [2, 1, 1, 3, 1, 1, 2, 1, 1, 1, 2, 1, 1, 1, 2, 1, 1, 1, 2, 1, 1, 1, 2, 1];
    let queue = app.create_queue(4, &party_sizes).await;
    for entry_id in &queue.entry_ids[..22] {
        queue.run_command("check-in", json!({ "sessionEntryId": entry_id })).await;
    }
    let mut body = queue.run_command("start", json!({})).await;

    for game_index in 0..GAME_COUNT {
        app.advance_time(SignedDuration::from_mins(4));
        run_interruption(&queue, game_index).await;
        body = queue.advance(game_index % 4).await;
        assert_eq!(list_players(&body, ON_COURT).len(), 16, "game_index {game_index}");
    }

    let players = [list_players(&body, ON_COURT), list_players(&body, STACK)].concat();
    let game_counts: Vec<u64> =
        players.iter().map(|player| player["gameCount"].as_u64().unwrap()).collect();
    assert_eq!(players.iter().map(|player| &player["id"]).collect::<HashSet<_>>().len(), 32);
    assert_eq!(game_counts.iter().sum::<u64>(), 4 * GAME_COUNT as u64);
    assert!(game_counts.iter().all(|count| (4..=6).contains(count)), "game_counts {game_counts:?}");
}
