//! Failures of the process, the database, the SMTP server and the gateway, and invalid input.

mod concurrent_jobs;
mod crash;
mod database_outage;
mod gateway;
mod invalid_input;
mod shutdown;
mod smtp_outage;
