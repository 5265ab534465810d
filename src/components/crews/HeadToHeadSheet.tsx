import type { CrewStanding } from '@/api/generated/api.schemas';
import { BottomSheet, SectionLabel, Stack, Text } from '@/shared/components';
import { joinDetails } from '@/shared/helpers/text';

import { describeRecord, formatStreak } from './crewText';
import { HeadToHeadRow } from './HeadToHeadRow';
import type { PlayerNames } from './playerNames';

type HeadToHeadSheetProps = {
  standing: CrewStanding;
  names: PlayerNames;
  periodLabel: string;
  onClose: () => void;
};

export function HeadToHeadSheet({ standing, names, periodLabel, onClose }: HeadToHeadSheetProps) {
  return (
    <BottomSheet
      visible
      title={names.getFullName(standing.userId)}
      subtitle={joinDetails(periodLabel, describeRecord(standing), formatStreak(standing.streak))}
      onClose={onClose}
    >
      <SectionLabel title="Head to head" />
      <Stack gap="none">
        {standing.headToHead.map((record) => (
          <HeadToHeadRow key={record.opponentId} record={record} names={names} />
        ))}
        {standing.headToHead.length === 0 && <Text color="textSecondary">No games yet</Text>}
      </Stack>
    </BottomSheet>
  );
}
