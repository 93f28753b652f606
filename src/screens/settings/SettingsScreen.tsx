import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { AccountCard } from '../../components/settings/AccountCard';
import { DisplayCard } from '../../components/settings/DisplayCard';
import { HealthSwitchRow } from '../../components/settings/HealthSwitchRow';
import { LockSwitchRow } from '../../components/settings/LockSwitchRow';
import { MedicalDisclaimerCard } from '../../components/settings/MedicalDisclaimerCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { useServices } from '../../context/ServicesContext';
import type { RootScreenProps } from '../../navigation/routes';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useServices().config;
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <SyncStatusBanner />
      <AccountCard />

      <SectionTitle title="Tracking" />
      <ListCard>
        <ListRow
          icon="target"
          title="Daily targets"
          subtitle="Protein, carbs, fat and fibre"
          onPress={() => navigation.navigate('Targets')}
        />
        <HealthSwitchRow />
        <ListRow
          icon="bell-outline"
          title="Reminders and notifications"
          subtitle="They never name your treatment"
          onPress={() => navigation.navigate('Notifications')}
        />
      </ListCard>

      <SectionTitle title="Privacy" />
      <ListCard>
        <LockSwitchRow />
        <ListRow
          icon="shield-lock-outline"
          title="Your data"
          subtitle="See where it lives, or get a copy"
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <MedicalDisclaimerCard />

      <SectionTitle title="Display" />
      <DisplayCard />

      <SectionTitle title="More" />
      <ListCard>
        <ListRow
          icon="lifebuoy"
          title="Get medical help"
          subtitle="Pharmacist, GP, NHS 111 and 999"
          onPress={() => navigation.navigate('MedicalHelp')}
        />
        <ListRow
          icon="map-marker-outline"
          title="Delivery addresses"
          onPress={() => navigation.navigate('Addresses')}
        />
        <ListRow
          icon="book-open-outline"
          title="Data sources and licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>

      <SignOutButton />
      <AppText variant="caption" color="textMuted" align="center">
        Sorrel version {appVersion}
      </AppText>
    </ScrollScreen>
  );
}
