import { formatDateWithYear, getLocalDate } from '@sorrel/domain';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';

export const PHOTO_STORAGE_NOTE =
  "Photos aren't uploaded or backed up. They stay on this phone and won't move to a new one.";

/** "8 Jan 2027" */
export function formatPhotoDate(photo: ProgressPhoto): string {
  return formatDateWithYear(getLocalDate(photo.takenAt));
}

export function describePhoto(photo: ProgressPhoto): string {
  return `Photo from ${formatPhotoDate(photo)}`;
}
