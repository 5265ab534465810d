import type { Crew } from '@/api/generated/api.schemas';
import { useUserId } from '@/hooks/useUserId';
import { ListCard, SectionHeader } from '@/shared/components';

import { HeadToHeadRow } from './HeadToHeadRow';
import { usePlayerNames } from './playerNames';

const MAX_RIVAL_COUNT = 3;

/** The user's records against their most frequent opponents. */
export function Rivalries({ crew, title }: { crew: Crew; title: string }) {
  const userId = useUserId();
  const names = usePlayerNames(crew);
  const records = crew.standings.find((standing) => standing.userId === userId)?.headToHead ?? [];
  if (records.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {records.slice(0, MAX_RIVAL_COUNT).map((record) => (
          <HeadToHeadRow key={record.opponentId} record={record} names={names} />
        ))}
      </ListCard>
    </>
  );
}
