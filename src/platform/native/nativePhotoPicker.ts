import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../photoPicker';
import { PHOTO_MAX_EDGE_PX } from '../photoStore';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: PHOTO_MAX_EDGE_PX,
      maxHeight: PHOTO_MAX_EDGE_PX,
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const temporaryUri = response.assets?.[0]?.uri;
    if (!temporaryUri) {
      throw new Error(
        `launchImageLibrary returned no asset (errorCode ${response.errorCode})`,
      );
    }
    return { status: 'picked', temporaryUri };
  },
};
