use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageReader, Rgba, RgbaImage, imageops};
use tokio::sync::Semaphore;

use crate::blocking::run_with_permit;
use crate::error::{Error, ErrorCode, Result};

const MAX_MEGAPIXELS: u64 = 40;
const MAX_SIDE_PIXELS: u32 = 1600;
const JPEG_QUALITY: u8 = 82;

/// A decoded 40-megapixel image takes 120 MB or more, so an instance converts one at a time.
static CONVERSION_PERMITS: Semaphore = Semaphore::const_new(1);

/// Converts a JPEG, PNG or WebP file to an upright JPEG of bounded size that has no metadata.
pub async fn convert_photo(upload: impl AsRef<[u8]> + Send + 'static) -> Result<Vec<u8>> {
    run_with_permit(&CONVERSION_PERMITS, move || {
        encode_jpeg(&decode_scaled_image(upload.as_ref())?)
    })
    .await
}

fn decode_scaled_image(upload: &[u8]) -> Result<DynamicImage> {
    let reader =
        ImageReader::new(Cursor::new(upload)).with_guessed_format().map_err(Error::internal)?;
    let mut decoder = reader.into_decoder().map_err(create_decoding_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_MEGAPIXELS * 1_000_000 {
        let message =
            format!("photo must have at most {MAX_MEGAPIXELS} megapixels, got {width}x{height}");
        return Err(Error::new(ErrorCode::PayloadTooLarge, message)
            .with_field("photo")
            .with_detail("maxMegapixels", MAX_MEGAPIXELS));
    }
    let orientation = decoder.orientation().map_err(create_decoding_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(create_decoding_error)?;
    if width.max(height) > MAX_SIDE_PIXELS {
        image = image.thumbnail(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

/// JPEG has no alpha channel, so transparent pixels become white.
fn encode_jpeg(image: &DynamicImage) -> Result<Vec<u8>> {
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut canvas, image, 0, 0);
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(&canvas)
        .map_err(Error::internal)?;
    Ok(jpeg)
}

fn create_decoding_error(cause: image::ImageError) -> Error {
    let message = format!("photo must be a JPEG, PNG or WebP image: {cause}");
    Error::new(ErrorCode::InvalidImage, message).with_field("photo")
}
