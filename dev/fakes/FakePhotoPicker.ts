import type { PhotoPicker } from '@/services/types';

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks. Null cancels the picker. */
  photo: ArrayBuffer | null = null;

  async pickPhoto() {
    return this.photo;
  }
}
