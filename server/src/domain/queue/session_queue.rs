use std::collections::{HashMap, HashSet};

use jiff::Timestamp;
use uuid::Uuid;

use super::party::Party;
use super::rules::{Command, Phase, Player, Queue, QueueError, calculate_median_duration};
use crate::domain::clubs::{Club, Feature};
use crate::domain::sessions::{Session, SessionStatus};
use crate::error::{Error, ErrorCode, Result};

/// Twice the largest capacity, to allow for walk-ins and for players who have left.
const MAX_PLAYER_COUNT: usize = 1000;

/// A queue with the facts about its session that commands and views need.
#[derive(Clone, Debug)]
pub struct SessionQueue {
    pub session: Session,
    pub club: Club,
    /// Follows the queue's phase, whereas `session.status` stays as it was loaded.
    pub status: SessionStatus,
    pub staff_ids: Vec<Uuid>,
    /// In joining order.
    pub parties: Vec<Party>,
    pub crew_names: HashMap<Uuid, String>,
    pub queue: Queue,
}

impl SessionQueue {
    pub fn apply(&mut self, command: Command, now: Timestamp) -> Result<()> {
        self.queue = self.queue.apply(command, now)?;
        if self.status != SessionStatus::Cancelled {
            self.status = match self.queue.lineup.phase {
                Phase::NotStarted => SessionStatus::Scheduled,
                Phase::Live => SessionStatus::Live,
                Phase::Ended => SessionStatus::Ended,
            };
        }
        Ok(())
    }

    /// Applies what has happened to the session: its end or cancellation, its cancelled entries and its courts.
    pub fn apply_session_state(&mut self, now: Timestamp) -> Result<()> {
        if self.is_closed() {
            return self.apply(Command::End, now);
        }
        if !self.session.is_open(now) {
            return self.apply(
                Command::End,
                self.estimate_last_game_end().map_or(now, |end| end.min(now)),
            );
        }
        let cancelled_ids: HashSet<Uuid> =
            self.parties.iter().filter(|party| !party.is_joined).map(|party| party.id).collect();
        let staying_players =
            self.queue.lineup.iter_active_players().filter(|player| !player.is_leaving);
        let party_ids: Vec<Uuid> = staying_players
            .map(|player| player.party_id)
            .filter(|id| cancelled_ids.contains(id))
            .collect();
        for party_id in party_ids {
            self.apply(Command::Leave { party_id }, now)?;
        }
        if !self.queue.lineup.courts.iter().map(|court| &court.id).eq(&self.session.court_ids) {
            self.apply(Command::SetCourts { court_ids: self.session.court_ids.clone() }, now)?;
        }
        Ok(())
    }

    /// When the job ends a session, its last games have no end time and get the median duration.
    fn estimate_last_game_end(&self) -> Option<Timestamp> {
        let games = self.queue.lineup.courts.iter().filter_map(|court| court.game.as_ref());
        let last_start = games.map(|game| game.started_at).max()?;
        Some(last_start + calculate_median_duration(&self.queue.finished_games))
    }

    pub fn is_closed(&self) -> bool {
        matches!(self.status, SessionStatus::Ended | SessionStatus::Cancelled)
    }

    pub fn is_staff(&self, user_id: Uuid) -> bool {
        self.staff_ids.contains(&user_id)
    }

    pub fn require_staff(&self, user_id: Uuid) -> Result<()> {
        if self.is_staff(user_id) {
            return Ok(());
        }
        Err(Error::new(
            ErrorCode::Forbidden,
            format!("caller is not staff of club {}", self.club.id),
        ))
    }

    pub fn iter_joined_parties(&self) -> impl Iterator<Item = &Party> {
        self.parties.iter().filter(|party| party.is_joined)
    }

    pub fn get_joined_party(&self, user_id: Uuid) -> Result<&Party> {
        self.iter_joined_parties().find(|party| party.user_id == user_id).ok_or_else(|| {
            Error::new(
                ErrorCode::Forbidden,
                format!("caller has not joined session {}", self.session.id),
            )
        })
    }

    pub fn get_active_player(&self, user_id: Uuid) -> Result<&Player> {
        let mut players = self.queue.lineup.iter_active_players();
        Ok(players
            .find(|player| player.user_id == Some(user_id))
            .ok_or(QueueError::NotInQueue(user_id))?)
    }

    pub fn get_court_label(&self, court_id: Uuid) -> &str {
        self.club.get_court(court_id).map_or("", |court| &court.label)
    }

    pub fn is_check_in_open(&self, now: Timestamp) -> bool {
        self.status == SessionStatus::Live
            || (!self.is_closed() && now >= self.session.get_check_in_start())
    }

    pub fn create_start(&self, check_in_all: bool) -> Result<Command> {
        self.club.require_feature(Feature::Queue)?;
        let parties = self.iter_joined_parties().filter(|_| check_in_all);
        Ok(Command::Start { parties: parties.map(Party::to_players).collect() })
    }

    /// Ending refunds nobody, so a session that has not started can only be cancelled.
    pub fn create_end(&self) -> Result<Command> {
        if self.status == SessionStatus::Scheduled {
            return Err(QueueError::NotStarted.into());
        }
        Ok(Command::End)
    }

    pub fn create_own_check_in(&self, user_id: Uuid, now: Timestamp) -> Result<Command> {
        self.club.require_feature(Feature::Queue)?;
        let party = self.get_joined_party(user_id)?;
        if !self.is_closed() && !self.is_check_in_open(now) {
            let message = format!("check-in opens at {}", self.session.get_check_in_start());
            return Err(Error::new(ErrorCode::CheckInNotOpen, message));
        }
        Ok(Command::CheckIn { party: party.to_players() })
    }

    pub fn create_check_in(&self, session_entry_id: Uuid) -> Result<Command> {
        self.club.require_feature(Feature::Queue)?;
        let party = self.iter_joined_parties().find(|party| party.id == session_entry_id);
        let party =
            party.ok_or_else(|| Error::not_found("joined session entry", session_entry_id))?;
        Ok(Command::CheckIn { party: party.to_players() })
    }

    /// A repeated `id` checks nobody in, even after that walk-in has left.
    pub fn create_walk_in(&self, id: Uuid, name: String) -> Result<Command> {
        self.club.require_feature(Feature::Queue)?;
        let lineup = &self.queue.lineup;
        if lineup.iter_all_players().any(|player| player.id == id) {
            return Ok(Command::CheckIn { party: Vec::new() });
        }
        if lineup.iter_all_players().count() >= MAX_PLAYER_COUNT {
            let requirement =
                format!("cannot be added: a queue holds at most {MAX_PLAYER_COUNT} players");
            return Err(
                Error::invalid_value("name", requirement).with_detail("max", MAX_PLAYER_COUNT)
            );
        }
        Ok(Command::CheckIn { party: vec![Player::create_walk_in(id, name)] })
    }
}

impl From<QueueError> for Error {
    fn from(error: QueueError) -> Self {
        let code = match error {
            QueueError::UnknownCourt(_) => {
                return Self::new(ErrorCode::InvalidValue, error.to_string()).with_field("courtId");
            }
            QueueError::Ended => ErrorCode::SessionClosed,
            QueueError::NoCourts => ErrorCode::SessionHasNoCourts,
            QueueError::StaleVersion { .. } => ErrorCode::StaleVersion,
            QueueError::InvalidGroupSize(_) => ErrorCode::InvalidGroupSize,
            QueueError::NotStarted
            | QueueError::CourtFree
            | QueueError::NotInQueue(_)
            | QueueError::NotWaiting(_)
            | QueueError::NothingToUndo => ErrorCode::InvalidState,
        };
        Self::new(code, error.to_string())
    }
}
