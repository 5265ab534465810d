use serde::Deserialize;
use uuid::Uuid;

use super::rules::Player;

/// Shown for a deleted account.
pub(super) const FALLBACK_NAME: &str = "Former player";

/// A session entry that is joined, or that was cancelled and may have played.
#[derive(Clone, Debug, Deserialize)]
pub struct Party {
    pub id: Uuid,
    pub user_id: Uuid,
    pub display_name: Option<String>,
    pub party_size: u8,
    pub guest_names: Vec<String>,
    pub is_joined: bool,
}

impl Party {
    pub(super) fn get_name(&self) -> &str {
        self.display_name.as_deref().unwrap_or(FALLBACK_NAME)
    }

    pub fn to_players(&self) -> Vec<Player> {
        Player::create_party(self.id, self.user_id, self.party_size)
    }
}
