//! A club's members as its staff see and manage them.

mod directory;
mod history;
mod management;

pub use directory::{
    Member, MemberCounts, MemberFilter, count_members, get_member, search_members,
};
pub use history::{MemberPurchase, MemberStatistics, get_member_statistics, list_member_purchases};
pub use management::{PointAdjustment, adjust_points, set_role, set_suspended};
