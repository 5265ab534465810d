//! Background jobs. Every instance runs all of them, so each is idempotent and safe to run twice
//! at once. No read depends on a job having run.

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::JobScheduler;

use crate::domain::{
    auth, bookings, checkout, coaching, notifications, payments, queue, rate_limits, sessions,
    slot_alerts,
};
use crate::error::Result;
use crate::state::AppState;

/// Cron syntax with a leading seconds field.
const SCHEDULE: &str = "*/5 * * * * *";

#[derive(Clone, Copy, Debug)]
enum Job {
    ResolveStartedPayments,
    ExpirePendingBookings,
    NotifyFreedSlotAlerts,
    DeleteStartedSlotAlerts,
    ExpireHeldSessionEntries,
    EndOverdueSessions,
    CloseDueCoachRequests,
    SendRefunds,
    SendNotificationEmails,
    DeleteExpiredCredentials,
    DeleteExpiredRateLimits,
    RemoveUnusedEventChannels,
}

/// A job that writes to an outbox comes before the job that sends from it.
const JOBS: &[Job] = &[
    Job::ResolveStartedPayments,
    Job::ExpirePendingBookings,
    Job::NotifyFreedSlotAlerts,
    Job::DeleteStartedSlotAlerts,
    Job::ExpireHeldSessionEntries,
    Job::EndOverdueSessions,
    Job::CloseDueCoachRequests,
    Job::SendRefunds,
    Job::SendNotificationEmails,
    Job::DeleteExpiredCredentials,
    Job::DeleteExpiredRateLimits,
    Job::RemoveUnusedEventChannels,
];

async fn run_job(job: Job, state: &AppState) -> Result<()> {
    let (pool, now) = (&state.pool, state.clock.now());
    let gateway = state.payment_gateway.as_ref();
    match job {
        Job::ResolveStartedPayments => {
            checkout::resolve_started_payments(pool, gateway, state.clock.as_ref()).await
        }
        Job::ExpirePendingBookings => bookings::expire_pending_bookings(pool, now).await,
        Job::ExpireHeldSessionEntries => sessions::expire_held_entries(pool, now).await,
        Job::EndOverdueSessions => queue::end_overdue_sessions(pool, now).await,
        Job::CloseDueCoachRequests => coaching::close_due_requests(pool, now).await,
        Job::NotifyFreedSlotAlerts => slot_alerts::notify_freed_alerts(pool, now).await,
        Job::DeleteStartedSlotAlerts => slot_alerts::delete_started_alerts(pool, now).await,
        Job::SendRefunds => payments::send_refunds(pool, gateway, state.clock.as_ref()).await,
        Job::SendNotificationEmails => {
            notifications::send_emails(pool, state.mailer.as_ref(), state.clock.as_ref()).await
        }
        Job::DeleteExpiredCredentials => auth::delete_expired_credentials(pool, now).await,
        Job::DeleteExpiredRateLimits => rate_limits::delete_expired_counters(pool, now).await,
        Job::RemoveUnusedEventChannels => {
            state.event_hub.remove_unused_channels();
            Ok(())
        }
    }
}

pub async fn run_all_jobs(state: &AppState) -> Result<()> {
    for job in JOBS {
        run_job(*job, state).await?;
    }
    Ok(())
}

/// Schedules each job separately, so a slow SMTP server or gateway delays only its own job.
pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for &job in JOBS {
        let state = state.clone();
        let run_lock = Arc::new(Mutex::new(()));
        let scheduled_job = tokio_cron_scheduler::Job::new_async(SCHEDULE, move |_, _| {
            let (job_state, run_lock) = (state.clone(), run_lock.clone());
            Box::pin(state.tasks.track_future(async move {
                let Ok(_guard) = run_lock.try_lock() else { return };
                if let Err(error) = run_job(job, &job_state).await {
                    tracing::warn!(?job, %error, "job failed");
                }
            }))
        })?;
        scheduler.add(scheduled_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
