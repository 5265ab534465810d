import { useState } from 'react';

import { getApiError, getErrorText } from '@/api/errorText';
import type { Club } from '@/api/generated/api.schemas';
import { useDeleteClubPhoto } from '@/hooks/apis/console/useDeleteClubPhoto';
import { useUploadClubPhoto } from '@/hooks/apis/console/useUploadClubPhoto';
import { useServices } from '@/services/ServicesContext';
import { Button, ClubImage, ConfirmSheet, Field, Row } from '@/shared/components';
import { showSuccessToast } from '@/shared/helpers/toast';
import { useConfirmation } from '@/shared/hooks/useConfirmation';

const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
const TOO_LARGE_TEXT = 'That photo is too large. Choose one under 8 MB and 40 megapixels.';

function getUploadErrorText(error: unknown): string {
  return getApiError(error)?.code === 'payload_too_large' ? TOO_LARGE_TEXT : getErrorText(error);
}

/** A photo is saved as soon as it is chosen, apart from the form around this field. */
export function ClubPhotoField({ club }: { club: Club }) {
  const { photoPicker } = useServices();
  const upload = useUploadClubPhoto(club.id);
  const [errorText, setErrorText] = useState<string>();

  async function choosePhoto() {
    setErrorText(undefined);
    try {
      const photo = await photoPicker.pickPhoto();
      if (!photo) return;
      // The server closes an oversized upload early, which a phone reports as a network failure.
      if (photo.byteLength > MAX_PHOTO_BYTES) return setErrorText(TOO_LARGE_TEXT);
      await upload.mutateAsync(photo);
      showSuccessToast('Photo saved');
    } catch (error) {
      setErrorText(getUploadErrorText(error));
    }
  }

  return (
    <Field hideLabel label="Photo" error={errorText}>
      <ClubImage variant="banner" clubId={club.id} photoUrl={club.photoUrl} />
      <Row>
        <Button
          fill
          requiresNetwork
          variant="tonal"
          size="small"
          icon="image-outline"
          label={club.photoUrl ? 'Change photo' : 'Add a photo'}
          loading={upload.isPending}
          onPress={() => void choosePhoto()}
        />
        {club.photoUrl ? <RemovePhotoButton clubId={club.id} /> : null}
      </Row>
    </Field>
  );
}

function RemovePhotoButton({ clubId }: { clubId: string }) {
  const deletePhoto = useDeleteClubPhoto(clubId);
  const sheet = useConfirmation(deletePhoto);
  return (
    <>
      <Button requiresNetwork variant="outline" size="small" label="Remove" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        destructive
        title="Remove the photo?"
        message="Players will see a drawing of a court instead."
        confirmLabel="Remove photo"
        onConfirm={() => deletePhoto.mutate(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}
