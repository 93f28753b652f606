import { planReminders, type ReminderInputs } from '@sorrel/domain';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { reconcileReminders } from '../../notifications/reconcileReminders';
import { useProfile } from '../sync/useProfile';
import { useIsAppActive } from '../useIsAppActive';

interface ReminderReconciliationOptions extends ReminderInputs {
  /** While true, the scheduled reminders are left as they are. */
  isLoading: boolean;
}

/**
 * Reconciles the phone's reminders with its inputs and the profile. It also
 * runs when the app becomes active, which follows any change of permission.
 */
export function useReminderReconciliation({
  eligibility,
  orders,
  isLoading,
}: ReminderReconciliationOptions): void {
  const { reminderScheduler, clock } = useServices();
  const { profile, isLoading: isProfileLoading } = useProfile();
  const isAppActive = useIsAppActive();
  const isReady = !isLoading && !isProfileLoading;

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const controller = new AbortController();
    const plan = planReminders(
      { eligibility, orders },
      profile,
      clock.getNowMs(),
    );
    reconcileReminders(reminderScheduler, plan, controller.signal).catch(
      error => logFailure('reconcileReminders', error),
    );
    return () => controller.abort();
  }, [
    reminderScheduler,
    clock,
    eligibility,
    orders,
    profile,
    isReady,
    isAppActive,
  ]);
}
