import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Queue } from '@/api/generated/api.schemas';
import { BoardCourts } from '@/components/queue/board/BoardCourts';
import { BoardStack } from '@/components/queue/board/BoardStack';
import { BoardText } from '@/components/queue/board/BoardText';
import { isQueueClosed } from '@/components/queue/queueSelectors';
import { useQueue } from '@/hooks/apis/queue/useQueue';
import type { ScreenProps } from '@/navigation/types';
import { BackButton, Row, ScreenLoader, Stack } from '@/shared/components';
import { formatTime, getClubNow } from '@/shared/helpers/clubTime';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useNow } from '@/shared/hooks/useNow';

function Board({ queue, isCurrent }: { queue: Queue; isCurrent: boolean }) {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const now = useNow(2_000);
  // Every size is a multiple of 1% of the height of a 4:3 or wider screen.
  const sizeUnit = Math.min(height, width * 0.75) / 100;

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.inverseSurface }]}>
      <StatusBar hidden />
      <View style={[styles.fill, { padding: sizeUnit * 2, gap: sizeUnit * 1.5 }]}>
        <Row gap="lg">
          <BackButton inverse />
          <Stack fill>
            <BoardText size={sizeUnit * 4.4}>{queue.title}</BoardText>
          </Stack>
          <BoardText
            size={sizeUnit * 4.4}
            color={isCurrent ? 'onInverseSecondary' : 'onInverseError'}
          >
            {isCurrent ? formatTime(getClubNow(queue.start, now)) : 'Offline, not updating'}
          </BoardText>
        </Row>
        {isQueueClosed(queue) ? (
          <View style={[styles.fill, styles.centered]}>
            <BoardText size={sizeUnit * 10}>This session has ended</BoardText>
          </View>
        ) : (
          <View style={[styles.fill, styles.columns, { gap: sizeUnit * 2 }]}>
            <BoardCourts queue={queue} now={now} sizeUnit={sizeUnit} />
            <BoardStack queue={queue} now={now} sizeUnit={sizeUnit} />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

export function QueueBoardScreen({ route }: ScreenProps<'QueueBoard'>) {
  const query = useQueue(route.params.sessionId);
  const isOnline = useIsOnline();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ScreenLoader title="Queue board" query={query}>
      {(queue) => <Board queue={queue} isCurrent={isOnline && !query.isError} />}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  columns: { flexDirection: 'row' },
});
