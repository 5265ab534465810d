import { useMutation } from '@tanstack/react-query';

import type { ExportReportParams } from '@/api/generated/api.schemas';
import { exportReport } from '@/api/generated/reports';
import { useServices } from '@/services/ServicesContext';

/** Downloads the club's payments as CSV and opens the share sheet. */
export function useExportReport(clubId: string) {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async ({ from, to }: ExportReportParams) => {
      const text = await exportReport(clubId, { from, to });
      await shareSheet.shareFile({
        name: `payments-${from}-to-${to}.csv`,
        mimeType: 'text/csv',
        // Decoding a response may drop its byte order mark, without which Excel garbles accents.
        content: text.replace(/^\uFEFF?/, '\uFEFF'),
      });
    },
    meta: { invalidate: false },
  });
}
