import { useState } from 'react';

import type { SessionSummary } from '@/api/generated/api.schemas';
import { ConsoleSessionRow } from '@/components/sessions/ConsoleSessionRow';
import { ManageSessionSheet } from '@/components/sessions/ManageSessionSheet';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { useClubSessions } from '@/hooks/apis/sessions/useClubSessions';
import type { ScreenProps } from '@/navigation/types';
import { ActionBar, EmptyState, PagedList, Screen } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { getSessionSectionLabel } from '@/shared/sessions/getSessionSectionLabel';

export function ConsoleSessionsScreen({ navigation, route }: ScreenProps<'ConsoleSessions'>) {
  const { clubId } = route.params;
  const club = useClub(clubId).data;
  const sessions = useClubSessions(clubId);
  const [selectedSession, setSelectedSession] = useState<SessionSummary | null>(null);
  const sheet = useDisclosure();

  function openSheet(session: SessionSummary) {
    setSelectedSession(session);
    sheet.open();
  }

  return (
    <Screen
      title="Sessions"
      subtitle={club?.name}
      scroll={false}
      footer={
        <ActionBar
          disabledReason={
            club?.features.openPlay === false && 'Switch open play on in Features to add sessions.'
          }
          action={{
            label: 'New session',
            icon: 'plus',
            requiresNetwork: true,
            onPress: () => navigation.navigate('CreateSession', { clubId }),
          }}
        />
      }
    >
      <PagedList
        query={sessions}
        getKey={(session) => session.id}
        getSectionLabel={getSessionSectionLabel}
        renderItem={(session) => (
          <ConsoleSessionRow session={session} onPress={() => openSheet(session)} />
        )}
        empty={
          <EmptyState
            title="No sessions scheduled"
            message="Add open play once and repeat it weekly. Players can join straight away."
          />
        }
      />
      {selectedSession && (
        <ManageSessionSheet
          linksToDetail
          session={selectedSession}
          visible={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
