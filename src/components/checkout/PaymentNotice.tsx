import { getApiError, getErrorText, isConnectionError } from '@/api/errorText';
import type { Quote } from '@/api/generated/api.schemas';
import { Notice } from '@/shared/components';

/** Explains why the latest attempt to pay failed, if it did. */
export function PaymentNotice({ quote, error }: { quote: Quote; error: unknown }) {
  if (isConnectionError(error)) {
    return (
      <Notice
        tone="error"
        title="We couldn't confirm this"
        message="Check your connection and try again. You won't be charged twice."
      />
    );
  }
  const code = getApiError(error)?.code;
  if (error && code !== 'payment_refused' && code !== 'payment_in_progress') {
    return <Notice tone="error" message={getErrorText(error)} />;
  }
  if (code === 'payment_refused' || quote.paymentStatus === 'refused') {
    return (
      <Notice
        tone="error"
        title="Your payment was declined"
        message="Nothing was charged and it's still held for you, so you can try again."
      />
    );
  }
  return null;
}
