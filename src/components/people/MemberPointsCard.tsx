import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAdjustPoints } from '@/hooks/apis/members/useAdjustPoints';
import {
  Button,
  Caption,
  ChipField,
  ConfirmSheet,
  HighlightCard,
  IntegerField,
  Row,
  Stack,
  Text,
  TextField,
} from '@/shared/components';
import { createIntegerSchema, createRequiredTextSchema } from '@/shared/helpers/schemas';
import { formatCount } from '@/shared/helpers/text';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useDisclosure } from '@/shared/hooks/useDisclosure';
import { useZodForm } from '@/shared/hooks/useZodForm';

const pointsSchema = createIntegerSchema(1, 1_000_000);

const adjustmentSchema = z
  .object({
    sign: z.number(),
    points: pointsSchema,
    reason: createRequiredTextSchema('Enter a reason.', 200),
  })
  .transform(({ sign, points, reason }) => ({ points: sign * points, reason }));

const SIGN_OPTIONS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Remove' },
];

type MemberPointsProps = { clubId: string; userId: string; balance: number };

export function MemberPointsCard(props: MemberPointsProps) {
  const sheet = useDisclosure();
  return (
    <HighlightCard>
      <Row gap="md">
        <Stack fill gap="xxs">
          <Caption color="onInverseSecondary">Reward balance</Caption>
          <Text variant="headline" color="onInverse">
            {formatCount(props.balance, 'point')}
          </Text>
        </Stack>
        <Button requiresNetwork variant="accent" size="small" label="Adjust" onPress={sheet.open} />
      </Row>
      {sheet.isOpen && <AdjustPointsSheet {...props} onClose={sheet.close} />}
    </HighlightCard>
  );
}

function AdjustPointsSheet({
  clubId,
  userId,
  balance,
  onClose,
}: MemberPointsProps & { onClose: () => void }) {
  const adjustPoints = useAdjustPoints(clubId, userId);
  const [id] = useState(randomUUID);
  const { control, handleSubmit } = useZodForm(adjustmentSchema, {
    sign: 1,
    points: '',
    reason: '',
  });
  const [sign, pointsText] = useWatch({ control, name: ['sign', 'points'] });
  const points = pointsSchema.safeParse(pointsText).data;

  function handleAdjusted() {
    showSuccessToast('Points adjusted');
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title="Adjust points"
      confirmLabel={sign > 0 ? 'Add points' : 'Remove points'}
      cancelLabel="Cancel"
      loading={adjustPoints.isPending}
      error={adjustPoints.error}
      onConfirm={handleSubmit((body) =>
        adjustPoints.mutate({ id, ...body }, { onSuccess: handleAdjusted }),
      )}
      onClose={onClose}
    >
      <ChipField
        hideLabel
        control={control}
        name="sign"
        label="Add or remove"
        layout="fill"
        options={SIGN_OPTIONS}
      />
      <IntegerField
        control={control}
        name="points"
        label="Points"
        hint={
          points
            ? `New balance: ${formatCount(balance + sign * points, 'point')}`
            : `Balance: ${formatCount(balance, 'point')}`
        }
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="The member sees this, with your name."
      />
    </ConfirmSheet>
  );
}
