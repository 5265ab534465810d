//! Deployment: the release binary, its logs, backups and upgrades.

mod backup;
mod logs;
mod start_up;
mod upgrade;

use dinkline_dev::database::recreate_database;

use crate::support::TestApp;

/// Stops the instance first, because a connection that it reopens would prevent the drop.
async fn stop_and_erase_database(app: &TestApp) {
    app.state.shutdown.cancel();
    app.state.pool.close().await;
    recreate_database(&app.database.url).await.unwrap();
}
