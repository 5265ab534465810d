use reqwest::Method;
use reqwest::header::HeaderMap;
use serde_json::Value;
use uuid::Uuid;

/// Sends requests to one server instance as one user.
#[derive(Clone)]
pub struct TestClient {
    /// Nil for an anonymous client.
    pub id: Uuid,
    pub email: String,
    pub token: Option<String>,
    pub base_url: String,
    pub http_client: reqwest::Client,
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// Null for an empty body, and a string for one that is not JSON.
    pub body: Value,
}

impl TestClient {
    pub fn create_anonymous(base_url: &str) -> Self {
        Self {
            id: Uuid::nil(),
            email: String::new(),
            token: None,
            base_url: base_url.to_owned(),
            http_client: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn create_request(&self, method: Method, path: &str) -> reqwest::RequestBuilder {
        let request = self.http_client.request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.create_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.create_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.create_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.create_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.create_request(Method::PATCH, path).json(&body)).await
    }
}

impl TestResponse {
    pub async fn receive(request: reqwest::RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = response.text().await.unwrap();
        let body = if text.is_empty() {
            Value::Null
        } else {
            serde_json::from_str(&text).unwrap_or(Value::String(text))
        };
        Self { status, headers, body }
    }

    /// Returns the body.
    #[track_caller]
    pub fn assert_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "response body: {}", self.body);
        self.body
    }

    /// Returns the body.
    #[track_caller]
    pub fn assert_error(self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.assert_status(expected_status);
        assert_eq!(body["code"], expected_code, "response body: {body}");
        body
    }

    #[track_caller]
    pub fn assert_invalid_field(self, expected_field: &str) {
        let body = self.assert_status(422);
        assert_eq!(body["field"], expected_field, "response body: {body}");
    }
}

/// Returns the JSON object `fields` with each field of `overrides` added or replaced.
#[track_caller]
pub fn merge_fields(mut fields: Value, overrides: Value) -> Value {
    fields.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    fields
}

#[track_caller]
pub fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}
