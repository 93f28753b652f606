import type { ReactNode } from 'react';
import { useUnlock } from '../../hooks/lock/useUnlock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { UnlockMethod } from '../../lock/lockRules';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { getBiometryPresentation } from './lockTexts';

function getInstruction(
  method: UnlockMethod,
  biometryName: string,
  hasFailed: boolean,
): string {
  switch (method) {
    case 'biometrics':
      return hasFailed
        ? "That didn't unlock it. Try again."
        : `Use ${biometryName} to carry on.`;
    case 'passcode':
      return "Use your phone's passcode to carry on.";
    case 'signIn':
      return "This phone can't confirm it's you with a face, fingerprint or passcode. Sign in again to carry on.";
  }
}

export function UnlockActions(): ReactNode {
  const { method, biometryType, hasFailed, unlockApp, signInAgain } =
    useUnlock();
  const isOnline = useIsOnline();
  const { name, icon } = getBiometryPresentation(biometryType);
  const instruction = getInstruction(method, name, hasFailed);
  useAnnouncement(hasFailed ? instruction : null);

  return (
    <Column gap="md">
      <AppText color="textMuted" align="center">
        {instruction}
      </AppText>
      {method === 'biometrics' && (
        <Button label="Unlock" icon={icon} onPress={unlockApp} />
      )}
      {method === 'passcode' && (
        <Button label="Use passcode" icon="dialpad" onPress={unlockApp} />
      )}
      <Button
        variant={method === 'signIn' ? 'primary' : 'text'}
        size={method === 'signIn' ? 'regular' : 'small'}
        label="Sign in again"
        onPress={signInAgain}
      />
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          You're offline. Signing in needs a connection.
        </AppText>
      )}
    </Column>
  );
}
