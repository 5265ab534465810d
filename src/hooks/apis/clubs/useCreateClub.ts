import { useMutation } from '@tanstack/react-query';

import type { CreateClubBody } from '@/api/generated/api.schemas';
import { createClub } from '@/api/generated/clubs';

export function useCreateClub() {
  return useMutation({ mutationFn: (body: CreateClubBody) => createClub(body) });
}
