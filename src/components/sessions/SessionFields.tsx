import { type Control, useWatch } from 'react-hook-form';

import type { Club, CreateSessionBody } from '@/api/generated/api.schemas';
import {
  DateField,
  IntegerField,
  MoneyField,
  MultiChipField,
  Row,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from '@/shared/components';
import { SKILL_OPTIONS } from '@/shared/helpers/skill';
import { listRepeatOptions } from '@/shared/helpers/weeklyRepeat';

import type { SessionFormValues } from './sessionFormSchema';

const MINUTE_STEP = 15;

type SessionFieldsProps = {
  control: Control<SessionFormValues, unknown, CreateSessionBody>;
  club: Club;
  canRepeat: boolean;
};

export function SessionFields(props: SessionFieldsProps) {
  const { control, club } = props;
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Name"
        placeholder="Saturday Social"
        autoCapitalize="words"
      />
      <TextField control={control} name="format" label="Format" placeholder="Doubles" />
      <ScheduleFields {...props} />
      <MultiChipField
        control={control}
        name="courtIds"
        label="Courts"
        hint="Nobody else can book these during the session. The queue needs at least one."
        options={club.courts.map(({ id, label }) => ({ value: id, label }))}
      />
      <Row gap="md">
        <IntegerField fill control={control} name="capacity" label="Spots" />
        <MoneyField
          fill
          control={control}
          name="price"
          label="Price per player"
          currency={club.currency}
          hint="0 makes it free."
        />
      </Row>
      <Row gap="md">
        <SelectField
          fill
          control={control}
          name="skillMin"
          label="Lowest level"
          options={SKILL_OPTIONS}
        />
        <SelectField
          fill
          control={control}
          name="skillMax"
          label="Highest level"
          options={SKILL_OPTIONS}
        />
      </Row>
      {club.features.queue && (
        <SwitchField
          control={control}
          name="mixesFoursomes"
          label="Mix up the foursomes"
          description="Players meet more partners, instead of the same four staying together."
        />
      )}
    </>
  );
}

function ScheduleFields({ control, club, canRepeat }: SessionFieldsProps) {
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  return (
    <>
      <DateField control={control} name="date" label="Date" minDate={club.today} />
      <Row gap="md">
        <TimeField
          fill
          control={control}
          name="startTime"
          label="Starts"
          minuteStep={MINUTE_STEP}
        />
        <TimeField
          fill
          control={control}
          name="endTime"
          label="Ends"
          minuteStep={MINUTE_STEP}
          hint={endTime <= startTime ? 'The next day' : undefined}
        />
      </Row>
      {canRepeat && (
        <SelectField
          control={control}
          name="weekCount"
          label="Repeat"
          options={listRepeatOptions(date)}
        />
      )}
    </>
  );
}
