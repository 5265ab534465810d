//! Finds clubs by distance or by city.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{Error, Result};
use crate::pagination::OffsetPage;
use crate::validation::{NAME_LENGTH, validate_line, validate_range};

const EARTH_RADIUS_METERS: f64 = 6_371_008.8;

/// In degrees.
#[derive(Clone, Copy, Debug)]
pub struct Coordinates {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinates {
    pub fn parse(lat: f64, lng: f64) -> Result<Self> {
        Ok(Self {
            lat: validate_range("lat", lat, -90.0..=90.0)?,
            lng: validate_range("lng", lng, -180.0..=180.0)?,
        })
    }

    /// `lat` and `lng` must both be present or both be absent.
    pub fn parse_optional(lat: Option<f64>, lng: Option<f64>) -> Result<Option<Self>> {
        match (lat, lng) {
            (Some(lat), Some(lng)) => Self::parse(lat, lng).map(Some),
            (Some(_), None) => Err(Error::invalid_value("lng", "is required with lat")),
            (None, Some(_)) => Err(Error::invalid_value("lat", "is required with lng")),
            (None, None) => Ok(None),
        }
    }

    /// The great-circle distance, by the haversine formula.
    pub fn calculate_distance_meters(self, other: Self) -> i32 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let lng_scale = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let sum = haversine(other.lat - self.lat) + lng_scale * haversine(other.lng - self.lng);
        // Rounding can take the sum above 1 for antipodal points.
        (2.0 * EARTH_RADIUS_METERS * sum.min(1.0).sqrt().asin()).round() as i32
    }
}

#[derive(Clone, Debug)]
pub enum SearchArea {
    Nearby(Coordinates),
    CityPrefix(String),
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AreaQuery {
    /// Latitude to measure from. Requires `lng`.
    pub lat: Option<f64>,
    /// Longitude to measure from. Requires `lat`.
    pub lng: Option<f64>,
    /// The start of a city's name, ignoring case and accents. Overrides `lat` and `lng`.
    pub city: Option<String>,
}

impl AreaQuery {
    pub fn to_area(&self) -> Result<SearchArea> {
        self.to_optional_area()?
            .ok_or_else(|| Error::invalid_value("city", "is required without lat and lng"))
    }

    pub fn to_optional_area(&self) -> Result<Option<SearchArea>> {
        let Some(city) = &self.city else {
            return Ok(Coordinates::parse_optional(self.lat, self.lng)?.map(SearchArea::Nearby));
        };
        // "Austin, TX" must match a club whose city is stored as "Austin".
        let name = city.split(',').find(|part| !part.trim().is_empty()).unwrap_or(city);
        Ok(Some(SearchArea::CityPrefix(validate_line("city", name, NAME_LENGTH)?)))
    }
}

#[derive(Clone, Copy, Debug)]
pub struct ClubMatch {
    pub id: Uuid,
    /// `None` in a city search.
    pub distance_meters: Option<i32>,
}

/// Returns up to `page.fetch_count` clubs, nearest first or ordered by city.
pub async fn search_clubs(
    connection: &mut PgConnection,
    area: &SearchArea,
    page: OffsetPage,
) -> Result<Vec<ClubMatch>> {
    match area {
        SearchArea::Nearby(origin) => search_nearby(connection, *origin, page).await,
        SearchArea::CityPrefix(prefix) => search_city(connection, prefix, page).await,
    }
}

async fn search_nearby(
    connection: &mut PgConnection,
    origin: Coordinates,
    page: OffsetPage,
) -> Result<Vec<ClubMatch>> {
    Ok(sqlx::query!(
        "SELECT id, lat, lng FROM clubs
         ORDER BY position <-> (SELECT to_unit_vector($1, $2)) OFFSET $3 LIMIT $4",
        origin.lat,
        origin.lng,
        page.offset,
        page.fetch_count,
    )
    .map(|row| {
        let position = Coordinates { lat: row.lat, lng: row.lng };
        ClubMatch { id: row.id, distance_meters: Some(origin.calculate_distance_meters(position)) }
    })
    .fetch_all(connection)
    .await?)
}

async fn search_city(
    connection: &mut PgConnection,
    prefix: &str,
    page: OffsetPage,
) -> Result<Vec<ClubMatch>> {
    // Unlike LIKE, a range reaches the index in a generic plan and has no wildcards to escape.
    Ok(sqlx::query!(
        r"SELECT id FROM clubs
          WHERE city_key >= to_search_key($1) AND city_key < to_search_key($1) || U&'\+10FFFF'
          ORDER BY city_key, id OFFSET $2 LIMIT $3",
        prefix,
        page.offset,
        page.fetch_count,
    )
    .map(|row| ClubMatch { id: row.id, distance_meters: None })
    .fetch_all(connection)
    .await?)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn distance_between_antipodes_is_half_the_circumference() {
        let origin = Coordinates { lat: 30.26, lng: -97.75 };
        let antipode = Coordinates { lat: -30.26, lng: 82.25 };
        assert_eq!(origin.calculate_distance_meters(antipode), 20_015_114);
    }
}
