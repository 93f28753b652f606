import type { ProfileSettings } from '@sorrel/domain';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';

/** Resolves to false, after telling the patient, when storage rejects the write. */
type SaveSettings = (changes: Partial<ProfileSettings>) => Promise<boolean>;

export function useSaveSettings(): SaveSettings {
  const recordStore = useRecordStore();
  const runStorageWrite = useStorageWrite();
  return changes => runStorageWrite(() => recordStore.updateProfile(changes));
}
