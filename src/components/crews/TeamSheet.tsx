import { Avatar, BottomSheet, Button, OptionRow, SheetList } from '@/shared/components';

import {
  OPPOSING_TEAM,
  TEAM_LABELS,
  type TeamName,
  type Teams,
  togglePlayer,
} from './matchFormValues';
import type { PlayerNames } from './playerNames';

type TeamSheetProps = {
  team: TeamName;
  teams: Teams;
  candidateIds: string[];
  names: PlayerNames;
  onChange: (teams: Teams) => void;
  onClose: () => void;
};

export function TeamSheet({ team, teams, candidateIds, names, ...props }: TeamSheetProps) {
  const opposingTeam = OPPOSING_TEAM[team];
  return (
    <BottomSheet
      visible
      title={TEAM_LABELS[team]}
      subtitle={teams.teamSize === 1 ? 'Choose one player' : 'Choose two players'}
      footer={<Button label="Done" onPress={props.onClose} />}
      scroll={false}
      onClose={props.onClose}
    >
      <SheetList
        data={candidateIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <OptionRow
            role="checkbox"
            title={names.getFullName(id)}
            subtitle={
              teams[opposingTeam].includes(id) ? `On ${TEAM_LABELS[opposingTeam]}` : undefined
            }
            leading={<Avatar name={names.getFullName(id)} />}
            selected={teams[team].includes(id)}
            onPress={() => props.onChange(togglePlayer(teams, team, id, candidateIds))}
          />
        )}
      />
    </BottomSheet>
  );
}
