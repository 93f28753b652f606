import type { Profile } from '@sorrel/domain';
import { useRecords } from './useRecords';
import { useRecordStore } from './useRecordStore';

interface ProfileResult {
  /** Has default settings while isLoading, and on a new phone until hasPulled. */
  profile: Profile;
  isLoading: boolean;
  hasPulled: boolean;
}

export function useProfile(): ProfileResult {
  const { defaultProfile } = useRecordStore();
  const { records, isLoading, hasPulled } = useRecords('profile');
  return { profile: records[0] ?? defaultProfile, isLoading, hasPulled };
}
