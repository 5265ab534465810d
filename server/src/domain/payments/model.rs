use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{SettlementMode, Target, TargetType};
use crate::domain::clubs::Currency;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_status", rename_all = "snake_case")]
pub enum PaymentStatus {
    Started,
    Authorised,
    Refused,
    Refunded,
}

/// Where the money is. A refund turns `due` and `writtenOff` into `voided`, and `collected` into
/// `owed` at the club or `returned` through the gateway.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "settlement", rename_all = "snake_case")]
pub enum Settlement {
    Due,
    Collected,
    WrittenOff,
    Voided,
    Owed,
    Returned,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_event_kind", rename_all = "snake_case")]
pub enum PaymentEventKind {
    Authorised,
    Collected,
    WrittenOff,
    Refunded,
    Returned,
}

#[derive(Clone, Debug)]
pub struct Payment {
    pub id: Uuid,
    pub club_id: Uuid,
    pub user_id: Option<Uuid>,
    pub target_type: TargetType,
    pub target_id: Uuid,
    /// The amount charged, after `discount`.
    pub amount: i64,
    pub discount: i64,
    pub currency: Currency,
    pub redeemed_points: i64,
    /// Fixed at checkout and credited on collection.
    pub earned_points: i64,
    pub status: PaymentStatus,
    pub settlement_mode: SettlementMode,
    /// `None` unless the payment has been authorised.
    pub settlement: Option<Settlement>,
    pub provider_ref: Option<String>,
}

impl Payment {
    pub fn target(&self) -> Target {
        Target::new(self.target_type, self.target_id)
    }
}
