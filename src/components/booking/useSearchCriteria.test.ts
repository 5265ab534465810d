import { act, renderHook } from '@testing-library/react-native';

import { useSearchCriteria } from './useSearchCriteria';

const EVENING_CRITERIA = { date: '2027-06-01', startTime: '19:00', minutes: 90 };

function advanceHours(hourCount: number) {
  return act(() => jest.advanceTimersByTime(hourCount * 60 * 60_000));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-01T09:00') }));

test('the default start time follows the clock', async () => {
  const { result } = await renderHook(useSearchCriteria);

  await advanceHours(8);

  expect(result.current.criteria).toEqual({ date: '2027-06-01', startTime: '17:30', minutes: 60 });
});

test("keeps the user's criteria during their date", async () => {
  const { result } = await renderHook(useSearchCriteria);
  await act(() => result.current.setCriteria(EVENING_CRITERIA));

  await advanceHours(8);

  expect(result.current.criteria).toEqual(EVENING_CRITERIA);
});

test("discards the user's criteria after their date", async () => {
  const { result } = await renderHook(useSearchCriteria);
  await act(() => result.current.setCriteria(EVENING_CRITERIA));

  await advanceHours(24);

  expect(result.current.criteria).toEqual({ date: '2027-06-02', startTime: '09:30', minutes: 60 });
});
