import { useNavigation } from '@react-navigation/native';

import type { Queue } from '@/api/generated/api.schemas';
import { ConsoleBody, ConsoleFooter } from '@/components/queue/console/QueueConsole';
import { isQueueClosed, listPlayers, listStackEntries } from '@/components/queue/queueSelectors';
import { useQueue } from '@/hooks/apis/queue/useQueue';
import type { ScreenProps } from '@/navigation/types';
import { EmptyState, IconButton, Screen, ScreenLoader } from '@/shared/components';
import { formatCount } from '@/shared/helpers/text';

const TITLE = 'Run the queue';

function describeAttendance(queue: Queue): string {
  return `${listPlayers(queue.entries).length} checked in · ${listPlayers(listStackEntries(queue)).length} waiting`;
}

function describeUnavailable(queue: Queue) {
  if (queue.console === null) {
    return { title: 'For club staff', message: `Only ${queue.clubName} staff can run this queue.` };
  }
  return queue.status === 'cancelled'
    ? { title: 'Session cancelled' }
    : { title: 'Session ended', message: `${formatCount(queue.gameCount, 'game')} played.` };
}

export function RunQueueScreen({ route }: ScreenProps<'RunQueue'>) {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const query = useQueue(sessionId);
  const openBoard = () => navigation.navigate('QueueBoard', { sessionId });

  return (
    <ScreenLoader title={TITLE} query={query}>
      {(queue) =>
        queue.console === null || isQueueClosed(queue) ? (
          <Screen title={TITLE} subtitle={queue.title} query={query}>
            <EmptyState
              {...describeUnavailable(queue)}
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          </Screen>
        ) : (
          <Screen
            title={TITLE}
            subtitle={query.isError ? 'Reconnecting…' : describeAttendance(queue)}
            trailing={<IconButton icon="monitor" label="Show the board" onPress={openBoard} />}
            query={query}
            footer={<ConsoleFooter queue={queue} data={queue.console} />}
          >
            <ConsoleBody queue={queue} data={queue.console} />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
