import { useState } from 'react';

import type { Closure } from '@/api/generated/api.schemas';
import { ReopenCourtsSheet } from '@/components/schedule/ReopenCourtsSheet';
import { useClosures } from '@/hooks/apis/schedule/useClosures';
import type { ScreenProps } from '@/navigation/types';
import {
  ActionBar,
  Button,
  Caption,
  DateTile,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatNameList } from '@/shared/helpers/text';

export function ClosuresScreen({ navigation, route }: ScreenProps<'Closures'>) {
  const { clubId } = route.params;
  const [selectedClosure, setSelectedClosure] = useState<Closure | null>(null);
  const action = {
    label: 'Close courts',
    requiresNetwork: true,
    onPress: () => navigation.navigate('CreateClosure', { clubId }),
  };

  return (
    <Screen title="Closures" scroll={false} footer={<ActionBar action={action} />}>
      <PagedList
        query={useClosures(clubId)}
        getKey={({ id }) => id}
        renderItem={(closure) => (
          <ListRow
            leading={<DateTile date={closure.start} caption="month" />}
            title={closure.reason}
            subtitle={formatClubTimeRange(closure.start, closure.end)}
            action={
              <Button
                requiresNetwork
                size="small"
                variant="outline"
                label="Reopen"
                onPress={() => setSelectedClosure(closure)}
              />
            }
          >
            <Caption>{formatNameList(closure.courtLabels)}</Caption>
          </ListRow>
        )}
        empty={
          <EmptyState
            title="No closures ahead"
            message="Close courts for rain or repairs, and everyone affected is refunded and told."
          />
        }
      />
      {selectedClosure && (
        <ReopenCourtsSheet
          closureId={selectedClosure.id}
          reason={selectedClosure.reason}
          onClose={() => setSelectedClosure(null)}
        />
      )}
    </Screen>
  );
}
