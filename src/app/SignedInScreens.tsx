import type { ReactNode } from 'react';
import { useIsContentHidden } from '../context/LockContext';
import { useNotificationTaps } from '../hooks/notifications/useNotificationTaps';
import type { Introduction } from '../hooks/settings/useIntroduction';
import { navigationRef } from '../navigation/navigationRef';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { RootNavigator } from '../navigation/RootNavigator';
import { IntroductionScreen } from '../screens/introduction/IntroductionScreen';
import { BadgeAwardHost } from './BadgeAwardHost';

export function SignedInScreens({
  introduction,
}: {
  introduction: Introduction;
}): ReactNode {
  const { status, finishIntroduction } = introduction;
  const isContentHidden = useIsContentHidden();
  useNotificationTaps({ isHeld: isContentHidden || status !== 'seen' });

  if (status === 'loading') {
    return null;
  }
  return (
    <>
      <NavigationRoot ref={navigationRef}>
        {status === 'seen' ? (
          <RootNavigator />
        ) : (
          <IntroductionScreen onFinish={finishIntroduction} />
        )}
      </NavigationRoot>
      {status === 'seen' && <BadgeAwardHost />}
    </>
  );
}
