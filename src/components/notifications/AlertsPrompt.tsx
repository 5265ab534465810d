import { useUpcoming } from '@/hooks/apis/account/useUpcoming';
import { usePermission } from '@/hooks/usePermission';
import { ConfirmSheet } from '@/shared/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

/** Explains notifications once, when the user first has something to be reminded of. */
export function AlertsPrompt() {
  const dispatch = useAppDispatch();
  const hasAnswered = useAppSelector((state) => state.preferences.hasAnsweredAlertsPrompt);
  const permission = usePermission('pushGateway');
  const { data: items = [] } = useUpcoming();

  const closePrompt = () => dispatch(preferencesChanged({ hasAnsweredAlertsPrompt: true }));

  return (
    <ConfirmSheet
      deferred
      visible={permission.status === 'undetermined' && items.length > 0 && !hasAnswered}
      title="Never miss your turn"
      message="Get a reminder an hour before you play, and an alert when you're up in the queue."
      confirmLabel="Turn on alerts"
      requiresNetwork={false}
      onClose={closePrompt}
      onConfirm={() => {
        closePrompt();
        void permission.request();
      }}
    />
  );
}
