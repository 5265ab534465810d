import { StyleSheet, View } from 'react-native';

import type { HeadToHead } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { Avatar, ListRow, ProgressBar, Stack, Text } from '@/shared/components';

import { describeRecord, formatRecord } from './crewText';
import type { PlayerNames } from './playerNames';

function getStatus({ wins, losses }: HeadToHead) {
  if (wins === losses) return { label: 'Level', color: 'textSecondary' } as const;
  return wins > losses
    ? ({ label: 'Ahead', color: 'success' } as const)
    : ({ label: 'Behind', color: 'error' } as const);
}

export function HeadToHeadRow({ record, names }: { record: HeadToHead; names: PlayerNames }) {
  const { opponentId, wins, losses } = record;
  const status = getStatus(record);

  return (
    <ListRow
      title={`vs ${names.getLabel(opponentId)}`}
      leading={<Avatar name={names.getFullName(opponentId)} />}
      trailing={
        <Stack gap="none" align="flex-end" style={styles.record}>
          <Text variant="bodyStrong" tabular>
            {formatRecord(record)}
          </Text>
          <Text variant="label" color={status.color}>
            {status.label}
          </Text>
        </Stack>
      }
    >
      <View style={styles.bar}>
        <ProgressBar progress={wins / (wins + losses)} label={describeRecord(record)} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  record: { minWidth: 52 },
  bar: { marginTop: spacing.xs },
});
