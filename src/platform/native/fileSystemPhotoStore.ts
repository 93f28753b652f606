import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { type Image, Images } from 'react-native-nitro-image';
import {
  PHOTO_MAX_EDGE_PX,
  type PhotoKey,
  type PhotoStore,
} from '../photoStore';
import { deletePath, toFilePath, toFileUri } from './files';

const THUMBNAIL_MAX_EDGE_PX = 512;
const JPEG_QUALITY_PERCENT = 85;
const PHOTO_FILE_NAME = 'photo.jpg';
const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

function getAccountDirectory(userId: string): string {
  return `${DocumentDirectoryPath}/photos/${userId}`;
}

function getPhotoDirectory({ userId, photoId }: PhotoKey): string {
  return `${getAccountDirectory(userId)}/${photoId}`;
}

/** Encodes from pixels, so the file has none of the source's EXIF or GPS tags. */
async function writeScaledJpeg(
  image: Image,
  maxEdgePx: number,
  path: string,
): Promise<void> {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const scaledImage = await image.resizeAsync(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  await scaledImage.saveToFileAsync(path, 'jpg', JPEG_QUALITY_PERCENT);
}

export const fileSystemPhotoStore: PhotoStore = {
  async savePhoto(key, temporaryUri) {
    const temporaryPath = toFilePath(temporaryUri);
    const image = await Images.loadFromFileAsync(temporaryPath);
    const directory = getPhotoDirectory(key);
    // Android's backup exclusion is in data_extraction_rules.xml.
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    try {
      const photoPath = `${directory}/${PHOTO_FILE_NAME}`;
      const thumbnailPath = `${directory}/${THUMBNAIL_FILE_NAME}`;
      await writeScaledJpeg(image, PHOTO_MAX_EDGE_PX, photoPath);
      await writeScaledJpeg(image, THUMBNAIL_MAX_EDGE_PX, thumbnailPath);
    } catch (error) {
      await deletePath(directory);
      throw error;
    }
    await deletePath(temporaryPath);
  },

  getPhotoUris(key) {
    const directory = getPhotoDirectory(key);
    return {
      photoUri: toFileUri(`${directory}/${PHOTO_FILE_NAME}`),
      thumbnailUri: toFileUri(`${directory}/${THUMBNAIL_FILE_NAME}`),
    };
  },

  discardTemporaryPhoto: temporaryUri => deletePath(toFilePath(temporaryUri)),
  deletePhoto: key => deletePath(getPhotoDirectory(key)),
  deleteAllPhotos: userId => deletePath(getAccountDirectory(userId)),
};
