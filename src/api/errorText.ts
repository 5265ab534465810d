import { isAxiosError } from 'axios';

/** True when a request got no response: the server is unreachable or the timeout elapsed. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns the text that the user sees for any failure. */
export function getErrorText(error: unknown): string {
  if (isConnectionError(error)) {
    return "We can't reach Dinkline. Check your connection and try again.";
  }
  return 'Something went wrong. Please try again.';
}
