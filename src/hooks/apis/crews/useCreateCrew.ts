import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createCrew } from '@/api/generated/crews';

export function useCreateCrew() {
  const [id] = useState(randomUUID);
  return useMutation({ mutationFn: (name: string) => createCrew({ id, name }) });
}
