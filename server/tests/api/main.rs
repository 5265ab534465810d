//! Integration tests: HTTP requests against the production router and a real PostgreSQL database.

mod support;

mod bookings;
mod openapi;
mod requests;
