//! The Dinkline server. `api` handles HTTP and calls `domain`, which holds the rules and the SQL.

pub mod api;
mod blocking;
pub mod clock;
pub mod config;
pub mod database;
pub mod domain;
pub mod error;
pub mod events;
pub mod jobs;
pub mod mail;
pub mod pagination;
pub mod server;
pub mod state;
pub mod time;
pub mod validation;
