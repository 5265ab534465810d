//! The win table, streaks and head-to-head records. They are computed from the results on every
//! read, so a correction or a deletion updates no stored total.

use std::cmp::{Ordering, Reverse};
use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Match;

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CrewStanding)]
pub struct Standing {
    pub user_id: Uuid,
    /// From 1. Players with equal records share a rank. Null with no games.
    #[schema(required)]
    pub rank: Option<usize>,
    pub wins: u32,
    pub losses: u32,
    /// Wins divided by games played. Null with no games.
    #[schema(required)]
    pub win_ratio: Option<f64>,
    /// The current run: positive for wins and negative for losses.
    pub streak: i32,
    /// One record for each opponent met, the most frequent first.
    pub head_to_head: Vec<HeadToHead>,
}

#[derive(Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HeadToHead {
    pub opponent_id: Uuid,
    pub wins: u32,
    pub losses: u32,
}

impl Standing {
    fn add_game(&mut self, opponent_ids: &[Uuid], is_win: bool) {
        let (wins, losses) = (u32::from(is_win), u32::from(!is_win));
        self.wins += wins;
        self.losses += losses;
        self.win_ratio = Some(f64::from(self.wins) / f64::from(self.wins + self.losses));
        self.streak = if is_win { self.streak.max(0) + 1 } else { self.streak.min(0) - 1 };
        for &opponent_id in opponent_ids {
            match self.head_to_head.iter_mut().find(|record| record.opponent_id == opponent_id) {
                Some(record) => {
                    record.wins += wins;
                    record.losses += losses;
                }
                None => self.head_to_head.push(HeadToHead { opponent_id, wins, losses }),
            }
        }
    }

    /// `None` compares below every ratio, which puts players with no games last.
    fn get_ranking_key(&self) -> (Option<f64>, u32) {
        (self.win_ratio, self.wins)
    }
}

/// Returns a row for each member and for each former member who played, best first.
/// `matches` must be oldest first.
pub fn calculate_standings(member_ids: &[Uuid], matches: &[Match]) -> Vec<Standing> {
    let create_standing = |&user_id: &Uuid| Standing { user_id, ..Standing::default() };
    let mut by_user: BTreeMap<_, _> =
        member_ids.iter().map(|id| (*id, create_standing(id))).collect();
    for side in matches.iter().flat_map(Match::list_sides) {
        for &user_id in side.player_ids {
            let standing = by_user.entry(user_id).or_insert_with_key(create_standing);
            standing.add_game(side.opponent_ids, side.is_winner());
        }
    }

    let mut standings: Vec<Standing> = by_user.into_values().collect();
    standings.sort_by(|left, right| {
        right.get_ranking_key().partial_cmp(&left.get_ranking_key()).unwrap_or(Ordering::Equal)
    });
    let keys: Vec<_> = standings.iter().map(Standing::get_ranking_key).collect();
    for standing in &mut standings {
        let higher_ranked_count = keys.partition_point(|key| *key > standing.get_ranking_key());
        standing.rank = standing.win_ratio.map(|_| higher_ranked_count + 1);
        standing.head_to_head.sort_by_key(|record| Reverse(record.wins + record.losses));
    }
    standings
}

#[cfg(test)]
mod tests {
    use super::*;

    fn to_ids(numbers: &[u128]) -> Vec<Uuid> {
        numbers.iter().copied().map(Uuid::from_u128).collect()
    }

    fn create_match(winners: &[u128], losers: &[u128]) -> Match {
        Match { team_a: to_ids(losers), team_b: to_ids(winners), score_a: 5, score_b: 11 }
    }

    fn list_ranks(member_ids: &[u128], matches: &[Match]) -> Vec<(u128, Option<usize>)> {
        let standings = calculate_standings(&to_ids(member_ids), matches);
        standings.iter().map(|standing| (standing.user_id.as_u128(), standing.rank)).collect()
    }

    #[test]
    fn win_ratio_outranks_wins() {
        let matches =
            [create_match(&[1], &[3]), create_match(&[1], &[3]), create_match(&[2], &[1])];
        assert_eq!(list_ranks(&[], &matches), [(2, Some(1)), (1, Some(2)), (3, Some(3))]);
    }

    #[test]
    fn wins_break_a_tie_in_win_ratio() {
        let matches =
            [create_match(&[1], &[3]), create_match(&[2], &[3]), create_match(&[2], &[3])];
        assert_eq!(list_ranks(&[], &matches), [(2, Some(1)), (1, Some(2)), (3, Some(3))]);
    }

    #[test]
    fn equal_records_share_a_rank() {
        let ranks = list_ranks(&[], &[create_match(&[1, 2], &[3, 4])]);
        assert_eq!(ranks, [(1, Some(1)), (2, Some(1)), (3, Some(3)), (4, Some(3))]);
    }

    #[test]
    fn member_with_no_games_is_last_and_unranked() {
        let ranks = list_ranks(&[1, 2, 3], &[create_match(&[2], &[3])]);
        assert_eq!(ranks, [(2, Some(1)), (3, Some(2)), (1, None)]);
    }

    #[test]
    fn streak_counts_only_the_latest_run() {
        let matches =
            [create_match(&[2], &[1]), create_match(&[1], &[2]), create_match(&[1], &[2])];
        let streaks: Vec<_> =
            calculate_standings(&[], &matches).iter().map(|row| row.streak).collect();
        assert_eq!(streaks, [2, -2]);
    }

    #[test]
    fn head_to_head_counts_opponents_but_not_partners() {
        let matches = [create_match(&[1, 2], &[3, 4]), create_match(&[4], &[1])];
        let standings = calculate_standings(&[], &matches);

        let first_player = standings.iter().find(|row| row.user_id.as_u128() == 1).unwrap();
        let expected = [
            HeadToHead { opponent_id: Uuid::from_u128(4), wins: 1, losses: 1 },
            HeadToHead { opponent_id: Uuid::from_u128(3), wins: 1, losses: 0 },
        ];
        assert_eq!(first_player.head_to_head, expected);
    }
}
