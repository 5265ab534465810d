import { Fragment, useState } from 'react';

import type { Club } from '@/api/generated/api.schemas';
import { useExportReport } from '@/hooks/apis/reports/useExportReport';
import { useReport } from '@/hooks/apis/reports/useReport';
import { ActionBar, QueryView, Screen } from '@/shared/components';

import { CourtUseCard } from './CourtUseCard';
import { PeriodPicker, type PeriodSelection } from './PeriodPicker';
import { getReportPeriod } from './reportPeriod';
import { RevenueByKind, RevenueStatement } from './RevenueBreakdown';
import { RevenueCard } from './RevenueCard';

export function ClubReport({ club }: { club: Club }) {
  const [selection, setSelection] = useState<PeriodSelection>({ length: 'last30Days', offset: 0 });
  const period = getReportPeriod(selection.length, club.today, selection.offset);
  const reportQuery = useReport(club.id, period);
  const exportReport = useExportReport(club.id);

  return (
    <Screen
      title="Reports"
      subtitle={club.name}
      query={reportQuery}
      pinned={<PeriodPicker value={selection} periodLabel={period.label} onChange={setSelection} />}
      footer={
        <ActionBar
          action={{
            label: 'Export payments as CSV',
            icon: 'export-variant',
            variant: 'tonal',
            loading: exportReport.isPending,
            requiresNetwork: true,
            onPress: () => exportReport.mutate(period),
          }}
        />
      }
    >
      <QueryView query={reportQuery} skeleton="detail">
        {(report) => (
          // The key resets each chart's selection when the period changes.
          <Fragment key={`${selection.length} ${period.label}`}>
            <RevenueCard report={report} isMonthly={selection.length === 'year'} />
            <RevenueByKind report={report} />
            <CourtUseCard courtUse={report.courtUse} />
            <RevenueStatement report={report} />
          </Fragment>
        )}
      </QueryView>
    </Screen>
  );
}
