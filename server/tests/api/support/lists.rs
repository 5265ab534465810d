use serde_json::Value;

use super::TestClient;

/// Returns one field of each of a page's items.
#[track_caller]
pub fn pluck_items(page: &Value, field: &str) -> Vec<Value> {
    page["items"].as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

impl TestClient {
    /// Newest first.
    pub async fn list_notification_titles(&self) -> Vec<Value> {
        pluck_items(&self.get("/me/notifications").await.assert_status(200), "title")
    }
}
