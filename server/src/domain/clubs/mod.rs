//! Clubs, their settings and their members.

mod create;
mod currency;
mod load;
mod lock;
mod memberships;
mod model;

pub use create::{NewClub, create_club, replace_opening_hours};
pub use currency::Currency;
pub use load::{get_club, get_club_by_court, list_clubs};
pub use lock::{ClubLock, lock_club};
pub use memberships::{
    Membership, MembershipRole, find_membership, join_club, require_not_suspended, require_staff,
};
pub use model::{Club, Court, Feature, Features, OpeningHours, PriceRule, RewardRule};
