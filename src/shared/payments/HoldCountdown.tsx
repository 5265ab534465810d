import { Tag } from '@/shared/components';
import { formatCountdown } from '@/shared/helpers/duration';
import { useCountdown } from '@/shared/hooks/useCountdown';

const SECONDS_PER_HOUR = 3600;
const URGENT_SECONDS = 60;

function formatHold(seconds: number): string {
  if (seconds === 0) return 'Hold ended';
  if (seconds < SECONDS_PER_HOUR) return `Held for ${formatCountdown(seconds)}`;
  return `Held for ${Math.floor(seconds / SECONDS_PER_HOUR)} hr`;
}

export function HoldCountdown({ expiresAt }: { expiresAt: string }) {
  const seconds = useCountdown(expiresAt);
  const tone = seconds < URGENT_SECONDS ? 'error' : 'warning';
  return <Tag icon="timer-outline" tone={tone} label={formatHold(seconds)} />;
}
