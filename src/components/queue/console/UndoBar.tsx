import { StyleSheet, View } from 'react-native';

import type { Queue, StaffCommand } from '@/api/generated/api.schemas';
import { undoQueueCommand } from '@/api/generated/queue';
import { radius, sizes, spacing } from '@/constants/layout';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { Text, Touchable } from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { formatCallNames } from '../playerNames';
import { getCourtLabel } from '../queueSelectors';

function describeCommand(queue: Queue, { kind, courtId, players }: StaffCommand): string {
  const names = formatCallNames(queue, players);
  const court = getCourtLabel(queue, courtId);
  switch (kind) {
    case 'start':
      return 'Queue started';
    case 'advance':
    case 'assignCourt':
    case 'substitute':
      return players.length > 0 ? `${names} to ${court}` : `Game over on ${court}`;
    case 'callShortHanded':
      return `Called ${names}`;
    case 'reorder':
      return `Moved ${names}`;
    case 'remove':
      return `Removed ${names}`;
    case 'split':
      return `Split ${names}`;
  }
}

/** Describes the last staff command and offers to undo it. */
export function UndoBar({ queue, command }: { queue: Queue; command: StaffCommand }) {
  const { colors } = useAppTheme();
  const undo = useQueueCommand(queue.sessionId, undoQueueCommand);
  const isDisabled = !useIsOnline() || undo.isPending;
  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Text aria-live="polite" variant="bodyStrong" color="onInverse" style={styles.text}>
        {describeCommand(queue, command)}
      </Text>
      <Touchable
        disabled={isDisabled}
        onPress={() => undo.mutate({ expectedVersion: queue.version })}
        style={styles.button}
      >
        <Text variant="bodyStrong" color={isDisabled ? 'textDisabled' : 'accent'}>
          Undo
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button },
  text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  button: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
