import { useNavigation } from '@react-navigation/native';

import type { CoachRequest } from '@/api/generated/api.schemas';
import { CancelRequestButton } from '@/components/coaching/CancelRequestButton';
import { needsAction, RequestActions } from '@/components/coaching/RequestActions';
import { RequestDetails } from '@/components/coaching/RequestDetails';
import { RequestNotices } from '@/components/coaching/RequestNotices';
import { getOtherParty, getStatusTag, isOpenRequest } from '@/components/coaching/requestText';
import { useCoachRequest } from '@/hooks/apis/coaching/useCoachRequest';
import type { ScreenProps } from '@/navigation/types';
import {
  ActionBar,
  Avatar,
  Caption,
  Row,
  Screen,
  ScreenLoader,
  Stack,
  Tag,
  Text,
} from '@/shared/components';
import { getPlayerName } from '@/shared/helpers/playerName';
import { formatSkillLabel } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';
import { describeCancelDeadline } from '@/shared/payments/refundText';

const AVATAR_SIZE = 56;

export function CoachRequestDetailScreen({ route }: ScreenProps<'CoachRequestDetail'>) {
  const query = useCoachRequest(route.params.requestId);

  return (
    <ScreenLoader query={query} title="Lesson">
      {(request) => (
        <Screen
          title="Lesson"
          query={query}
          trailing={<Tag {...getStatusTag(request)} />}
          footer={<RequestFooter request={request} />}
        >
          <OtherParty request={request} />
          <RequestNotices request={request} />
          <RequestDetails request={request} />
          {request.status === 'paid' && request.myParty === 'player' && (
            <Caption align="center">{describeCancelDeadline(request, 'lesson')}</Caption>
          )}
          {request.canCancel && !request.canAnswer && <CancelRequestButton request={request} />}
        </Screen>
      )}
    </ScreenLoader>
  );
}

function OtherParty({ request }: { request: CoachRequest }) {
  const otherParty = getOtherParty(request);
  const role = request.myParty === 'player' ? 'Your coach' : 'Your student';
  return (
    <Row gap="md">
      <Avatar name={getPlayerName(otherParty)} size={AVATAR_SIZE} />
      <Stack fill gap="xxs">
        <Text role="heading" variant="headline">
          {getPlayerName(otherParty)}
        </Text>
        <Caption>
          {joinDetails(role, otherParty.skill !== null && formatSkillLabel(otherParty.skill))}
        </Caption>
      </Stack>
    </Row>
  );
}

function RequestFooter({ request }: { request: CoachRequest }) {
  const navigation = useNavigation();

  if (needsAction(request)) {
    return (
      <ActionBar>
        <RequestActions request={request} />
      </ActionBar>
    );
  }
  if (isOpenRequest(request) || request.myParty === 'coach') return null;
  const onPress = () => navigation.navigate('CoachList', { clubId: request.clubId });
  return <ActionBar action={{ label: 'Request another lesson', requiresNetwork: true, onPress }} />;
}
