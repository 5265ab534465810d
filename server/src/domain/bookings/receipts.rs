use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::payments::{ReceiptStatus, Settlement, SettlementMode};
use crate::error::Result;

/// The part of a receipt that a booking shows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingReceipt {
    pub id: Uuid,
    pub total: i64,
    pub status: ReceiptStatus,
    pub settlement: Settlement,
    pub settlement_mode: SettlementMode,
    pub redeemed_points: i64,
    /// Credited when the payment is collected.
    pub earned_points: i64,
}

/// Returns the receipts by booking ID.
pub(super) async fn load_receipts(
    connection: &mut PgConnection,
    booking_ids: &[Uuid],
) -> Result<HashMap<Uuid, BookingReceipt>> {
    if booking_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query!(
        r#"SELECT target_id, receipts.id, total, redeemed_points, earned_points,
               settlement AS "settlement!: Settlement",
               settlement_mode AS "settlement_mode: SettlementMode"
           FROM payments JOIN receipts ON payment_id = payments.id WHERE target_id = ANY($1)"#,
        booking_ids,
    )
    .fetch_all(connection)
    .await?;
    let entries = rows.into_iter().map(|row| {
        let receipt = BookingReceipt {
            id: row.id,
            total: row.total,
            status: row.settlement.into(),
            settlement: row.settlement,
            settlement_mode: row.settlement_mode,
            redeemed_points: row.redeemed_points,
            earned_points: row.earned_points,
        };
        (row.target_id, receipt)
    });
    Ok(entries.collect())
}
