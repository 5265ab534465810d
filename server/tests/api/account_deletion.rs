use serde_json::{Value, json};

use crate::support::{BOOKING_START, TestApp, TestClient};

/// Three hours after the clock's start, so past the cancellation deadline.
const NON_REFUNDABLE_START: &str = "2027-06-01T10:00:00-05:00";

async fn get_preview(user: &TestClient) -> Value {
    user.get("/me/deletion-preview").await.assert_status(200)
}

/// Returns each blocker as `[reason, amount]`.
async fn list_blockers(user: &TestClient) -> Value {
    let preview = get_preview(user).await;
    let blockers = preview["blockers"].as_array().unwrap();
    blockers.iter().map(|blocker| json!([blocker["reason"], blocker["amount"]])).collect()
}

#[tokio::test]
async fn preview_lists_each_upcoming_item_with_its_outcome() {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    player.book_court(club.court_ids[0], NON_REFUNDABLE_START, 30).await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    player.request_lesson(&app.create_coach(&club).await, "15:00").await;
    player.join_and_pay(app.create_session(&club).await, 2).await;

    let preview = get_preview(&player).await;

    let items = preview["items"].as_array().unwrap().iter();
    let rows: Value =
        items.map(|item| json!([item["title"], item["outcome"], item["amount"]])).collect();
    let expected = json!([
        ["Court 1", "notRefunded", 1000],
        ["Court 1", "cancelled", 2000],
        ["Lesson", "cancelled", 0],
        ["Saturday Social", "cancelled", 1600],
    ]);
    assert_eq!(rows, expected);
}

#[tokio::test]
async fn deletion_revokes_every_token_and_ends_its_stream() {
    let app = TestApp::start().await;
    let first_client = app.create_user("Maya").await;
    let second_client = app.sign_in(&first_client.email).await;
    let stream = second_client.open_event_stream().await;

    first_client.delete("/me").await.assert_status(204);

    first_client.get("/me").await.assert_status(401);
    second_client.get("/me/receipts").await.assert_status(401);
    assert_eq!(stream.read_to_end().await, Vec::<String>::new());
}

#[tokio::test]
async fn same_email_then_creates_a_new_account() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;
    player.delete("/me").await.assert_status(204);

    assert_ne!(app.sign_in(&player.email).await.id, player.id);
}

#[tokio::test]
async fn deletion_refunds_and_frees_only_the_refundable_booking() {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    for start in [NON_REFUNDABLE_START, BOOKING_START] {
        player.book_court(club.court_ids[0], start, 60).await;
    }

    player.delete("/me").await.assert_status(204);

    let other = app.create_user("Alex").await;
    other.request_hold(club.court_ids[0], BOOKING_START, 60).await.assert_status(201);
    other.request_hold(club.court_ids[0], NON_REFUNDABLE_START, 60).await.assert_status(409);
    assert_eq!(app.count_refunds(), 1);
    app.assert_invariants().await;
}

#[tokio::test]
async fn deletion_offers_the_session_spot_to_the_waitlist() {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    let session_id = app.create_session_with(&club, json!({ "capacity": 1 })).await;
    player.join_and_pay(session_id, 1).await;
    let waiting_player = app.create_user("Alex").await;
    waiting_player.join_session(session_id, 1).await;

    player.delete("/me").await.assert_status(204);

    assert_eq!(waiting_player.get_session(session_id).await["myEntry"]["status"], "held");
}

#[tokio::test]
async fn deletion_takes_the_player_out_of_a_live_queue() {
    let app = TestApp::start().await;
    let queue = app.start_queue(1, &[1; 6]).await;

    queue.players[4].delete("/me").await.assert_status(204);

    assert_eq!(queue.get_as(&queue.players[5]).await["myEntry"]["position"], 1);
}

#[tokio::test]
async fn coach_deletion_cancels_and_refunds_their_lessons() {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    let coach = app.create_coach(&club).await;
    let lesson = player.book_lesson(&coach, "15:00").await;

    coach.user.delete("/me").await.assert_status(204);

    assert_eq!(player.reload_request(&lesson).await["status"], "cancelled");
    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded"]);
    player.get(&format!("/coaches/{}", coach.id)).await.assert_status(404);
}

#[tokio::test]
async fn deletion_passes_an_owned_crew_on() {
    let app = TestApp::start().await;
    let (crew, members) = app.create_crew_of(2).await;

    members[0].delete("/me").await.assert_status(204);

    assert_eq!(members[1].get_crew(&crew).await["ownerId"], json!(members[1].id));
}

#[tokio::test]
async fn money_due_refuses_deletion_and_changes_nothing() {
    let app = TestApp::start_with_pay_at_club().await;
    let (club, player) = app.create_club_with_member().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;

    player.delete("/me").await.assert_error(409, "balance_unsettled");

    assert_eq!(list_blockers(&player).await, json!([["paymentDue", 2000]]));
    assert_eq!(player.reload_booking(&booking).await, booking);
}

#[tokio::test]
async fn refundable_payment_made_at_the_club_refuses_deletion() {
    let app = TestApp::start_with_pay_at_club().await;
    let (club, player) = app.create_club_with_member().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    club.settle_latest_payment(&player, "collect").await;

    player.delete("/me").await.assert_error(409, "balance_unsettled");

    assert_eq!(list_blockers(&player).await, json!([["refundAtClub", 2000]]));
}

#[tokio::test]
async fn refund_owed_refuses_deletion_until_it_is_returned() {
    let app = TestApp::start_with_pay_at_club().await;
    let (club, player) = app.create_club_with_member().await;
    let booking = player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    club.settle_latest_payment(&player, "collect").await;
    player.cancel_booking(&booking).await.assert_status(200);
    assert_eq!(list_blockers(&player).await, json!([["refundOwed", 2000]]));

    club.settle_latest_payment(&player, "return").await;

    player.delete("/me").await.assert_status(204);
}

#[tokio::test]
async fn last_staff_member_cannot_delete_their_account() {
    let app = TestApp::start().await;
    let club = app.create_club().await;

    let error = club.staff.delete("/me").await.assert_error(409, "last_staff_member");

    assert_eq!(error["details"]["blockers"][0]["clubName"], "Riverside");
}

#[tokio::test]
async fn two_staff_members_deleting_at_once_leave_one() {
    let app = TestApp::start().await;
    let (club, player) = app.create_club_with_member().await;
    club.patch_member(&player, json!({ "role": "staff" })).await.assert_status(200);

    let deletions = [&club.staff, &player].map(|user| user.delete("/me"));
    let responses = app.race_writes("memberships", deletions).await;

    let mut statuses = [responses[0].status, responses[1].status];
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
}

/// Returns a player who holds a court at a club that takes payment at its desk, and the hold.
async fn start_with_hold() -> (TestApp, TestClient, Value) {
    let app = TestApp::start_with_pay_at_club().await;
    let (club, player) = (app.create_club().await, app.create_user("Maya").await);
    let booking = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    (app, player, booking)
}

#[tokio::test]
async fn deletion_that_arrives_during_a_checkout_is_refused() {
    let (app, player, booking) = start_with_hold().await;

    let (checkout, deletion) = app
        .race_in_order("payments", player.check_out_booking(&booking, 0), player.delete("/me"))
        .await;

    assert_eq!((checkout.status, deletion.status), (200, 409));
}

#[tokio::test]
async fn checkout_that_arrives_during_a_deletion_starts_no_payment() {
    let (app, player, booking) = start_with_hold().await;

    let (deletion, checkout) = app
        .race_in_order("bookings", player.delete("/me"), player.check_out_booking(&booking, 0))
        .await;

    assert_eq!((deletion.status, checkout.status), (204, 401));
    assert_eq!(app.count_table_rows("payments").await, 0);
}
