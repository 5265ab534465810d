import { useState } from 'react';

import { getServerNow } from '@/api/serverClock';
import { useRequestCode } from '@/hooks/apis/account/useRequestCode';
import { Button, Caption } from '@/shared/components';
import { formatCountdown } from '@/shared/helpers/duration';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useCountdown } from '@/shared/hooks/useCountdown';

/** The server sends one code per address in this interval. */
const RESEND_INTERVAL_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }) {
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(getServerNow);
  const remainingSeconds = useCountdown(sentAt + RESEND_INTERVAL_MS);

  function handleSent() {
    setSentAt(getServerNow());
    showSuccessToast('We sent you a new code');
  }

  if (remainingSeconds > 0) {
    return <Caption tabular>Resend in {formatCountdown(remainingSeconds)}</Caption>;
  }
  return (
    <Button
      variant="text"
      size="small"
      label="Resend code"
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent })}
    />
  );
}
