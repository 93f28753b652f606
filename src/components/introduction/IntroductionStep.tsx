import type { ReactNode } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { BackButton } from '../BackButton';
import { Button } from '../Button';
import { HeaderBar } from '../HeaderBar';
import { ScrollScreen } from '../ScrollScreen';
import { StepIndicator } from '../StepIndicator';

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
          <StepIndicator stepNumber={stepNumber} stepCount={stepCount} />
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
