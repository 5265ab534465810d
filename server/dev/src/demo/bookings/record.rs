//! Stores planned bookings. It skips the hold and the notifications of a full checkout, which
//! would multiply the loading time.

use std::collections::HashSet;

use dinkline_server::domain::bookings::{self, NewBooking};
use dinkline_server::domain::clubs::{self, Club};
use dinkline_server::domain::payments::{self, DeskAction, SettlementMode};
use jiff::SignedDuration;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::plan::{BookingPlan, PaymentOutcome};

pub async fn record_bookings(
    pool: PgPool,
    club: Club,
    plans: Vec<BookingPlan>,
    staff_id: Uuid,
) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    let mut member_ids = HashSet::new();
    for plan in &plans {
        if member_ids.insert(plan.user_id) {
            clubs::join_club(&mut transaction, club.id, plan.user_id, plan.created_at).await?;
        }
        record_booking(&mut transaction, &club, plan, staff_id).await?;
    }
    Ok(transaction.commit().await?)
}

async fn record_booking(
    connection: &mut PgConnection,
    club: &Club,
    plan: &BookingPlan,
    staff_id: Uuid,
) -> anyhow::Result<()> {
    let (time, user_id) = (plan.created_at, Some(plan.user_id));
    let booking = NewBooking {
        id: Uuid::now_v7(),
        court_id: plan.court_id,
        user_id,
        guest_name: None,
        period: plan.period,
        lines: bookings::create_price_lines(&plan.slots, club.slot_price),
        expires_at: None,
        series_id: None,
    };
    bookings::insert_booking(connection, club, &booking, time).await?;

    let purchase = bookings::get_purchase(connection, booking.id, time).await?;
    let mode = match plan.outcome {
        PaymentOutcome::PaidByCard | PaymentOutcome::Refunded => SettlementMode::Immediate,
        PaymentOutcome::DueAtClub | PaymentOutcome::CollectedAtClub => SettlementMode::AtClub,
    };
    let mut payment = payments::start_payment(connection, club, &purchase, 0, mode, time).await?;
    payment.provider_ref = Some(format!("demo-{}", payment.id));
    payments::authorise_payment(connection, &mut payment, user_id, time).await?;
    payments::create_receipt(connection, &payment, &purchase, time).await?;

    if plan.outcome == PaymentOutcome::Refunded {
        bookings::cancel_booking(connection, booking.id).await?;
        let refund_time = time + SignedDuration::from_hours(1);
        payments::refund_payment(connection, &mut payment, user_id, refund_time).await?;
    }
    if plan.outcome == PaymentOutcome::CollectedAtClub {
        let (action, arrival) = (DeskAction::Collect, plan.period.start);
        payments::settle_payment(connection, &mut payment, action, Some(staff_id), arrival).await?;
    }
    Ok(())
}
