import { usePermission } from '@/hooks/usePermission';
import { ListRow, Tag } from '@/shared/components';

export function AlertsRow() {
  const permission = usePermission('pushGateway');
  const isGranted = permission.status === 'granted';

  return (
    <ListRow
      icon="bell-ring-outline"
      title="Alerts and reminders"
      subtitle="Your turn in the queue, and an hour before you play"
      trailing={<Tag label={isGranted ? 'On' : 'Off'} tone={isGranted ? 'success' : 'neutral'} />}
      onPress={permission.change}
    />
  );
}
