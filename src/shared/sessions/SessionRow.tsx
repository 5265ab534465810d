import { useNavigation } from '@react-navigation/native';

import type { SessionSummary } from '@/api/generated/api.schemas';
import { Caption, DateTile, ListRow, Row, Stack, Tag } from '@/shared/components';
import { formatClubTime } from '@/shared/helpers/clubTime';
import { formatPrice } from '@/shared/helpers/money';
import { formatSkillRange } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';

import { getEntryTag, getSpotsTag, LIVE_TAG } from './sessionTags';

type SessionRowProps = { session: SessionSummary; hideClub?: boolean };

export function SessionRow({ session, hideClub }: SessionRowProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const tags = (
    <>
      {session.status === 'live' && <Tag {...LIVE_TAG} />}
      <Tag {...(session.myEntry ? getEntryTag(session.myEntry) : getSpotsTag(session))} />
    </>
  );

  return (
    <ListRow
      leading={<DateTile date={session.start} />}
      title={session.title}
      subtitle={joinDetails(
        formatClubTime(session.start),
        formatSkillRange(session.skillMin, session.skillMax),
      )}
      trailing={
        isNarrow ? undefined : (
          <Stack gap="xs" align="flex-end">
            {tags}
          </Stack>
        )
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Caption numberOfLines={1}>
        {joinDetails(
          formatPrice(session.price, session.currency),
          hideClub ? session.format : session.clubName,
        )}
      </Caption>
      {isNarrow && (
        <Row gap="xs" wrap>
          {tags}
        </Row>
      )}
    </ListRow>
  );
}
