import type { ReactNode } from 'react';
import { useSession } from '../../context/SessionContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { InitialsAvatar } from '../InitialsAvatar';
import { Row } from '../Row';

export function AccountCard(): ReactNode {
  const { name, email } = useSession();
  return (
    <Card>
      <Row>
        <InitialsAvatar displayName={name} />
        <Column isFlexible>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {email}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
