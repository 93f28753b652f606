import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** The outlined button of a brand card that opens Choose focus. */
export function ChooseFocusButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ChooseFocus')}
      style={styles.button}
    >
      <AppText variant="label" color="onBrand" align="center">
        Choose focus
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_GAP,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.onBrandMuted,
  },
}));
