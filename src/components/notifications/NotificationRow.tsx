import type { Notification, NotificationKind } from '@/api/generated/api.schemas';
import { Caption, ListRow, Stack, Tag, type IconName } from '@/shared/components';
import { formatTimeAgo } from '@/shared/helpers/duration';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  booking: 'calendar-check',
  refund: 'cash-refund',
  rewards: 'star-four-points',
  slotAlert: 'clock-fast',
  session: 'account-multiple',
  waitlist: 'timer-sand',
  queue: 'tennis-ball',
  coaching: 'whistle',
  crew: 'account-group',
  club: 'home-variant',
};

interface NotificationRowProps {
  notification: Notification;
  /** Epoch milliseconds. */
  now: number;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps) {
  const { kind, title, body, read, createdAt } = notification;
  const age = formatTimeAgo(createdAt, now);
  return (
    <ListRow
      aria-label={`${read ? '' : 'New: '}${title}. ${body} ${age}`}
      icon={KIND_ICONS[kind]}
      iconTone={read ? 'neutral' : 'primary'}
      title={title}
      subtitle={body}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Caption>{age}</Caption>
          {!read && <Tag dot label="New" />}
        </Stack>
      }
      onPress={onPress}
    />
  );
}
