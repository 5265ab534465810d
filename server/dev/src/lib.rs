//! Fakes, demo data and control routes for development and tests. No release contains them.

pub mod clock;
pub mod database;
pub mod demo;
pub mod fakes;
pub mod mailer;
pub mod payment_gateway;
pub mod routes;
pub mod server_process;
pub mod smtp_server;
