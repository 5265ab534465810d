use std::io::Cursor;

use image::{ImageFormat, RgbImage};
use reqwest::{Body, Method};

use super::{TestClient, TestClub, TestResponse};

pub fn create_png() -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(16, 9).write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

impl TestClub {
    pub async fn put_photo(&self, body: impl Into<Body>) -> TestResponse {
        let request = self.staff.create_request(Method::PUT, &format!("/clubs/{}/photo", self.id));
        TestResponse::receive(request.body(body)).await
    }

    /// Returns the photo's URL.
    pub async fn upload_photo(&self, file: Vec<u8>) -> String {
        self.put_photo(file).await.assert_status(200)["photoUrl"].as_str().unwrap().to_owned()
    }
}

impl TestClient {
    pub async fn download_file(&self, path: &str) -> Vec<u8> {
        let response = self.create_request(Method::GET, path).send().await.unwrap();
        response.error_for_status().unwrap().bytes().await.unwrap().into()
    }
}
