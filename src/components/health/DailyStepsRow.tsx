import { formatCount } from '@sorrel/domain';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useHealthStatus } from '../../hooks/health/useHealthStatus';
import { useStepDays } from '../../hooks/health/useStepDays';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { TextLink } from '../TextLink';
import { HealthConnectionSheet } from './HealthConnectionSheet';

/** The last row of Today's dark card. */
export const DailyStepsRow = memo(function DailyStepsRow({
  date,
}: {
  date: string;
}): ReactNode {
  const { status, canReadSteps } = useHealthStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderContent(): ReactNode {
    if (status === 'loading') {
      return <Skeleton height={21} width="40%" color="inverseTrack" />;
    }
    return canReadSteps ? (
      <StepCount date={date} />
    ) : (
      <ConnectPrompt onConnect={() => setIsSheetOpen(true)} />
    );
  }

  if (status === 'unsupported') {
    return null;
  }
  return (
    <>
      <Divider isDashed color="inverseMuted" />
      <Row canWrap justify="space-between" style={styles.row}>
        {renderContent()}
      </Row>
      <HealthConnectionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

function StepsLabel({ text }: { text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name="shoe-print" size={18} color="onInverseSurface" />
      <AppText
        variant="label"
        color="onInverseSurface"
        style={styles.shrinkable}
      >
        {text}
      </AppText>
    </Row>
  );
}

function StepCount({ date }: { date: string }): ReactNode {
  const stepDay = useStepDays().find(day => day.date === date);
  if (stepDay === undefined) {
    return <StepsLabel text="No steps recorded" />;
  }
  return (
    <>
      <StepsLabel text={formatCount(stepDay.steps, 'step')} />
      <Row style={styles.privacyNote}>
        <Icon name="lock-outline" size={14} color="onInverseSurfaceMuted" />
        <AppText
          variant="caption"
          color="onInverseSurfaceMuted"
          style={styles.shrinkable}
        >
          Stays on this phone
        </AppText>
      </Row>
    </>
  );
}

function ConnectPrompt({ onConnect }: { onConnect: () => void }): ReactNode {
  const { healthStore } = useServices();
  return (
    <>
      <StepsLabel text="See your steps" />
      <TextLink
        label="Connect"
        accessibilityLabel={`Connect ${healthStore.displayName}`}
        color="inversePrimary"
        onPress={onConnect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: 4 },
  privacyNote: { flexShrink: 1, gap: 3 },
  shrinkable: { flexShrink: 1 },
});
