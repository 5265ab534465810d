//! The preview of a change, and the cancellations that follow its confirmation.

use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::cancellations::{self, Cancellation};
use crate::domain::clubs::{Club, Currency};
use crate::domain::payments::{Target, TargetType};
use crate::domain::schedule::{self, Reservation, ReservationKind};
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTime, Period};

#[derive(Clone, Copy, Debug)]
pub struct ScheduleChange {
    pub staff_id: Uuid,
    pub confirmed: bool,
}

/// The `details` of a `confirmation_required` error.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduleImpact {
    affected_count: usize,
    /// The sum of the payments that would be refunded, or voided if they are still due.
    refund_total: i64,
    currency: Currency,
    items: Vec<AffectedReservation>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AffectedReservation {
    kind: ReservationKind,
    id: Uuid,
    /// The player's name or the session's title.
    #[schema(required)]
    title: Option<String>,
    /// True for a caller with no account, whom staff must tell themselves.
    is_guest: bool,
    start: ClubTime,
    end: ClubTime,
    court_ids: Vec<Uuid>,
    court_labels: Vec<String>,
    /// False for a session that keeps some of its courts.
    cancelled: bool,
    player_count: i64,
    refund_amount: i64,
}

/// Cancels, refunds and notifies each unfinished reservation for which `is_affected` holds. If there
/// is one and the change is unconfirmed, changes nothing and fails with the preview.
pub(super) async fn cancel_affected_reservations(
    connection: &mut PgConnection,
    club: &Club,
    change: ScheduleChange,
    reason: &str,
    is_affected: impl Fn(&Reservation) -> bool,
    now: Timestamp,
) -> Result<()> {
    let upcoming =
        schedule::list_reservations(connection, club, Period::new(now, Timestamp::MAX), now)
            .await?;
    let items = group_affected_reservations(&upcoming, is_affected);
    if !items.is_empty() && !change.confirmed {
        return Err(create_confirmation_error(connection, club, items).await?);
    }
    let cancellation = Cancellation { actor_id: change.staff_id, reason: Some(reason) };
    let mut booking_ids = Vec::new();
    for item in items {
        match item.kind {
            ReservationKind::Booking => booking_ids.push(item.id),
            ReservationKind::Lesson => {
                let target = Target::new(TargetType::Coaching, item.id);
                cancellations::cancel_purchase(connection, club, target, cancellation, now).await?
            }
            ReservationKind::Session => {
                cancellations::remove_session_courts(
                    connection,
                    club,
                    item.id,
                    &item.court_ids,
                    cancellation,
                    now,
                )
                .await?
            }
            ReservationKind::Closure => {}
        }
    }
    cancellations::cancel_bookings(connection, club, &booking_ids, cancellation, now).await
}

/// Returns one item for each owner, since a session has a reservation on each of its courts.
fn group_affected_reservations(
    reservations: &[Reservation],
    is_affected: impl Fn(&Reservation) -> bool,
) -> Vec<AffectedReservation> {
    let (affected, unaffected): (Vec<_>, Vec<_>) = reservations
        .iter()
        .filter(|item| item.kind != ReservationKind::Closure)
        .partition(|item| is_affected(item));
    let mut items: Vec<AffectedReservation> = Vec::new();
    for reservation in affected {
        if let Some(item) = items.iter_mut().find(|item| item.id == reservation.id) {
            item.court_ids.push(reservation.court_id);
            item.court_labels.push(reservation.court_label.clone());
            continue;
        }
        items.push(AffectedReservation {
            kind: reservation.kind,
            id: reservation.id,
            title: reservation.title.clone(),
            is_guest: reservation.kind == ReservationKind::Booking && reservation.user_id.is_none(),
            start: reservation.start,
            end: reservation.end,
            court_ids: vec![reservation.court_id],
            court_labels: vec![reservation.court_label.clone()],
            cancelled: unaffected.iter().all(|other| other.id != reservation.id),
            player_count: i64::from(reservation.kind != ReservationKind::Session),
            refund_amount: reservation.payment.map_or(0, |payment| payment.amount),
        });
    }
    items
}

async fn create_confirmation_error(
    connection: &mut PgConnection,
    club: &Club,
    mut items: Vec<AffectedReservation>,
) -> Result<Error> {
    let ids: Vec<Uuid> = items.iter().map(|item| item.id).collect();
    let session_totals = sqlx::query!(
        r#"SELECT session_id, sum(party_size) AS "player_count!", sum(amount)::bigint AS "amount!"
           FROM session_entries JOIN payments ON target_id = session_entries.id
           WHERE session_id = ANY($1) AND session_entries.status = 'joined' AND payments.status = 'authorised'
           GROUP BY session_id"#,
        &ids,
    )
    .fetch_all(connection)
    .await?;
    for item in &mut items {
        if let Some(totals) = session_totals.iter().find(|totals| totals.session_id == item.id) {
            item.player_count = totals.player_count;
            item.refund_amount = if item.cancelled { totals.amount } else { 0 };
        }
    }
    let impact = ScheduleImpact {
        affected_count: items.len(),
        refund_total: items.iter().map(|item| item.refund_amount).sum(),
        currency: club.currency,
        items,
    };
    let message = format!(
        "the change affects {} reservations, so confirmed must be true",
        impact.affected_count
    );
    Ok(Error::new(ErrorCode::ConfirmationRequired, message).with_details(impact))
}
