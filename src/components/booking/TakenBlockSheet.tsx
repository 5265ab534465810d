import { useState } from 'react';

import { AlternativesSheet } from '@/shared/booking/AlternativesSheet';
import type { CourtHold } from '@/shared/booking/useHoldCourt';
import { ChipGroup } from '@/shared/components';
import {
  type CourtRange,
  overlapsRange,
  SLOT_MINUTES,
  type TimeRange,
} from '@/shared/courtGrid/model';
import { formatTime } from '@/shared/helpers/clubTime';

import { DurationChips } from './DurationChips';

const DEFAULT_MINUTES = 60;

type TakenBlockSheetProps = {
  clubId: string;
  courtLabel: string;
  block: CourtRange;
  slots: TimeRange[];
  hold: CourtHold;
  onClose: () => void;
};

/** Selects a start and a duration within a taken block, and lists alternatives for them. */
export function TakenBlockSheet(props: TakenBlockSheetProps) {
  const { clubId, courtLabel, block, slots, hold, onClose } = props;
  const [start, setStart] = useState(block.start);
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);

  const remainingSlots = slots.filter((slot) => Date.parse(slot.start) >= Date.parse(start));
  const requestedSlots = remainingSlots.slice(0, minutes / SLOT_MINUTES);
  const end = requestedSlots.at(-1)?.end ?? block.end;
  const startOptions = slots
    .filter((slot) => overlapsRange(slot, block))
    .map((slot) => ({ value: slot.start, label: formatTime(slot.start) }));

  return (
    <AlternativesSheet
      title={`${courtLabel} is taken`}
      time={{ clubId, courtId: block.courtId, start, end }}
      hold={hold}
      onClose={onClose}
      onHoldSettled={onClose}
    >
      {startOptions.length > 1 && (
        <ChipGroup
          label="Start time"
          layout="scroll"
          options={startOptions}
          value={start}
          onChange={setStart}
        />
      )}
      <DurationChips
        minutes={requestedSlots.length * SLOT_MINUTES}
        maxMinutes={remainingSlots.length * SLOT_MINUTES}
        onChange={setMinutes}
      />
    </AlternativesSheet>
  );
}
