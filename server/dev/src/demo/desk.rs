use dinkline_server::domain::cancellations::{self, Cancellation};
use dinkline_server::domain::payments::{self, DeskAction};

use super::context::Demo;

/// Turns two of Riverside's due payments into a write-off and a refund that is owed to a player.
pub async fn load_desk_activity(demo: &Demo) -> anyhow::Result<()> {
    let (club, staff_id) = (&demo.clubs.riverside, demo.users.staff_id);
    let mut transaction = demo.pool.begin().await?;
    let payment_ids = sqlx::query_scalar!(
        "SELECT id FROM payments
         WHERE club_id = $1 AND settlement = 'due' AND target_type = 'booking' AND user_id <> $2
         ORDER BY created_at DESC LIMIT 2",
        club.id,
        demo.users.player_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let [written_off_id, refunded_id] = payment_ids[..] else { return Ok(()) };

    for (id, action) in [(written_off_id, DeskAction::WriteOff), (refunded_id, DeskAction::Collect)]
    {
        payments::settle_payments(&mut transaction, club.id, &[id], action, staff_id, demo.now)
            .await?;
    }
    let target = payments::get_payment(&mut transaction, refunded_id).await?.target();
    let cancellation = Cancellation { actor_id: staff_id, reason: Some("Net repair") };
    cancellations::cancel_purchase(&mut transaction, club, target, cancellation, demo.now).await?;
    Ok(transaction.commit().await?)
}
