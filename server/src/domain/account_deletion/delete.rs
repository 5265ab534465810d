use std::collections::BTreeSet;

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::activity::{DeletionItem, DeletionOutcome, list_items};
use super::blockers::{list_blockers, require_no_blockers};
use super::erase::erase_personal_data;
use crate::domain::clubs::{self, ClubLock};
use crate::domain::payments::{Target, TargetType};
use crate::domain::{auth, cancellations, crews, sessions, slot_alerts, users};
use crate::error::{Error, ErrorCode, Result};

/// `connection` must be in a transaction.
pub async fn delete_account(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let club_ids = lock_account(connection, user_id, now).await?;
    let items = list_items(connection, user_id, now).await?;
    require_no_blockers(&list_blockers(connection, user_id, &items).await?)?;

    for item in &items {
        close_item(connection, item, user_id, now).await?;
    }
    for club_id in club_ids {
        clubs::leave_club(connection, club_id, user_id, now).await?;
    }
    crews::leave_all_crews(connection, user_id, now).await?;
    slot_alerts::delete_user_alerts(connection, user_id).await?;
    erase_personal_data(connection, user_id, now).await?;
    auth::revoke_all_tokens(connection, user_id).await
}

/// Locks the user's clubs in ID order, then the user, and returns the clubs' IDs.
async fn lock_account(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<BTreeSet<Uuid>> {
    let club_ids = list_club_ids(connection, user_id, now).await?;
    for &club_id in &club_ids {
        clubs::lock_club(connection, club_id, ClubLock::Exclusive).await?;
    }
    users::lock_user(connection, user_id).await?;
    if !list_club_ids(connection, user_id, now).await?.is_subset(&club_ids) {
        let message = format!("user {user_id} became active at another club during the deletion");
        return Err(Error::new(ErrorCode::InvalidState, message));
    }
    Ok(club_ids)
}

async fn list_club_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<BTreeSet<Uuid>> {
    let member_club_ids = clubs::list_member_club_ids(connection, user_id).await?;
    let items = list_items(connection, user_id, now).await?;
    Ok(items.iter().map(|item| item.club_id).chain(member_club_ids).collect())
}

async fn close_item(
    connection: &mut PgConnection,
    item: &DeletionItem,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let target = Target::new(item.target_type, item.target_id);
    match item.outcome {
        DeletionOutcome::Cancelled => {
            cancellations::cancel_own_purchase(connection, target, user_id, now).await
        }
        DeletionOutcome::CancelledAsCoach => {
            cancellations::cancel_coach_request(connection, target.id, user_id, now).await
        }
        DeletionOutcome::NotRefunded if target.target_type == TargetType::Session => {
            release_entry_if_open(connection, target.id, user_id, now).await
        }
        DeletionOutcome::NotRefunded => Ok(()),
    }
}

/// Frees the spots for the waitlist and takes the party out of the queue.
async fn release_entry_if_open(
    connection: &mut PgConnection,
    entry_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    let session_id = sessions::get_entry(connection, entry_id).await?.session_id;
    if sessions::lock_session(connection, session_id).await?.is_open(now) {
        cancellations::release_session_entry(connection, entry_id, user_id, now).await?;
    }
    Ok(())
}
