//! Test support. Each feature adds its builders to `TestApp` in a file of its own.
#![allow(dead_code, unused_imports)]

mod accounts;
mod app;
mod bookings;
mod client;
mod club_requests;
mod clubs;
mod coaching;
mod crews;
mod database;
mod database_owner;
mod database_proxy;
mod events;
mod invariants;
mod lists;
mod operations;
mod populated_club;
mod queue;
mod races;
mod release_server;
mod schedule;
mod sessions;
mod smtp;
mod valid_requests;
mod waiting;

pub use accounts::RESEND_INTERVAL;
pub use app::{START_TIME, TestApp, parse_time};
pub use bookings::{BOOKING_START, pluck_field};
pub use client::{TestClient, TestResponse, get_id};
pub use clubs::{TestClub, create_daily_hours};
pub use coaching::TestCoach;
pub use crews::TestCrew;
pub use database::TestDatabase;
pub use database_owner::OWNER_ROLE;
pub use database_proxy::DatabaseProxy;
pub use lists::pluck_items;
pub use operations::{Operation, list_operations, load_document};
pub use populated_club::PopulatedClub;
pub use queue::{TestQueue, list_queue_entries, list_queue_names};
pub use release_server::{RELEASE_BINARY, ReleaseServer};
pub use sessions::create_session_body;
pub use waiting::wait_until;
