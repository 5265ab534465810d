import { useNavigation } from '@react-navigation/native';

import type { Me } from '@/api/generated/api.schemas';
import { Avatar, Button, Caption, Card, Row, Stack, Tag, Text } from '@/shared/components';
import { formatSkill } from '@/shared/helpers/skill';
import { joinDetails } from '@/shared/helpers/text';

import { getSkillLevel } from './skillLevels';

export function ProfileCard({ me }: { me: Me }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={me.displayName ?? ''} size={60} />
        <Stack fill gap="xs">
          <Text variant="title">{me.displayName}</Text>
          <Caption numberOfLines={1}>{me.email}</Caption>
          {me.skill !== null && (
            <Tag label={joinDetails(formatSkill(me.skill), getSkillLevel(me.skill).name)} />
          )}
        </Stack>
      </Row>
      <Button
        variant="tonal"
        size="small"
        icon="pencil-outline"
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
