import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { SessionDetail } from '@/api/generated/api.schemas';
import { Caption, ChipField, TextField } from '@/shared/components';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '@/shared/helpers/schemas';
import { describeFreeCancellation } from '@/shared/payments/refundText';

const PARTY_SIZE_OPTIONS = [1, 2, 3, 4].map((size) => ({
  value: size,
  label: size === 1 ? 'Just me' : String(size),
  'aria-label': size === 1 ? 'Just me' : `Party of ${size}`,
}));

// The form keeps the names of hidden guest fields, so a smaller party loses no typing.
export const partySchema = z
  .object({ partySize: z.number(), guestNames: z.array(z.string()) })
  .transform(({ partySize, guestNames }) => ({
    partySize,
    guestNames: guestNames.slice(0, partySize - 1),
  }))
  .pipe(
    z.object({
      partySize: z.number(),
      guestNames: z.array(createOptionalTextSchema(MAX_NAME_LENGTH)),
    }),
  );

export type Party = z.output<typeof partySchema>;

export const DEFAULT_PARTY: Party = { partySize: 1, guestNames: ['', '', ''] };

type PartyFieldsProps = { session: SessionDetail; control: Control<Party, unknown, Party> };

export function PartyFields({ session, control }: PartyFieldsProps) {
  const partySize = useWatch({ control, name: 'partySize' });
  return (
    <>
      <ChipField
        control={control}
        name="partySize"
        label="How many of you?"
        options={PARTY_SIZE_OPTIONS}
      />
      <Caption>{describeTerms(session, partySize)}</Caption>
      {Array.from({ length: partySize - 1 }, (_, index) => (
        <TextField
          key={index}
          control={control}
          name={`guestNames.${index}`}
          label={`Guest ${index + 1}`}
          hideLabel
          placeholder={`Guest ${index + 1}'s name (optional)`}
          autoCapitalize="words"
          autoComplete="off"
        />
      ))}
    </>
  );
}

function describeTerms({ spotsLeft, cancelDeadline }: SessionDetail, partySize: number): string {
  if (partySize > spotsLeft) {
    return partySize === 1
      ? "This session is full. If a spot opens, we'll hold it for you for 15 minutes."
      : `There isn't room for ${partySize} yet. If spots open, we'll hold them for you for 15 minutes.`;
  }
  return cancelDeadline
    ? `${describeFreeCancellation(cancelDeadline)}.`
    : "It's too close to the start for a refund once you join.";
}
