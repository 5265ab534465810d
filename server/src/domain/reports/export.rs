//! The payment events as a spreadsheet.

use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::DateRange;
use super::revenue::{EventAmounts, RevenueTotals};
use crate::domain::clubs::Club;
use crate::domain::payments::{PaymentEventKind, TargetType};
use crate::error::{Error, ErrorCode, Result};

const MAX_ROW_COUNT: usize = 100_000;
/// Without it Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";
#[rustfmt::skip]
const HEADER: [&str; 12] = [
    "Date", "Time", "Event", "Kind", "Item", "Player", "Revenue", "Points discount",
    "Money in or out", "Currency", "Recorded by", "Payment",
];

struct ExportRow {
    payment_id: Uuid,
    created_at: jiff::Timestamp,
    kind: PaymentEventKind,
    target_type: TargetType,
    title: Option<String>,
    player_name: Option<String>,
    actor_name: Option<String>,
    amount: i64,
    discount: i64,
    is_written_off: bool,
}

/// Returns UTF-8 CSV with one row for each event. Its amount columns add up to the report's totals.
pub async fn export_payment_events(
    connection: &mut PgConnection,
    club: &Club,
    range: DateRange,
) -> Result<Vec<u8>> {
    let period = range.to_period(&club.timezone)?;
    let rows = sqlx::query_as!(
        ExportRow,
        r#"SELECT payment_id AS "payment_id!", created_at AS "created_at!", title, player_name,
               actor_name, kind AS "kind!: PaymentEventKind", amount AS "amount!",
               target_type AS "target_type!: TargetType", discount AS "discount!",
               kind = 'refunded' AND is_written_off(payment_id) AS "is_written_off!"
           FROM payment_event_details WHERE club_id = $1 AND created_at >= $2 AND created_at < $3
           ORDER BY created_at, id LIMIT $4"#,
        club.id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
        MAX_ROW_COUNT as i64 + 1,
    )
    .fetch_all(connection)
    .await?;
    if rows.len() > MAX_ROW_COUNT {
        let message = format!("from and to must span at most {MAX_ROW_COUNT} payment events");
        return Err(
            Error::new(ErrorCode::ExportTooLarge, message).with_detail("maxRows", MAX_ROW_COUNT)
        );
    }

    let mut writer = csv::Writer::from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(HEADER).map_err(Error::internal)?;
    for row in rows {
        writer.write_record(format_record(club, row)).map_err(Error::internal)?;
    }
    writer.into_inner().map_err(Error::internal)
}

fn format_record(club: &Club, row: ExportRow) -> [String; HEADER.len()] {
    let ExportRow { kind, amount, discount, is_written_off, .. } = row;
    let mut totals = RevenueTotals::default();
    totals.add_event(EventAmounts { kind, amount, discount, is_written_off });
    let time = club.timezone.to_datetime(row.created_at);
    [
        time.date().to_string(),
        time.strftime("%H:%M").to_string(),
        get_event_label(kind).to_owned(),
        get_target_label(row.target_type).to_owned(),
        escape_formula(row.title),
        escape_formula(row.player_name),
        club.currency.format_decimal(totals.net),
        club.currency.format_decimal(totals.discounts),
        club.currency.format_decimal(totals.collected - totals.returned),
        club.currency.code().to_owned(),
        escape_formula(row.actor_name),
        row.payment_id.to_string(),
    ]
}

/// A leading apostrophe keeps a spreadsheet from evaluating users' text.
fn escape_formula(text: Option<String>) -> String {
    let text = text.unwrap_or_default();
    if text.starts_with(['=', '+', '-', '@', '\t', '\r']) { format!("'{text}") } else { text }
}

fn get_event_label(kind: PaymentEventKind) -> &'static str {
    match kind {
        PaymentEventKind::Authorised => "Sale",
        PaymentEventKind::Collected => "Collected",
        PaymentEventKind::WrittenOff => "Written off",
        PaymentEventKind::Refunded => "Refund",
        PaymentEventKind::Returned => "Returned",
    }
}

fn get_target_label(target_type: TargetType) -> &'static str {
    match target_type {
        TargetType::Booking => "Court booking",
        TargetType::Session => "Open play",
        TargetType::Coaching => "Lesson",
    }
}
