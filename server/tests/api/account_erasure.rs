//! What remains in the database after an account with every kind of history is deleted.

use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use crate::support::{TestApp, TestClient, TestClub, TestCrew, TestQueue, get_id};

const DISPLAY_NAME: &str = "Quillon Zabriskie";

struct History {
    queue: TestQueue,
    crew: TestCrew,
    user: TestClient,
    crew_member: TestClient,
}

/// Ends a week after all of the user's activity, so that deletion refunds nothing.
async fn create_history(app: &TestApp) -> History {
    let queue = app.create_queue(1, &[1, 1, 1, 1]).await;
    let (user, crew_member) = (queue.players[0].clone(), queue.players[1].clone());
    user.patch("/me", json!({ "displayName": DISPLAY_NAME })).await.assert_status(200);
    user.put("/me/push-token", json!({ "token": DISPLAY_NAME })).await.assert_status(204);
    app.sign_in(&user.email).await;

    queue.run_command("start", json!({ "checkInAll": true })).await;
    queue.advance(0).await;
    create_purchases(app, &queue.club, &user).await;
    create_coaching_history(app, &queue.club, &user, &crew_member).await;
    let crew = app.create_crew(&[&user, &crew_member]).await;
    user.record_singles(&crew, &crew_member, (11, 9)).await.assert_status(201);
    user.post("/crews", json!({ "name": format!("{DISPLAY_NAME}'s crew") }))
        .await
        .assert_status(201);

    app.set_time("2027-06-12T12:00:00Z");
    app.run_jobs().await;
    History { queue, crew, user, crew_member }
}

async fn create_purchases(app: &TestApp, club: &TestClub, user: &TestClient) {
    user.book_court(club.court_ids[3], "2027-06-02T10:00:00-05:00", 60).await;
    let session_id = app.create_session(club).await;
    let party = json!({ "partySize": 2, "guestNames": [format!("{DISPLAY_NAME} Jr")] });
    let entry = user.post(&format!("/sessions/{session_id}/entries"), party).await;
    user.pay_session_entry(get_id(&entry.assert_status(201))).await.assert_status(200);
    let path = format!("/clubs/{}/members/{}/rewards", club.id, user.id);
    club.staff
        .post(&path, json!({ "points": 50, "reason": DISPLAY_NAME }))
        .await
        .assert_status(204);
}

/// The user takes a lesson and coaches one, with their name in both notes and in their bio.
async fn create_coaching_history(
    app: &TestApp,
    club: &TestClub,
    user: &TestClient,
    student: &TestClient,
) {
    let own_profile = club.publish_coach(user.clone()).await;
    let path = format!("/coaches/{}", own_profile.id);
    user.patch(&path, json!({ "bio": DISPLAY_NAME })).await.assert_status(200);
    let other_coach = app.create_coach(club).await;
    for (player, coach, start_time) in
        [(user, &other_coach, "10:00"), (student, &own_profile, "14:00")]
    {
        let body = json!({
            "coachId": coach.id, "date": "2027-06-03", "startTime": start_time,
            "minutes": 60, "note": DISPLAY_NAME,
        });
        let request = player.post("/coach-requests", body).await.assert_status(201);
        coach.user.send_request_action(&request, "accept").await.assert_status(200);
        player.check_out_lesson(&request).await.assert_status(200);
    }
}

/// Casts each whole row to text, which covers every text, JSON and array column.
async fn list_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let pool = &app.state.pool;
    let sql = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1";
    let tables: Vec<String> = sqlx::query_scalar(sql).fetch_all(pool).await.unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let sql = format!("SELECT EXISTS (SELECT FROM {table} AS item WHERE item::text ILIKE $1)");
        let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(format!("%{text}%"));
        if query.fetch_one(pool).await.unwrap() {
            matching_tables.push(table);
        }
    }
    matching_tables
}

async fn get_report(club: &TestClub) -> Value {
    let path = format!("/clubs/{}/report?from=2027-06-01&to=2027-06-30", club.id);
    club.staff.get(&path).await.assert_status(200)
}

#[tokio::test]
async fn no_table_holds_the_name_or_email() {
    let app = TestApp::start().await;
    let History { user, .. } = create_history(&app).await;
    app.receive_code(&user.email).await;
    let expected_tables =
        ["coach_requests", "coaches", "crews", "reward_ledger", "session_entries", "users"];
    assert_eq!(list_tables_containing(&app, DISPLAY_NAME).await, expected_tables);

    user.delete("/me").await.assert_status(204);

    for text in DISPLAY_NAME.split(' ').chain([user.email.as_str()]) {
        assert_eq!(list_tables_containing(&app, text).await, Vec::<String>::new(), "{text}");
    }
}

#[tokio::test]
async fn club_totals_are_unchanged() {
    let app = TestApp::start().await;
    let History { queue, user, .. } = create_history(&app).await;
    let report = get_report(&queue.club).await;

    user.delete("/me").await.assert_status(204);

    assert_eq!(get_report(&queue.club).await, report);
}

#[tokio::test]
async fn crew_standings_are_unchanged() {
    let app = TestApp::start().await;
    let History { crew, user, crew_member, .. } = create_history(&app).await;
    let before = crew_member.get_crew(&crew).await;

    user.delete("/me").await.assert_status(204);

    let after = crew_member.get_crew(&crew).await;
    assert_eq!(after["standings"], before["standings"]);
    assert_eq!(
        after["formerMembers"],
        json!([{ "id": user.id, "displayName": null, "skill": null }])
    );
}

#[tokio::test]
async fn history_that_involves_the_deleted_user_stays_readable() {
    let app = TestApp::start().await;
    let History { queue, crew, user, crew_member } = create_history(&app).await;

    user.delete("/me").await.assert_status(204);

    let (club_id, session_id) = (queue.club.id, queue.session_id);
    for path in ["/me/games", "/me/coach-requests", &crew.get_path("/results")] {
        crew_member.get(path).await.assert_status(200);
    }
    for path in [
        format!("/sessions/{session_id}"),
        format!("/queue/{session_id}"),
        format!("/clubs/{club_id}/members"),
        format!("/clubs/{club_id}/schedule?date=2027-06-02"),
        format!("/clubs/{club_id}/schedule?date=2027-06-03"),
        format!("/clubs/{club_id}/report/export?from=2027-06-01&to=2027-06-30"),
    ] {
        queue.club.staff.get(&path).await.assert_status(200);
    }
}
