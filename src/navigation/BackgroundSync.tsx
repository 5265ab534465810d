import { AlertsPrompt } from '@/components/notifications/AlertsPrompt';
import { QueueStatusSync } from '@/components/queue/QueueStatusSync';
import { usePushGateway } from '@/hooks/usePushGateway';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useServerEvents } from '@/hooks/useServerEvents';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundSync() {
  const presentNotification = usePushGateway();
  useServerEvents(presentNotification);
  useReminderSync();

  return (
    <>
      <AlertsPrompt />
      <QueueStatusSync />
    </>
  );
}
