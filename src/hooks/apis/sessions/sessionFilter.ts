import type { ListClubSessionsParams } from '@/api/generated/api.schemas';

export type SessionFilter = Pick<ListClubSessionsParams, 'date' | 'skill'>;

export function isFilterEmpty({ date, skill }: SessionFilter): boolean {
  return date === undefined && skill === undefined;
}
