import type { Club } from '@/api/generated/api.schemas';
import { Caption, Row, Stack, Tag, Text } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { formatClubDistance, formatOpenStatus } from './clubText';
import { MembershipButton } from './MembershipButton';

/** A longer name would take more than two lines at headline size. */
const MAX_HEADLINE_LENGTH = 36;

export function ClubHeading({ club }: { club: Club }) {
  const indoorCount = club.courts.filter((court) => court.indoor).length;
  const tags = [
    formatCount(club.courts.length, 'court'),
    indoorCount > 0 && `${indoorCount} indoor`,
    club.features.queue && 'Live queue',
    club.features.rewards && 'Rewards',
  ];

  return (
    <>
      <Row gap="md" align="flex-start">
        <Stack fill gap="xxs">
          <Text
            role="heading"
            variant={club.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          >
            {club.name}
          </Text>
          <Caption>
            {joinDetails(club.city, formatClubDistance(club), formatOpenStatus(club))}
          </Caption>
        </Stack>
        <MembershipButton club={club} />
      </Row>
      <Row wrap>{tags.map((tag) => tag && <Tag key={tag} tone="outline" label={tag} />)}</Row>
    </>
  );
}
