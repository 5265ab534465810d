use std::convert::Infallible;

use futures_util::{StreamExt, stream};
use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::{GenericImageView, ImageEncoder, Rgb, RgbImage, RgbaImage};
use serde_json::{Value, json};
use tokio::sync::oneshot;

use crate::support::TestApp;

const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;
/// A little-endian TIFF header and one entry: orientation 6, a quarter turn clockwise.
const ROTATION_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

fn create_jpeg(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    encoder.encode_image(&RgbImage::new(width, height)).unwrap();
    jpeg
}

async fn upload_and_download(file: Vec<u8>) -> Vec<u8> {
    let app = TestApp::start().await;
    let url = app.create_club().await.upload_photo(file).await;
    app.anonymous.download_file(&url).await
}

#[tokio::test]
async fn large_photo_is_scaled_down() {
    let photo = upload_and_download(create_jpeg(3200, 40, &[])).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().dimensions(), (1600, 20));
}

#[tokio::test]
async fn orientation_is_applied() {
    let photo = upload_and_download(create_jpeg(40, 20, ROTATION_EXIF)).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().dimensions(), (20, 40));
}

#[tokio::test]
async fn metadata_is_removed() {
    let photo = upload_and_download(create_jpeg(40, 20, ROTATION_EXIF)).await;

    assert!(!photo.windows(4).any(|bytes| bytes == b"Exif"));
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let mut png = Vec::new();
    RgbaImage::new(8, 8).write_with_encoder(PngEncoder::new(&mut png)).unwrap();

    let photo = upload_and_download(png).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().to_rgb8()[(0, 0)], Rgb([255; 3]));
}

#[tokio::test]
async fn another_instance_serves_the_photo_as_immutable() {
    let app = TestApp::start().await;
    let url = app.create_club().await.upload_photo(create_jpeg(8, 8, &[])).await;

    let response = app.start_second_instance().await.anonymous.get(&url).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn replacing_the_photo_removes_the_previous_file() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let previous_url = club.upload_photo(create_jpeg(8, 8, &[])).await;

    let url = club.upload_photo(create_jpeg(8, 8, &[])).await;

    assert_eq!(club.staff.get_club(&club).await["photoUrl"], url);
    app.anonymous.get(&previous_url).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn deleting_the_photo_removes_its_url_and_file() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let url = club.upload_photo(create_jpeg(8, 8, &[])).await;

    club.staff.delete(&format!("/clubs/{}/photo", club.id)).await.assert_status(204);

    assert_eq!(club.staff.get_club(&club).await["photoUrl"], Value::Null);
    app.anonymous.get(&url).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn upload_by_staff_who_are_removed_meanwhile_leaves_no_file() {
    let app = TestApp::start().await;
    let (club, other_staff) = app.create_club_with_member().await;
    club.patch_member(&other_staff, json!({ "role": "staff" })).await.assert_status(200);
    let staff_path = club.get_member_path(&club.staff);
    let removal = other_staff.patch(&staff_path, json!({ "role": "member" }));
    let upload = club.put_photo(create_jpeg(8, 8, &[]));

    let (_, upload) = app.race_in_order("memberships", removal, upload).await;

    upload.assert_error(403, "forbidden");
    assert_eq!(app.state.settings.upload_directory.read_dir().unwrap().count(), 0);
}

#[tokio::test]
async fn file_that_is_not_an_image_is_rejected_and_keeps_the_photo() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let url = club.upload_photo(create_jpeg(8, 8, &[])).await;

    for file in [b"%PDF-1.7".to_vec(), Vec::new(), create_jpeg(8, 8, &[])[..30].to_vec()] {
        club.put_photo(file).await.assert_error(422, "invalid_image");
    }

    assert_eq!(club.staff.get_club(&club).await["photoUrl"], url);
}

#[tokio::test]
async fn file_over_8_mb_is_rejected() {
    let app = TestApp::start().await;

    let response = app.create_club().await.put_photo(vec![0; MAX_UPLOAD_BYTES + 1]).await;

    assert_eq!(
        response.assert_error(413, "payload_too_large")["details"]["maxBytes"],
        MAX_UPLOAD_BYTES
    );
}

#[tokio::test]
async fn image_over_40_megapixels_is_rejected() {
    let app = TestApp::start().await;
    let mut jpeg = create_jpeg(8, 8, &[]);
    // The frame header holds the height and the width, 5 bytes after its marker.
    let size_index = jpeg.windows(2).position(|bytes| bytes == [0xFF, 0xC0]).unwrap() + 5;
    jpeg.splice(size_index..size_index + 4, [5001_u16, 8000].map(u16::to_be_bytes).concat());

    let response = app.create_club().await.put_photo(jpeg).await;

    assert_eq!(response.assert_error(413, "payload_too_large")["details"]["maxMegapixels"], 40);
}

#[tokio::test]
async fn upload_in_progress_holds_no_database_connection() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let (start_sender, start_receiver) = oneshot::channel();
    // The socket cannot buffer this much, so the client reaches the end only once the handler reads.
    let chunks = stream::iter(vec![vec![0; 64 * 1024]; 127]).chain(stream::once(async {
        start_sender.send(()).unwrap();
        std::future::pending().await
    }));
    let body = reqwest::Body::wrap_stream(chunks.map(Ok::<_, Infallible>));
    let acquire_all = async {
        start_receiver.await.unwrap();
        // The event listener keeps one connection.
        let available_count = app.state.pool.options().get_max_connections() - 1;
        futures_util::future::try_join_all((0..available_count).map(|_| app.state.pool.acquire()))
            .await
    };

    let result = tokio::select! {
        response = club.put_photo(body) => panic!("upload ended with {}", response.status),
        result = acquire_all => result,
    };

    assert!(result.is_ok(), "the pool was exhausted");
}
