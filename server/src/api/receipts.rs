use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::{Caller, Json, Path, Query};
use crate::domain::payments::{self, Receipt};
use crate::error::Result;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_my_receipts)).routes(routes!(get_receipt))
}

/// List the caller's receipts, newest first
#[utoipa::path(get, path = "/me/receipts", tag = "receipts", params(PageQuery), responses((status = 200, body = Page<Receipt>)))]
async fn list_my_receipts(
    mut caller: Caller,
    Query(query): Query<PageQuery>,
) -> Result<Json<Page<Receipt>>> {
    let page = query.to_descending_page()?;
    payments::list_receipts(&mut caller.connection, caller.user_id, page).await.map(Json)
}

/// Get one of the caller's receipts
#[utoipa::path(get, path = "/receipts/{id}", tag = "receipts", params(("id" = Uuid, Path)), responses((status = 200, body = Receipt)))]
async fn get_receipt(mut caller: Caller, Path(id): Path<Uuid>) -> Result<Json<Receipt>> {
    payments::get_receipt(&mut caller.connection, caller.user_id, id).await.map(Json)
}
