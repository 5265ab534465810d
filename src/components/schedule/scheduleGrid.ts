import type { Reservation, Schedule, Settlement } from '@/api/generated/api.schemas';
import type { Tone } from '@/shared/components';
import { type GridBlock, type GridSlot, overlapsRange } from '@/shared/courtGrid/model';
import { formatPrice } from '@/shared/helpers/money';
import { getPlayerName } from '@/shared/helpers/playerName';

export type ScheduleBlock = GridBlock & { reservation: Reservation };

type Status = { label: string; tone?: Tone };

const PAYMENT_STATUSES: Partial<Record<Settlement, Status>> = {
  due: { label: 'To collect', tone: 'warning' },
  writtenOff: { label: 'Waived', tone: 'success' },
};

export function getReservationTitle({ title }: Reservation): string {
  return getPlayerName({ displayName: title });
}

/** A status with no tone is drawn hatched. */
export function getReservationStatus({ kind, held, noShow, payment }: Reservation): Status {
  if (kind === 'closure') return { label: 'Closed' };
  if (kind === 'session') return { label: 'Session', tone: 'primary' };
  if (held) return { label: 'On hold', tone: 'neutral' };
  if (noShow) return { label: 'No-show', tone: 'error' };
  if (!payment?.amount) return { label: 'Free', tone: 'success' };
  return PAYMENT_STATUSES[payment.settlement] ?? { label: 'Paid', tone: 'success' };
}

export function createScheduleGrid({ slots, reservations, currency }: Schedule): {
  slots: GridSlot[];
  blocks: ScheduleBlock[];
} {
  const visibleReservations = reservations.filter((item) =>
    slots.some((slot) => overlapsRange(slot, item)),
  );
  return {
    slots: slots.map(({ start, end, price, ended, closed }) => ({
      start,
      end,
      text: closed ? 'Closed' : formatPrice(price, currency),
      disabled: ended,
    })),
    blocks: visibleReservations.map((reservation) => {
      const { courtId, start, end, kind } = reservation;
      const { label, tone } = getReservationStatus(reservation);
      const subtitle = kind === 'lesson' ? 'Lesson' : label;
      return {
        courtId,
        start,
        end,
        title: getReservationTitle(reservation),
        subtitle,
        tone,
        reservation,
      };
    }),
  };
}

/** The start of the first slot that is bookable, or that is closed and has an unfinished session. */
export function findInitialTime({ slots, reservations }: Schedule, now: number) {
  const sessions = reservations.filter(
    ({ kind, end }) => kind === 'session' && Date.parse(end) > now,
  );
  return slots.find((slot) =>
    slot.closed ? sessions.some((session) => overlapsRange(slot, session)) : !slot.ended,
  )?.start;
}
