import type { Court, SessionSummary } from '@/api/generated/api.schemas';
import { formatCount, formatNameList } from '@/shared/helpers/text';

const MAX_NAMED_COURT_COUNT = 3;

export function isSessionOpen({ status }: SessionSummary): boolean {
  return status === 'scheduled' || status === 'live';
}

/** "Court 1", "Courts 1–4", "North, South" or "6 courts". Empty with no courts. */
export function formatCourts(courts: Pick<Court, 'label'>[]): string {
  const numbers = courts.map(({ label }) => Number(/^Court (\d+)$/.exec(label)?.[1]));
  const [firstNumber = NaN] = numbers;
  if (courts.length > 1 && numbers.every((number, index) => number === firstNumber + index)) {
    return `Courts ${firstNumber}–${numbers.at(-1)}`;
  }
  return courts.length > MAX_NAMED_COURT_COUNT
    ? formatCount(courts.length, 'court')
    : courts.map(({ label }) => label).join(', ');
}

/** "Just you" or "Party of 3". */
export function formatParty(partySize: number): string {
  return partySize === 1 ? 'Just you' : `Party of ${partySize}`;
}

/** "With Ana and 1 guest", or null for a party of one. */
export function formatGuests(party: { partySize: number; guestNames: string[] }): string | null {
  if (party.partySize === 1) return null;
  const unnamedCount = party.partySize - 1 - party.guestNames.length;
  const unnamedGuests = unnamedCount > 0 ? [formatCount(unnamedCount, 'guest')] : [];
  return `With ${formatNameList([...party.guestNames, ...unnamedGuests])}`;
}

/** "22 of 24 playing" */
export function formatAttendance({ capacity, spotsLeft }: SessionSummary): string {
  return `${capacity - spotsLeft} of ${capacity} playing`;
}
