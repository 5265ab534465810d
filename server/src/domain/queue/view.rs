//! The queue as one user sees it.

use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::console::{QueueConsole, create_console};
use super::match_offers::{MatchOffer, find_match_offer};
use super::players::{QueuePlayer, Viewer};
use super::rows::{EntryRow, EntryState, to_entry_rows};
use super::rules::{Court, estimate_turns};
use super::session_queue::SessionQueue;
use crate::domain::sessions::SessionStatus;
use crate::error::Result;
use crate::time::ClubTime;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum QueueEntryState {
    Waiting,
    OnDeck,
    OnCourt,
    Done,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueEntry {
    pub id: Uuid,
    pub state: QueueEntryState,
    /// One-based, in the stack. 0 on court and when done.
    pub position: usize,
    pub player_count: usize,
    pub players: Vec<QueuePlayer>,
    /// The players who have an account.
    pub user_ids: Vec<Uuid>,
    #[schema(required)]
    pub court_id: Option<Uuid>,
    #[schema(required)]
    pub crew_id: Option<Uuid>,
    #[schema(required)]
    pub crew_name: Option<String>,
    /// On court, the break starts when the game ends.
    pub is_on_break: bool,
    pub waiting_since: ClubTime,
    /// Null outside the stack, before the start, on a break, and when no four can include the entry.
    #[schema(required)]
    pub estimated_start: Option<ClubTime>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueCourt {
    pub id: Uuid,
    pub label: String,
    /// Null while the court is free.
    #[schema(required)]
    pub game_started_at: Option<ClubTime>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Queue)]
pub struct QueueView {
    pub session_id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub title: String,
    pub start: ClubTime,
    pub end: ClubTime,
    pub status: SessionStatus,
    pub version: i64,
    /// Finished games.
    pub game_count: usize,
    pub courts: Vec<QueueCourt>,
    /// The entries on court, then the stack in position order.
    pub entries: Vec<QueueEntry>,
    /// The caller's newest entry: `done` only after leaving or at the session's end.
    #[schema(required)]
    pub my_entry: Option<QueueEntry>,
    /// Null unless the caller has joined the session.
    #[schema(required)]
    pub check_in_opens_at: Option<ClubTime>,
    pub can_check_in: bool,
    #[schema(required)]
    pub match_offer: Option<MatchOffer>,
    /// Null unless the caller is staff.
    #[schema(required)]
    pub console: Option<QueueConsole>,
}

pub async fn create_view(
    connection: &mut PgConnection,
    state: &SessionQueue,
    viewer_id: Uuid,
    now: Timestamp,
) -> Result<QueueView> {
    let timezone = &state.club.timezone;
    let has_joined = state.get_joined_party(viewer_id).is_ok();
    let is_staff = state.is_staff(viewer_id);
    let viewer = Viewer { user_id: viewer_id, can_see_guest_names: has_joined || is_staff };
    let estimated_starts = estimate_turns(&state.queue, now);
    let mut entries: Vec<QueueEntry> = to_entry_rows(&state.queue.lineup)
        .iter()
        .map(|row| create_entry(state, row, estimated_starts.get(&row.id).copied(), viewer))
        .collect();
    let my_entry = entries.iter().find(|entry| entry.user_ids.contains(&viewer_id)).cloned();
    entries.retain(|entry| entry.state != QueueEntryState::Done);
    let to_court = |court: &Court| QueueCourt {
        id: court.id,
        label: state.get_court_label(court.id).to_owned(),
        game_started_at: court.game.as_ref().map(|game| timezone.to_club_time(game.started_at)),
    };
    Ok(QueueView {
        session_id: state.session.id,
        club_id: state.club.id,
        club_name: state.club.name.clone(),
        title: state.session.title.clone(),
        start: timezone.to_club_time(state.session.period.start),
        end: timezone.to_club_time(state.session.period.end),
        status: state.status,
        version: state.queue.version,
        game_count: state.queue.finished_games.len(),
        courts: state.queue.lineup.courts.iter().map(to_court).collect(),
        entries,
        my_entry,
        check_in_opens_at: has_joined
            .then(|| timezone.to_club_time(state.session.get_check_in_start())),
        can_check_in: has_joined && state.is_check_in_open(now),
        match_offer: find_match_offer(connection, state, viewer_id).await?,
        console: is_staff.then(|| create_console(state, viewer)),
    })
}

fn create_entry(
    state: &SessionQueue,
    row: &EntryRow,
    estimated_start: Option<Timestamp>,
    viewer: Viewer,
) -> QueueEntry {
    let (entry_state, position) = match row.state {
        EntryState::Waiting => (QueueEntryState::Waiting, row.position),
        EntryState::OnDeck => (QueueEntryState::OnDeck, row.position),
        EntryState::OnCourt => (QueueEntryState::OnCourt, 0),
        EntryState::Done => (QueueEntryState::Done, 0),
    };
    QueueEntry {
        id: row.id,
        state: entry_state,
        position,
        player_count: row.players.len(),
        players: row
            .players
            .iter()
            .map(|player| QueuePlayer::new(player, &state.parties, viewer))
            .collect(),
        user_ids: row.players.iter().filter_map(|player| player.user_id).collect(),
        court_id: row.court_id,
        crew_id: row.crew_id,
        crew_name: row.crew_id.and_then(|crew_id| state.crew_names.get(&crew_id).cloned()),
        is_on_break: row.is_on_break,
        waiting_since: state.club.timezone.to_club_time(row.waiting_since),
        estimated_start: estimated_start.map(|time| state.club.timezone.to_club_time(time)),
    }
}
