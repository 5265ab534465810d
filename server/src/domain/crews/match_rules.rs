use std::collections::HashSet;
use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{Error, ErrorCode, Result};
use crate::validation::validate_range;

const SCORE_RANGE: RangeInclusive<i32> = 0..=99;
const TEAM_SIZES: RangeInclusive<usize> = 1..=2;
const MIN_WINNING_SCORE: i32 = 11;
const MIN_LEAD: i32 = 2;

/// Two teams of user IDs, one against one or two against two, and their scores.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CrewMatch)]
pub struct Match {
    pub team_a: Vec<Uuid>,
    pub team_b: Vec<Uuid>,
    pub score_a: i32,
    pub score_b: i32,
}

/// A match as one of its teams sees it.
pub(super) struct Side<'a> {
    pub player_ids: &'a [Uuid],
    pub opponent_ids: &'a [Uuid],
    pub score: i32,
    pub opponent_score: i32,
}

impl Side<'_> {
    pub fn is_winner(&self) -> bool {
        self.score > self.opponent_score
    }
}

impl Match {
    pub(super) fn iter_player_ids(&self) -> impl Iterator<Item = Uuid> {
        self.team_a.iter().chain(&self.team_b).copied()
    }

    pub(super) fn list_sides(&self) -> [Side<'_>; 2] {
        let Self { team_a, team_b, score_a, score_b } = self;
        [
            Side {
                player_ids: team_a,
                opponent_ids: team_b,
                score: *score_a,
                opponent_score: *score_b,
            },
            Side {
                player_ids: team_b,
                opponent_ids: team_a,
                score: *score_b,
                opponent_score: *score_a,
            },
        ]
    }

    pub(super) fn validate(&self, eligible_ids: &[Uuid]) -> Result<()> {
        self.validate_team_sizes()?;
        self.validate_players(eligible_ids)?;
        self.validate_scores()
    }

    fn validate_team_sizes(&self) -> Result<()> {
        let (size_a, size_b) = (self.team_a.len(), self.team_b.len());
        if !TEAM_SIZES.contains(&size_a) {
            let requirement = format!("must have 1 or 2 players, got {size_a}");
            return Err(Error::invalid_value("teamA", requirement));
        }
        if size_b != size_a {
            let requirement = format!("must have {size_a} players like teamA, got {size_b}");
            return Err(Error::invalid_value("teamB", requirement));
        }
        Ok(())
    }

    fn validate_players(&self, eligible_ids: &[Uuid]) -> Result<()> {
        let mut seen_ids = HashSet::new();
        for (field, team) in [("teamA", &self.team_a), ("teamB", &self.team_b)] {
            for id in team {
                if !seen_ids.insert(id) {
                    let message = format!("player {id} appears more than once in the match");
                    return Err(Error::new(ErrorCode::DuplicatePlayer, message).with_field(field));
                }
                if !eligible_ids.contains(id) {
                    let message = format!("player {id} is not a member of the crew");
                    return Err(Error::new(ErrorCode::PlayerNotInCrew, message).with_field(field));
                }
            }
        }
        Ok(())
    }

    fn validate_scores(&self) -> Result<()> {
        let score_a = validate_range("scoreA", self.score_a, SCORE_RANGE)?;
        let score_b = validate_range("scoreB", self.score_b, SCORE_RANGE)?;
        if score_a.max(score_b) >= MIN_WINNING_SCORE && (score_a - score_b).abs() >= MIN_LEAD {
            return Ok(());
        }
        let message = format!(
            "the winning score must be at least {MIN_WINNING_SCORE} and lead by at least \
             {MIN_LEAD}, got {score_a} and {score_b}"
        );
        let losing_field = if score_a < score_b { "scoreA" } else { "scoreB" };
        Err(Error::new(ErrorCode::InvalidScore, message).with_field(losing_field))
    }
}
