import type { CoachRequest, CoachRequestStatus, Player } from '@/api/generated/api.schemas';
import type { TagProps } from '@/shared/components';
import { formatClubDateTime } from '@/shared/helpers/clubTime';
import { getPlayerName } from '@/shared/helpers/playerName';
import { getFirstName } from '@/shared/helpers/text';

const STATUS_TAGS: Record<CoachRequestStatus, TagProps> = {
  requested: { label: 'Requested', tone: 'outline' },
  proposed: { label: 'New time', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'warning' },
  paid: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getStatusTag({ status }: CoachRequest): TagProps {
  return STATUS_TAGS[status];
}

/** The coach for the player, and the player for the coach. */
export function getOtherParty({ myParty, coach, player }: CoachRequest): Player {
  return myParty === 'player' ? coach : player;
}

export function getOtherFirstName(request: CoachRequest): string {
  return getFirstName(getPlayerName(getOtherParty(request)));
}

export function isOpenRequest({ status }: CoachRequest): boolean {
  return !['declined', 'completed', 'cancelled'].includes(status);
}

/** Describes the pending step and its party. Returns null when no step is pending. */
export function describeNextStep(request: CoachRequest): string | null {
  const name = getOtherFirstName(request);
  const isPlayer = request.myParty === 'player';
  const requestedTime = formatClubDateTime(request.requestedStart);

  if (request.status === 'requested') {
    return isPlayer ? `Waiting for ${name} to answer. Nothing to pay yet.` : null;
  }
  if (request.status === 'proposed') {
    return isPlayer
      ? `${name} can't make ${requestedTime} and suggests this time instead.`
      : `Waiting for ${name} to answer your suggestion.`;
  }
  if (request.status === 'accepted' && request.expiresAt) {
    const deadline = formatClubDateTime(request.expiresAt);
    return isPlayer
      ? `Your court is held. Pay by ${deadline} to keep the lesson.`
      : `${name} has until ${deadline} to pay.`;
  }
  return null;
}
