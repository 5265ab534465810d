use std::path::Path;

use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use crate::domain::clubs;
use crate::error::{Error, Result};

/// Replaces the club's photo. Each file gets a new name, so clients can cache it forever.
pub async fn save_photo(
    connection: &mut PgConnection,
    directory: &Path,
    club_id: Uuid,
    staff_id: Uuid,
    jpeg: &[u8],
) -> Result<()> {
    let file_name = format!("{}.jpg", Uuid::new_v4());
    tokio::fs::create_dir_all(directory).await.map_err(Error::internal)?;
    tokio::fs::write(directory.join(&file_name), jpeg).await.map_err(Error::internal)?;
    replace_file_name(connection, directory, club_id, staff_id, Some(&file_name)).await
}

pub async fn delete_photo(
    connection: &mut PgConnection,
    directory: &Path,
    club_id: Uuid,
    staff_id: Uuid,
) -> Result<()> {
    replace_file_name(connection, directory, club_id, staff_id, None).await
}

/// Removes the previous file after the commit, so the club never refers to a missing file.
async fn replace_file_name(
    connection: &mut PgConnection,
    directory: &Path,
    club_id: Uuid,
    staff_id: Uuid,
    file_name: Option<&str>,
) -> Result<()> {
    let mut transaction = connection.begin().await?;
    clubs::lock_club_as_staff(&mut transaction, club_id, staff_id).await?;
    let previous_name = clubs::get_club(&mut transaction, club_id).await?.photo_file_name;
    sqlx::query!("UPDATE clubs SET photo_file_name = $2 WHERE id = $1", club_id, file_name)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    if let Some(previous_name) = previous_name
        && let Err(error) = tokio::fs::remove_file(directory.join(&previous_name)).await
    {
        tracing::warn!(%error, previous_name, "cannot remove the previous club photo");
    }
    Ok(())
}
