import { formatCount } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';

interface ResendCodeButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({
  resendAtMs,
  isLoading,
  onPress,
}: ResendCodeButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(0, Math.ceil((resendAtMs - nowMs) / 1000)),
  );
  const isCountingDown = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      size="small"
      label={
        isCountingDown
          ? `Send again in ${formatCount(remainingSeconds, 'second')}`
          : 'Send a new code'
      }
      isDisabled={isCountingDown || !isOnline}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
