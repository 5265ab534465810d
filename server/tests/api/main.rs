//! Integration tests: HTTP requests against the production router and a real PostgreSQL database.

mod support;

mod account_deletion;
mod account_erasure;
mod authorisation;
mod bookings;
mod club_creation;
mod club_detail;
mod club_photos;
mod club_search;
mod club_settings;
mod coaching;
mod courts;
mod crew_results;
mod crews;
mod events;
mod faults;
mod members;
mod notifications;
mod openapi;
mod payments;
mod profile;
mod query_counts;
mod queue;
mod release;
mod requests;
mod schedule;
mod sessions;
mod sign_in;
mod sign_in_limits;
mod smtp;
mod upcoming;
