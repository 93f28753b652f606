import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface CameraScreenLayoutProps {
  title: string;
  /** A CameraView that fills the screen. */
  camera: ReactNode;
  /** An overlay IconButton at the right of the title. */
  headerButton: ReactNode;
  children: ReactNode;
}

export function CameraScreenLayout({
  title,
  camera,
  headerButton,
  children,
}: CameraScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {camera}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <HeaderBar>
          <IconButton
            variant="overlay"
            icon="close"
            accessibilityLabel="Close the camera"
            onPress={navigation.goBack}
          />
          <AppText
            isFlexible
            role="heading"
            variant="subheading"
            color="onBrand"
            align="center"
          >
            {title}
          </AppText>
          <View style={styles.headerButton}>{headerButton}</View>
        </HeaderBar>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.inverseSurface },
  // Keeps the title legible over a white packet or wall.
  header: { backgroundColor: colors.scrim },
  headerButton: { width: MIN_TOUCH_SIZE },
}));
