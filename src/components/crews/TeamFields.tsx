import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { ChipGroup } from '@/shared/components';

import { type MatchFormValues, resizeTeams, TEAM_LABELS, type TeamName } from './matchFormValues';
import type { PlayerNames } from './playerNames';
import { TeamCard } from './TeamCard';
import { TeamSheet } from './TeamSheet';

const SCORE_FIELDS = { teamA: 'scoreA', teamB: 'scoreB' } as const;
const TEAM_SIZE_OPTIONS = [
  { value: 2, label: 'Doubles' },
  { value: 1, label: 'Singles' },
] as const;

type TeamFieldsProps = {
  values: MatchFormValues;
  errors: FieldErrors<MatchFormValues>;
  /** The field that the server rejected. */
  rejectedField?: string;
  candidateIds: string[];
  names: PlayerNames;
  onChange: (changes: Partial<MatchFormValues>) => void;
};

export function TeamFields({ values, candidateIds, names, onChange, ...props }: TeamFieldsProps) {
  const [editedTeam, setEditedTeam] = useState<TeamName | null>(null);
  return (
    <>
      {candidateIds.length >= 4 && (
        <ChipGroup
          label="Match type"
          layout="fill"
          options={TEAM_SIZE_OPTIONS}
          value={values.teamSize}
          onChange={(teamSize) => onChange(resizeTeams(values, teamSize))}
        />
      )}
      {(['teamA', 'teamB'] as const).map((team) => (
        <TeamCard
          key={team}
          label={TEAM_LABELS[team]}
          playerIds={values[team]}
          isComplete={values[team].length === values.teamSize}
          names={names}
          score={values[SCORE_FIELDS[team]]}
          error={props.errors[team]?.message}
          isRejected={props.rejectedField === team || props.rejectedField === SCORE_FIELDS[team]}
          onChoosePlayers={() => setEditedTeam(team)}
          onChangeScore={(score) => onChange({ [SCORE_FIELDS[team]]: score })}
        />
      ))}
      {editedTeam && (
        <TeamSheet
          team={editedTeam}
          teams={values}
          candidateIds={candidateIds}
          names={names}
          onChange={onChange}
          onClose={() => setEditedTeam(null)}
        />
      )}
    </>
  );
}
