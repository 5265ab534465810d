import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateMe } from '@/api/generated/account';
import type { UpdateMeBody } from '@/api/generated/api.schemas';

import { ME_QUERY_KEY } from './useMe';

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: UpdateMeBody) => updateMe(changes),
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
  });
}
