import type { ComponentProps } from 'react';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { Card, PagedList, Text } from '@/shared/components';

import { needsAction, RequestActions } from './RequestActions';
import { RequestNotices } from './RequestNotices';
import { RequestRow } from './RequestRow';

type RequestListProps = Pick<
  ComponentProps<typeof PagedList<CoachRequest>>,
  'query' | 'header' | 'empty' | 'getSectionLabel'
>;

/** A request that waits for the viewer is a card with its buttons; any other is a row. */
export function RequestList(props: RequestListProps) {
  return (
    <PagedList
      {...props}
      getKey={({ id }) => id}
      isStandalone={needsAction}
      renderItem={(request) =>
        needsAction(request) ? <RequestCard request={request} /> : <RequestRow request={request} />
      }
    />
  );
}

function RequestCard({ request }: { request: CoachRequest }) {
  const showsNote = request.myParty === 'coach' && request.note !== '';
  return (
    <Card>
      <RequestRow flush request={request} />
      {showsNote && <Text numberOfLines={3}>“{request.note}”</Text>}
      <RequestNotices request={request} />
      <RequestActions request={request} size="small" />
    </Card>
  );
}
