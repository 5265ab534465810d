use std::path::Path;

use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use crate::domain::clubs;
use crate::error::{Error, Result};

/// Replaces the club's photo with `jpeg`, or removes it. Each file gets a new name, so clients can
/// cache it forever.
///
/// The new file is written just before the commit and the previous one is removed after it, so a
/// refusal leaves no file and the club never refers to a missing one. Run it to completion: a
/// dropped future can leave an unreferenced file.
pub async fn replace_photo(
    connection: &mut PgConnection,
    directory: &Path,
    club_id: Uuid,
    staff_id: Uuid,
    jpeg: Option<&[u8]>,
) -> Result<()> {
    let file_name = jpeg.map(|_| format!("{}.jpg", Uuid::new_v4()));
    let mut transaction = connection.begin().await?;
    let club = clubs::lock_club_as_staff(&mut transaction, club_id, staff_id).await?;
    sqlx::query!("UPDATE clubs SET photo_file_name = $2 WHERE id = $1", club_id, file_name)
        .execute(&mut *transaction)
        .await?;
    if let Some((file_name, jpeg)) = file_name.zip(jpeg) {
        write_file(directory, &file_name, jpeg).await?;
    }
    transaction.commit().await?;
    if let Some(previous_name) = club.photo_file_name {
        remove_file(directory, &previous_name).await;
    }
    Ok(())
}

/// Leaves no partial file, such as when the disk is full.
async fn write_file(directory: &Path, file_name: &str, content: &[u8]) -> Result<()> {
    tokio::fs::create_dir_all(directory).await.map_err(Error::internal)?;
    let result = tokio::fs::write(directory.join(file_name), content).await;
    if result.is_err() {
        remove_file(directory, file_name).await;
    }
    result.map_err(Error::internal)
}

async fn remove_file(directory: &Path, file_name: &str) {
    if let Err(error) = tokio::fs::remove_file(directory.join(file_name)).await {
        tracing::warn!(%error, file_name, "cannot remove the club photo");
    }
}
