import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status label. */
export function Pill({ label, tone = 'primary', icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
