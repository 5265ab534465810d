import { useNavigation } from '@react-navigation/native';

import { useUnreadCount } from '@/hooks/apis/notifications/useUnreadCount';
import { IconButton } from '@/shared/components';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
