import { useNavigation } from '@react-navigation/native';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { SessionDetail, SessionEntry } from '@/api/generated/api.schemas';
import { useJoinSession } from '@/hooks/apis/sessions/useJoinSession';
import { ActionBar } from '@/shared/components';
import { formatTotal } from '@/shared/helpers/money';
import { showSuccessToast } from '@/shared/helpers/toast';

import type { Party } from './PartyFields';
import { formatParty } from './sessionText';

const RESTRICTION_TEXT = {
  sessionClosed: 'This session is over.',
  featureDisabled: "This club isn't taking open-play sign-ups right now.",
  memberSuspended: 'Your membership is suspended. Please talk to the front desk.',
};

type JoinBarProps = { session: SessionDetail; form: UseFormReturn<Party, unknown, Party> };

export function JoinBar({ session, form }: JoinBarProps) {
  const navigation = useNavigation();
  const joinSession = useJoinSession(session.id);
  const partySize = useWatch({ control: form.control, name: 'partySize' });
  const hasCapacity = partySize <= session.spotsLeft;
  const price = formatTotal(session.price * partySize, session.currency);

  // `spotsLeft` can be outdated at the press, so the entry's status selects the next step.
  function handleJoined(entry: SessionEntry) {
    if (entry.status === 'held') {
      navigation.navigate('Checkout', { targetType: 'session', targetId: entry.id });
    } else if (entry.status === 'waitlisted') {
      showSuccessToast(
        hasCapacity ? "Those spots just went. You're on the waitlist" : "You're on the waitlist",
      );
    }
  }

  return (
    <ActionBar
      title={hasCapacity ? price : formatParty(partySize)}
      subtitle={hasCapacity ? formatParty(partySize) : 'Nothing to pay now'}
      disabledReason={session.joinRestriction && RESTRICTION_TEXT[session.joinRestriction]}
      action={{
        label: hasCapacity ? 'Join' : 'Join waitlist',
        requiresNetwork: true,
        loading: joinSession.isPending,
        onPress: form.handleSubmit((party) =>
          joinSession.mutate(party, { onSuccess: handleJoined }),
        ),
      }}
    />
  );
}
