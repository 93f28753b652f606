import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';

export function RejectionReason({ reason }: { reason: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <AppText variant="caption" color="textMuted">
        From your pharmacist
      </AppText>
      <AppText>{reason}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 2,
    padding: CARD_GAP,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
}));
