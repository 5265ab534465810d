import type { Club, DeskEvent } from '@/api/generated/api.schemas';
import { useDeskEvents } from '@/hooks/apis/desk/useDeskEvents';
import {
  Caption,
  EmptyState,
  type IconName,
  ListRow,
  PagedList,
  Text,
  type Tone,
} from '@/shared/components';
import { formatClubDay, formatClubTime } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { formatShortName, joinDetails } from '@/shared/helpers/text';

import { getPayerName } from './deskText';

function getEventStyle({ kind }: DeskEvent): { label: string; icon: IconName; tone: Tone } {
  if (kind === 'collected') return { label: 'Collected', icon: 'cash-check', tone: 'success' };
  if (kind === 'returned') return { label: 'Returned', icon: 'cash-refund', tone: 'warning' };
  return { label: 'Written off', icon: 'cash-remove', tone: 'neutral' };
}

function DeskEventRow({ event, currency }: { event: DeskEvent; currency: string }) {
  const { label, icon, tone } = getEventStyle(event);
  const actorName = event.actorName ? formatShortName(event.actorName) : 'former staff';
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={joinDetails(getPayerName(event), event.title)}
      trailing={
        <Text variant="heading" color={event.kind === 'writtenOff' ? 'textSecondary' : 'text'}>
          {formatMoney(event.kind === 'returned' ? -event.amount : event.amount, currency)}
        </Text>
      }
    >
      <Caption>{joinDetails(`${label} by ${actorName}`, formatClubTime(event.createdAt))}</Caption>
    </ListRow>
  );
}

export function DeskEventList({ club }: { club: Club }) {
  return (
    <PagedList
      query={useDeskEvents(club.id)}
      getKey={(event) => String(event.id)}
      getSectionLabel={(event) => formatClubDay(event.createdAt)}
      renderItem={(event) => <DeskEventRow event={event} currency={club.currency} />}
      empty={
        <EmptyState
          title="No desk activity yet"
          message="What staff collect, write off and give back is listed here, with who did it."
        />
      }
    />
  );
}
