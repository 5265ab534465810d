use std::time::Duration;

use reqwest::Method;
use serde_json::Value;

use super::TestClient;

const READ_TIMEOUT: Duration = Duration::from_secs(5);

/// Reads `GET /events`. Every read fails the test after 5 s without data.
pub struct TestEventStream {
    response: reqwest::Response,
    buffer: Vec<u8>,
}

impl TestClient {
    /// Returns once the server has subscribed, so no later event is missed.
    pub async fn open_event_stream(&self) -> TestEventStream {
        let response = self.create_request(Method::GET, "/events").send().await.unwrap();
        assert_eq!(response.status(), 200);
        let mut stream = TestEventStream { response, buffer: Vec::new() };
        assert_eq!(stream.read_message().await.as_deref(), Some(": open"));
        stream
    }
}

impl TestEventStream {
    /// Returns the data of the next event called `name`, skipping all others.
    pub async fn read_event(&mut self, name: &str) -> Value {
        let prefix = format!("event: {name}\ndata: ");
        loop {
            let message = self.read_message().await.expect("the event stream ended");
            if let Some(data) = message.strip_prefix(&prefix) {
                return serde_json::from_str(data).unwrap();
            }
        }
    }

    /// Returns the messages that arrived before the server ended the stream.
    pub async fn read_to_end(mut self) -> Vec<String> {
        let mut messages = Vec::new();
        while let Some(message) = self.read_message().await {
            messages.push(message);
        }
        messages
    }

    async fn read_message(&mut self) -> Option<String> {
        loop {
            if let Some(index) = self.buffer.windows(2).position(|bytes| bytes == b"\n\n") {
                let message = self.buffer.drain(..index + 2).take(index).collect();
                return Some(String::from_utf8(message).unwrap());
            }
            let chunk = tokio::time::timeout(READ_TIMEOUT, self.response.chunk()).await;
            self.buffer.extend(chunk.expect("the event stream timed out").unwrap()?);
        }
    }
}
