import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { MatchResult } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { AvatarStack, Caption, Icon, Row, Stack, Text, Touchable } from '@/shared/components';

import { formatMatchDay } from './crewText';
import type { PlayerNames } from './playerNames';

/** Opens the correction form for the match's recorder and the crew's owner. */
export function MatchRow({ result, names }: { result: MatchResult; names: PlayerNames }) {
  const navigation = useNavigation();
  const { id: resultId, crewId, teamA, teamB, scoreA, scoreB } = result;
  const day = formatMatchDay(result.playedAt);
  const label = `${names.getTeamLabel(teamA)} ${scoreA}, ${names.getTeamLabel(teamB)} ${scoreB}, ${day}`;

  const content = (
    <>
      <Team userIds={teamA} names={names} align="left" />
      <Stack gap="sm" align="center">
        <Text variant="headline" color="textSecondary" tabular>
          <Score value={scoreA} isWinner={scoreA > scoreB} /> –{' '}
          <Score value={scoreB} isWinner={scoreB > scoreA} />
        </Text>
        <Row gap="xs">
          <Caption>{day}</Caption>
          {result.canEdit && <Icon name="pencil-outline" size={13} color="textSecondary" />}
        </Row>
      </Stack>
      <Team userIds={teamB} names={names} align="right" />
    </>
  );

  return result.canEdit ? (
    <Touchable
      aria-label={`Edit match: ${label}`}
      onPress={() => navigation.navigate('CorrectMatch', { crewId, resultId })}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

function Score({ value, isWinner }: { value: number; isWinner: boolean }) {
  return (
    <Text variant="headline" color={isWinner ? 'text' : 'textSecondary'}>
      {value}
    </Text>
  );
}

type TeamProps = { userIds: string[]; names: PlayerNames; align: 'left' | 'right' };

function Team({ userIds, names, align }: TeamProps) {
  return (
    <Stack fill gap="xs" align={align === 'left' ? 'flex-start' : 'flex-end'}>
      <AvatarStack names={userIds.map(names.getFullName)} />
      <Caption align={align} numberOfLines={2}>
        {names.getTeamLabel(userIds)}
      </Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
});
