use lettre::Address;

use crate::error::{Error, Result};
use crate::validation::validate_text;

/// The longest address that SMTP can carry.
const MAX_EMAIL_LENGTH: usize = 254;

/// Returns the address as it is stored: trimmed and in lower case.
pub fn validate_email(value: &str) -> Result<String> {
    let email = validate_text("email", value, 1..=MAX_EMAIL_LENGTH)?.to_lowercase();
    match email.parse::<Address>() {
        Ok(address) if address.domain().contains('.') => Ok(email),
        _ => Err(Error::invalid_value("email", "must be an address such as name@example.com")),
    }
}
