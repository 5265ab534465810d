import type { ClubSummary } from '@/api/generated/api.schemas';
import { useMyFreeTimes } from '@/hooks/apis/booking/useMyFreeTimes';
import { useMyClubs } from '@/hooks/apis/clubs/useMyClubs';
import { NextFreeTimes } from '@/shared/booking/NextFreeTimes';
import { Button, Card, EmptyState, QueryView, SectionHeader } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

import { ClubRow } from './ClubRow';
import { formatNextFreeDay } from './clubText';

const COLLAPSED_CLUB_COUNT = 3;

export function MyClubsSection() {
  const query = useMyClubs();
  return (
    <>
      <SectionHeader title="Your clubs" />
      <QueryView compact query={query}>
        {(clubs) => <MyClubList clubs={clubs} />}
      </QueryView>
    </>
  );
}

function MyClubList({ clubs }: { clubs: ClubSummary[] }) {
  const fullList = useDisclosure();
  const visibleClubs = fullList.isOpen ? clubs : clubs.slice(0, COLLAPSED_CLUB_COUNT);

  if (clubs.length === 0) {
    return (
      <EmptyState
        compact
        title="No clubs joined yet"
        message="Join one below and its next free times show up here."
      />
    );
  }

  return (
    <>
      {visibleClubs.map((club) => (
        <MyClubCard key={club.id} club={club} />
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
}

function MyClubCard({ club }: { club: ClubSummary }) {
  const nextOffer = useMyFreeTimes(club.id).data?.[0];
  const subtitle = joinDetails(
    club.rewardBalance ? formatCount(club.rewardBalance, 'point') : club.city,
    nextOffer && formatNextFreeDay(nextOffer.start),
  );
  return (
    <Card>
      <ClubRow flush club={club} subtitle={subtitle} />
      <NextFreeTimes clubId={club.id} />
    </Card>
  );
}
