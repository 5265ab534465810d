import { isAxiosError } from 'axios';

/** Returns the text that the user sees for any failure. */
export function getErrorText(error: unknown): string {
  if (isAxiosError(error) && error.response === undefined) {
    return "We can't reach Dinkline. Check your connection and try again.";
  }
  return 'Something went wrong. Please try again.';
}
