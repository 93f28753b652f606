import { useState, type ReactNode } from 'react';
import {
  HealthStep,
  LockStep,
  TargetsStep,
  WelcomeStep,
} from '../../components/introduction/introductionSteps';

const STEPS = [WelcomeStep, TargetsStep, HealthStep, LockStep];

export function IntroductionScreen({
  onFinish,
}: {
  onFinish: () => void;
}): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  const isLastStep = stepIndex === STEPS.length - 1;
  return (
    <Step
      stepNumber={stepIndex + 1}
      stepCount={STEPS.length}
      onBack={stepIndex === 0 ? null : () => setStepIndex(stepIndex - 1)}
      onNext={isLastStep ? onFinish : () => setStepIndex(stepIndex + 1)}
      onSkip={onFinish}
    />
  );
}
