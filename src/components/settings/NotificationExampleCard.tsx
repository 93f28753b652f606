import { PUSH_TITLE, REMINDER_TEMPLATES } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { LeafLogo } from '../LeafLogo';
import { Row } from '../Row';

export function NotificationExampleCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="inverse">
      <AppText variant="caption" color="onInverseSurfaceMuted">
        Our notifications never name a medicine or a treatment. They look like
        this:
      </AppText>
      <Row style={styles.notification}>
        <View style={styles.appIcon}>
          <LeafLogo size={24} />
        </View>
        <Column isFlexible>
          <AppText variant="label" color="onInverseSurface">
            {PUSH_TITLE}
          </AppText>
          <AppText variant="caption" color="onInverseSurface">
            {REMINDER_TEMPLATES.orderOpens}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  notification: {
    padding: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseTrack,
  },
  appIcon: {
    padding: SPACING.xs,
    borderRadius: 9,
    backgroundColor: colors.brandStart,
  },
}));
