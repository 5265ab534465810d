import { useMutation } from '@tanstack/react-query';

import { deleteCrewResult } from '@/api/generated/crews';

export function useDeleteResult(resultId: string) {
  return useMutation({ mutationFn: () => deleteCrewResult(resultId), meta: { errorToast: false } });
}
