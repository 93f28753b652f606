import type { ReactNode } from 'react';
import { StepsSection } from '../../components/health/StepsSection';
import { PhotosCard } from '../../components/photos/PhotosCard';
import { RecapsSection } from '../../components/recaps/RecapsSection';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { TabHeader } from '../../components/TabHeader';
import { WeightCard } from '../../components/weight/WeightCard';
import type { ProgressScreenProps } from '../../navigation/routes';

export function ProgressScreen({
  navigation,
}: ProgressScreenProps<'Progress'>): ReactNode {
  return (
    <ScrollScreen header={<TabHeader title="Progress" />}>
      <SyncStatusBanner />
      <WeightCard
        onAdd={() => navigation.navigate('WeighInForm', { weighIn: null })}
        onOpenHistory={() => navigation.navigate('WeighIns')}
      />
      <StepsSection />
      <PhotosCard onOpenGallery={() => navigation.navigate('Photos')} />
      <RecapsSection
        onOpenRecap={month => navigation.navigate('Recap', { month })}
        onOpenAll={() => navigation.navigate('Recaps')}
      />
    </ScrollScreen>
  );
}
