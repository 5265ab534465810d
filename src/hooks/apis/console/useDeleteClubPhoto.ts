import { useMutation } from '@tanstack/react-query';

import { deleteClubPhoto } from '@/api/generated/clubs';

export function useDeleteClubPhoto(clubId: string) {
  return useMutation({ mutationFn: () => deleteClubPhoto(clubId), meta: { errorToast: false } });
}
