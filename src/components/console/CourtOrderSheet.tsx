import { useState } from 'react';

import type { Club } from '@/api/generated/api.schemas';
import { useReorderCourts } from '@/hooks/apis/courts/useReorderCourts';
import { ConfirmSheet, IconButton, ListRow, Row } from '@/shared/components';
import { playSelectionHaptic } from '@/shared/helpers/haptics';

export function CourtOrderSheet({ club, onClose }: { club: Club; onClose: () => void }) {
  const reorderCourts = useReorderCourts(club.id);
  const [courts, setCourts] = useState(club.courts);

  function moveCourt(fromIndex: number, toIndex: number) {
    const reordered = [...courts];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    playSelectionHaptic();
    setCourts(reordered);
  }

  return (
    <ConfirmSheet
      visible
      title="Reorder courts"
      message="Players see the courts in this order."
      confirmLabel="Save order"
      cancelLabel="Cancel"
      loading={reorderCourts.isPending}
      error={reorderCourts.error}
      onConfirm={() =>
        reorderCourts.mutate(
          courts.map(({ id }) => id),
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      {courts.map(({ id, label }, index) => (
        <ListRow
          flush
          key={id}
          title={label}
          action={
            <Row>
              <IconButton
                variant="tonal"
                icon="arrow-up"
                label={`Move ${label} up`}
                disabled={index === 0}
                onPress={() => moveCourt(index, index - 1)}
              />
              <IconButton
                variant="tonal"
                icon="arrow-down"
                label={`Move ${label} down`}
                disabled={index === courts.length - 1}
                onPress={() => moveCourt(index, index + 1)}
              />
            </Row>
          }
        />
      ))}
    </ConfirmSheet>
  );
}
