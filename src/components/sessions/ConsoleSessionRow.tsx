import type { SessionSummary } from '@/api/generated/api.schemas';
import { Caption, DateTile, Icon, ListRow, Tag } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { joinDetails } from '@/shared/helpers/text';
import { LIVE_TAG } from '@/shared/sessions/sessionTags';

import { formatAttendance } from './sessionText';

type ConsoleSessionRowProps = { session: SessionSummary; onPress: () => void };

export function ConsoleSessionRow({ session, onPress }: ConsoleSessionRowProps) {
  const { start, end, waitlistCount } = session;
  return (
    <ListRow
      leading={<DateTile date={start} />}
      title={session.title}
      subtitle={joinDetails(formatClubTimeRange(start, end), session.repeatsWeekly && 'Weekly')}
      trailing={
        <>
          {session.status === 'live' && <Tag {...LIVE_TAG} />}
          <Icon name="dots-vertical" size={20} color="textSecondary" />
        </>
      }
      onPress={onPress}
    >
      <Caption>
        {joinDetails(formatAttendance(session), waitlistCount > 0 && `${waitlistCount} waitlisted`)}
      </Caption>
    </ListRow>
  );
}
