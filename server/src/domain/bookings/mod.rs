//! Court bookings.

mod hold;
mod model;
mod purchase;
mod store;

pub use hold::{HoldRequest, create_hold, expire_pending_bookings};
pub use model::{BookingStatus, NewBooking, create_price_lines};
pub use purchase::{
    cancel_booking, confirm_booking, get_purchase, lock_booking, validate_checkout,
};
pub use store::insert_booking;
