use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::domain::clubs::{self, Club};
use crate::domain::courts;
use crate::domain::notifications::{
    NewNotification, NotificationKind, Subject, create_notifications,
};
use crate::error::Result;
use crate::time::Period;

const BATCH_SIZE: i64 = 500;

struct FreedAlert {
    user_id: Uuid,
    club_id: Uuid,
    court_label: String,
    period: Period,
}

/// Notifies and emails each player whose watched time is free, once.
pub async fn notify_freed_alerts(pool: &PgPool, now: Timestamp) -> Result<()> {
    let mut transaction = pool.begin().await?;
    let alerts = claim_freed_alerts(&mut transaction, now).await?;
    let club_ids: Vec<Uuid> = alerts.iter().map(|alert| alert.club_id).collect();
    let mut notifications = Vec::new();
    for club in clubs::list_clubs(&mut transaction, &club_ids).await? {
        for alert in alerts.iter().filter(|alert| alert.club_id == club.id) {
            notifications.extend(create_notification(&club, alert)?);
        }
    }
    create_notifications(&mut transaction, &notifications, now).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_started_alerts(pool: &PgPool, now: Timestamp) -> Result<()> {
    sqlx::query!(
        "DELETE FROM slot_alerts WHERE id = ANY(ARRAY(
             SELECT id FROM slot_alerts WHERE start_at <= $1 FOR UPDATE SKIP LOCKED
         ))",
        now.to_sqlx(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes and returns the alerts that have a free court.
async fn claim_freed_alerts(
    connection: &mut PgConnection,
    now: Timestamp,
) -> Result<Vec<FreedAlert>> {
    Ok(sqlx::query!(
        r#"WITH freed AS (
               SELECT alert.id, free_court.label
               FROM slot_alerts AS alert
               CROSS JOIN LATERAL (
                   SELECT label FROM courts JOIN clubs ON clubs.id = club_id
                   WHERE club_id = alert.club_id AND active AND booking_enabled
                     AND courts.id = coalesce(alert.court_id, courts.id)
                     AND NOT EXISTS (
                         SELECT FROM court_allocations
                         WHERE court_id = courts.id
                           AND period && tstzrange(alert.start_at, alert.end_at)
                           AND (expires_at IS NULL OR expires_at > $1)
                     )
                   ORDER BY sort_index LIMIT 1
               ) AS free_court
               WHERE alert.start_at > $1
               LIMIT $2 FOR UPDATE OF alert SKIP LOCKED
           )
           DELETE FROM slot_alerts USING freed WHERE slot_alerts.id = freed.id
           RETURNING user_id, club_id, label, start_at, end_at"#,
        now.to_sqlx(),
        BATCH_SIZE,
    )
    .map(|row| FreedAlert {
        user_id: row.user_id,
        club_id: row.club_id,
        court_label: row.label,
        period: Period::new(row.start_at, row.end_at),
    })
    .fetch_all(connection)
    .await?)
}

/// Returns `None` if the time is free only because the opening hours now exclude it.
fn create_notification(club: &Club, alert: &FreedAlert) -> Result<Option<NewNotification>> {
    let start = club.timezone.format_datetime(alert.period.start);
    Ok(courts::find_opening_date(club, alert.period)?.map(|date| NewNotification {
        user_id: alert.user_id,
        kind: NotificationKind::SlotAlert,
        title: "A court just opened up".to_owned(),
        body: format!("{} at {} is free on {start}. Book it soon.", alert.court_label, club.name),
        subject: Subject::Availability { id: club.id, date },
        send_email: true,
    }))
}
