import type { ListMembersParams } from '@/api/generated/api.schemas';
import { listMembers } from '@/api/generated/members';

import { usePagedQuery } from '../usePagedQuery';

export function useMembers(clubId: string, params: Pick<ListMembersParams, 'search' | 'filter'>) {
  return usePagedQuery({
    queryKey: ['members', clubId, params],
    fetchPage: (cursor) => listMembers(clubId, { ...params, cursor }),
  });
}
