use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::Club;
use crate::domain::payments::{Settlement, TargetType};
use crate::error::Result;
use crate::pagination::{KeysetPage, Page};
use crate::time::ClubTime;

/// Amounts are in minor units.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberStatistics {
    /// Confirmed court bookings, past and upcoming.
    pub booking_count: i64,
    pub no_show_count: i64,
    /// Collected and not refunded.
    pub paid_amount: i64,
    /// What the member has yet to pay at the desk.
    pub due_amount: i64,
    /// What the club has yet to return.
    pub owed_amount: i64,
}

pub async fn get_member_statistics(
    connection: &mut PgConnection,
    club_id: Uuid,
    user_id: Uuid,
) -> Result<MemberStatistics> {
    Ok(sqlx::query_as!(
        MemberStatistics,
        r#"SELECT count(bookings.id) AS "booking_count!",
               count(*) FILTER (WHERE no_show) AS "no_show_count!",
               coalesce(sum(amount) FILTER (WHERE settlement = 'collected'), 0)::bigint AS "paid_amount!",
               coalesce(sum(amount) FILTER (WHERE settlement = 'due'), 0)::bigint AS "due_amount!",
               coalesce(sum(amount) FILTER (WHERE settlement = 'owed'), 0)::bigint AS "owed_amount!"
           FROM payments
           LEFT JOIN bookings ON bookings.id = target_id AND payments.status = 'authorised'
           WHERE payments.club_id = $1 AND payments.user_id = $2"#,
        club_id,
        user_id,
    )
    .fetch_one(connection)
    .await?)
}

/// A booking, session entry or lesson that a member checked out.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberPurchase {
    pub receipt_id: Uuid,
    pub target_type: TargetType,
    pub title: String,
    pub start: ClubTime,
    pub end: ClubTime,
    pub total: i64,
    pub settlement: Settlement,
    pub no_show: bool,
}

/// Latest start first.
pub async fn list_member_purchases(
    connection: &mut PgConnection,
    club: &Club,
    user_id: Uuid,
    page: KeysetPage,
) -> Result<Page<MemberPurchase>> {
    let purchases = sqlx::query!(
        r#"SELECT receipts.id, target_type AS "target_type: TargetType", title, start_at, end_at, total,
               settlement AS "settlement!: Settlement",
               (SELECT no_show FROM bookings WHERE id = target_id) IS TRUE AS "no_show!"
           FROM payments JOIN receipts ON payment_id = payments.id
           WHERE club_id = $1 AND payments.user_id = $2 AND (start_at, receipts.id) < ($3, $4)
           ORDER BY start_at DESC, receipts.id DESC LIMIT $5"#,
        club.id,
        user_id,
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .map(|row| MemberPurchase {
        receipt_id: row.id,
        target_type: row.target_type,
        title: row.title,
        start: club.timezone.to_club_time(row.start_at),
        end: club.timezone.to_club_time(row.end_at),
        total: row.total,
        settlement: row.settlement,
        no_show: row.no_show,
    })
    .fetch_all(connection)
    .await?;
    Ok(page.create_page(purchases, |purchase| (purchase.start.timestamp(), purchase.receipt_id)))
}
