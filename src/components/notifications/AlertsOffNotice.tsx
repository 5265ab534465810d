import { usePermission } from '@/hooks/usePermission';
import { Notice } from '@/shared/components';

export function AlertsOffNotice() {
  const { status, change } = usePermission('pushGateway');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message="Alerts are off, so you could miss your turn."
      action={{ label: status === 'denied' ? 'Settings' : 'Turn on', onPress: change }}
    />
  );
}
