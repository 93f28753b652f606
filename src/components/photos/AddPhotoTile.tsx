import type { ReactNode } from 'react';
import { RADII } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { PHOTO_ASPECT_RATIO } from './PhotoImage';

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Add photo"
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name="camera-plus-outline" size={24} />
      <AppText
        variant="caption"
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
      >
        Add
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
