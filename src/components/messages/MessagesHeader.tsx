import { formatServiceStatus } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNowMs } from '../../hooks/useNowMs';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { LeafLogo } from '../LeafLogo';
import { TabHeader } from '../TabHeader';

export function MessagesHeader(): ReactNode {
  const styles = useStyles();
  const nowMs = useNowMs();
  const hasLargeText = useHasLargeText();
  return (
    <TabHeader>
      {!hasLargeText && (
        <View style={styles.avatar}>
          <LeafLogo size={26} />
        </View>
      )}
      <Column isFlexible>
        <AppText role="heading" variant="subheading">
          Pharmacy team
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatServiceStatus(nowMs)}
        </AppText>
      </Column>
    </TabHeader>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandStart,
  },
}));
