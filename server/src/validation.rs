//! Checks on request values. Each error names the field and the limit.

use std::fmt::Display;
use std::ops::RangeInclusive;

use serde::Serialize;

use crate::error::{Error, Result};

pub const NAME_LENGTH: RangeInclusive<usize> = 1..=80;
pub const NOTE_LENGTH: RangeInclusive<usize> = 0..=500;
pub const SKILL_RANGE: RangeInclusive<f64> = 2.0..=5.5;
/// In minor units. The upper bound keeps every sum and points product within `i64`.
pub const PRICE_RANGE: RangeInclusive<i64> = 0..=1_000_000_000;
/// The length of a weekly series of bookings or sessions.
pub const WEEK_COUNT_RANGE: RangeInclusive<i32> = 1..=26;

/// Rejects NaN too, since no range contains it.
pub fn validate_range<T>(field: &str, value: T, range: RangeInclusive<T>) -> Result<T>
where
    T: PartialOrd + Display + Serialize,
{
    if range.contains(&value) {
        return Ok(value);
    }
    let (min, max) = range.into_inner();
    Err(Error::invalid_value(field, format!("must be between {min} and {max}, got {value}"))
        .with_detail("min", min)
        .with_detail("max", max))
}

/// Returns one line of text, trimmed, with each run of whitespace reduced to a space.
pub fn validate_line(field: &str, value: &str, length: RangeInclusive<usize>) -> Result<String> {
    validate_text(field, &value.split_whitespace().collect::<Vec<_>>().join(" "), length)
}

/// Returns trimmed text that may have several lines. `length` counts characters.
pub fn validate_text(field: &str, value: &str, length: RangeInclusive<usize>) -> Result<String> {
    let text = value.trim_matches(is_invisible);
    if text.chars().any(|character| character.is_control() && !character.is_whitespace()) {
        return Err(Error::invalid_value(field, "must not contain control characters"));
    }
    let character_count = text.chars().count();
    if !length.contains(&character_count) {
        let (min, max) = length.into_inner();
        let requirement = format!("must have {min} to {max} characters, got {character_count}");
        return Err(Error::invalid_value(field, requirement)
            .with_detail("minLength", min)
            .with_detail("maxLength", max));
    }
    Ok(text.to_owned())
}

/// Whitespace, and the zero-width characters that pasted text often carries.
fn is_invisible(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '\u{200B}'..='\u{200F}' | '\u{2060}' | '\u{FEFF}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn validate_range_rejects_nan() {
        let error = validate_range("lat", f64::NAN, -90.0..=90.0).unwrap_err();
        assert_eq!(error.message, "lat must be between -90 and 90, got NaN");
    }

    #[test]
    fn validate_line_normalises_whitespace() {
        assert_eq!(validate_line("name", "  Net \n Gains ", NAME_LENGTH).unwrap(), "Net Gains");
    }

    #[test]
    fn validate_line_treats_zero_width_text_as_empty() {
        let error = validate_line("name", "\u{200B} \u{FEFF}", NAME_LENGTH).unwrap_err();
        assert_eq!(error.message, "name must have 1 to 80 characters, got 0");
    }

    #[test]
    fn validate_text_rejects_nul() {
        let error = validate_text("note", "a\0b", NOTE_LENGTH).unwrap_err();
        assert_eq!(error.field.as_deref(), Some("note"));
    }

    #[test]
    fn validate_text_counts_characters_not_bytes() {
        assert_eq!(validate_text("note", "ëëë", 0..=3).unwrap(), "ëëë");
    }
}
