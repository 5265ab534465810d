import { useState } from 'react';

import type { Crew } from '@/api/generated/api.schemas';
import { useUserId } from '@/hooks/useUserId';
import { Button, ListCard } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { HeadToHeadSheet } from './HeadToHeadSheet';
import { usePlayerNames } from './playerNames';
import { StandingRow } from './StandingRow';

const COLLAPSED_ROW_COUNT = 12;

/** Each row opens that player's head-to-head records. The user's own row is never collapsed. */
export function WinTable({ crew, periodLabel }: { crew: Crew; periodLabel: string }) {
  const names = usePlayerNames(crew);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = crew.standings.find(({ userId }) => userId === selectedId);
  const ownId = useUserId();
  const expansion = useDisclosure();
  const visibleStandings = crew.standings.filter(
    ({ userId }, index) => expansion.isOpen || index < COLLAPSED_ROW_COUNT || userId === ownId,
  );

  return (
    <>
      <ListCard>
        {visibleStandings.map((standing) => (
          <StandingRow
            key={standing.userId}
            standing={standing}
            names={names}
            hasLeft={crew.formerMembers.some(({ id }) => id === standing.userId)}
            onPress={() => setSelectedId(standing.userId)}
          />
        ))}
        {visibleStandings.length < crew.standings.length && (
          <Button
            variant="text"
            label={`Show all ${crew.standings.length}`}
            onPress={expansion.open}
          />
        )}
      </ListCard>
      {selected && (
        <HeadToHeadSheet
          standing={selected}
          names={names}
          periodLabel={periodLabel}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
