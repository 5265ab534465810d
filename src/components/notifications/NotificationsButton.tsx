import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/shared/components';

export function NotificationsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
