import { ProfileButton } from '@/components/account/ProfileButton';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { EmptyState, Screen } from '@/shared/components';

export function HomeScreen() {
  return (
    <Screen
      header="large"
      title="Home"
      trailing={
        <>
          <NotificationsButton />
          <ProfileButton />
        </>
      }
    >
      <EmptyState title="No clubs joined yet" />
    </Screen>
  );
}
