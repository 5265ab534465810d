import { useQuery } from '@tanstack/react-query';

import type { GetReportParams } from '@/api/generated/api.schemas';
import { getReport } from '@/api/generated/reports';

export function useReport(clubId: string, { from, to }: GetReportParams) {
  return useQuery({
    queryKey: ['report', clubId, from, to],
    queryFn: () => getReport(clubId, { from, to }),
  });
}
