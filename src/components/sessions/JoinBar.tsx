import { useNavigation } from '@react-navigation/native';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { SessionDetail, SessionEntry } from '@/api/generated/api.schemas';
import { useJoinSession } from '@/hooks/apis/sessions/useJoinSession';
import { ActionBar } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';

import type { Party } from './PartyFields';
import { formatParty, formatTotal } from './sessionText';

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
  const fits = partySize <= session.spotsLeft;
  const price = formatTotal(session.price * partySize, session.currency);

  // The last spots can go between showing the button and pressing it, so the entry decides.
  function handleJoined(entry: SessionEntry) {
    if (entry.status === 'held') {
      navigation.navigate('Checkout', { targetType: 'session', targetId: entry.id });
    } else if (entry.status === 'waitlisted') {
      showSuccessToast(
        fits ? "Those spots just went. You're on the waitlist" : "You're on the waitlist",
      );
    }
  }

  return (
    <ActionBar
      title={fits ? price : formatParty(partySize)}
      subtitle={fits ? formatParty(partySize) : 'Nothing to pay now'}
      disabledReason={session.joinRestriction && RESTRICTION_TEXT[session.joinRestriction]}
      action={{
        label: fits ? 'Join' : 'Join waitlist',
        requiresNetwork: true,
        loading: joinSession.isPending,
        onPress: form.handleSubmit((party) =>
          joinSession.mutate(party, { onSuccess: handleJoined }),
        ),
      }}
    />
  );
}
