import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Queue } from '@/api/generated/api.schemas';
import { useActiveQueue } from '@/hooks/apis/queue/useActiveQueue';
import { Caption, HighlightCard, Icon, Row, Stack, Tag, Text } from '@/shared/components';
import { formatClubTime } from '@/shared/helpers/clubTime';
import { formatDuration } from '@/shared/helpers/duration';
import { joinDetails } from '@/shared/helpers/text';
import { useNow } from '@/shared/hooks/useNow';

import { getActiveEntry } from './queueSelectors';
import { getStatusHeadline, getStatusLabel, getStatusNote, getWaitMinutes } from './queueText';

function describeQueue(queue: Queue, now: number) {
  const entry = getActiveEntry(queue);
  if (entry === null) {
    const isLive = queue.status === 'live';
    return {
      label: isLive ? 'Live' : 'Check-in open',
      headline: 'Check in to play',
      detail: joinDetails(queue.title, !isLive && formatClubTime(queue.start)),
    };
  }
  const waitMinutes = getWaitMinutes(entry, now);
  return {
    label: getStatusLabel(entry),
    headline: getStatusHeadline(queue, entry),
    detail: joinDetails(
      waitMinutes !== null && `About ${formatDuration(waitMinutes)}`,
      getStatusNote(queue, entry),
    ),
  };
}

/** Home's card for the queue that the user is in. Renders nothing when there is none. */
export function ActiveQueueCard() {
  const navigation = useNavigation();
  const { data: queue } = useActiveQueue();
  const now = useNow();
  if (!queue) return null;

  const { label, headline, detail } = describeQueue(queue, now);
  return (
    <HighlightCard onPress={() => navigation.navigate('LiveQueue', { sessionId: queue.sessionId })}>
      <Row>
        <Tag dot uppercase tone="accent" label={label} />
        <Caption color="onInverseSecondary" align="right" numberOfLines={1} style={styles.club}>
          {queue.clubName}
        </Caption>
      </Row>
      <Row>
        <Stack fill gap="xxs">
          <Text variant="headline" color="onInverse">
            {headline}
          </Text>
          <Caption color="onInverseSecondary">{detail}</Caption>
        </Stack>
        <Icon name="chevron-right" size={24} color="onInverse" />
      </Row>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({ club: { flex: 1 } });
