use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::clubs::{self, Feature};
use crate::domain::{courts, users};
use crate::error::{Error, ErrorCode, Result};
use crate::time::{ClubTime, ClubTimeZone, Period};

const MAX_ALERTS_PER_USER: usize = 20;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotAlert {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    /// Null when the alert covers every court of the club.
    #[schema(required)]
    pub court_id: Option<Uuid>,
    #[schema(required)]
    pub court_label: Option<String>,
    pub start: ClubTime,
    pub end: ClubTime,
}

#[derive(Clone, Copy, Debug)]
pub struct NewSlotAlert {
    pub user_id: Uuid,
    pub club_id: Uuid,
    pub court_id: Option<Uuid>,
    pub period: Period,
}

impl NewSlotAlert {
    fn matches_alert(&self, alert: &SlotAlert) -> bool {
        let period = Period::new(alert.start.timestamp(), alert.end.timestamp());
        (self.club_id, self.court_id, self.period) == (alert.club_id, alert.court_id, period)
    }
}

/// A repeated request returns the existing alert. `connection` must be in a transaction.
pub async fn create_alert(
    connection: &mut PgConnection,
    alert: NewSlotAlert,
    now: Timestamp,
) -> Result<SlotAlert> {
    let club = clubs::get_club(connection, alert.club_id).await?;
    club.require_feature(Feature::Booking)?;
    let court = alert.court_id.map(|id| club.get_active_court(id)).transpose()?;
    courts::select_bookable_slots(&club, alert.period, now)?;
    clubs::require_not_suspended(connection, club.id, alert.user_id).await?;

    users::lock_user(connection, alert.user_id).await?;
    let existing_alerts = list_alerts(connection, alert.user_id, now).await?;
    let alert_count = existing_alerts.len();
    if let Some(existing) = existing_alerts.into_iter().find(|item| alert.matches_alert(item)) {
        return Ok(existing);
    }
    if alert_count >= MAX_ALERTS_PER_USER {
        let message = format!("user has {alert_count} alerts; the limit is {MAX_ALERTS_PER_USER}");
        return Err(Error::new(ErrorCode::SlotAlertLimitReached, message)
            .with_detail("max", MAX_ALERTS_PER_USER));
    }
    Ok(SlotAlert {
        id: insert_alert(connection, alert).await?,
        club_id: club.id,
        club_name: club.name.clone(),
        court_id: alert.court_id,
        court_label: court.map(|court| court.label.clone()),
        start: club.timezone.to_club_time(alert.period.start),
        end: club.timezone.to_club_time(alert.period.end),
    })
}

async fn insert_alert(connection: &mut PgConnection, alert: NewSlotAlert) -> Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO slot_alerts (id, user_id, club_id, court_id, start_at, end_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        id,
        alert.user_id,
        alert.club_id,
        alert.court_id,
        alert.period.start.to_sqlx(),
        alert.period.end.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(id)
}

/// Returns the alerts whose time has not started, earliest first.
pub async fn list_alerts(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> Result<Vec<SlotAlert>> {
    Ok(sqlx::query!(
        r#"SELECT slot_alerts.id, club_id, name, court_id, start_at, end_at,
               timezone AS "timezone: ClubTimeZone",
               (SELECT label FROM courts WHERE id = court_id) AS court_label
           FROM slot_alerts JOIN clubs ON clubs.id = club_id
           WHERE user_id = $1 AND start_at > $2 ORDER BY start_at, slot_alerts.id"#,
        user_id,
        now.to_sqlx(),
    )
    .map(|row| SlotAlert {
        id: row.id,
        club_id: row.club_id,
        club_name: row.name,
        court_id: row.court_id,
        court_label: row.court_label,
        start: row.timezone.to_club_time(row.start_at),
        end: row.timezone.to_club_time(row.end_at),
    })
    .fetch_all(connection)
    .await?)
}

/// Succeeds without a change if the alert has already fired or belongs to another user.
pub async fn delete_alert(
    connection: &mut PgConnection,
    user_id: Uuid,
    alert_id: Uuid,
) -> Result<()> {
    sqlx::query!("DELETE FROM slot_alerts WHERE id = $1 AND user_id = $2", alert_id, user_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_user_alerts(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM slot_alerts WHERE user_id = $1", user_id).execute(connection).await?;
    Ok(())
}
