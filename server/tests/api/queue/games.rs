use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::TestApp;

#[tokio::test]
async fn finished_game_is_listed_with_its_court_and_co_players() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[1, 2]).await;
    queue.run_command("walk-ins", json!({ "name": "Frankie" })).await;
    app.advance_time(SignedDuration::from_mins(14));
    queue.advance(0).await;

    let page = queue.players[0].get("/me/games").await.assert_status(200);

    let game = &page["items"][0]["openPlay"];
    assert_eq!((&game["courtLabel"], &game["minutes"]), (&json!("Court 1"), &json!(14)));
    let co_players = game["coPlayers"].as_array().unwrap().iter();
    let co_players: Value =
        co_players.map(|player| json!([player["kind"], player["name"]])).collect();
    assert_eq!(
        co_players,
        json!([["member", "Player 2"], ["unnamedGuest", "Player 2"], ["walkIn", "Frankie"]])
    );
}

#[tokio::test]
async fn undone_game_is_not_listed() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[4]).await;
    queue.advance(0).await;

    queue.undo().await;

    assert_eq!(queue.players[0].get("/me/games").await.assert_status(200)["items"], json!([]));
}

#[tokio::test]
async fn games_and_crew_matches_page_together_newest_first() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[2, 2]).await;
    let (player, opponent) = (&queue.players[0], &queue.players[1]);
    let crew = app.create_crew(&[player, opponent]).await;
    app.advance_time(SignedDuration::from_mins(10));
    let result = json!({ "teamA": [opponent.id], "teamB": [player.id], "scoreA": 7, "scoreB": 11 });
    player.post(&format!("/crews/{}/results", crew.id), result).await.assert_status(201);
    for _ in 0..2 {
        app.advance_time(SignedDuration::from_mins(10));
        queue.advance(0).await;
    }

    let first_page = player.get("/me/games?limit=2").await.assert_status(200);
    let path = format!("/me/games?limit=2&cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = player.get(&path).await.assert_status(200);

    assert_eq!(first_page["items"][0]["openPlay"]["start"], "2027-06-01T07:20:00-05:00");
    assert_eq!(first_page["items"][1]["crewMatch"]["ownScore"], 11);
    assert_eq!(second_page["items"][0]["openPlay"]["start"], "2027-06-01T07:00:00-05:00");
    assert_eq!(second_page["nextCursor"], Value::Null);
}
