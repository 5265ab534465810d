use jiff::civil::Date;
use jiff::{SignedDuration, Span, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Currency;
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTimeZone, LocalTime};

/// The path under which the server publishes the upload directory.
pub const PHOTO_URL_PREFIX: &str = "/photos";

/// A club with everything that its rules need.
#[derive(Clone, Debug)]
pub struct Club {
    pub id: Uuid,
    pub name: String,
    pub city: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    pub timezone: ClubTimeZone,
    pub currency: Currency,
    pub slot_price: i64,
    pub cancel_hours: i32,
    pub booking_window_days: i32,
    pub max_active_bookings: i32,
    pub features: Features,
    pub reward_rule: RewardRule,
    pub photo_file_name: Option<String>,
    /// In display order, inactive courts included.
    pub courts: Vec<Court>,
    pub opening_hours: Vec<OpeningHours>,
    pub price_rules: Vec<PriceRule>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Court {
    pub id: Uuid,
    pub label: String,
    pub indoor: bool,
    pub active: bool,
}

/// `closes <= opens` means the next day.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct OpeningHours {
    /// 0 is Sunday.
    pub weekday: i16,
    pub opens: LocalTime,
    pub closes: LocalTime,
}

/// The price of each slot that starts in this range. `endTime <= startTime` means the next day.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceRule {
    /// The days on which the range starts; 0 is Sunday.
    pub weekdays: Vec<i16>,
    pub start_time: LocalTime,
    pub end_time: LocalTime,
    pub price: i64,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RewardRule {
    /// Points earned for each 100 minor units charged.
    pub points_per_unit: i32,
    /// Points that pay for one unit of the currency.
    pub redeem_rate: i32,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Features {
    pub booking: bool,
    pub open_play: bool,
    pub coaching: bool,
    pub rewards: bool,
    pub queue: bool,
}

#[derive(Clone, Copy, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub enum Feature {
    Booking,
    OpenPlay,
    Coaching,
    Rewards,
    Queue,
}

impl Club {
    /// Guards new activity only. History, cancellation and refunds work with the feature off.
    pub fn require_feature(&self, feature: Feature) -> Result<()> {
        let enabled = match feature {
            Feature::Booking => self.features.booking,
            Feature::OpenPlay => self.features.open_play,
            Feature::Coaching => self.features.coaching,
            Feature::Rewards => self.features.rewards,
            Feature::Queue => self.features.queue,
        };
        if enabled {
            return Ok(());
        }
        let message = format!("feature {feature:?} is disabled at club {}", self.id);
        Err(Error::new(ErrorCode::FeatureDisabled, message).with_detail("feature", feature))
    }

    pub fn iter_active_courts(&self) -> impl Iterator<Item = &Court> {
        self.courts.iter().filter(|court| court.active)
    }

    pub fn get_court(&self, court_id: Uuid) -> Result<&Court> {
        let court = self.courts.iter().find(|court| court.id == court_id);
        court.ok_or_else(|| Error::not_found("court", court_id))
    }

    pub fn get_active_court(&self, court_id: Uuid) -> Result<&Court> {
        self.iter_active_courts().find(|court| court.id == court_id).ok_or_else(|| {
            let message = format!("court {court_id} is not an active court of club {}", self.id);
            Error::new(ErrorCode::CourtUnavailable, message)
        })
    }

    pub fn get_photo_url(&self) -> Option<String> {
        self.photo_file_name.as_ref().map(|file_name| format!("{PHOTO_URL_PREFIX}/{file_name}"))
    }

    /// Elapsed hours, so a clock change moves the deadline's local time.
    pub fn get_cancel_deadline(&self, start: Timestamp) -> Timestamp {
        start - SignedDuration::from_hours(self.cancel_hours.into())
    }

    pub fn get_last_bookable_date(&self, now: Timestamp) -> Date {
        self.timezone.to_date(now).saturating_add(Span::new().days(self.booking_window_days))
    }
}

/// The address as a calendar or a maps app needs it.
pub fn format_address(address: &str, city: &str) -> String {
    format!("{address}, {city}")
}
