import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationKind } from '@/api/generated/api.schemas';
import { radius } from '@/constants/layout';
import { ListRow, Text, type IconName } from '@/shared/components';
import { formatTimeAgo } from '@/shared/helpers/duration';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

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
  const { colors } = useAppTheme();
  const age = formatTimeAgo(createdAt, now);
  return (
    <ListRow
      aria-label={`${read ? '' : 'New: '}${title}. ${body} ${age}`}
      icon={KIND_ICONS[kind]}
      iconTone={read ? 'neutral' : 'primary'}
      title={title}
      subtitle={body}
      trailing={
        read ? null : <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />
      }
      onPress={onPress}
    >
      <Text variant="label" color={read ? 'textSecondary' : 'primaryText'}>
        {age}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: radius.full },
});
