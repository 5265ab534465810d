import { StyleSheet } from 'react-native';

import type { Crew } from '@/api/generated/api.schemas';
import { sizes } from '@/constants/layout';
import { Tag, Touchable } from '@/shared/components';

import { useShareInvite } from './useShareInvite';

export function InviteCodeButton({ crew }: { crew: Crew }) {
  const shareInvite = useShareInvite(crew);
  return (
    <Touchable
      aria-label={`Share invite code ${crew.inviteCode}`}
      onPress={shareInvite}
      style={styles.button}
    >
      <Tag tone="outline" icon="share-variant" label={crew.inviteCode} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
