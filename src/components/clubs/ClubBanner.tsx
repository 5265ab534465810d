import { StyleSheet, View } from 'react-native';

import type { Club } from '@/api/generated/api.schemas';
import { useShareLink } from '@/hooks/useShareLink';
import { BackButton, ClubImage, IconButton, Row } from '@/shared/components';

export function ClubBanner({ club }: { club: Club }) {
  const shareLink = useShareLink();
  return (
    <View>
      <ClubImage variant="banner" clubId={club.id} photoUrl={club.photoUrl} />
      <Row justify="space-between" style={styles.controls}>
        <BackButton />
        <IconButton
          icon="share-variant-outline"
          label="Share club"
          onPress={() => void shareLink(`Play pickleball at ${club.name}:`, `clubs/${club.id}`)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 10, left: 10, right: 10 },
});
