import { StyleSheet } from 'react-native';

import type { CrewStanding } from '@/api/generated/api.schemas';
import { Avatar, Caption, Icon, ListRow, Row, Text } from '@/shared/components';
import { formatOrdinal, formatPercent } from '@/shared/helpers/numbers';

import { describeRecord, formatRecord, formatStreak } from './crewText';
import type { PlayerNames } from './playerNames';

type StandingRowProps = {
  standing: CrewStanding;
  names: PlayerNames;
  hasLeft: boolean;
  onPress: () => void;
};

function describeStanding(label: string, standing: CrewStanding): string {
  const { rank, winRatio, streak } = standing;
  if (rank === null || winRatio === null) return `${label}, no games`;
  const figures = [formatOrdinal(rank), describeRecord(standing), formatPercent(winRatio)];
  return [label, ...figures, formatStreak(streak)].filter(Boolean).join(', ');
}

export function StandingRow({ standing, names, hasLeft, onPress }: StandingRowProps) {
  const { userId, rank, winRatio, streak } = standing;
  const label = names.getLabel(userId);
  const streakText = hasLeft ? null : formatStreak(streak);

  return (
    <ListRow
      title={label}
      subtitle={hasLeft ? 'Left the crew' : null}
      aria-label={describeStanding(label, standing)}
      onPress={onPress}
      leading={
        <Row gap="xs">
          <Text variant="bodyStrong" tabular style={styles.rank}>
            {rank ?? '–'}
          </Text>
          <Avatar name={names.getFullName(userId)} />
        </Row>
      }
      trailing={
        <Row>
          {winRatio !== null && <Caption tabular>{formatRecord(standing)}</Caption>}
          <Text variant="bodyStrong" align="right" tabular style={styles.percent}>
            {winRatio === null ? '–' : formatPercent(winRatio)}
          </Text>
        </Row>
      }
    >
      {streakText && (
        <Row gap="xxs">
          {streak > 0 && <Icon name="fire" size={14} color="warning" />}
          <Text
            variant="label"
            color={streak > 0 ? 'warning' : 'textSecondary'}
            style={styles.streak}
          >
            {streakText}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18 },
  streak: { flexShrink: 1 },
  percent: { minWidth: 44 },
});
