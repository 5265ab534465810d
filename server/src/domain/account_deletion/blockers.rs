use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::activity::{DeletionItem, DeletionOutcome};
use crate::domain::clubs::{self, Currency};
use crate::error::{Error, ErrorCode, Result};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DeletionBlockerReason {
    /// The user has yet to pay the club.
    PaymentDue,
    /// The club has yet to return a refund.
    RefundOwed,
    /// Deletion would refund a payment made at the club, which then could not find the user.
    RefundAtClub,
    PaymentInProgress,
    LastStaffMember,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionBlocker {
    pub reason: DeletionBlockerReason,
    pub club_id: Uuid,
    pub club_name: String,
    /// 0 for `lastStaffMember`.
    pub amount: i64,
    pub currency: Currency,
}

/// Returns one blocker for each club and reason.
pub async fn list_blockers(
    connection: &mut PgConnection,
    user_id: Uuid,
    items: &[DeletionItem],
) -> Result<Vec<DeletionBlocker>> {
    let sole_staff_club_ids = clubs::list_sole_staff_club_ids(connection, user_id).await?;
    let desk_refund_target_ids: Vec<Uuid> = items
        .iter()
        .filter(|item| item.outcome == DeletionOutcome::Cancelled && item.is_paid_at_club)
        .map(|item| item.target_id)
        .collect();
    Ok(sqlx::query_as!(
        DeletionBlocker,
        r#"WITH causes AS (
               SELECT club_id, amount, CASE
                   WHEN status = 'started' THEN 'payment_in_progress'
                   WHEN settlement = 'due' AND amount > 0 THEN 'payment_due'
                   WHEN settlement = 'owed' THEN 'refund_owed'
                   WHEN settlement = 'collected' AND target_id = ANY($2) THEN 'refund_at_club'
               END AS reason
               FROM payments WHERE user_id = $1
               UNION ALL
               SELECT unnest($3::uuid[]), 0, 'last_staff_member'
           )
           SELECT reason AS "reason!: DeletionBlockerReason", clubs.id AS club_id,
               name AS club_name, sum(amount)::bigint AS "amount!", currency AS "currency: Currency"
           FROM causes JOIN clubs ON clubs.id = club_id WHERE reason IS NOT NULL
           GROUP BY clubs.id, reason ORDER BY name, clubs.id, reason"#,
        user_id,
        &desk_refund_target_ids,
        &sole_staff_club_ids,
    )
    .fetch_all(connection)
    .await?)
}

/// The first blocker decides the error code, and `details` lists all of them.
pub fn require_no_blockers(blockers: &[DeletionBlocker]) -> Result<()> {
    use DeletionBlockerReason::*;

    let Some(DeletionBlocker { reason, club_id, .. }) = blockers.first() else { return Ok(()) };
    let code = match reason {
        PaymentDue | RefundOwed | RefundAtClub => ErrorCode::BalanceUnsettled,
        PaymentInProgress => ErrorCode::PaymentInProgress,
        LastStaffMember => ErrorCode::LastStaffMember,
    };
    let message = format!("the account cannot be deleted: {reason:?} at club {club_id}");
    Err(Error::new(code, message).with_detail("blockers", blockers))
}
