//! Stores changes to a club's settings.

use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Club, ClubChanges, Currency, PriceRule, get_club};
use crate::error::{Error, ErrorCode, Result};
use crate::time::ClubTimeZone;
use crate::validation::PRICE_RANGE;

/// Requires a transaction that holds `ClubLock::Exclusive`.
pub async fn update_club(
    connection: &mut PgConnection,
    club_id: Uuid,
    changes: ClubChanges,
) -> Result<()> {
    let timezone = changes.timezone.as_deref().map(ClubTimeZone::parse).transpose()?;
    let currency = changes.currency.as_deref().map(Currency::parse).transpose()?;
    let mut club = get_club(connection, club_id).await?;
    if let Some(currency) = currency.filter(|currency| *currency != club.currency) {
        require_no_reservations(connection, club_id, "currency").await?;
        change_currency(connection, &club, currency).await?;
        club = get_club(connection, club_id).await?;
    }
    if let Some(timezone) = timezone.filter(|timezone| timezone.name() != club.timezone.name()) {
        require_no_reservations(connection, club_id, "timezone").await?;
        club.timezone = timezone;
    }
    let replaces_price_rules = changes.price_rules.is_some();
    let club = changes.apply_to(club)?;
    if replaces_price_rules {
        replace_price_rules(connection, club_id, &club.price_rules).await?;
    }
    save_settings(connection, &club).await
}

/// True once a stored time or amount depends on the club's timezone and currency.
pub async fn has_reservations(connection: &mut PgConnection, club_id: Uuid) -> Result<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT (SELECT start_at FROM bookings WHERE club_id = $1 ORDER BY start_at LIMIT 1) IS NOT NULL
               OR (SELECT start_at FROM sessions WHERE club_id = $1 ORDER BY start_at LIMIT 1) IS NOT NULL
               OR EXISTS (SELECT FROM coaches JOIN coach_requests ON coach_user_id = coaches.user_id
                          WHERE coaches.club_id = $1 AND coach_id = coaches.id) AS "exists!""#,
        club_id,
    )
    .fetch_one(connection)
    .await?)
}

async fn require_no_reservations(
    connection: &mut PgConnection,
    club_id: Uuid,
    field: &str,
) -> Result<()> {
    if has_reservations(connection, club_id).await? {
        let message = format!("{field} is immutable because club {club_id} has reservations");
        return Err(Error::new(ErrorCode::InvalidState, message).with_field(field));
    }
    Ok(())
}

/// Rescales prices to the new exponent, so that each keeps the number that staff typed.
async fn change_currency(
    connection: &mut PgConnection,
    club: &Club,
    currency: Currency,
) -> Result<()> {
    sqlx::query!(
        "WITH updated_rules AS (
             UPDATE price_rules SET price = least(price * $3 / $4, $5) WHERE club_id = $1
         ), updated_coaches AS (
             UPDATE coaches SET rate_per_hour = least(rate_per_hour * $3 / $4, $5) WHERE club_id = $1
         )
         UPDATE clubs SET currency = $2, slot_price = least(slot_price * $3 / $4, $5) WHERE id = $1",
        club.id,
        currency.code(),
        currency.minor_units_per_unit(),
        club.currency.minor_units_per_unit(),
        *PRICE_RANGE.end(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn replace_price_rules(
    connection: &mut PgConnection,
    club_id: Uuid,
    rules: &[PriceRule],
) -> Result<()> {
    sqlx::query!("DELETE FROM price_rules WHERE club_id = $1", club_id)
        .execute(&mut *connection)
        .await?;
    for (sort_index, rule) in (0_i32..).zip(rules) {
        sqlx::query!(
            "INSERT INTO price_rules (club_id, sort_index, weekdays, start_time, end_time, price)
             VALUES ($1, $2, $3, $4, $5, $6)",
            club_id,
            sort_index,
            &rule.weekdays,
            rule.start_time.0.to_sqlx(),
            rule.end_time.0.to_sqlx(),
            rule.price,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

async fn save_settings(connection: &mut PgConnection, club: &Club) -> Result<()> {
    sqlx::query!(
        "UPDATE clubs SET name = $2, city = $3, address = $4, lat = $5, lng = $6, timezone = $7,
             slot_price = $8, cancel_hours = $9, booking_window_days = $10,
             max_active_bookings = $11, booking_enabled = $12, open_play_enabled = $13,
             coaching_enabled = $14, rewards_enabled = $15, queue_enabled = $16,
             points_per_unit = $17, redeem_rate = $18
         WHERE id = $1",
        club.id,
        club.name,
        club.city,
        club.address,
        club.lat,
        club.lng,
        club.timezone.name(),
        club.slot_price,
        club.cancel_hours,
        club.booking_window_days,
        club.max_active_bookings,
        club.features.booking,
        club.features.open_play,
        club.features.coaching,
        club.features.rewards,
        club.features.queue,
        club.reward_rule.points_per_unit,
        club.reward_rule.redeem_rate,
    )
    .execute(connection)
    .await?;
    Ok(())
}
