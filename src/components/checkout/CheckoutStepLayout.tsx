import type { CheckoutStep, OrderKind } from '@sorrel/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { Column } from '../Column';
import { HeaderBar } from '../HeaderBar';
import { OfflineBanner } from '../OfflineBanner';
import { ScrollScreen } from '../ScrollScreen';
import { StepIndicator } from '../StepIndicator';

const STEPS_BY_KIND: Record<OrderKind, CheckoutStep[]> = {
  treatment: ['checkIn', 'address', 'payment'],
  supplements: ['address', 'payment'],
};

interface CheckoutStepLayoutProps extends Omit<
  ComponentProps<typeof ScrollScreen>,
  'header'
> {
  kind: OrderKind;
  step: CheckoutStep;
  title: string;
  introduction?: string;
}

/** One step of checkout: a progress bar, a title, the fields and a bottom button. */
export function CheckoutStepLayout({
  kind,
  step,
  title,
  introduction,
  children,
  ...screenProps
}: CheckoutStepLayoutProps): ReactNode {
  const isOnline = useIsOnline();
  const steps = STEPS_BY_KIND[kind];
  return (
    <ScrollScreen
      {...screenProps}
      header={
        <HeaderBar>
          <BackButton />
          <StepIndicator
            stepNumber={steps.indexOf(step) + 1}
            stepCount={steps.length}
          />
        </HeaderBar>
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {introduction !== undefined && (
          <AppText color="textMuted">{introduction}</AppText>
        )}
      </Column>
      {!isOnline && (
        <OfflineBanner message="We've kept what you entered. You can pay once you're back online." />
      )}
      {children}
    </ScrollScreen>
  );
}
