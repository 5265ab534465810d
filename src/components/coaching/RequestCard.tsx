import type { CoachRequest } from '@/api/generated/api.schemas';
import { Card, Text } from '@/shared/components';

import { needsAction, RequestActions } from './RequestActions';
import { RequestNotices } from './RequestNotices';
import { RequestRow } from './RequestRow';

export function RequestCard({ request }: { request: CoachRequest }) {
  const showsNote = request.myParty === 'coach' && request.note !== '';
  return (
    <Card>
      <RequestRow flush request={request} />
      {showsNote && <Text numberOfLines={3}>“{request.note}”</Text>}
      <RequestNotices request={request} />
      {needsAction(request) && <RequestActions request={request} size="small" />}
    </Card>
  );
}
