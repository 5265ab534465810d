import { useMutation } from '@tanstack/react-query';

import type { UpdateClubBody } from '@/api/generated/api.schemas';
import { updateClub } from '@/api/generated/clubs';

export function useUpdateClub(clubId: string) {
  return useMutation({ mutationFn: (body: UpdateClubBody) => updateClub(clubId, body) });
}
