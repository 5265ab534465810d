//! Slots, their prices, and the allocations that reserve courts.

mod allocations;
mod availability;
mod occupancy;
mod offers;
mod opening_status;
mod pricing;
mod slots;

pub use allocations::{
    Allocation, AllocationOwner, NewAllocation, confirm_allocation, delete_allocations,
    delete_expired_allocations, insert_allocation, list_allocations, reserve_court,
};
pub use availability::{ClubAvailability, CourtSlot, get_availability, list_court_slots};
pub use occupancy::Occupancy;
pub use offers::{CourtOffer, list_alternatives, list_next_offers, list_offers_at};
pub use opening_status::{OpeningStatus, get_opening_status};
pub use slots::{
    MAX_SLOTS_PER_BOOKING, SLOT_DURATION, Slot, find_opening_date, get_grid_date,
    get_opening_period, list_slots, select_bookable_slots, select_slots, validate_duration,
    validate_minutes,
};
