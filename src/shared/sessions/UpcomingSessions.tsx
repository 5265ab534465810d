import { useNavigation } from '@react-navigation/native';

import { useMyClubsSessions } from '@/hooks/apis/sessions/useMyClubsSessions';
import { useMySessions } from '@/hooks/apis/sessions/useMySessions';
import { ListCard, SectionHeader } from '@/shared/components';

import { SessionRow } from './SessionRow';

const ROW_COUNT = 3;
const MAX_OWN_ROW_COUNT = 2;

/** The user's next entries, then what is next at their clubs. Renders nothing with neither. */
export function UpcomingSessions() {
  const navigation = useNavigation();
  const ownSessions = useMySessions().data?.slice(0, MAX_OWN_ROW_COUNT) ?? [];
  const clubSessions = useMyClubsSessions(ROW_COUNT).data ?? [];
  const otherSessions = clubSessions.filter(({ id }) => !ownSessions.some((own) => own.id === id));
  const sessions = [...ownSessions, ...otherSessions]
    .slice(0, ROW_COUNT)
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
  if (sessions.length === 0) return null;

  const openPlayTab = () =>
    navigation.navigate('Tabs', { screen: 'Play', params: { view: 'sessions' } });

  return (
    <>
      <SectionHeader
        title="Upcoming sessions"
        action={{ label: 'See all', onPress: openPlayTab }}
      />
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}
