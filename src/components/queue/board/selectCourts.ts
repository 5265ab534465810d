import type { QueueCourt } from '@/api/generated/api.schemas';

import { getRotationDurationMs, selectPage } from './selectPage';

const COURTS_PER_PAGE = 4;
/** How long a court stays highlighted after its players are called. */
const CALL_DURATION_MS = 60_000;

export function isCourtCalled({ gameStartedAt }: QueueCourt, now: number): boolean {
  return gameStartedAt !== null && now - Date.parse(gameStartedAt) < CALL_DURATION_MS;
}

/** The courts to show at `now`. Called courts come first if a call could end before its page. */
export function selectCourts(courts: QueueCourt[], now: number): QueueCourt[] {
  if (getRotationDurationMs(courts.length, COURTS_PER_PAGE) <= CALL_DURATION_MS) {
    return selectPage(courts, COURTS_PER_PAGE, now);
  }
  const calledCourts = courts.filter((court) => isCourtCalled(court, now));
  const otherCourts = courts.filter((court) => !isCourtCalled(court, now));
  return [
    ...selectPage(calledCourts, COURTS_PER_PAGE, now),
    ...selectPage(otherCourts, COURTS_PER_PAGE, now),
  ].slice(0, COURTS_PER_PAGE);
}
