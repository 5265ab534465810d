//! Money that staff collect and return in person.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DeskAction, Settlement, TargetType, get_payment, settle_payment};
use crate::domain::clubs::{self, Club, ClubLock};
use crate::error::{Error, Result};
use crate::pagination::{OffsetPage, Page};
use crate::time::ClubTime;

/// A settlement that waits for staff: `due` from the player, or `owed` back to the player.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum OpenSettlement {
    Due,
    Owed,
}

impl From<OpenSettlement> for Settlement {
    fn from(settlement: OpenSettlement) -> Self {
        match settlement {
            OpenSettlement::Due => Self::Due,
            OpenSettlement::Owed => Self::Owed,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeskTotals {
    pub due_amount: i64,
    pub owed_amount: i64,
}

/// One player's open payments. Callers with no account are grouped by name.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeskBalance {
    /// Null for a caller with no account.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    #[schema(required)]
    pub player_name: Option<String>,
    pub total: i64,
    /// Earliest start first.
    pub payments: Vec<DeskPayment>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeskPayment {
    pub id: Uuid,
    pub target_type: TargetType,
    pub title: String,
    pub start: ClubTime,
    pub amount: i64,
}

pub async fn get_desk_totals(connection: &mut PgConnection, club_id: Uuid) -> Result<DeskTotals> {
    Ok(sqlx::query_as!(
        DeskTotals,
        r#"SELECT coalesce(sum(amount) FILTER (WHERE settlement = 'due'), 0)::bigint AS "due_amount!",
               coalesce(sum(amount) FILTER (WHERE settlement = 'owed'), 0)::bigint AS "owed_amount!"
           FROM payments WHERE club_id = $1 AND settlement IN ('due', 'owed')"#,
        club_id,
    )
    .fetch_one(connection)
    .await?)
}

/// Orders players by their earliest start. `search` matches any part of a name.
pub async fn list_desk_balances(
    connection: &mut PgConnection,
    club: &Club,
    settlement: OpenSettlement,
    search: &str,
    page: OffsetPage,
) -> Result<Page<DeskBalance>> {
    // The literal IN list lets the generic plan use the partial index.
    let rows = sqlx::query!(
        r#"WITH open AS (
               SELECT id, user_id, player_name, target_type, title, start_at, amount,
                   coalesce(user_id::text, to_search_key(player_name)) AS player_key
               FROM payment_details
               WHERE club_id = $1 AND settlement IN ('due', 'owed') AND settlement = $2
                 AND ($3 = '' OR strpos(to_search_key(coalesce(player_name, '')), to_search_key($3)) > 0)
           ), players AS (
               SELECT player_key, min(start_at) AS first_start_at FROM open
               GROUP BY 1 ORDER BY 2, 1 OFFSET $4 LIMIT $5
           )
           SELECT player_key AS "player_key!", user_id, player_name, id AS "id!", title AS "title!",
               target_type AS "target_type!: TargetType", start_at AS "start_at!", amount AS "amount!"
           FROM open JOIN players USING (player_key)
           ORDER BY first_start_at, player_key, start_at, id"#,
        club.id,
        Settlement::from(settlement) as Settlement,
        search,
        page.offset,
        page.fetch_count,
    )
    .fetch_all(connection)
    .await?;
    let balances = rows.chunk_by(|left, right| left.player_key == right.player_key).map(|rows| {
        let payments = rows.iter().map(|row| DeskPayment {
            id: row.id,
            target_type: row.target_type,
            title: row.title.clone(),
            start: club.timezone.to_club_time(row.start_at),
            amount: row.amount,
        });
        DeskBalance {
            user_id: rows[0].user_id,
            player_name: rows[0].player_name.clone(),
            total: rows.iter().map(|row| row.amount).sum(),
            payments: payments.collect(),
        }
    });
    Ok(page.create_page(balances.collect()))
}

/// Applies `action` to every payment. On an error the caller must roll back.
pub async fn settle_payments(
    connection: &mut PgConnection,
    club_id: Uuid,
    payment_ids: &[Uuid],
    action: DeskAction,
    staff_id: Uuid,
    now: Timestamp,
) -> Result<()> {
    clubs::lock_club(connection, club_id, ClubLock::Shared).await?;
    // Every payment is locked before any balance, and both in one order, to avoid deadlocks.
    let locked_ids = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE id = ANY($1) AND club_id = $2
         ORDER BY user_id, id FOR NO KEY UPDATE",
        payment_ids,
        club_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    if let Some(missing_id) = payment_ids.iter().find(|id| !locked_ids.contains(id)) {
        return Err(Error::not_found("payment", missing_id));
    }
    for payment_id in locked_ids {
        let mut payment = get_payment(connection, payment_id).await?;
        settle_payment(connection, &mut payment, action, Some(staff_id), now).await?;
    }
    Ok(())
}
