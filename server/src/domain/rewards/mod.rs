//! Loyalty points: the formulas and the ledger.

mod ledger;
mod rules;

pub use ledger::{NewLedgerEntry, RewardReason, add_ledger_entry, get_balance, lock_balance};
pub use rules::{calculate_discount, calculate_earned_points, calculate_max_redeemable_points};
