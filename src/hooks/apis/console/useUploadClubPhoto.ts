import { useMutation } from '@tanstack/react-query';

import { sendRequest } from '@/api/client';
import type { ClubPhoto } from '@/api/generated/api.schemas';

const UPLOAD_TIMEOUT_MS = 60_000;

export function useUploadClubPhoto(clubId: string) {
  return useMutation({
    // The generated operation takes a Blob, which React Native cannot construct from bytes.
    mutationFn: (photo: ArrayBuffer) =>
      sendRequest<ClubPhoto>({
        method: 'PUT',
        url: `/clubs/${encodeURIComponent(clubId)}/photo`,
        headers: { 'Content-Type': 'application/octet-stream' },
        data: photo,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    meta: { errorToast: false },
  });
}
