import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Caption,
  Divider,
  MoneyField,
  Row,
  SectionHeader,
  Stack,
  TimeField,
  WeekdaysField,
} from '@/shared/components';
import { SLOT_MINUTES } from '@/shared/courtGrid/model';
import { formatMoneyCompact, parseMoney } from '@/shared/helpers/money';
import { createMoneySchema, timeSchema } from '@/shared/helpers/schemas';

const MAX_RULE_COUNT = 20;
const SLOTS_PER_HOUR = 60 / SLOT_MINUTES;
const NEW_RULE = { weekdays: [1, 2, 3, 4, 5], startTime: '17:00', endTime: '20:00', price: '' };

export function createPriceSchema(currency: string) {
  const ruleSchema = z.object({
    weekdays: z.array(z.number()).min(1, 'Pick at least one day.'),
    startTime: timeSchema,
    endTime: timeSchema,
    price: createMoneySchema(currency),
  });
  return z.object({ slotPrice: createMoneySchema(currency), priceRules: z.array(ruleSchema) });
}

type PriceValues = z.input<ReturnType<typeof createPriceSchema>>;

/** The fields of `createPriceSchema`. Render them inside a `FormProvider`. */
export function PriceFields({ currency }: { currency: string }) {
  const { control } = useFormContext<PriceValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'priceRules' });

  return (
    <>
      <SlotPriceField name="slotPrice" label="Standard price" currency={currency} />
      {fields.map(({ id }, index) => (
        <PriceRuleFields
          key={id}
          index={index}
          currency={currency}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_RULE_COUNT && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label="Add a peak price"
          onPress={() => append(NEW_RULE)}
        />
      )}
      <Caption>
        {fields.length > 1
          ? 'Where two peak prices overlap, the first applies.'
          : "Charge more when you're busy, or less when you're quiet."}{' '}
        Existing bookings keep their price.
      </Caption>
    </>
  );
}

type PriceRuleFieldsProps = { index: number; currency: string; onRemove: () => void };

function PriceRuleFields({ index, currency, onRemove }: PriceRuleFieldsProps) {
  const { control } = useFormContext<PriceValues>();
  const path = `priceRules.${index}` as const;
  const [startTime, endTime] = useWatch({
    control,
    name: [`${path}.startTime`, `${path}.endTime`],
  });
  const title = `Peak price ${index + 1}`;

  return (
    <Stack gap="sm">
      <Divider bold />
      <SectionHeader title={title} action={{ label: 'Remove', onPress: onRemove }} />
      <WeekdaysField hideLabel control={control} name={`${path}.weekdays`} label="Days" />
      <Row>
        <TimeField fill hideLabel control={control} name={`${path}.startTime`} label="From" />
        <Caption>to</Caption>
        <TimeField fill hideLabel control={control} name={`${path}.endTime`} label="Until" />
      </Row>
      {endTime <= startTime && <Caption>Ends the next day.</Caption>}
      <SlotPriceField hideLabel name={`${path}.price`} label={title} currency={currency} />
    </Stack>
  );
}

type SlotPriceFieldProps = {
  name: 'slotPrice' | `priceRules.${number}.price`;
  label: string;
  currency: string;
  hideLabel?: boolean;
};

function SlotPriceField(props: SlotPriceFieldProps) {
  const { control } = useFormContext<PriceValues>();
  const price = parseMoney(useWatch({ control, name: props.name }) ?? '', props.currency);
  const hourlyPrice = price ? formatMoneyCompact(price * SLOTS_PER_HOUR, props.currency) : null;
  return (
    <MoneyField
      {...props}
      control={control}
      suffix="for 30 min"
      hint={hourlyPrice ? `That's ${hourlyPrice} an hour.` : undefined}
    />
  );
}
