import type { ClubAvailability } from '@/api/generated/api.schemas';
import type { CourtHold } from '@/shared/booking/useHoldCourt';
import { ActionBar } from '@/shared/components';
import { type CourtRange, SLOT_MINUTES, sumSlotPrices } from '@/shared/courtGrid/model';
import { countSlots } from '@/shared/courtGrid/selection';
import { formatClubTimeRange, getZoneLabel } from '@/shared/helpers/clubTime';
import { formatDate } from '@/shared/helpers/dates';
import { formatDuration } from '@/shared/helpers/duration';
import { formatTotal } from '@/shared/helpers/money';
import { joinDetails } from '@/shared/helpers/text';

type SelectionBarProps = {
  clubId: string;
  availability: ClubAvailability;
  selection: CourtRange | null;
  conflictingRange: CourtRange | null;
  hold: CourtHold;
};

function describeRange({ start, end }: CourtRange): string {
  return `${formatDate(start, 'EEE')} ${formatClubTimeRange(start, end)}`;
}

function describeSelection(selection: CourtRange, availability: ClubAvailability) {
  const { courts, slots, currency, maxSlotsPerBooking } = availability;
  const isLongest = countSlots(selection) === maxSlotsPerBooking;
  return {
    title: joinDetails(
      courts.find(({ id }) => id === selection.courtId)?.label,
      formatTotal(sumSlotPrices(slots, selection), currency),
    ),
    subtitle: joinDetails(
      describeRange(selection),
      isLongest && `${formatDuration(maxSlotsPerBooking * SLOT_MINUTES)} max`,
    ),
  };
}

function createPrompt({ slots, maxSlotsPerBooking }: ClubAvailability) {
  const zoneLabel = slots[0] && getZoneLabel(slots[0].start);
  return {
    title: 'Pick a time',
    subtitle: joinDetails(
      `Tap up to ${maxSlotsPerBooking} slots in a row`,
      zoneLabel && `Times are ${zoneLabel}`,
    ),
  };
}

export function SelectionBar(props: SelectionBarProps) {
  const { clubId, availability, selection, conflictingRange, hold } = props;

  // A poll can report the user's own new hold before its request has returned.
  if (conflictingRange && !hold.isPending) {
    return (
      <ActionBar
        title="Just taken"
        subtitle={describeRange(conflictingRange)}
        action={{
          label: 'See other times',
          variant: 'tonal',
          onPress: () => hold.setConflictingTime({ ...conflictingRange, clubId }),
        }}
      />
    );
  }

  return (
    <ActionBar
      {...(selection ? describeSelection(selection, availability) : createPrompt(availability))}
      action={{
        label: 'Continue',
        requiresNetwork: true,
        disabled: selection === null,
        loading: hold.isPending,
        onPress: () => selection && hold.holdCourt({ ...selection, clubId }),
      }}
    />
  );
}
