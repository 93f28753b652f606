import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <AppText isFlexible role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
