import { useNavigation } from '@react-navigation/native';

import type { SessionDetail } from '@/api/generated/api.schemas';
import { EntryBar } from '@/components/sessions/EntryBar';
import { EntryCard } from '@/components/sessions/EntryCard';
import { JoinBar } from '@/components/sessions/JoinBar';
import { DEFAULT_PARTY, PartyFields, partySchema } from '@/components/sessions/PartyFields';
import { PlayersCard } from '@/components/sessions/PlayersCard';
import { SessionFacts } from '@/components/sessions/SessionFacts';
import { SessionHeaderActions } from '@/components/sessions/SessionHeaderActions';
import { SessionLinks } from '@/components/sessions/SessionLinks';
import { SessionNotice } from '@/components/sessions/SessionNotice';
import { isSessionOpen } from '@/components/sessions/sessionText';
import { useSession } from '@/hooks/apis/sessions/useSession';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, Screen, ScreenLoader, Text } from '@/shared/components';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Open play';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>) {
  const query = useSession(route.params.sessionId);
  return (
    <ScreenLoader query={query} title={TITLE}>
      {(session) => <SessionView key={session.id} session={session} query={query} />}
    </ScreenLoader>
  );
}

type SessionViewProps = { session: SessionDetail; query: ReturnType<typeof useSession> };

function SessionView({ session, query }: SessionViewProps) {
  const form = useZodForm(partySchema, DEFAULT_PARTY);
  const isOpen = isSessionOpen(session);
  const entry = session.myEntry;
  const openBar = entry ? (
    <EntryBar session={session} entry={entry} />
  ) : (
    <JoinBar session={session} form={form} />
  );

  return (
    <Screen
      title={TITLE}
      subtitle={session.clubName}
      trailing={isOpen && <SessionHeaderActions session={session} />}
      query={query}
      footer={isOpen ? openBar : <OtherSessionsBar clubId={session.clubId} />}
    >
      <Text role="heading" variant="headline">
        {session.title}
      </Text>
      {isOpen && entry && <EntryCard entry={entry} onExpire={() => void query.refetch()} />}
      <SessionFacts session={session} />
      <SessionNotice session={session} />
      {session.status !== 'cancelled' && <PlayersCard session={session} />}
      {!entry && !session.joinRestriction && (
        <PartyFields session={session} control={form.control} />
      )}
      <SessionLinks session={session} />
    </Screen>
  );
}

function OtherSessionsBar({ clubId }: { clubId: string }) {
  const navigation = useNavigation();
  const openList = () => navigation.navigate('SessionList', { clubId }, { pop: true });
  return <ActionBar action={{ label: 'See other sessions', onPress: openList }} />;
}
