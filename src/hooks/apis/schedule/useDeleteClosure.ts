import { useMutation } from '@tanstack/react-query';

import { deleteClosure } from '@/api/generated/closures';

export function useDeleteClosure(closureId: string) {
  return useMutation({ mutationFn: () => deleteClosure(closureId), meta: { errorToast: false } });
}
