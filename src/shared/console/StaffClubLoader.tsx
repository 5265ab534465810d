import { type ReactNode, useState } from 'react';

import type { Club } from '@/api/generated/api.schemas';
import { useClub } from '@/hooks/apis/clubs/useClub';
import { EmptyState, Screen, ScreenLoader } from '@/shared/components';

type StaffClubLoaderProps = {
  clubId: string;
  title: string;
  /** For a form, which copies its values once and would otherwise save outdated ones. */
  waitForRefresh?: boolean;
  children: (club: Club) => ReactNode;
};

/** Loads the club for a console screen, which a deep link can open for anyone. */
export function StaffClubLoader({ clubId, title, waitForRefresh, children }: StaffClubLoaderProps) {
  const query = useClub(clubId);
  const [isWaiting, setIsWaiting] = useState(Boolean(waitForRefresh));
  if (isWaiting && !query.isFetching) setIsWaiting(false);

  return (
    <ScreenLoader query={isWaiting ? { ...query, data: undefined } : query} title={title}>
      {(club) =>
        club.role === 'staff' ? (
          children(club)
        ) : (
          <Screen title={title} subtitle={club.name}>
            <EmptyState
              icon="lock-outline"
              title="For club staff"
              message="Ask someone on the staff to add you from their console."
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
