import { StyleSheet } from 'react-native';

import type { Crew } from '@/api/generated/api.schemas';
import { Button, HighlightCard, Stack, Text } from '@/shared/components';

import { useShareInvite } from './useShareInvite';

export function InviteCard({ crew }: { crew: Crew }) {
  const shareInvite = useShareInvite(crew);
  return (
    <HighlightCard>
      <Stack gap="xs" align="center">
        <Text variant="overline" color="onInverseSecondary">
          Invite code
        </Text>
        <Text
          selectable
          variant="headline"
          color="onInverse"
          aria-label={[...crew.inviteCode].join(' ')}
          style={styles.code}
        >
          {crew.inviteCode}
        </Text>
        <Text variant="caption" color="onInverseSecondary" align="center">
          Anyone with the code or the link can join.
        </Text>
      </Stack>
      <Button
        variant="accent"
        size="small"
        icon="share-variant"
        label="Invite players"
        onPress={shareInvite}
      />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
});
