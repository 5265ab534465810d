import type { ReactNode } from 'react';

import { useMe } from '@/hooks/apis/account/useMe';
import type { SessionFilter } from '@/hooks/apis/sessions/sessionFilter';
import { Chip, ChipGroup, Row, SelectSheet } from '@/shared/components';
import { formatDate, formatLongDate, listDates } from '@/shared/helpers/dates';
import { formatSkill, formatSkillLabel, SKILL_LEVELS } from '@/shared/helpers/skill';
import { useDisclosure } from '@/shared/hooks/useDisclosure';

const DAY_COUNT = 14;
const NEAR_DAY_LABELS = ['Today', 'Tomorrow'];

type SessionFiltersProps = {
  today: string;
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
  /** More chips, beside the skill chip. */
  children?: ReactNode;
};

export function SessionFilters({ today, filter, onChange, children }: SessionFiltersProps) {
  const skillSheet = useDisclosure();
  const mySkill = useMe().data?.skill ?? null;
  const dayOptions = listDates(today, DAY_COUNT).map((date, index) => ({
    value: date,
    label: NEAR_DAY_LABELS[index] ?? formatDate(date, 'EEE d'),
    'aria-label': NEAR_DAY_LABELS[index] ?? formatLongDate(date),
  }));
  const skillOptions = [
    { value: undefined, label: 'Any level' },
    ...(mySkill === null ? [] : [{ value: mySkill, label: `My level (${formatSkill(mySkill)})` }]),
    ...SKILL_LEVELS.filter((skill) => skill !== mySkill).map((skill) => ({
      value: skill,
      label: formatSkillLabel(skill),
    })),
  ];

  return (
    <>
      <ChipGroup
        label="Day"
        layout="scroll"
        options={[{ value: undefined, label: 'Any day' }, ...dayOptions]}
        value={filter.date}
        onChange={(date) => onChange({ ...filter, date })}
      />
      <Row gap="sm" wrap>
        <Chip
          icon="signal-cellular-2"
          label={filter.skill === undefined ? 'Any level' : formatSkillLabel(filter.skill)}
          selected={filter.skill !== undefined}
          onPress={skillSheet.open}
        />
        {children}
      </Row>
      <SelectSheet
        title="Skill level"
        visible={skillSheet.isOpen}
        onClose={skillSheet.close}
        options={skillOptions}
        value={filter.skill}
        onSelect={(skill) => onChange({ ...filter, skill })}
      />
    </>
  );
}
