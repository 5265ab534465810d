use serde_json::Value;

use super::TestClient;

/// Returns the value of `field` in each element of the JSON array `items`.
#[track_caller]
pub fn pluck_field(items: &Value, field: &str) -> Vec<Value> {
    items.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

/// Returns the value of `field` in each item of `page`.
#[track_caller]
pub fn pluck_items(page: &Value, field: &str) -> Vec<Value> {
    pluck_field(&page["items"], field)
}

impl TestClient {
    /// Returns the JSON array of the items in the page at `path`.
    pub async fn list_items(&self, path: &str) -> Value {
        self.get(path).await.assert_status(200)["items"].take()
    }

    /// Returns the value of `field` in each item of the page at `path`.
    pub async fn list_field(&self, path: &str, field: &str) -> Vec<Value> {
        pluck_field(&self.list_items(path).await, field)
    }

    /// Newest first.
    pub async fn list_notification_titles(&self) -> Vec<Value> {
        self.list_field("/me/notifications", "title").await
    }
}
