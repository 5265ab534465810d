import { useState } from 'react';

import type { Report } from '@/api/generated/api.schemas';
import { Caption, Card } from '@/shared/components';
import { formatMoney } from '@/shared/helpers/money';

import { ChartHeader } from './ChartHeader';
import { createDailyBars, createMonthlyBars } from './revenueBars';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ report, isMonthly }: { report: Report; isMonthly: boolean }) {
  const { currency, revenue } = report;
  const bars = isMonthly ? createMonthlyBars(revenue.days) : createDailyBars(revenue.days);
  const [selectedIndex, setSelectedIndex] = useState(bars.length - 1);
  const hasRevenue = bars.some(({ amount }) => amount !== 0);
  const selectedBar = hasRevenue ? bars[selectedIndex] : undefined;

  return (
    <Card>
      <ChartHeader
        total={{ label: 'Revenue', value: formatMoney(revenue.totals.net, currency) }}
        selection={
          selectedBar && {
            label: selectedBar.label,
            value: formatMoney(selectedBar.amount, currency),
          }
        }
      />
      {hasRevenue ? (
        <RevenueChart
          bars={bars}
          currency={currency}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      ) : (
        <Caption>No revenue in this period. Try an earlier or a longer one.</Caption>
      )}
    </Card>
  );
}
