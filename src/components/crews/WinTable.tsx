import { useState } from 'react';

import type { Crew } from '@/api/generated/api.schemas';
import { ListCard } from '@/shared/components';

import { HeadToHeadSheet } from './HeadToHeadSheet';
import { usePlayerNames } from './playerNames';
import { StandingRow } from './StandingRow';

/** Each row opens that player's head-to-head records. */
export function WinTable({ crew, periodLabel }: { crew: Crew; periodLabel: string }) {
  const names = usePlayerNames(crew);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = crew.standings.find(({ userId }) => userId === selectedId);

  return (
    <>
      <ListCard>
        {crew.standings.map((standing) => (
          <StandingRow
            key={standing.userId}
            standing={standing}
            names={names}
            hasLeft={crew.formerMembers.some(({ id }) => id === standing.userId)}
            onPress={() => setSelectedId(standing.userId)}
          />
        ))}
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
