import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';

export function MedicalDisclaimerCard(): ReactNode {
  return (
    <Card>
      <Column>
        <AppText variant="caption" weight="bold">
          Sorrel is not a medical device
        </AppText>
        <AppText variant="caption" color="textMuted">
          It gives no diagnosis or treatment advice. For questions about your
          health, speak to your pharmacist or GP, or call NHS 111.
        </AppText>
      </Column>
    </Card>
  );
}
