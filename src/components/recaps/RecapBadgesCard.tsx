import {
  BADGE_DEFINITIONS,
  formatBadgeTitle,
  formatCount,
  type Badge,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { BadgeArtwork } from '../badges/BadgeArtwork';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { Row } from '../Row';

export function RecapBadgesCard({
  badges,
}: {
  badges: readonly Badge[];
}): ReactNode {
  const definitions = BADGE_DEFINITIONS.filter(definition =>
    badges.some(badge => badge.id === definition.id),
  );
  return (
    <Card>
      <CardHeader title={`${formatCount(badges.length, 'badge')} earned`} />
      <Row canWrap align="flex-start" justify="space-evenly">
        {definitions.map(definition => (
          <Column key={definition.id} gap="xs" align="center">
            <BadgeArtwork badge={definition} width={58} />
            <AppText variant="caption" color="textMuted">
              {formatBadgeTitle(definition)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
