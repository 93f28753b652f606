import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { CARD_GAP, RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { TextColumn } from './TextColumn';
import { TextLink, type LabeledAction } from './TextLink';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'check-circle-outline',
  neutral: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: LabeledAction;
  /** Content below the title and message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? title : null);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Row canWrap align="flex-start" style={styles.content}>
        <TextColumn minWidth={100}>
          <AppText variant="caption" weight="bold" color={foreground}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={foreground}>
              {message}
            </AppText>
          )}
          {children}
        </TextColumn>
        {action && (
          <TextLink
            {...action}
            isUnderlined
            variant="caption"
            color={foreground}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: CARD_GAP,
    paddingVertical: 13,
    borderRadius: RADII.input,
  },
  content: { flex: 1 },
});
