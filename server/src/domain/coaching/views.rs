//! Requests as one of their two parties sees them.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::store::load_requests;
use super::{CoachRequestStatus, Party, Request};
use crate::domain::clubs::{Currency, format_address};
use crate::domain::users::Player;
use crate::error::{Error, Result};
use crate::time::{ClubTime, ClubTimeZone};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CoachRequest {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub club_address: String,
    pub coach_id: Uuid,
    pub coach: Player,
    pub player: Player,
    /// Which of the two the caller is.
    pub my_party: Party,
    pub status: CoachRequestStatus,
    pub requested_start: ClubTime,
    #[schema(required)]
    pub proposed_start: Option<ClubTime>,
    /// The proposed time while the status is `proposed`, otherwise the requested or agreed one.
    pub start: ClubTime,
    pub end: ClubTime,
    pub minutes: i64,
    pub note: String,
    pub price: i64,
    pub currency: Currency,
    #[schema(required)]
    pub court_label: Option<String>,
    /// When an accepted lesson is cancelled unless it is paid.
    #[schema(required)]
    pub expires_at: Option<ClubTime>,
    pub cancel_deadline: ClubTime,
    /// Shown to the player only.
    #[schema(required)]
    pub receipt_id: Option<Uuid>,
    /// What else the coach has at this time. Shown to the coach only, while the request is open.
    #[schema(required)]
    pub overlap: Option<CoachRequestOverlap>,
    /// Whether the caller can accept or decline. A coach who can may also propose a time.
    pub can_answer: bool,
    pub can_pay: bool,
    pub can_cancel: bool,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum CoachRequestOverlap {
    Lesson,
    Request,
}

/// What a view needs from other tables.
struct RequestContext {
    club_name: String,
    address: String,
    city: String,
    timezone: ClubTimeZone,
    currency: Currency,
    coach_name: Option<String>,
    coach_skill: Option<f64>,
    player_name: Option<String>,
    player_skill: Option<f64>,
    court_label: Option<String>,
    receipt_id: Option<Uuid>,
    /// Null if nothing overlaps, and false if only requests or proposals do.
    overlaps_lesson: Option<bool>,
}

pub async fn get_request_view(
    connection: &mut PgConnection,
    request_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<CoachRequest> {
    let mut views = load_views(connection, &[request_id], user_id, now).await?;
    views.pop().ok_or_else(|| Error::not_found("coach request", request_id))
}

/// Returns the views in the order of `request_ids`.
pub(super) async fn load_views(
    connection: &mut PgConnection,
    request_ids: &[Uuid],
    user_id: Uuid,
    now: Timestamp,
) -> Result<Vec<CoachRequest>> {
    let requests = load_requests(connection, request_ids).await?;
    let found_ids: Vec<Uuid> = requests.iter().map(|request| request.id).collect();
    let contexts = sqlx::query_as!(
        RequestContext,
        r#"SELECT clubs.name AS club_name, address, city,
               timezone AS "timezone: ClubTimeZone", currency AS "currency: Currency",
               coach.display_name AS coach_name, coach.skill AS coach_skill,
               player.display_name AS player_name, player.skill AS player_skill,
               (SELECT label FROM court_allocations JOIN courts ON courts.id = court_id
                WHERE coach_request_id = request.id) AS court_label,
               (SELECT receipts.id FROM payments JOIN receipts ON payment_id = payments.id
                WHERE target_id = request.id LIMIT 1) AS receipt_id,
               (SELECT bool_or(status IN ('accepted', 'paid')) FROM coach_requests other
                WHERE coach_user_id = request.coach_user_id AND id <> request.id AND due_at > $2
                  AND tstzrange(request.start_at, request.end_at) && tstzrange(
                      coalesce(proposed_start_at, start_at),
                      coalesce(proposed_start_at, start_at) + (end_at - start_at))
               ) AS overlaps_lesson
           FROM coach_requests request
           JOIN clubs ON clubs.id = club_id
           JOIN users coach ON coach.id = coach_user_id
           JOIN users player ON player.id = player_id
           WHERE request.id = ANY($1) ORDER BY array_position($1, request.id)"#,
        &found_ids,
        now.to_sqlx(),
    )
    .fetch_all(connection)
    .await?;
    requests
        .into_iter()
        .zip(contexts)
        .map(|(request, context)| create_view(request, context, user_id, now))
        .collect()
}

fn create_view(
    request: Request,
    context: RequestContext,
    user_id: Uuid,
    now: Timestamp,
) -> Result<CoachRequest> {
    let party = request.get_party(user_id)?;
    let (status, period) = (request.get_status(now), request.get_current_period());
    let is_accepted = status == CoachRequestStatus::Accepted;
    let can_answer = request.get_answering_party(now) == Some(party);
    let overlap = context.overlaps_lesson.map(|is_lesson| {
        if is_lesson { CoachRequestOverlap::Lesson } else { CoachRequestOverlap::Request }
    });
    let to_club_time = |time: Timestamp| context.timezone.to_club_time(time);
    Ok(CoachRequest {
        id: request.id,
        club_id: request.club_id,
        club_name: context.club_name,
        club_address: format_address(&context.address, &context.city),
        coach_id: request.coach_id,
        coach: Player {
            id: request.coach_user_id,
            display_name: context.coach_name,
            skill: context.coach_skill,
        },
        player: Player {
            id: request.player_id,
            display_name: context.player_name,
            skill: context.player_skill,
        },
        my_party: party,
        status,
        requested_start: to_club_time(request.requested_start),
        proposed_start: request.proposed_start.map(to_club_time),
        start: to_club_time(period.start),
        end: to_club_time(period.end),
        minutes: period.duration().as_mins(),
        price: request.price,
        currency: context.currency,
        court_label: context.court_label,
        expires_at: request.due_at.filter(|_| is_accepted).map(to_club_time),
        cancel_deadline: to_club_time(request.cancel_deadline),
        receipt_id: context.receipt_id.filter(|_| party == Party::Player),
        overlap: overlap.filter(|_| can_answer && party == Party::Coach),
        can_answer,
        can_pay: is_accepted && party == Party::Player,
        can_cancel: request.can_cancel(party, now),
        note: request.note,
    })
}
