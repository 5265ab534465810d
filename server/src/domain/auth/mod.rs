//! Sign-in codes and auth tokens.

mod tokens;

pub use tokens::{TokenDigest, authenticate_token, create_token};
