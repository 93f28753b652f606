import type { ReactNode } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { Button } from '../Button';
import { Column } from '../Column';
import { HeaderBar } from '../HeaderBar';
import { LinearProgress } from '../LinearProgress';
import { ScrollScreen } from '../ScrollScreen';

export interface StepNavigation {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  /** null on the first step. */
  onBack: (() => void) | null;
  onNext: () => void;
  onSkip: () => void;
}

export function IntroductionStep({
  stepNumber,
  stepCount,
  onBack,
  onNext,
  onSkip,
  children,
}: StepNavigation & { children: ReactNode }): ReactNode {
  const isLastStep = stepNumber === stepCount;
  useHardwareBack(onBack);
  return (
    <ScrollScreen
      header={
        <HeaderBar>
          {onBack && <BackButton onPress={onBack} />}
          <Column isFlexible gap="xs">
            <AppText variant="caption" color="textMuted">
              Step {stepNumber} of {stepCount}
            </AppText>
            <LinearProgress fraction={stepNumber / stepCount} />
          </Column>
          {!isLastStep && (
            <Button
              variant="text"
              size="small"
              label="Skip"
              accessibilityLabel="Skip introduction"
              onPress={onSkip}
            />
          )}
        </HeaderBar>
      }
      footer={
        <Button
          label={isLastStep ? 'Start using Sorrel' : 'Next'}
          onPress={onNext}
        />
      }
    >
      {children}
    </ScrollScreen>
  );
}
