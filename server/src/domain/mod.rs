//! Business rules and SQL. Nothing here knows of HTTP.
//!
//! A module imports only modules declared above it.
//!
//! A transaction takes its locks in this order, skipping those that it does not need:
//! 1. the club (`clubs::lock_club`),
//! 2. the user (`users::lock_user`),
//! 3. the booking, the session or the coach request,
//! 4. the payment,
//! 5. the reward balance,
//! 6. the crew.

pub mod rate_limits;

pub mod users;

pub mod auth;

pub mod notifications;

pub mod clubs;

pub mod club_photos;

pub mod courts;

pub mod rewards;

pub mod payments;

pub mod members;

pub mod bookings;

pub mod slot_alerts;

pub mod sessions;

pub mod coaching;

pub mod crews;

pub mod queue;

// Workflows that span features.

pub mod account_overview;

pub mod checkout;

pub mod cancellations;

pub mod schedule;

pub mod court_closures;

pub mod account_deletion;

pub mod reports;
