import { getFirstName } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useTargetsForm } from '../../hooks/settings/useTargetsForm';
import { FormIntroduction } from '../account/FormIntroduction';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { HealthSwitchRow } from '../settings/HealthSwitchRow';
import { LockSwitchRow } from '../settings/LockSwitchRow';
import { MedicalDisclaimerCard } from '../settings/MedicalDisclaimerCard';
import { NotificationExampleCard } from '../settings/NotificationExampleCard';
import { TargetsCard } from '../settings/TargetsCard';
import { IntroductionStep, type StepNavigation } from './IntroductionStep';

/** The disclaimer comes first, so that a patient who skips has still seen it. */
export function WelcomeStep(navigation: StepNavigation): ReactNode {
  const firstName = getFirstName(useSession().name);
  return (
    <IntroductionStep {...navigation}>
      <FormIntroduction
        illustration="sprout"
        title={firstName ? `Welcome, ${firstName}` : 'Welcome'}
      >
        Three quick choices and you're ready. You can change them later in
        Settings.
      </FormIntroduction>
      <MedicalDisclaimerCard />
      <ListCard>
        <ListRow
          icon="silverware-fork-knife"
          title="Log food in seconds"
          subtitle="Search, or scan a barcode"
        />
        <ListRow
          icon="chart-line"
          title="See your progress"
          subtitle="Habits, weight and photos"
        />
        <ListRow
          icon="package-variant-closed"
          title="Reach your pharmacy"
          subtitle="Track, reorder and message"
        />
      </ListCard>
    </IntroductionStep>
  );
}

export function TargetsStep(navigation: StepNavigation): ReactNode {
  const { form, saveTargets } = useTargetsForm(navigation.onNext);
  return (
    <IntroductionStep {...navigation} onNext={saveTargets}>
      <FormIntroduction illustration="bowl" title="Your daily targets">
        Sorrel starts with the general UK figures for adults. Keep them, or
        enter your own.
      </FormIntroduction>
      <TargetsCard form={form} />
    </IntroductionStep>
  );
}

export function HealthStep(navigation: StepNavigation): ReactNode {
  const storeName = useServices().healthStore.displayName;
  return (
    <IntroductionStep {...navigation}>
      <FormIntroduction illustration="heart" title="Add steps and weight">
        If you like, Sorrel can read them from {storeName}. Your steps never
        leave this phone.
      </FormIntroduction>
      <ListCard>
        <HealthSwitchRow />
      </ListCard>
      <SectionTitle title="What it adds" />
      <ListCard>
        <ListRow
          icon="shoe-print"
          title="Daily steps"
          subtitle="On Today and in Progress"
        />
        <ListRow
          icon="medal-outline"
          title="Step badges"
          subtitle="Yours to keep"
        />
        <ListRow
          icon="scale-bathroom"
          title="Automatic weigh-ins"
          subtitle="Saved to your account"
        />
      </ListCard>
    </IntroductionStep>
  );
}

export function LockStep(navigation: StepNavigation): ReactNode {
  return (
    <IntroductionStep {...navigation}>
      <FormIntroduction illustration="lock" title="Keep it private">
        Lock Sorrel so that it stays closed when someone borrows your phone.
      </FormIntroduction>
      <ListCard>
        <LockSwitchRow />
      </ListCard>
      <NotificationExampleCard />
    </IntroductionStep>
  );
}
