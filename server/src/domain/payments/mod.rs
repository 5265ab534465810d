//! Payments, their history, receipts and refunds.

mod desk;
mod desk_activity;
mod gateway;
mod model;
mod purchase;
mod receipts;
mod refund_outbox;
mod store;
mod transitions;

pub use desk::{
    DeskBalance, DeskTotals, OpenSettlement, get_desk_totals, list_desk_balances, settle_payments,
};
pub use desk_activity::{DeskEvent, list_desk_events};
pub use gateway::{
    ChargeOutcome, GATEWAY_TIMEOUT, PayAtClubGateway, PaymentGateway, SettlementMode,
};
pub use model::{Payment, PaymentEventKind, PaymentStatus, Settlement};
pub use purchase::{HOLD_DURATION, Purchase, PurchaseState, ReceiptLine, Target, TargetType};
pub use receipts::{
    Receipt, ReceiptStatus, create_receipt, find_receipt_id, get_receipt, list_receipts,
};
pub use refund_outbox::send_refunds;
pub use store::{find_latest_attempt, find_latest_payment, get_payment, lock_payment};
pub use transitions::{
    DeskAction, authorise_payment, refund_late_payment, refund_payment, refuse_payment,
    settle_payment, start_payment,
};
