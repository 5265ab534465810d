//! Loads whole clubs in one query.

use jiff_sqlx::Time;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Club, Court, Currency, Features, OpeningHours, PriceRule, RewardRule};
use crate::error::{Error, Result};
use crate::time::{ClubTimeZone, LocalTime};

pub async fn get_club(connection: &mut PgConnection, club_id: Uuid) -> Result<Club> {
    list_clubs(connection, &[club_id]).await?.pop().ok_or_else(|| Error::not_found("club", club_id))
}

pub async fn get_club_by_court(connection: &mut PgConnection, court_id: Uuid) -> Result<Club> {
    let club = select_clubs(connection, &[], Some(court_id)).await?.pop();
    club.ok_or_else(|| Error::not_found("court", court_id))
}

/// Returns the clubs in the order of `club_ids`.
pub async fn list_clubs(connection: &mut PgConnection, club_ids: &[Uuid]) -> Result<Vec<Club>> {
    let mut clubs = select_clubs(connection, club_ids, None).await?;
    clubs.sort_by_cached_key(|club| club_ids.iter().position(|id| *id == club.id));
    Ok(clubs)
}

/// Returns the clubs of `club_ids` and the club of `court_id`.
async fn select_clubs(
    connection: &mut PgConnection,
    club_ids: &[Uuid],
    court_id: Option<Uuid>,
) -> Result<Vec<Club>> {
    Ok(sqlx::query!(
        r#"SELECT id, name, city, address, lat, lng, timezone AS "timezone: ClubTimeZone",
               currency AS "currency: Currency", slot_price, cancel_hours, booking_window_days,
               max_active_bookings, booking_enabled, open_play_enabled, coaching_enabled,
               rewards_enabled, queue_enabled, points_per_unit, redeem_rate, photo_file_name,
               ARRAY(SELECT (id, label, indoor, active) FROM courts
                     WHERE club_id = clubs.id ORDER BY sort_index) AS "courts!: Vec<CourtRow>",
               ARRAY(SELECT (weekday, opens, closes) FROM opening_hours
                     WHERE club_id = clubs.id ORDER BY weekday) AS "hours!: Vec<HoursRow>",
               ARRAY(SELECT (weekdays, start_time, end_time, price) FROM price_rules
                     WHERE club_id = clubs.id ORDER BY sort_index) AS "rules!: Vec<RuleRow>"
           FROM clubs WHERE id = ANY($1::uuid[] || ARRAY(SELECT club_id FROM courts WHERE id = $2))"#,
        club_ids,
        court_id,
    )
    .map(|row| Club {
        id: row.id,
        name: row.name,
        city: row.city,
        address: row.address,
        lat: row.lat,
        lng: row.lng,
        timezone: row.timezone,
        currency: row.currency,
        slot_price: row.slot_price,
        cancel_hours: row.cancel_hours,
        booking_window_days: row.booking_window_days,
        max_active_bookings: row.max_active_bookings,
        features: Features {
            booking: row.booking_enabled,
            open_play: row.open_play_enabled,
            coaching: row.coaching_enabled,
            rewards: row.rewards_enabled,
            queue: row.queue_enabled,
        },
        reward_rule: RewardRule {
            points_per_unit: row.points_per_unit,
            redeem_rate: row.redeem_rate,
        },
        photo_file_name: row.photo_file_name,
        courts: row.courts.into_iter().map(to_court).collect(),
        opening_hours: row.hours.into_iter().map(to_opening_hours).collect(),
        price_rules: row.rules.into_iter().map(to_price_rule).collect(),
    })
    .fetch_all(connection)
    .await?)
}

type CourtRow = (Uuid, String, bool, bool);
type HoursRow = (i16, Time, Time);
type RuleRow = (Vec<i16>, Time, Time, i64);

fn to_court((id, label, indoor, active): CourtRow) -> Court {
    Court { id, label, indoor, active }
}

fn to_opening_hours((weekday, opens, closes): HoursRow) -> OpeningHours {
    OpeningHours { weekday, opens: LocalTime(opens.into()), closes: LocalTime(closes.into()) }
}

fn to_price_rule((weekdays, start, end, price): RuleRow) -> PriceRule {
    PriceRule {
        weekdays,
        start_time: LocalTime(start.into()),
        end_time: LocalTime(end.into()),
        price,
    }
}
