//! Club photos: converting an upload and storing the result.

mod conversion;
mod storage;

pub use conversion::convert_photo;
pub use storage::replace_photo;
