import type { ReactNode } from 'react';

import type { ClubSummary } from '@/api/generated/api.schemas';
import { useMyClubs } from '@/hooks/apis/clubs/useMyClubs';
import { Button, Card, EmptyState, QueryView, SectionHeader } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { ClubRow } from './ClubRow';

const COLLAPSED_CLUB_COUNT = 3;

type MyClubsSectionProps = {
  /** Draws shortcuts below a club's row. */
  renderShortcuts: (club: ClubSummary) => ReactNode;
};

export function MyClubsSection({ renderShortcuts }: MyClubsSectionProps) {
  const query = useMyClubs();
  const fullList = useDisclosure();

  const renderClubs = (clubs: ClubSummary[]) => {
    const visibleClubs = fullList.isOpen ? clubs : clubs.slice(0, COLLAPSED_CLUB_COUNT);
    return (
      <>
        {visibleClubs.map((club) => (
          <Card key={club.id}>
            <ClubRow flush club={club} subtitle={describeMembership(club)} />
            {renderShortcuts(club)}
          </Card>
        ))}
        {visibleClubs.length < clubs.length && (
          <Button
            variant="text"
            size="small"
            label={`Show all ${clubs.length} clubs`}
            onPress={fullList.open}
          />
        )}
      </>
    );
  };

  return (
    <>
      <SectionHeader title="Your clubs" />
      <QueryView compact query={query}>
        {(clubs) =>
          clubs.length > 0 ? (
            renderClubs(clubs)
          ) : (
            <EmptyState
              compact
              title="No clubs joined yet"
              message="Join one below and its next free times show up here."
            />
          )
        }
      </QueryView>
    </>
  );
}

function describeMembership({ city, role, rewardBalance }: ClubSummary): string {
  return joinDetails(
    city,
    role === 'staff' && 'Staff',
    rewardBalance !== null && rewardBalance !== 0 && formatCount(rewardBalance, 'point'),
  );
}
