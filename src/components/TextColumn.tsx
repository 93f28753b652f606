import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface TextColumnProps {
  /** In points at a font scale of 1. */
  minWidth: number;
  children: ReactNode;
}

/**
 * Text that fills a Row with canWrap. A sibling that would leave it less than
 * minWidth moves to the next line.
 */
export function TextColumn({ minWidth, children }: TextColumnProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
