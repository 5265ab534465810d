//! The staff's view of a club's courts, and the bookings that staff make at the desk.

mod booking_changes;
mod day_slots;
mod desk_bookings;
mod live_sessions;
mod reservations;

pub use booking_changes::{
    get_booking_club_id, list_following_booking_ids, move_booking, set_no_show,
};
pub use day_slots::{ScheduleSlot, get_day_period, list_day_slots};
pub use desk_bookings::{Customer, DeskBookingRequest, DeskBookingResult, create_desk_bookings};
pub use live_sessions::{LiveSession, list_live_sessions};
pub use reservations::{Reservation, ReservationKind, list_reservations};
