//! Loyalty points: the formulas and the ledger.

mod history;
mod ledger;
mod rules;

pub use history::{RewardEntry, list_ledger_entries};
pub use ledger::{NewLedgerEntry, RewardReason, add_ledger_entry, get_balance, lock_balance};
pub use rules::{
    PriceOption, calculate_discount, calculate_max_redeemable_points, calculate_price,
    format_points,
};
