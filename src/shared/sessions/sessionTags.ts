import type { SessionEntry, SessionSummary } from '@/api/generated/api.schemas';
import type { TagProps } from '@/shared/components/display/Tag';
import { formatCount } from '@/shared/helpers/text';

const LOW_SPOT_COUNT = 4;

export function getSpotsTag({ spotsLeft }: SessionSummary): TagProps {
  if (spotsLeft === 0) return { label: 'Full', tone: 'neutral' };
  const spots = formatCount(spotsLeft, 'spot');
  return spotsLeft <= LOW_SPOT_COUNT
    ? { label: `${spots} left`, tone: 'warning' }
    : { label: spots };
}

export function getEntryTag(entry: SessionEntry): TagProps {
  if (entry.status === 'joined') return { label: 'Joined', tone: 'success', icon: 'check' };
  if (entry.status === 'waitlisted') {
    return { label: `Waitlist #${entry.waitlistPos}`, tone: 'outline' };
  }
  return entry.isOffer
    ? { label: 'Offered', tone: 'accent', icon: 'timer-outline' }
    : { label: 'Held', tone: 'warning', icon: 'timer-outline' };
}

export const LIVE_TAG: TagProps = { label: 'Live', tone: 'accent', dot: true };
