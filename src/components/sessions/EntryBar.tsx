import { useNavigation } from '@react-navigation/native';

import type { SessionDetail, SessionEntry } from '@/api/generated/api.schemas';
import { useActiveQueue } from '@/hooks/apis/queue/useActiveQueue';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { ActionBar } from '@/shared/components';
import type { ButtonProps } from '@/shared/components/controls/Button';
import { formatMoney } from '@/shared/helpers/money';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { getLeaveLabel, LeaveSessionSheet } from './LeaveSessionSheet';

type EntryBarProps = { session: SessionDetail; entry: SessionEntry };

/** The next action for the user's entry, beside the action that cancels or releases it. */
export function EntryBar({ session, entry }: EntryBarProps) {
  const nextStep = useNextStep(session, entry);
  const leaveSheet = useDisclosure();
  const leaveAction: ButtonProps = {
    label: getLeaveLabel(entry),
    variant: 'tonal',
    requiresNetwork: true,
    onPress: leaveSheet.open,
  };

  return (
    <>
      {nextStep ? (
        <ActionBar action={nextStep} secondaryAction={{ ...leaveAction, fill: false }} />
      ) : (
        <ActionBar action={leaveAction} />
      )}
      {leaveSheet.isOpen && (
        <LeaveSessionSheet session={session} entry={entry} onClose={leaveSheet.close} />
      )}
    </>
  );
}

function useNextStep(session: SessionDetail, entry: SessionEntry): ButtonProps | null {
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const activeQueue = useActiveQueue().data;
  const { id, title, start, end, clubName, clubAddress, currency } = session;

  if (entry.status === 'waitlisted') return null;
  if (entry.status === 'held') {
    return {
      label: entry.price === 0 ? 'Confirm' : `Confirm · ${formatMoney(entry.price, currency)}`,
      requiresNetwork: true,
      onPress: () => navigation.navigate('Checkout', { targetType: 'session', targetId: entry.id }),
    };
  }
  if (session.queueOpen) {
    const isCheckedIn = activeQueue?.sessionId === id && activeQueue.myEntry !== null;
    return {
      label: isCheckedIn ? 'Live queue' : 'Check in',
      onPress: () => navigation.navigate('LiveQueue', { sessionId: id }),
    };
  }
  return {
    label: 'Add to calendar',
    onPress: () =>
      void addToCalendar({ title, start, end, location: `${clubName}, ${clubAddress}` }),
  };
}
