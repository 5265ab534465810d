import { useNavigation } from '@react-navigation/native';

import type { Coach } from '@/api/generated/api.schemas';
import { useUserId } from '@/hooks/useUserId';
import { Button, Card, Text } from '@/shared/components';
import { getPlayerName } from '@/shared/helpers/playerName';
import { formatSkillLabel } from '@/shared/helpers/skill';
import { getFirstName } from '@/shared/helpers/text';

import { CoachSummary } from './CoachSummary';

export function CoachCard({ coach }: { coach: Coach }) {
  const navigation = useNavigation();
  const { id: coachId, user, bio } = coach;
  const isOwnProfile = useUserId() === user.id;

  return (
    <Card>
      <CoachSummary coach={coach} subtitle={user.skill ? formatSkillLabel(user.skill) : null} />
      {bio !== '' && <Text color="textSecondary">{bio}</Text>}
      <Button
        requiresNetwork
        size="small"
        variant="tonal"
        label={
          isOwnProfile
            ? 'Edit your profile'
            : `Request a lesson with ${getFirstName(getPlayerName(user))}`
        }
        onPress={() =>
          navigation.navigate(isOwnProfile ? 'CoachProfile' : 'RequestLesson', { coachId })
        }
      />
    </Card>
  );
}
