import { useLinkTo } from '@react-navigation/native';
import { isSameDay } from 'date-fns';

import type { Notification } from '@/api/generated/api.schemas';
import { getSubjectPath } from '@/api/subjectPaths';
import { AlertsOffNotice } from '@/components/notifications/AlertsOffNotice';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useMarkAllRead } from '@/hooks/apis/notifications/useMarkAllRead';
import { useMarkRead } from '@/hooks/apis/notifications/useMarkRead';
import { useNotifications } from '@/hooks/apis/notifications/useNotifications';
import { useUnreadCount } from '@/hooks/apis/notifications/useUnreadCount';
import type { ScreenProps } from '@/navigation/types';
import { Button, EmptyState, PagedList, Screen } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const linkTo = useLinkTo();
  const now = useNow();

  function openNotification({ id, read, subject }: Notification) {
    if (!read) {
      markRead.mutate(id);
    }
    linkTo(`/${getSubjectPath(subject)}`);
  }

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      trailing={unreadCount > 0 && <MarkAllReadButton />}
      pinned={<AlertsOffNotice />}
      scroll={false}
    >
      <PagedList
        query={notifications}
        getKey={({ id }) => id}
        getSectionLabel={({ createdAt }) => (isSameDay(createdAt, now) ? 'Today' : 'Earlier')}
        renderItem={(item) => (
          <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            title="No notifications yet"
            message="Updates about your bookings, sessions and lessons show up here."
            action={{
              label: 'Find a game',
              onPress: () => navigation.navigate('Tabs', { screen: 'Play' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const markAllRead = useMarkAllRead();
  return (
    <Button
      variant="text"
      size="small"
      label="Mark all read"
      requiresNetwork
      loading={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );
}
