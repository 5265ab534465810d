//! Cursor pagination. A query fetches `fetch_count` rows; the extra row shows that more exist.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{Error, Result};
use crate::time::RequestTime;
use crate::validation::validate_range;

const DEFAULT_LIMIT: u32 = 50;
const MAX_LIMIT: u32 = 100;

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// Items per page, 50 by default.
    #[param(minimum = 1, maximum = 100)]
    pub limit: Option<u32>,
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page { items: self.items.into_iter().map(convert).collect(), next_cursor: self.next_cursor }
    }
}

/// A page of rows ordered by `(time, id)`. Compare with `<` when descending and `>` when ascending.
#[derive(Clone, Copy, Debug)]
pub struct KeysetPage {
    pub time: Timestamp,
    pub id: Uuid,
    pub fetch_count: i64,
}

/// A page of rows in an order that has no usable key, such as distance.
#[derive(Clone, Copy, Debug)]
pub struct OffsetPage {
    pub offset: i64,
    pub fetch_count: i64,
}

impl PageQuery {
    pub fn to_descending_page(&self) -> Result<KeysetPage> {
        self.to_keyset_page(Timestamp::MAX)
    }

    pub fn to_ascending_page(&self) -> Result<KeysetPage> {
        self.to_keyset_page(Timestamp::UNIX_EPOCH)
    }

    pub fn to_offset_page(&self) -> Result<OffsetPage> {
        let offset = self.cursor.as_deref().map_or(Ok(0), str::parse::<u16>);
        let offset = offset.map_err(|_| create_cursor_error())?;
        Ok(OffsetPage { offset: offset.into(), fetch_count: self.get_fetch_count()? })
    }

    fn to_keyset_page(&self, initial_time: Timestamp) -> Result<KeysetPage> {
        let (time, id) = match &self.cursor {
            Some(cursor) => parse_keyset_cursor(cursor).ok_or_else(create_cursor_error)?,
            None => (initial_time, Uuid::nil()),
        };
        Ok(KeysetPage { time, id, fetch_count: self.get_fetch_count()? })
    }

    fn get_fetch_count(&self) -> Result<i64> {
        let limit = validate_range("limit", self.limit.unwrap_or(DEFAULT_LIMIT), 1..=MAX_LIMIT)?;
        Ok(i64::from(limit) + 1)
    }
}

impl KeysetPage {
    pub fn create_page<T>(
        self,
        rows: Vec<T>,
        get_key: impl Fn(&T) -> (Timestamp, Uuid),
    ) -> Page<T> {
        truncate_rows(rows, self.fetch_count, |last_row| {
            let (time, id) = get_key(last_row);
            format!("{}_{id}", time.as_microsecond())
        })
    }
}

impl OffsetPage {
    pub fn create_page<T>(self, rows: Vec<T>) -> Page<T> {
        truncate_rows(rows, self.fetch_count, |_| (self.offset + self.fetch_count - 1).to_string())
    }
}

fn truncate_rows<T>(
    mut rows: Vec<T>,
    fetch_count: i64,
    to_cursor: impl Fn(&T) -> String,
) -> Page<T> {
    let has_more = rows.len() as i64 >= fetch_count;
    rows.truncate(fetch_count as usize - 1);
    let next_cursor = rows.last().filter(|_| has_more).map(to_cursor);
    Page { items: rows, next_cursor }
}

fn parse_keyset_cursor(cursor: &str) -> Option<(Timestamp, Uuid)> {
    let (microseconds, id) = cursor.split_once('_')?;
    let time = Timestamp::from_microsecond(microseconds.parse().ok()?).ok()?;
    Some((RequestTime::try_from(time).ok()?.0, id.parse().ok()?))
}

fn create_cursor_error() -> Error {
    Error::invalid_value("cursor", "must be the nextCursor of a previous page")
}
