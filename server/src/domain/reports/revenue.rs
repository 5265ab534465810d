use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::DateRange;
use crate::domain::clubs::Club;
use crate::domain::payments::{PaymentEventKind, TargetType};
use crate::error::Result;
use crate::time::LocalDate;

const TARGET_TYPES: [TargetType; 3] =
    [TargetType::Booking, TargetType::Session, TargetType::Coaching];

/// `net` is `sales` less `discounts`, `refunds` and `writeOffs`. It includes what is still due.
#[derive(Clone, Copy, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevenueTotals {
    /// Before discounts.
    pub sales: i64,
    pub discounts: i64,
    /// Includes cancelled purchases that were never collected.
    pub refunds: i64,
    pub write_offs: i64,
    pub net: i64,
    /// Money that came in, at the desk or through the gateway.
    pub collected: i64,
    /// Money that went back to players.
    pub returned: i64,
}

/// One payment event, or the sum of several of one kind.
#[derive(Clone, Copy, Debug)]
pub(super) struct EventAmounts {
    pub kind: PaymentEventKind,
    pub amount: i64,
    pub discount: i64,
    pub is_written_off: bool,
}

impl RevenueTotals {
    pub(super) fn add_event(&mut self, event: EventAmounts) {
        match event.kind {
            PaymentEventKind::Authorised => {
                self.sales += event.amount + event.discount;
                self.discounts += event.discount;
            }
            // The write-off has already removed the amount from the revenue.
            PaymentEventKind::Refunded if event.is_written_off => {}
            PaymentEventKind::Refunded => self.refunds += event.amount,
            PaymentEventKind::WrittenOff => self.write_offs += event.amount,
            PaymentEventKind::Collected => self.collected += event.amount,
            PaymentEventKind::Returned => self.returned += event.amount,
        }
        self.net = self.sales - self.discounts - self.refunds - self.write_offs;
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DailyRevenue {
    pub date: LocalDate,
    pub totals: RevenueTotals,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KindRevenue {
    pub target_type: TargetType,
    pub totals: RevenueTotals,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Revenue {
    pub totals: RevenueTotals,
    /// Every day of the range, in order.
    pub days: Vec<DailyRevenue>,
    /// Every target type.
    pub kinds: Vec<KindRevenue>,
}

pub async fn calculate_revenue(
    connection: &mut PgConnection,
    club: &Club,
    range: DateRange,
) -> Result<Revenue> {
    let period = range.to_period(&club.timezone)?;
    let day_starts = range
        .iter_dates()
        .map(|date| Ok(club.timezone.to_day_period(date)?.start.to_sqlx()))
        .collect::<Result<Vec<_>>>()?;
    let rows = sqlx::query!(
        r#"SELECT width_bucket(created_at, $4::timestamptz[]) - 1 AS "day_index!",
               target_type AS "target_type: TargetType", kind AS "kind: PaymentEventKind",
               kind = 'refunded' AND is_written_off(payment_id) AS "is_written_off!",
               sum(amount)::bigint AS "amount!", sum(discount)::bigint AS "discount!"
           FROM payment_events WHERE club_id = $1 AND created_at >= $2 AND created_at < $3
           GROUP BY 1, 2, 3, 4"#,
        club.id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        &day_starts as _,
    )
    .fetch_all(connection)
    .await?;

    let mut totals = RevenueTotals::default();
    let mut days: Vec<_> =
        range.iter_dates().map(|date| DailyRevenue { date: LocalDate(date), totals }).collect();
    let mut kinds = TARGET_TYPES.map(|target_type| KindRevenue { target_type, totals });
    for row in rows {
        let event = EventAmounts {
            kind: row.kind,
            amount: row.amount,
            discount: row.discount,
            is_written_off: row.is_written_off,
        };
        totals.add_event(event);
        days[row.day_index as usize].totals.add_event(event);
        for kind in kinds.iter_mut().filter(|kind| kind.target_type == row.target_type) {
            kind.totals.add_event(event);
        }
    }
    Ok(Revenue { totals, days, kinds: kinds.into() })
}
