import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { ExportCard } from '../../components/settings/ExportCard';

export function YourDataScreen(): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Your data" />}>
      <Card variant="brand">
        <Row gap="md">
          <Icon name="shield-lock-outline" size={34} color="onBrand" />
          <Column isFlexible>
            <AppText variant="subheading" color="onBrand">
              No ads, no tracking
            </AppText>
            <AppText variant="caption" color="onBrandMuted">
              Sorrel has no advertising or analytics.
            </AppText>
          </Column>
        </Row>
      </Card>

      <SectionTitle title="Where it lives" />
      <ListCard>
        <ListRow
          icon="cellphone-lock"
          title="Only on this phone"
          subtitle="Your steps, progress photos and photo notes. They are never uploaded."
        />
        <ListRow
          icon="cloud-lock-outline"
          title="In your account"
          subtitle="Your food diary, saved foods, habits, badges, weigh-ins, saved addresses and settings. The pharmacy team can't see them."
        />
        <ListRow
          icon="account-eye-outline"
          title="What the pharmacy can see"
          subtitle="Your name, date of birth, contact details and treatment, your messages, and each order with its check-in and address."
        />
      </ListCard>

      <SectionTitle title="Get a copy" />
      <ExportCard />
      <AppText variant="caption" color="textMuted">
        These files hold health information, so share them with care. Steps and
        photos aren't included.
      </AppText>
    </ScrollScreen>
  );
}
