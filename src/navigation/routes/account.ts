import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Profile: undefined;
      EditProfile: undefined;
      DeleteAccount: undefined;
      Notifications: undefined;
    }
  }
}

export const accountRoutes: StackRoutes = {
  Profile: { component: ProfileScreen, path: 'profile' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'profile/delete' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
