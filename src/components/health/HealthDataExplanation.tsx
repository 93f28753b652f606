import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Column';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';

const EXPLANATIONS: { icon: IconName; title: string; message: string }[] = [
  {
    icon: 'shoe-print',
    title: 'Steps stay on this phone',
    message: 'They are never uploaded. Only the badges you earn are saved.',
  },
  {
    icon: 'scale-bathroom',
    title: 'Weight is saved to your account',
    message: "It joins your weigh-ins. The pharmacy team can't see them.",
  },
  {
    icon: 'toggle-switch-outline',
    title: "It's optional",
    message:
      'Sorrel only reads these two. Turn it off in Settings at any time.',
  },
];

export function HealthDataExplanation(): ReactNode {
  return EXPLANATIONS.map(({ icon, title, message }) => (
    <Row key={title} align="flex-start">
      <IconDisc icon={icon} />
      <Column isFlexible>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  ));
}
