import { selectCourts } from './selectCourts';

/** The instant at which every rotation is on its first page. */
const NOW = 0;

function selectLabels(courtCount: number, calledLabel: string): string[] {
  const labels = Array.from({ length: courtCount }, (_, index) => String(index + 1));
  const courts = labels.map((label) => ({
    id: label,
    label,
    gameStartedAt: label === calledLabel ? new Date(NOW).toISOString() : null,
  }));
  return selectCourts(courts, NOW).map((court) => court.label);
}

test('keeps the order of the courts when every page is shown during a call', () => {
  expect(selectLabels(28, '28')).toEqual(['1', '2', '3', '4']);
});

test('shows a called court first when the rotation outlasts a call', () => {
  expect(selectLabels(29, '29')).toEqual(['29', '1', '2', '3']);
});
