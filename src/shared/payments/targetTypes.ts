import type { TargetType } from '@/api/generated/api.schemas';
import type { IconName } from '@/shared/components';

export const TARGET_TYPES: Record<TargetType, { label: string; icon: IconName }> = {
  booking: { label: 'Court bookings', icon: 'calendar-clock' },
  session: { label: 'Open play', icon: 'account-multiple' },
  coaching: { label: 'Lessons', icon: 'whistle' },
};
