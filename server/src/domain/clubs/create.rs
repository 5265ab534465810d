use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Currency, OpeningHours};
use crate::error::Result;
use crate::time::ClubTimeZone;

#[derive(Clone, Debug)]
pub struct NewClub {
    pub id: Uuid,
    pub name: String,
    pub city: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    pub timezone: ClubTimeZone,
    pub currency: Currency,
    pub slot_price: i64,
    pub court_count: i32,
    pub opening_hours: Vec<OpeningHours>,
}

/// Creates the club with `creator_id` as its first staff member. Does nothing if `club.id` exists.
pub async fn create_club(
    connection: &mut PgConnection,
    club: &NewClub,
    creator_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let inserted = sqlx::query!(
        "WITH club AS (
             INSERT INTO clubs (id, name, city, address, lat, lng, timezone, currency, slot_price, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
             ON CONFLICT (id) DO NOTHING
             RETURNING id
         ), inserted_courts AS (
             INSERT INTO courts (id, club_id, label, sort_index)
             SELECT gen_random_uuid(), id, 'Court ' || number, number
             FROM club, generate_series(1, $11) AS number
         )
         INSERT INTO memberships (club_id, user_id, role, joined_at)
         SELECT id, $12, 'staff', $10 FROM club",
        club.id,
        club.name,
        club.city,
        club.address,
        club.lat,
        club.lng,
        club.timezone.name(),
        club.currency.code(),
        club.slot_price,
        now.to_sqlx(),
        club.court_count,
        creator_id,
    )
    .execute(&mut *connection)
    .await?;
    if inserted.rows_affected() > 0 {
        replace_opening_hours(connection, club.id, &club.opening_hours).await?;
    }
    Ok(())
}

pub async fn replace_opening_hours(
    connection: &mut PgConnection,
    club_id: Uuid,
    hours: &[OpeningHours],
) -> Result<()> {
    sqlx::query!("DELETE FROM opening_hours WHERE club_id = $1", club_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO opening_hours (club_id, weekday, opens, closes)
         SELECT $1, * FROM unnest($2::smallint[], $3::time[], $4::time[])",
        club_id,
        &hours.iter().map(|day| day.weekday).collect::<Vec<_>>(),
        &hours.iter().map(|day| day.opens.0.to_sqlx()).collect::<Vec<_>>(),
        &hours.iter().map(|day| day.closes.0.to_sqlx()).collect::<Vec<_>>(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
