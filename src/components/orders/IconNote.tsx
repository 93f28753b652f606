import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

interface IconNoteProps {
  icon: IconName;
  text: string;
}

export function IconNote({ icon, text }: IconNoteProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color="textMuted" />
      <AppText isFlexible variant="caption" color="textMuted">
        {text}
      </AppText>
    </Row>
  );
}
