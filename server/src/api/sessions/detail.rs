use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::api::extract::{Caller, Json, Path};
use crate::domain::clubs::{self, Court, MembershipRole};
use crate::domain::payments::{self, PurchaseState, Receipt, Target, TargetType};
use crate::domain::sessions::{
    self, Rotation, Session, SessionEntryStatus, SessionState, SessionStatus, SessionSummary,
};
use crate::domain::users::{self, Player};
use crate::error::Result;
use crate::state::AppState;
use crate::time::ClubTime;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_session))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionDetail {
    #[serde(flatten)]
    summary: SessionSummary,
    club_address: String,
    courts: Vec<Court>,
    rotation: Rotation,
    /// In joining order. Only staff see the parties that are held or waitlisted.
    parties: Vec<SessionParty>,
    /// The receipt of the caller's entry, once it is joined.
    #[schema(required)]
    receipt: Option<Receipt>,
    /// Null when the caller's skill is in the session's range.
    #[schema(required)]
    skill_mismatch: Option<SkillMismatch>,
    /// The deadline of a party that joins now. Null if it has passed.
    #[schema(required)]
    cancel_deadline: Option<ClubTime>,
    /// Why the caller cannot join. Null if they can.
    #[schema(required)]
    join_restriction: Option<JoinRestriction>,
    /// Whether the club has a queue and the session is live or about to start.
    queue_open: bool,
    is_staff: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SessionParty {
    entry_id: Uuid,
    player: Player,
    party_size: i32,
    /// Empty unless the caller is staff or the party's player.
    guest_names: Vec<String>,
    status: SessionEntryStatus,
}

/// Where the caller's skill is, relative to the session's range.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SkillMismatch {
    Below,
    Above,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum JoinRestriction {
    SessionClosed,
    FeatureDisabled,
    MemberSuspended,
}

/// Get a session with its players and the caller's entry
#[utoipa::path(get, path = "/sessions/{id}", tag = "sessions", params(("id" = Uuid, Path)), responses((status = 200, body = SessionDetail)))]
async fn get_session(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<SessionDetail>> {
    load_session_detail(&mut caller, id).await.map(Json)
}

pub async fn load_session_detail(caller: &mut Caller, session_id: Uuid) -> Result<SessionDetail> {
    let (user_id, now) = (caller.user_id, caller.now);
    let state = sessions::load_session_state(&mut caller.connection, session_id, now).await?;
    let SessionState { club, session, .. } = &state;
    let membership = clubs::find_membership(&mut caller.connection, club.id, user_id).await?;
    let user_ids: Vec<Uuid> =
        state.entries.iter().map(|entry| entry.user_id).chain([user_id]).collect();
    let players = users::list_players(&mut caller.connection, &user_ids).await?;

    let is_staff = membership.is_some_and(|member| member.role == MembershipRole::Staff);
    let is_suspended = membership.is_some_and(|member| member.suspended);
    let skill = players.iter().find(|player| player.id == user_id).and_then(|player| player.skill);
    let deadline = club.get_cancel_deadline(session.period.start);
    let courts = club.courts.iter().filter(|court| session.court_ids.contains(&court.id));
    let is_starting = session.status == SessionStatus::Live || session.get_check_in_start() <= now;
    let summary = state.create_summary(user_id);
    let receipt = match &summary.my_entry {
        Some(entry) => find_receipt(caller, entry.id).await?,
        None => None,
    };
    Ok(SessionDetail {
        summary,
        receipt,
        club_address: clubs::format_address(&club.address, &club.city),
        courts: courts.cloned().collect(),
        rotation: session.rotation,
        parties: list_parties(&state, &players, user_id, is_staff),
        skill_mismatch: skill.and_then(|skill| find_skill_mismatch(session, skill)),
        cancel_deadline: PurchaseState::Confirmed
            .can_player_cancel(deadline, now)
            .then(|| club.timezone.to_club_time(deadline)),
        join_restriction: find_join_restriction(&state, is_suspended),
        queue_open: club.features.queue && session.is_open(now) && is_starting,
        is_staff,
    })
}

async fn find_receipt(caller: &mut Caller, entry_id: Uuid) -> Result<Option<Receipt>> {
    let Caller { connection, user_id, .. } = caller;
    let target = Target::new(TargetType::Session, entry_id);
    let attempt = payments::find_latest_attempt(connection, target).await?;
    match attempt.and_then(|attempt| attempt.receipt_id) {
        Some(receipt_id) => payments::get_receipt(connection, *user_id, receipt_id).await.map(Some),
        None => Ok(None),
    }
}

fn list_parties(
    state: &SessionState,
    players: &[Player],
    user_id: Uuid,
    is_staff: bool,
) -> Vec<SessionParty> {
    state
        .iter_active_entries()
        .filter(|entry| is_staff || entry.status == SessionEntryStatus::Joined)
        .filter_map(|entry| {
            let can_see_guests = is_staff || entry.user_id == user_id;
            Some(SessionParty {
                entry_id: entry.id,
                player: players.iter().find(|player| player.id == entry.user_id)?.clone(),
                party_size: entry.party_size,
                guest_names: if can_see_guests { entry.guest_names.clone() } else { Vec::new() },
                status: entry.status,
            })
        })
        .collect()
}

fn find_skill_mismatch(session: &Session, skill: f64) -> Option<SkillMismatch> {
    if skill < session.skill_min {
        Some(SkillMismatch::Below)
    } else if skill > session.skill_max {
        Some(SkillMismatch::Above)
    } else {
        None
    }
}

fn find_join_restriction(state: &SessionState, is_suspended: bool) -> Option<JoinRestriction> {
    if !state.session.is_open(state.now) {
        Some(JoinRestriction::SessionClosed)
    } else if !state.club.features.open_play {
        Some(JoinRestriction::FeatureDisabled)
    } else {
        is_suspended.then_some(JoinRestriction::MemberSuspended)
    }
}
