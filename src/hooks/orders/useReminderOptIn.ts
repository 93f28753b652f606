import type { ReminderType } from '@sorrel/domain';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../sync/useProfile';
import { useRecordStore } from '../sync/useRecordStore';
import { usePermission } from '../usePermission';
import { useStorageWrite } from '../useStorageWrite';

const PROFILE_TOGGLES = {
  orderOpens: 'orderOpensReminderEnabled',
  reviewDone: 'reviewDoneReminderEnabled',
} as const;

interface ReminderOptIn {
  /** "denied" can be changed only in the OS settings. */
  status: 'loading' | 'enabled' | 'disabled' | 'denied';
  enableReminder: () => Promise<void>;
}

/** Combines the OS permission and the profile's toggles for one reminder type. */
export function useReminderOptIn(type: ReminderType): ReminderOptIn {
  const { notificationPermission, linkOpener } = useServices();
  const permission = usePermission(notificationPermission);
  const { profile } = useProfile();
  const recordStore = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const toggleName = PROFILE_TOGGLES[type];
  const isToggledOn = profile.remindersEnabled && profile[toggleName];

  function getStatus(): ReminderOptIn['status'] {
    if (permission.status === null) {
      return 'loading';
    }
    if (permission.status === 'denied') {
      return 'denied';
    }
    return permission.status === 'granted' && isToggledOn
      ? 'enabled'
      : 'disabled';
  }

  async function enableReminder(): Promise<void> {
    if (!isToggledOn) {
      await runStorageWrite(() =>
        recordStore.updateProfile({
          remindersEnabled: true,
          [toggleName]: true,
        }),
      );
    }
    if (permission.status === 'denied') {
      await linkOpener.openSettings();
    } else {
      await permission.requestPermission();
    }
  }

  return { status: getStatus(), enableReminder };
}
