import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateMe } from './requests';
import { ME_QUERY_KEY } from './useMe';

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Parameters<typeof updateMe>[0]) => updateMe(changes),
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
  });
}
