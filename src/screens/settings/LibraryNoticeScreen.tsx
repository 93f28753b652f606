import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { AttributionCard } from '../../components/settings/AttributionCard';
import type { RootScreenProps } from '../../navigation/routes';

export function LibraryNoticeScreen({
  route,
}: RootScreenProps<'LibraryNotice'>): ReactNode {
  const { name, license, text } = route.params;
  return (
    <ScrollScreen header={<ScreenHeader title="Licence" />}>
      <AttributionCard
        title={name}
        notice={text ?? `Copyright its authors. Licensed under ${license}.`}
        links={
          text === null
            ? [
                {
                  label: 'Read the licence',
                  url: `https://spdx.org/licenses/${license}.html`,
                },
              ]
            : []
        }
      />
    </ScrollScreen>
  );
}
