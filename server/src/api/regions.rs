//! The timezones and currencies that a club can choose from.

use jiff::tz;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{Caller, Json};
use crate::domain::clubs::Currency;
use crate::pagination::Page;
use crate::state::AppState;

/// The IANA database also holds legacy and synthetic names, such as US/Central and Etc/GMT+6.
#[rustfmt::skip]
const TIMEZONE_AREAS: [&str; 11] = [
    "Africa", "America", "Antarctica", "Arctic", "Asia", "Atlantic", "Australia", "Europe",
    "Indian", "Pacific", "UTC",
];

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_timezones)).routes(routes!(list_currencies))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TimezoneOption {
    name: String,
    /// The current offset, positive east of Greenwich.
    utc_offset_minutes: i32,
}

/// List timezones by name, in one page
#[utoipa::path(get, path = "/timezones", tag = "clubs", responses((status = 200, body = Page<TimezoneOption>)))]
async fn list_timezones(Caller { now, .. }: Caller) -> Json<Page<TimezoneOption>> {
    let mut items: Vec<TimezoneOption> = tz::db()
        .available()
        .map(|name| name.as_str().to_owned())
        .filter(|name| name.split('/').next().is_some_and(|area| TIMEZONE_AREAS.contains(&area)))
        .filter_map(|name| {
            let utc_offset_minutes = tz::db().get(&name).ok()?.to_offset(now).seconds() / 60;
            Some(TimezoneOption { name, utc_offset_minutes })
        })
        .collect();
    items.sort_unstable_by(|left, right| left.name.cmp(&right.name));
    Json(Page { items, next_cursor: None })
}

#[derive(Serialize, ToSchema)]
struct CurrencyOption {
    code: Currency,
    name: String,
    /// The number of decimal digits in an amount.
    exponent: u32,
}

/// List currencies by code, in one page
#[utoipa::path(get, path = "/currencies", tag = "clubs", responses((status = 200, body = Page<CurrencyOption>)))]
async fn list_currencies(_caller: Caller) -> Json<Page<CurrencyOption>> {
    let items = Currency::iter_current()
        .map(|code| CurrencyOption {
            code,
            name: code.name().to_owned(),
            exponent: code.exponent(),
        })
        .collect();
    Json(Page { items, next_cursor: None })
}
