import { formatDateWithYear, getLocalDate } from '@sorrel/domain';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';

export const PHOTO_STORAGE_NOTE =
  "Photos are kept only on this phone. They aren't uploaded or backed up, so they won't move to a new phone.";

/** "8 Jan 2027" */
export function formatPhotoDate(photo: ProgressPhoto): string {
  return formatDateWithYear(getLocalDate(photo.takenAt));
}

export function describePhoto(photo: ProgressPhoto): string {
  return `Photo from ${formatPhotoDate(photo)}`;
}
