import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /**
   * Replaces the chevron. With onPress the row is one accessibility element,
   * so trailing must not be a control of its own.
   */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Column isFlexible>
        <AppText variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      feedback="fade"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing ?? <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
});
