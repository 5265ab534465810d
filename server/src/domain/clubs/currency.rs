use iso_currency::IntoEnumIterator;
use serde::{Serialize, Serializer};
use sqlx::error::BoxDynError;
use sqlx::postgres::{PgTypeInfo, PgValueRef};
use sqlx::{Decode, Postgres, Type};
use utoipa::ToSchema;

use crate::error::{Error, Result};

/// An ISO 4217 code. Every amount is an integer in this currency's minor unit.
#[derive(Clone, Copy, Debug, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, examples("USD"))]
pub struct Currency(iso_currency::Currency);

impl Currency {
    /// Ignores case and surrounding spaces. Rejects metals, funds and superseded codes.
    pub fn parse(code: &str) -> Result<Self> {
        iso_currency::Currency::from_code(&code.trim().to_uppercase())
            .filter(|currency| currency.exponent().is_some() && currency.flags().is_empty())
            .map(Self)
            .ok_or_else(|| Error::invalid_value("currency", "must be a current ISO 4217 code"))
    }

    /// Yields every currency that `parse` accepts, ordered by code.
    pub fn iter_current() -> impl Iterator<Item = Self> {
        iso_currency::Currency::iter().filter_map(|currency| Self::parse(currency.code()).ok())
    }

    pub fn name(&self) -> &str {
        self.0.name()
    }

    pub fn code(self) -> &'static str {
        self.0.code()
    }

    pub fn exponent(self) -> u32 {
        self.0.exponent().unwrap_or_default().into()
    }

    pub fn minor_units_per_unit(self) -> i64 {
        10_i64.pow(self.exponent())
    }

    /// Formats minor units as a plain decimal number: -1500 is "-15.00" in USD.
    pub fn format_decimal(self, amount: i64) -> String {
        let sign = if amount < 0 { "-" } else { "" };
        let (amount, divisor) = (amount.abs(), self.minor_units_per_unit());
        match self.exponent() as usize {
            0 => format!("{sign}{amount}"),
            width => format!("{sign}{}.{:0width$}", amount / divisor, amount % divisor),
        }
    }

    /// Formats minor units for a notification or an email: "$21.00".
    pub fn format_amount(self, amount: i64) -> String {
        format!("{}{}", self.0.symbol(), self.format_decimal(amount))
    }
}

impl Serialize for Currency {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.code())
    }
}

impl Type<Postgres> for Currency {
    fn type_info() -> PgTypeInfo {
        <&str as Type<Postgres>>::type_info()
    }
}

/// Accepts superseded codes, since a stored currency may be superseded later.
impl<'r> Decode<'r, Postgres> for Currency {
    fn decode(value: PgValueRef<'r>) -> Result<Self, BoxDynError> {
        Ok(Self(<&str as Decode<Postgres>>::decode(value)?.parse()?))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_ignores_case_and_spaces() {
        assert_eq!(Currency::parse(" eur ").unwrap().code(), "EUR");
    }

    #[test]
    fn parse_rejects_metals_placeholders_and_superseded_codes() {
        for code in ["XAU", "XXX", "HRK", "DOLLAR"] {
            assert!(Currency::parse(code).is_err(), "{code} was accepted");
        }
    }

    #[test]
    fn format_decimal_uses_the_currency_exponent() {
        let formatted =
            ["JPY", "USD", "KWD"].map(|code| Currency::parse(code).unwrap().format_decimal(-1505));
        assert_eq!(formatted, ["-1505", "-15.05", "-1.505"]);
    }
}
