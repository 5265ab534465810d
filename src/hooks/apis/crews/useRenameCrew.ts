import { useMutation } from '@tanstack/react-query';

import { renameCrew } from '@/api/generated/crews';

export function useRenameCrew(crewId: string) {
  return useMutation({ mutationFn: (name: string) => renameCrew(crewId, { name }) });
}
