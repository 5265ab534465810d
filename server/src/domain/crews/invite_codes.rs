use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::Result;

/// Omits characters that are easily confused: 0 O, 1 I L, 5 S, 8 B, Z and V.
const ALPHABET: &[u8] = b"ACDEFGHJKMNPQRTUWXY234679";
const CODE_LENGTH: usize = 6;

/// The unique index still rejects the code if a concurrent request generates the same one.
pub async fn generate_unused_code(connection: &mut PgConnection) -> Result<String> {
    loop {
        let code = generate_code();
        let existing = sqlx::query!("SELECT id FROM crews WHERE invite_code = $1", code);
        if existing.fetch_optional(&mut *connection).await?.is_none() {
            return Ok(code);
        }
    }
}

pub async fn replace_code(connection: &mut PgConnection, crew_id: Uuid) -> Result<()> {
    let code = generate_unused_code(connection).await?;
    sqlx::query!("UPDATE crews SET invite_code = $2 WHERE id = $1", crew_id, code)
        .execute(connection)
        .await?;
    Ok(())
}

fn generate_code() -> String {
    (0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(..ALPHABET.len())])).collect()
}

/// Ignores case and separators.
pub fn normalize_code(input_code: &str) -> String {
    input_code
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect::<String>()
        .to_uppercase()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_code_ignores_case_and_spaces() {
        assert_eq!(normalize_code(" k7m 2qx "), "K7M2QX");
    }

    #[test]
    fn generated_codes_have_no_look_alike_characters() {
        let codes: String = (0..500).map(|_| generate_code()).collect();
        assert_eq!(codes.find(['0', 'O', '1', 'I', 'L']), None);
    }
}
