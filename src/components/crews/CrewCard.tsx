import { useNavigation } from '@react-navigation/native';

import type { CrewSummary } from '@/api/generated/api.schemas';
import { AvatarStack, Caption, Card, Icon, Row, Stack, Tag, Text } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { formatMatchDay, formatRecord } from './crewText';

export function CrewCard({ crew }: { crew: CrewSummary }) {
  const navigation = useNavigation();
  const { memberNames, myWins: wins, myLosses: losses, lastPlayedAt } = crew;
  const activity = lastPlayedAt ? `Last match: ${formatMatchDay(lastPlayedAt)}` : 'No matches yet';

  return (
    <Card onPress={() => navigation.navigate('CrewRoom', { crewId: crew.id })}>
      <Row>
        <Stack fill gap="xxs">
          <Text variant="title">{crew.name}</Text>
          <Caption>{joinDetails(formatCount(memberNames.length, 'member'), activity)}</Caption>
        </Stack>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Row>
      <Row wrap justify="space-between">
        <AvatarStack names={memberNames} />
        {wins + losses > 0 && (
          <Tag icon="trophy-outline" label={`You're ${formatRecord({ wins, losses })}`} />
        )}
      </Row>
    </Card>
  );
}
