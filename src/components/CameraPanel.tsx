import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';

interface CameraPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The panel's buttons. */
  children: ReactNode;
}

export function CameraPanel({
  icon,
  tone,
  title,
  message,
  children,
}: CameraPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Row style={styles.header}>
        <IconDisc icon={icon} tone={tone} size={48} />
        <Column isFlexible>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 0,
    marginTop: 'auto',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.md },
  header: { paddingVertical: SPACING.xs },
}));
