//! Court bookings.

mod history;
mod hold;
mod model;
mod purchase;
mod rebooking;
mod receipts;
mod store;

pub use history::{Booking, BookingScope, get_booking, list_bookings};
pub use hold::{HoldRequest, create_hold, expire_pending_bookings};
pub use model::{BookingStatus, NewBooking, create_price_lines};
pub use purchase::{
    cancel_booking, confirm_booking, get_purchase, lock_booking, validate_checkout,
};
pub use store::insert_booking;
