import { useController, type Control } from 'react-hook-form';
import { z } from 'zod';

import { ChipGroup, DecimalField, Notice, Stack, TextField } from '@/shared/components';
import { createRequiredTextSchema, skillSchema } from '@/shared/helpers/schemas';
import { formatSkill, SKILL_OPTIONS } from '@/shared/helpers/skill';

import { getSkillLevel } from './skillLevels';

export const profileSchema = z.object({
  displayName: createRequiredTextSchema('Enter your name.'),
  skill: skillSchema,
});

type ProfileControl = Control<
  z.input<typeof profileSchema>,
  unknown,
  z.output<typeof profileSchema>
>;

const SKILL_OPTION_ROWS = [SKILL_OPTIONS.slice(0, 4), SKILL_OPTIONS.slice(4)];

export function ProfileFields({ control }: { control: ProfileControl }) {
  const { field } = useController({ control, name: 'skill' });
  const skill = skillSchema.safeParse(field.value).data;
  const level = skill === undefined ? null : getSkillLevel(skill);

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Other players see this in sessions and queues."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Stack gap="sm">
        <DecimalField
          control={control}
          name="skill"
          label="Skill rating"
          placeholder="Pick one below, or type your own"
        />
        {SKILL_OPTION_ROWS.map((options, index) => (
          <ChipGroup
            key={index}
            label={index === 0 ? 'Lower ratings' : 'Higher ratings'}
            options={options}
            value={skill}
            onChange={(newSkill) => field.onChange(formatSkill(newSkill))}
          />
        ))}
      </Stack>
      <Notice
        icon="tennis-ball"
        title={level?.name ?? 'Not sure?'}
        message={
          level?.description ?? 'Most casual players are 2.5 to 3.0. You can change it later.'
        }
      />
    </>
  );
}
