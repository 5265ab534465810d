import { AxiosError, isAxiosError } from 'axios';

import { ERROR_CODE_TEXT, UNEXPECTED_ERROR_TEXT } from './errorCodeText';
import type { ErrorBody } from './generated/api.schemas';

/** True when a request got no response: the server is unreachable or the timeout elapsed. */
export function isConnectionError(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns the server's error body, or undefined for any other failure. */
export function getApiError(error: unknown): ErrorBody | undefined {
  // A proxy's error page, or a code newer than this app, is not a known body.
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body && body.code in ERROR_CODE_TEXT ? body : undefined;
}

/** Returns the text that the user sees for any failure. The server's `message` is never shown. */
export function getErrorText(error: unknown): string {
  if (isConnectionError(error)) {
    return error.code === AxiosError.ETIMEDOUT
      ? 'That took too long. Check your connection and try again.'
      : "We can't reach Dinkline. Check your connection and try again.";
  }
  const body = getApiError(error);
  if (body === undefined) {
    return UNEXPECTED_ERROR_TEXT;
  }
  const text = ERROR_CODE_TEXT[body.code];
  return typeof text === 'string' ? text : text(body);
}
