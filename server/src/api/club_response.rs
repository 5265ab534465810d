//! A club as one caller sees it.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::extract::Caller;
use crate::domain::clubs::{
    self, Club, ClubActivity, ClubMatch, Coordinates, Court, Currency, Features, MemberStatus,
    MembershipRole, OpeningHours, PriceRule, RewardRule,
};
use crate::domain::courts::{self, OpeningStatus};
use crate::domain::rewards;
use crate::error::Result;
use crate::time::{ClubTime, LocalDate};

const SLOTS_PER_HOUR: i64 = 2;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClubSummary {
    id: Uuid,
    name: String,
    city: String,
    /// Null unless the request gave `lat` and `lng`.
    #[schema(required)]
    distance_meters: Option<i32>,
    /// A path on this server that needs no auth token.
    #[schema(required)]
    photo_url: Option<String>,
    /// Active courts.
    court_count: usize,
    currency: Currency,
    lowest_hourly_price: i64,
    features: Features,
    /// The caller's points. Null when rewards are off.
    #[schema(required)]
    reward_balance: Option<i64>,
    /// The caller's role. Null for a non-member.
    #[schema(required)]
    role: Option<MembershipRole>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Club)]
pub struct ClubResponse {
    #[serde(flatten)]
    summary: ClubSummary,
    #[serde(flatten)]
    activity: ClubActivity,
    #[serde(flatten)]
    opening_status: OpeningStatus,
    address: String,
    lat: f64,
    lng: f64,
    timezone: String,
    now: ClubTime,
    today: LocalDate,
    /// Active courts, in display order.
    courts: Vec<Court>,
    inactive_courts: Vec<Court>,
    /// A weekday that is absent is closed.
    opening_hours: Vec<OpeningHours>,
    slot_price: i64,
    price_rules: Vec<PriceRule>,
    cancel_hours: i32,
    booking_window_days: i32,
    max_active_bookings: i32,
    reward_rule: RewardRule,
    /// What `rewardBalance` is worth, in minor units.
    #[schema(required)]
    reward_value: Option<i64>,
    /// True when the club has suspended the caller.
    suspended: bool,
    /// True when the caller is staff and `timezone` and `currency` can still be changed.
    can_change_region: bool,
}

impl ClubSummary {
    fn new(club: &Club, status: MemberStatus, distance_meters: Option<i32>) -> Self {
        let rule_prices = club.price_rules.iter().map(|rule| rule.price);
        Self {
            id: club.id,
            name: club.name.clone(),
            city: club.city.clone(),
            distance_meters,
            photo_url: club.get_photo_url(),
            court_count: club.iter_active_courts().count(),
            currency: club.currency,
            lowest_hourly_price: rule_prices.fold(club.slot_price, i64::min) * SLOTS_PER_HOUR,
            features: club.features,
            reward_balance: club.features.rewards.then_some(status.reward_balance),
            role: status.role,
        }
    }
}

/// Returns the summaries in the order of `matches`.
pub async fn load_club_summaries(
    connection: &mut PgConnection,
    matches: &[ClubMatch],
    user_id: Uuid,
) -> Result<Vec<ClubSummary>> {
    let club_ids: Vec<Uuid> = matches.iter().map(|club_match| club_match.id).collect();
    let clubs = clubs::list_clubs(connection, &club_ids).await?;
    let statuses = clubs::list_member_statuses(connection, &club_ids, user_id).await?;
    let summaries = clubs.iter().zip(matches).map(|(club, club_match)| {
        let status = statuses.get(&club.id).copied().unwrap_or_default();
        ClubSummary::new(club, status, club_match.distance_meters)
    });
    Ok(summaries.collect())
}

pub async fn load_club_response(
    caller: &mut Caller,
    club_id: Uuid,
    origin: Option<Coordinates>,
) -> Result<ClubResponse> {
    let (connection, now) = (&mut *caller.connection, caller.now);
    let club = clubs::get_club(connection, club_id).await?;
    let statuses = clubs::list_member_statuses(connection, &[club_id], caller.user_id).await?;
    let status = statuses.get(&club_id).copied().unwrap_or_default();
    let position = Coordinates { lat: club.lat, lng: club.lng };
    let distance_meters = origin.map(|origin| origin.calculate_distance_meters(position));
    let summary = ClubSummary::new(&club, status, distance_meters);
    let (courts, inactive_courts) = club.courts.iter().cloned().partition(|court| court.active);
    Ok(ClubResponse {
        reward_value: summary
            .reward_balance
            .map(|points| rewards::calculate_discount(club.reward_rule, club.currency, points)),
        summary,
        activity: clubs::get_club_activity(connection, &club, now).await?,
        opening_status: courts::get_opening_status(&club, now)?,
        address: club.address,
        lat: club.lat,
        lng: club.lng,
        timezone: club.timezone.name().to_owned(),
        now: club.timezone.to_club_time(now),
        today: LocalDate(club.timezone.to_date(now)),
        courts,
        inactive_courts,
        opening_hours: club.opening_hours,
        slot_price: club.slot_price,
        price_rules: club.price_rules,
        cancel_hours: club.cancel_hours,
        booking_window_days: club.booking_window_days,
        max_active_bookings: club.max_active_bookings,
        reward_rule: club.reward_rule,
        suspended: status.suspended,
        can_change_region: status.role == Some(MembershipRole::Staff)
            && !clubs::has_reservations(connection, club_id).await?,
    })
}
