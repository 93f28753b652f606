import type { ReactNode } from 'react';
import type { Tone } from '../../constants/colors';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';

interface HelpContactCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** The buttons that reach the contact. */
  children?: ReactNode;
}

export function HelpContactCard({
  icon,
  tone,
  title,
  description,
  children,
}: HelpContactCardProps): ReactNode {
  return (
    <Card>
      <Row align="flex-start">
        <IconDisc icon={icon} tone={tone} />
        <Column isFlexible>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
