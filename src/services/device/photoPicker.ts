import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPicker } from '../types';

const JPEG_QUALITY = 0.8;

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
      // iOS then converts HEIC, which the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? (await fetch(asset.uri)).arrayBuffer() : null;
  },
};
