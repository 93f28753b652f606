import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LockOverlay } from '../components/lock/LockOverlay';
import { AppLockContext, ContentHiddenContext } from '../context/LockContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { useLockSettingCopy } from '../hooks/lock/useLockSettingCopy';
import { useProfile } from '../hooks/sync/useProfile';
import { AppLock } from '../lock/AppLock';

/**
 * Draws the lock overlay above children. It renders nothing until the lock's
 * state is known, which never needs the network.
 */
export function LockGuard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const session = useSession();
  const [appLock] = useState(() => new AppLock(services, session));
  useEffect(() => appLock.startMonitoring(), [appLock]);
  useLockSettingCopy();

  const { isInitialized, isAuthenticated, isAppActive } = useStore(
    appLock.store,
  );
  const { profile, isLoading } = useProfile();
  if (isLoading || !isInitialized) {
    return null;
  }

  const { BlurView } = services;
  const isContentHidden =
    profile.faceLockEnabled && (!isAuthenticated || !isAppActive);
  return (
    <AppLockContext value={appLock}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={styles.content}
      >
        <ContentHiddenContext value={isContentHidden}>
          <BlurView isBlurred={isContentHidden}>{children}</BlurView>
        </ContentHiddenContext>
      </View>
      {isContentHidden && (
        <LockOverlay isLocked={!isAuthenticated} isOpaque={!isAppActive} />
      )}
    </AppLockContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A blur filter makes the edges of its content transparent.
  content: { flex: 1, backgroundColor: colors.background },
}));
