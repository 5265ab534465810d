import { useState } from 'react';

import { getServerNow } from '@/api/serverClock';
import { RESEND_INTERVAL_SECONDS, useRequestCode } from '@/hooks/apis/account/useRequestCode';
import { Button, Caption } from '@/shared/components';
import { formatCountdown } from '@/shared/helpers/duration';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useCountdown } from '@/shared/hooks/useCountdown';

export function ResendCodeButton({ email }: { email: string }) {
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(getServerNow);
  const remainingSeconds = useCountdown(sentAt + RESEND_INTERVAL_SECONDS * 1000);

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
