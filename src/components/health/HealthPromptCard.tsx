import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { HealthStatus } from '../../storage/device/healthCache';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { getHealthPromptText } from './healthTexts';

const INVITATION_TEXT = {
  title: 'See your steps here',
  message: 'They stay on this phone',
};

interface HealthPromptCardProps {
  status: HealthStatus;
  onConnect: () => void;
}

export function HealthPromptCard({
  status,
  onConnect,
}: HealthPromptCardProps): ReactNode {
  const storeName = useServices().healthStore.displayName;
  const isSupported = status !== 'unsupported';
  const { title, message } =
    status === 'disconnected'
      ? INVITATION_TEXT
      : getHealthPromptText(status, storeName);
  return (
    <Card>
      <Row align="flex-start">
        <IconDisc
          icon="shoe-print"
          tone={isSupported ? 'primary' : 'neutral'}
        />
        <Column isFlexible>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {isSupported && (
        <Button
          variant="secondary"
          size="small"
          label="Connect"
          onPress={onConnect}
        />
      )}
    </Card>
  );
}
