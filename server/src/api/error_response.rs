//! Converts errors to HTTP responses.

use axum::Json;
use axum::http::{HeaderValue, Method, StatusCode, header};
use axum::response::{IntoResponse, Response};

use crate::error::{Error, ErrorCode};

fn get_status(code: ErrorCode) -> StatusCode {
    use ErrorCode::*;
    match code {
        MalformedRequest => StatusCode::BAD_REQUEST,
        Unauthenticated | InvalidCode => StatusCode::UNAUTHORIZED,
        PaymentRefused => StatusCode::PAYMENT_REQUIRED,
        Forbidden | FeatureDisabled | MemberSuspended => StatusCode::FORBIDDEN,
        NotFound | InviteCodeNotFound => StatusCode::NOT_FOUND,
        MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
        PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
        InvalidValue | InvalidImage | OpeningHoursOverlap | ExportTooLarge | SlotInPast
        | OutsideOpeningHours | OutsideBookingWindow | RedemptionOverLimit | InvalidScore
        | DuplicatePlayer | PlayerNotInCrew => StatusCode::UNPROCESSABLE_ENTITY,
        RateLimited | SignInLocked => StatusCode::TOO_MANY_REQUESTS,
        Internal => StatusCode::INTERNAL_SERVER_ERROR,
        Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        // Every other code reports a conflict with the current state.
        _ => StatusCode::CONFLICT,
    }
}

impl IntoResponse for Error {
    fn into_response(self) -> Response {
        let mut response = (get_status(self.code), Json(&self)).into_response();
        if let Some(seconds) =
            self.details.get(Self::RETRY_AFTER_DETAIL).and_then(|value| value.as_i64())
        {
            response.headers_mut().insert(header::RETRY_AFTER, HeaderValue::from(seconds));
        }
        response
    }
}

pub async fn handle_unknown_path() -> Error {
    Error::new(ErrorCode::NotFound, "no route matches the request path")
}

pub async fn handle_unknown_method(method: Method) -> Error {
    Error::new(ErrorCode::MethodNotAllowed, format!("the route does not support {method}"))
}
