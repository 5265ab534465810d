import { getErrorText } from '@/api/errorText';

import { Notice } from './Notice';

/** Shows a failed request's text, and nothing while `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" message={getErrorText(error)} /> : null;
}
