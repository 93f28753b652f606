import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { Divider } from './Divider';

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; adjacent segments look like one ListCard. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: ListCardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
