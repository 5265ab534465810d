import { useNavigation } from '@react-navigation/native';

import type { MatchOffer } from '@/api/generated/api.schemas';
import { Notice } from '@/shared/components';

/** Offers to record the game that the user's crew has just finished. */
export function MatchOfferNotice({ offer }: { offer: MatchOffer }) {
  const navigation = useNavigation();
  const { crewId, userIds } = offer;
  return (
    <Notice
      icon="trophy-outline"
      title="Who won?"
      message={`Add that game to the ${offer.crewName} win table.`}
      action={{
        label: 'Record it',
        onPress: () => navigation.navigate('RecordMatch', { crewId, playerIds: userIds }),
      }}
    />
  );
}
