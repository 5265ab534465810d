//! Clubs, their settings and their memberships.

mod changes;
mod courts;
mod create;
mod currency;
mod load;
mod lock;
mod memberships;
mod model;
mod overview;
mod search;
mod staff_access;
mod update;
mod validation;

pub use changes::{ClubChanges, FeatureChanges, RewardRuleChanges};
pub use courts::{add_court, reorder_courts, update_court};
pub use create::{NewClub, create_club, replace_opening_hours};
pub use currency::Currency;
pub use load::{get_club, get_club_by_court, list_clubs};
pub use lock::{ClubLock, lock_club};
pub use memberships::{
    Membership, MembershipRole, find_membership, get_member_id_by_email, join_club, leave_club,
    list_member_club_ids, list_sole_staff_club_ids, require_not_suspended, require_other_staff,
    require_staff,
};
pub use model::{
    Club, Court, Feature, Features, OpeningHours, PHOTO_URL_PREFIX, PriceRule, RewardRule,
    format_address,
};
pub use overview::{ClubActivity, MemberStatus, get_club_activity, list_member_statuses};
pub use search::{AreaQuery, ClubMatch, Coordinates, SearchArea, search_clubs};
pub use staff_access::{get_club_as_staff, lock_club_as_staff, lock_club_by_court_as_staff};
pub use update::{has_reservations, update_club};
pub use validation::{ADDRESS_LENGTH, COURT_COUNT_RANGE, validate_opening_hours};
