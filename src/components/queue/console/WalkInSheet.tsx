import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { addWalkIn } from '@/api/generated/queue';
import { useQueueCommand } from '@/hooks/apis/queue/useQueueCommand';
import { BottomSheet, Button, ErrorNotice, TextField } from '@/shared/components';
import { createRequiredTextSchema } from '@/shared/helpers/schemas';
import { useZodForm } from '@/shared/hooks/useZodForm';

const schema = z.object({ name: createRequiredTextSchema("Enter the player's name.") });

export function WalkInSheet({ sessionId, onClose }: { sessionId: string; onClose: () => void }) {
  const addCommand = useQueueCommand(sessionId, addWalkIn, { errorToast: false });
  const form = useZodForm(schema, { name: '' });
  const [id] = useState(randomUUID);
  const submitForm = form.handleSubmit(({ name }) =>
    addCommand.mutate({ id, name }, { onSuccess: onClose }),
  );

  return (
    <BottomSheet
      visible
      title="Add a walk-in"
      subtitle="No account needed. They can follow their turn on the board."
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={addCommand.error} />
          <Button
            requiresNetwork
            label="Add to the stack"
            loading={addCommand.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
