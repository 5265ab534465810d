use futures_util::future::join_all;

use super::{DATE, ScheduleFixture, create_fixture};
use crate::support::BOOKING_START;

#[tokio::test]
async fn hold_that_arrives_during_a_closure_is_refused() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    player.book_court(club.court_ids[0], BOOKING_START, 60).await;
    let closure = club.request_closure(&club.court_ids, "10:00", "18:00", true);
    let hold = player.request_hold(club.court_ids[1], BOOKING_START, 60);

    // The closure has listed the affected bookings and has not allocated the courts yet.
    let (closure, hold) = app.race_in_order("payment_events", closure, hold).await;

    closure.assert_status(201);
    hold.assert_error(409, "slot_taken");
}

#[tokio::test]
async fn closure_that_arrives_during_a_hold_cancels_it() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let hold = player.hold_court(club.court_ids[0], BOOKING_START, 60);
    let closure = club.request_closure(&club.court_ids, "10:00", "18:00", true);

    let (hold, closure) = app.race_in_order("bookings", hold, closure).await;

    closure.assert_status(201);
    assert_eq!(player.reload_booking(&hold).await["status"], "cancelled");
}

#[tokio::test]
async fn closure_that_arrives_during_a_checkout_refunds_it() {
    let ScheduleFixture { app, club, player } = &create_fixture().await;
    let hold = player.hold_court(club.court_ids[0], BOOKING_START, 60).await;
    let checkout = player.check_out_booking(&hold, 0);
    let closure = club.request_closure(&club.court_ids, "10:00", "18:00", true);

    let (_, closure) = app.race_in_order("receipts", checkout, closure).await;

    closure.assert_status(201);
    assert_eq!(player.list_field("/me/receipts", "status").await, ["refunded"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn booking_that_races_a_closure_is_refused_or_refunded() {
    let ScheduleFixture { app, club, .. } = &create_fixture().await;
    let players = app.create_users(32).await;
    let attempts = players.iter().enumerate().map(|(index, player)| async move {
        let start = format!("{DATE}T{}:00:00-05:00", 10 + index / 4);
        let hold = player.request_hold(club.court_ids[index % 4], &start, 60).await;
        if hold.status == 201 {
            player.check_out_booking(&hold.body, 0).await.status
        } else {
            hold.status
        }
    });
    let closure = async {
        while app.fakes.payment_gateway.get_calls().charges.is_empty() {
            tokio::task::yield_now().await;
        }
        club.request_closure(&club.court_ids, "10:00", "18:00", true).await
    };

    let (statuses, closure) = tokio::join!(join_all(attempts), closure);
    app.run_jobs().await;

    closure.assert_status(201);
    assert!(statuses.iter().all(|status| [200, 409].contains(status)), "{statuses:?}");
    let reservations = club.list_reservations(DATE).await;
    assert!(reservations.iter().all(|item| item["kind"] == "closure"), "{reservations:?}");
    let calls = app.fakes.payment_gateway.get_calls();
    assert_eq!(calls.refunds.len(), calls.charges.len());
    app.assert_invariants().await;
}
