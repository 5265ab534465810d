use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{Entry, GROUP_SIZE, Lineup, MIN_GAME_SIZE, Phase, count_players};
use super::selection::select_largest_group;

const ALERT_SKIP_COUNT: i32 = 2;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = QueueAlertReason)]
pub enum AlertReason {
    /// A court is free and no set of waiting entries makes four.
    CourtIdle,
    /// The entry has been skipped at least twice.
    EntrySkipped,
}

/// A situation that the automatic order cannot resolve, with the remedies that staff can choose.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = QueueAlert)]
pub struct Alert {
    pub reason: AlertReason,
    pub entry_id: Uuid,
    /// The size of the short-handed game on offer; null below two players.
    #[schema(required)]
    pub short_handed_player_count: Option<usize>,
    /// The earliest entry whose split lets `entryId` make a four; null if there is none.
    #[schema(required)]
    pub split_entry_id: Option<Uuid>,
}

pub fn find_alert(lineup: &Lineup) -> Option<Alert> {
    if lineup.phase != Phase::Live {
        return None;
    }
    let has_free_court = lineup.courts.iter().any(|court| court.game.is_none());
    let iter_available_entries =
        || lineup.stack.iter().enumerate().filter(|(_, entry)| !entry.is_on_break);
    let (index, entry) = iter_available_entries().find(|(_, entry)| {
        has_free_court || (!entry.is_on_deck && entry.skip_count >= ALERT_SKIP_COUNT)
    })?;

    let group_size = count_largest_group(&lineup.stack, index);
    let split_entry =
        iter_available_entries().skip_while(|(other, _)| *other < index).find(|(_, candidate)| {
            let mut split_lineup = lineup.clone();
            candidate.players.len() > 1
                && split_lineup.split_entry(candidate.id).is_ok()
                && count_largest_group(&split_lineup.stack, index) == GROUP_SIZE
        });
    Some(Alert {
        reason: if has_free_court { AlertReason::CourtIdle } else { AlertReason::EntrySkipped },
        entry_id: entry.id,
        short_handed_player_count: (group_size >= MIN_GAME_SIZE).then_some(group_size),
        split_entry_id: split_entry.map(|(_, entry)| entry.id),
    })
}

fn count_largest_group(stack: &[Entry], entry_index: usize) -> usize {
    count_players(select_largest_group(stack, entry_index).iter().map(|&index| &stack[index]))
}
