import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { AttributionCard } from '../../components/settings/AttributionCard';
import { ATTRIBUTIONS } from '../../constants/attributions';
import type { RootScreenProps } from '../../navigation/routes';

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Sources and licences" />}>
      {ATTRIBUTIONS.map(attribution => (
        <AttributionCard key={attribution.title} {...attribution} />
      ))}
      <ListCard>
        <ListRow
          icon="code-tags"
          title="Open-source software"
          subtitle="The libraries that Sorrel is built with"
          onPress={() => navigation.navigate('Libraries')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
