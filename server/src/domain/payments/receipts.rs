use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Payment, Purchase, ReceiptLine, Settlement, SettlementMode, TargetType};
use crate::domain::clubs::Currency;
use crate::domain::rewards;
use crate::error::{Error, Result};
use crate::pagination::{KeysetPage, Page};
use crate::time::{ClubTime, ClubTimeZone};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReceiptStatus {
    Paid,
    Due,
    Refunded,
}

impl From<Settlement> for ReceiptStatus {
    /// A written-off payment leaves the player nothing to pay; `settlement` distinguishes it
    /// from a collected one.
    fn from(settlement: Settlement) -> Self {
        match settlement {
            Settlement::Due => Self::Due,
            Settlement::Collected | Settlement::WrittenOff => Self::Paid,
            Settlement::Voided | Settlement::Owed | Settlement::Returned => Self::Refunded,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    pub id: Uuid,
    pub payment_id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    pub target_type: TargetType,
    pub target_id: Uuid,
    pub title: String,
    pub start: ClubTime,
    pub end: ClubTime,
    /// The amounts add up to `total`.
    pub lines: Vec<ReceiptLine>,
    pub total: i64,
    pub currency: Currency,
    pub status: ReceiptStatus,
    pub settlement: Settlement,
    pub settlement_mode: SettlementMode,
    pub redeemed_points: i64,
    /// Credited when the payment is collected.
    pub earned_points: i64,
    pub issued_at: ClubTime,
    #[schema(required)]
    pub refunded_at: Option<ClubTime>,
}

pub async fn create_receipt(
    connection: &mut PgConnection,
    payment: &Payment,
    purchase: &Purchase,
    now: Timestamp,
) -> Result<()> {
    let mut lines = purchase.lines.clone();
    if payment.redeemed_points > 0 {
        let description = rewards::format_points(payment.redeemed_points);
        lines.push(ReceiptLine { description, amount: -payment.discount });
    }
    sqlx::query!(
        "INSERT INTO receipts (id, payment_id, user_id, title, start_at, end_at, lines, total, issued_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        Uuid::now_v7(),
        payment.id,
        payment.user_id,
        purchase.title,
        purchase.period.start.to_sqlx(),
        purchase.period.end.to_sqlx(),
        Json(lines) as _,
        payment.amount,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A payment has no receipt unless it confirmed its target.
pub async fn find_receipt_id(
    connection: &mut PgConnection,
    payment_id: Uuid,
) -> Result<Option<Uuid>> {
    Ok(sqlx::query_scalar!("SELECT id FROM receipts WHERE payment_id = $1", payment_id)
        .fetch_optional(connection)
        .await?)
}

/// Another user's receipt is reported as missing.
pub async fn get_receipt(
    connection: &mut PgConnection,
    user_id: Uuid,
    receipt_id: Uuid,
) -> Result<Receipt> {
    let receipts = load_receipts(connection, user_id, &[receipt_id]).await?;
    receipts.into_iter().next().ok_or_else(|| Error::not_found("receipt", receipt_id))
}

/// Newest first.
pub async fn list_receipts(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Page<Receipt>> {
    let receipt_ids = sqlx::query_scalar!(
        "SELECT id FROM receipts WHERE user_id = $1 AND (issued_at, id) < ($2, $3)
         ORDER BY issued_at DESC, id DESC LIMIT $4",
        user_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    let receipts = load_receipts(connection, user_id, &receipt_ids).await?;
    Ok(page.create_page(receipts, |receipt| (receipt.issued_at.timestamp(), receipt.id)))
}

async fn load_receipts(
    connection: &mut PgConnection,
    user_id: Uuid,
    receipt_ids: &[Uuid],
) -> Result<Vec<Receipt>> {
    Ok(sqlx::query!(
        r#"SELECT receipts.id, payment_id, club_id, clubs.name AS club_name, title, start_at, end_at,
               target_type AS "target_type: TargetType", target_id, total, issued_at,
               lines AS "lines: Json<Vec<ReceiptLine>>", redeemed_points, earned_points,
               payments.currency AS "currency: Currency", timezone AS "timezone: ClubTimeZone",
               settlement AS "settlement!: Settlement",
               settlement_mode AS "settlement_mode: SettlementMode",
               (SELECT created_at FROM payment_events
                WHERE payment_id = payments.id AND kind = 'refunded') AS refunded_at
           FROM receipts
           JOIN payments ON payments.id = payment_id
           JOIN clubs ON clubs.id = club_id
           WHERE receipts.id = ANY($2) AND receipts.user_id = $1
           ORDER BY issued_at DESC, receipts.id DESC"#,
        user_id,
        receipt_ids,
    )
    .map(|row| Receipt {
        id: row.id,
        payment_id: row.payment_id,
        club_id: row.club_id,
        club_name: row.club_name,
        target_type: row.target_type,
        target_id: row.target_id,
        title: row.title,
        start: row.timezone.to_club_time(row.start_at),
        end: row.timezone.to_club_time(row.end_at),
        lines: row.lines.0,
        total: row.total,
        currency: row.currency,
        status: row.settlement.into(),
        settlement: row.settlement,
        settlement_mode: row.settlement_mode,
        redeemed_points: row.redeemed_points,
        earned_points: row.earned_points,
        issued_at: row.timezone.to_club_time(row.issued_at),
        refunded_at: row.refunded_at.map(|time| row.timezone.to_club_time(time)),
    })
    .fetch_all(connection)
    .await?)
}
