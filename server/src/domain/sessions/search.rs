//! Lists of sessions that are scheduled or live, in order of start.
//!
//! The SQL status conditions mirror `Session::is_open`.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Session;
use super::store::list_sessions;
use crate::domain::clubs::Club;
use crate::error::Result;
use crate::pagination::{KeysetPage, Page};
use crate::time::{MAX_RESERVATION_DURATION, Period};

#[derive(Clone, Copy, Debug, Default)]
pub struct SessionFilter {
    /// The club-local date of the start.
    pub date: Option<Date>,
    /// A rating that the session's range must include.
    pub skill: Option<f64>,
}

pub async fn search_sessions(
    connection: &mut PgConnection,
    clubs: &[Club],
    filter: SessionFilter,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Page<Session>> {
    let (mut club_ids, mut starts, mut ends) = (Vec::new(), Vec::new(), Vec::new());
    for club in clubs {
        let period = match filter.date {
            Some(date) => club.timezone.to_day_period(date)?,
            None => Period::new(Timestamp::UNIX_EPOCH, Timestamp::MAX),
        };
        club_ids.push(club.id);
        starts.push(period.start.max(now - MAX_RESERVATION_DURATION).to_sqlx());
        ends.push(period.end.to_sqlx());
    }
    let session_ids = sqlx::query_scalar!(
        r#"SELECT found.id AS "id!"
           FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) AS club (id, from_at, to_at),
           LATERAL (
               SELECT id, start_at FROM sessions
               WHERE club_id = club.id AND start_at < to_at
                 AND start_at >= greatest(from_at, $5)
                 AND (start_at, id) > ($5, $6)
                 AND ((status = 'scheduled' AND end_at > $4)
                      OR (status = 'live' AND end_at > $4 - interval '1 hour'))
                 AND ($7::float8 IS NULL OR $7 BETWEEN skill_min AND skill_max)
               ORDER BY start_at, id LIMIT $8
           ) AS found
           ORDER BY found.start_at, found.id LIMIT $8"#,
        &club_ids,
        &starts as _,
        &ends as _,
        now.to_sqlx(),
        page.time.to_sqlx(),
        page.id,
        filter.skill,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_page(connection, &session_ids, page).await
}

/// Returns the sessions in which the user has joined, holds spots or is on the waitlist.
pub async fn list_entered_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    page: KeysetPage,
    now: Timestamp,
) -> Result<Page<Session>> {
    let session_ids = sqlx::query_scalar!(
        "SELECT sessions.id FROM session_entries AS entry JOIN sessions ON sessions.id = session_id
         WHERE user_id = $1 AND entry.status <> 'cancelled' AND (expires_at IS NULL OR expires_at > $2)
           AND ((sessions.status = 'scheduled' AND end_at > $2)
                OR (sessions.status = 'live' AND end_at > $2 - interval '1 hour'))
           AND (start_at, sessions.id) > ($3, $4)
         ORDER BY start_at, sessions.id LIMIT $5",
        user_id,
        now.to_sqlx(),
        page.time.to_sqlx(),
        page.id,
        page.fetch_count,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_page(connection, &session_ids, page).await
}

async fn load_page(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    page: KeysetPage,
) -> Result<Page<Session>> {
    let sessions = list_sessions(connection, session_ids).await?;
    Ok(page.create_page(sessions, |session| (session.period.start, session.id)))
}
