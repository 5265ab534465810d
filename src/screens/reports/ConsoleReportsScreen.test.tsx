import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Report, RevenueTotals } from '@/api/generated/api.schemas';
import { buildClub } from '@test/builders/clubs';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton, selectRadio } from '@test/userActions';

import { ConsoleReportsScreen } from './ConsoleReportsScreen';

const REPORT_PATH = '/clubs/club-1/report';

function buildTotals(net: number): RevenueTotals {
  return { sales: net, discounts: 0, refunds: 0, writeOffs: 0, net, collected: 0, returned: 0 };
}

const REPORT: Report = {
  currency: 'USD',
  revenue: {
    totals: buildTotals(7500),
    days: [
      { date: '2027-05-30', totals: buildTotals(6000) },
      { date: '2027-05-31', totals: buildTotals(-1500) },
      { date: '2027-06-01', totals: buildTotals(3000) },
    ],
    kinds: [{ targetType: 'booking', totals: buildTotals(7500) }],
  },
  courtUse: {
    usedMinutes: 240,
    availableMinutes: 480,
    cells: [
      { weekday: 1, hour: 9, usedMinutes: 60, availableMinutes: 240 },
      { weekday: 2, hour: 18, usedMinutes: 180, availableMinutes: 240 },
    ],
  },
};

async function renderReports(report = REPORT) {
  mockApi.get('/clubs/club-1', buildClub());
  mockApi.get(REPORT_PATH, report);
  const result = await renderScreen(ConsoleReportsScreen, { params: { clubId: 'club-1' } });
  await screen.findByText('How it adds up');
  return result;
}

const getRequestedRange = () => mockApi.getRequests('GET', REPORT_PATH).at(-1)?.query;
const getRevenueChart = () => screen.getByRole('slider', { name: 'Revenue chart' });

async function selectPreviousBar() {
  await fireEvent(getRevenueChart(), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

test("requests the 30 days up to the club's today", async () => {
  await renderReports();

  expect(getRequestedRange()).toEqual({ from: '2027-05-03', to: '2027-06-01' });
});

test('steps back to the previous calendar month', async () => {
  await renderReports();

  await selectRadio('Month');
  await pressButton('Earlier period');

  await waitFor(() =>
    expect(getRequestedRange()).toEqual({ from: '2027-05-01', to: '2027-05-31' }),
  );
});

test('a screen reader steps through the days', async () => {
  await renderReports();

  await selectPreviousBar();

  expect(getRevenueChart()).toHaveAccessibilityValue({ text: 'Mon, May 31: −$15.00' });
});

test('a tap selects the bar under it', async () => {
  await renderReports();
  await fireEvent(getRevenueChart(), 'layout', { nativeEvent: { layout: { width: 330 } } });

  await fireEvent(getRevenueChart(), 'responderRelease', {
    nativeEvent: { locationX: 70, locationY: 50 },
  });

  expect(screen.getByText('Sun, May 30')).toBeOnTheScreen();
});

test('a year is charted by month', async () => {
  await renderReports();
  await selectRadio('Year');
  await screen.findByText('June');

  await selectPreviousBar();

  expect(getRevenueChart()).toHaveAccessibilityValue({ text: 'May: $45.00' });
});

test('the heat map starts on the busiest hour', async () => {
  await renderReports();

  expect(
    screen.getByRole('slider', { name: 'Court use by weekday and hour' }),
  ).toHaveAccessibilityValue({
    text: 'Tuesdays, 6 PM: 75%',
  });
});

test('a period with no activity has text instead of charts', async () => {
  await renderReports({
    ...REPORT,
    revenue: {
      totals: buildTotals(0),
      days: [{ date: '2027-06-01', totals: buildTotals(0) }],
      kinds: [],
    },
    courtUse: { usedMinutes: 0, availableMinutes: 0, cells: [] },
  });

  expect(screen.getByText(/No revenue in this period/)).toBeOnTheScreen();
  expect(screen.queryByRole('slider')).not.toBeOnTheScreen();
});

test('shares the export with exactly one byte order mark', async () => {
  const content = '\uFEFFPlayer\nZoë\n';
  mockApi.get(`${REPORT_PATH}/export`, () => new Response(content));
  const { services } = await renderReports();

  await pressButton('Export payments as CSV');

  await waitFor(() =>
    expect(services.shareSheet.files).toEqual([
      { name: 'payments-2027-05-03-to-2027-06-01.csv', mimeType: 'text/csv', content },
    ]),
  );
});
