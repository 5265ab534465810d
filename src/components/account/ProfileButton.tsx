import { useNavigation } from '@react-navigation/native';

import { sizes } from '@/constants/layout';
import { useMe } from '@/hooks/apis/account/useMe';
import { Avatar, Touchable } from '@/shared/components';

export function ProfileButton() {
  const navigation = useNavigation();
  const { data: me } = useMe();
  return (
    <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
      <Avatar name={me?.displayName ?? ''} size={sizes.touchTarget} />
    </Touchable>
  );
}
