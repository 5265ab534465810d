import type { ClubAvailability } from '@/api/generated/api.schemas';
import { EmptyState } from '@/shared/components';
import { addDaysToDate, formatDate } from '@/shared/helpers/dates';

type NoSlotsStateProps = { availability: ClubAvailability; onDateChange: (date: string) => void };

export function hasBookableSlots({ date, lastDate, courts, slots }: ClubAvailability): boolean {
  return date <= lastDate && courts.length > 0 && slots.some(({ past }) => !past);
}

function describeCause({ date, lastDate, slots }: ClubAvailability) {
  if (date > lastDate) {
    const message = `This club takes bookings until ${formatDate(lastDate)}.`;
    return { title: 'Not open for booking yet', message };
  }
  return slots.length === 0
    ? { title: `Closed on ${formatDate(date, 'EEEE')}s`, message: 'Pick another day to play.' }
    : { title: 'No times left', message: 'The last slot of this day has already started.' };
}

export function NoSlotsState({ availability, onDateChange }: NoSlotsStateProps) {
  const { date, firstDate, lastDate, courts } = availability;
  if (courts.length === 0) {
    return <EmptyState title="No courts to book" message="This club's courts are out of use." />;
  }
  const nextDate = date >= firstDate && date < lastDate ? addDaysToDate(date, 1) : firstDate;
  const action = { label: `See ${formatDate(nextDate)}`, onPress: () => onDateChange(nextDate) };
  return (
    <EmptyState {...describeCause(availability)} action={nextDate === date ? undefined : action} />
  );
}
