import type { CheckoutStep, OrderKind } from '@sorrel/domain';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { Column } from '../Column';
import { HeaderBar } from '../HeaderBar';
import { OfflineBanner } from '../OfflineBanner';
import { ScrollScreen } from '../ScrollScreen';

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
  const styles = useStyles();
  const isOnline = useIsOnline();
  const steps = STEPS_BY_KIND[kind];
  const stepIndex = steps.indexOf(step);
  return (
    <ScrollScreen
      {...screenProps}
      header={
        <HeaderBar>
          <BackButton />
          {steps.map((stepName, index) => (
            <View
              key={stepName}
              style={[
                styles.segment,
                index <= stepIndex && styles.reachedSegment,
              ]}
            />
          ))}
          <AppText variant="caption" color="textMuted">
            Step {stepIndex + 1} of {steps.length}
          </AppText>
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

const useStyles = createThemedStyles(colors => ({
  segment: {
    flex: 1,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.track,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
